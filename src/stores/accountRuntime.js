import { setSessionToken } from '../api/client';
import { loadDrafts } from '../drafts/draftRepository';
import { startDraftStore } from './draftStore';
import { watchClosedLists, watchIssueEvictions } from './issueCache';
import { startLiveUpdates } from './liveUpdates';
import { createAreasQuery, createHospitalsQuery } from './queries';
import { queryClient } from './queryClient';
import { startQueryPersistence } from './queryPersistence';
import { writeStoredAccount } from './sessionStorage';
import { useSessionStore } from './sessionStore';

/** Lets a user choose an area offline without having opened the picker before. */
function prefetchAreas({ role, hospitalId }) {
  if (role !== 'user' || !hospitalId) return;
  queryClient.prefetchQuery(createHospitalsQuery());
  queryClient.prefetchQuery(createAreasQuery(hospitalId));
}

function watchAccountChanges({ token, onError }) {
  return useSessionStore.subscribe(({ account }, { account: previousAccount }) => {
    if (!account || account === previousAccount) return;
    writeStoredAccount(token, account).catch(onError);
    // The cache holds what the previous role could see.
    if (previousAccount && account.role !== previousAccount.role) queryClient.clear();
    if (account.hospitalId !== previousAccount?.hospitalId) prefetchAreas(account);
  });
}

/** Everything that runs while one account is signed in. */
export function createAccountRuntime({ token, account, services, confirmOnline, onError }) {
  const { mediaFiles, fetchStream } = services;
  const accountId = account.id;
  const stopFunctions = [];
  let isStopped = false;

  queryClient.clear();
  const persistence = startQueryPersistence(accountId);

  /** Reads the cache and the drafts from disk, then signs in. It does not wait for the network. */
  async function startRuntime() {
    const [drafts] = await Promise.all([
      loadDrafts({ accountId, mediaFiles, onError }),
      persistence.restorePromise.catch(onError),
    ]);
    if (isStopped) return;

    setSessionToken(token);
    stopFunctions.push(
      watchAccountChanges({ token, onError }),
      watchIssueEvictions(() => mediaFiles.evictImages().catch(onError)),
      watchClosedLists(),
      startDraftStore({ accountId, token, drafts, mediaFiles, confirmOnline, onError }),
      startLiveUpdates({ fetchStream, token }),
    );
    useSessionStore.setState({ status: 'signedIn', signInState: 'idle', account });
  }

  /** Aborts the account's requests and empties the memory. Its data stays on disk. */
  function stopRuntime() {
    isStopped = true;
    stopFunctions.forEach((stopFunction) => stopFunction());
    persistence.stopPersistence();
    setSessionToken(null);
    queryClient.clear();
  }

  const { eraseStoredCache } = persistence;
  return { token, accountId, startRuntime, stopRuntime, eraseStoredCache };
}
