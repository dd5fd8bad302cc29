import { foldText, type SheetFacts } from '@reagentry/domain';
import type { FieldKind } from '../vocabulary/field-labels';
import { isCompanyName } from './companies';
import { cleanNames, readListRows, readName, readValues } from './field-values';
import { readRow, selectFields, type Field } from './fields';
import { isNumberList } from './part-numbers';

export type ProductNames = Pick<SheetFacts, 'productName' | 'otherNames' | 'synonyms'>;

const REFRIGERANT = /^R-?\d{2,4}[a-z]{0,2}$/i;
const ALIAS_SEPARATOR =
  /;| (?:also )?known as | ?\((?:formerly|previously|anciennement|ehemals|früher|antes):? ([^)]*)\)/i;
// Never a comma: "Acetic acid, sodium salt" is one name.
const SYNONYM_SEPARATOR = /[;*•|]| \/ /;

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

/** Returns the names of the product. Beside a trade name, only the `titles` that respell it count. */
export function findProductNames(fields: Field[], titles: string[]): ProductNames {
  const readNames = (kinds: FieldKind[]): string[] =>
    cleanNames(selectFields(fields, kinds).map(readName));
  const identifiers = readNames(['identifier', 'genericName', 'material']);
  const tradeNames = [...readNames(['productName', 'tradeName']), ...identifiers.filter(isName)];
  const fallbackNames = readNames(['description', 'chemicalName', 'brand']).filter(isName);
  const [productName = null] = [...tradeNames, ...fallbackNames, ...identifiers, ...titles];

  const tradeName = tradeNames.find(isName);
  const otherNames = [
    ...tradeNames.flatMap((name) => name.split(ALIAS_SEPARATOR).filter(Boolean)),
    ...selectFields(fields, ['productName', 'tradeName', 'identifier']).flatMap(readListRows),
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
