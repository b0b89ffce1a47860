import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { findListedIssue } from '../stores/issueCache';
import { createIssueQuery } from '../stores/queries';
import { useIsOffline } from './useIsOffline';

/**
 * Returns the query result plus `isNotAvailable` (403) and `isPartial`. Offline, an issue that was
 * never opened is partial: `data` is its list row, without timeline or media. `listRow` is that
 * row whenever the issue has not loaded, online too.
 */
export function useIssue(issueId) {
  const query = useQuery({ ...createIssueQuery(issueId), enabled: Boolean(issueId) });
  const isOffline = useIsOffline();
  const listRow = query.data ? undefined : findListedIssue(issueId);
  const isPartial = isOffline && Boolean(listRow);
  const partialIssue = useMemo(
    () => listRow && { ...listRow, canChangeCategory: false, updates: [], media: [] },
    [listRow],
  );

  return {
    ...query,
    data: isPartial ? partialIssue : query.data,
    listRow,
    isPartial,
    isNotAvailable: query.error?.code === 'forbidden',
  };
}
