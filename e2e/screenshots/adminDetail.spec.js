import { arrangeAdminScenario, interceptRequests } from '../support/adminScenario';
import { openAllIssues } from '../support/adminSteps';
import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/adminFixtures';
import { closeSheet, getButton, openIssue } from '../support/commonSteps';

async function searchAndOpenIssue(page, issue) {
  await page.getByRole('searchbox').fill(`#${issue.issueNumber}`);
  await openIssue(page, issue);
  await expect(page.getByRole('heading', { name: 'Timeline' })).toBeVisible();
}

test('issue detail in open and cancelled statuses', async ({ hospital, openPhone }) => {
  const { issues } = await arrangeAdminScenario(hospital);
  const reporter = await hospital.addUser();
  const cancelledIssue = await hospital.reportIssue({ reporter });
  await hospital.applyAction(reporter, cancelledIssue, 'cancel');
  const issuesByState = {
    new: issues.sink,
    'assigned-overdue': issues.lights,
    'in-progress': issues.television,
    'needs-reassignment': issues.bins,
    cancelled: cancelledIssue,
  };
  const page = await openPhone(hospital.admin);
  await openAllIssues(page);

  for (const [state, issue] of Object.entries(issuesByState)) {
    await searchAndOpenIssue(page, issue);
    await captureScreen(page, `admin-detail-${state}`);
    await getButton(page, 'Back').click();
  }

  await page.route(`**/issues/${issues.door.id}`, (route) =>
    route.fulfill({ status: 403, json: { code: 'forbidden', message: 'test failure' } }),
  );
  await getButton(page, 'Clear search').click();
  await openIssue(page, issues.door);
  await expect(page.getByText('Not available.')).toBeVisible();
  await captureScreen(page, 'admin-detail-not-available');
});

test('reviewing finished work', async ({ hospital, openPhone }) => {
  const { issues } = await arrangeAdminScenario(hospital);
  const otherAdmin = await hospital.addStaff({ displayName: 'Tom Reid', role: 'admin' });
  const page = await openPhone(hospital.admin);
  await openAllIssues(page);
  await searchAndOpenIssue(page, issues.repairedSink);
  await captureScreen(page, 'admin-detail-work-done');

  await getButton(page, 'Send back').click();
  await captureScreen(page, 'admin-send-back');
  await closeSheet(page);

  await page.context().setOffline(true);
  await expect(getButton(page, 'Resolve')).toBeDisabled();
  await captureScreen(page, 'admin-detail-offline');
  await page.context().setOffline(false);

  await hospital.applyAction(otherAdmin, issues.repairedSink, 'resolve');
  await expect(page.getByText('Tom Reid has just changed this.')).toBeVisible();
  await captureScreen(page, 'admin-detail-changed');

  await getButton(page, 'OK').click();
  await captureScreen(page, 'admin-detail-resolved');
});

test('correcting and rejecting a new issue', async ({ hospital, openPhone }) => {
  const issue = await hospital.reportIssue();
  const page = await openPhone(hospital.admin);
  const sheet = page.getByRole('dialog');
  await openIssue(page, issue);
  await getButton(page, 'More actions').click();
  await captureScreen(page, 'admin-detail-menu');

  await sheet.getByRole('button', { name: 'Correct the category' }).click();
  await captureScreen(page, 'admin-detail-category');
  await closeSheet(page);

  await getButton(page, 'Reject').click();
  await getButton(sheet, 'Reject').click();
  await captureScreen(page, 'admin-reject-invalid');

  const { failRequests, restoreRequests } = await interceptRequests(page, '/transition');
  await getButton(sheet, 'Duplicate').click();
  await getButton(sheet, 'Reject').click();
  await captureScreen(page, 'admin-reject-submitting');

  failRequests();
  await expect(sheet.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'admin-reject-failed');

  await restoreRequests();
  await getButton(sheet, 'Reject').click();
  await expect(sheet).toBeHidden();
  await captureScreen(page, 'admin-detail-rejected');
});
