import { createRequire } from 'node:module';
import { buffer } from 'node:stream/consumers';
import { setImmediate } from 'node:timers/promises';
import { type LabelJobInput, LABELS_PER_SHEET } from '@reagentry/domain';
import bwipjs from 'bwip-js/node';
import PDFDocument from 'pdfkit';
import { getLabelBounds, type Rectangle, SHEET_LAYOUTS } from './sheet-layouts';

// PDF's built-in fonts lack Greek, subscripts and most of Latin Extended.
const resolvePath = createRequire(import.meta.url).resolve;
const TEXT_FONT = resolvePath('dejavu-fonts-ttf/ttf/DejaVuSansCondensed.ttf');
const SERIAL_FONT = resolvePath('dejavu-fonts-ttf/ttf/DejaVuSansMono-Bold.ttf');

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

interface TextBlock {
  text: string;
  font: string;
  fontSize: number;
  /** Defaults to one line. */
  maxHeight?: number;
}

/** Draws the symbol at the left of `bounds`, and returns the width taken with its quiet zone. */
function drawQrCode(document: PDFKit.PDFDocument, text: string, bounds: Rectangle): number {
  // Level Q restores a quarter of a stained symbol, and still fits a serial in 21 modules.
  const [symbol] = bwipjs.raw('qrcode', text, 'eclevel=Q');
  if (!symbol || !('pixs' in symbol)) throw new Error(`No QR matrix for text=${text}`);
  const { pixs: modules, pixx: moduleCount } = symbol;
  const symbolSize = moduleCount * MODULE_SIZE;

  document
    .save()
    .translate(bounds.x + QUIET_ZONE, bounds.y + (bounds.height - symbolSize) / 2)
    .scale(MODULE_SIZE);
  modules.forEach((isDark, index) => {
    if (isDark) document.rect(index % moduleCount, Math.floor(index / moduleCount), 1, 1);
  });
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
    document.font(block.font).fontSize(block.fontSize);
    const lineHeight = document.currentLineHeight(true);
    const maxLineCount = Math.floor((block.maxHeight ?? lineHeight) / lineHeight);
    const fullHeight = document.heightOfString(block.text, { width });
    return { ...block, height: Math.min(fullHeight, maxLineCount * lineHeight) + LINE_GAP };
  });
  const totalHeight = measuredBlocks.reduce((sum, { height }) => sum + height, -LINE_GAP);

  let y = bounds.y + (bounds.height - totalHeight) / 2;
  for (const { text, font, fontSize, height } of measuredBlocks) {
    document.font(font).fontSize(fontSize).text(text, x, y, { width, height, ellipsis: true });
    y += height;
  }
}

/** A name imported from a spreadsheet cell can hold line breaks and tabs. */
function collapseWhitespace(text: string): string {
  return text.replace(/\s+/g, ' ');
}

function drawLabel(document: PDFKit.PDFDocument, label: LabelContent, bounds: Rectangle): void {
  const codeWidth = drawQrCode(document, label.serial, bounds);
  const maxNameHeight = bounds.height * MAX_NAME_HEIGHT_RATIO;
  const blocks: TextBlock[] = [
    { text: label.serial, font: SERIAL_FONT, fontSize: FONT_SIZES.serial },
    {
      text: collapseWhitespace(label.name ?? ''),
      font: TEXT_FONT,
      fontSize: FONT_SIZES.name,
      maxHeight: maxNameHeight,
    },
    { text: collapseWhitespace(label.details), font: TEXT_FONT, fontSize: FONT_SIZES.details },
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
    font: TEXT_FONT,
    info: { Title: 'Reagentry labels' },
  });
  for (const [index, label] of labels.entries()) {
    const labelIndex = startPosition - 1 + index;
    if (index > 0 && labelIndex % LABELS_PER_SHEET[template] === 0) document.addPage();
    drawLabel(document, label, getLabelBounds(template, labelIndex));
    // A large job takes seconds, during which the server must keep answering scans.
    await setImmediate();
  }
  document.end();
  return buffer(document);
}
