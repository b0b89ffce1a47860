import { screen } from '@testing-library/react-native';

import { renderAdminScreen } from '../../../testing/adminScreens';
import { buildImportResult } from '../../../testing/factories';
import { getRequests, mockFailure, mockResponse } from '../../../testing/mockApi';
import { pressButton, pressControl } from '../../../testing/screenSteps';
import CsvImportScreen from './CsvImportScreen';

const IMPORT_ROUTE = 'POST /staff/import';
const FILE = { name: 'staff.csv', size: 1, bytes: new Uint8Array([97]) };

const addedRow = { rowNumber: 2, outcome: 'added', label: 'Nora Silva' };
const changedRow = {
  rowNumber: 3,
  outcome: 'changed',
  label: 'Maya Rao',
  changedColumns: ['role', 'skills'],
};
const refusedRow = {
  rowNumber: 4,
  outcome: 'refused',
  label: 'Omar Haddad',
  errors: [{ code: 'required', column: 'email', message: 'email is required' }],
};
const validPreview = buildImportResult({
  addedCount: 1,
  changedCount: 1,
  rows: [addedRow, changedRow],
});
const refusedPreview = buildImportResult({
  addedCount: 1,
  refusedCount: 1,
  rows: [addedRow, refusedRow],
});

function renderImport(options) {
  return renderAdminScreen(<CsvImportScreen />, { params: { resource: 'staff' }, ...options });
}

async function renderWithFile(file = FILE) {
  const result = renderImport();
  result.services.documents.pickCsvFile.mockResolvedValue(file);
  await pressButton('Choose a CSV file');
  return result;
}

test('previews with a dry run, then imports and closes', async () => {
  mockResponse(IMPORT_ROUTE, validPreview);
  const { navigation } = await renderWithFile();

  await pressButton('Import 2 rows');

  await screen.findByText('Imported: 1 added, 1 changed');
  expect(getRequests(IMPORT_ROUTE).map(({ params }) => params.dryRun)).toEqual([true, false]);
  expect(navigation.getCurrentRoute().name).toBe('Tabs');
});

test('a changed row names its changed columns', async () => {
  mockResponse(IMPORT_ROUTE, validPreview);
  await renderWithFile();

  expect(await screen.findByText('Changes: Role, Skills')).toBeOnTheScreen();
});

test('a count tile filters the rows', async () => {
  mockResponse(IMPORT_ROUTE, validPreview);
  await renderWithFile();

  await pressControl('checkbox', /To add/);

  expect(screen.getByTestId('import-row')).toHaveTextContent(/Nora Silva/);
});

test('a refused row comes first, with its number and reason', async () => {
  mockResponse(IMPORT_ROUTE, refusedPreview);
  await renderWithFile();

  const [firstRow] = await screen.findAllByTestId('import-row');

  expect(firstRow).toHaveTextContent(/Row 4.*E-mail is missing\./);
});

test('a refused row blocks the import', async () => {
  mockResponse(IMPORT_ROUTE, refusedPreview);
  await renderWithFile();

  await screen.findByText('1 row needs fixing.');

  expect(screen.queryByRole('button', { name: /^Import/ })).toBeNull();
});

test('a failed import keeps the preview for another attempt', async () => {
  mockResponse(IMPORT_ROUTE, validPreview);
  await renderWithFile();
  await screen.findByText('Ready to import.');
  mockFailure(IMPORT_ROUTE, 'service_unavailable');

  await pressButton('Import 2 rows');

  await screen.findByText(/unavailable just now/);
  expect(
    await screen.findByRole('button', { name: 'Import 2 rows', disabled: false }),
  ).toBeOnTheScreen();
});

test('a missing header names the column', async () => {
  mockFailure(IMPORT_ROUTE, 'csv_header_missing', { email: 'is missing' });
  await renderWithFile();

  expect(await screen.findByText(/header row with these columns: email/)).toBeOnTheScreen();
});

test('an oversized file is refused without a request', async () => {
  await renderWithFile({ ...FILE, size: 3_000_000, bytes: null });

  expect(await screen.findByText(/larger than 2 MB/)).toBeOnTheScreen();
  expect(getRequests(IMPORT_ROUTE)).toEqual([]);
});

test('cancelling the picker keeps the instructions', async () => {
  await renderWithFile(null);

  expect(screen.getByText('Prepare your spreadsheet')).toBeOnTheScreen();
});

test('offline, a file cannot be chosen', async () => {
  renderImport({ isOffline: true });

  expect(await screen.findByRole('button', { name: 'Choose a CSV file' })).toBeDisabled();
});
