import { createSeededAdminSession, interceptRequests } from '../support/adminScenario';
import { openAllIssues } from '../support/adminSteps';
import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/adminFixtures';
import { getButton, getIssueCards } from '../support/commonSteps';

test('Insights of the seeded hospital', async ({ openPhone }) => {
  const page = await openPhone(await createSeededAdminSession());
  await openAllIssues(page);
  await getButton(page, 'Insights').click();

  for (const dayCount of [7, 30, 90]) {
    await page.getByRole('tab', { name: `${dayCount} days` }).click();
    await expect(page.getByRole('img', { name: `last ${dayCount} days` })).toBeVisible();
    await captureScreen(page, `admin-insights-${dayCount}`);
  }

  await page.getByRole('tab', { name: '7 days' }).click();
  await page.getByRole('img', { name: 'last 7 days' }).click();
  await captureScreen(page, 'admin-insights-day');

  await page.getByText('Times are medians').scrollIntoViewIfNeeded();
  await captureScreen(page, 'admin-insights-areas');

  await page.getByRole('button', { name: /^Cleaning: / }).click();
  await expect(getIssueCards(page).first()).toBeVisible();
  await captureScreen(page, 'admin-insights-issues');
});

test('Insights without figures', async ({ hospital, openPhone }) => {
  const page = await openPhone(hospital.admin);
  const { failRequests, restoreRequests } = await interceptRequests(page, '/statistics');
  await openAllIssues(page);
  await getButton(page, 'Insights').click();
  await captureScreen(page, 'admin-insights-loading');

  failRequests();
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'admin-insights-error');

  await restoreRequests();
  await getButton(page, 'Retry').click();
  await expect(page.getByText('No reports in the last 7 days')).toBeVisible();
  await captureScreen(page, 'admin-insights-empty');
});
