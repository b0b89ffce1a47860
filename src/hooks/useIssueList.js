import { createIssueListQuery } from '../stores/queries';
import { usePagedIssues } from './usePagedIssues';

/** `filters` are the parameters of `GET /issues`. Empty values are ignored. */
export function useIssueList(filters) {
  return usePagedIssues(createIssueListQuery(filters));
}
