import { QueryClientProvider } from '@tanstack/react-query';

import { queryClient } from '../stores/queryClient';

/** Replaces DataProvider in tests that call startTestSession. */
export default function TestDataProvider({ children }) {
  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}
