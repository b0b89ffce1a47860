import { screen } from '@testing-library/react-native';

import { renderAdminScreen } from '../../testing/adminScreens';
import { buildIssue, buildIssueCounts, buildPage } from '../../testing/factories';
import { mockFailure, mockResponse } from '../../testing/mockApi';
import { pressButton } from '../../testing/screenSteps';
import { setTestOffline } from '../../testing/testSession';
import InboxScreen from './InboxScreen';

const newIssue = buildIssue();
const reassignmentIssue = buildIssue({ status: 'assigned', needsReassignment: true });

function renderInbox(issues) {
  mockResponse('GET /inbox', buildPage(issues));
  return renderAdminScreen(<InboxScreen />);
}

test('lists issues that need reassignment above new issues, each with its action', async () => {
  renderInbox([reassignmentIssue, newIssue]);

  const labels = await screen.findAllByText(/^(Reassign|New|Assign)$/);

  expect(labels.map((label) => label.props.children)).toEqual(['Reassign', 'New', 'Assign']);
});

test('a section counts the issues of pages that have not loaded', async () => {
  mockResponse('GET /issues/counts', buildIssueCounts({ new: 57 }));
  renderInbox([newIssue]);

  expect(await screen.findByText('57')).toBeOnTheScreen();
});

test('pressing a card opens its issue', async () => {
  const { navigation } = renderInbox([newIssue]);

  await pressButton(/Ward 3 Corridor/);

  expect(navigation.getCurrentRoute()).toMatchObject({
    name: 'IssueDetail',
    params: { issueId: newIssue.id },
  });
});

test('offline, Assign is disabled and says why', async () => {
  renderInbox([newIssue]);
  await screen.findByText('Assign');

  setTestOffline(true);

  expect(screen.getByRole('button', { name: 'Assign' })).toBeDisabled();
  expect(screen.getByText('Needs a connection')).toBeOnTheScreen();
});

test('an empty Inbox says so', async () => {
  renderInbox([]);

  expect(await screen.findByText('You are all caught up')).toBeOnTheScreen();
});

test('a 403 shows "Not available."', async () => {
  mockFailure('GET /inbox', 'forbidden');
  renderAdminScreen(<InboxScreen />);

  expect(await screen.findByText('Not available.')).toBeOnTheScreen();
});
