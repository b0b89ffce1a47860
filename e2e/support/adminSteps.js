import { callApi } from './api';
import { SECONDS_PER_DAY, getButton } from './commonSteps';

/** Finds the tab by its index, so it works in every language. */
export async function openAllIssues(page) {
  await page.getByRole('tab').nth(1).click();
}

/** Opens the Assign sheet of the first new issue in the Inbox, and returns the sheet. */
export async function openAssignSheet(page) {
  await getButton(page, 'Assign').first().click();
  return page.getByRole('dialog');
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

export function patchStaff(hospital, staffMember, fields) {
  return callApi(hospital.admin, 'PATCH', `/staff/${staffMember.id}`, fields);
}
