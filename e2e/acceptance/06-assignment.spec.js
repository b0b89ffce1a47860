import { openAssignSheet, patchStaff } from '../support/adminSteps';
import { expectPush, getButton, getIssueCards } from '../support/commonSteps';
import { expect, test, waitForPushRegistration } from '../support/fixtures';

test('the Assign sheet lists only active staff with the skill', async ({ hospital, openPhone }) => {
  await hospital.addStaff({ displayName: 'Maya Rao', skills: ['cleaning'] });
  await hospital.addStaff({ displayName: 'Omar Haddad', skills: ['noise'] });
  const formerCleaner = await hospital.addStaff({ displayName: 'Ben Cole', skills: ['cleaning'] });
  await patchStaff(hospital, formerCleaner, { active: false });
  await hospital.reportIssue({ category: 'cleaning' });

  const sheet = await openAssignSheet(await openPhone(hospital.admin));

  await expect(sheet.getByRole('radio')).toHaveText([/Maya Rao/]);
});

test('assigning sends a push and lists the task under Assigned', async ({
  hospital,
  openPhone,
}) => {
  const cleaner = await hospital.addStaff({ skills: ['cleaning'] });
  const issue = await hospital.reportIssue({ category: 'cleaning' });
  const staffPage = await openPhone(cleaner);
  await waitForPushRegistration(cleaner);
  const adminPage = await openPhone(hospital.admin);

  await getButton(adminPage, 'Assign').click();
  await getButton(adminPage, 'Assign to Maya').click();

  await expectPush(hospital, cleaner, { issueId: issue.id, title: 'New task assigned to you' });
  await expect(staffPage.getByRole('heading', { name: 'Assigned', exact: true })).toBeVisible();
  await expect(getIssueCards(staffPage, issue.description)).toBeVisible();
  await expect(adminPage.getByText('You are all caught up')).toBeVisible();
});
