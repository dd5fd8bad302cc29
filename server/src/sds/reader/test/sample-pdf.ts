import { buffer } from 'node:stream/consumers';
import PDFDocument from 'pdfkit';
import { toPage } from './sample-text';

const LINE_HEIGHT = 14;

export interface PositionedText {
  text: string;
  x: number;
  y: number;
}

export function positionText(text: string): PositionedText[] {
  return toPage(text).flatMap((line, lineIndex) =>
    line.map((cell) => ({ ...cell, y: (lineIndex + 1) * LINE_HEIGHT })),
  );
}

export function drawText(document: PDFKit.PDFDocument, items: PositionedText[]) {
  document.font('Courier').fontSize(8);
  for (const { text, x, y } of items) document.text(text, x, y, { lineBreak: false });
}

export function renderPdf(
  draw: (document: PDFKit.PDFDocument) => unknown,
  options: PDFKit.PDFDocumentOptions = {},
) {
  const document = new PDFDocument({ margin: 0, ...options });
  draw(document);
  document.end();
  return buffer(document);
}
