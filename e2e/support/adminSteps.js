import { callApi } from './api';
import { expect } from './fixtures';

export const SECONDS_PER_HOUR = 3600;
export const SECONDS_PER_DAY = 24 * SECONDS_PER_HOUR;

export function getButton(scope, name) {
  return scope.getByRole('button', { name, exact: true });
}

/** The role query excludes the cards of other tabs, which stay mounted. */
export function getIssueCards(page, text) {
  return page.getByTestId('issue-card').filter({ has: page.getByRole('button'), hasText: text });
}

export function getVisibleText(page, text) {
  return page.getByText(text, { exact: true }).filter({ visible: true }).first();
}

/** Finds the tab by its index, so it works in every language. */
export async function openAllIssues(page) {
  await page.getByRole('tab').nth(1).click();
}

export async function openIssue(page, { issueNumber }) {
  await getIssueCards(page, `#${issueNumber} ·`).getByRole('button').first().click();
}

/** Opens the Assign sheet of the first new issue in the Inbox, and returns the sheet. */
export async function openAssignSheet(page) {
  await getButton(page, 'Assign').first().click();
  return page.getByRole('dialog');
}

export async function closeSheet(page) {
  const sheet = page.getByRole('dialog');
  await sheet.click({ position: { x: 10, y: 10 } });
  await expect(sheet).toBeHidden();
}

export async function selectFilter(page, filterName, optionName) {
  await getButton(page, filterName).click();
  await page.getByRole('dialog').getByRole('radio', { name: optionName }).click();
}

export async function selectCalendarDay(page, ageInDays) {
  const date = new Date(Date.now() - ageInDays * SECONDS_PER_DAY * 1000);
  const dayId = `${date.getUTCFullYear()}-${date.getUTCMonth()}-${date.getUTCDate()}`;
  await page.getByTestId(`react-native-paper-dates-day-${dayId}`).click();
}

/** Scrolls the screen's list, whose rows are mounted only near the viewport. */
export async function scrollUntilInViewport(page, locator) {
  const { width, height } = page.viewportSize();
  await page.mouse.move(width / 2, height / 2);
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(locator).toBeInViewport({ ratio: 1, timeout: 500 });
  }).toPass();
}

export function patchStaff(hospital, staffMember, fields) {
  return callApi(hospital.admin, 'PATCH', `/staff/${staffMember.id}`, fields);
}

export async function expectPush(hospital, account, expectedFields) {
  await expect
    .poll(() => hospital.listPushes(account))
    .toContainEqual(expect.objectContaining(expectedFields));
}
