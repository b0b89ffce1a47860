import { randomUUID } from 'expo-crypto';

// These codes mean that the draft's ids already name something else on the server.
const USED_ID_ERROR_CODES = ['already_sent', 'id_conflict'];

const UNSENT_STATE = { uploads: [], mayBeCommitted: false, isEdited: false };

export function createEmptyValues(kind) {
  return kind === 'report'
    ? { category: null, description: '', roomLabel: '', attachments: [] }
    : { note: '', attachments: [] };
}

export function hasContent({ attachments, ...fields }) {
  return attachments.length > 0 || Object.values(fields).some(Boolean);
}

export function createComposingDraft({ kind, issueId, createdAt }) {
  const id = randomUUID();
  return { id, kind, status: 'composing', sequence: 0, createdAt, issueId, ...UNSENT_STATE };
}

export function listDraftFileNames(draft) {
  return [draft.values, draft.formValues]
    .flatMap((values) => values?.attachments ?? [])
    .map((attachment) => attachment.fileName);
}

/** Returns the body of `POST /issues` for a report, otherwise that of the transition. */
export function buildRequestBody({ kind, issueId, updateId, area, qrToken, values, uploads }) {
  const mediaIds = uploads.map((upload) => upload.mediaId);
  if (kind !== 'report') return { updateId, action: kind, note: values.note.trim(), mediaIds };
  return {
    id: issueId,
    ...(area ? { areaId: area.id } : { qrToken }),
    category: values.category,
    description: values.description.trim(),
    roomLabel: values.roomLabel.trim() || undefined,
    mediaIds,
  };
}

function assignNewIds(draft) {
  const idField = draft.kind === 'report' ? 'issueId' : 'updateId';
  return { ...draft, ...UNSENT_STATE, [idField]: randomUUID() };
}

/** Returns `draft` ready to send with `values`. It keeps its ids unless they are known to be used. */
export function applySubmittedValues(draft, values) {
  const needsNewIds = draft.status === 'composing' || USED_ID_ERROR_CODES.includes(draft.errorCode);
  const previous = needsNewIds ? assignNewIds(draft) : draft;
  const uploads = values.attachments.map(
    ({ fileName }) =>
      previous.uploads.find((upload) => upload.fileName === fileName) ?? {
        fileName,
        mediaId: randomUUID(),
        isUploaded: false,
      },
  );
  return {
    ...previous,
    status: 'waiting',
    values,
    uploads,
    formValues: undefined,
    errorCode: undefined,
  };
}

/** Marks `next` as edited if its request differs from one that the server may have committed. */
export function trackEdit(previous, next) {
  const isChanged =
    next.mayBeCommitted &&
    JSON.stringify(buildRequestBody(previous)) !== JSON.stringify(buildRequestBody(next));
  return isChanged ? { ...next, isEdited: true } : next;
}

/** Tells whether `issue` holds this version of `draft`, rather than an earlier one. */
export function isDraftInIssue(draft, issue) {
  const body = buildRequestBody(draft);
  const mediaIds = issue.media
    .filter((media) => media.updateId === body.updateId)
    .map((media) => media.id);
  if (mediaIds.join() !== body.mediaIds.join()) return false;

  if (draft.kind !== 'report') {
    return issue.updates.some(({ id, note }) => id === body.updateId && note === body.note);
  }
  const firstCorrection = issue.updates.find((update) => update.kind === 'category_changed');
  return (
    body.category === (firstCorrection?.previousCategory ?? issue.category) &&
    body.description === issue.description &&
    body.roomLabel === issue.roomLabel &&
    (!body.areaId || body.areaId === issue.areaId)
  );
}
