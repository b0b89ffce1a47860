import { Directory, File, Paths, UploadType } from 'expo-file-system';

import { buildAuthHeaders } from '../api/client';
import { FileMissingError } from './FileMissingError';
import { clearImageCache } from './imageCache';
import { keepScreenAwake } from './keepAwake';
import { deleteIfExists, deleteTemporaryFiles } from './temporaryFiles';

// The system may empty the cache directory at any time, so drafts use the document directory.
function getAccountDirectory(accountId) {
  return new Directory(Paths.document, 'media', accountId);
}

function getFile({ accountId, fileName }) {
  return new File(getAccountDirectory(accountId), fileName);
}

/** Moves the file at `sourceUri` into the account's directory. */
async function storeFile({ accountId, fileName, sourceUri }) {
  getAccountDirectory(accountId).create({ intermediates: true, idempotent: true });
  const file = getFile({ accountId, fileName });
  await new File(sourceUri).move(file, { overwrite: true });
  return { bytes: file.size };
}

async function getFileUri({ accountId, fileName }) {
  const file = getFile({ accountId, fileName });
  return file.exists ? file.uri : null;
}

async function listFileNames(accountId) {
  const directory = getAccountDirectory(accountId);
  return directory.exists ? directory.list().map((entry) => entry.name) : [];
}

async function deleteFile({ accountId, fileName }) {
  deleteIfExists(getFile({ accountId, fileName }));
}

/** Streams a stored file as the multipart part `file`. Resolves on every HTTP status. */
async function uploadFile({
  url,
  token,
  accountId,
  fileName,
  mimeType,
  fields,
  onProgress,
  signal,
}) {
  const file = getFile({ accountId, fileName });
  if (!file.exists) {
    throw new FileMissingError(fileName);
  }
  const upload = file.upload(url, {
    uploadType: UploadType.MULTIPART,
    fieldName: 'file',
    mimeType,
    parameters: fields,
    headers: buildAuthHeaders(token),
    // An iOS background session hides connection failures and retries by itself.
    sessionType: 'foreground',
    signal,
    onProgress: ({ bytesSent, totalBytes }) => onProgress?.(bytesSent / totalBytes),
  });
  // iOS suspends the app when the screen locks, and an interrupted upload starts from zero.
  const { status, body } = await keepScreenAwake(fileName, upload);
  return { status, body };
}

async function deleteAccountFiles(accountId) {
  deleteIfExists(getAccountDirectory(accountId));
}

async function clearCaches() {
  await clearImageCache();
  deleteTemporaryFiles();
}

export const mediaFiles = {
  storeFile,
  getFileUri,
  listFileNames,
  deleteFile,
  uploadFile,
  deleteAccountFiles,
  clearCaches,
  evictImages: clearImageCache,
};
