import { ApiError, isSessionError } from '../api/ApiError';
import { isDraftInIssue } from './draftRecords';
import { isTransientError } from './retryPolicy';

const QUEUED = { outcome: 'queued' };

/**
 * Sends one account's waiting drafts, one at a time and oldest first, with
 * `sendDraft(draft, signal)`. A refused draft blocks nothing. A failed draft fails the later drafts
 * of its issue too, and they are retried together, so that none overtakes it.
 */
export function createDraftQueue({ repository, sendDraft, isOnline, onIssueReceived, onError }) {
  const resultCallbacks = new Map();
  let activeDelivery = null;
  let isProcessing = false;
  let isStopped = false;

  function reportResult(draftId, result) {
    resultCallbacks.get(draftId)?.(result);
    resultCallbacks.delete(draftId);
  }

  function listIssueDrafts(issueId, status) {
    return repository
      .listDrafts()
      .filter((draft) => draft.issueId === issueId && draft.status === status);
  }

  function recordFailure(draft, error) {
    if (!(error instanceof ApiError)) onError(error);
    const isRefused = error instanceof ApiError && !isTransientError(error);
    const status = isRefused ? 'refused' : 'failed';
    const errorCode = error instanceof ApiError ? error.code : 'internal_error';
    for (const { id } of isRefused ? [draft] : listIssueDrafts(draft.issueId, 'waiting')) {
      repository.patchDraft(id, { status, errorCode });
      reportResult(id, { outcome: status, error });
    }
  }

  async function processDraft(draft) {
    const controller = new AbortController();
    activeDelivery = { draftId: draft.id, controller };
    try {
      const issue = await sendDraft(draft, controller.signal);
      if (controller.signal.aborted) return;
      onIssueReceived(issue, draft);
      if (draft.isEdited && !isDraftInIssue(draft, issue)) throw new ApiError('already_sent');
      await repository.deleteDraft(draft.id);
      reportResult(draft.id, { outcome: 'sent', issue });
    } catch (error) {
      if (controller.signal.aborted || error.code === 'aborted') return;
      if (isSessionError(error)) stopQueue();
      else recordFailure(draft, error);
    } finally {
      activeDelivery = null;
    }
  }

  function findNextDraft() {
    if (isStopped || !isOnline()) return undefined;
    return repository.listDrafts().find((draft) => draft.status === 'waiting');
  }

  async function processQueue() {
    if (isProcessing) return;
    isProcessing = true;
    for (let draft = findNextDraft(); draft; draft = findNextDraft()) {
      await processDraft(draft);
    }
    isProcessing = false;
    [...resultCallbacks.keys()].forEach((draftId) => reportResult(draftId, QUEUED));
  }

  function resumeIssueDrafts(issueId) {
    for (const { id } of listIssueDrafts(issueId, 'failed')) {
      repository.patchDraft(id, { status: 'waiting', errorCode: undefined });
    }
    return processQueue();
  }

  /** The draft stays waiting, and keeps the files that it has uploaded. */
  function abortDelivery() {
    activeDelivery?.controller.abort();
  }

  function stopQueue() {
    isStopped = true;
    abortDelivery();
  }

  return {
    processQueue,
    abortDelivery,
    stopQueue,

    /** Stores a waiting draft. Resolves to `{outcome: 'sent' | 'queued' | 'failed' | 'refused'}`. */
    async enqueueDraft(draft) {
      try {
        await repository.commitDraft(draft);
      } catch (error) {
        onError(error);
        return { outcome: 'failed', error: new ApiError('device_storage_failed') };
      }
      if (activeDelivery?.draftId === draft.id) abortDelivery();
      return new Promise((resolve) => {
        resultCallbacks.set(draft.id, resolve);
        resumeIssueDrafts(draft.issueId);
      });
    },

    async retryDraft(draftId) {
      const draft = repository.getDraft(draftId);
      if (draft) await resumeIssueDrafts(draft.issueId);
    },

    async discardDraft(draftId) {
      const draft = repository.getDraft(draftId);
      if (!draft) return;
      if (activeDelivery?.draftId === draftId) abortDelivery();
      await repository.deleteDraft(draftId);
    },
  };
}
