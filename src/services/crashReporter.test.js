import { waitFor } from '@testing-library/react-native';

const MARKER = 'private description text';
const originalHandler = globalThis.ErrorUtils.getGlobalHandler();

/** Runs the Crashlytics library itself on a recording replacement of its native modules. */
function startReporter({ hasNativeModules = true, isConfigured = true } = {}) {
  jest.resetModules();
  const sendPayload = jest.fn(async () => {});
  const defaultApp = { appConfig: { name: '[DEFAULT]' }, options: {} };
  const nativeModules = {
    NativeRNFBTurboApp: {
      addListener() {},
      removeListeners() {},
      getConstants: () => ({
        NATIVE_FIREBASE_APPS: isConfigured ? [defaultApp] : [],
        FIREBASE_RAW_JSON: '{}',
      }),
    },
    NativeRNFBTurboCrashlytics: {
      getConstants: () => ({
        isCrashlyticsCollectionEnabled: true,
        isErrorGenerationOnJSCrashEnabled: true,
      }),
      setAttribute: async () => {},
      logPromise: sendPayload,
      recordErrorPromise: sendPayload,
      crashWithStackPromise: sendPayload,
    },
  };
  const { NativeModules } = require('react-native');
  for (const [name, nativeModule] of Object.entries(nativeModules)) {
    NativeModules[name] = hasNativeModules ? nativeModule : undefined;
  }
  const crashReporter = require('./crashReporter').createCrashReporter();

  async function waitForPayload() {
    await waitFor(() => expect(sendPayload).toHaveBeenCalled());
    return JSON.stringify(sendPayload.mock.calls);
  }

  return { crashReporter, waitForPayload };
}

function createPrivateError() {
  const request = { data: MARKER, headers: { Authorization: MARKER } };
  return Object.assign(new TypeError(MARKER, { cause: new Error(MARKER) }), { config: request });
}

afterEach(() => {
  globalThis.ErrorUtils.setGlobalHandler(originalHandler);
  delete globalThis.HermesInternal;
});

test('sends a non-fatal error with its stack and without its text', async () => {
  const { crashReporter, waitForPayload } = startReporter();

  crashReporter.recordError(createPrivateError());

  const payload = await waitForPayload();
  expect(payload).toContain('createPrivateError');
  expect(payload).not.toContain(MARKER);
});

test.each([
  ['error', createPrivateError()],
  ['string', MARKER],
])("Crashlytics' global handler sends an uncaught %s without its text", async (_, thrownValue) => {
  const { waitForPayload } = startReporter();

  globalThis.ErrorUtils.reportFatalError(thrownValue);

  expect(await waitForPayload()).not.toContain(MARKER);
});

test('sends an unhandled rejection without its text', async () => {
  globalThis.HermesInternal = { enablePromiseRejectionTracker: jest.fn() };
  const { waitForPayload } = startReporter();

  const [tracker] = globalThis.HermesInternal.enablePromiseRejectionTracker.mock.lastCall;
  tracker.onUnhandled(1, createPrivateError());

  expect(await waitForPayload()).not.toContain(MARKER);
});

test.each([
  ['native modules', { hasNativeModules: false }],
  ['configuration', { isConfigured: false }],
])('drops reports in a build without Firebase %s', (_, build) => {
  const { crashReporter } = startReporter(build);

  expect(() => crashReporter.recordError(createPrivateError())).not.toThrow();
  expect(globalThis.ErrorUtils.getGlobalHandler()).toBe(originalHandler);
});
