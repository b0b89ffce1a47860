import { ApiError } from './ApiError';
import { buildApiUrl, parseTextResponse, sendRequest } from './client';
import { uploadMedia201Response } from './generated/schemas';
import { runUntilStalled } from './stallTimeout';

/** Streams a stored attachment through the `mediaFiles` service. */
export async function uploadMedia(
  { mediaId, issueId, attachment },
  { mediaFiles, accountId, token, signal, onProgress },
) {
  async function transferFile(transfer) {
    try {
      return await mediaFiles.uploadFile({
        url: buildApiUrl('/media'),
        token,
        accountId,
        fileName: attachment.fileName,
        mimeType: attachment.mimeType,
        fields: { id: mediaId, issueId },
        signal: transfer.signal,
        onProgress(fraction) {
          transfer.reportActivity();
          onProgress(fraction);
        },
      });
    } catch (error) {
      throw error.code === 'file_missing' ? new ApiError('file_missing') : error;
    }
  }

  const response = await runUntilStalled(transferFile, signal);
  return parseTextResponse(response, { schema: uploadMedia201Response, token });
}

export function removeMedia(mediaId) {
  return sendRequest({ method: 'DELETE', url: `/media/${mediaId}` });
}
