import { replaceEqualDeep } from '@tanstack/react-query';

import { getAreaByToken, listAreas } from '../api/areas';
import { listHospitals } from '../api/hospitals';
import {
  getIssue,
  getIssueCounts,
  getIssueStatistics,
  listInbox,
  listIssues,
  normalizeIssueFilters,
} from '../api/issues';
import { listStaff } from '../api/staff';
import { refreshAccount, useSessionStore } from './sessionStore';

// An issue turns overdue without an event, so what the server counts as overdue is polled.
const OVERDUE_POLL_INTERVAL_MS = 60_000;
const RETAINED_PAGE_COUNT = 2;

/** Key prefixes. `issueViews` covers everything that is computed from many issues. */
export const queryKeys = {
  issueViews: ['issueViews'],
  issueLists: ['issueViews', 'list'],
  issueCounts: ['issueViews', 'counts'],
  issueDetails: ['issueDetail'],
  hospitals: ['hospitals'],
  areas: ['areas'],
  areaLists: ['areas', 'list'],
  staff: ['staff'],
};

export function flattenPages(data) {
  return data?.pages.flatMap((page) => page.items) ?? [];
}

/** Keeps the first pages of a paged list. Any other `data` is returned as it is. */
export function truncatePages(data) {
  if (!data?.pages || data.pages.length <= RETAINED_PAGE_COUNT) return data;
  return {
    pages: data.pages.slice(0, RETAINED_PAGE_COUNT),
    pageParams: data.pageParams.slice(0, RETAINED_PAGE_COUNT),
  };
}

/** The default sharing compares by index, so one new row would replace every row after it. */
function shareIssuesById(previousData, data) {
  const previousIssues = new Map(flattenPages(previousData).map((issue) => [issue.id, issue]));
  const pages = data.pages.map((page) => ({
    ...page,
    items: page.items.map((issue) => replaceEqualDeep(previousIssues.get(issue.id), issue)),
  }));
  const isUnchanged = replaceEqualDeep(previousData, data) === previousData;
  return isUnchanged ? previousData : { ...data, pages };
}

function createPagedQuery(listName, listPage) {
  return {
    queryKey: [...queryKeys.issueLists, listName],
    queryFn: ({ pageParam }) => listPage(pageParam ?? undefined),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    structuralSharing: shareIssuesById,
  };
}

export function createIssueListQuery(filters) {
  const normalizedFilters = normalizeIssueFilters(filters);
  return {
    ...createPagedQuery(normalizedFilters, (cursor) => listIssues(normalizedFilters, cursor)),
    refetchInterval: normalizedFilters.overdue ? OVERDUE_POLL_INTERVAL_MS : false,
  };
}

export function createInboxQuery() {
  return createPagedQuery('inbox', listInbox);
}

export function createIssueCountsQuery() {
  return {
    queryKey: queryKeys.issueCounts,
    queryFn: getIssueCounts,
    refetchInterval: OVERDUE_POLL_INTERVAL_MS,
  };
}

export function createStatisticsQuery(days) {
  const queryKey = [...queryKeys.issueViews, 'statistics', days];
  return { queryKey, queryFn: () => getIssueStatistics(days) };
}

export function createIssueQuery(issueId) {
  return { queryKey: [...queryKeys.issueDetails, issueId], queryFn: () => getIssue(issueId) };
}

export function createHospitalsQuery() {
  return { queryKey: queryKeys.hospitals, queryFn: listHospitals };
}

export function createAreasQuery(hospitalId) {
  return { queryKey: [...queryKeys.areaLists, hospitalId], queryFn: () => listAreas(hospitalId) };
}

/** Looking up a code can link the account to the area's hospital. */
async function fetchScannedArea(qrToken) {
  const area = await getAreaByToken(qrToken);
  if (area.hospitalId !== useSessionStore.getState().account?.hospitalId) refreshAccount();
  return area;
}

export function createAreaByTokenQuery(qrToken) {
  const queryKey = [...queryKeys.areas, 'token', qrToken];
  return { queryKey, queryFn: () => fetchScannedArea(qrToken) };
}

export function createStaffQuery() {
  return { queryKey: [...queryKeys.staff, 'list'], queryFn: () => listStaff() };
}

export function createCandidatesQuery(skill) {
  return { queryKey: [...queryKeys.staff, 'candidates', skill], queryFn: () => listStaff(skill) };
}
