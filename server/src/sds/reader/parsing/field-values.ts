import { LIMITS } from '@reagentry/domain';
import type { TextLine } from '../sheet-text';
import { SDS_TITLES } from '../vocabulary/document-kinds';
import type { FieldKind } from '../vocabulary/field-labels';
import { isFormText } from '../vocabulary/form-words';
import { compactText, compileSearchPattern } from '../vocabulary/phrases';
import { isCompanyName } from './companies';
import { ALIGNMENT_TOLERANCE } from './field-lines';
import { isEmptyValue, readRow, selectFields, type Field } from './fields';

/** A raised "TM" that joins its word, or the symbol of a font without a character map. */
const UNMAPPED_TRADEMARK = /(?<=\p{L}{4})TM\b|(?<=[\p{Ll}\d])[ÒÔ]/gu;
const TRADEMARK_NOTICE = /trade ?mark|marque déposée/i;
const MAX_NAME_ROWS = 3;
const MAX_LIST_ITEM_LENGTH = 50;
const MIN_EARLY_BREAK_COUNT = 2;
const MAX_VALUE_COUNT = 30;
const FULL_ROW_LENGTH = 70;
const UNFINISHED_ROW = /[,&+/-]$|\([^()]*$| (?:and|as|for|with|in|of)$/;
const SDS_TITLE = compileSearchPattern(SDS_TITLES);
/** A short row that cannot start anything: a concentration, a component or a lower-case word. */
export const NAME_ENDING = /^(?:\(?[\d.,]+ ?(?:%|[MN]\b).{0,20}|\(?Part [AB]\)?|\p{Ll}+)$/u;

function appendRow(name: string, rowText: string): string {
  const isHyphenatedWord = /\p{Ll}-$/u.test(name) && /^\p{Ll}/u.test(rowText);
  if (isHyphenatedWord) return name.slice(0, -1) + rowText;
  if (/\S-$/.test(name)) return name + rowText;
  // A row that had room for the next word did not wrap: a subtitle follows it.
  const isSubtitle =
    `${name} ${rowText.split(' ')[0]}`.length < rowText.length &&
    !UNFINISHED_ROW.test(name) &&
    !name.endsWith(':');
  return isSubtitle ? `${name} - ${rowText}` : `${name} ${rowText}`;
}

/** Tests whether the first word of `row` would have fitted after `previousRow`. */
function hasRoomFor([cell]: TextLine, previousRow: TextLine, columnEndX: number): boolean {
  if (!cell) return true;
  const [firstWord = ''] = cell.text.split(' ');
  const wordWidth = ((cell.endX - cell.x) * (firstWord.length + 1)) / cell.text.length;
  return (previousRow.at(-1)?.endX ?? 0) + wordWidth < columnEndX;
}

/** Counts the rows that end although the next word would have fitted, as no wrapped row does. */
function countEarlyBreaks(texts: string[]): number {
  const maxLength = Math.max(...texts.map((text) => text.length));
  return texts
    .slice(1)
    .filter((text, index) => `${texts[index]} ${text.split(' ')[0]}`.length <= maxLength).length;
}

function hasCommonFirstWord(texts: string[]): boolean {
  const firstWord = texts[0]?.split(/[ ®™]/)[0] ?? '';
  return (
    texts.length > 1 && texts.every((text) => text.replace(/[®™]/, '').startsWith(`${firstWord} `))
  );
}

/** Joins the rows over which a name wraps. A truncated name could equal another product's. */
export function readName({ label, rows, columnEndX }: Field): string {
  const [firstRow = [], ...otherRows] = rows.slice(0, MAX_NAME_ROWS);
  let name = readRow(firstRow);
  if (isEmptyValue(name)) return name;
  for (const [index, row] of otherRows.entries()) {
    const rowX = row[0]?.x ?? 0;
    const text = readRow(row);
    const isUnderValue = rowX > label.x + ALIGNMENT_TOLERANCE && rowX < (firstRow[0]?.endX ?? 0);
    const isOverflow = index === 0 && !hasRoomFor(row, firstRow, columnEndX) && !isFormText(text);
    const isUnfinished = name.length > FULL_ROW_LENGTH || UNFINISHED_ROW.test(name);
    const isContinuation = isUnderValue || isUnfinished || isOverflow || NAME_ENDING.test(text);
    if (!isContinuation || text === name || isCompanyName(text)) break;
    if (SDS_TITLE.test(compactText(text)) || TRADEMARK_NOTICE.test(text)) break;
    name = appendRow(name, text);
  }
  return name;
}

/**
 * Returns the rows of a field that lists one product in each, as their common first word or their
 * breaks show. A first row such as "Part A:" applies to all.
 */
export function readListRows({ label, rows }: Field): string[] {
  const texts = rows.map(readRow).filter((text, index) => index === 0 || !isCompanyName(text));
  const [firstText = '', ...otherTexts] = texts;
  const hasMarker = firstText.endsWith(':');
  const items = hasMarker ? otherTexts : texts;
  const valueX = rows[0]?.[0]?.x ?? 0;
  const isLongList =
    items.length > MAX_NAME_ROWS &&
    rows.every(([cell]) => cell && cell.x > label.endX && Math.abs(cell.x - valueX) < 1) &&
    !items.some((item) => item.length > MAX_LIST_ITEM_LENGTH || NAME_ENDING.test(item)) &&
    countEarlyBreaks(items) >= MIN_EARLY_BREAK_COUNT;
  const isWrapped = items.some((item) => UNFINISHED_ROW.test(item));
  if (isWrapped || !(isLongList || hasCommonFirstWord(items))) return [];
  return hasMarker ? items.map((item) => `${item} ${firstText.slice(0, -1)}`) : items;
}

/** Returns the distinct, non-empty `names`, within the limits on length and count. */
export function cleanNames(names: string[]): string[] {
  const trimmedNames = names.map((name) =>
    [...name.replace(UNMAPPED_TRADEMARK, '™').trim()].slice(0, LIMITS.nameLength).join(''),
  );
  return [...new Set(trimmedNames)].filter((name) => !isEmptyValue(name)).slice(0, MAX_VALUE_COUNT);
}

/** Returns the texts of the fields of the given `kinds`. */
export function readValues(fields: Field[], kinds: FieldKind[]): string[] {
  const values = selectFields(fields, kinds).map(({ rows }) =>
    rows.slice(0, MAX_NAME_ROWS).map(readRow).join(' '),
  );
  return cleanNames(values);
}
