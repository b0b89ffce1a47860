export const OPEN_STATUSES = ['assigned', 'in_progress'];
export const DONE_STATUSES = ['work_done', 'resolved'];

// A task that has just changed can be in the open and the done list until both have refetched.
function keepLatestVersions(issues) {
  const issuesById = new Map();
  for (const issue of issues) {
    if (issue.version > (issuesById.get(issue.id)?.version ?? -1)) {
      issuesById.set(issue.id, issue);
    }
  }
  return [...issuesById.values()];
}

function compareDueTimes(left, right) {
  return Date.parse(left.dueAt) - Date.parse(right.dueAt);
}

/** Returns `{assigned, inProgress, done}`. Open tasks are sorted by due time, earliest first. */
export function groupTasks(issues) {
  const tasks = keepLatestVersions(issues);
  return {
    assigned: tasks.filter(({ status }) => status === 'assigned').sort(compareDueTimes),
    inProgress: tasks.filter(({ status }) => status === 'in_progress').sort(compareDueTimes),
    done: tasks.filter(({ status }) => DONE_STATUSES.includes(status)),
  };
}
