import { useAccount } from './useAccount';
import { useAccountUpdate } from './useAccountUpdate';
import { usePushPermission } from './usePushPermission';
import { useServices } from './useServices';

/**
 * The Profile toggle. A refused system permission shows it off, but leaves the account's
 * `notificationsEnabled` as it is, so that e-mail continues.
 */
export function useNotificationSetting() {
  const { systemSettings } = useServices();
  const account = useAccount();
  const accountUpdate = useAccountUpdate();
  const { status, registerDevice } = usePushPermission();

  async function setEnabled(notificationsEnabled) {
    if (notificationsEnabled) {
      await registerDevice();
    }
    await accountUpdate.mutateAsync({ notificationsEnabled });
  }

  return {
    isEnabled: Boolean(account?.notificationsEnabled) && status === 'granted',
    isBlocked: status === 'denied',
    isSaving: accountUpdate.isPending,
    setEnabled,
    openSettings: () => systemSettings.openAppSettings(),
  };
}
