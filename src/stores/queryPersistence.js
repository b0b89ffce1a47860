import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { partialMatchKey } from '@tanstack/react-query';
import { persistQueryClient } from '@tanstack/react-query-persist-client';

import { getAccountKey } from '../utils/accountStorage';
import { queryKeys, truncatePages } from './queries';
import { queryClient } from './queryClient';

// A new value discards stored caches. Change it when a query's key or data changes shape.
const CACHE_VERSION = '1';
const MAX_CACHE_BYTES = 900_000;

const ESSENTIAL_KEYS = [queryKeys.issueCounts, queryKeys.hospitals, queryKeys.areaLists];

/** A tab's own list, as opposed to the result of a search or of other filters. */
function isTabList(queryKey) {
  if (!partialMatchKey(queryKey, queryKeys.issueLists)) return false;
  const filters = queryKey.at(-1);
  return filters === 'inbox' || Object.keys(filters).every((name) => name === 'status');
}

function getPriority({ queryKey }) {
  if (ESSENTIAL_KEYS.some((prefix) => partialMatchKey(queryKey, prefix))) return 3;
  if (isTabList(queryKey)) return 2;
  return partialMatchKey(queryKey, queryKeys.issueLists) ? 0 : 1;
}

function compareQueries(left, right) {
  return (
    getPriority(right) - getPriority(left) || right.state.dataUpdatedAt - left.state.dataUpdatedAt
  );
}

/** A restored query shows its data, forgets a failed refetch, and refetches when shown. */
function toStoredQuery(query) {
  const state = {
    ...query.state,
    data: truncatePages(query.state.data),
    status: 'success',
    error: null,
    fetchFailureReason: null,
    isInvalidated: true,
  };
  return { ...query, state };
}

/** Keeps the most important queries, newest first, that fit in MAX_CACHE_BYTES. */
function serializeCache({ clientState, ...metadata }) {
  const encoder = new TextEncoder();
  const queries = [];
  let totalBytes = 0;
  for (const query of clientState.queries.map(toStoredQuery).sort(compareQueries)) {
    const queryBytes = encoder.encode(JSON.stringify(query)).length;
    if (totalBytes + queryBytes > MAX_CACHE_BYTES) continue;
    totalBytes += queryBytes;
    queries.push(query);
  }
  return JSON.stringify({ ...metadata, clientState: { queries, mutations: [] } });
}

/** Restores the account's stored cache into queryClient, then stores every change. */
export function startQueryPersistence(accountId) {
  const persister = createAsyncStoragePersister({
    storage: AsyncStorage,
    key: getAccountKey(accountId, 'queries'),
    serialize: serializeCache,
  });
  const [stopPersistence, restorePromise] = persistQueryClient({
    queryClient,
    persister,
    buster: CACHE_VERSION,
    maxAge: Infinity,
    dehydrateOptions: {
      // The default would drop a query whose latest refetch failed, which offline is all of them.
      shouldDehydrateQuery: (query) => query.state.data !== undefined,
    },
  });
  // removeClient also cancels a throttled write that is still pending.
  return { restorePromise, stopPersistence, eraseStoredCache: persister.removeClient };
}
