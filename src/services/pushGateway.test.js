import AsyncStorage from '@react-native-async-storage/async-storage';
import { AppState } from 'react-native';

import { createFakeServices } from '../testing/createFakeServices';
import { buildNotification, buildPage } from '../testing/factories';
import { getRequests, mockNetworkFailure, mockResponse } from '../testing/mockApi';
import { createPushGateway } from './pushGateway';

jest.mock('expo-crypto', () => require('node:crypto'));

const ACKNOWLEDGE_ROUTE = 'POST /notifications/acknowledge';
const notification = buildNotification();

/** Serves `notifications` in pages of 100 until they are acknowledged. */
function mockServer(notifications) {
  let pending = notifications;
  mockResponse('GET /notifications', () => buildPage(pending.slice(0, 100)));
  mockResponse(ACKNOWLEDGE_ROUTE, ({ body }) => {
    pending = pending.filter(({ id }) => !body.ids.includes(id));
  });
}

function startGateway({ permissionStatus = 'granted', token = 'session-token' } = {}) {
  const { apiUrl, tokenStore } = createFakeServices({ token });
  const notificationCenter = {
    getPermissionStatus: async () => permissionStatus,
    requestPermission: jest.fn(async () => permissionStatus !== 'denied'),
    postNotification: jest.fn(),
    dismissAll: jest.fn(),
  };
  const backgroundCheck = {
    defineCheck: jest.fn(),
    scheduleCheck: jest.fn(),
    cancelCheck: jest.fn(),
  };
  const gateway = createPushGateway({ apiUrl, tokenStore, notificationCenter, backgroundCheck });
  const listener = jest.fn();
  gateway.onMessage(listener);
  return { gateway, listener, tokenStore, notificationCenter, backgroundCheck };
}

beforeEach(async () => {
  AppState.currentState = 'active';
  await AsyncStorage.clear();
  mockServer([notification]);
});

describe('registration', () => {
  test('asks for permission and schedules the background check', async () => {
    const { gateway, notificationCenter, backgroundCheck } = startGateway({
      permissionStatus: 'undetermined',
    });

    await gateway.register();

    expect(notificationCenter.requestPermission).toHaveBeenCalledTimes(1);
    expect(backgroundCheck.scheduleCheck).toHaveBeenCalledTimes(1);
  });

  test('returns the same pushId after a restart', async () => {
    const pushId = await startGateway().gateway.register();

    expect(pushId).toEqual(expect.any(String));
    expect(await startGateway().gateway.register()).toBe(pushId);
  });

  test('returns null if permission is refused', async () => {
    const { gateway } = startGateway({ permissionStatus: 'denied' });

    expect(await gateway.register()).toBeNull();
  });

  test('unregister stops the background check and dismisses notifications', async () => {
    const { gateway, notificationCenter, backgroundCheck } = startGateway();

    await gateway.unregister();

    expect(backgroundCheck.cancelCheck).toHaveBeenCalled();
    expect(notificationCenter.dismissAll).toHaveBeenCalled();
  });
});

describe('delivery', () => {
  test('passes a notification only to the listener in the foreground', async () => {
    const { gateway, listener, notificationCenter } = startGateway();

    await gateway.checkMessages();

    expect(listener.mock.calls).toEqual([[notification]]);
    expect(notificationCenter.postNotification).not.toHaveBeenCalled();
  });

  test('the background check posts a system notification', async () => {
    AppState.currentState = 'background';
    const { notificationCenter, backgroundCheck } = startGateway();

    const [runCheck] = backgroundCheck.defineCheck.mock.lastCall;
    await runCheck();

    expect(notificationCenter.postNotification.mock.calls).toEqual([[notification]]);
  });

  test('acknowledges with the stored token', async () => {
    await startGateway().gateway.checkMessages();

    expect(getRequests(ACKNOWLEDGE_ROUTE)).toMatchObject([
      { body: { ids: [notification.id] }, token: 'session-token' },
    ]);
  });

  test('shows a notification once if its acknowledgement is lost and the app restarts', async () => {
    const firstLaunch = startGateway();
    mockNetworkFailure(ACKNOWLEDGE_ROUTE);
    await expect(firstLaunch.gateway.checkMessages()).rejects.toThrow();

    const secondLaunch = startGateway();
    mockServer([notification]);
    await secondLaunch.gateway.checkMessages();

    expect(firstLaunch.listener).toHaveBeenCalledTimes(1);
    expect(secondLaunch.listener).not.toHaveBeenCalled();
    expect(getRequests(ACKNOWLEDGE_ROUTE)).toHaveLength(2);
  });

  test('answers a burst of 100 checks with two list requests', async () => {
    const { gateway, listener } = startGateway();

    await Promise.all(Array.from({ length: 100 }, () => gateway.checkMessages()));

    expect(listener).toHaveBeenCalledTimes(1);
    expect(getRequests('GET /notifications')).toHaveLength(2);
  });

  test('receives a backlog that is longer than one page', async () => {
    mockServer(Array.from({ length: 101 }, () => buildNotification()));
    const { gateway, listener } = startGateway();

    await gateway.checkMessages();

    expect(listener).toHaveBeenCalledTimes(101);
  });

  test('acknowledges nothing without permission, so that e-mail is sent', async () => {
    await startGateway({ permissionStatus: 'denied' }).gateway.checkMessages();

    expect(getRequests(ACKNOWLEDGE_ROUTE)).toEqual([]);
  });

  test('requests nothing after sign-out', async () => {
    await startGateway({ token: null }).gateway.checkMessages();

    expect(getRequests('GET /notifications')).toEqual([]);
  });

  test('shows nothing if the account signs out during the request', async () => {
    const { gateway, listener, tokenStore } = startGateway();
    mockResponse('GET /notifications', async () => {
      await tokenStore.deleteToken();
      return buildPage([notification]);
    });

    await gateway.checkMessages();

    expect(listener).not.toHaveBeenCalled();
  });
});
