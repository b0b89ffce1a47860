import { useQuery } from '@tanstack/react-query';

import { createStatisticsQuery } from '../stores/queries';

export function useIssueStatistics(days) {
  return useQuery(createStatisticsQuery(days));
}
