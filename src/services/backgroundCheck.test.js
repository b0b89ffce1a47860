import { registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import { backgroundCheck } from './backgroundCheck';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 'success', Failed: 'failed' },
  registerTaskAsync: jest.fn(),
  unregisterTaskAsync: jest.fn(),
}));

function defineTestCheck(runCheck) {
  backgroundCheck.defineCheck(runCheck);
  const [taskName, runTask] = defineTask.mock.lastCall;
  return { taskName, runTask };
}

test('reports a completed check to the system', async () => {
  const { runTask } = defineTestCheck(async () => {});

  expect(await runTask()).toBe('success');
});

test('reports a failed check to the system', async () => {
  const { runTask } = defineTestCheck(() => Promise.reject(new Error('offline')));

  expect(await runTask()).toBe('failed');
});

test('schedules and cancels the task that it defined', async () => {
  const { taskName } = defineTestCheck(async () => {});

  await backgroundCheck.scheduleCheck();
  await backgroundCheck.cancelCheck();

  expect(registerTaskAsync).toHaveBeenCalledWith(taskName, { minimumInterval: 15 });
  expect(unregisterTaskAsync).toHaveBeenCalledWith(taskName);
});
