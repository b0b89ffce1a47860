import { listDraftFileNames } from './draftRecords';
import { deleteStoredDraft, readStoredDrafts, writeStoredDraft } from './draftStorage';

function deleteUnreferencedFiles(fileNames, drafts, { accountId, mediaFiles }) {
  const referencedNames = new Set(drafts.flatMap(listDraftFileNames));
  return Promise.all(
    fileNames
      .filter((fileName) => !referencedNames.has(fileName))
      .map((fileName) => mediaFiles.deleteFile({ accountId, fileName })),
  );
}

/** Reads an account's drafts and deletes the files that none refers to. Never rejects. */
export async function loadDrafts({ accountId, mediaFiles, onError }) {
  let drafts = [];
  try {
    const stored = await readStoredDrafts(accountId);
    drafts = stored.drafts;
    // An unreadable draft may refer to any file.
    if (stored.isComplete) {
      const fileNames = await mediaFiles.listFileNames(accountId);
      await deleteUnreferencedFiles(fileNames, drafts, { accountId, mediaFiles });
    }
  } catch (error) {
    onError(error);
  }
  return drafts;
}

/** Holds one account's drafts in memory, and keeps their records and files on disk in step. */
export function createDraftRepository({ accountId, drafts, mediaFiles, onChange, onError }) {
  const draftsById = new Map(drafts.map((draft) => [draft.id, draft]));
  let isClosed = false;

  function listDrafts() {
    return [...draftsById.values()].sort((left, right) => left.sequence - right.sequence);
  }

  // Runs only after the record is written, so a stored draft never refers to a deleted file.
  async function releaseFiles(previousDraft) {
    if (!previousDraft) return;
    const fileNames = listDraftFileNames(previousDraft);
    await deleteUnreferencedFiles(fileNames, listDrafts(), { accountId, mediaFiles });
  }

  /** Takes effect at once. A failed write is reported; repeating a request is always safe. */
  async function saveDraft(draft) {
    if (isClosed) return;
    const previousDraft = draftsById.get(draft.id);
    draftsById.set(draft.id, draft);
    onChange();
    await writeStoredDraft(accountId, draft)
      .then(() => releaseFiles(previousDraft))
      .catch(onError);
  }

  return {
    listDrafts,
    saveDraft,
    getDraft: (draftId) => draftsById.get(draftId),

    /** Takes effect only once the draft is on disk, and rejects if it cannot be written. */
    async commitDraft(draft) {
      if (isClosed) throw new Error(`Draft repository is closed: draftId=${draft.id}`);
      await writeStoredDraft(accountId, draft);
      const previousDraft = draftsById.get(draft.id);
      draftsById.set(draft.id, draft);
      onChange();
      releaseFiles(previousDraft).catch(onError);
    },

    async patchDraft(draftId, patch) {
      const draft = draftsById.get(draftId);
      if (draft) await saveDraft({ ...draft, ...patch });
    },

    async deleteDraft(draftId) {
      const previousDraft = draftsById.get(draftId);
      if (isClosed || !previousDraft) return;
      draftsById.delete(draftId);
      onChange();
      await deleteStoredDraft(accountId, draftId)
        .then(() => releaseFiles(previousDraft))
        .catch(onError);
    },

    /** Ignores all later writes, so that nothing reappears on disk after sign-out. */
    closeRepository() {
      isClosed = true;
    },
  };
}
