import { useSessionStore } from '../stores/sessionStore';

/** Returns the signed-in account, or null. */
export function useAccount() {
  return useSessionStore((state) => state.account);
}
