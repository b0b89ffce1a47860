import { interceptRequests } from '../support/adminScenario';
import { patchStaff } from '../support/adminSteps';
import { captureScreen } from '../support/captureScreen';
import { getButton, getIssueCards, openIssue } from '../support/commonSteps';
import { tapSystemNotification } from '../support/mediaSteps';
import { expect, test } from '../support/userFixtures';
import { arrangeReports } from '../support/userScenario';
import { fillReport, getHeading, openMyIssues, WITHOUT_BANNERS } from '../support/userSteps';

test('My Issues and Issue Detail', async ({ hospital, openPhone, reporter, assignee }) => {
  const issues = await arrangeReports(hospital, { reporter, assignee });
  const page = await openPhone(reporter, WITHOUT_BANNERS);
  await openMyIssues(page);
  await expect(getIssueCards(page).first()).toBeVisible();
  await captureScreen(page, 'user-issues');

  for (const [status, issue] of Object.entries(issues)) {
    await tapSystemNotification(page, issue);
    await expect(page.getByText('You reported this')).toBeVisible();
    await captureScreen(page, `user-detail-${status.replace('_', '-')}`);
    await getButton(page, 'Back').click();
  }

  // Changes to staff records raise no event for users.
  await patchStaff(hospital, assignee, { active: false });
  await page.reload();
  await openMyIssues(page);
  await openIssue(page, issues.in_progress);
  await expect(getHeading(page, 'We are finding someone else to help')).toBeVisible();
  await captureScreen(page, 'user-detail-reassigning');
  await getButton(page, 'Back').click();

  await openIssue(page, issues.new);
  await getButton(page, 'Cancel report').click();
  await captureScreen(page, 'user-detail-cancel');
});

test('My Issues without a list, then offline', async ({
  hospital,
  openPhone,
  reporter,
  assignee,
}) => {
  const page = await openPhone(reporter, { url: 'about:blank', ...WITHOUT_BANNERS });
  const { failRequests, restoreRequests } = await interceptRequests(page, '/issues');
  await page.goto('/');
  await openMyIssues(page);
  await captureScreen(page, 'user-issues-loading');

  failRequests();
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'user-issues-error');

  await restoreRequests();
  await page.context().setOffline(true);
  await getButton(page, 'Retry').click();
  await expect(getHeading(page, 'You are offline')).toBeVisible();
  await captureScreen(page, 'user-issues-offline-uncached');

  await page.context().setOffline(false);
  await expect(getButton(page, 'Scan a code')).toBeVisible();
  await captureScreen(page, 'user-issues-empty');

  await arrangeReports(hospital, { reporter, assignee });
  await page.reload();
  await openMyIssues(page);
  await expect(page.getByText('4 open · 1 resolved')).toBeVisible();
  await page.getByRole('tab', { name: 'Report' }).click();
  await getButton(page, 'Choose the area from a list').click();
  await getButton(page, 'Main Entrance').click();
  await page.context().setOffline(true);
  await fillReport(page, { category: 'Cleaning', phrase: 'Spill on floor' });
  await captureScreen(page, 'user-new-issue-offline');

  await getButton(page, 'Submit').click();
  await expect(page.getByRole('status')).toBeVisible();
  await expect(page.getByRole('status')).toBeHidden();
  await captureScreen(page, 'user-draft-waiting');
});
