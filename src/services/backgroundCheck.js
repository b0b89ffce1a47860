import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

const TASK_NAME = 'check-notifications';
// The shortest interval that Android allows. Both systems may wait longer.
const MINIMUM_INTERVAL_MINUTES = 15;

/**
 * Must be called while the bundle is evaluated, because the system starts the task without
 * mounting any component.
 */
function defineCheck(runCheck) {
  defineTask(TASK_NAME, async () => {
    try {
      await runCheck();
      return BackgroundTaskResult.Success;
    } catch {
      return BackgroundTaskResult.Failed;
    }
  });
}

/** A check that the system runs periodically while the app is not in use. */
export const backgroundCheck = {
  defineCheck,
  scheduleCheck: () => registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES }),
  cancelCheck: () => unregisterTaskAsync(TASK_NAME),
};
