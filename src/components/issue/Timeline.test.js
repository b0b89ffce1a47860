import { screen } from '@testing-library/react-native';

import {
  buildAccount,
  buildDraft,
  buildIssueDetail,
  buildMedia,
  buildUpdate,
} from '../../testing/factories';
import { renderScreen } from '../../testing/renderScreen';
import Timeline from './Timeline';

const accounts = {
  user: buildAccount(),
  staff: buildAccount({ role: 'staff' }),
  admin: buildAccount({ role: 'admin' }),
};
const assignment = { kind: 'assigned', assigneeId: accounts.staff.id, assigneeFirstName: 'Maya' };

test.each([
  ['user', 'You reported this', { kind: 'created' }],
  ['admin', 'Reported', { kind: 'created' }],
  ['admin', 'Assigned to Maya', assignment],
  ['staff', 'Assigned to you', assignment],
  ['user', 'Assigned to a member of staff', { kind: 'assigned' }],
  ['user', 'Work started', { kind: 'started' }],
  ['user', 'Progress update', { kind: 'note' }],
  ['user', 'Work done', { kind: 'work_done' }],
  ['staff', 'Sent back', { kind: 'sent_back' }],
  ['user', 'Resolved', { kind: 'resolved' }],
  ['user', 'Rejected', { kind: 'rejected' }],
  ['user', 'You cancelled this', { kind: 'cancelled' }],
  ['admin', 'Cancelled', { kind: 'cancelled' }],
  [
    'admin',
    'Changed from Noise to Cleaning',
    { kind: 'category_changed', previousCategory: 'noise', category: 'cleaning' },
  ],
])('role %s reads "%s"', (role, expected, updateFields) => {
  const issue = buildIssueDetail({ updates: [buildUpdate(updateFields)] });
  renderScreen(<Timeline issue={issue} />, { account: accounts[role] });
  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test('lists unsent notes, then updates from newest to oldest', () => {
  const issue = buildIssueDetail({ updates: [buildUpdate(), buildUpdate({ kind: 'started' })] });
  const drafts = [buildDraft({ kind: 'note', issueId: issue.id })];

  renderScreen(<Timeline issue={issue} />, { account: accounts.staff, drafts, isOffline: true });

  const entries = screen.getAllByTestId('timeline-entry');
  expect(entries[0]).toHaveTextContent(/Waiting for a part.*Not sent yet/);
  expect(entries[1]).toHaveTextContent(/Work started/);
  expect(entries[2]).toHaveTextContent(/Reported/);
});

test('marks a removed file in the entry that had it', () => {
  const update = buildUpdate({ kind: 'note' });
  const media = [buildMedia({ updateId: update.id, removedAt: update.createdAt })];

  renderScreen(<Timeline issue={buildIssueDetail({ updates: [buildUpdate(), update], media })} />);

  const [noteEntry, createdEntry] = screen.getAllByTestId('timeline-entry');
  expect(noteEntry).toHaveTextContent(/removed/i);
  expect(createdEntry).not.toHaveTextContent(/removed/i);
});
