import { useEffect, useEffectEvent } from 'react';

import { useIssueList } from '../../hooks/useIssueList';
import { DONE_STATUSES, groupTasks, OPEN_STATUSES } from './taskGroups';

/** The server lists the newest first, so the most urgent open task can be on the last page. */
function useAllOpenTasks() {
  const query = useIssueList({ status: OPEN_STATUSES });
  const isIncomplete = query.hasNextPage && !query.isFetching && !query.error;
  const fetchNextPage = useEffectEvent(query.fetchNextPage);

  useEffect(() => {
    if (isIncomplete) {
      fetchNextPage();
    }
  }, [isIncomplete, query.data]);

  return query;
}

/** Returns the task `groups`, and one `query` for both lists whose pages are the done tasks. */
export function useTasks() {
  const openQuery = useAllOpenTasks();
  const doneQuery = useIssueList({ status: DONE_STATUSES });

  return {
    groups: groupTasks([...openQuery.items, ...doneQuery.items]),
    query: {
      ...doneQuery,
      data: openQuery.data,
      dataUpdatedAt: openQuery.dataUpdatedAt,
      error: openQuery.error ?? doneQuery.error,
      isFetching: openQuery.isFetching || doneQuery.isFetching,
      refetch: () => Promise.all([openQuery.refetch(), doneQuery.refetch()]),
    },
  };
}
