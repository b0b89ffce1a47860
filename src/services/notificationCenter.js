import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Notifications from 'expo-notifications';

const CHANNEL_ID = 'updates';
const PERMISSION_REQUESTED_KEY = 'wardwell.notificationPermissionRequested';

// Without a handler, iOS drops a notification that is posted while the app is inactive.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

/** Has no effect on iOS. Android 13 shows its permission prompt only once a channel exists. */
function createChannel() {
  return Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Wardwell',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

/** Resolves to `granted`, `denied` or `undetermined`. */
async function getPermissionStatus() {
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (granted) {
    return 'granted';
  }
  // Android 13 reports `denied` before the first request too, so the request is recorded here.
  const wasRequested = (await AsyncStorage.getItem(PERMISSION_REQUESTED_KEY)) !== null;
  return canAskAgain && !wasRequested ? 'undetermined' : 'denied';
}

/** Resolves to whether notifications are allowed. */
async function requestPermission() {
  await createChannel();
  const { granted } = await Notifications.requestPermissionsAsync();
  await AsyncStorage.setItem(PERMISSION_REQUESTED_KEY, 'true');
  return granted;
}

async function postNotification({ id, title, body, issueId }) {
  await createChannel();
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, sound: true, data: issueId ? { issueId } : {} },
    trigger: { channelId: CHANNEL_ID },
  });
}

/** Calls `listener({issueId})` for each tap, including the one that started the app. */
function onOpen(listener) {
  function handleResponse(response) {
    Notifications.clearLastNotificationResponse();
    listener({ issueId: response.notification.request.content.data?.issueId });
  }

  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) {
    handleResponse(launchResponse);
  }
  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  return () => subscription.remove();
}

async function dismissAll() {
  Notifications.clearLastNotificationResponse();
  await Notifications.dismissAllNotificationsAsync();
}

/** The operating system's notification permission and notification list. */
export const notificationCenter = {
  getPermissionStatus,
  requestPermission,
  postNotification,
  onOpen,
  dismissAll,
};
