import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { captureRef } from 'react-native-view-shot';

import { buildAuthHeaders } from '../api/client';
import { deleteIfExists, prepareShareFile } from './temporaryFiles';

const A4_POINTS = { width: 595, height: 842 };
// Android's web view otherwise applies the phone's font scale to the printed page.
const PRINT_TEXT_ZOOM = 100;
const PRINT_CANCELLED_CODE = 'ERR_PRINT_INCOMPLETE';

/** Resolves to null if the picker is cancelled. `bytes` is null if `size` exceeds `maxBytes`. */
async function pickCsvFile({ maxBytes }) {
  // File providers disagree on the MIME type of CSV, and the server judges by content.
  const result = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
  if (result.canceled) {
    return null;
  }
  const { name, uri } = result.assets[0];
  const cachedCopy = new File(uri);
  const { size } = cachedCopy;
  const bytes = size > maxBytes ? null : await cachedCopy.bytes();
  deleteIfExists(cachedCopy);
  return { name, size, bytes };
}

async function shareTextFile({ fileName, mimeType, text }) {
  const file = prepareShareFile(fileName);
  file.write(text);
  await shareAsync(file.uri, { mimeType });
}

async function shareViewImage({ viewRef, fileName }) {
  const base64 = await captureRef(viewRef, { format: 'png', result: 'base64' });
  const file = prepareShareFile(fileName);
  file.write(base64, { encoding: 'base64' });
  await shareAsync(file.uri, { mimeType: 'image/png' });
}

async function printHtml({ html }) {
  try {
    await printAsync({ html, ...A4_POINTS, textZoom: PRINT_TEXT_ZOOM });
  } catch (error) {
    if (error.code !== PRINT_CANCELLED_CODE) {
      throw error;
    }
  }
}

/** `width` and `height` are the page size in points. */
async function sharePdf({ html, fileName, width = A4_POINTS.width, height = A4_POINTS.height }) {
  const { uri } = await printToFileAsync({ html, width, height, textZoom: PRINT_TEXT_ZOOM });
  const file = prepareShareFile(fileName);
  await new File(uri).move(file);
  await shareAsync(file.uri, { mimeType: 'application/pdf' });
}

export function createDocuments({ tokenStore }) {
  /** Rejects on a network error and on a status other than 2xx. */
  async function shareDownload({ url, fileName, mimeType }) {
    const headers = buildAuthHeaders(await tokenStore.readToken());
    const file = await File.downloadFileAsync(url, prepareShareFile(fileName), { headers });
    await shareAsync(file.uri, { mimeType });
  }

  return { pickCsvFile, shareTextFile, shareDownload, shareViewImage, printHtml, sharePdf };
}
