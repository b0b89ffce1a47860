import { callApi } from './support/api';
import { getVisibleText } from './support/commonSteps';
import { expect, test, waitForPushRegistration } from './support/fixtures';

async function countUnacknowledged(account) {
  return (await callApi(account, 'GET', '/notifications')).items.length;
}

test('a push appears as a banner that opens the issue', async ({ hospital, openPhone }) => {
  const page = await openPhone(hospital.admin);
  await waitForPushRegistration(hospital.admin);

  const issue = await hospital.reportIssue();
  await page.getByRole('alert').getByRole('button', { name: issue.areaName }).click();

  await expect(getVisibleText(page, 'Timeline')).toBeVisible();
});

test('a notification made while the app was closed arrives once', async ({
  hospital,
  openPhone,
}) => {
  const issue = await hospital.reportIssue();
  await expect.poll(() => countUnacknowledged(hospital.admin)).toBe(1);

  const page = await openPhone(hospital.admin);

  await expect.poll(() => countUnacknowledged(hospital.admin)).toBe(0);
  expect(await page.evaluate(() => globalThis.wardwellDev.pushMessages)).toMatchObject([
    { issueId: issue.id },
  ]);
});
