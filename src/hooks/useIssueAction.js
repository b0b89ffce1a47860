import { useErrorSnackbar } from './useErrorSnackbar';
import { useIssueTransition } from './useIssueTransition';
import { useSnackbar } from './useSnackbar';

/** `applyAction(action, successMessage)` reports its outcome in a snackbar and never rejects. */
export function useIssueAction(issue) {
  const transition = useIssueTransition();
  const showSnackbar = useSnackbar();
  const showError = useErrorSnackbar();

  async function applyAction(action, successMessage) {
    try {
      await transition.mutateAsync({ issue, action });
      showSnackbar(successMessage);
    } catch (error) {
      showError(error);
    }
  }

  // A list recycles its rows, so the pending request may belong to another issue.
  const isPending = transition.isPending && transition.variables.issue.id === issue.id;
  return { applyAction, isPending };
}
