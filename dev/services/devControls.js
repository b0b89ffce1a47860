/**
 * What the stand-ins record, and the permission outcomes that they return. End-to-end tests reach
 * it as `globalThis.wardwellDev`, and may set `permissions` there before the app starts.
 */
export const devControls = {
  permissions: {
    library: 'granted',
    notifications: 'granted',
    // The answer to the prompt that appears while `notifications` is 'undetermined'.
    notificationPrompt: 'granted',
    ...globalThis.wardwellDev?.permissions,
  },
  crashReports: [],
  printedDocuments: [],
  pushMessages: [],
  systemNotifications: [],
  openedSettingsCount: 0,
};

globalThis.wardwellDev = devControls;
