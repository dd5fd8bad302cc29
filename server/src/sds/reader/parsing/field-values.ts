import { LIMITS } from '@reagentry/domain';
import { joinCells, type TextLine } from '../sheet-text';
import { SDS_TITLES } from '../vocabulary/document-kinds';
import type { FieldKind } from '../vocabulary/field-labels';
import { compactText, compileSearchPattern } from '../vocabulary/phrases';
import { isCompanyName } from './companies';
import { ALIGNMENT_TOLERANCE, isEmptyValue, selectFields, type Field } from './fields';

/** In points. Text beyond a wider gap belongs to another column. */
const MAX_GAP_IN_NAME = 30;
const MAX_NAME_ROWS = 3;
const MAX_VALUE_COUNT = 30;
const FULL_ROW_LENGTH = 70;
const SDS_TITLE = compileSearchPattern(SDS_TITLES);
/** A short row that cannot start anything: a concentration, a component or a lower-case word. */
export const NAME_ENDING = /^(?:\(?[\d.,]+ ?(?:%|[MN]\b).{0,20}|\(?Part [AB]\)?|\p{Ll}+)$/u;

export function readRow(row: TextLine): string {
  const gapIndex = row.findIndex(
    ({ x }, index) => x - (row[index - 1]?.endX ?? x) > MAX_GAP_IN_NAME,
  );
  return joinCells(gapIndex === -1 ? row : row.slice(0, gapIndex));
}

function appendRow(name: string, rowText: string): string {
  const isHyphenatedWord = /\p{Ll}-$/u.test(name) && /^\p{Ll}/u.test(rowText);
  if (isHyphenatedWord) return name.slice(0, -1) + rowText;
  return /\S-$/.test(name) ? name + rowText : `${name} ${rowText}`;
}

/** Joins the rows over which a name wraps. A truncated name could equal another product's. */
export function readName({ label, rows }: Field): string {
  const [firstRow = [], ...otherRows] = rows.slice(0, MAX_NAME_ROWS);
  let name = readRow(firstRow);
  if (isEmptyValue(name)) return name;
  for (const row of otherRows) {
    const rowX = row[0]?.x ?? 0;
    const text = readRow(row);
    const isUnderValue = rowX > label.x + ALIGNMENT_TOLERANCE && rowX < (firstRow[0]?.endX ?? 0);
    const isUnfinished = name.length > FULL_ROW_LENGTH || /[,-]$|\([^)]*$/.test(name);
    const isContinuation = isUnderValue || isUnfinished || NAME_ENDING.test(text);
    if (!isContinuation || text === name || isCompanyName(text)) break;
    if (SDS_TITLE.test(compactText(text))) break;
    name = appendRow(name, text);
  }
  return name;
}

/** Returns the rows of a field that lists one product in each, as their common first word shows. */
export function readListRows({ rows }: Field): string[] {
  const texts = rows.map(readRow);
  const firstWord = texts[0]?.split(' ')[0] ?? '';
  const items = texts.filter((text) => text.startsWith(`${firstWord} `));
  return items.length > 1 && items.length === texts.length ? items : [];
}

/** Returns the distinct, non-empty `names`, within the limits on length and count. */
export function cleanNames(names: string[]): string[] {
  const trimmedNames = names.map((name) => [...name.trim()].slice(0, LIMITS.nameLength).join(''));
  return [...new Set(trimmedNames)].filter((name) => !isEmptyValue(name)).slice(0, MAX_VALUE_COUNT);
}

/** Returns the texts of the fields of the given `kinds`. */
export function readValues(fields: Field[], kinds: FieldKind[]): string[] {
  const values = selectFields(fields, kinds).map(({ rows }) =>
    rows.slice(0, MAX_NAME_ROWS).map(readRow).join(' '),
  );
  return cleanNames(values);
}
