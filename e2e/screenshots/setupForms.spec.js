import { expect, test } from '../support/adminFixtures';
import { interceptRequests } from '../support/adminScenario';
import { captureScreen } from '../support/captureScreen';
import { getButton } from '../support/commonSteps';
import { getRecordButton, getTextbox, openSetup } from '../support/setupSteps';

async function saveWithError(page, expectedMessage) {
  await getButton(page, 'Save').click();
  await expect(page.getByText(expectedMessage)).toBeVisible();
}

test('adding an area', async ({ hospital, openPhone }) => {
  await hospital.addArea();
  await hospital.addArea({ name: 'Main Entrance', floor: 'Ground' });
  const page = await openPhone(hospital.admin);
  await openSetup(page);
  await getButton(page, 'Add area').click();
  await captureScreen(page, 'setup-area-form');

  await getTextbox(page, 'Name').fill('Ward 3 Corridor');
  await getButton(page, 'Floor 2').click();
  await saveWithError(page, 'already has an area');
  await captureScreen(page, 'setup-area-form-duplicate');

  const { failRequests } = await interceptRequests(page, '/areas');
  await getButton(page, 'Save').click();
  await captureScreen(page, 'setup-area-form-saving');

  failRequests();
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'setup-area-form-failed');

  await page.context().setOffline(true);
  await captureScreen(page, 'setup-area-form-offline');
});

test('editing an area', async ({ hospital, openPhone }) => {
  const area = await hospital.addArea();
  const page = await openPhone(hospital.admin);
  await openSetup(page);
  await getRecordButton(page, area.name).click();
  await captureScreen(page, 'setup-area-edit');

  await getButton(page, 'Deactivate this area').click();
  await captureScreen(page, 'setup-area-deactivate');

  await getButton(page, 'Deactivate').click();
  await getRecordButton(page, area.name).click();
  await captureScreen(page, 'setup-area-edit-inactive');
});

test('adding a staff member', async ({ hospital, openPhone }) => {
  const { email } = await hospital.addStaff();
  const page = await openPhone(hospital.admin);
  await openSetup(page, 'Staff');
  await getButton(page, 'Add staff').click();
  await saveWithError(page, 'Enter a name.');
  await captureScreen(page, 'setup-staff-form-errors');

  await getTextbox(page, 'Full name').fill('Nora Silva');
  await getTextbox(page, 'Work e-mail').fill(email);
  await saveWithError(page, 'already has this e-mail');
  await captureScreen(page, 'setup-staff-form-duplicate');

  await getButton(page, 'Back').click();
  await captureScreen(page, 'setup-staff-form-discard');
});

test('editing a staff member', async ({ hospital, openPhone }) => {
  const assignee = await hospital.addStaff();
  await hospital.advanceIssue(await hospital.reportIssue(), 'assigned', { assignee });
  const page = await openPhone(hospital.admin);
  await openSetup(page, 'Staff');
  await getRecordButton(page, 'Maya Rao').click();
  await captureScreen(page, 'setup-staff-edit');

  await getButton(page, 'Deactivate this person').click();
  await captureScreen(page, 'setup-staff-deactivate');

  await getButton(page, 'Cancel').click();
  await getButton(page, 'Back').click();
  await getRecordButton(page, hospital.admin.displayName).click();
  await page.getByRole('radio', { name: /^Staff/ }).click();
  await getButton(page, 'Save').click();
  await captureScreen(page, 'setup-staff-own-role');

  await getButton(page, 'Change role').click();
  await expect(page.getByText('at least one active admin')).toBeVisible();
  await captureScreen(page, 'setup-staff-last-admin');
});
