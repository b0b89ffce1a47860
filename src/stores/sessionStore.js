import { replaceEqualDeep } from '@tanstack/react-query';
import { create } from 'zustand';

import { getAccount } from '../api/account';

export const useSessionStore = create(() => ({
  // 'restoring' | 'signedOut' | 'signedIn'
  status: 'restoring',
  // 'idle' | 'waiting' | 'cancelled' | 'failed' | 'expired' | 'deactivated'
  signInState: 'idle',
  account: null,
  // The result of createSessionController, set by startDataLayer.
  controller: null,
}));

/** Ignores an account other than the signed-in one. */
export function storeAccount(account) {
  const currentAccount = useSessionStore.getState().account;
  if (!currentAccount || currentAccount.id !== account.id) return;
  useSessionStore.setState({ account: replaceEqualDeep(currentAccount, account) });
}

/** A failure keeps the known account; the next reconnect tries again. */
export function refreshAccount() {
  return getAccount().then(storeAccount, () => {});
}
