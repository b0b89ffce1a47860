import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

export function createNetwork({ apiUrl }) {
  // By default NetInfo polls a third-party host. Failed API calls already reveal an outage.
  NetInfo.configure({ reachabilityUrl: `${apiUrl}/healthz`, reachabilityShouldRun: () => false });

  /** Calls `listener(isConnected)` now and on each change. An unknown state counts as connected. */
  function subscribe(listener) {
    const removeNetInfoListener = NetInfo.addEventListener((state) =>
      listener(state.isConnected !== false),
    );
    // iOS reports no change that happens while the app is in the background.
    const appStateSubscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') NetInfo.refresh();
    });

    return () => {
      removeNetInfoListener();
      appStateSubscription.remove();
    };
  }

  return { subscribe };
}
