import { screen } from '@testing-library/react-native';

import { buildIssueDetail, buildUpdate, createTestId } from '../testing/factories';
import { mockFailure, mockResponse } from '../testing/mockApi';
import { renderScreen } from '../testing/renderScreen';
import { getTransitionBodies, pressButton, TRANSITION_ROUTE } from '../testing/screenSteps';
import { setTestOffline } from '../testing/testSession';
import UserIssueScreen from './UserIssueScreen';

const DETAIL_ROUTE = 'GET /issues/{id}';
const issueId = createTestId();

function buildReport(fields) {
  return buildIssueDetail({ id: issueId, assigneeFirstName: 'Maya', ...fields });
}

function renderReport(fields) {
  mockResponse(DETAIL_ROUTE, buildReport(fields));
  renderScreen(<UserIssueScreen />, { params: { issueId } });
}

test.each([
  ['new', 'The hospital has your report', 'Step 1 of 5'],
  ['assigned', 'Maya will take care of it', 'Step 2 of 5'],
  ['in_progress', 'Maya is working on it', 'Step 3 of 5'],
  ['work_done', 'Maya has finished the work', 'Step 4 of 5'],
  ['resolved', 'The problem is fixed', 'Step 5 of 5'],
  ['rejected', 'The hospital closed this report', 'Reason: Already reported.'],
  ['cancelled', 'You cancelled this report', /you can report it again/],
])('the status %s reads "%s"', async (status, expectedHeadline, expectedDetail) => {
  renderReport({ status, rejectReason: 'Already reported.' });

  expect(await screen.findByText(expectedHeadline)).toBeOnTheScreen();
  expect(screen.getByText(expectedDetail)).toBeOnTheScreen();
});

test('the age is that of the last status change, not of a later note', async () => {
  const createdAt = new Date(Date.now() - 2.5 * 3_600_000).toISOString();
  const updates = [buildUpdate({ kind: 'started', createdAt }), buildUpdate({ kind: 'note' })];
  renderReport({ status: 'in_progress', updates });

  expect(await screen.findByText('In progress · started 2 h ago')).toBeOnTheScreen();
});

test('a deactivated assignee is not said to be working', async () => {
  renderReport({ status: 'in_progress', needsReassignment: true });

  expect(await screen.findByText('We are finding someone else to help')).toBeOnTheScreen();
  expect(screen.getByText('Next: someone is assigned')).toBeOnTheScreen();
});

test('a 403 shows "Not available."', async () => {
  mockFailure(DETAIL_ROUTE, 'forbidden');
  renderScreen(<UserIssueScreen />, { params: { issueId } });

  expect(await screen.findByText('Not available.')).toBeOnTheScreen();
});

describe('Cancel report', () => {
  async function openConfirmation() {
    renderReport({ allowedActions: ['cancel'] });
    await pressButton('Cancel report');
    await screen.findByText('Cancel this report?');
  }

  test('cancels after a confirmation', async () => {
    mockResponse(TRANSITION_ROUTE, buildReport({ status: 'cancelled' }));
    await openConfirmation();

    await pressButton('Cancel report');

    expect(await screen.findByText('You cancelled this report')).toBeOnTheScreen();
    expect(getTransitionBodies()).toMatchObject([{ action: 'cancel' }]);
  });

  test('sends nothing when declined', async () => {
    await openConfirmation();

    await pressButton('Keep report');

    expect(getTransitionBodies()).toEqual([]);
  });

  test('gives way to the new status after a 409', async () => {
    await openConfirmation();
    mockFailure(TRANSITION_ROUTE, 'illegal_transition');
    mockResponse(DETAIL_ROUTE, buildReport({ status: 'assigned' }));

    await pressButton('Cancel report');

    expect(await screen.findByText(/no longer possible/)).toBeOnTheScreen();
    expect(await screen.findByText('Maya will take care of it')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Cancel report' })).toBeNull();
  });

  test('is disabled offline and says why', async () => {
    renderReport({ allowedActions: ['cancel'] });
    await screen.findByText('Cancel report');

    setTestOffline(true);

    expect(screen.getByRole('button', { name: 'Cancel report' })).toBeDisabled();
    expect(screen.getByText('Changing the status needs a connection.')).toBeOnTheScreen();
  });
});
