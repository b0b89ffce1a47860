import { createContext, useContext } from 'react';

export const SnackbarContext = createContext(null);

/** Returns `showSnackbar(message, {variant})`. `variant` is `success` (default), `error` or `info`. */
export function useSnackbar() {
  return useContext(SnackbarContext);
}
