import { createCandidatesQuery } from '../stores/queries';
import { useListQuery } from './useListQuery';

/** Lists the staff who may take an issue of `category`, in the server's rank order. */
export function useAssignCandidates(category) {
  return useListQuery({ ...createCandidatesQuery(category), enabled: Boolean(category) });
}
