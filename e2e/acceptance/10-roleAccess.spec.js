import { API_URL } from '../support/addresses';
import { tapSystemNotification } from '../support/mediaSteps';
import { expect, test } from '../support/userFixtures';
import { getHeading } from '../support/userSteps';

test('another staff member\'s task gets 403 and "Not available."', async ({
  hospital,
  openPhone,
  assignee,
}) => {
  const issue = await hospital.advanceIssue(await hospital.reportIssue(), 'assigned', { assignee });
  const page = await openPhone(await hospital.addStaff({ displayName: 'Omar Haddad' }));
  const responsePromise = page.waitForResponse(`${API_URL}/issues/${issue.id}`);

  await tapSystemNotification(page, issue);

  expect((await responsePromise).status()).toBe(403);
  await expect(getHeading(page, 'Not available.')).toBeVisible();
  await expect(page.getByText(issue.description)).toHaveCount(0);
});
