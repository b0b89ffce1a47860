import { callApi } from '../support/api';
import { captureScreen } from '../support/captureScreen';
import { getButton } from '../support/commonSteps';
import { chooseFromLibrary } from '../support/mediaSteps';
import { expect, test } from '../support/userFixtures';
import { fillReport, getDescriptionField, openMyIssues } from '../support/userSteps';

test('New Issue', async ({ openAreaLink }) => {
  const page = await openAreaLink();
  await expect(page.getByText('Ward 3 Corridor · Floor 2')).toBeVisible();
  await captureScreen(page, 'user-new-issue-empty');

  await getButton(page, 'Submit').click();
  await captureScreen(page, 'user-new-issue-errors');

  await page.getByRole('radio', { name: 'Maintenance' }).click();
  await getDescriptionField(page).fill('The sink is leaking and the floor is wet.');
  await page.getByRole('textbox', { name: 'Room or bed' }).fill('Bed 12');
  await chooseFromLibrary(page, ['sink-before.jpg']);
  await expect(getButton(page, 'Remove photo 1')).toBeVisible();
  await captureScreen(page, 'user-new-issue');

  await getButton(page, 'Back').click();
  await captureScreen(page, 'user-new-issue-discard');

  await page.goto('/');
  await expect(getButton(page, 'Continue')).toBeVisible();
  await captureScreen(page, 'user-scan-unfinished');

  await getButton(page, 'Continue').click();
  await captureScreen(page, 'user-new-issue-restored');
});

test('a draft that is sending, failed and refused', async ({ hospital, openAreaLink, area }) => {
  const page = await openAreaLink();
  const draftCard = page.getByTestId('draft-card');
  await fillReport(page);
  await chooseFromLibrary(page, ['sink-before.jpg', 'sink-after.jpg']);
  const secondUploadPromise = new Promise((resolve) => page.route('**/media', resolve));
  await page.route('**/media', (route) => route.continue(), { times: 1 });
  await getButton(page, 'Submit').click();
  const secondUpload = await secondUploadPromise;
  await captureScreen(page, 'user-new-issue-submitting');

  await getButton(page, 'Back').click();
  await openMyIssues(page);
  await captureScreen(page, 'user-draft-sending');

  await page.route('**/media', (route) => route.abort());
  await secondUpload.abort();
  await expect(draftCard).toContainText('Could not send');
  await captureScreen(page, 'user-draft-failed');

  await getButton(page, 'Edit').click();
  await expect(page.getByRole('status')).toBeHidden();
  await captureScreen(page, 'user-new-issue-failed');

  await page.unrouteAll();
  await callApi(hospital.admin, 'PATCH', `/areas/${area.id}`, { active: false });
  await getButton(page, 'Retry').click();
  await expect(getButton(page, 'Choose the area from a list')).toBeVisible();
  await captureScreen(page, 'user-new-issue-refused');

  await getButton(page, 'Back').click();
  await expect(draftCard).toContainText('Not accepted');
  await captureScreen(page, 'user-draft-refused');
});
