import { createHash } from 'node:crypto';
import { foldText } from '@reagentry/domain';
import type { TextPage } from '../sheetText';
import type { SheetDate } from './dateRoles';

/** Browsers and SDS authoring tools stamp the print date in a margin, without a label. */
function isPrintDate({ role, isInPageMargin }: SheetDate): boolean {
  return role === 'print' || (role === 'unlabelled' && isInPageMargin);
}

/** Hashes the text without print dates and white space, so that reprints hash alike. */
export function computeFingerprint(pages: TextPage[], dates: SheetDate[]): string {
  const textsByCell = new Map(pages.flat(2).map((cell) => [cell, foldText(cell.text)]));
  // From right to left, so that each removal leaves the remaining indexes valid.
  for (const { cell, startIndex, endIndex } of dates.filter(isPrintDate).reverse()) {
    const text = textsByCell.get(cell) ?? '';
    textsByCell.set(cell, text.slice(0, startIndex) + text.slice(endIndex));
  }
  const content = [...textsByCell.values()].join('').replace(/\s/g, '');
  return createHash('sha256').update(content).digest('hex');
}
