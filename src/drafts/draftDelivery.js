import { ApiError } from '../api/ApiError';
import { createIssue, transitionIssue } from '../api/issues';
import { uploadMedia } from '../api/media';
import { buildRequestBody } from './draftRecords';
import { sendWithRetries } from './retryPolicy';

function saveProgress(draft, patch, { repository, signal }) {
  // An aborted delivery must not write to a draft that has been edited since.
  if (signal.aborted) throw new ApiError('aborted');
  return repository.patchDraft(draft.id, patch);
}

async function uploadAttachments(draft, context) {
  let { uploads } = draft;
  for (const [index, attachment] of draft.values.attachments.entries()) {
    const { mediaId, isUploaded } = uploads[index];
    if (isUploaded) continue;

    const media = { mediaId, issueId: draft.issueId, attachment };
    const onProgress = (fraction) => context.onProgress(attachment.fileName, fraction);
    await sendWithRetries(() => uploadMedia(media, { ...context, onProgress }), context);

    uploads = uploads.map((upload) =>
      upload.mediaId === mediaId ? { ...upload, isUploaded: true } : upload,
    );
    await saveProgress(draft, { uploads }, context);
  }
}

function postDraft(draft, { token, signal }) {
  const body = buildRequestBody(draft);
  return draft.kind === 'report'
    ? createIssue(body, { token, signal })
    : transitionIssue(draft.issueId, body, { token, signal });
}

async function uploadAndPostDraft(draft, context) {
  await uploadAttachments(draft, context);
  await saveProgress(draft, { mayBeCommitted: true }, context);
  return sendWithRetries(() => postDraft(draft, context), context);
}

/**
 * Uploads the files that the server lacks, then sends the report or note. Resolves to the issue.
 * `context` is `{repository, mediaFiles, accountId, token, signal, onProgress(fileName, fraction)}`
 * plus the options of sendWithRetries.
 */
export async function deliverDraft(draft, context) {
  try {
    return await uploadAndPostDraft(draft, context);
  } catch (error) {
    if (error.code !== 'media_not_found') throw error;
    // The server deletes an upload that stays unattached for 24 hours.
    const uploads = draft.uploads.map((upload) => ({ ...upload, isUploaded: false }));
    return uploadAndPostDraft({ ...draft, uploads }, context);
  }
}
