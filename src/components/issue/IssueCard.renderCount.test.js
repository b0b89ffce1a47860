import { act, screen } from '@testing-library/react-native';

import InboxScreen from '../../admin/inbox/InboxScreen';
import AllIssuesScreen from '../../admin/tracking/AllIssuesScreen';
import TasksScreen from '../../staff/TasksScreen';
import { startLiveUpdates } from '../../stores/liveUpdates';
import { flushEffects } from '../../testing/asyncEvents';
import { buildAccount, buildIssue, buildIssueCounts, buildPage } from '../../testing/factories';
import { createFakeEventStream } from '../../testing/fakeEventStream';
import { mockResponse } from '../../testing/mockApi';
import { renderScreen } from '../../testing/renderScreen';
import { TEST_TOKEN } from '../../testing/testSession';
import MyIssuesScreen from '../../user/MyIssuesScreen';
import StatusStripe from './StatusStripe';

// The stripe is not memoised, so it renders whenever its card does.
jest.mock('./StatusStripe', () => jest.fn(() => null));

let stopLiveUpdates;

afterEach(() => stopLiveUpdates());

function listRenderedDescriptions() {
  return StatusStripe.mock.calls.map(([{ issue }]) => issue.description);
}

describe.each([
  ['Inbox', InboxScreen, 'admin', 'GET /inbox', { status: 'new' }],
  ['All Issues', AllIssuesScreen, 'admin', 'GET /issues', { status: 'new' }],
  ['My Issues', MyIssuesScreen, 'user', 'GET /issues', { status: 'new' }],
  ['Tasks', TasksScreen, 'staff', 'GET /issues', { status: 'assigned', allowedActions: ['start'] }],
])('a live event on %s', (_name, ListScreen, role, route, issueFields) => {
  const buildListedIssue = (description) => buildIssue({ ...issueFields, description });
  const [first, second, third] = ['First report', 'Second report', 'Third report'].map(
    buildListedIssue,
  );

  /** Shows three cards, then announces `changedIssue` and answers the refetch with `issues`. */
  async function receiveChange(changedIssue, issues) {
    mockResponse(route, buildPage([first, second, third]));
    mockResponse('GET /issues/counts', buildIssueCounts());
    const { services } = renderScreen(<ListScreen />, { account: buildAccount({ role }) });
    const stream = createFakeEventStream(services);
    stopLiveUpdates = startLiveUpdates({ fetchStream: services.fetchStream, token: TEST_TOKEN });
    await screen.findByText(third.description);
    await flushEffects();
    StatusStripe.mockClear();

    mockResponse(route, buildPage(issues));
    await act(async () => stream.sendEvent('issue', { issueId: changedIssue.id }));
    await screen.findByText(changedIssue.description);
    await flushEffects();
  }

  test('renders only the changed card', async () => {
    const changedIssue = { ...second, version: second.version + 1, description: 'Changed report' };

    await receiveChange(changedIssue, [first, changedIssue, third]);

    expect(listRenderedDescriptions()).toEqual(['Changed report']);
  });

  test('renders only the added card, although the others move down', async () => {
    const addedIssue = buildListedIssue('Added report');

    await receiveChange(addedIssue, [addedIssue, first, second, third]);

    expect(listRenderedDescriptions()).toEqual(['Added report']);
  });
});
