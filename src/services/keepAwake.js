import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

/** Stops the screen from locking until `task` settles. Concurrent tasks need distinct tags. */
export async function keepScreenAwake(tag, task) {
  // Android rejects both calls while the app has no activity, which must not fail `task`.
  activateKeepAwakeAsync(tag).catch(() => {});
  try {
    return await task;
  } finally {
    deactivateKeepAwake(tag).catch(() => {});
  }
}
