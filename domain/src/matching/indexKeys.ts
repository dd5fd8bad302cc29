import {
  getExactNumberKeys,
  getPrintedNumberKeys,
  getPrintedStemKey,
  getSheetNumbers,
  getStemKeys,
} from './numberKeys';
import { getNameKeys, type ParsedName } from './productName';
import { getProductNameVariants } from './productNameVariants';
import type { MatchableProduct, SheetFacts } from './sheetFacts';
import { getSheetNames } from './sheetNames';

const MAX_KEY_LENGTH = 120;

/** A `number` is a labelled part number. A `code` is any other number, or the stem of one. */
type KeyKind = 'number' | 'code' | 'name';

function formatKeys(kind: KeyKind, values: string[]): string[] {
  const keys = values.map((value) => [...`${kind}:${value}`].slice(0, MAX_KEY_LENGTH).join(''));
  return [...new Set(keys)];
}

function formatNameKeys(names: { parsed: ParsedName }[]): string[] {
  const values = names.flatMap(({ parsed }) => getNameKeys(parsed));
  return formatKeys('name', values);
}

/** Returns the keys to store for `sheet`. Every product that it matches looks up one of them. */
export function getSheetIndexKeys(sheet: SheetFacts): string[] {
  if (!sheet.isSds) return [];
  const getKeys = (printed: string): string[] => getPrintedNumberKeys(sheet, printed);
  const numbers = sheet.partNumbers.flatMap(getKeys);
  const codes = [
    ...getSheetNumbers(sheet).flatMap(getKeys),
    ...sheet.partNumbers.map(getPrintedStemKey),
  ].filter((code) => !numbers.includes(code));
  return [
    ...formatKeys('number', numbers),
    ...formatKeys('code', codes),
    ...formatNameKeys(getSheetNames(sheet)),
  ];
}

/** Returns the keys that select candidate sheets for `product`. `matchSheet` then decides. */
export function getProductLookupKeys(product: MatchableProduct): string[] {
  const numbers = [...getExactNumberKeys(product), ...getStemKeys(product.partNumber ?? '')];
  return [
    ...formatKeys('number', numbers),
    ...formatKeys('code', numbers),
    ...formatNameKeys(getProductNameVariants(product)),
  ];
}

/**
 * Returns the lookup keys of the product's labelled number and whole name. Any other key means
 * nothing if many sheets share it, as they do a year or a postal code.
 */
export function getExactLookupKeys(product: MatchableProduct): string[] {
  const wholeNames = getProductNameVariants(product).filter(
    ({ leadingTokens, trailingTokens }) => leadingTokens.length + trailingTokens.length === 0,
  );
  return [...formatKeys('number', getExactNumberKeys(product)), ...formatNameKeys(wholeNames)];
}
