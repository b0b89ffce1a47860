import {
  applySubmittedValues,
  createComposingDraft,
  createEmptyValues,
  hasContent,
  trackEdit,
} from './draftRecords';

/** An account has at most one half-written report, and one form of each other kind per issue. */
export function findComposingDraft(drafts, { kind, issueId }) {
  return drafts.find(
    (draft) => draft.status === 'composing' && draft.kind === kind && draft.issueId === issueId,
  );
}

function applyLocation(draft, { area, qrToken } = {}) {
  if (!area && !qrToken) return draft;
  const storedArea = area ? { id: area.id, name: area.name, floor: area.floor } : undefined;
  return { ...draft, area: storedArea, qrToken };
}

/**
 * Connects one open form to its draft: the one with `draftId`, a half-written one, or a new one.
 * The form and the draft are the same record, so a kill during Submit leaves exactly one of them.
 */
export function openDraftEditor({ kind, issueId, draftId }, { repository, queue, getTimestamp }) {
  const createDraft = () => createComposingDraft({ kind, issueId, createdAt: getTimestamp() });
  let draft =
    repository.getDraft(draftId) ??
    findComposingDraft(repository.listDrafts(), { kind, issueId }) ??
    createDraft();
  // Set from Submit onwards, unless the draft comes back failed or refused.
  let submission = null;

  function getLatestDraft() {
    // A submitted draft that has left the repository may have been delivered in the meantime.
    const mayBeCommitted = draft.status !== 'composing';
    const latest = repository.getDraft(draft.id) ?? { ...draft, mayBeCommitted };
    // A second open form may have submitted the record. This form must not overwrite that draft.
    const isSubmittedElsewhere = draft.status === 'composing' && latest.status !== 'composing';
    draft = isSubmittedElsewhere ? createDraft() : latest;
    return draft;
  }

  function appendToQueue(newDraft) {
    const lastSequence = repository.listDrafts().at(-1)?.sequence ?? 0;
    return { ...newDraft, sequence: lastSequence + 1, createdAt: getTimestamp() };
  }

  async function enqueueValues(values, location) {
    const previous = getLatestDraft();
    const positioned = previous.status === 'composing' ? appendToQueue(previous) : previous;
    const submitted = applySubmittedValues(applyLocation(positioned, location), values);
    const result = await queue.enqueueDraft(trackEdit(previous, submitted));
    draft = repository.getDraft(draft.id) ?? draft;
    if (result.error) submission = null;
    return result;
  }

  async function discardValues() {
    if (submission) return;
    if (getLatestDraft().status === 'composing') await repository.deleteDraft(draft.id);
    else await repository.patchDraft(draft.id, { formValues: undefined });
  }

  return {
    getDraftId: () => draft.id,
    initialValues: draft.formValues ?? draft.values ?? createEmptyValues(kind),
    isRestored: draft.formValues !== undefined,
    discardValues,

    async saveValues(formValues, location) {
      if (submission) return;
      if (getLatestDraft().status !== 'composing') {
        await repository.patchDraft(draft.id, { formValues });
      } else if (hasContent(formValues)) {
        await repository.saveDraft({ ...applyLocation(draft, location), formValues });
      } else {
        await discardValues();
      }
    },

    /** A second call returns the first call's result, unless that was a failure. */
    submitValues(values, location) {
      submission ??= enqueueValues(values, location);
      return submission;
    },
  };
}
