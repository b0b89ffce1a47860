import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '../api/errorMessages';
import { useSnackbar } from './useSnackbar';

/** Returns `showError(error)`, which shows the user's text for `error` in a snackbar. */
export function useErrorSnackbar() {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  return useCallback(
    (error) => showSnackbar(getErrorMessage(t, error), { variant: 'error' }),
    [showSnackbar, t],
  );
}
