import { useMutation } from '@tanstack/react-query';

import { updateIssue } from '../api/issues';
import { writeIssue } from '../stores/issueCache';

function changeCategory({ issue, category }) {
  const patch = { category, expectedVersion: issue.version };
  return writeIssue(issue.id, () => updateIssue(issue.id, patch));
}

/** After a conflict, `error.currentIssue` is the refetched issue. */
export function useCategoryChange() {
  return useMutation({ mutationFn: changeCategory });
}
