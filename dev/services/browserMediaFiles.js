import axios from 'axios';

import { buildAuthHeaders } from '../../src/api/client';
import { FileMissingError } from '../../src/services/FileMissingError';
import { blobStore } from './blobStore';
import { fetchBlob } from './fetchBlob';

async function storeFile({ accountId, fileName, sourceUri }) {
  const blob = await fetchBlob(sourceUri);
  await blobStore.writeBlob([accountId, fileName], blob);
  return { bytes: blob.size };
}

async function getFileUri({ accountId, fileName }) {
  const blob = await blobStore.readBlob([accountId, fileName]);
  return blob ? URL.createObjectURL(blob) : null;
}

async function listFileNames(accountId) {
  const keys = await blobStore.listKeys();
  return keys.filter(([ownerId]) => ownerId === accountId).map(([, fileName]) => fileName);
}

function deleteFile({ accountId, fileName }) {
  return blobStore.deleteBlob([accountId, fileName]);
}

async function uploadFile({ url, token, accountId, fileName, fields, onProgress, signal }) {
  const file = await blobStore.readBlob([accountId, fileName]);
  if (!file) {
    throw new FileMissingError(fileName);
  }
  const form = { ...fields, file };
  const response = await axios.postForm(url, form, {
    adapter: 'xhr',
    headers: buildAuthHeaders(token),
    responseType: 'text',
    validateStatus: null,
    signal,
    onUploadProgress: ({ progress }) => onProgress?.(progress),
  });
  return { status: response.status, body: response.data };
}

async function deleteAccountFiles(accountId) {
  const fileNames = await listFileNames(accountId);
  await Promise.all(fileNames.map((fileName) => deleteFile({ accountId, fileName })));
}

export const browserMediaFiles = {
  storeFile,
  getFileUri,
  listFileNames,
  deleteFile,
  uploadFile,
  deleteAccountFiles,
  // expo-image has no cache of its own in a browser.
  clearCaches: async () => {},
  evictImages: async () => {},
};
