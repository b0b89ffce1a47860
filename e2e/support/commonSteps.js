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

export async function openIssue(page, { issueNumber }) {
  await getIssueCards(page, `#${issueNumber} ·`).getByRole('button').first().click();
}

export async function closeSheet(page) {
  const sheet = page.getByRole('dialog');
  await sheet.click({ position: { x: 10, y: 10 } });
  await expect(sheet).toBeHidden();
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

export async function expectPush(hospital, account, expectedFields) {
  await expect
    .poll(() => hospital.listPushes(account))
    .toContainEqual(expect.objectContaining(expectedFields));
}
