import { createPushGateway } from '../../src/services/pushGateway';
import { devControls } from './devControls';

const { permissions } = devControls;
const openListeners = new Set();

const notificationCenter = {
  getPermissionStatus: async () => permissions.notifications,
  async requestPermission() {
    if (permissions.notifications === 'undetermined') {
      permissions.notifications = permissions.notificationPrompt;
    }
    return permissions.notifications === 'granted';
  },
  async postNotification(message) {
    devControls.systemNotifications.push(message);
  },
  onOpen(listener) {
    openListeners.add(listener);
    return () => openListeners.delete(listener);
  },
  async dismissAll() {
    devControls.systemNotifications = [];
  },
};

const backgroundCheck = {
  defineCheck(runCheck) {
    devControls.runBackgroundCheck = runCheck;
  },
  scheduleCheck: async () => {},
  cancelCheck: async () => {},
};

/** Receives the server's notifications, records each banner and lets tests fire messages. */
export function createRecordingPushGateway({ apiUrl, tokenStore }) {
  const gateway = createPushGateway({ apiUrl, tokenStore, notificationCenter, backgroundCheck });
  devControls.firePush = gateway.showMessage;
  devControls.openPush = (message) => openListeners.forEach((listener) => listener(message));

  function onMessage(listener) {
    return gateway.onMessage((message) => {
      devControls.pushMessages.push(message);
      listener(message);
    });
  }

  return { ...gateway, onMessage };
}
