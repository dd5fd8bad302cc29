import { createHash } from 'node:crypto';
import { foldText } from '@reagentry/domain';
import type { TextPage } from '../sheet-text';
import { FINGERPRINT_DATE_LABELS } from '../vocabulary/date-words';
import { createLabelClassifier, findSheetDates, type SheetDate } from './date-roles';

const classifyLabel = createLabelClassifier(FINGERPRINT_DATE_LABELS);

/**
 * Browsers and authoring tools also stamp the print date in a margin, without a label. Some call it
 * the date of issue, beside a separate revision date.
 */
function selectPrintDates(dates: SheetDate[]): SheetDate[] {
  const hasRevisionDate = dates.some(({ role }) => role === 'revision');
  return dates.filter(
    ({ role, isInPageMargin }) =>
      role === 'print' ||
      (role === 'unlabelled' && isInPageMargin) ||
      (role === 'issue' && hasRevisionDate),
  );
}

/**
 * Hashes the text without print dates and white space, so that reprints hash alike. A rejection may
 * outlive its document, so the result for a given text must never change.
 */
export function computeFingerprint(pages: TextPage[]): string {
  const dates = findSheetDates(pages, classifyLabel);
  const textsByCell = new Map(pages.flat(2).map((cell) => [cell, foldText(cell.text)]));
  // From right to left, so that each removal leaves the remaining indexes valid.
  for (const { cell, startIndex, endIndex } of selectPrintDates(dates).reverse()) {
    const text = textsByCell.get(cell) ?? '';
    textsByCell.set(cell, text.slice(0, startIndex) + text.slice(endIndex));
  }
  const content = [...textsByCell.values()].join('').replace(/\s/g, '');
  return createHash('sha256').update(content).digest('hex');
}
