import { AppState } from 'react-native';

import { subscribeToServerEvents } from '../api/events';
import { createBatcher } from '../utils/batcher';
import { isOnline, subscribeToConnectivity } from './connectivityStore';
import { maintainEventStream } from './eventConnection';
import { refreshIssue } from './issueCache';
import { queryKeys } from './queries';
import { refreshQueries } from './queryClient';
import { refreshAccount } from './sessionStore';

const STALE_KEYS_BY_EVENT = {
  issue: [queryKeys.issueViews, queryKeys.staff],
  staff: [queryKeys.issueViews, queryKeys.issueDetails, queryKeys.staff],
  area: [queryKeys.issueViews, queryKeys.issueDetails, queryKeys.areas],
};

function refreshChangedData(events) {
  const types = new Set(events.map((event) => event.type));
  // Changes before `ready` may have been missed.
  if (types.has('ready')) return Promise.all([refreshAccount(), refreshQueries()]);

  const staleKeys = new Set([...types].flatMap((type) => STALE_KEYS_BY_EVENT[type] ?? []));
  const issueEvents = events.filter((event) => event.type === 'issue');
  const issueIds = new Set(issueEvents.map((event) => event.data.issueId));
  return Promise.all([
    types.has('account') && refreshAccount(),
    ...[...staleKeys].map((queryKey) => refreshQueries({ queryKey })),
    ...[...issueIds].map(refreshIssue),
  ]);
}

/** Refetches after server events, on reconnecting and on returning to the foreground. */
export function startLiveUpdates({ fetchStream, token }) {
  const batchController = new AbortController();
  const scheduleRefresh = createBatcher(refreshChangedData, batchController.signal);
  let streamController;

  function restartStream() {
    streamController?.abort();
    streamController = new AbortController();
    if (isOnline()) maintainEventStream({ fetchStream, token, signal: streamController.signal });
  }

  // The refresh does not wait for the stream, which a proxy may buffer or block.
  function resumeUpdates() {
    restartStream();
    scheduleRefresh({ type: 'ready' });
  }

  const unsubscribeFromEvents = subscribeToServerEvents(scheduleRefresh);
  const unsubscribeFromConnectivity = subscribeToConnectivity((isNowOnline) =>
    isNowOnline ? resumeUpdates() : streamController.abort(),
  );
  const appStateSubscription = AppState.addEventListener('change', (appState) => {
    if (appState === 'active') resumeUpdates();
  });
  restartStream();

  return function stopLiveUpdates() {
    unsubscribeFromEvents();
    unsubscribeFromConnectivity();
    appStateSubscription.remove();
    batchController.abort();
    streamController.abort();
  };
}
