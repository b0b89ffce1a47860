import { getButton } from './support/commonSteps';
import { expect, getFilePath, test } from './support/fixtures';
import {
  captureSharedFile,
  chooseCsvFile,
  createAreaLines,
  createCsvFile,
  getRecordButton,
  listRecords,
  openSetup,
} from './support/setupSteps';

async function openImport(page, sectionName) {
  await openSetup(page, sectionName);
  await getButton(page, `Import ${sectionName.toLowerCase()}`).click();
}

test('areas are saved only after the preview is confirmed', async ({ hospital, openPhone }) => {
  const page = await openPhone(hospital.admin);
  await openImport(page, 'Areas');
  await chooseCsvFile(page, getFilePath('areas-clean.csv'));
  await expect(page.getByTestId('import-row')).toHaveCount(3);
  expect(await listRecords(hospital, 'areas')).toEqual([]);

  await getButton(page, 'Import 3 rows').click();

  await expect(getRecordButton(page, 'Main Entrance')).toBeVisible();
  const areas = await listRecords(hospital, 'areas');
  expect(areas.map(({ name, floor }) => [name, floor])).toEqual([
    ['Café, east side', undefined],
    ['Main Entrance', 'Ground'],
    ['Ward 3 Corridor', '2'],
  ]);
});

test('a spreadsheet’s staff file gives the same records as the clean file', async ({
  hospital,
  openPhone,
}) => {
  const page = await openPhone(hospital.admin);
  await openImport(page, 'Staff');
  await chooseCsvFile(page, getFilePath('staff-spreadsheet.csv'));
  await getButton(page, 'Import 3 rows').click();
  await expect(getRecordButton(page, 'José Núñez')).toBeVisible();

  await getButton(page, 'Import staff').click();
  await chooseCsvFile(page, getFilePath('staff-clean.csv'));

  await expect(page.getByText('Everything in this file is already in Wardwell.')).toBeVisible();
});

for (const sectionName of ['Areas', 'Staff']) {
  test(`the server accepts the ${sectionName} template`, async ({ hospital, openPhone }) => {
    const page = await openPhone(hospital.admin);
    await openImport(page, sectionName);

    await chooseCsvFile(page, await captureSharedFile(page, 'Share a template'));

    await expect(getButton(page, 'Import 2 rows')).toBeEnabled();
  });
}

test('a refused last row of 10,000 is shown first and blocks the import', async ({
  hospital,
  openPhone,
}) => {
  const page = await openPhone(hospital.admin);
  await openImport(page, 'Areas');

  await chooseCsvFile(page, createCsvFile([...createAreaLines(9999), 'Room 1,1']));

  const refusedRow = page.getByTestId('import-row').filter({ hasText: 'This repeats row 2.' });
  await expect(refusedRow).toContainText('Row 10001');
  await expect(refusedRow).toBeInViewport();
  await expect(getButton(page, /^Import [\d,]+ rows$/)).toBeHidden();
});

test('a file that is not text gets advice to save it as CSV UTF-8', async ({
  hospital,
  openPhone,
}) => {
  const page = await openPhone(hospital.admin);
  await openImport(page, 'Staff');

  await chooseCsvFile(page, getFilePath('sink-before.jpg'));

  await expect(page.getByRole('alert')).toContainText('save it as CSV UTF-8');
});
