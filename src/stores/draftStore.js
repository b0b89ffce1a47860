import { replaceEqualDeep } from '@tanstack/react-query';
import { create } from 'zustand';

import { createDraftService } from '../drafts/draftService';
import { getServerTime } from './clockStore';
import { isOnline, subscribeToConnectivity } from './connectivityStore';
import { prependReportedIssue, storeIssue } from './issueCache';
import { queryKeys } from './queries';
import { refreshQueries } from './queryClient';
import { refreshAccount } from './sessionStore';

export const useDraftStore = create(() => ({ service: null, drafts: [], unfinishedReport: null }));

function storeSentIssue(issue, draft) {
  if (draft.kind === 'report') {
    prependReportedIssue(issue);
    // A first report fixes the account's hospital.
    refreshAccount();
    refreshQueries({ queryKey: queryKeys.hospitals });
  }
  storeIssue(issue);
}

/** Publishes and sends one session's drafts. `options` go to createDraftService. */
export function startDraftStore(options) {
  const service = createDraftService({
    ...options,
    isOnline,
    getTimestamp: () => new Date(getServerTime()).toISOString(),
    onChange: publishSnapshot,
    onIssueReceived: storeSentIssue,
  });

  // Unchanged parts keep their identity, so saving a keystroke renders nothing.
  function publishSnapshot() {
    const state = useDraftStore.getState();
    if (state.service !== service) return;
    useDraftStore.setState(replaceEqualDeep(state, { service, ...service.getSnapshot() }));
  }

  useDraftStore.setState({ service });
  const unsubscribe = subscribeToConnectivity(service.applyConnectivity);
  service.applyConnectivity();

  return function stopDraftStore() {
    unsubscribe();
    service.stopService();
    useDraftStore.setState(useDraftStore.getInitialState());
  };
}
