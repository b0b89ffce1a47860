import { createContext, useContext } from 'react';

export const ConfirmContext = createContext(null);

/**
 * Returns `confirmAction({title, message, confirmLabel, cancelLabel, destructive, icon})`, which
 * shows a dialog and resolves to whether the person confirmed.
 */
export function useConfirm() {
  return useContext(ConfirmContext);
}
