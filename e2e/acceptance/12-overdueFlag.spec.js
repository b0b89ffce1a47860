import { openAllIssues } from '../support/adminSteps';
import { getIssueCards, SECONDS_PER_HOUR } from '../support/commonSteps';
import { expect, test } from '../support/fixtures';

test('All Issues flags a new issue only after 2 hours', async ({ hospital, openPhone }) => {
  const overdueIssue = await hospital.reportIssue({ description: 'A door keeps banging.' });
  const recentIssue = await hospital.reportIssue({ description: 'A light is flickering.' });
  await hospital.backdateIssue(overdueIssue, 2.1 * SECONDS_PER_HOUR);
  await hospital.backdateIssue(recentIssue, 1.9 * SECONDS_PER_HOUR);
  const page = await openPhone(hospital.admin);

  await openAllIssues(page);

  await expect(getIssueCards(page, overdueIssue.description)).toContainText(/Overdue \d+ min/);
  await expect(getIssueCards(page, recentIssue.description)).toContainText(/Due in \d+ min/);
});
