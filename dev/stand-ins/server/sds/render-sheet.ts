import { buffer } from 'node:stream/consumers';
import PDFDocument from 'pdfkit';
import { buildSections, type SampleSheet, type SheetSection } from './sheet-sections';

// All lengths are PDF points on a US Letter page.
const MARGIN = 50;
const CONTENT_WIDTH = 512;
const LABEL_WIDTH = 160;
const HEADING_HEIGHT = 22;
const MIN_SECTION_HEIGHT = 150;
const BANNER_HEIGHT = 26;
const FOOTER_Y = 752;

const TEXT_COLOR = '#1B1B1B';
const ACCENT_COLOR = '#1F3A5F';
const SAMPLE_NOTICE = 'SAMPLE FOR DEMONSTRATION ONLY - NOT REAL SAFETY INFORMATION';

/** Renders a multi-page PDF. Equal input gives equal bytes. */
export function renderSampleSheet(sheet: SampleSheet): Promise<Buffer> {
  const pdf = new PDFDocument({
    size: 'LETTER',
    margins: { top: MARGIN, left: MARGIN, right: MARGIN, bottom: 0 },
    bufferPages: true,
    info: { Title: `Sample SDS: ${sheet.name}`, CreationDate: new Date(0) },
  });
  drawTitle(pdf, sheet);
  buildSections(sheet).forEach((section, index) => drawSection(pdf, section, index + 1));

  const pageCount = pdf.bufferedPageRange().count;
  for (let pageIndex = 0; pageIndex < pageCount; pageIndex++) {
    pdf.switchToPage(pageIndex);
    drawPageMargins(pdf, `Page ${pageIndex + 1} of ${pageCount}`);
  }
  pdf.end();
  return buffer(pdf);
}

function drawTitle(pdf: PDFKit.PDFDocument, sheet: SampleSheet): void {
  pdf.font('Helvetica-Bold').fontSize(24).fillColor(ACCENT_COLOR).text('Safety Data Sheet');
  pdf.font('Helvetica').fontSize(11).fillColor(TEXT_COLOR).moveDown(0.3);
  if (sheet.revisionDate) pdf.text(`Revision date: ${sheet.revisionDate}`);
  if (sheet.printDate) pdf.text(`Print date: ${sheet.printDate}`);
}

function drawSection(pdf: PDFKit.PDFDocument, section: SheetSection, sectionNumber: number): void {
  pdf.moveDown();
  if (pdf.y + MIN_SECTION_HEIGHT > FOOTER_Y) pdf.addPage();
  const headingY = pdf.y;
  pdf.rect(MARGIN, headingY, CONTENT_WIDTH, HEADING_HEIGHT).fill(ACCENT_COLOR);
  pdf.font('Helvetica-Bold').fontSize(12).fillColor('white');
  pdf.text(`SECTION ${sectionNumber}: ${section.title}`, MARGIN + 8, headingY + 6);
  pdf.fontSize(11).fillColor(TEXT_COLOR).moveDown();

  for (const [label, value] of Object.entries(section.fields)) {
    const rowY = pdf.y;
    pdf.font('Helvetica-Bold').text(`${label}:`, MARGIN, rowY);
    pdf.font('Helvetica').text(value, MARGIN + LABEL_WIDTH, rowY);
    pdf.moveDown(0.5);
  }
}

function drawPageMargins(pdf: PDFKit.PDFDocument, footer: string): void {
  const centered = { width: CONTENT_WIDTH, align: 'center' } as const;
  pdf.rect(0, 0, pdf.page.width, BANNER_HEIGHT).fill('#FBEDCB');
  pdf.font('Helvetica-Bold').fontSize(10).fillColor('#7A5000');
  pdf.text(SAMPLE_NOTICE, MARGIN, 9, centered);
  pdf.font('Helvetica').fontSize(9).fillColor(TEXT_COLOR).text(footer, MARGIN, FOOTER_Y, centered);
}
