import { useSessionStore } from '../stores/sessionStore';

/** Returns 'restoring', 'signedOut' or 'signedIn'. */
export function useSessionStatus() {
  return useSessionStore((state) => state.status);
}
