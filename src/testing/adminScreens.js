import { act, fireEvent, screen } from '@testing-library/react-native';

import { refreshQueries } from '../stores/queryClient';
import { buildAccount, buildUpdate } from './factories';
import { getRequests } from './mockApi';
import { renderScreen } from './renderScreen';

export const TRANSITION_ROUTE = 'POST /issues/{id}/transition';

export function renderAdminScreen(element, options) {
  return renderScreen(element, { account: buildAccount({ role: 'admin' }), ...options });
}

/** Waits for the control, then presses it. */
export async function pressControl(role, name) {
  const control = await screen.findByRole(role, { name });
  await act(async () => {
    fireEvent.press(control);
  });
}

export function pressButton(name) {
  return pressControl('button', name);
}

/** Refetches what is on screen, as a server event does. */
export function simulateLiveRefresh() {
  return act(() => refreshQueries());
}

export function getTransitionBodies() {
  return getRequests(TRANSITION_ROUTE).map(({ body }) => body);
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
