import { useSessionStore } from '../stores/sessionStore';

function signIn() {
  return useSessionStore.getState().controller.signIn();
}

export function useSignIn() {
  const signInState = useSessionStore((state) => state.signInState);
  return { signIn, signInState };
}
