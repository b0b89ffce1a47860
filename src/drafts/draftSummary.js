function getFileProgress(draft, fileName, activeUpload) {
  const upload = draft.uploads.find((candidate) => candidate.fileName === fileName);
  if (upload?.isUploaded) return 1;
  // Whole percentages limit how often the screens render.
  return activeUpload?.fileName === fileName ? Math.round(activeUpload.fraction * 100) / 100 : 0;
}

/**
 * Returns what the screens show of a submitted draft.
 * `delivery` is the queue's current work, `{draftId, upload: {fileName, fraction}}`, or null.
 */
export function summarizeDraft(draft, { delivery, isOffline }) {
  const { id, kind, issueId, createdAt, area, qrToken, values, errorCode } = draft;
  const uploadProgress = {};
  let totalBytes = 0;
  let uploadedBytes = 0;
  for (const attachment of values.attachments) {
    const fraction = getFileProgress(draft, attachment.fileName, delivery?.upload);
    uploadProgress[attachment.id] = fraction;
    totalBytes += attachment.bytes;
    uploadedBytes += attachment.bytes * fraction;
  }

  return {
    id,
    kind,
    issueId,
    createdAt,
    area,
    qrToken,
    values,
    isOffline,
    status: delivery?.draftId === id ? 'sending' : draft.status,
    error: errorCode ? { code: errorCode } : undefined,
    progress: totalBytes > 0 ? uploadedBytes / totalBytes : 0,
    uploadProgress,
  };
}
