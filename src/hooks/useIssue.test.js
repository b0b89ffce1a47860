import { act, waitFor } from '@testing-library/react-native';

import { buildIssue, buildIssueDetail, buildPage } from '../testing/factories';
import { mockFailure, mockNetworkFailure, mockResponse } from '../testing/mockApi';
import { renderDataHook } from '../testing/renderDataHook';
import { setTestOffline } from '../testing/testSession';
import { useIssue } from './useIssue';
import { useIssueList } from './useIssueList';

const issue = buildIssue();

it('stops showing an issue after a 403', async () => {
  mockResponse('GET /issues/{id}', buildIssueDetail(issue));
  const { result } = renderDataHook(() => useIssue(issue.id));
  await waitFor(() => expect(result.current.data).toBeDefined());

  mockFailure('GET /issues/{id}', 'forbidden');
  await act(() => result.current.refetch());

  await waitFor(() => expect(result.current.isNotAvailable).toBe(true));
  expect(result.current.data).toBeUndefined();
});

it('shows the list row of an unopened issue offline', async () => {
  mockResponse('GET /issues', buildPage([issue]));
  mockNetworkFailure('GET /issues/{id}');
  const { result } = renderDataHook(() => ({ list: useIssueList(), detail: useIssue(issue.id) }));
  await waitFor(() => expect(result.current.list.items).toHaveLength(1));

  setTestOffline(true);

  expect(result.current.detail).toMatchObject({ isPartial: true, data: { ...issue, updates: [] } });
});
