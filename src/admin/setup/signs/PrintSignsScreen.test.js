import { screen, waitFor } from '@testing-library/react-native';

import { renderAdminScreen } from '../../../testing/adminScreens';
import { buildArea, buildPage, TEST_QR_TOKEN } from '../../../testing/factories';
import { mockResponse } from '../../../testing/mockApi';
import { pressButton, pressControl } from '../../../testing/screenSteps';
import PrintSignsScreen from './PrintSignsScreen';

const AREAS = [
  { name: 'Day Room', floor: '2' },
  { name: 'Entrance', floor: 'Ground' },
  { name: 'Old Wing', floor: '2', active: false },
].map((fields) => buildArea({ qrToken: TEST_QR_TOKEN, ...fields }));

function renderPrintSigns(areas = AREAS) {
  mockResponse('GET /areas', buildPage(areas));
  return renderAdminScreen(<PrintSignsScreen />).services;
}

async function findSharedAreaNames(documents) {
  await waitFor(() => expect(documents.sharePdf).toHaveBeenCalledTimes(1));
  return documents.sharePdf.mock.calls[0][0].html.match(/(?<=<h2>)[^<]+/g);
}

test('one PDF holds every active area, lowest floor first', async () => {
  const { documents } = renderPrintSigns();

  await pressButton('Create PDF of 2 signs');

  expect(await findSharedAreaNames(documents)).toEqual(['Entrance', 'Day Room']);
});

test('choosing a floor limits the PDF to its areas', async () => {
  const { documents } = renderPrintSigns();

  await pressControl('radio', /Floor 2/);
  await pressButton('Create PDF of 1 sign');

  expect(await findSharedAreaNames(documents)).toEqual(['Day Room']);
});

test('shows progress while the PDF is being made', async () => {
  const { documents } = renderPrintSigns();
  documents.sharePdf.mockReturnValue(new Promise(() => {}));

  await pressButton(/Create PDF/);

  expect(await screen.findByRole('progressbar', { name: /Putting the PDF/ })).toBeOnTheScreen();
});

test('a failure suggests one floor at a time', async () => {
  const { documents } = renderPrintSigns();
  documents.sharePdf.mockRejectedValue(new Error('PDF rendering failed'));

  await pressButton(/Create PDF/);

  expect(await screen.findByText(/one floor at a time/)).toBeOnTheScreen();
});

test('without active areas there is nothing to print', async () => {
  renderPrintSigns([buildArea({ active: false })]);

  expect(await screen.findByText('No signs to print')).toBeOnTheScreen();
});
