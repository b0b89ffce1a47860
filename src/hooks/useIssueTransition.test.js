import { waitFor } from '@testing-library/react-native';

import { buildIssue, buildIssueDetail, buildPage, createTestId } from '../testing/factories';
import { getRequests, mockFailure, mockNetworkFailure, mockResponse } from '../testing/mockApi';
import { renderDataHook, runMutation } from '../testing/renderDataHook';
import { useIssueList } from './useIssueList';
import { useIssueTransition } from './useIssueTransition';

const ROUTE = 'POST /issues/{id}/transition';
const issue = buildIssue({ version: 3 });
const assignment = { issue, action: 'assign', assigneeId: createTestId() };

async function countUpdateIds(...attempts) {
  mockNetworkFailure(ROUTE);
  const { result } = renderDataHook(useIssueTransition);
  for (const variables of attempts) await runMutation(result.current, variables);
  return new Set(getRequests(ROUTE).map((request) => request.body.updateId)).size;
}

it('repeats the updateId when the same action is retried', async () => {
  expect(await countUpdateIds(assignment, assignment)).toBe(1);
});

it('uses a new updateId for another assignee', async () => {
  expect(await countUpdateIds(assignment, { ...assignment, assigneeId: createTestId() })).toBe(2);
});

it('sends the version that the admin saw', async () => {
  mockResponse(ROUTE, buildIssueDetail(issue));
  const { result } = renderDataHook(useIssueTransition);

  await runMutation(result.current, assignment);

  expect(getRequests(ROUTE)[0].body.expectedVersion).toBe(3);
});

it('reports a version conflict with the refetched issue', async () => {
  const currentIssue = buildIssueDetail({ ...issue, status: 'assigned', version: 4 });
  mockFailure(ROUTE, 'version_conflict');
  mockResponse('GET /issues/{id}', currentIssue);
  const { result } = renderDataHook(useIssueTransition);

  const error = await runMutation(result.current, assignment);

  expect(error).toMatchObject({ code: 'version_conflict', currentIssue });
});

it('shows the new status in a list even if its refetch fails', async () => {
  mockResponse('GET /issues', buildPage([issue]));
  mockResponse(ROUTE, buildIssueDetail({ ...issue, status: 'assigned' }));
  const { result } = renderDataHook(() => ({ list: useIssueList(), ...useIssueTransition() }));
  await waitFor(() => expect(result.current.list.items).toHaveLength(1));
  mockNetworkFailure('GET /issues');

  await runMutation(result.current, assignment);

  await waitFor(() => expect(result.current.list.items[0].status).toBe('assigned'));
});
