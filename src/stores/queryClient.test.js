import { QueryObserver } from '@tanstack/react-query';

import { ApiError } from '../api/ApiError';
import { queryClient, refreshQueries } from './queryClient';

afterEach(() => queryClient.clear());

/** Returns the query's result after a refresh that starts during the first call of `queryFn`. */
async function refreshDuringFetch(queryFn) {
  const observer = new QueryObserver(queryClient, { queryKey: ['test'], queryFn });
  const unsubscribe = observer.subscribe(() => {});
  await refreshQueries();
  unsubscribe();
  return observer.getCurrentResult();
}

test('a refresh repeats a request that was in flight', async () => {
  const queryFn = jest.fn().mockResolvedValueOnce('old').mockResolvedValue('new');

  expect(await refreshDuringFetch(queryFn)).toMatchObject({ data: 'new' });
});

test('a refresh keeps the timeout of a request that was in flight', async () => {
  const queryFn = jest.fn().mockRejectedValueOnce(new ApiError('timeout')).mockResolvedValue('new');

  expect(await refreshDuringFetch(queryFn)).toMatchObject({ error: { code: 'timeout' } });
});
