import { act, fireEvent, screen } from '@testing-library/react-native';

import { recordServerDate } from '../../stores/clockStore';
import { buildAccount, buildIssue } from '../../testing/factories';
import { renderWithProviders } from '../../testing/renderScreen';
import IssueCard from './IssueCard';

const MINUTE_MS = 60_000;

function renderCard(role, issueFields, cardProps) {
  const issue = buildIssue(issueFields);
  renderWithProviders(<IssueCard issue={issue} {...cardProps} />, {
    account: buildAccount({ role }),
  });
  return issue;
}

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-09T12:00:00Z') }));

afterEach(() => {
  act(() => recordServerDate(new Date().toISOString()));
  jest.useRealTimers();
});

test('shows the location, category, number, age, status and assignee', () => {
  renderCard('user', {
    roomLabel: 'Bed 12',
    status: 'in_progress',
    assigneeFirstName: 'Maya',
    createdAt: '2027-01-09T08:32:00Z',
  });

  for (const text of [
    'Ward 3 Corridor · Bed 12',
    'Maintenance · #1042 · 3 h ago',
    'In progress',
    'Maya',
  ]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test('turns overdue while it is on screen', () => {
  renderCard('admin', { dueAt: '2027-01-09T12:18:00Z' });
  expect(screen.getByText('Due in 18 min')).toBeOnTheScreen();

  act(() => jest.advanceTimersByTime(43 * MINUTE_MS));

  expect(screen.getByText('Overdue 25 min')).toBeOnTheScreen();
});

test("uses the server's clock when the phone's is wrong", () => {
  renderCard('staff', { status: 'assigned', dueAt: '2027-01-09T13:00:00Z' });

  act(() => recordServerDate('Sat, 09 Jan 2027 16:00:00 GMT'));

  expect(screen.getByText('Overdue 3 h')).toBeOnTheScreen();
});

test('does not show a user that their report is overdue', () => {
  renderCard('user', { dueAt: '2027-01-09T11:00:00Z', overdue: true });
  expect(screen.queryByText(/Overdue/)).toBeNull();
});

test.each([
  ['Ben', 'Ben is no longer staff'],
  [undefined, 'Needs reassignment'],
])('explains a needed reassignment from the assignee %s', (assigneeFirstName, expected) => {
  renderCard('admin', { status: 'assigned', needsReassignment: true, assigneeFirstName });
  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test('the action button acts without opening the issue', () => {
  const callbacks = { onPress: jest.fn(), onAction: jest.fn() };
  const issue = renderCard('admin', {}, { actionLabel: 'Assign', ...callbacks });

  fireEvent.press(screen.getByRole('button', { name: 'Assign' }));

  expect(callbacks.onAction).toHaveBeenCalledWith(issue);
  expect(callbacks.onPress).not.toHaveBeenCalled();
});
