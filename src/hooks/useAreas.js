import { createAreasQuery } from '../stores/queries';
import { useAccount } from './useAccount';
import { useListQuery } from './useListQuery';

/** `hospitalId` defaults to the account's hospital. */
export function useAreas({ hospitalId, enabled = true } = {}) {
  const account = useAccount();
  return useListQuery({ ...createAreasQuery(hospitalId ?? account?.hospitalId), enabled });
}
