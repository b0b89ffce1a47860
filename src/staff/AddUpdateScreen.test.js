import { screen, waitFor } from '@testing-library/react-native';

import { buildDraft } from '../testing/factories';
import { mockFailure, mockResponse } from '../testing/mockApi';
import {
  getTransitionBodies,
  pressButton,
  simulateLiveRefresh,
  TRANSITION_ROUTE,
} from '../testing/screenSteps';
import { buildTask, renderStaffScreen } from '../testing/staffScreens';
import { setTestOffline } from '../testing/testSession';
import AddUpdateScreen from './AddUpdateScreen';

const DETAIL_ROUTE = 'GET /issues/{id}';
const task = buildTask('in_progress');

async function renderUpdateForm(action, { drafts, draftId } = {}) {
  mockResponse(DETAIL_ROUTE, task);
  mockResponse(TRANSITION_ROUTE, task);
  const params = { issueId: task.id, action, draftId };
  const result = renderStaffScreen(<AddUpdateScreen />, { params, drafts });
  await screen.findByText('Ward 3 Corridor · #1042');
  return result;
}

function buildFailedDraft(kind) {
  return buildDraft({ kind, issueId: task.id, status: 'failed', error: { code: 'timeout' } });
}

function getNoteField() {
  return screen.getByLabelText('What has been done?');
}

function waitUntilClosed(navigation) {
  return waitFor(() => expect(navigation.getCurrentRoute().name).toBe('Tabs'));
}

test.each([
  ['note', 'On my way', 'Send update', 'I am on my way.'],
  ['work_done', 'Repaired', 'Mark work done', 'Repaired and tested.'],
])('two taps send a %s and close the form', async (action, phrase, submitLabel, note) => {
  const { navigation } = await renderUpdateForm(action);

  await pressButton(phrase);
  await pressButton(submitLabel);

  await waitUntilClosed(navigation);
  expect(getTransitionBodies()).toMatchObject([{ action, note }]);
});

test('a photo is sent with the note', async () => {
  const { navigation } = await renderUpdateForm('note');
  await pressButton('On my way');
  await pressButton('Library');
  await screen.findByLabelText('Remove photo 1');

  await pressButton('Send update');

  await waitUntilClosed(navigation);
  expect(getTransitionBodies()).toMatchObject([{ mediaIds: [expect.any(String)] }]);
});

test('sending waits for a file that is still being prepared', async () => {
  const { services } = await renderUpdateForm('note');
  services.mediaPicker.convertToJpeg.mockReturnValue(new Promise(() => {}));

  await pressButton('Library');

  expect(screen.getByRole('button', { name: 'Send update' })).toBeDisabled();
});

test('finishing requires a note', async () => {
  await renderUpdateForm('work_done');

  await pressButton('Mark work done');

  expect(await screen.findByText('Write a short note.')).toBeOnTheScreen();
  expect(getTransitionBodies()).toEqual([]);
});

test('a 409 shows its reason and keeps the note', async () => {
  await renderUpdateForm('note');
  mockFailure(TRANSITION_ROUTE, 'illegal_transition');
  await pressButton('On my way');

  await pressButton('Send update');

  expect(await screen.findByText(/no longer possible/)).toBeOnTheScreen();
  expect(getNoteField()).toHaveDisplayValue('I am on my way.');
});

test('losing the task while typing keeps the note and disables sending', async () => {
  await renderUpdateForm('note');
  await pressButton('On my way');
  mockFailure(DETAIL_ROUTE, 'forbidden');

  await simulateLiveRefresh();

  expect(await screen.findByText(/passed to someone else/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send update' })).toBeDisabled();
  expect(getNoteField()).toHaveDisplayValue('I am on my way.');
});

test('offline, a note is saved on the phone', async () => {
  await renderUpdateForm('note');
  setTestOffline(true);

  await pressButton('On my way');
  await pressButton('Send update');

  expect(await screen.findByText('Saved on this phone.')).toBeOnTheScreen();
  expect(getTransitionBodies()).toEqual([]);
});

test('offline, finishing is disabled', async () => {
  await renderUpdateForm('work_done');

  setTestOffline(true);

  expect(screen.getByRole('button', { name: 'Mark work done' })).toBeDisabled();
});

test('finishing waits for an unsent note', async () => {
  await renderUpdateForm('work_done', { drafts: [buildFailedDraft('note')] });

  expect(screen.getByRole('button', { name: 'Mark work done' })).toBeDisabled();
});

test('a failed "work done" draft does not block its own retry', async () => {
  const draft = buildFailedDraft('work_done');
  const { navigation } = await renderUpdateForm('work_done', {
    drafts: [draft],
    draftId: draft.id,
  });

  await pressButton('Retry');

  await waitUntilClosed(navigation);
  expect(getTransitionBodies()).toMatchObject([{ action: 'work_done' }]);
});
