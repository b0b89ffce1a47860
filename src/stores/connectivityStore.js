import { create } from 'zustand';

import { checkHealth } from '../api/health';
import { calculateBackoffDelay } from '../utils/backoff';

const MAX_PROBE_DELAY_MS = 10_000;

export const useConnectivityStore = create(() => ({
  isDeviceConnected: true,
  isServerReachable: true,
}));

export function selectIsOnline(state) {
  return state.isDeviceConnected && state.isServerReachable;
}

export function isOnline() {
  return selectIsOnline(useConnectivityStore.getState());
}

/** Calls `listener(isOnline)` after each change. */
export function subscribeToConnectivity(listener) {
  return useConnectivityStore.subscribe((state, previousState) => {
    if (selectIsOnline(state) !== selectIsOnline(previousState)) listener(selectIsOnline(state));
  });
}

/**
 * Follows the device's connection, and probes the server while it is unreachable. One failed
 * request proves little, so only a failed probe marks the server unreachable.
 */
export function startConnectivityMonitor(network) {
  let activeProbe = null;
  let probeTimer;
  let failureCount = 0;
  let isStopped = false;

  function markServerReachable() {
    clearTimeout(probeTimer);
    failureCount = 0;
    useConnectivityStore.setState({ isServerReachable: true });
  }

  function markServerUnreachable() {
    if (isStopped) return;
    clearTimeout(probeTimer);
    if (useConnectivityStore.getState().isDeviceConnected) {
      probeTimer = setTimeout(probeServer, calculateBackoffDelay(failureCount, MAX_PROBE_DELAY_MS));
      failureCount += 1;
    }
    useConnectivityStore.setState({ isServerReachable: false });
  }

  /** Resolves to whether the app is online. Concurrent callers share one request. */
  async function probeServer() {
    activeProbe ??= checkHealth().then(markServerReachable, markServerUnreachable);
    await activeProbe;
    activeProbe = null;
    return isOnline();
  }

  const unsubscribe = network.subscribe((isDeviceConnected) => {
    useConnectivityStore.setState({ isDeviceConnected });
    failureCount = 0;
    if (isDeviceConnected && !isOnline()) probeServer();
  });

  function stopMonitor() {
    isStopped = true;
    clearTimeout(probeTimer);
    unsubscribe();
    useConnectivityStore.setState(useConnectivityStore.getInitialState());
  }

  return { probeServer, markServerReachable, stopMonitor };
}
