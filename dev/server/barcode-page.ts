import escapeHtml from 'escape-html';
import type { FastifyInstance } from 'fastify';
import { type BarcodeSpec, renderBarcode } from './barcode-image';
import { DEMO_SERIALS } from './demo-data';
import { renderHtmlPage } from './html-page';

export const KNOWN_UPC = '899871100106';
export const UNKNOWN_UPC = '899871199995';

const DEMO_BARCODES: (BarcodeSpec & { caption: string })[] = [
  { caption: 'Acetone (UPC-A)', format: 'upca', text: KNOWN_UPC },
  {
    caption: 'The same acetone, with lot and expiry (GS1 DataMatrix)',
    format: 'gs1datamatrix',
    text: `(01)00${KNOWN_UPC}(17)301231(10)A2417`,
  },
  { caption: 'Sodium chloride (EAN-13)', format: 'ean13', text: '4699872100701' },
  { caption: 'Toluene (GS1-128)', format: 'gs1-128', text: '(01)00899871100502(10)T88' },
  { caption: 'An unknown product (UPC-A)', format: 'upca', text: UNKNOWN_UPC },
  { caption: 'An unknown product (Code 39)', format: 'code39', text: 'BUFFER-7' },
  ...DEMO_SERIALS.map((text) => ({
    caption: 'A container in the Flammables cabinet of Lab 204',
    format: 'qrcode',
    text,
  })),
  { caption: 'An unassigned serial', format: 'qrcode', text: 'ORG-NEW23456' },
];

/** Serves barcodes to point a camera at, at /dev/barcodes. */
export function registerBarcodePage(fastify: FastifyInstance): void {
  fastify.get('/dev/barcodes', async (_request, reply) => {
    const sections = DEMO_BARCODES.map(async (barcode) => {
      const image = (await renderBarcode(barcode)).toString('base64');
      return `<section><h2>${escapeHtml(barcode.caption)}</h2><p>${escapeHtml(barcode.text)}</p>
        <img alt="" src="data:image/png;base64,${image}"></section>`;
    });
    const page = renderHtmlPage('Demo barcodes', (await Promise.all(sections)).join(''));
    return reply.type('text/html').send(page);
  });
}
