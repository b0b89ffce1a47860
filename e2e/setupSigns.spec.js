import fs from 'node:fs/promises';
import { expect, test } from './support/fixtures';
import { decodePages, decodeQrCodes, openPrintPage, printToPdf } from './support/printedSigns';
import {
  capturePrintedHtml,
  captureSharedFile,
  createAreaLines,
  importRecords,
  listRecords,
  openSetup,
} from './support/setupSteps';

function getExpectedCodes(hospital, area) {
  return [`hospitalissue://area/${area.qrToken}`, hospital.admin.appDownloadUrl];
}

async function openFromSetup(page, buttonName) {
  await openSetup(page);
  await page.getByRole('button', { name: buttonName }).click();
}

test('the shared image holds the area code and the download code', async ({
  hospital,
  openPhone,
}) => {
  const area = await hospital.addArea();
  const page = await openPhone(hospital.admin, { deviceScaleFactor: 3 });
  await openFromSetup(page, 'Show QR');

  const image = await fs.readFile(await captureSharedFile(page, 'Share'));

  expect(await decodeQrCodes(image)).toEqual(getExpectedCodes(hospital, area));
});

test('each page decodes to one active area, on A4 and on Letter', async ({
  browser,
  hospital,
  openPhone,
}) => {
  const areas = [
    await hospital.addArea({ name: 'Main Entrance', floor: 'Ground' }),
    await hospital.addArea({ name: 'W'.repeat(60), floor: '1' }),
    await hospital.addArea({ name: 'Café <east> & "terrace"', floor: '2' }),
  ];
  await hospital.addArea({ name: 'Old Wing', active: false });
  const page = await openPhone(hospital.admin);
  await openFromSetup(page, 'Print all signs');

  const html = await capturePrintedHtml(page, 'Create PDF of 3 signs');

  const expected = areas.map((area) => getExpectedCodes(hospital, area));
  expect(await decodePages(await printToPdf(browser, html, 'A4'))).toEqual(expected);
  expect(await decodePages(await printToPdf(browser, html, 'Letter'))).toEqual(expected);
});

test('the widest names are printed whole', async ({ browser, hospital, openPhone }) => {
  await hospital.addArea({ name: 'W'.repeat(60), floor: 'W'.repeat(30) });
  await hospital.addArea({ name: 'WWWWWWW WWWWWWWW WWWWWWW', floor: 'W'.repeat(29) });
  await hospital.addArea({ name: 'WWWWWWWWWWW '.repeat(5), floor: 'W'.repeat(30) });
  const page = await openPhone(hospital.admin);
  await openFromSetup(page, 'Print all signs');

  const printPage = await openPrintPage(browser, await capturePrintedHtml(page, /^Create PDF/));

  const clippedHeights = await printPage
    .locator('.area')
    .evaluateAll((blocks) => blocks.map((block) => block.scrollHeight - block.clientHeight));
  expect(clippedHeights).toEqual([0, 0, 0]);
  await printPage.close();
});

test('400 areas make a PDF of 400 pages', async ({ browser, hospital, openPhone }) => {
  await importRecords(hospital, 'areas', createAreaLines(400));
  const lastArea = (await listRecords(hospital, 'areas')).find(({ name }) => name === 'Room 400');
  const page = await openPhone(hospital.admin);
  await openFromSetup(page, 'Print all signs');

  const pdf = await printToPdf(browser, await capturePrintedHtml(page, 'Create PDF of 400 signs'));

  expect(pdf.pageCount).toBe(400);
  expect(await decodeQrCodes(await pdf.renderPage(400))).toEqual(
    getExpectedCodes(hospital, lastArea),
  );
});
