import { createInboxQuery } from '../stores/queries';
import { usePagedIssues } from './usePagedIssues';

export function useInbox() {
  return usePagedIssues(createInboxQuery());
}
