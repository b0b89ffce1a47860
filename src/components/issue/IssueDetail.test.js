import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { useIssue } from '../../hooks/useIssue';
import { buildAccount, buildIssueDetail } from '../../testing/factories';
import { mockFailure, mockResponse } from '../../testing/mockApi';
import { pullToRefresh } from '../../testing/pullToRefresh';
import { renderScreen } from '../../testing/renderScreen';
import { setTestOffline } from '../../testing/testSession';
import IssueDetail from './IssueDetail';

const issue = buildIssueDetail({ roomLabel: 'Bed 12' });

function TestScreen() {
  return <IssueDetail query={useIssue(issue.id)} />;
}

async function renderLoadedIssue({ role = 'staff', ...issueFields } = {}) {
  mockResponse('GET /issues/{id}', { ...issue, ...issueFields });
  renderScreen(<TestScreen />, { account: buildAccount({ role }) });
  await screen.findByText(issue.areaName);
}

test.each([
  ['user', 'Bed 12 · #1042'],
  ['staff', 'Floor 2 · Bed 12 · #1042'],
])('gives role %s the subtitle "%s"', async (role, expected) => {
  await renderLoadedIssue({ role });
  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test('explains an erased description', async () => {
  await renderLoadedIssue({ description: '' });
  expect(screen.getByText(/The description was erased/)).toBeOnTheScreen();
});

test('shows the Offline banner above the cached issue', async () => {
  await renderLoadedIssue();
  setTestOffline(true);
  expect(screen.getByRole('alert')).toHaveTextContent(/^Offline\./);
});

test('replaces the issue with "Not available." when access is lost', async () => {
  await renderLoadedIssue();
  mockFailure('GET /issues/{id}', 'forbidden');

  await pullToRefresh();

  expect(await screen.findByText('Not available.')).toBeOnTheScreen();
  expect(screen.queryByText(issue.description)).toBeNull();
});

test('Retry loads the issue after an error', async () => {
  mockFailure('GET /issues/{id}', 'internal_error');
  renderScreen(<TestScreen />);
  const retryButton = await screen.findByRole('button', { name: 'Retry' });
  mockResponse('GET /issues/{id}', issue);

  fireEvent.press(retryButton);

  expect(await screen.findByText(issue.description)).toBeOnTheScreen();
});

test('announces a change of status', async () => {
  await renderLoadedIssue();
  mockResponse('GET /issues/{id}', { ...issue, status: 'assigned', version: 2 });

  await pullToRefresh();

  await waitFor(() =>
    expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([
      ['Status changed: Assigned'],
    ]),
  );
});
