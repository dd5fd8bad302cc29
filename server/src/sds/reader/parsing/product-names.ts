import { foldText, LIMITS, type SheetFacts } from '@reagentry/domain';
import { joinCells, type TextLine } from '../sheet-text';
import { SDS_TITLES } from '../vocabulary/document-kinds';
import type { FieldKind } from '../vocabulary/field-labels';
import { compactText, compileSearchPattern } from '../vocabulary/phrases';
import { isCompanyName } from './companies';
import { ALIGNMENT_TOLERANCE, isEmptyValue, selectFields, type Field } from './fields';
import { isNumberList } from './part-numbers';

export type ProductNames = Pick<SheetFacts, 'productName' | 'otherNames' | 'synonyms'>;

/** In points. Text beyond a wider gap belongs to another column. */
const MAX_GAP_IN_NAME = 30;
const MAX_NAME_ROWS = 3;
const MAX_ALIAS_COUNT = 30;
const FULL_ROW_LENGTH = 70;
const SDS_TITLE = compileSearchPattern(SDS_TITLES);
/** A short row that cannot start anything: a concentration, a component or a lower-case word. */
const NAME_ENDING = /^(?:\(?[\d.,]+ ?(?:%|[MN]\b).{0,20}|\(?Part [AB]\)?|\p{Ll}+)$/u;
const REFRIGERANT = /^R-?\d{2,4}[a-z]{0,2}$/i;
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
function readListRows({ rows }: Field): string[] {
  const texts = rows.map(readRow);
  const firstWord = texts[0]?.split(' ')[0] ?? '';
  const items = texts.filter((text) => text.startsWith(`${firstWord} `));
  return items.length > 1 && items.length === texts.length ? items : [];
}

function cleanNames(names: string[]): string[] {
  const trimmedNames = names.map((name) => [...name.trim()].slice(0, LIMITS.nameLength).join(''));
  return [...new Set(trimmedNames)].filter((name) => !isEmptyValue(name));
}

/** Returns the labelled names of the product. */
export function findProductNames(fields: Field[]): ProductNames {
  const readNames = (kinds: FieldKind[]): string[] =>
    cleanNames(selectFields(fields, kinds).map(readName));
  const isName = (text: string): boolean =>
    !isCompanyName(text) && (!isNumberList(text) || REFRIGERANT.test(text));
  const tradeNames = readNames(['productName', 'tradeName']);
  const identifiers = readNames(['identifier', 'genericName', 'material']);
  const chemicalNames = readNames(['chemicalName']);
  const fallbackNames = [
    ...identifiers,
    ...readNames(['description']),
    ...chemicalNames,
    ...readNames(['brand']),
  ];
  const productName = tradeNames[0] ?? fallbackNames.find(isName) ?? fallbackNames[0] ?? null;

  const otherNames = cleanNames(
    [...tradeNames, ...identifiers.filter(isName)].flatMap((name) =>
      name.split(ALIAS_SEPARATOR).filter(Boolean),
    ),
  );
  const listedNames = selectFields(fields, ['productName', 'tradeName', 'identifier']).flatMap(
    readListRows,
  );
  const gradeNames = readValues(fields, ['grades'])
    .flatMap((grades) => grades.split(/[,;] ?/))
    .map((grade) => `${productName} ${grade}`);
  const synonyms = selectFields(fields, ['synonyms']).flatMap((field) => [
    ...field.rows.map(readRow).join(' ').split(SYNONYM_SEPARATOR),
    ...readListRows(field),
  ]);
  return {
    productName,
    otherNames: selectAliases(
      cleanNames([...otherNames, ...listedNames, ...gradeNames]),
      productName,
    ),
    synonyms: selectAliases(cleanNames([...chemicalNames, ...synonyms]), productName),
  };
}

function selectAliases(names: string[], productName: string | null): string[] {
  return names.filter((name) => name !== productName).slice(0, MAX_ALIAS_COUNT);
}

/** Tests whether `title` is another spelling of `name`. A mere part of it is one wrapped row. */
function isRespelling(title: string, name: string): boolean {
  const [titleWords = [], nameWords = []] = [title, name].map(
    (text): string[] => foldText(text).match(/\w+/g) ?? [],
  );
  const sharedWords = nameWords.filter((word) => titleWords.includes(word));
  return (
    sharedWords.length * 2 >= nameWords.length &&
    titleWords.some((word) => !nameWords.includes(word))
  );
}

/** Adds the unlabelled `titles`. Beside a labelled name, only its other spellings count. */
export function addTitles(names: ProductNames, titles: string[]): ProductNames {
  const productName = names.productName ?? titles[0];
  if (!productName) return names;
  const otherTitles = titles.filter(
    (title) => !names.productName || isRespelling(title, productName),
  );
  return {
    ...names,
    productName,
    otherNames: selectAliases(cleanNames([...names.otherNames, ...otherTitles]), productName),
  };
}

/** Returns the texts of the fields of the given `kinds`. */
export function readValues(fields: Field[], kinds: FieldKind[]): string[] {
  const values = selectFields(fields, kinds).map(({ rows }) =>
    rows.slice(0, MAX_NAME_ROWS).map(readRow).join(' '),
  );
  return cleanNames(values).slice(0, MAX_ALIAS_COUNT);
}
