import { useState } from 'react';

import { useServices } from '../../../hooks/useServices';
import { useSnackbar } from '../../../hooks/useSnackbar';

/** `runAction()` calls `action(documents)`, and shows `failureMessage` if it rejects. */
export function useDocumentAction(action, failureMessage) {
  const { documents, crashReporter } = useServices();
  const showSnackbar = useSnackbar();
  const [isRunning, setIsRunning] = useState(false);

  async function runAction() {
    setIsRunning(true);
    try {
      await action(documents);
    } catch (error) {
      crashReporter.recordError(error);
      showSnackbar(failureMessage, { variant: 'error' });
    } finally {
      setIsRunning(false);
    }
  }

  return { runAction, isRunning };
}
