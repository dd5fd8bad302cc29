import { foldText, LISTED_NAME_SEPARATOR, type SheetFacts } from '@reagentry/domain';
import type { FieldKind } from '../vocabulary/field-labels';
import { isCompanyName } from './companies';
import { cleanNames, readListRows, readName, readValues } from './field-values';
import { readRow, selectFields, type Field } from './fields';
import { isNumberList } from './part-numbers';

export type ProductNames = Pick<SheetFacts, 'productName' | 'otherNames' | 'synonyms'>;

const TRADE_NAME_KINDS: FieldKind[] = ['productName', 'tradeName'];
const IDENTIFIER_KINDS: FieldKind[] = ['identifier', 'genericName', 'material'];
const REFRIGERANT = /^R-?\d{2,4}[a-z]{0,2}$/i;
const ALIAS_SEPARATOR =
  /;| (?:also )?known as | ?\((?:formerly|previously|anciennement|ehemals|früher|antes):? ([^)]*)\)/i;
// Never a comma: "Acetic acid, sodium salt" is one name.
const SYNONYM_SEPARATOR = /[;*•|]| \/ /;
/** Folded words that only name a component of a two-part product: "part b hardener". */
const COMPONENT_WORDS =
  /^(?: ?(?:(?:part|partie|parte|side|teil|[ck]omponente?) [ab]|hardener|harter|durcisseur|endurecedor|activator|catalyst|curing agent)\b)+$/;

function isName(text: string): boolean {
  return !isCompanyName(text) && (!isNumberList(text) || REFRIGERANT.test(text));
}

function getWords(text: string): string[] {
  return foldText(text).match(/\w+/g) ?? [];
}

/** Returns the `titles` that are another spelling of `name`, and not just one wrapped row of it. */
function selectRespellings(titles: string[], name: string): string[] {
  const nameWords = getWords(name);
  const countSharedWords = (title: string): number =>
    nameWords.filter((word) => getWords(title).includes(word)).length;
  return titles.filter(
    (title) =>
      countSharedWords(title) * 2 >= nameWords.length &&
      getWords(title).some((word) => !nameWords.includes(word)) &&
      !titles.some(
        (other) => other.startsWith(title) && countSharedWords(other) > countSharedWords(title),
      ),
  );
}

function readSynonyms(field: Field): string[] {
  return [...field.rows.map(readRow).join(' ').split(SYNONYM_SEPARATOR), ...readListRows(field)];
}

/** Returns `name` with the component that only one of the `titles` states, such as "Part B". */
function appendComponent(name: string, titles: string[]): string {
  const component = titles.find((title) => COMPONENT_WORDS.test(getWords(title).join(' ')));
  const isStated = getWords(component ?? '').every((word) => getWords(name).includes(word));
  return isStated ? name : `${name} ${component}`;
}

/** Drops each name that is only the beginning of the first one, as in a page header that wraps. */
function dropTruncatedNames(names: string[]): string[] {
  const [fullName = ''] = names;
  const isTruncated = (name: string): boolean =>
    fullName.startsWith(name) && /^ [\p{L}\d]/u.test(fullName.slice(name.length));
  return names.filter((name) => !isTruncated(name));
}

function readNameOrList(field: Field): string {
  return readListRows(field).join(LISTED_NAME_SEPARATOR) || readName(field);
}

/** Returns the names of the product. Beside a trade name, only the `titles` that respell it count. */
export function findProductNames(fields: Field[], titles: string[]): ProductNames {
  const readNames = (kinds: FieldKind[], readField = readName): string[] =>
    cleanNames(selectFields(fields, kinds).map(readField));
  const identifiers = readNames(IDENTIFIER_KINDS, readNameOrList);
  const tradeNames = dropTruncatedNames([
    ...readNames(TRADE_NAME_KINDS, readNameOrList),
    ...identifiers.filter(isName),
  ]).map((name) => appendComponent(name, titles));
  const fallbackNames = readNames(['description', 'chemicalName', 'brand']).filter(isName);
  const [productName = null] = [...tradeNames, ...fallbackNames, ...identifiers, ...titles];

  const tradeName = tradeNames.find(isName);
  const otherNames = [
    ...selectFields(fields, [...TRADE_NAME_KINDS, ...IDENTIFIER_KINDS]).flatMap(readListRows),
    ...tradeNames.flatMap((name) => name.split(ALIAS_SEPARATOR).filter(Boolean)),
    ...readValues(fields, ['grades'])
      .flatMap((grades) => grades.split(/[,;] ?/))
      .map((grade) => `${productName} ${grade}`),
    ...(tradeName ? selectRespellings(titles, tradeName) : titles),
  ];
  const synonyms = [
    ...readNames(['chemicalName']),
    ...selectFields(fields, ['synonyms']).flatMap(readSynonyms),
  ];
  const selectAliases = (names: string[]): string[] =>
    cleanNames(names).filter((name) => name !== productName);
  return { productName, otherNames: selectAliases(otherNames), synonyms: selectAliases(synonyms) };
}
