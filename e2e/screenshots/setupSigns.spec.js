import fs from 'node:fs/promises';
import path from 'node:path';
import { captureScreen } from '../support/captureScreen';
import { getButton } from '../support/commonSteps';
import { expect, test } from '../support/fixtures';
import { LONGEST_TEXTS } from '../support/longestTexts';
import { printToPdf } from '../support/printedSigns';
import {
  capturePrintedHtml,
  createAreaLines,
  importRecords,
  openSetup,
} from '../support/setupSteps';

const PRINT_DIRECTORY = path.join(__dirname, '../../build/screenshots/print');

async function capturePrintedSign(page, buttonName, name) {
  const pdf = await printToPdf(
    page.context().browser(),
    await capturePrintedHtml(page, buttonName),
  );
  await fs.mkdir(PRINT_DIRECTORY, { recursive: true });
  await fs.writeFile(path.join(PRINT_DIRECTORY, `${name}.png`), await pdf.renderPage(1));
}

test('sign', async ({ hospital, openPhone }) => {
  await hospital.addArea();
  const page = await openPhone(hospital.admin);
  await openSetup(page);
  await getButton(page, /^Show QR/).click();
  await captureScreen(page, 'setup-sign');
  await capturePrintedSign(page, 'Print', 'sign');
});

test('Print all signs', async ({ hospital, openPhone }) => {
  // Enough areas for the progress bar to stay on screen during both captures.
  await importRecords(hospital, 'areas', createAreaLines(4000));
  const page = await openPhone(hospital.admin);
  await openSetup(page);
  await getButton(page, /^Print all signs/).click();
  await page.getByRole('radio', { name: /^Floor 2 / }).click();
  await captureScreen(page, 'setup-print');

  await page.getByRole('radio', { name: 'All active areas' }).click();
  await getButton(page, /^Create PDF/).click();
  await expect(page.getByText(/signs ready/)).toBeVisible();
  await captureScreen(page, 'setup-print-progress');
});

test('Setup with the longest texts', async ({ hospital, openPhone }) => {
  const { areaName, floor, displayName, department } = LONGEST_TEXTS;
  await hospital.addArea({ name: areaName, floor });
  await hospital.addStaff({ displayName, department });
  const page = await openPhone(hospital.admin);
  await openSetup(page, 'Staff');
  await expect(page.getByRole('switch')).toBeVisible();
  await captureScreen(page, 'setup-staff-longest');

  await openSetup(page);
  await captureScreen(page, 'setup-areas-longest');

  await getButton(page, /^Show QR/).click();
  await captureScreen(page, 'setup-sign-longest');
  await capturePrintedSign(page, 'Print', 'sign-longest');
});

const LABELS_BY_LANGUAGE = {
  es: { tab: 'Gestión', showQr: /^Ver QR/, print: 'Imprimir', areaName: 'Pasillo de Pediatría' },
  hi: { tab: 'सेटअप', showQr: /QR देखें$/, print: 'प्रिंट करें', areaName: 'वार्ड 3 का गलियारा' },
};

for (const [language, labels] of Object.entries(LABELS_BY_LANGUAGE)) {
  test(`Setup in ${language}`, async ({ hospital, openPhone }) => {
    await hospital.addArea({ name: labels.areaName });
    const page = await openPhone(hospital.admin, { locale: language });
    await page.getByRole('tab', { name: labels.tab }).click();
    await expect(getButton(page, labels.showQr)).toBeVisible();
    await captureScreen(page, `setup-areas-${language}`);

    await getButton(page, labels.showQr).click();
    await captureScreen(page, `setup-sign-${language}`);
    await capturePrintedSign(page, labels.print, `sign-${language}`);
  });
}
