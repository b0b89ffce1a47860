import { callApi } from './api';
import { getButton } from './commonSteps';
import { expect } from './fixtures';

/** `sectionName` is "Areas" or "Staff". */
export async function openSetup(page, sectionName = 'Areas') {
  await page.getByRole('tab', { name: 'Setup' }).click();
  await page.getByRole('tab', { name: sectionName }).click();
}

export function getTextbox(page, name) {
  return page.getByRole('textbox', { name, exact: true });
}

/** Returns the card button of the area or staff member `name`. */
export function getRecordButton(page, name) {
  return page.getByRole('button', { name: `Edit ${name}` });
}

/** Adds an area through Setup and returns a PNG of its code. The page ends on the Setup tab. */
export async function addAreaAndCaptureCode(page, name) {
  await openSetup(page);
  await getButton(page, 'Add area').click();
  await getTextbox(page, 'Name').fill(name);
  await getButton(page, 'Save').click();
  await getButton(page, `Show QR for ${name}`).click();
  const codeImage = await page.getByRole('img', { name: `QR code for ${name}` }).screenshot();
  await getButton(page, 'Back').click();
  return codeImage;
}

/** `file` is a path, or the result of `createCsvFile`. */
export async function chooseCsvFile(page, file) {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, /^(Choose|Change) .*file$/).click();
  await (await fileChooser).setFiles(file);
}

export function createCsvFile(lines, name = 'list.csv') {
  return { name, mimeType: 'text/csv', buffer: Buffer.from(lines.join('\n')) };
}

/** Returns the lines of a CSV file with `areaCount` areas, 50 to a floor. */
export function createAreaLines(areaCount) {
  const rows = Array.from(
    { length: areaCount },
    (_, index) => `Room ${index + 1},${Math.floor(index / 50) + 1}`,
  );
  return ['name,floor', ...rows];
}

/** `resource` is "areas" or "staff". */
export async function listRecords(hospital, resource) {
  return (await callApi(hospital.admin, 'GET', `/${resource}`)).items;
}

export function importRecords(hospital, resource, lines) {
  const body = new Blob([lines.join('\n')], { type: 'text/csv' });
  return callApi(hospital.admin, 'POST', `/${resource}/import`, body);
}

/** Taps the button `name` and returns the path of the file that the app shared. */
export async function captureSharedFile(page, name) {
  const download = page.waitForEvent('download');
  await getButton(page, name).click();
  return (await download).path();
}

/** Taps the button `name` and returns the HTML that the app passed to the print service. */
export async function capturePrintedHtml(page, name) {
  await getButton(page, name).click();
  await expect
    .poll(() => page.evaluate(() => globalThis.wardwellDev.printedDocuments.length))
    .toBe(1);
  return page.evaluate(() => globalThis.wardwellDev.printedDocuments.pop().html);
}
