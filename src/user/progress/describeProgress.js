import { formatAge } from '../../utils/format';
import { joinDetails } from '../../utils/labels';

export const PROGRESS_STATUSES = ['new', 'assigned', 'in_progress', 'work_done', 'resolved'];

const KINDS_WITHOUT_STATUS_CHANGE = ['note', 'category_changed'];

/** Returns the reporter's sentences on `issue`. `step` is 0 if it was rejected or cancelled. */
export function describeProgress(t, issue, now) {
  const { status } = issue;
  const name = issue.assigneeFirstName || t('user:progress.unnamedAssignee');
  // Undefined if only the issue's list row is cached.
  const statusUpdate = issue.updates.findLast(
    ({ kind }) => !KINDS_WITHOUT_STATUS_CHANGE.includes(kind),
  );

  return {
    step: PROGRESS_STATUSES.indexOf(status) + 1,
    headline: issue.needsReassignment
      ? t('user:progress.reassigning')
      : t(`user:progress.headline.${status}`, { name }),
    detail: joinDetails(
      t(`issue:status.${status}`),
      statusUpdate &&
        t('user:progress.age', { context: status, age: formatAge(statusUpdate.createdAt, now) }),
    ),
    footnote: issue.needsReassignment
      ? t('user:progress.next.new')
      : t(`user:progress.next.${status}`, { reason: issue.rejectReason }),
  };
}
