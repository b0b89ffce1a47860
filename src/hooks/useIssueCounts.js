import { useQuery } from '@tanstack/react-query';

import { createIssueCountsQuery } from '../stores/queries';

export function useIssueCounts() {
  return useQuery(createIssueCountsQuery());
}
