import { expect, test } from './support/adminFixtures';
import { getButton, getIssueCards } from './support/commonSteps';
import { getRecordButton, getTextbox, listRecords, openSetup } from './support/setupSteps';
import { createEmail } from './support/TestHospital';

async function expectStaffRecord(hospital, expectedFields) {
  await expect
    .poll(() => listRecords(hospital, 'staff'))
    .toContainEqual(expect.objectContaining(expectedFields));
}

test('an admin adds a staff member with skills', async ({ hospital, openPhone }) => {
  const email = createEmail();
  const page = await openPhone(hospital.admin);
  await openSetup(page, 'Staff');

  await getButton(page, 'Add staff').click();
  await getTextbox(page, 'Full name').fill('Nora Silva');
  await getTextbox(page, 'Work e-mail').fill(email);
  await page.getByRole('checkbox', { name: 'Noise' }).click();
  await getTextbox(page, 'Department (optional)').fill('Ward 3');
  await getButton(page, 'Save').click();

  await expect(getRecordButton(page, 'Nora Silva · Ward 3 · has not signed in yet')).toBeVisible();
  await expectStaffRecord(hospital, { email, role: 'staff', skills: ['noise'] });
});

test('the switch saves availability', async ({ hospital, openPhone }) => {
  const { id } = await hospital.addStaff();
  const page = await openPhone(hospital.admin);
  await openSetup(page, 'Staff');

  await page.getByRole('switch', { name: 'Maya Rao is available' }).click();

  await expect(page.getByText('1 staff · 0 available')).toBeVisible();
  await expectStaffRecord(hospital, { id, available: false });
});

test('deactivating a staff member sends their open task to the Inbox', async ({
  hospital,
  openPhone,
}) => {
  const assignee = await hospital.addStaff();
  const issue = await hospital.advanceIssue(await hospital.reportIssue(), 'assigned', { assignee });
  const page = await openPhone(hospital.admin);
  await openSetup(page, 'Staff');

  await getRecordButton(page, 'Maya Rao').click();
  await getButton(page, 'Deactivate this person').click();
  await expect(page.getByRole('alertdialog')).toContainText('Maya has 1 open task');
  await getButton(page, 'Deactivate').click();
  await page.getByRole('tab', { name: 'Inbox, 1 waiting' }).click();

  await expect(page.getByRole('heading', { name: 'Needs reassignment' })).toBeVisible();
  await expect(getButton(getIssueCards(page, issue.areaName), 'Reassign')).toBeVisible();
});

test('an inactive staff member can be reactivated', async ({ hospital, openPhone }) => {
  const { id } = await hospital.addStaffRecord({ active: false });
  const page = await openPhone(hospital.admin);
  await openSetup(page, 'Staff');

  await getButton(page, 'Reactivate Maya Rao').click();

  await expect(page.getByRole('switch', { name: 'Maya Rao is available' })).toBeVisible();
  await expectStaffRecord(hospital, { id, active: true });
});

test('an admin who gives up the role gets the staff interface', async ({ hospital, openPhone }) => {
  await hospital.addStaff({ displayName: 'Tom Reid', role: 'admin' });
  const page = await openPhone(hospital.admin);
  await openSetup(page, 'Staff');

  await getRecordButton(page, hospital.admin.displayName).click();
  await page.getByRole('radio', { name: /^Staff/ }).click();
  await getButton(page, 'Save').click();
  await getButton(page, 'Change role').click();

  await expect(page.getByRole('tab', { name: 'Tasks' })).toBeVisible();
});
