import { foldText } from '@reagentry/domain';
import { findCellInColumn, joinCells, type TextCell, type TextPage } from '../sheet-text';
import { DATE_LABELS, type DateRole } from '../vocabulary/date-words';
import { createLabelClassifier, findSheetDates, type SheetDate } from './date-roles';
import { findDates } from './dates';

/** Replacements that turn an irregular date into one that `findDates` accepts. */
const DATE_RESPELLINGS: [RegExp, string][] = [
  // Jan21/14
  [/(?<!\d[ ./-]?)\b([a-z]{3,9})[ ./-]{0,2}(\d{1,2})(?:[/-]|, ?'?)(\d{2})$/i, '$2 $1 $3'],
  // 06/23-2009, 23 06 2009
  [/(?<![\d./-])(\d{1,2})[ ./-]{1,2}(\d{1,2})[ ,./-]{1,2}((?:19|20)\d{2})$/, '$1/$2/$3'],
  // 20090623
  [/(?<=^|: ?)(20\d{2})(\d{2})(\d{2})$/, '$1-$2-$3'],
  // 0 6/23/20 09
  [/(?<=\d) (?=\d)/g, ''],
];
const MAX_DATE_CELL_LENGTH = 60;
/** The rest of a date whose beginning is in another cell. */
const DATE_ENDING = /^.{0,15}\b(?:19|20)\d{2}$/;

const classifyLabel = createLabelClassifier(DATE_LABELS);

function hasDate(text: string): boolean {
  return findDates(foldText(text)).length > 0;
}

/** Returns `cell` with its date respelled, or completed from the cells beside or below it. */
function repairDate(cell: TextCell, [line = [], nextLine]: TextPage): TextCell {
  if (cell.text.length > MAX_DATE_CELL_LENGTH) return cell;
  const endings = [
    joinCells(line.filter(({ x }) => x > cell.x)),
    findCellInColumn(nextLine, cell)?.text ?? '',
  ].filter((ending) => DATE_ENDING.test(ending) && !hasDate(ending));
  const text = [
    ...DATE_RESPELLINGS.map(([pattern, replacement]) => cell.text.replace(pattern, replacement)),
    ...endings.map((ending) => `${cell.text} ${ending}`),
  ].find((candidate) => candidate !== cell.text && hasDate(candidate));
  return text && !hasDate(cell.text) ? { ...cell, text } : cell;
}

/** Looks for a label that is spread over several cells, or wraps around the line of `date`. */
function findScatteredRole({ cell, line, startIndex }: SheetDate, page: TextPage): DateRole {
  const cellsToLeft = line.filter(({ x }) => x < cell.x).slice(-2);
  const label = `${joinCells(cellsToLeft)} ${foldText(cell.text).slice(0, startIndex)}`;
  const [textAbove = '', textBelow = ''] = [-1, 1].map(
    (offset) =>
      findCellInColumn(page[page.indexOf(line) + offset], cellsToLeft.at(-1) ?? cell)?.text,
  );
  const roles = [label, `${textAbove} ${label}`, `${label} ${textBelow}`]
    .filter((text) => !hasDate(text) && !/:.*\p{L}/u.test(text))
    .map(classifyLabel);
  return roles.find(Boolean) ?? 'unlabelled';
}

/**
 * Returns the dates of `findSheetDates`, and those with an irregular format or label. These rules
 * are separate because the fingerprint depends on `findSheetDates`.
 */
export function findAllDates(pages: TextPage[]): SheetDate[] {
  return pages.flatMap((page) => {
    const repairedPage = page.map((line, lineIndex) =>
      line.map((cell) => repairDate(cell, page.slice(lineIndex, lineIndex + 2))),
    );
    return findSheetDates([repairedPage]).map((date) => ({
      ...date,
      role: date.role === 'unlabelled' ? findScatteredRole(date, repairedPage) : date.role,
      line: page[repairedPage.indexOf(date.line)] ?? date.line,
    }));
  });
}
