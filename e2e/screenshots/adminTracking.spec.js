import {
  arrangeAdminScenario,
  createSeededAdminSession,
  interceptRequests,
} from '../support/adminScenario';
import { openAllIssues, selectCalendarDay, selectFilter } from '../support/adminSteps';
import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/adminFixtures';
import {
  closeSheet,
  getButton,
  getIssueCards,
  scrollUntilInViewport,
} from '../support/commonSteps';

test('All Issues', async ({ hospital, openPhone }) => {
  await arrangeAdminScenario(hospital);
  const page = await openPhone(hospital.admin);
  await openAllIssues(page);
  await selectFilter(page, 'Date', 'Last 7 days');
  await expect(getIssueCards(page).first()).toBeVisible();
  await captureScreen(page, 'admin-issues');

  await page.getByRole('checkbox', { name: 'Overdue' }).click();
  await expect(getIssueCards(page)).toHaveCount(2);
  await captureScreen(page, 'admin-issues-overdue');

  await page.getByRole('searchbox').fill('window');
  await expect(page.getByText('Nothing matches')).toBeVisible();
  await captureScreen(page, 'admin-issues-no-match');

  await getButton(page, 'Clear filters').click();
  await page.context().setOffline(true);
  await captureScreen(page, 'admin-issues-offline');

  await selectFilter(page, 'Category', 'Noise');
  await expect(page.getByText('You are offline')).toBeVisible();
  await captureScreen(page, 'admin-issues-offline-uncached');
});

test('filter sheets', async ({ hospital, openPhone }) => {
  await arrangeAdminScenario(hospital);
  const page = await openPhone(hospital.admin);
  await openAllIssues(page);

  for (const filterName of ['Date', 'Status', 'Category', 'Area', 'Assignee']) {
    await getButton(page, filterName).click();
    await captureScreen(page, `admin-filter-${filterName.toLowerCase()}`);
    await closeSheet(page);
  }

  await selectFilter(page, 'Date', 'Choose dates');
  await selectCalendarDay(page, 12);
  await selectCalendarDay(page, 3);
  await captureScreen(page, 'admin-filter-calendar');
});

test('All Issues without issues', async ({ hospital, openPhone }) => {
  const page = await openPhone(hospital.admin);
  const { failRequests, restoreRequests } = await interceptRequests(page, '/issues');
  await openAllIssues(page);
  await captureScreen(page, 'admin-issues-loading');

  failRequests();
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'admin-issues-error');

  await restoreRequests();
  await getButton(page, 'Retry').click();
  await expect(page.getByText('No issues yet')).toBeVisible();
  await captureScreen(page, 'admin-issues-empty');
});

test('the next page of All Issues', async ({ openPhone }) => {
  const page = await openPhone(await createSeededAdminSession());
  await openAllIssues(page);
  await expect(getIssueCards(page).first()).toBeVisible();
  const { failRequests } = await interceptRequests(page, '/issues');

  await scrollUntilInViewport(page, page.getByRole('progressbar', { name: 'Loading' }));
  await captureScreen(page, 'admin-issues-next-page');

  failRequests();
  await scrollUntilInViewport(page, getButton(page, 'Retry'));
  await captureScreen(page, 'admin-issues-next-page-error');
});
