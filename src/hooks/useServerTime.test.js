import { act, renderHook } from '@testing-library/react-native';

import { getAccount } from '../api/account';
import { advanceTime, launchApp } from '../testing/dataLayerHarness';
import { mockRawResponse } from '../testing/mockApi';
import { useServerTime } from './useServerTime';

const SERVER_DATE = 'Sat, 09 Jan 2027 10:00:00 GMT';

async function renderWithWrongDeviceClock() {
  jest.setSystemTime(new Date('2020-01-01T00:00:00Z'));
  const { account } = await launchApp();
  mockRawResponse('GET /me', () => ({
    status: 200,
    data: account,
    headers: { date: SERVER_DATE },
  }));
  await getAccount();
  return renderHook(useServerTime).result;
}

it("returns the server's time when the device's clock is wrong", async () => {
  const result = await renderWithWrongDeviceClock();

  expect(result.current).toBe(Date.parse(SERVER_DATE));
});

it('advances while the screen is open', async () => {
  const result = await renderWithWrongDeviceClock();

  await act(() => advanceTime(30_000));

  expect(result.current).toBe(Date.parse(SERVER_DATE) + 30_000);
});
