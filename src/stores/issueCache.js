import { isConflictError } from '../api/ApiError';
import {
  createIssueListQuery,
  createIssueQuery,
  flattenPages,
  queryKeys,
  truncatePages,
} from './queries';
import { queryClient, refreshQueries } from './queryClient';

function toListRow({ updates, media, canChangeCategory, ...row }) {
  return row;
}

function hasIssue(data, issueId) {
  return flattenPages(data).some((issue) => issue.id === issueId);
}

/** Unlike setQueryData, this keeps the list's "saved at" time and leaves a stale list stale. */
function replaceListPages(query, pages) {
  query.setState({ data: { ...query.state.data, pages } });
}

function replaceListedIssue(issueId, replacementRows) {
  for (const query of queryClient.getQueryCache().findAll({ queryKey: queryKeys.issueLists })) {
    if (!hasIssue(query.state.data, issueId)) continue;
    const pages = query.state.data.pages.map((page) => ({
      ...page,
      items: page.items.flatMap((issue) => (issue.id === issueId ? replacementRows : issue)),
    }));
    replaceListPages(query, pages);
  }
}

/** Staff records are included because they hold task counts. */
function refreshIssueViews() {
  refreshQueries({ queryKey: queryKeys.issueViews });
  refreshQueries({ queryKey: queryKeys.staff });
}

export function findListedIssue(issueId) {
  return queryClient
    .getQueryCache()
    .findAll({ queryKey: queryKeys.issueLists })
    .sort((left, right) => right.state.dataUpdatedAt - left.state.dataUpdatedAt)
    .flatMap((query) => flattenPages(query.state.data))
    .find((issue) => issue.id === issueId);
}

/** Shows the result of a write everywhere at once, then lets the server regroup the lists. */
export function storeIssue(issue) {
  const { queryKey } = createIssueQuery(issue.id);
  // A read that started before the write would bring the old state back.
  queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData(queryKey, issue);
  replaceListedIssue(issue.id, [toListRow(issue)]);
  refreshIssueViews();
}

/** Keeps a sent report visible even if the connection drops before the list is refetched. */
export function prependReportedIssue(issue) {
  const query = queryClient.getQueryCache().find({ queryKey: createIssueListQuery().queryKey });
  const data = query?.state.data;
  if (!data || hasIssue(data, issue.id)) return;
  const [firstPage, ...otherPages] = data.pages;
  const items = [toListRow(issue), ...firstPage.items];
  replaceListPages(query, [{ ...firstPage, items }, ...otherPages]);
}

/** Stores the issue that `sendWrite` returns. On a conflict, sets `error.currentIssue`. */
export async function writeIssue(issueId, sendWrite) {
  try {
    const issue = await sendWrite();
    storeIssue(issue);
    return issue;
  } catch (error) {
    if (error.status) refreshIssueViews();
    if (isConflictError(error) || error.code === 'forbidden') {
      error.currentIssue = await queryClient
        .fetchQuery({ ...createIssueQuery(issueId), staleTime: 0 })
        .catch(() => undefined);
    }
    throw error;
  }
}

/** Refetches an opened issue even when it is off screen, so that a 403 or a removal evicts. */
export async function refreshIssue(issueId) {
  const query = createIssueQuery(issueId);
  await refreshQueries({ queryKey: query.queryKey });
  if (queryClient.getQueryData(query.queryKey)) await queryClient.prefetchQuery(query);
}

/** Removes an issue from the lists when reading it gets 403, and calls `onEvicted`. */
export function watchIssueEvictions(onEvicted) {
  return queryClient.getQueryCache().subscribe(({ query, action }) => {
    const [prefix, issueId] = query.queryKey;
    const isForbidden = action?.type === 'error' && action.error.code === 'forbidden';
    if (isForbidden && prefix === queryKeys.issueDetails[0]) {
      replaceListedIssue(issueId, []);
      onEvicted();
    }
  });
}

/** Truncates a list that no screen shows, because reopening it refetches every cached page. */
export function watchClosedLists() {
  return queryClient.getQueryCache().subscribe(({ query }) => {
    if (query.getObserversCount() > 0) return;
    const data = truncatePages(query.state.data);
    if (data !== query.state.data) query.setState({ data });
  });
}
