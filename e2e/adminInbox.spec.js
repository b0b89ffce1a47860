import { openAssignSheet, patchStaff } from './support/adminSteps';
import { callApi } from './support/api';
import { expect, test } from './support/adminFixtures';
import { getButton, getIssueCards, openIssue } from './support/commonSteps';

test('a report appears in the Inbox without a refresh', async ({ hospital, openPhone }) => {
  const page = await openPhone(hospital.admin);
  await expect(page.getByText('You are all caught up')).toBeVisible();

  const issue = await hospital.reportIssue();

  await expect(getIssueCards(page, issue.description)).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Inbox, 1 waiting' })).toBeVisible();
});

test('of two admins who assign at once, the second sees what changed', async ({
  hospital,
  openPhone,
}) => {
  const secondAdmin = await hospital.addStaff({ displayName: 'Tom Reid', role: 'admin' });
  const maya = await hospital.addStaff({ displayName: 'Maya Rao' });
  await hospital.addStaff({ displayName: 'Omar Haddad' });
  const issue = await hospital.reportIssue();
  const firstSheet = await openAssignSheet(await openPhone(hospital.admin));
  const secondSheet = await openAssignSheet(await openPhone(secondAdmin));
  await firstSheet.getByRole('radio', { name: 'Maya Rao' }).click();
  await secondSheet.getByRole('radio', { name: 'Omar Haddad' }).click();

  // The first admin's assignment commits while the second admin's request is in flight.
  await secondSheet.page().route('**/transition', async (route) => {
    await getButton(firstSheet, 'Assign to Maya').click();
    await expect(firstSheet).toBeHidden();
    await route.continue();
  });
  await getButton(secondSheet, 'Assign to Omar').click();

  await expect(secondSheet.getByRole('alert')).toHaveText(
    `${hospital.admin.displayName} has just changed this. Assigned to Maya.`,
  );
  const { updates } = await callApi(hospital.admin, 'GET', `/issues/${issue.id}`);
  expect(updates).toMatchObject([{ kind: 'created' }, { kind: 'assigned', assigneeId: maya.id }]);
});

test('a deactivated person’s task is reassigned from the Inbox', async ({
  hospital,
  openPhone,
}) => {
  const ben = await hospital.addStaff({ displayName: 'Ben Cole' });
  await hospital.addStaff({ displayName: 'Maya Rao' });
  await hospital.advanceIssue(await hospital.reportIssue(), 'in_progress', { assignee: ben });
  await patchStaff(hospital, ben, { active: false });
  const page = await openPhone(hospital.admin);

  await getButton(getIssueCards(page, 'Ben is no longer staff'), 'Reassign').click();
  await getButton(page, 'Assign to Maya').click();

  await expect(page.getByText('You are all caught up')).toBeVisible();
});

test('without skilled staff the Assign sheet leads to the staff list', async ({
  hospital,
  openPhone,
}) => {
  const issue = await hospital.reportIssue();
  const page = await openPhone(hospital.admin);
  await openIssue(page, issue);

  await getButton(await openAssignSheet(page), 'Go to Setup').click();

  await expect(page.getByRole('tab', { name: 'Staff', selected: true })).toBeVisible();
});

test('correcting the category changes who is offered', async ({ hospital, openPhone }) => {
  await hospital.addStaff({ displayName: 'Maya Rao', skills: ['maintenance'] });
  await hospital.addStaff({ displayName: 'Omar Haddad', skills: ['noise'] });
  const issue = await hospital.reportIssue({ category: 'maintenance' });
  const page = await openPhone(hospital.admin);
  await openIssue(page, issue);

  await getButton(page, 'More actions').click();
  await page.getByRole('button', { name: 'Correct the category' }).click();
  await page.getByRole('radio', { name: 'Noise' }).click();

  await expect(page.getByText('Changed from Maintenance to Noise', { exact: true })).toBeVisible();
  const sheet = await openAssignSheet(page);
  await expect(sheet.getByRole('radio')).toHaveText([/Omar Haddad/]);
});
