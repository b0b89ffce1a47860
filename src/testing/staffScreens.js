import { buildAccount, buildIssueDetail } from './factories';
import { renderScreen } from './renderScreen';

const ALLOWED_ACTIONS_BY_STATUS = {
  assigned: ['start', 'note'],
  in_progress: ['note', 'work_done'],
  work_done: ['note'],
  resolved: [],
};

/** Returns an issue in `status` as its assignee receives it. */
export function buildTask(status, overrides) {
  const allowedActions = ALLOWED_ACTIONS_BY_STATUS[status];
  return buildIssueDetail({ status, allowedActions, ...overrides });
}

export function renderStaffScreen(element, options) {
  return renderScreen(element, { account: buildAccount({ role: 'staff' }), ...options });
}
