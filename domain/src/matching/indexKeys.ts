import { splitListedProducts } from './listedProducts';
import {
  getExactNumberKeys,
  getPrintedNumberKeys,
  getPrintedStemKeys,
  getSheetNumbers,
  getStemKeys,
} from './numberKeys';
import { getNameKeys, type ParsedName } from './productName';
import { getProductNameVariants } from './productNameVariants';
import { isOfKind } from './productWords';
import type { MatchableProduct, SheetFacts } from './sheetFacts';
import { getSheetNames } from './sheetNames';

const MAX_KEY_LENGTH = 120;

/**
 * A `number` is a labelled part number, and a `code` any other number or the stem of one. A `word`
 * is one token of a name, or two adjacent ones joined.
 */
type KeyKind = 'number' | 'code' | 'name' | 'word';

function formatKeys(kind: KeyKind, values: string[]): string[] {
  const keys = values.map((value) => [...`${kind}:${value}`].slice(0, MAX_KEY_LENGTH).join(''));
  return [...new Set(keys)];
}

function joinAdjacentTokens(tokens: string[]): string[] {
  return tokens.slice(1).map((token, index) => tokens[index] + token);
}

/**
 * Returns the trade words, numbers and chemicals of a name, or every token if it has none. Each
 * also comes joined to its neighbors, as a product's name may spell the two as one word.
 */
function listDistinctiveWords({ tokens }: ParsedName): string[] {
  const distinctiveTokens = tokens.filter((token) =>
    isOfKind(token, 'other', 'number', 'chemical'),
  );
  return tokens.flatMap((token, index) =>
    distinctiveTokens.length === 0 || distinctiveTokens.includes(token)
      ? [token, ...joinAdjacentTokens(tokens.slice(Math.max(index - 1, 0), index + 2))]
      : [],
  );
}

/** Returns the keys to store for `sheet`. Every product that it matches looks up one of them. */
export function getSheetIndexKeys(sheet: SheetFacts): string[] {
  if (!sheet.isSds) return [];
  const getKeys = (printed: string): string[] => getPrintedNumberKeys(sheet, printed);
  const numbers = sheet.partNumbers.flatMap(getKeys);
  const codes = [
    ...getSheetNumbers(sheet).flatMap(getKeys),
    ...getSheetNumbers(sheet).flatMap(getPrintedStemKeys),
  ].filter((code) => !numbers.includes(code));
  const names = splitListedProducts(sheet)
    .flatMap((facts) => getSheetNames(facts))
    .map(({ parsed }) => parsed);
  return [
    ...formatKeys('number', numbers),
    ...formatKeys('code', codes),
    ...formatKeys('name', names.flatMap(getNameKeys)),
    ...formatKeys('word', names.flatMap(listDistinctiveWords)),
  ];
}

/** Returns the keys that select candidate sheets for `product`. `matchSheet` then decides. */
export function getProductLookupKeys(product: MatchableProduct): string[] {
  const numbers = [...getExactNumberKeys(product), ...getStemKeys(product.partNumber ?? '')];
  const names = getProductNameVariants(product);
  return [
    ...formatKeys('number', numbers),
    ...formatKeys('code', numbers),
    ...formatKeys('name', names.flatMap(getNameKeys)),
    ...formatKeys(
      'word',
      names.flatMap(({ tokens }) => [...tokens, ...joinAdjacentTokens(tokens)]),
    ),
  ];
}

/**
 * Returns the lookup keys of the product's labelled number and whole name. Any other key means
 * nothing if many sheets share it, as they do a year or a postal code.
 */
export function getExactLookupKeys(product: MatchableProduct): string[] {
  const nameKeys = getProductNameVariants(product).flatMap(getNameKeys);
  return [...formatKeys('number', getExactNumberKeys(product)), ...formatKeys('name', nameKeys)];
}
