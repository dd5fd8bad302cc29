import { buffer } from 'node:stream/consumers';
import { setImmediate } from 'node:timers/promises';
import { type LabelJobInput, LABELS_PER_SHEET } from '@reagentry/domain';
import { correction, generate as generateQrCode } from 'lean-qr';
import PDFDocument from 'pdfkit';
import {
  type PrintableText,
  SERIAL_FONT_PATH,
  TEXT_FONT_PATH,
  toPrintableText,
} from './label-fonts';
import { getLabelBounds, type Rectangle, SHEET_LAYOUTS } from './sheet-layouts';

// Lengths are in points. At 1/30 in, a module is a whole number of dots at 150, 300 and 600 dpi.
const MODULE_SIZE = 2.4;
const QUIET_ZONE = 4 * MODULE_SIZE;
const TEXT_MARGIN = 8;
const LINE_GAP = 2;
const FONT_SIZES = { serial: 13, name: 8, details: 7 };
const MAX_NAME_HEIGHT_RATIO = 0.45;

/** A blank label has only a serial. */
export interface LabelContent {
  serial: string;
  name: string | null;
  details: string;
}

interface TextBlock extends PrintableText {
  fontSize: number;
  /** Defaults to one line. */
  maxHeight?: number;
}

/** Draws the symbol at the left of `bounds`, and returns the width taken with its quiet zone. */
function drawQrCode(document: PDFKit.PDFDocument, text: string, bounds: Rectangle): number {
  // Level Q restores a quarter of a stained symbol, and still fits a serial in 21 modules.
  const symbol = generateQrCode(text, { minCorrectionLevel: correction.Q });
  const symbolSize = symbol.size * MODULE_SIZE;

  document
    .save()
    .translate(bounds.x + QUIET_ZONE, bounds.y + (bounds.height - symbolSize) / 2)
    .scale(MODULE_SIZE);
  for (let y = 0; y < symbol.size; y++) {
    for (let x = 0; x < symbol.size; x++) {
      if (symbol.get(x, y)) document.rect(x, y, 1, 1);
    }
  }
  document.fill().restore();
  return symbolSize + 2 * QUIET_ZONE;
}

/** Draws `blocks` one below the other, centered vertically. Overflow ends in an ellipsis. */
function drawTextBlocks(
  document: PDFKit.PDFDocument,
  blocks: TextBlock[],
  bounds: Rectangle,
): void {
  const { x, width } = bounds;
  const measuredBlocks = blocks.map((block) => {
    document.font(block.fontPath).fontSize(block.fontSize);
    const lineHeight = document.currentLineHeight(true);
    const maxLineCount = Math.floor((block.maxHeight ?? lineHeight) / lineHeight);
    const fullHeight = document.heightOfString(block.text, { width });
    return { ...block, height: Math.min(fullHeight, maxLineCount * lineHeight) + LINE_GAP };
  });
  const totalHeight = measuredBlocks.reduce((sum, { height }) => sum + height, -LINE_GAP);

  let y = bounds.y + (bounds.height - totalHeight) / 2;
  for (const { text, fontPath, fontSize, height } of measuredBlocks) {
    document.font(fontPath).fontSize(fontSize).text(text, x, y, { width, height, ellipsis: true });
    y += height;
  }
}

function drawLabel(document: PDFKit.PDFDocument, label: LabelContent, bounds: Rectangle): void {
  const codeWidth = drawQrCode(document, label.serial, bounds);
  const maxNameHeight = bounds.height * MAX_NAME_HEIGHT_RATIO;
  const blocks: TextBlock[] = [
    { text: label.serial, fontPath: SERIAL_FONT_PATH, fontSize: FONT_SIZES.serial },
    { ...toPrintableText(label.name ?? ''), fontSize: FONT_SIZES.name, maxHeight: maxNameHeight },
    { ...toPrintableText(label.details), fontSize: FONT_SIZES.details },
  ];
  drawTextBlocks(
    document,
    blocks.filter(({ text }) => text),
    { ...bounds, x: bounds.x + codeWidth, width: bounds.width - codeWidth - TEXT_MARGIN },
  );
}

export async function renderLabelPdf(
  labels: LabelContent[],
  { template, startPosition }: Pick<LabelJobInput, 'template' | 'startPosition'>,
): Promise<Buffer> {
  const document = new PDFDocument({
    size: SHEET_LAYOUTS[template].paperSize,
    margin: 0,
    font: TEXT_FONT_PATH,
    info: { Title: 'Reagentry labels' },
  });
  for (const [index, label] of labels.entries()) {
    const labelIndex = startPosition - 1 + index;
    if (index > 0 && labelIndex % LABELS_PER_SHEET[template] === 0) document.addPage();
    drawLabel(document, label, getLabelBounds(template, labelIndex));
    // Yields to the event loop, so that the server keeps answering scans during a large job.
    await setImmediate();
  }
  document.end();
  return buffer(document);
}
