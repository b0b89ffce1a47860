import { buildIssue } from '../../testing/factories';
import { groupTasks } from './taskGroups';

test('open tasks are sorted by due time', () => {
  const laterTask = buildIssue({ status: 'assigned', dueAt: '2027-01-10T10:00:00Z' });
  const earlierTask = buildIssue({ status: 'assigned', dueAt: '2027-01-10T09:00:00Z' });

  expect(groupTasks([laterTask, earlierTask]).assigned).toEqual([earlierTask, laterTask]);
});

test('a task that is in both lists is grouped by its latest version', () => {
  const sentBackTask = buildIssue({ status: 'in_progress', version: 5 });
  const staleTask = { ...sentBackTask, status: 'work_done', version: 4 };

  const groups = groupTasks([sentBackTask, staleTask]);

  expect(groups).toEqual({ assigned: [], inProgress: [sentBackTask], done: [] });
});
