import { LIMITS, type SheetFacts } from '@reagentry/domain';
import { joinCells, type TextLine } from '../sheet-text';
import { SDS_TITLES } from '../vocabulary/document-kinds';
import { compactText, compileSearchPattern } from '../vocabulary/phrases';
import { isCompanyName, isContactDetail } from './companies';
import { ALIGNMENT_TOLERANCE, isEmptyValue, selectFields, type Field } from './fields';
import { startsWithLabel } from './labels';
import { isNumberList } from './part-numbers';
import { parseHeading } from './sections';

export type ProductNames = Pick<SheetFacts, 'productName' | 'otherNames' | 'synonyms'>;

/** In points. Text beyond a wider gap belongs to another column. */
const MAX_GAP_IN_NAME = 30;
const MAX_NAME_ROWS = 3;
const MAX_ALIAS_COUNT = 12;
const FULL_ROW_LENGTH = 70;
const SDS_TITLE = compileSearchPattern(SDS_TITLES);
const HEADER_BOILERPLATE =
  /^(?:according|in accordance|conform|complies|prepared|per |gemäß|selon|según|de acuerdo|page|seite|página|copyright|©)/i;
/** A short row that cannot start anything: a concentration, a component or a lower-case word. */
const NAME_ENDING = /^(?:\(?[\d.,]+ ?(?:%|[MN]\b).{0,20}|\(?Part [AB]\)?|\p{Ll}+)$/u;
const ALIAS_SEPARATOR =
  /;| (?:also )?known as | ?\((?:formerly|previously|anciennement|ehemals|früher|antes):? ([^)]*)\)/i;
// Never a comma: "Acetic acid, sodium salt" is one name.
const SYNONYM_SEPARATOR = /[;*•|]| \/ /;

function readRow(row: TextLine): string {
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
function readName({ label, rows }: Field): string {
  const [firstRow = [], ...otherRows] = rows.slice(0, MAX_NAME_ROWS);
  let name = readRow(firstRow);
  for (const row of otherRows) {
    const rowX = row[0]?.x ?? 0;
    const text = readRow(row);
    const isUnderValue = rowX > label.x + ALIGNMENT_TOLERANCE && rowX < (firstRow[0]?.endX ?? 0);
    const isUnfinished = name.length > FULL_ROW_LENGTH || /[,-]$|\([^)]*$/.test(name);
    const isContinuation = isUnderValue || isUnfinished || NAME_ENDING.test(text);
    if (!isContinuation || text === name || isCompanyName(text)) break;
    name = appendRow(name, text);
  }
  return name;
}

function isPlausibleName(text: string): boolean {
  return (
    /\p{L}{3}/u.test(text) &&
    text.length <= FULL_ROW_LENGTH &&
    !HEADER_BOILERPLATE.test(text) &&
    !SDS_TITLE.test(compactText(text)) &&
    ![startsWithLabel, isCompanyName, isContactDetail].some((predicate) => predicate(text))
  );
}

/** Returns the first free-standing text under the section's heading, or else in the page header. */
export function findUnlabelledName(lines: TextLine[], manufacturer: string | null): string | null {
  const headingIndex = lines.findIndex((line) => parseHeading(line));
  const linesBelow = lines.slice(headingIndex + 1, headingIndex + 4);
  const name = [...linesBelow, ...lines.slice(0, headingIndex + 1)]
    .filter((line) => !parseHeading(line))
    .map((line) => line[0]?.text ?? '')
    .find((text) => text !== manufacturer && isPlausibleName(text));
  return name ?? null;
}

function cleanNames(names: string[]): string[] {
  const trimmedNames = names.map((name) => [...name.trim()].slice(0, LIMITS.nameLength).join(''));
  return [...new Set(trimmedNames)].filter((name) => !isEmptyValue(name));
}

/** Returns the labelled names of the product. */
export function findProductNames(fields: Field[]): ProductNames {
  const tradeNames = cleanNames(selectFields(fields, ['productName', 'tradeName']).map(readName));
  const fallbackNames = cleanNames(
    selectFields(fields, ['identifier', 'genericName', 'material', 'chemicalName', 'brand']).map(
      readName,
    ),
  );
  const productName =
    tradeNames[0] ??
    fallbackNames.find((name) => !isNumberList(name) && !isCompanyName(name)) ??
    fallbackNames[0] ??
    null;

  const otherNames = cleanNames(
    tradeNames.flatMap((name) => name.split(ALIAS_SEPARATOR).filter(Boolean)),
  );
  const synonyms = selectFields(fields, ['synonyms']).flatMap(({ rows }) =>
    rows.map(readRow).join(' ').split(SYNONYM_SEPARATOR),
  );
  return {
    productName,
    otherNames: otherNames.filter((name) => name !== productName).slice(0, MAX_ALIAS_COUNT),
    synonyms: cleanNames(synonyms).slice(0, MAX_ALIAS_COUNT),
  };
}
