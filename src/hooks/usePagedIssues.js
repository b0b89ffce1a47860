import { useIsFocused } from '@react-navigation/native';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { flattenPages, truncatePages } from '../stores/queries';
import { queryClient } from '../stores/queryClient';

// An issue that moved in the order between two page requests is in both pages.
function listUniqueIssues(data) {
  return [...new Map(flattenPages(data).map((issue) => [issue.id, issue])).values()];
}

function isLongList(data) {
  return truncatePages(data) !== data;
}

/**
 * Returns the infinite query result plus `items`, the issues of all loaded pages. A refetch requests
 * every loaded page in turn, so a long list waits until its screen is focused, and
 * `dropLaterPages()` shortens it once it has been scrolled back to the top.
 */
export function usePagedIssues(options) {
  const isFocused = useIsFocused();
  const query = useInfiniteQuery({
    ...options,
    enabled: ({ state }) => isFocused || !isLongList(state.data),
  });
  const items = useMemo(() => listUniqueIssues(query.data), [query.data]);

  // The default would cancel a refetch in flight, leaving the loaded pages stale.
  async function fetchNextPage() {
    const joinOptions = { cancelRefetch: false };
    const result = query.isRefetching ? await query.refetch(joinOptions) : query;
    return result.hasNextPage ? query.fetchNextPage(joinOptions) : result;
  }

  function dropLaterPages() {
    if (isLongList(query.data)) {
      queryClient.setQueryData(options.queryKey, truncatePages);
      // This replaces a refetch in flight, which would bring the pages back.
      query.refetch();
    }
  }

  return { ...query, items, fetchNextPage, dropLaterPages };
}
