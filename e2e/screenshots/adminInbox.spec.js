import { arrangeAdminScenario, interceptRequests } from '../support/adminScenario';
import { openAssignSheet, patchStaff } from '../support/adminSteps';
import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/adminFixtures';
import { closeSheet, getButton, getIssueCards } from '../support/commonSteps';

test('Inbox and the Assign sheet', async ({ hospital, openPhone }) => {
  await arrangeAdminScenario(hospital);
  const page = await openPhone(hospital.admin);
  await expect(getIssueCards(page)).toHaveCount(4);
  await captureScreen(page, 'admin-inbox');

  const sheet = await openAssignSheet(page);
  await expect(sheet.getByText('Suggested')).toBeVisible();
  await captureScreen(page, 'admin-assign-suggested');

  await sheet.getByRole('searchbox').fill('pharmacy');
  await captureScreen(page, 'admin-assign-no-match');

  await sheet.getByRole('searchbox').fill('ward');
  await sheet.getByRole('radio', { name: 'Sam Okoro' }).click();
  await captureScreen(page, 'admin-assign-search');

  await getButton(sheet, 'Assign to Sam').click();
  await captureScreen(page, 'admin-assign-unavailable');
  await getButton(page, 'Choose someone else').click();
  await closeSheet(page);

  await getButton(page, 'Reassign').click();
  await expect(sheet.getByText('Suggested')).toBeVisible();
  await captureScreen(page, 'admin-assign-reassigning');
  await closeSheet(page);

  await page.context().setOffline(true);
  await expect(page.getByText('Offline.')).toBeVisible();
  await captureScreen(page, 'admin-inbox-offline');
});

test('an Assign sheet that cannot proceed', async ({ hospital, openPhone }) => {
  const { staff, issues } = await arrangeAdminScenario(hospital);
  const page = await openPhone(hospital.admin);
  const { failRequests, restoreRequests } = await interceptRequests(page, '/staff');
  const sheet = await openAssignSheet(page);
  await captureScreen(page, 'admin-assign-loading');

  failRequests();
  await expect(getButton(sheet, 'Retry')).toBeVisible();
  await captureScreen(page, 'admin-assign-error');

  await restoreRequests();
  await getButton(sheet, 'Retry').click();
  await expect(getButton(sheet, 'Assign to Maya')).toBeVisible();
  await patchStaff(hospital, staff.maya, { active: false });
  await expect(sheet.getByText('Maya can no longer take this task.')).toBeVisible();
  await captureScreen(page, 'admin-assign-selection-removed');

  await hospital.advanceIssue(issues.sink, 'assigned', { assignee: staff.omar });
  await expect(getButton(sheet, 'Leave it')).toBeVisible();
  await captureScreen(page, 'admin-assign-conflict');
  await closeSheet(page);

  await getButton(getIssueCards(page, issues.desk.description), 'Assign').click();
  await expect(getButton(sheet, 'Go to Setup')).toBeVisible();
  await captureScreen(page, 'admin-assign-nobody');
});

test('Inbox without issues', async ({ hospital, openPhone }) => {
  const page = await openPhone(hospital.admin, { url: 'about:blank' });
  const { failRequests, restoreRequests } = await interceptRequests(page, '/inbox');
  await page.goto('/');
  await expect(page.getByRole('heading', { name: 'Inbox' })).toBeVisible();
  await captureScreen(page, 'admin-inbox-loading');

  failRequests();
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'admin-inbox-error');

  await restoreRequests();
  await getButton(page, 'Retry').click();
  await expect(page.getByText('You are all caught up')).toBeVisible();
  await captureScreen(page, 'admin-inbox-empty');
});
