import { useState } from 'react';

/**
 * Reports whether the issue of `query` has a newer version than the admin has seen. The first
 * completed fetch counts as seen, and so does each issue passed to `acknowledgeIssue`.
 */
export function useUnseenChange({ data: issue, isFetching }) {
  const [seenVersion, setSeenVersion] = useState(null);

  if (seenVersion === null && issue && !isFetching) {
    setSeenVersion(issue.version);
  }

  return {
    hasUnseenChange: seenVersion !== null && issue?.version > seenVersion,
    acknowledgeIssue: ({ version }) => setSeenVersion(version),
  };
}
