import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Notifications from 'expo-notifications';

import { notificationCenter } from './notificationCenter';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

// Android 13 gives this response both before the first request and after one refusal.
const ASKABLE_PERMISSION = { status: 'denied', granted: false, canAskAgain: true };
const TAP_RESPONSE = { notification: { request: { content: { data: { issueId: 'issue-1' } } } } };

beforeEach(() => AsyncStorage.clear());

describe('getPermissionStatus', () => {
  test.each([
    [{ status: 'granted', granted: true, canAskAgain: true }, 'granted'],
    [{ status: 'denied', granted: false, canAskAgain: false }, 'denied'],
    [ASKABLE_PERMISSION, 'undetermined'],
  ])('before any request, reads %j as %s', async (permission, expected) => {
    Notifications.getPermissionsAsync.mockResolvedValue(permission);

    expect(await notificationCenter.getPermissionStatus()).toBe(expected);
  });

  test('is denied after one refusal, though the system would ask again', async () => {
    Notifications.getPermissionsAsync.mockResolvedValue(ASKABLE_PERMISSION);
    Notifications.requestPermissionsAsync.mockResolvedValue(ASKABLE_PERMISSION);

    await notificationCenter.requestPermission();

    expect(await notificationCenter.getPermissionStatus()).toBe('denied');
  });
});

test('posts a notification on the channel that it creates', async () => {
  await notificationCenter.postNotification({
    id: 'id-1',
    title: 'Title',
    body: 'Body',
    issueId: 'issue-1',
  });

  const [channelId] = Notifications.setNotificationChannelAsync.mock.lastCall;
  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'id-1',
    content: { title: 'Title', body: 'Body', sound: true, data: { issueId: 'issue-1' } },
    trigger: { channelId },
  });
});

test('reports a tap while the app is running', () => {
  const listener = jest.fn();
  notificationCenter.onOpen(listener);

  const [handleResponse] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;
  handleResponse(TAP_RESPONSE);

  expect(listener).toHaveBeenCalledWith({ issueId: 'issue-1' });
});

test('reports and consumes the tap that started the app', () => {
  const listener = jest.fn();
  Notifications.getLastNotificationResponse.mockReturnValueOnce(TAP_RESPONSE);

  notificationCenter.onOpen(listener);

  expect(listener).toHaveBeenCalledWith({ issueId: 'issue-1' });
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});

test('dismissAll leaves no notification or pending tap for the next account', async () => {
  await notificationCenter.dismissAll();

  expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalled();
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});
