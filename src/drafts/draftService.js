import { deliverDraft } from './draftDelivery';
import { findComposingDraft, openDraftEditor } from './draftEditor';
import { createDraftQueue } from './draftQueue';
import { createDraftRepository } from './draftRepository';
import { summarizeDraft } from './draftSummary';

/**
 * Wires storage, queue and delivery for one session. Every request carries this `token`, whichever
 * account is signed in by then. `onChange` is called whenever getSnapshot may return other values.
 */
export function createDraftService({
  accountId,
  token,
  drafts,
  mediaFiles,
  isOnline,
  confirmOnline,
  getRetryDelay,
  getTimestamp,
  onChange,
  onIssueReceived,
  onError,
}) {
  const repository = createDraftRepository({ accountId, drafts, mediaFiles, onChange, onError });
  const queue = createDraftQueue({ repository, sendDraft, isOnline, onIssueReceived, onError });
  const context = { repository, mediaFiles, accountId, token, confirmOnline, getRetryDelay };
  let delivery = null;

  function setDelivery(newDelivery) {
    delivery = newDelivery;
    onChange();
  }

  async function sendDraft(draft, signal) {
    const draftId = draft.id;
    function onProgress(fileName, fraction) {
      if (delivery?.draftId === draftId) setDelivery({ draftId, upload: { fileName, fraction } });
    }

    setDelivery({ draftId });
    try {
      return await deliverDraft(draft, { ...context, signal, onProgress });
    } finally {
      setDelivery(null);
    }
  }

  return {
    retryDraft: queue.retryDraft,
    discardDraft: queue.discardDraft,
    openEditor: (target) => openDraftEditor(target, { repository, queue, getTimestamp }),

    getSnapshot() {
      const allDrafts = repository.listDrafts();
      const report = findComposingDraft(allDrafts, { kind: 'report' });
      return {
        drafts: allDrafts
          .filter((draft) => draft.status !== 'composing')
          .map((draft) => summarizeDraft(draft, { delivery, isOffline: !isOnline() })),
        unfinishedReport: report ? { area: report.area, qrToken: report.qrToken } : null,
      };
    },

    /** Call at the start and after each change of `isOnline`. */
    async applyConnectivity() {
      onChange();
      if (isOnline()) await queue.processQueue();
      else queue.abortDelivery();
    },

    stopService() {
      queue.stopQueue();
      repository.closeRepository();
    },
  };
}
