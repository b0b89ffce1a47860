import {
  advanceTime,
  disconnectServer,
  getSession,
  launchApp,
  submitReport,
} from '../testing/dataLayerHarness';
import { buildIssueDetail } from '../testing/factories';
import { EVERY_ROUTE, mockRawResponse, mockResponse, mockTimeout } from '../testing/mockApi';
import { isOnline } from './connectivityStore';
import { useDraftStore } from './draftStore';
import { refreshAccount } from './sessionStore';

it('is offline when the device has no connection', async () => {
  const { services } = await launchApp();

  services.network.setConnected(false);

  expect(isOnline()).toBe(false);
});

it('is offline when the server is unreachable', async () => {
  await launchApp();
  disconnectServer();

  await refreshAccount();
  await advanceTime(0);

  expect(isOnline()).toBe(false);
});

it('stays online when only one request times out', async () => {
  await launchApp();
  mockTimeout('GET /me');

  await refreshAccount();
  await advanceTime(0);

  expect(isOnline()).toBe(true);
});

it('recovers by itself after a long outage and sends the waiting draft', async () => {
  await launchApp();
  disconnectServer();
  await submitReport();
  await advanceTime(600_000);

  mockResponse('GET /healthz', { status: 'ok' });
  mockResponse('POST /issues', buildIssueDetail());
  await advanceTime(10_000);

  expect(isOnline()).toBe(true);
  expect(useDraftStore.getState().drafts).toEqual([]);
});

it.each([200, 401, 403])(
  'keeps session and draft behind a portal that answers %i',
  async (status) => {
    await launchApp();
    mockRawResponse(EVERY_ROUTE, () => ({ status, data: '<html>Accept the Wi-Fi terms</html>' }));

    await submitReport();
    await advanceTime(60_000);

    expect(getSession().status).toBe('signedIn');
    expect(useDraftStore.getState().drafts).toMatchObject([{ status: 'waiting', isOffline: true }]);
  },
);
