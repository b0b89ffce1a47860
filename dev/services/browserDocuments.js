import { getDocumentAsync } from 'expo-document-picker';
import { captureRef } from 'react-native-view-shot';

import { buildAuthHeaders } from '../../src/api/client';
import { devControls } from './devControls';
import { fetchBlob } from './fetchBlob';

function saveBlob(blob, fileName) {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(blob);
  link.download = fileName;
  link.click();
}

/** Shares become downloads. Printed HTML is recorded in `devControls.printedDocuments`. */
export function createBrowserDocuments({ tokenStore }) {
  return {
    async pickCsvFile({ maxBytes }) {
      const result = await getDocumentAsync({ base64: false });
      if (result.canceled) {
        return null;
      }
      const { file } = result.assets[0];
      const bytes = file.size > maxBytes ? null : new Uint8Array(await file.arrayBuffer());
      return { name: file.name, size: file.size, bytes };
    },
    async shareTextFile({ fileName, mimeType, text }) {
      saveBlob(new Blob([text], { type: mimeType }), fileName);
    },
    async shareDownload({ url, fileName }) {
      const headers = buildAuthHeaders(await tokenStore.readToken());
      saveBlob(await fetchBlob(url, headers), fileName);
    },
    async shareViewImage({ viewRef, fileName }) {
      const dataUri = await captureRef(viewRef, { format: 'png', result: 'data-uri' });
      saveBlob(await fetchBlob(dataUri), fileName);
    },
    async printHtml({ html }) {
      devControls.printedDocuments.push({ html });
    },
    async sharePdf({ html, fileName }) {
      devControls.printedDocuments.push({ html, fileName });
      saveBlob(new Blob([html], { type: 'text/html' }), `${fileName}.html`);
    },
  };
}
