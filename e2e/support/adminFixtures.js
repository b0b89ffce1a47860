import { callApi } from './api';
import { test as baseTest } from './fixtures';

/** Switches off the admin's notifications, whose banners would cover the screen's header. */
export const test = baseTest.extend({
  hospital: async ({ hospital }, provide) => {
    await callApi(hospital.admin, 'PATCH', '/me', { notificationsEnabled: false });
    await provide(hospital);
  },
});

export { expect } from './fixtures';
