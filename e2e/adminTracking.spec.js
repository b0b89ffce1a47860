import fs from 'node:fs/promises';
import { openAllIssues, selectCalendarDay, selectFilter } from './support/adminSteps';
import { expect, test } from './support/adminFixtures';
import {
  getButton,
  getIssueCards,
  openIssue,
  scrollUntilInViewport,
  SECONDS_PER_DAY,
} from './support/commonSteps';

const RECENT_NOISE = 'A door keeps banging.';
const OLD_NOISE = 'The television is very loud.';
const RECENT_LEAK = 'The sink is leaking.';

async function reportThreeIssues(hospital) {
  const oldIssue = await hospital.reportIssue({ category: 'noise', description: OLD_NOISE });
  await hospital.backdateIssue(oldIssue, 10 * SECONDS_PER_DAY);
  const area = await hospital.addArea({ name: 'Main Entrance' });
  const leakIssue = await hospital.reportIssue({ area, description: RECENT_LEAK });
  await hospital.advanceIssue(leakIssue, 'work_done', { assignee: await hospital.addStaff() });
  await hospital.reportIssue({ category: 'noise', description: RECENT_NOISE });
}

async function expectDescriptions(page, descriptions) {
  await expect(getIssueCards(page)).toHaveText(descriptions.map((text) => new RegExp(text)));
}

test.describe('with three issues', () => {
  let page;

  test.beforeEach(async ({ hospital, openPhone }) => {
    await reportThreeIssues(hospital);
    page = await openPhone(hospital.admin);
    await openAllIssues(page);
  });

  test('filters combine, and clear one at a time', async () => {
    await selectFilter(page, 'Category', 'Noise');
    await selectFilter(page, 'Date', 'Last 7 days');
    await expectDescriptions(page, [RECENT_NOISE]);

    await getButton(page, 'Clear the Category filter').click();
    await expectDescriptions(page, [RECENT_NOISE, RECENT_LEAK]);
  });

  test('the area filter lists that area’s issues', async () => {
    await selectFilter(page, 'Area', 'Main Entrance');
    await expectDescriptions(page, [RECENT_LEAK]);
  });

  test('the Overdue tile lists the issues that it counts', async () => {
    await page.getByRole('checkbox', { name: '1 Overdue' }).click();
    await expectDescriptions(page, [OLD_NOISE]);
  });

  test('a custom range of one day lists that day’s issues', async () => {
    await selectFilter(page, 'Date', 'Choose dates');
    await selectCalendarDay(page, 10);
    await getButton(page, 'Apply').click();

    await expectDescriptions(page, [OLD_NOISE]);
  });

  test('the export holds only the filtered issues', async () => {
    await page.getByRole('searchbox').fill('door');
    await expectDescriptions(page, [RECENT_NOISE]);

    const downloadPromise = page.waitForEvent('download');
    await getButton(page, 'Export as CSV').click();

    const csvText = await fs.readFile(await (await downloadPromise).path(), 'utf8');
    const [, ...dataRows] = csvText.trim().split('\n');
    expect(dataRows).toEqual([expect.stringContaining(RECENT_NOISE)]);
  });

  test('a category in Insights opens exactly the issues that it counts', async () => {
    await getButton(page, 'Insights').click();
    await getButton(page, 'Noise: 1 report').click();
    await expectDescriptions(page, [RECENT_NOISE]);
  });
});

test('filters and scroll position survive a visit to an issue', async ({ hospital, openPhone }) => {
  const issues = [];
  for (let index = 0; index < 40; index += 1) {
    issues.push(await hospital.reportIssue({ category: 'noise' }));
  }
  const page = await openPhone(hospital.admin);
  await openAllIssues(page);
  await selectFilter(page, 'Category', 'Noise');
  const oldestCard = getIssueCards(page, `#${issues[0].issueNumber} ·`);
  await getIssueCards(page).first().hover();
  await scrollUntilInViewport(page, oldestCard);

  await openIssue(page, issues[0]);
  await getButton(page, 'Back').click();

  await expect(oldestCard).toBeInViewport({ ratio: 1 });
  await expect(getButton(page, 'Category: Noise')).toBeAttached();
});
