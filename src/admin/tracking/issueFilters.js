import { resolvePeriod } from './periods';

/** The statuses that `IssueCounts.open` counts. */
export const OPEN_STATUSES = ['new', 'assigned', 'in_progress', 'work_done'];

/** `area` and `assignee` are whole records, because their pills show names. */
export const EMPTY_FILTERS = {
  search: '',
  overdue: false,
  period: null,
  status: [],
  category: null,
  area: null,
  assignee: null,
};

export function isFilterActive(filters, name) {
  return name === 'status' ? filters.status.length > 0 : Boolean(filters[name]);
}

export function countActiveFilters(filters) {
  return Object.keys(filters).filter((name) => isFilterActive(filters, name)).length;
}

export function hasExactStatuses(filters, statuses) {
  return (
    filters.status.length === statuses.length &&
    statuses.every((status) => filters.status.includes(status))
  );
}

/** Returns the parameters of `GET /issues`. `today` is the hospital's ISO date. */
export function toRequestFilters({ period, area, assignee, ...otherFilters }, today) {
  return {
    ...otherFilters,
    ...resolvePeriod(period, today),
    areaId: area?.id,
    assigneeId: assignee?.id,
  };
}
