import { AppState } from 'react-native';

import { subscribeToServerEvents } from '../api/events';
import { STALL_TIMEOUT_MS } from '../api/stallTimeout';
import {
  advanceTime,
  getSession,
  launchApp,
  listCachedIssues,
  showIssueList,
} from '../testing/dataLayerHarness';
import { buildIssue, buildIssueDetail, buildPage, createTestId } from '../testing/factories';
import { buildFailureResponse, getRequests, mockFailure, mockResponse } from '../testing/mockApi';
import { createIssueQuery } from './queries';
import { queryClient } from './queryClient';

const issue = buildIssue();

beforeEach(() => mockResponse('GET /issues', buildPage([])));

function reconnectDevice({ services }) {
  services.network.setConnected(false);
  services.network.setConnected(true);
}

function enterForeground() {
  const [, listener] = AppState.addEventListener.mock.lastCall;
  listener('active');
}

it.each([
  ['an issue event', ({ stream }) => stream.sendEvent('issue', { issueId: issue.id })],
  ['the stream opens', ({ stream }) => stream.sendEvent('ready')],
  ['the device reconnects', reconnectDevice],
  ['the app returns to the foreground', enterForeground],
])('refetches an open list after %s', async (_name, triggerRefetch) => {
  const app = await launchApp();
  await showIssueList();
  mockResponse('GET /issues', buildPage([issue]));

  triggerRefetch(app);
  await advanceTime();

  expect(listCachedIssues()).toEqual([issue]);
});

it('refetches 3 times for 100 events in 2 seconds', async () => {
  const { stream } = await launchApp();
  await showIssueList();

  for (let index = 0; index < 100; index += 1) {
    stream.sendEvent('issue', { issueId: createTestId() });
    await advanceTime(20);
  }
  await advanceTime();

  expect(getRequests('GET /issues').slice(1)).toHaveLength(3);
  expect(getRequests('GET /issues/{id}')).toEqual([]);
});

it('refetches 2 pages of a reopened list, however far it was scrolled', async () => {
  await launchApp();
  mockResponse('GET /issues', () => buildPage([buildIssue()], createTestId()));
  const observer = await showIssueList();
  for (let pageCount = 1; pageCount < 10; pageCount += 1) await observer.fetchNextPage();
  observer.destroy();
  await advanceTime(30_000);

  await showIssueList();

  expect(getRequests('GET /issues').slice(10)).toHaveLength(2);
});

it("does not miss an event that arrives during a list's first request", async () => {
  const { stream } = await launchApp();
  let resolveFirstRequest;
  mockResponse('GET /issues', () => new Promise((resolve) => (resolveFirstRequest = resolve)));
  await showIssueList();

  mockResponse('GET /issues', buildPage([issue]));
  stream.sendEvent('issue', { issueId: issue.id });
  await advanceTime();
  resolveFirstRequest(buildPage([]));
  await advanceTime();

  expect(listCachedIssues()).toEqual([issue]);
});

it('evicts an opened issue and its images when it leaves the scope', async () => {
  const { stream, services } = await launchApp();
  const issueQuery = createIssueQuery(issue.id);
  mockResponse('GET /issues/{id}', buildIssueDetail(issue));
  await queryClient.prefetchQuery(issueQuery);

  mockFailure('GET /issues/{id}', 'forbidden');
  stream.sendEvent('issue', { issueId: issue.id });
  await advanceTime();

  expect(queryClient.getQueryData(issueQuery.queryKey)).toBeUndefined();
  expect(services.mediaFiles.evictImages).toHaveBeenCalled();
});

it('publishes an event that is split across chunks', async () => {
  const { stream } = await launchApp();
  const listener = jest.fn();
  const unsubscribe = subscribeToServerEvents(listener);

  stream.sendText('event: notifi');
  stream.sendText('cation\ndata: {}\n\n');
  await advanceTime(0);
  unsubscribe();

  expect(listener.mock.calls).toEqual([[{ type: 'notification', data: {} }]]);
});

describe('the stream', () => {
  it('reopens after the server ends it', async () => {
    const { stream, services } = await launchApp();

    stream.endStream();
    await advanceTime();

    expect(services.fetchStream).toHaveBeenCalledTimes(2);
  });

  it('reopens when heartbeats stop', async () => {
    const { services } = await launchApp();

    await advanceTime(STALL_TIMEOUT_MS + 1000);

    expect(services.fetchStream).toHaveBeenCalledTimes(2);
  });

  it('stays open while heartbeats arrive', async () => {
    const { stream, services } = await launchApp();

    for (let index = 0; index < 10; index += 1) {
      await advanceTime(20_000);
      stream.sendText(': heartbeat\n\n');
    }

    expect(services.fetchStream).toHaveBeenCalledTimes(1);
  });

  it('backs off while connecting fails', async () => {
    const { stream, services } = await launchApp();
    services.fetchStream.mockClear().mockRejectedValue(new Error('Connection reset'));

    stream.endStream();
    await advanceTime(15_000);

    // The delays are 1, 2, 4, 8 and 16 s, each shortened by up to half.
    expect(services.fetchStream).toHaveBeenCalledTimes(4);
  });

  it('ends the session when it is refused with 401', async () => {
    const { stream, services } = await launchApp();
    const { status, data } = buildFailureResponse('account_deactivated');
    services.fetchStream.mockResolvedValue({ status, text: async () => JSON.stringify(data) });

    stream.endStream();
    await advanceTime();

    expect(getSession().signInState).toBe('deactivated');
  });

  it('stays closed after sign-out', async () => {
    const { services } = await launchApp();

    await getSession().controller.signOut();
    await advanceTime(120_000);

    expect(services.fetchStream.mock.calls.map(([, { signal }]) => signal.aborted)).toEqual([true]);
  });
});
