import { useAccount } from './useAccount';
import { useServerTime } from './useServerTime';

/**
 * Returns `{isOverdue, distanceMs}`, where `distanceMs` is the time until or since `issue.dueAt`.
 * Returns null if the issue has no due time, and for users, who are not shown it.
 */
export function useDueTime(issue) {
  const { role } = useAccount();
  const now = useServerTime();

  if (!issue.dueAt || role === 'user') {
    return null;
  }
  const remainingMs = Date.parse(issue.dueAt) - now;
  const isOverdue = issue.overdue || remainingMs < 0;
  return { isOverdue, distanceMs: isOverdue ? -remainingMs : remainingMs };
}
