import { redactError } from '../../src/services/redactError';
import { devControls } from './devControls';

/** Records what Crashlytics would receive, and logs the whole error for the developer. */
export const recordingCrashReporter = {
  recordError(error) {
    const { name, message, stack } = redactError(error);
    devControls.crashReports.push({ name, message, stack });
    console.warn('Crash report:', error);
  },
};
