import { useTranslation } from 'react-i18next';

import { useErrorSnackbar } from '../../../hooks/useErrorSnackbar';
import { useSnackbar } from '../../../hooks/useSnackbar';

/**
 * Returns `setActive(active)`, which patches the record through `mutation`, reports the outcome in
 * a snackbar, and resolves to whether the request succeeded.
 */
export function useActivation({ mutation, recordId, name }) {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  const showError = useErrorSnackbar();

  return async function setActive(active) {
    try {
      await mutation.mutateAsync({ id: recordId, active });
      showSnackbar(t(active ? 'setup:reactivated' : 'setup:deactivated', { name }));
      return true;
    } catch (error) {
      showError(error);
      return false;
    }
  };
}
