import { createStaffQuery } from '../stores/queries';
import { useListQuery } from './useListQuery';

export function useStaff() {
  return useListQuery(createStaffQuery());
}
