import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useServices } from '../hooks/useServices';
import { startDataLayer } from '../stores/dataLayer';
import { queryClient } from '../stores/queryClient';

export default function DataProvider({ children }) {
  const services = useServices();
  useEffect(() => startDataLayer(services), [services]);
  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}
