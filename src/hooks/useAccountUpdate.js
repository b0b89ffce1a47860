import { useMutation } from '@tanstack/react-query';

import { updateAccount } from '../api/account';
import { storeAccount, useSessionStore } from '../stores/sessionStore';

/** Copies only the patched fields, so that two changes in flight do not undo each other. */
function copyPatchedFields(patch, sourceAccount) {
  const fields = Object.keys(patch).map((name) => [name, sourceAccount[name]]);
  const { account } = useSessionStore.getState();
  storeAccount({ ...account, ...Object.fromEntries(fields), id: sourceAccount.id });
}

/** Takes an AccountPatch. The change shows at once and is undone if the server refuses it. */
export function useAccountUpdate() {
  return useMutation({
    mutationFn: (patch) => updateAccount(patch),
    onMutate(patch) {
      const previousAccount = useSessionStore.getState().account;
      storeAccount({ ...previousAccount, ...patch });
      return { ...previousAccount };
    },
    onSuccess: (account, patch) => copyPatchedFields(patch, account),
    onError: (_error, patch, previousAccount) => copyPatchedFields(patch, previousAccount),
  });
}
