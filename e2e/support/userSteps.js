import { callApi } from './api';
import { getButton } from './commonSteps';

/** Options of `openPhone` for a device without banners, which would cover the screen's header. */
export const WITHOUT_BANNERS = { devSettings: { permissions: { notifications: 'denied' } } };

export function getHeading(page, name) {
  return page.getByRole('heading', { name, exact: true });
}

export function getDescriptionField(page) {
  return page.getByRole('textbox', { name: 'What is wrong?' });
}

export function openMyIssues(page) {
  return page.getByRole('tab', { name: 'My Issues' }).click();
}

export async function fillReport(page, { category = 'Maintenance', phrase = 'Water leak' } = {}) {
  await page.getByRole('radio', { name: category }).click();
  await getButton(page, phrase).click();
}

export async function listIssues(account) {
  return (await callApi(account, 'GET', '/issues')).items;
}
