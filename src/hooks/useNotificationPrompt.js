import { useCallback } from 'react';

import { useAccount } from './useAccount';
import { usePushPermission } from './usePushPermission';

/** Returns a function that shows the system's permission prompt if it has never been shown. */
export function useNotificationPrompt() {
  const notificationsEnabled = useAccount()?.notificationsEnabled;
  const { status, registerDevice } = usePushPermission();

  return useCallback(async () => {
    if (notificationsEnabled && status === 'undetermined') {
      await registerDevice();
    }
  }, [notificationsEnabled, status, registerDevice]);
}
