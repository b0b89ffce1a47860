import { screen, waitFor } from '@testing-library/react-native';
import QRCode from 'react-native-qrcode-svg';

import { renderAdminScreen } from '../../../testing/adminScreens';
import { buildArea, buildPage, TEST_QR_TOKEN } from '../../../testing/factories';
import { mockResponse } from '../../../testing/mockApi';
import { pressButton } from '../../../testing/screenSteps';
import AreaSignScreen from './AreaSignScreen';

function renderSign(areaFields) {
  const area = buildArea({ qrToken: TEST_QR_TOKEN, ...areaFields });
  mockResponse('GET /areas', buildPage([area]));
  return renderAdminScreen(<AreaSignScreen />, { params: { areaId: area.id } }).services;
}

test('the only code holds exactly the area payload', async () => {
  renderSign();
  await screen.findByLabelText('QR code for Ward 3 Corridor');

  expect(screen.UNSAFE_getByType(QRCode).props.value).toBe(`hospitalissue://area/${TEST_QR_TOKEN}`);
});

test('Share passes an image named after the area', async () => {
  const { documents } = renderSign();

  await pressButton('Share');

  expect(documents.shareViewImage.mock.calls[0][0].fileName).toBe('Ward 3 Corridor.png');
});

test('Print passes the HTML of the sign', async () => {
  const { documents } = renderSign();

  await pressButton('Print');

  const expected = { html: expect.stringContaining('<h2>Ward 3 Corridor</h2>') };
  await waitFor(() => expect(documents.printHtml).toHaveBeenCalledWith(expected));
});

test('a print failure is reported', async () => {
  const { documents } = renderSign();
  documents.printHtml.mockRejectedValue(new Error('print service unavailable'));

  await pressButton('Print');

  expect(await screen.findByText(/could not be printed/)).toBeOnTheScreen();
});

test('the sign of an inactive area cannot be printed', async () => {
  renderSign({ active: false });

  expect(await screen.findByRole('button', { name: 'Print' })).toBeDisabled();
});
