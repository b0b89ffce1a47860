import fs from 'node:fs';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';

// PDF units are 1/72 inch, so this renders at 144 dots per inch.
const RENDER_SCALE = 2;

// By default the decoder downloads its binary from a CDN.
prepareZXingModule({
  overrides: {
    wasmBinary: fs.readFileSync(require.resolve('zxing-wasm/reader/zxing_reader.wasm')),
  },
});

/** Returns the sorted texts of the QR codes in a PNG. */
export async function decodeQrCodes(imageBuffer) {
  const results = await readBarcodes(new Uint8Array(imageBuffer), { formats: ['QRCode'] });
  return results.map(({ text }) => text).sort();
}

export async function openPrintPage(browser, html) {
  const printPage = await browser.newPage();
  await printPage.setContent(html);
  return printPage;
}

/** Prints `html` on paper of `format`. `renderPage(pageNumber)` returns a PNG of one page. */
export async function printToPdf(browser, html, format = 'A4') {
  const printPage = await openPrintPage(browser, html);
  const data = new Uint8Array(await printPage.pdf({ format }));
  await printPage.close();
  const { getDocument } = await import('pdfjs-dist/legacy/build/pdf.mjs');
  const pdf = await getDocument({ data }).promise;

  async function renderPage(pageNumber) {
    const pdfPage = await pdf.getPage(pageNumber);
    const viewport = pdfPage.getViewport({ scale: RENDER_SCALE });
    const { canvas, context } = pdf.canvasFactory.create(viewport.width, viewport.height);
    await pdfPage.render({ canvasContext: context, viewport }).promise;
    return canvas.toBuffer('image/png');
  }

  return { pageCount: pdf.numPages, renderPage };
}

/** Returns the result of `decodeQrCodes` for each page of a `printToPdf` result. */
export async function decodePages({ pageCount, renderPage }) {
  const pageCodes = [];
  for (let pageNumber = 1; pageNumber <= pageCount; pageNumber += 1) {
    pageCodes.push(await decodeQrCodes(await renderPage(pageNumber)));
  }
  return pageCodes;
}
