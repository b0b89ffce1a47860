import { buildApiUrl, sendRequest } from './client';
import {
  createIssue201Response,
  getIssue200Response,
  getIssueCounts200Response,
  getIssueStatistics200Response,
  listInbox200Response,
  listIssues200Response,
  transitionIssue200Response,
  updateIssue200Response,
} from './generated/schemas';

const PAGE_SIZE = 30;

/** Drops the filters that select everything, so that equal selections have equal parameters. */
export function normalizeIssueFilters({ status, search, ...otherFilters } = {}) {
  const statuses = [status].flat().filter(Boolean).sort();
  const filters = {
    ...otherFilters,
    status: statuses.length > 0 && statuses,
    search: search?.trim(),
  };
  return Object.fromEntries(Object.entries(filters).filter(([, value]) => value));
}

export function listIssues(filters, cursor) {
  const params = { ...normalizeIssueFilters(filters), cursor, limit: PAGE_SIZE };
  return sendRequest({ url: '/issues', params, schema: listIssues200Response });
}

export function listInbox(cursor) {
  const params = { cursor, limit: PAGE_SIZE };
  return sendRequest({ url: '/inbox', params, schema: listInbox200Response });
}

export function getIssueCounts() {
  return sendRequest({ url: '/issues/counts', schema: getIssueCounts200Response });
}

export function getIssueStatistics(days) {
  const params = { days };
  return sendRequest({ url: '/issues/statistics', params, schema: getIssueStatistics200Response });
}

export function getIssueExportUrl(filters) {
  return buildApiUrl('/issues/export', normalizeIssueFilters(filters));
}

export function getIssue(issueId) {
  return sendRequest({ url: `/issues/${issueId}`, schema: getIssue200Response });
}

export function createIssue(data, options) {
  const schema = createIssue201Response;
  return sendRequest({ method: 'POST', url: '/issues', data, schema, ...options });
}

export function updateIssue(issueId, patch) {
  const url = `/issues/${issueId}`;
  return sendRequest({ method: 'PATCH', url, data: patch, schema: updateIssue200Response });
}

export function transitionIssue(issueId, data, options) {
  const url = `/issues/${issueId}/transition`;
  return sendRequest({ method: 'POST', url, data, schema: transitionIssue200Response, ...options });
}
