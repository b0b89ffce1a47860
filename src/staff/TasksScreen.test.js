import { screen } from '@testing-library/react-native';

import { buildDraft, buildIssueCounts, buildPage } from '../testing/factories';
import { getRequests, mockFailure, mockResponse } from '../testing/mockApi';
import { pressButton, pressControl, TRANSITION_ROUTE } from '../testing/screenSteps';
import { buildTask, renderStaffScreen } from '../testing/staffScreens';
import { setTestOffline } from '../testing/testSession';
import AddUpdateScreen from './AddUpdateScreen';
import TasksScreen from './TasksScreen';

/** Serves `tasks` one to a page. */
function mockTasks(tasks) {
  mockResponse('GET /issues', ({ params }) => {
    const matches = tasks.filter(({ status }) => params.status.includes(status));
    const nextIndex = Number(params.cursor ?? 0) + 1;
    const nextCursor = nextIndex < matches.length ? String(nextIndex) : null;
    return buildPage(matches.slice(nextIndex - 1, nextIndex), nextCursor);
  });
}

function renderTaskList(tasks, options) {
  mockTasks(tasks);
  return renderStaffScreen(<TasksScreen />, options);
}

function listHeadings() {
  return screen.getAllByRole('heading').map(({ props }) => props.children);
}

test('groups the tasks by status', async () => {
  renderTaskList([buildTask('work_done'), buildTask('in_progress'), buildTask('assigned')]);

  await screen.findByText('Start work');
  await screen.findByText('Work done');

  expect(listHeadings().sort()).toEqual(['Assigned', 'Done', 'In progress', 'Tasks']);
});

test('loads every page of open tasks without scrolling', async () => {
  renderTaskList([buildTask('assigned'), buildTask('assigned'), buildTask('in_progress')]);

  expect(await screen.findByText('3 open')).toBeOnTheScreen();
});

test('Done counts the tasks that have not loaded', async () => {
  mockResponse('GET /issues/counts', buildIssueCounts({ workDone: 2, resolved: 12 }));
  renderTaskList([buildTask('resolved')]);

  expect(await screen.findByText('14')).toBeOnTheScreen();
});

test('an empty list says so', async () => {
  renderTaskList([]);

  expect(await screen.findByText('No tasks assigned.')).toBeOnTheScreen();
});

test('"Start work" moves the task to In progress', async () => {
  const task = buildTask('assigned');
  const startedTask = buildTask('in_progress', { id: task.id, version: 2 });
  renderTaskList([task]);
  await screen.findByText('Start work');
  mockResponse(TRANSITION_ROUTE, startedTask);
  mockTasks([startedTask]);

  await pressButton('Start work');

  await screen.findByText('Mark work done');
  expect(listHeadings()).toEqual(['Tasks', 'In progress']);
});

test('a 403 on "Start work" says that the task is not available', async () => {
  mockFailure(TRANSITION_ROUTE, 'forbidden');
  mockFailure('GET /issues/{id}', 'forbidden');
  renderTaskList([buildTask('assigned')]);

  await pressButton('Start work');

  expect(await screen.findByText('Not available.')).toBeOnTheScreen();
});

test('"Mark work done" opens the form for its note', async () => {
  const task = buildTask('in_progress');
  const { navigation } = renderTaskList([task]);

  await pressButton('Mark work done');

  expect(navigation.getCurrentRoute()).toMatchObject({
    name: 'AddUpdate',
    params: { issueId: task.id, action: 'work_done' },
  });
});

test("the form has the category's phrases before the task's detail has loaded", async () => {
  renderTaskList([buildTask('in_progress')], { screens: { AddUpdate: AddUpdateScreen } });

  await pressButton('Mark work done');

  expect(screen.getByRole('button', { name: 'Repaired' })).toBeOnTheScreen();
});

test("offline, a card's action is disabled and says why", async () => {
  renderTaskList([buildTask('assigned')]);
  await screen.findByText('Start work');

  setTestOffline(true);

  expect(screen.getByRole('button', { name: 'Start work' })).toBeDisabled();
  expect(screen.getByText('Needs a connection')).toBeOnTheScreen();
});

test('a refused update stays readable after its task has gone', async () => {
  const draft = buildDraft({ kind: 'note', status: 'refused', error: { code: 'forbidden' } });
  renderTaskList([], { drafts: [draft] });

  await screen.findByText('No tasks assigned.');

  expect(screen.getByText(draft.values.note)).toBeOnTheScreen();
});

test('the switch changes availability', async () => {
  renderTaskList([]);

  await pressControl('switch', 'Available for tasks');

  expect(getRequests('PATCH /me')).toMatchObject([{ body: { available: false } }]);
});
