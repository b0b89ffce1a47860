import { openAllIssues } from '../support/adminSteps';
import { expectPush, getButton, getVisibleText, openIssue } from '../support/commonSteps';
import { expect, test, waitForPushRegistration } from '../support/fixtures';

test('sending back returns the issue to in progress and notifies the assignee', async ({
  hospital,
  openPhone,
}) => {
  const assignee = await hospital.addStaff();
  const issue = await hospital.reportIssue();
  await hospital.advanceIssue(issue, 'work_done', { assignee });
  await openPhone(assignee);
  await waitForPushRegistration(assignee);
  const page = await openPhone(hospital.admin);
  await openAllIssues(page);
  await openIssue(page, issue);

  await getButton(page, 'Send back').click();
  const sheet = page.getByRole('dialog');
  await sheet.getByRole('textbox').fill('The pipe still drips.');
  await getButton(sheet, 'Send back').click();

  await expect(sheet).toBeHidden();
  await expect(getVisibleText(page, 'In progress')).toBeVisible();
  await expect(getVisibleText(page, 'The pipe still drips.')).toBeVisible();
  await expectPush(hospital, assignee, { issueId: issue.id, title: 'A task was sent back to you' });
});
