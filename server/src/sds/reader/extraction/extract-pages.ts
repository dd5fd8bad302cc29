import { LIMITS } from '@reagentry/domain';
import { getResolvedPDFJS } from 'unpdf';
import type { PDFPageProxy } from 'unpdf/pdfjs';
import { SheetReadError } from '../sheet-read-error';
import type { TextPage } from '../sheet-text';
import { layoutPage, type TextRun } from './layout-page';

type Matrix = [number, number, number, number, number, number];

const { getDocument, Util, VerbosityLevel } = await getResolvedPDFJS();

async function extractPage(page: PDFPageProxy): Promise<TextPage> {
  const { items } = await page.getTextContent();
  const viewport = page.getViewport({ scale: 1 });
  const runsByAngle = new Map<number, TextRun[]>();
  for (const item of items) {
    if (!('str' in item)) continue;
    const [a, b, c, d, x, y] = Util.transform(viewport.transform, item.transform) as Matrix;
    const angle = Math.round(Math.atan2(b, a) * 1000) / 1000;
    const runs = runsByAngle.get(angle) ?? [];
    runs.push({
      text: item.str,
      x: x * Math.cos(angle) + y * Math.sin(angle),
      baselineY: y * Math.cos(angle) - x * Math.sin(angle),
      width: item.width,
      fontSize: Math.hypot(c, d),
    });
    runsByAngle.set(angle, runs);
  }
  // Each writing direction is laid out separately, so that a watermark does not split a line.
  return [...runsByAngle.values()]
    .sort((first, second) => second.length - first.length)
    .flatMap(layoutPage);
}

/** Returns the positioned text of every page. Throws `SheetReadError` if `bytes` is unreadable. */
export async function extractPages(bytes: Uint8Array): Promise<TextPage[]> {
  const loadingTask = getDocument({
    // pdf.js detaches the array that it receives, and refuses a Buffer.
    data: new Uint8Array(bytes),
    isEvalSupported: false,
    disableFontFace: true,
    useSystemFonts: true,
    verbosity: VerbosityLevel.ERRORS,
  });
  try {
    const document = await loadingTask.promise;
    if (document.numPages > LIMITS.sheetPages) throw new SheetReadError('too_many_pages');
    const pages: TextPage[] = [];
    for (let pageNumber = 1; pageNumber <= document.numPages; pageNumber += 1) {
      pages.push(await extractPage(await document.getPage(pageNumber)));
    }
    return pages;
  } catch (error) {
    if (error instanceof SheetReadError) throw error;
    const isLocked = error instanceof Error && error.name === 'PasswordException';
    throw new SheetReadError(isLocked ? 'locked' : 'broken');
  } finally {
    await loadingTask.destroy();
  }
}
