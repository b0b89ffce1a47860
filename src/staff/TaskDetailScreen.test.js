import { screen } from '@testing-library/react-native';

import { buildDraft, buildUpdate, createTestId } from '../testing/factories';
import { mockFailure, mockResponse } from '../testing/mockApi';
import { getTransitionBodies, pressButton, TRANSITION_ROUTE } from '../testing/screenSteps';
import { buildTask, renderStaffScreen } from '../testing/staffScreens';
import { setTestOffline } from '../testing/testSession';
import TaskDetailScreen from './TaskDetailScreen';

const DETAIL_ROUTE = 'GET /issues/{id}';
const issueId = createTestId();
const sendBack = buildUpdate({ kind: 'sent_back', authorRole: 'admin', note: 'It still drips.' });
const failedNote = buildDraft({
  kind: 'note',
  issueId,
  status: 'failed',
  error: { code: 'timeout' },
});

async function renderTaskDetail(status, { drafts, ...fields } = {}) {
  mockResponse(DETAIL_ROUTE, buildTask(status, { id: issueId, ...fields }));
  const result = renderStaffScreen(<TaskDetailScreen />, { params: { issueId }, drafts });
  await screen.findByText('Ward 3 Corridor');
  return result;
}

test.each([
  ['assigned', ['Add update', 'Start work']],
  ['in_progress', ['Add update', 'Mark work done']],
  ['work_done', ['Add update']],
  ['resolved', []],
])('a task in %s offers %j', async (status, expectedLabels) => {
  await renderTaskDetail(status);

  const labels = screen.queryAllByText(/^(Add update|Start work|Mark work done)$/);

  expect(labels.map(({ props }) => props.children)).toEqual(expectedLabels);
});

test('shows when the task is due', async () => {
  const dueAt = new Date(Date.now() + 22.5 * 3_600_000).toISOString();

  await renderTaskDetail('assigned', { dueAt });

  expect(screen.getByText('Due in 22 h')).toBeOnTheScreen();
});

test('a task that was sent back leads with the reason', async () => {
  await renderTaskDetail('in_progress', { updates: [sendBack] });

  expect(screen.getByText('Sent back: It still drips.')).toBeOnTheScreen();
});

test('the sent-back notice goes once the work is done again', async () => {
  await renderTaskDetail('work_done', { updates: [sendBack] });

  expect(screen.queryByText('Sent back:')).toBeNull();
});

test('"Start work" starts the task', async () => {
  mockResponse(TRANSITION_ROUTE, buildTask('in_progress', { id: issueId }));
  await renderTaskDetail('assigned');

  await pressButton('Start work');

  expect(await screen.findByText('Work started on #1042')).toBeOnTheScreen();
  expect(getTransitionBodies()).toMatchObject([{ action: 'start' }]);
});

test('a 409 says so and shows the current status', async () => {
  await renderTaskDetail('assigned');
  mockFailure(TRANSITION_ROUTE, 'illegal_transition');
  mockResponse(DETAIL_ROUTE, buildTask('in_progress', { id: issueId }));

  await pressButton('Start work');

  expect(await screen.findByText(/no longer possible/)).toBeOnTheScreen();
  expect(await screen.findByText('In progress')).toBeOnTheScreen();
});

test('a 403 shows "Not available."', async () => {
  mockFailure(DETAIL_ROUTE, 'forbidden');
  renderStaffScreen(<TaskDetailScreen />, { params: { issueId } });

  expect(await screen.findByText('Not available.')).toBeOnTheScreen();
});

test('offline, only the status action is disabled', async () => {
  await renderTaskDetail('assigned');

  setTestOffline(true);

  expect(screen.getByRole('button', { name: 'Start work' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Add update' })).toBeEnabled();
  expect(screen.getByText('Changing the status needs a connection.')).toBeOnTheScreen();
});

test('"Mark work done" waits for an unsent note', async () => {
  await renderTaskDetail('in_progress', { drafts: [failedNote] });

  expect(screen.getByRole('button', { name: 'Mark work done' })).toBeDisabled();
  expect(screen.getByText('Your update has to be sent first.')).toBeOnTheScreen();
});

test('Edit opens a failed note in its form', async () => {
  const { navigation } = await renderTaskDetail('in_progress', { drafts: [failedNote] });

  await pressButton('Edit');

  expect(navigation.getCurrentRoute().params).toEqual({
    issueId,
    action: 'note',
    draftId: failedNote.id,
  });
});
