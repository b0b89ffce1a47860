import { createHospitalsQuery } from '../stores/queries';
import { useListQuery } from './useListQuery';

export function useHospitals() {
  return useListQuery(createHospitalsQuery());
}
