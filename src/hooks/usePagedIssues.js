import { useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { flattenPages } from '../stores/queries';

// An issue that moved in the order between two page requests is in both pages.
function listUniqueIssues(data) {
  return [...new Map(flattenPages(data).map((issue) => [issue.id, issue])).values()];
}

/** Returns the infinite query result plus `items`, the issues of all loaded pages. */
export function usePagedIssues(options) {
  const query = useInfiniteQuery(options);
  const items = useMemo(() => listUniqueIssues(query.data), [query.data]);

  // The default would cancel a refetch in flight, leaving the loaded pages stale.
  async function fetchNextPage() {
    const joinOptions = { cancelRefetch: false };
    const result = query.isRefetching ? await query.refetch(joinOptions) : query;
    return result.hasNextPage ? query.fetchNextPage(joinOptions) : result;
  }

  return { ...query, items, fetchNextPage };
}
