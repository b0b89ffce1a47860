import { selectIsOnline, useConnectivityStore } from '../stores/connectivityStore';

/** True if the device has no connection or the server is unreachable. */
export function useIsOffline() {
  return !useConnectivityStore(selectIsOnline);
}
