import { screen } from '@testing-library/react-native';

import {
  buildAssignedIssue,
  buildChangedIssue,
  renderAdminScreen,
} from '../../testing/adminScreens';
import { buildIssueDetail, buildStaffMember } from '../../testing/factories';
import { getRequests, mockFailure, mockResponse } from '../../testing/mockApi';
import {
  getTransitionBodies,
  pressButton,
  pressControl,
  simulateLiveRefresh,
  TRANSITION_ROUTE,
} from '../../testing/screenSteps';
import { setTestOffline } from '../../testing/testSession';
import AdminIssueScreen from './AdminIssueScreen';

const newIssue = buildIssueDetail({
  createdAt: '2027-01-09T08:32:00Z',
  allowedActions: ['assign', 'reject'],
  canChangeCategory: true,
});
const assignedIssue = buildAssignedIssue(newIssue, buildStaffMember());
const finishedIssue = {
  ...assignedIssue,
  status: 'work_done',
  assignedAt: '2027-01-09T10:58:00Z',
  workDoneAt: '2027-01-09T11:52:00Z',
  allowedActions: ['send_back', 'resolve'],
};
const finalFields = { allowedActions: [], canChangeCategory: false };
const resolvedIssue = buildChangedIssue(
  finishedIssue,
  { kind: 'resolved' },
  { ...finalFields, status: 'resolved', resolvedAt: '2027-01-09T12:00:00Z' },
);

async function renderIssue(issue) {
  mockResponse('GET /issues/{id}', issue);
  const result = renderAdminScreen(<AdminIssueScreen />, { params: { issueId: issue.id } });
  await screen.findByText(issue.description);
  return result;
}

function listEnabledActions() {
  return ['Assign', 'Reassign', 'Reject', 'Send back', 'Resolve'].filter((name) =>
    screen.queryByRole('button', { name, disabled: false }),
  );
}

test.each([
  { issue: newIssue, expectedActions: ['Assign', 'Reject'] },
  { issue: assignedIssue, expectedActions: ['Reassign'] },
  { issue: { ...assignedIssue, status: 'in_progress' }, expectedActions: ['Reassign'] },
  { issue: finishedIssue, expectedActions: ['Send back', 'Resolve'] },
  { issue: resolvedIssue, expectedActions: [] },
  { issue: { ...newIssue, ...finalFields, status: 'rejected' }, expectedActions: [] },
  { issue: { ...newIssue, ...finalFields, status: 'cancelled' }, expectedActions: [] },
])('status $issue.status enables $expectedActions', async ({ issue, expectedActions }) => {
  await renderIssue(issue);

  expect(listEnabledActions()).toEqual(expectedActions);
});

test.each([newIssue, assignedIssue])(
  'status $status disables Resolve and says why',
  async (issue) => {
    await renderIssue(issue);

    expect(screen.getByRole('button', { name: 'Resolve' })).toBeDisabled();
    expect(screen.getByText('You can resolve this once the work is done.')).toBeOnTheScreen();
  },
);

test('the assignee row says how long the work took', async () => {
  await renderIssue(finishedIssue);

  expect(screen.getByText('Facilities · finished in 54 min')).toBeOnTheScreen();
});

test('Resolve sends the action and shows the outcome', async () => {
  await renderIssue(finishedIssue);
  mockResponse(TRANSITION_ROUTE, resolvedIssue);

  await pressButton('Resolve');

  expect(await screen.findByText('Resolved 3 h after it was reported.')).toBeOnTheScreen();
  expect(getTransitionBodies()).toMatchObject([{ action: 'resolve' }]);
});

test('a 409 on Resolve shows what changed', async () => {
  await renderIssue(finishedIssue);
  mockFailure(TRANSITION_ROUTE, 'illegal_transition');
  mockResponse('GET /issues/{id}', resolvedIssue);

  await pressButton('Resolve');

  expect(await screen.findByText('Tom Reid has just changed this. Resolved.')).toBeOnTheScreen();
});

test('a change by someone else is shown until it is dismissed', async () => {
  await renderIssue(newIssue);
  mockResponse('GET /issues/{id}', assignedIssue);
  await simulateLiveRefresh();
  await screen.findByText('Tom Reid has just changed this. Assigned to Maya.');

  await pressButton('OK');

  expect(screen.queryByText(/has just changed this/)).toBeNull();
});

test('offline, the actions are disabled and say why', async () => {
  await renderIssue(finishedIssue);

  setTestOffline(true);

  expect(listEnabledActions()).toEqual([]);
  expect(screen.getByText('Changing the status needs a connection.')).toBeOnTheScreen();
});

test('a category correction sends the version that was shown when its sheet opened', async () => {
  await renderIssue(newIssue);
  await pressButton('More actions');
  await pressButton(/Correct the category/);
  mockResponse('GET /issues/{id}', assignedIssue);
  await simulateLiveRefresh();
  await screen.findByText('Maya Rao', { includeHiddenElements: true });

  await pressControl('radio', 'Noise');

  expect(getRequests('PATCH /issues/{id}')).toMatchObject([
    { body: { category: 'noise', expectedVersion: 1 } },
  ]);
});

test('a final issue offers no category correction', async () => {
  await renderIssue(resolvedIssue);

  await pressButton('More actions');

  expect(await screen.findByText('All issues in this area')).toBeOnTheScreen();
  expect(screen.queryByText('Correct the category')).toBeNull();
});

test('a 403 shows "Not available."', async () => {
  mockFailure('GET /issues/{id}', 'forbidden');
  renderAdminScreen(<AdminIssueScreen />, { params: { issueId: newIssue.id } });

  expect(await screen.findByText('Not available.')).toBeOnTheScreen();
});
