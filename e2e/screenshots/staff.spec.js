import { interceptRequests } from '../support/adminScenario';
import { captureScreen } from '../support/captureScreen';
import { getButton, getIssueCards, openIssue } from '../support/commonSteps';
import { chooseFromLibrary, tapSystemNotification } from '../support/mediaSteps';
import { expect, test } from '../support/userFixtures';
import { arrangeReports } from '../support/userScenario';
import { getHeading, WITHOUT_BANNERS } from '../support/userSteps';

test('Tasks and Task Detail', async ({ hospital, openPhone, reporter, assignee }) => {
  const issues = await arrangeReports(hospital, { reporter, assignee });
  await hospital.advanceIssue(issues.new, 'assigned', { assignee });
  const page = await openPhone(assignee, WITHOUT_BANNERS);
  await expect(getHeading(page, 'Done')).toBeVisible();
  await captureScreen(page, 'staff-tasks');

  for (const status of ['assigned', 'in_progress', 'work_done', 'resolved']) {
    await tapSystemNotification(page, issues[status]);
    await expect(page.getByText('Assigned to you')).toBeVisible();
    await captureScreen(page, `staff-detail-${status.replace('_', '-')}`);
    await getButton(page, 'Back').click();
  }

  await openIssue(page, issues.in_progress);
  await getButton(page, 'Mark work done').click();
  await expect(getHeading(page, 'Finish the task')).toBeVisible();
  await getButton(page, 'Mark work done').click();
  await captureScreen(page, 'staff-finish-error');

  await getButton(page, 'Repaired').click();
  await chooseFromLibrary(page, ['sink-after.jpg']);
  await expect(getButton(page, 'Remove photo 1')).toBeVisible();
  await captureScreen(page, 'staff-finish');

  await getButton(page, 'Mark work done').click();
  await expect(page.getByRole('status')).toBeVisible();
  const note = 'The pipe still drips. Please check the seal.';
  await hospital.applyAction(hospital.admin, issues.in_progress, 'send_back', { note });
  await expect(page.getByText('Sent back:')).toBeVisible();
  await expect(page.getByRole('status')).toBeHidden();
  await captureScreen(page, 'staff-detail-sent-back');
});

test('an update that cannot be sent', async ({ hospital, openPhone, assignee, area }) => {
  const report = await hospital.reportIssue({ area });
  const issue = await hospital.advanceIssue(report, 'in_progress', { assignee });
  const page = await openPhone(assignee, WITHOUT_BANNERS);
  await openIssue(page, issue);
  await getButton(page, 'Add update').click();
  await chooseFromLibrary(page, ['video-30s.mp4']);
  await expect(getButton(page, 'Remove video')).toBeVisible();
  await page.getByRole('textbox').fill('Fitted a new seal. Checking for drips.');
  await captureScreen(page, 'staff-update');

  await page.context().setOffline(true);
  await getButton(page, 'Send update').click();
  await expect(getButton(page, 'Mark work done')).toBeDisabled();
  await expect(page.getByRole('status')).toBeHidden();
  await captureScreen(page, 'staff-detail-offline');

  await getButton(page, 'Back').click();
  await captureScreen(page, 'staff-tasks-offline');

  const uploadPromise = new Promise((resolve) => page.route('**/media', resolve, { times: 1 }));
  await openIssue(page, issue);
  await page.context().setOffline(false);
  const upload = await uploadPromise;
  await captureScreen(page, 'staff-detail-sending');

  const otherAssignee = await hospital.addStaff({ displayName: 'Omar Haddad' });
  await hospital.advanceIssue(issue, 'assigned', { assignee: otherAssignee });
  await expect(getHeading(page, 'Not available.')).toBeVisible();
  await captureScreen(page, 'staff-detail-not-available');

  await upload.continue();
  await getButton(page, 'Go back').click();
  await expect(page.getByTestId('draft-card')).toContainText('Not accepted');
  await expect(getIssueCards(page)).toHaveCount(0);
  await captureScreen(page, 'staff-tasks-refused-update');
});

test('Tasks without tasks', async ({ openPhone, assignee }) => {
  const page = await openPhone(assignee, { url: 'about:blank' });
  const { failRequests, restoreRequests } = await interceptRequests(page, '/issues');
  await page.goto('/');
  await expect(getHeading(page, 'Tasks')).toBeVisible();
  await captureScreen(page, 'staff-tasks-loading');

  failRequests();
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'staff-tasks-error');

  await restoreRequests();
  await getButton(page, 'Retry').click();
  await page.getByRole('switch').click();
  await expect(getHeading(page, 'No tasks assigned.')).toBeVisible();
  await captureScreen(page, 'staff-tasks-empty');
});
