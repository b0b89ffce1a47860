import { useCameraPermissions } from 'expo-camera';

import { useForegroundListener } from './useForegroundListener';
import { useServices } from './useServices';

/**
 * `status` is `loading`, `undetermined`, `granted` or `denied`. `requestPermission` resolves to
 * whether the camera may be used.
 */
export function useCameraPermission() {
  const { systemSettings } = useServices();
  const [permission, requestSystemPermission, refreshPermission] = useCameraPermissions();
  useForegroundListener(refreshPermission);

  async function requestPermission() {
    const { status } = await requestSystemPermission();
    return status === 'granted';
  }

  return {
    status: permission?.status ?? 'loading',
    requestPermission,
    openSettings: () => systemSettings.openAppSettings(),
  };
}
