import NetInfo from '@react-native-community/netinfo';

export function createNetwork({ apiUrl }) {
  // By default NetInfo polls a third-party host. Failed API calls already reveal an outage.
  NetInfo.configure({ reachabilityUrl: `${apiUrl}/healthz`, reachabilityShouldRun: () => false });

  /** Calls `listener(isConnected)` now and on each change. An unknown state counts as connected. */
  function subscribe(listener) {
    return NetInfo.addEventListener((state) => listener(state.isConnected !== false));
  }

  return { subscribe };
}
