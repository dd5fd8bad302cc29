import { foldText } from '@reagentry/domain';
import {
  findCellInColumn,
  FOOTER_LINE_COUNT,
  HEADER_LINE_COUNT,
  type TextCell,
  type TextLine,
  type TextPage,
} from '../sheet-text';
import { DATE_LABELS, type DateLabels, type DateRole } from '../vocabulary/date-words';
import { compactText, compileSearchPattern, parsePhrases } from '../vocabulary/phrases';
import { findDates, type DateMatch } from './dates';

export interface SheetDate extends DateMatch {
  role: DateRole;
  /** The cell whose folded text `startIndex` and `endIndex` refer to. */
  cell: TextCell;
  line: TextLine;
  isInPageMargin: boolean;
}

/** Longer text before a date is a sentence, not a label. */
const MAX_LABEL_LETTERS = 60;

type LabelClassifier = (text: string) => DateRole | undefined;

/**
 * Numbers split a text into labels, of which the nearest with a keyword decides. That reads both
 * "Replaces version 4, revised:" and "Revision 5, date:".
 */
export function createLabelClassifier(dateLabels: DateLabels): LabelClassifier {
  const rolePatterns = Object.entries(dateLabels.keywords).map(([role, keywords]) => ({
    role: role as DateRole,
    pattern: compileSearchPattern(keywords),
  }));
  const shortIssueLabels = new Set(parsePhrases(dateLabels.shortIssueLabels));
  return (text) => {
    const labels = text.split(/\d+/).map(compactText).filter(Boolean).slice(-2).reverse();
    for (const label of labels) {
      if (label.length > MAX_LABEL_LETTERS) break;
      const role = rolePatterns.find(({ pattern }) => pattern.test(label))?.role;
      if (role) return role;
    }
    return shortIssueLabels.has(labels[0] ?? '') ? 'issue' : undefined;
  };
}

const classifyDateLabel = createLabelClassifier(DATE_LABELS);

function getTextAfterLastDate(text: string): string {
  const foldedText = foldText(text);
  return foldedText.slice(findDates(foldedText).at(-1)?.endIndex);
}

/** Looks for the label of a date in its own cell, then to its left, then above it. */
function findRole(
  textBefore: string,
  cell: TextCell,
  line: TextLine,
  linesAbove: TextLine[],
  classifyLabel: LabelClassifier,
): DateRole {
  const cellToLeft = line.findLast(({ x, text }) => x < cell.x && /[\p{L}\d]/u.test(text));
  const cellAbove = linesAbove.map((other) => findCellInColumn(other, cell)).findLast(Boolean);
  const labelTexts = /[a-z]{3}|\d/.test(textBefore)
    ? [textBefore]
    : [cellToLeft?.text, cellAbove?.text];
  const roles = labelTexts.map((text) => classifyLabel(getTextAfterLastDate(text ?? '')));
  return roles.find(Boolean) ?? 'unlabelled';
}

/** Returns every date in the document, in reading order, with the role that its label gives it. */
export function findSheetDates(
  pages: TextPage[],
  classifyLabel: LabelClassifier = classifyDateLabel,
): SheetDate[] {
  return pages.flatMap((page) =>
    page.flatMap((line, lineIndex) => {
      const isInPageMargin =
        lineIndex < HEADER_LINE_COUNT || lineIndex >= page.length - FOOTER_LINE_COUNT;
      const cellsWithDigits = line.filter(({ text }) => /\p{N}/u.test(text));
      return cellsWithDigits.flatMap((cell) => {
        const text = foldText(cell.text);
        return findDates(text).map((date) => {
          const linesAbove = page.slice(Math.max(lineIndex - 2, 0), lineIndex);
          const role = findRole(
            text.slice(0, date.startIndex),
            cell,
            line,
            linesAbove,
            classifyLabel,
          );
          return { ...date, role, cell, line, isInPageMargin };
        });
      });
    }),
  );
}
