import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { AppState } from 'react-native';

import { createNotificationReceiver } from './notificationReceiver';

const PUSH_ID_KEY = 'wardwell.pushId';

/** The id names this installation. */
async function loadPushId() {
  const pushId = (await AsyncStorage.getItem(PUSH_ID_KEY)) ?? randomUUID();
  await AsyncStorage.setItem(PUSH_ID_KEY, pushId);
  return pushId;
}

/**
 * The PushGateway. It uses no vendor: it reads notifications from the server and hands them to
 * the `onMessage` listeners while the app is in use, and to `notificationCenter` otherwise.
 */
export function createPushGateway({ apiUrl, tokenStore, notificationCenter, backgroundCheck }) {
  const messageListeners = new Set();
  const receiveMessages = createNotificationReceiver({ apiUrl, tokenStore, showMessage });
  let pushIdPromise;

  async function showMessage(message) {
    if (AppState.currentState === 'active' && messageListeners.size > 0) {
      messageListeners.forEach((listener) => listener(message));
    } else {
      await notificationCenter.postNotification(message);
    }
  }

  /** Asks for permission if necessary. Resolves to the pushId, or to null if it is refused. */
  async function register() {
    const isGranted = (await notificationCenter.getPermissionStatus()) === 'granted';
    if (!isGranted && !(await notificationCenter.requestPermission())) {
      return null;
    }
    await backgroundCheck.scheduleCheck();
    pushIdPromise ??= loadPushId();
    return pushIdPromise;
  }

  async function unregister() {
    await Promise.all([backgroundCheck.cancelCheck(), notificationCenter.dismissAll()]);
  }

  function onMessage(listener) {
    messageListeners.add(listener);
    return () => messageListeners.delete(listener);
  }

  async function checkMessages() {
    // Without permission nothing is acknowledged, so the server falls back to e-mail.
    if ((await notificationCenter.getPermissionStatus()) === 'granted') {
      await receiveMessages();
    }
  }

  backgroundCheck.defineCheck(checkMessages);

  return {
    register,
    unregister,
    onMessage,
    checkMessages,
    showMessage,
    onOpen: notificationCenter.onOpen,
    getPermissionStatus: notificationCenter.getPermissionStatus,
  };
}
