import { useAccount } from '../hooks/useAccount';
import { useAccountUpdate } from '../hooks/useAccountUpdate';
import { useErrorSnackbar } from '../hooks/useErrorSnackbar';
import Switch from './Switch';

/** Switches the signed-in staff member's own availability. */
export default function AvailabilitySwitch({ label }) {
  const account = useAccount();
  const accountUpdate = useAccountUpdate();
  const showError = useErrorSnackbar();

  return (
    <Switch
      label={label}
      value={account.available}
      onValueChange={(available) => accountUpdate.mutate({ available }, { onError: showError })}
    />
  );
}
