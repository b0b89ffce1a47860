import { useMutation } from '@tanstack/react-query';

import { deleteAccount } from '../api/account';
import { useSessionStore } from '../stores/sessionStore';

export function useAccountDeletion() {
  return useMutation({
    mutationFn: () => deleteAccount(),
    onSuccess: () => useSessionStore.getState().controller.eraseSession(),
  });
}
