import { API_URL } from './support/addresses';
import { callApi } from './support/api';
import { getButton, getIssueCards, getVisibleText, openIssue } from './support/commonSteps';
import { chooseFromLibrary } from './support/mediaSteps';
import { expect, test } from './support/userFixtures';
import {
  fillReport,
  getDescriptionField,
  getHeading,
  listIssues,
  openMyIssues,
  WITHOUT_BANNERS,
} from './support/userSteps';

const FOUR_PHOTOS = ['sink-before.jpg', 'sink-after.jpg', 'rotated-with-gps.jpg', 'too-wide.jpg'];

test('a draft with 4 photos survives a restart and arrives whole', async ({
  openAreaLink,
  reporter,
}) => {
  const page = await openAreaLink();
  await fillReport(page);
  await chooseFromLibrary(page, FOUR_PHOTOS);
  // Unlike setOffline, this still lets the browser load the app.
  await page.route(`${API_URL}/**`, (route) => route.abort());
  await getButton(page, 'Submit').click();
  await expect(page.getByTestId('draft-card')).toBeVisible();

  await page.goto('/');
  await openMyIssues(page);
  await expect(page.getByTestId('draft-card')).toContainText('Not sent yet');
  await page.unrouteAll();

  await getIssueCards(page, 'Water is leaking.').click();
  await expect(getButton(page, 'Photo 4 of 4')).toBeVisible();
  expect(await listIssues(reporter)).toHaveLength(1);
});

test('a half-written report survives a restart', async ({ openAreaLink }) => {
  const page = await openAreaLink();
  await page.getByRole('radio', { name: 'Noise' }).click();
  await getDescriptionField(page).fill('The door of the');
  await chooseFromLibrary(page, ['sink-before.jpg']);
  await expect(getButton(page, 'Remove photo 1')).toBeVisible();

  await page.goto('/');
  await getButton(page, 'Continue').click();

  await expect(getVisibleText(page, 'Ward 3 Corridor · Floor 2')).toBeVisible();
  await expect(page.getByRole('radio', { name: 'Noise' })).toBeChecked();
  await expect(getDescriptionField(page)).toHaveValue('The door of the');
  await expect(getButton(page, 'Remove photo 1')).toBeVisible();
});

test('a draft whose area was deactivated is sent to another area with its photo', async ({
  hospital,
  openAreaLink,
  area,
}) => {
  const otherArea = await hospital.addArea({ name: 'Main Entrance' });
  const page = await openAreaLink();
  await fillReport(page);
  await chooseFromLibrary(page, ['sink-before.jpg']);
  await page.context().setOffline(true);
  await getButton(page, 'Submit').click();
  await callApi(hospital.admin, 'PATCH', `/areas/${area.id}`, { active: false });
  await page.context().setOffline(false);

  await getButton(page, 'Edit').click();
  await getButton(page, 'Choose the area from a list').click();
  await getButton(page, otherArea.name).click();
  await getButton(page, 'Submit').click();

  await expect(getHeading(page, otherArea.name)).toBeVisible();
  await expect(page.getByRole('button', { name: 'Photo' })).toHaveCount(1);
});

test('an update written offline waits in the timeline and is sent on reconnecting', async ({
  hospital,
  openPhone,
  assignee,
}) => {
  const issue = await hospital.advanceIssue(await hospital.reportIssue(), 'in_progress', {
    assignee,
  });
  const page = await openPhone(assignee, WITHOUT_BANNERS);
  const latestEntry = page.getByTestId('timeline-entry').first();
  await openIssue(page, issue);
  await getButton(page, 'Add update').click();
  await page.context().setOffline(true);

  await getButton(page, 'On my way').click();
  await getButton(page, 'Send update').click();
  await expect(latestEntry).toHaveText(/I am on my way\..*Not sent yet/);
  await page.context().setOffline(false);

  await expect(getButton(page, 'Mark work done')).toBeEnabled();
  const { updates } = await callApi(assignee, 'GET', `/issues/${issue.id}`);
  expect(updates.at(-1)).toMatchObject({ kind: 'note', note: 'I am on my way.' });
});
