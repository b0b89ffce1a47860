import { useDraftStore } from '../stores/draftStore';
import { useSessionStore } from '../stores/sessionStore';

function signOut() {
  return useSessionStore.getState().controller.signOut();
}

/** Signing out erases the unsent drafts, so the caller warns when `unsentDraftCount` is not 0. */
export function useSignOut() {
  const unsentDraftCount = useDraftStore((state) => state.drafts.length);
  return { signOut, unsentDraftCount };
}
