import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { transitionIssue } from '../api/issues';
import { writeIssue } from '../stores/issueCache';

function createTransitionSender() {
  const updateIds = new Map();

  return function sendTransition({ issue, action, assigneeId, note }) {
    const expectedVersion = action === 'assign' ? issue.version : undefined;
    const request = { action, assigneeId, expectedVersion, note: note?.trim() };
    // A retry after a lost response repeats the updateId, so the server returns its first result.
    const requestKey = JSON.stringify([issue.id, issue.version, request]);
    if (!updateIds.has(requestKey)) updateIds.set(requestKey, randomUUID());
    const updateId = updateIds.get(requestKey);
    return writeIssue(issue.id, () => transitionIssue(issue.id, { updateId, ...request }));
  };
}

/**
 * Takes `{issue, action, assigneeId?, note?}`, with `issue` as the user saw it.
 * After a conflict, `error.currentIssue` is the refetched issue.
 */
export function useIssueTransition() {
  const [sendTransition] = useState(createTransitionSender);
  return useMutation({ mutationFn: sendTransition });
}
