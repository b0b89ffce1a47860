import { getAccount } from '../api/account';
import { ApiError } from '../api/ApiError';
import { createSession, deleteSession } from '../api/session';
import { eraseAccountStorage } from '../utils/accountStorage';
import { createAccountRuntime } from './accountRuntime';
import { deleteStoredAccount, readStoredAccount } from './sessionStorage';
import { refreshAccount, useSessionStore } from './sessionStore';

const SIGN_IN_STATE_BY_ERROR_CODE = {
  unauthenticated: 'expired',
  account_deactivated: 'deactivated',
  access_denied: 'cancelled',
};

function getSignInState(errorCode) {
  return SIGN_IN_STATE_BY_ERROR_CODE[errorCode] ?? 'failed';
}

/** Starts and ends sessions. None of its functions rejects. */
export function createSessionController({ services, confirmOnline }) {
  const { tokenStore, authBrowser, mediaFiles, pushGateway, crashReporter } = services;
  const onError = (error) => crashReporter.recordError(error);
  let runtime = null;
  let cleanupPromise = Promise.resolve();
  let isStopped = false;

  async function openSession(token, account) {
    if (isStopped) return;
    runtime = createAccountRuntime({ token, account, services, confirmOnline, onError });
    await runtime.startRuntime();
  }

  function closeSession(signInState) {
    if (isStopped) return;
    runtime?.stopRuntime();
    runtime = null;
    useSessionStore.setState({ status: 'signedOut', signInState, account: null });
  }

  function handleSignInError(error) {
    if (!(error instanceof ApiError)) onError(error);
    closeSession(getSignInState(error.code));
  }

  /** One failed deletion does not prevent the others. */
  function deleteCredentials(...otherDeletions) {
    const deletions = [
      tokenStore.deleteToken(),
      deleteStoredAccount(),
      pushGateway.unregister(),
      ...otherDeletions,
    ];
    cleanupPromise = Promise.all(deletions.map((deletion) => deletion.catch(onError)));
    return cleanupPromise;
  }

  async function restoreSession() {
    try {
      const token = await tokenStore.readToken();
      if (!token) return closeSession('idle');
      const storedAccount = await readStoredAccount(token);
      await openSession(token, storedAccount ?? (await getAccount({ token })));
      if (storedAccount) refreshAccount();
    } catch (error) {
      handleSignInError(error);
    }
  }

  async function signIn() {
    if (useSessionStore.getState().signInState === 'waiting') return;
    useSessionStore.setState({ signInState: 'waiting' });
    try {
      const result = await authBrowser.requestAuthorizationCode();
      if (result.type === 'cancelled') return closeSession('cancelled');
      if (result.type === 'error') return closeSession(getSignInState(result.errorCode));

      const { token } = await createSession(result);
      const account = await getAccount({ token });
      await cleanupPromise;
      await tokenStore.writeToken(token);
      await openSession(token, account);
    } catch (error) {
      handleSignInError(error);
    }
  }

  /** Ends the session on this device and erases everything that the account stored. */
  async function eraseSession() {
    if (!runtime) return;
    const { accountId, eraseStoredCache } = runtime;
    closeSession('idle');
    await deleteCredentials(
      eraseStoredCache(),
      eraseAccountStorage(accountId),
      mediaFiles.deleteAccountFiles(accountId),
      mediaFiles.clearCaches(),
    );
  }

  async function signOut() {
    if (!runtime) return;
    // Offline, the server's session is left to expire. The device keeps no copy of its token.
    deleteSession(runtime.token).catch(() => {});
    await eraseSession();
  }

  /** Keeps the drafts and the cache for the account's next sign-in. */
  function expireSession({ token, code }) {
    if (!runtime || token !== runtime.token) return;
    closeSession(getSignInState(code));
    deleteCredentials();
  }

  function stopController() {
    isStopped = true;
    runtime?.stopRuntime();
  }

  return { restoreSession, signIn, signOut, eraseSession, expireSession, stopController };
}
