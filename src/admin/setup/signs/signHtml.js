import escapeHtml from 'escape-html';
import QRCode from 'qrcode';

import { countCharacters } from '../../../api/formSchemas';
import { AREA_CODE_ERROR_CORRECTION } from './signContent';
import { CATEGORY_TILES_SVG, LOGO_SVG } from './signIcons';
import { SIGN_STYLES } from './signStyles';

const QUIET_ZONE_MODULES = 4;
const LARGE_NAME_MAX_LENGTH = 24;
const LARGE_LOCATION_MAX_LENGTH = 48;
const SIGNS_PER_BATCH = 5;

function buildQrSvg(text, options) {
  return QRCode.toString(text, { type: 'svg', margin: QUIET_ZONE_MODULES, ...options });
}

async function buildDownloadHtml({ downloadUrl, downloadTitle }) {
  if (!downloadUrl) {
    return '';
  }
  return `<div class="download">${await buildQrSvg(downloadUrl)}${escapeHtml(downloadTitle)}</div>`;
}

async function buildPageHtml(sign, downloadHtml) {
  const codeSvg = await buildQrSvg(sign.payload, {
    errorCorrectionLevel: AREA_CODE_ERROR_CORRECTION,
  });
  const hasLongText =
    countCharacters(sign.areaName) > LARGE_NAME_MAX_LENGTH ||
    countCharacters(sign.location) > LARGE_LOCATION_MAX_LENGTH;

  return `<section class="page"><div class="sign">
    <header>
      <div class="brand">${LOGO_SVG}${escapeHtml(sign.appName)}</div>
      <h1>${escapeHtml(sign.headline)}</h1>
      <p>${escapeHtml(sign.instruction)}</p>
    </header>
    <div class="area-code">${codeSvg}</div>
    <div class="${hasLongText ? 'area compact' : 'area'}">
      <h2>${escapeHtml(sign.areaName)}</h2>
      <p>${escapeHtml(sign.location)}</p>
    </div>
    <footer>
      <div class="notes">
        <div class="categories">${CATEGORY_TILES_SVG}</div>
        ${escapeHtml(sign.warning)}
      </div>
      ${downloadHtml}
    </footer>
  </div></section>`;
}

function yieldToEventLoop() {
  return new Promise((resolve) => setTimeout(resolve));
}

/**
 * Returns a document with one page for each of `signs`: one or more results of `getSignContent`
 * for the same account. Between batches it calls `onProgress(builtCount)` and lets the UI render.
 * Resolves to null once `signal` is aborted.
 */
export async function buildSignsHtml(signs, { language, onProgress, signal }) {
  const downloadHtml = await buildDownloadHtml(signs[0]);
  const pages = [];

  while (pages.length < signs.length) {
    const batch = signs.slice(pages.length, pages.length + SIGNS_PER_BATCH);
    pages.push(...(await Promise.all(batch.map((sign) => buildPageHtml(sign, downloadHtml)))));
    onProgress?.(pages.length);
    await yieldToEventLoop();
    if (signal?.aborted) {
      return null;
    }
  }

  return `<!DOCTYPE html>
<html lang="${escapeHtml(language)}">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <style>${SIGN_STYLES}</style>
  </head>
  <body>${pages.join('')}</body>
</html>`;
}
