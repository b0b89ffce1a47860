import AsyncStorage from '@react-native-async-storage/async-storage';

import { acknowledgeNotifications, listNotifications } from '../api/notifications';

const SHOWN_IDS_KEY = 'wardwell.shownNotificationIds';

async function readShownIds() {
  return JSON.parse(await AsyncStorage.getItem(SHOWN_IDS_KEY)) ?? [];
}

/**
 * Returns `receiveMessages()`, which passes each of the server's unacknowledged notifications to
 * `showMessage` once and acknowledges it. Overlapping calls share one sequence of requests.
 */
export function createNotificationReceiver({ apiUrl, tokenStore, showMessage }) {
  let activeRun = null;
  let isFetchNeeded = false;

  /** Resolves to the number of notifications that it showed. */
  async function receivePage() {
    const token = await tokenStore.readToken();
    if (!token) {
      return 0;
    }
    const requestOptions = { baseUrl: apiUrl, token };
    const notifications = await listNotifications(requestOptions);
    // The server repeats a notification whose acknowledgement was lost.
    const shownIds = await readShownIds();
    const hasSessionEnded = (await tokenStore.readToken()) !== token;
    if (notifications.length === 0 || hasSessionEnded) {
      return 0;
    }

    const newNotifications = notifications.filter(({ id }) => !shownIds.includes(id));
    await Promise.all(newNotifications.map((notification) => showMessage(notification)));
    const ids = notifications.map(({ id }) => id);
    await AsyncStorage.setItem(SHOWN_IDS_KEY, JSON.stringify(ids));
    await acknowledgeNotifications(ids, requestOptions);
    return newNotifications.length;
  }

  async function receivePages() {
    try {
      while (isFetchNeeded) {
        isFetchNeeded = false;
        const shownCount = await receivePage();
        isFetchNeeded ||= shownCount > 0;
      }
    } finally {
      activeRun = null;
    }
  }

  return function receiveMessages() {
    isFetchNeeded = true;
    activeRun ??= receivePages();
    return activeRun;
  };
}
