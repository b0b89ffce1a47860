import { QueryCache, QueryClient } from '@tanstack/react-query';

// These codes mean that the account may no longer see the data, rather than that a fetch failed.
const EVICTING_ERROR_CODES = ['forbidden', 'area_not_found', 'hospital_mismatch'];

function evictRefusedData(error, query) {
  if (EVICTING_ERROR_CODES.includes(error.code)) {
    query.setState({ data: undefined, dataUpdatedAt: 0 });
  }
}

/** Holds the signed-in account's server data. It is cleared whenever a session starts or ends. */
export const queryClient = new QueryClient({
  queryCache: new QueryCache({ onError: evictRefusedData }),
  defaultOptions: {
    // Offline, a request fails at once instead of pausing. liveUpdates refetches on recovery.
    queries: { networkMode: 'always', retry: false, staleTime: 30_000, gcTime: Infinity },
    mutations: { networkMode: 'always', gcTime: Infinity },
  },
});

async function refreshQuery(query) {
  const filters = { predicate: (candidate) => candidate === query };
  const wasFetching = query.state.fetchStatus === 'fetching';
  // A request in flight may have read the old state, and cancelling it could drop a next page.
  if (wasFetching) {
    await queryClient.refetchQueries(filters, { cancelRefetch: false });
  }
  // Refetching straight after a timeout would hide Retry for a second timeout.
  const hasJustTimedOut = wasFetching && query.state.error?.code === 'timeout';
  await queryClient.invalidateQueries({
    ...filters,
    refetchType: hasJustTimedOut ? 'none' : 'active',
  });
}

/** Marks the matching queries stale and refetches those on screen. Never rejects. */
export function refreshQueries(filters) {
  return Promise.all(queryClient.getQueryCache().findAll(filters).map(refreshQuery));
}
