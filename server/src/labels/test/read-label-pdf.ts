import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { createCanvas } from '@napi-rs/canvas';
import { getDocument, type PDFPageProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';

const DOTS_PER_INCH = 150;
const MILLIMETERS_PER_DOT = 25.4 / DOTS_PER_INCH;

const wasmPath = createRequire(import.meta.url).resolve('zxing-wasm/reader/zxing_reader.wasm');
prepareZXingModule({ overrides: { wasmBinary: new Uint8Array(readFileSync(wasmPath)).buffer } });

async function readPage(page: PDFPageProxy) {
  const viewport = page.getViewport({ scale: DOTS_PER_INCH / 72 });
  const canvas = createCanvas(viewport.width, viewport.height);
  await page.render({ canvas, viewport }).promise;
  const image = canvas.getContext('2d').getImageData(0, 0, canvas.width, canvas.height);
  const results = await readBarcodes(image, { formats: ['QRCode'] });
  const { items } = await page.getTextContent();
  return {
    /** Each code's text, and its center in millimeters from the page's top left corner. */
    codes: results.map(({ text, position: { topLeft, bottomRight } }) => ({
      text,
      x: ((topLeft.x + bottomRight.x) / 2) * MILLIMETERS_PER_DOT,
      y: ((topLeft.y + bottomRight.y) / 2) * MILLIMETERS_PER_DOT,
    })),
    textLines: items.flatMap((item) => ('str' in item && item.str.trim() ? [item.str] : [])),
  };
}

/** Renders each page at 150 dpi, and returns its decoded QR codes and its printed text. */
export async function readLabelPdf(content: Buffer) {
  const document = await getDocument({ data: new Uint8Array(content) }).promise;
  const pages = [];
  for (let pageNumber = 1; pageNumber <= document.numPages; pageNumber++) {
    pages.push(await readPage(await document.getPage(pageNumber)));
  }
  await document.destroy();
  return pages;
}
