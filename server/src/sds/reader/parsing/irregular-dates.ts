import { foldText } from '@reagentry/domain';
import {
  findCellInColumn,
  joinCells,
  type TextCell,
  type TextLine,
  type TextPage,
} from '../sheet-text';
import { DATE_LABELS, type DateRole } from '../vocabulary/date-words';
import { createLabelClassifier, findSheetDates, type SheetDate } from './date-roles';
import { findDates } from './dates';

/** Replacements that turn an irregular date into one that `findDates` accepts. */
const DATE_RESPELLINGS: [RegExp, string][] = [
  // Jan21/14
  [/(?<!\d[ ./-]?)\b([a-z]{3,9})[ ./-]{0,2}(\d{1,2})(?:[ /-]|, ?'?)(\d{2})$/i, '$2 $1 $3'],
  // 06/23-2009, 23 06 2009. In "2 06/2009", the first number is a version.
  [/(?<=^|: ?|ed |date )(\d{1,2})(?:[/-](\d{1,2})[/-]| (\d{2}) )(\d{4})$/i, '$1/$2$3/$4'],
  // 20090623
  [/(?<=^|: ?)(20\d{2})(\d{2})(\d{2})$/, '$1-$2-$3'],
  // Decem ber 23, 2015
  [/(?<=\p{L}) (?=\p{Ll}{1,5}[ ,-]+\d)/u, ''],
  // 0 6/23/20 09
  [/(?<=\d) (?=\d)/g, ''],
];
/** A label and the beginning of its date. The number after "Revision" or "Page" is no day. */
const UNFINISHED_DATE =
  /(?:date|datum|fecha|prepared|revised|issued|\b(?:on|am|vom|le))[ :.]+[^ :]+(?: [^ :]+)?$/i;
const ABBREVIATED_REVISION = /\brev[ .:]*$/;
const DATE_ENDING = /^.{0,15}\b(?:19|20)\d{2}$/;

const classifyLabel = createLabelClassifier(DATE_LABELS);

function hasDate(text: string): boolean {
  return findDates(foldText(text)).length > 0;
}

/** Returns the text of `cell` followed by each text beside or below it that may end its date. */
function listCompletions(cell: TextCell, line: TextLine, nextLine: TextLine | undefined): string[] {
  const endIndex = line.indexOf(cell) + 1;
  if (!UNFINISHED_DATE.test(joinCells(line.slice(Math.max(endIndex - 3, 0), endIndex)))) return [];
  return [
    ...[1, 2].map((cellCount) => joinCells(line.slice(endIndex, endIndex + cellCount))),
    findCellInColumn(nextLine, cell)?.text ?? '',
  ]
    .filter((ending) => DATE_ENDING.test(ending) && !hasDate(ending))
    .map((ending) => `${cell.text} ${ending}`);
}

function repairDate(cell: TextCell, line: TextLine, nextLine: TextLine | undefined): TextCell {
  const respellings = /\d$/.test(cell.text)
    ? DATE_RESPELLINGS.map(([pattern, replacement]) => cell.text.replace(pattern, replacement))
    : [];
  const text = [...respellings, ...listCompletions(cell, line, nextLine)].find(
    (candidate) => candidate !== cell.text && hasDate(candidate),
  );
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
  // The label of a date that is alone on its line may be in another column.
  const lineAbove = line.length === 1 && startIndex === 0 ? page[page.indexOf(line) - 1] : [];
  const roles = [
    label,
    joinCells(lineAbove ?? []),
    `${textAbove} ${label}`,
    `${label} ${textBelow}`,
  ]
    .filter((text) => !hasDate(text) && !/:.*\p{L}/u.test(text))
    .map(classifyLabel);
  return roles.find(Boolean) ?? 'unlabelled';
}

function correctRole(date: SheetDate, page: TextPage): DateRole {
  if (date.role === 'unlabelled') return findScatteredRole(date, page);
  const label = foldText(date.cell.text).slice(0, date.startIndex);
  return date.role === 'issue' && ABBREVIATED_REVISION.test(label) ? 'revision' : date.role;
}

/**
 * Returns the dates of `findSheetDates`, and those with an irregular format or label. These rules
 * are separate because the fingerprint depends on `findSheetDates`.
 */
export function findAllDates(pages: TextPage[]): SheetDate[] {
  return pages.flatMap((page) => {
    const repairedPage = page.map((line, lineIndex) =>
      line.map((cell) => repairDate(cell, line, page[lineIndex + 1])),
    );
    const dates = findSheetDates([repairedPage]).map((date) => ({
      ...date,
      role: correctRole(date, repairedPage),
      line: page[repairedPage.indexOf(date.line)] ?? date.line,
    }));
    // Without a label, a repaired date is more likely a code.
    return dates.filter(({ role, cell, line }) => role !== 'unlabelled' || line.includes(cell));
  });
}
