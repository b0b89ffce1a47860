import { openAllIssues } from '../support/adminSteps';
import { expectPush, getButton, getVisibleText, openIssue } from '../support/commonSteps';
import { expect, test, waitForPushRegistration } from '../support/fixtures';

test('Resolve is disabled for an issue in progress', async ({ hospital, openPhone }) => {
  const issue = await hospital.reportIssue();
  await hospital.advanceIssue(issue, 'in_progress', { assignee: await hospital.addStaff() });
  const page = await openPhone(hospital.admin);

  await openAllIssues(page);
  await openIssue(page, issue);

  await expect(getButton(page, 'Resolve')).toBeDisabled();
  await expect(page.getByText('You can resolve this once the work is done.')).toBeVisible();
});

test('resolving finished work sends the reporter a push', async ({ hospital, openPhone }) => {
  const reporter = await hospital.addUser();
  const issue = await hospital.reportIssue({ reporter });
  await hospital.advanceIssue(issue, 'work_done', { assignee: await hospital.addStaff() });
  await openPhone(reporter);
  await waitForPushRegistration(reporter);
  const page = await openPhone(hospital.admin);
  await openAllIssues(page);
  await openIssue(page, issue);

  await getButton(page, 'Resolve').click();

  await expect(getVisibleText(page, 'Resolved')).toBeVisible();
  await expectPush(hospital, reporter, { issueId: issue.id, title: 'Your report is resolved' });
});
