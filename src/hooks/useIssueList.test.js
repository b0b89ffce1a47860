import { act, waitFor } from '@testing-library/react-native';

import { buildIssue, buildPage } from '../testing/factories';
import { getRequests, mockResponse } from '../testing/mockApi';
import { renderDataHook } from '../testing/renderDataHook';
import { useIssueList } from './useIssueList';

const [firstIssue, secondIssue] = [buildIssue(), buildIssue()];

async function renderLoadedList(page) {
  mockResponse('GET /issues', page);
  const { result } = renderDataHook(() => useIssueList());
  await waitFor(() => expect(result.current.items).toEqual(page.items));
  return result;
}

it('appends the next page', async () => {
  const result = await renderLoadedList(buildPage([firstIssue], 'next-cursor'));
  mockResponse('GET /issues', buildPage([secondIssue]));

  await act(() => result.current.fetchNextPage());

  await waitFor(() => expect(result.current.items).toEqual([firstIssue, secondIssue]));
  expect(getRequests('GET /issues')[1].params.cursor).toBe('next-cursor');
});

it('requests nothing after the last page', async () => {
  const result = await renderLoadedList(buildPage([firstIssue]));

  await act(() => result.current.fetchNextPage());

  expect(getRequests('GET /issues')).toHaveLength(1);
});

it('lists an issue once if it is in two pages', async () => {
  const result = await renderLoadedList(buildPage([firstIssue], 'next-cursor'));
  mockResponse('GET /issues', buildPage([firstIssue, secondIssue]));

  await act(() => result.current.fetchNextPage());

  await waitFor(() => expect(result.current.items).toEqual([firstIssue, secondIssue]));
});

it('keeps the identity of an unchanged issue when rows shift', async () => {
  const result = await renderLoadedList(buildPage([firstIssue, secondIssue]));
  const [unchangedIssue] = result.current.items;
  const expectedItems = [buildIssue(), firstIssue, { ...secondIssue, status: 'assigned' }];
  mockResponse('GET /issues', buildPage(expectedItems));

  await act(() => result.current.refetch());

  await waitFor(() => expect(result.current.items).toEqual(expectedItems));
  expect(result.current.items[1]).toBe(unchangedIssue);
});
