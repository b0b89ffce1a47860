import { useSyncExternalStore } from 'react';

import { getTickTime, subscribeToTicks } from '../stores/clockStore';

/** Returns the server's time in milliseconds, and renders again every few seconds. */
export function useServerTime() {
  return useSyncExternalStore(subscribeToTicks, getTickTime);
}
