import { useEffect, useRef } from 'react';

import { useErrorSnackbar } from '../../hooks/useErrorSnackbar';
import { useIssueTransition } from '../../hooks/useIssueTransition';
import { useSnackbar } from '../../hooks/useSnackbar';

/**
 * Sends a sheet's transition, and closes the sheet on success. The sheet shows a failure from
 * `error`. If it was closed during the request, a snackbar shows the failure instead.
 */
export function useSheetTransition({ visible, onClose, onSaved }) {
  const transition = useIssueTransition();
  const showSnackbar = useSnackbar();
  const showError = useErrorSnackbar();
  const isVisibleRef = useRef(visible);

  useEffect(() => {
    isVisibleRef.current = visible;
  }, [visible]);

  async function submitTransition(variables, successMessage) {
    try {
      const savedIssue = await transition.mutateAsync(variables);
      onSaved?.(savedIssue);
      onClose();
      showSnackbar(successMessage);
    } catch (error) {
      if (!isVisibleRef.current) {
        showError(error);
      }
    }
  }

  return {
    submitTransition,
    // A successful sheet stays in its saving state until it has closed.
    isSaving: transition.isPending || transition.isSuccess,
    error: transition.error,
    clearError: transition.reset,
  };
}
