import { useCallback, useEffect } from 'react';

import { usePushPermissionStore } from '../stores/pushPermissionStore';
import { useForegroundListener } from './useForegroundListener';
import { useServices } from './useServices';

/** The system's notification permission. `registerDevice` resolves to the pushId or to null. */
export function usePushPermission() {
  const { crashReporter, pushGateway } = useServices();
  const status = usePushPermissionStore((state) => state.status);

  const refreshStatus = useCallback(async () => {
    usePushPermissionStore.setState({ status: await pushGateway.getPermissionStatus() });
  }, [pushGateway]);

  const registerDevice = useCallback(async () => {
    try {
      const pushId = await pushGateway.register();
      await refreshStatus();
      return pushId;
    } catch (error) {
      crashReporter.recordError(error);
      return null;
    }
  }, [crashReporter, pushGateway, refreshStatus]);

  useEffect(() => {
    refreshStatus();
  }, [refreshStatus]);
  useForegroundListener(refreshStatus);

  return { status, registerDevice };
}
