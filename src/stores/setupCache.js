import { queryKeys } from './queries';
import { queryClient, refreshQueries } from './queryClient';

/** Replaces or appends an area or a staff member in the cached lists under `queryKey`. */
export function upsertListedRecord(queryKey, record) {
  queryClient.setQueriesData({ queryKey }, (records) => {
    if (!records) return undefined;
    if (!records.some(({ id }) => id === record.id)) return [...records, record];
    return records.map((listed) => (listed.id === record.id ? record : listed));
  });
}

/** Refetches the records under `queryKey`, and the issues, which repeat their names. */
export function refreshSetupRecords(queryKey) {
  for (const staleKey of [queryKey, queryKeys.issueViews, queryKeys.issueDetails]) {
    refreshQueries({ queryKey: staleKey });
  }
}
