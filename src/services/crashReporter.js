import { redactError } from './redactError';

/** Returns Crashlytics' function for non-fatal errors, or null in a build without Firebase. */
function startCrashlytics() {
  try {
    // The import throws without the native module, and getCrashlytics without its configuration.
    const { getCrashlytics, recordError } = require('@react-native-firebase/crashlytics');
    const crashlytics = getCrashlytics();
    return (error) => recordError(crashlytics, error);
  } catch {
    return null;
  }
}

/** Crashlytics installs a global handler that sends the raw message, so ours goes before it. */
function redactUncaughtErrors() {
  const crashlyticsHandler = globalThis.ErrorUtils.getGlobalHandler();
  globalThis.ErrorUtils.setGlobalHandler((error, isFatal) =>
    crashlyticsHandler(redactError(error), isFatal),
  );
}

/** Call it at the top level of the entry point: later, Metro treats a failed import as fatal. */
export function createCrashReporter() {
  const sendError = startCrashlytics();
  if (!sendError) {
    return { recordError() {} };
  }

  const recordError = (error) => sendError(redactError(error));
  redactUncaughtErrors();
  // Crashlytics tracks rejections only of the Promise polyfill, which Hermes does not use.
  globalThis.HermesInternal?.enablePromiseRejectionTracker({
    allRejections: true,
    onUnhandled: (rejectionId, error) => recordError(error),
  });
  return { recordError };
}
