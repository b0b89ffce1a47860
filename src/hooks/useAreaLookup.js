import { useMutation } from '@tanstack/react-query';

import { ApiError, isNetworkError } from '../api/ApiError';
import { isOnline } from '../stores/connectivityStore';
import { createAreaByTokenQuery } from '../stores/queries';
import { queryClient } from '../stores/queryClient';

const OUTCOME_BY_ERROR_CODE = {
  area_not_found: 'not_registered',
  hospital_mismatch: 'other_hospital',
};

async function resolveToken(qrToken) {
  if (!isOnline()) return { outcome: 'offline', error: new ApiError('network_error') };
  try {
    const area = await queryClient.fetchQuery({ ...createAreaByTokenQuery(qrToken), staleTime: 0 });
    return { outcome: 'found', area };
  } catch (error) {
    if (isNetworkError(error)) return { outcome: 'offline', error };
    return { outcome: OUTCOME_BY_ERROR_CODE[error.code] ?? 'failed', error };
  }
}

/** `lookUpArea(qrToken)` resolves to `{outcome, area?, error?}` and never rejects. */
export function useAreaLookup() {
  const { mutateAsync, isPending } = useMutation({ mutationFn: resolveToken });
  return { lookUpArea: mutateAsync, isChecking: isPending };
}
