import { buffer } from 'node:stream/consumers';
import PDFDocument from 'pdfkit';
import { renderSampleSheet } from '../stand-ins/server/sds/render-sheet';
import type { SampleSheet } from '../stand-ins/server/sds/sheet-sections';

/** A product for which the sample source has three sheets. */
export const ACETONE = {
  name: 'Acetone',
  manufacturer: 'Halvern Scientific',
  partNumber: 'HS-1040',
};

const CERTIFICATE_TEXT = `Certificate of Analysis
Company: ${ACETONE.manufacturer}
Product name: ${ACETONE.name}
Product number: ${ACETONE.partNumber}
${'The lot was tested by the laboratory and it is within all of the limits. '.repeat(10)}`;

function finishPdf(pdf: PDFKit.PDFDocument): Promise<Buffer> {
  pdf.end();
  return buffer(pdf);
}

export function renderAcetoneSheet(overrides: Partial<SampleSheet> = {}): Promise<Buffer> {
  return renderSampleSheet({ ...ACETONE, revisionDate: '2024-09-23', ...overrides });
}

/** A PDF without text, like a scan. */
export function renderScannedSheet(): Promise<Buffer> {
  return finishPdf(new PDFDocument().rect(50, 50, 400, 600).fill('gray'));
}

/** A document that names `ACETONE` but is not an SDS. */
export function renderCertificate(): Promise<Buffer> {
  return finishPdf(new PDFDocument().text(CERTIFICATE_TEXT));
}
