import { useQuery } from '@tanstack/react-query';

import { createAreaByTokenQuery } from '../stores/queries';

export function useAreaByToken(qrToken) {
  return useQuery({ ...createAreaByTokenQuery(qrToken), enabled: Boolean(qrToken) });
}
