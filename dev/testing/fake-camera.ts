import { fileURLToPath } from 'node:url';
import type { Page } from '@playwright/test';
import { type BarcodeSpec, renderBarcode } from '../server/barcode-image';

declare const window: { showPictures(dataUrls: string[]): Promise<void> };

/** Replaces a page's camera with pictures, which the app's real decoder then reads. */
export class FakeCamera {
  private constructor(private readonly page: Page) {}

  /** Call before the page loads the app. */
  static async install(page: Page): Promise<FakeCamera> {
    await page.addInitScript({
      path: fileURLToPath(new URL('fake-camera.browser.js', import.meta.url)),
    });
    return new FakeCamera(page);
  }

  /** Holds the barcodes in view until something else is shown. */
  async showBarcodes(...barcodes: BarcodeSpec[]): Promise<void> {
    await this.showPictures(...(await Promise.all(barcodes.map(renderBarcode))));
  }

  async showSerial(serial: string): Promise<void> {
    await this.showBarcodes({ format: 'qrcode', text: serial });
  }

  /** Takes PNG, JPEG or WebP files; Chromium detects the type from the bytes. */
  async showPictures(...pictures: Buffer[]): Promise<void> {
    const dataUrls = pictures.map((bytes) => `data:image/png;base64,${bytes.toString('base64')}`);
    await this.page.evaluate((urls) => window.showPictures(urls), dataUrls);
  }

  async clearView(): Promise<void> {
    await this.showPictures();
  }
}
