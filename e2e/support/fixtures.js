import fs from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { test as baseTest, expect } from '@playwright/test';
import { APP_URL } from './addresses';
import { callApi } from './api';
import { FakeCamera } from './FakeCamera';
import { findChromium } from './findChromium';
import { TestHospital } from './TestHospital';

export const PHONE_VIEWPORT = { width: 390, height: 844 };

const SAFE_AREA_INSETS = { top: 47, bottom: 34 };

const PHONE_OPTIONS = {
  baseURL: APP_URL,
  viewport: PHONE_VIEWPORT,
  isMobile: true,
  hasTouch: true,
  locale: 'en-GB',
  timezoneId: 'UTC',
  permissions: ['camera'],
};

function createStorageState(account) {
  const localStorage = account ? [{ name: 'wardwell.sessionToken', value: account.token }] : [];
  return { cookies: [], origins: [{ origin: APP_URL, localStorage }] };
}

/** Returns the path of a file in e2e/files. */
export function getFilePath(fileName) {
  return path.join(__dirname, '../files', fileName);
}

export async function waitForPushRegistration(account) {
  await expect.poll(async () => (await callApi(account, 'GET', '/me')).pushId).toBeTruthy();
}

export const test = baseTest.extend({
  cameraFramePath: [
    async ({}, provide) => {
      const directory = await fs.mkdtemp(path.join(os.tmpdir(), 'wardwell-camera-'));
      await provide(path.join(directory, 'frame.mjpeg'));
      await fs.rm(directory, { recursive: true });
    },
    { scope: 'worker' },
  ],

  launchOptions: [
    ({ cameraFramePath }, provide) =>
      provide({
        executablePath: findChromium(),
        args: [
          '--disable-gpu',
          '--disable-quic',
          // Each window otherwise spends about 2 s of CPU time rendering its address bar's popups.
          '--disable-features=WebUIOmniboxPopup,WebUIOmniboxAimPopup',
          '--use-fake-device-for-media-stream',
          `--use-file-for-fake-video-capture=${cameraFramePath}`,
          '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost',
        ],
      }),
    { scope: 'worker' },
  ],

  camera: async ({ browser, cameraFramePath }, provide) => {
    const camera = new FakeCamera(browser, cameraFramePath);
    await camera.renderFrame('');
    await provide(camera);
  },

  hospital: async ({}, provide) => provide(await TestHospital.create()),

  /**
   * `openPhone(account, options)` opens the app on a new device and returns its page. `account` is
   * null for a signed-out device. `devSettings` configures the stand-ins; other options go to the
   * browser context. An uncaught error on any device fails the test.
   */
  // eslint-disable-next-line no-unused-vars -- depending on `camera` resets its frame for each test
  openPhone: async ({ browser, camera }, provide) => {
    const contexts = [];
    const uncaughtErrors = [];

    await provide(async (account, { url = '/', devSettings = {}, ...contextOptions } = {}) => {
      const context = await browser.newContext({
        ...PHONE_OPTIONS,
        storageState: createStorageState(account),
        ...contextOptions,
      });
      contexts.push(context);
      context.on('weberror', (webError) => uncaughtErrors.push(webError.error()));
      await context.addInitScript((settings) => (globalThis.wardwellDev = settings), devSettings);
      // Metro would otherwise reload the page when a file is saved during a test.
      await context.routeWebSocket(/\/(hot|message)$/, () => {});
      const page = await context.newPage();
      const cdpSession = await context.newCDPSession(page);
      await cdpSession.send('Emulation.setSafeAreaInsetsOverride', { insets: SAFE_AREA_INSETS });
      await page.goto(url);
      return page;
    });

    await Promise.all(contexts.map((context) => context.close()));
    expect(uncaughtErrors).toEqual([]);
  },
});

export { expect };
