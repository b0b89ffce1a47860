import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { findListedIssue } from '../stores/issueCache';
import { createIssueQuery } from '../stores/queries';
import { useIsOffline } from './useIsOffline';

/**
 * Returns the query result plus `isNotAvailable` (403) and `isPartial`. Offline, an issue that was
 * never opened is partial: `data` is its list row, without timeline or media.
 */
export function useIssue(issueId) {
  const query = useQuery({ ...createIssueQuery(issueId), enabled: Boolean(issueId) });
  const isOffline = useIsOffline();
  const listRow = isOffline && !query.data ? findListedIssue(issueId) : undefined;
  const partialIssue = useMemo(
    () => listRow && { ...listRow, canChangeCategory: false, updates: [], media: [] },
    [listRow],
  );

  return {
    ...query,
    data: query.data ?? partialIssue,
    isPartial: Boolean(partialIssue),
    isNotAvailable: query.error?.code === 'forbidden',
  };
}
