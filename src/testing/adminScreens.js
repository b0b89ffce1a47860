import { buildAccount, buildUpdate } from './factories';
import { renderScreen } from './renderScreen';

export function renderAdminScreen(element, options) {
  return renderScreen(element, { account: buildAccount({ role: 'admin' }), ...options });
}

/** Returns the next version of `issue`, as changed by the admin Tom Reid. */
export function buildChangedIssue(issue, updateFields, issueFields) {
  const update = buildUpdate({ authorRole: 'admin', authorName: 'Tom Reid', ...updateFields });
  return {
    ...issue,
    version: issue.version + 1,
    updates: [...issue.updates, update],
    ...issueFields,
  };
}

export function buildAssignedIssue(issue, assignee) {
  const assigneeFields = { assigneeId: assignee.id, assigneeFirstName: assignee.firstName };
  return buildChangedIssue(
    issue,
    { kind: 'assigned', ...assigneeFields },
    {
      ...assigneeFields,
      status: 'assigned',
      assigneeName: assignee.displayName,
      assigneeDepartment: assignee.department,
      assignedAt: new Date().toISOString(),
      allowedActions: ['assign'],
    },
  );
}
