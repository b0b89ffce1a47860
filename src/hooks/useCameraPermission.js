import { useFocusEffect } from '@react-navigation/native';
import { useCameraPermissions } from 'expo-camera';
import { useCallback } from 'react';

import { useForegroundListener } from './useForegroundListener';
import { useServices } from './useServices';

/**
 * `status` is `loading`, `undetermined`, `granted` or `denied`. `requestPermission` resolves to
 * whether the camera may be used.
 */
export function useCameraPermission() {
  const { systemSettings } = useServices();
  const [permission, requestSystemPermission, refreshPermission] = useCameraPermissions({
    get: false,
  });
  const status = permission?.status ?? 'loading';

  // The permission can change in the phone's settings and on another screen.
  useForegroundListener(refreshPermission);
  useFocusEffect(
    useCallback(() => {
      refreshPermission();
    }, [refreshPermission]),
  );

  async function requestPermission() {
    return status === 'granted' || (await requestSystemPermission()).status === 'granted';
  }

  return {
    status,
    requestPermission,
    openSettings: () => systemSettings.openAppSettings(),
  };
}
