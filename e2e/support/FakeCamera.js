import fs from 'node:fs/promises';
import QRCode from 'qrcode';

const FRAME_SIZE = { width: 720, height: 960 };

/**
 * Writes the frame that Chromium's fake camera shows. Chromium reads the file each time a page
 * opens the camera, so a test sets the frame before it opens a camera screen.
 */
export class FakeCamera {
  constructor(browser, framePath) {
    this.browser = browser;
    this.framePath = framePath;
  }

  async showImage(imageBuffer) {
    const source = `data:image/png;base64,${imageBuffer.toString('base64')}`;
    await this.renderFrame(`<img src="${source}" style="max-width: 90vw; max-height: 90vh">`);
  }

  async showQrCode(payload) {
    await this.showImage(await QRCode.toBuffer(payload, { scale: 6 }));
  }

  showAreaCode({ qrToken }) {
    return this.showQrCode(`hospitalissue://area/${qrToken}`);
  }

  async renderFrame(html) {
    const page = await this.browser.newPage({ viewport: FRAME_SIZE });
    await page.setContent(
      `<body style="margin: 0; height: 100vh; display: grid; place-items: center; background: #475569">${html}</body>`,
    );
    // An open camera has the previous file memory-mapped, so it is replaced, not overwritten.
    await fs.rm(this.framePath, { force: true });
    // A single JPEG is a valid Motion JPEG stream.
    await page.screenshot({ path: this.framePath, type: 'jpeg', quality: 90 });
    await page.close();
  }
}
