import { getProductNameVariants } from './productNameVariants';
import {
  getPrintedNumberKeys,
  getPrintedStemKey,
  getProductNumberKeys,
  getSheetNumbers,
} from './numberKeys';
import { getNameKeys, type ParsedName } from './productName';
import type { MatchableProduct, SheetFacts } from './sheetFacts';
import { getSheetNames } from './sheetNames';

const MAX_KEY_LENGTH = 120;

function buildKeys(numberKeys: string[], names: { parsed: ParsedName }[]): string[] {
  const keys = [
    ...numberKeys.map((key) => `number:${key}`),
    ...names.flatMap(({ parsed }) => getNameKeys(parsed)).map((key) => `name:${key}`),
  ];
  return [...new Set(keys.map((key) => [...key].slice(0, MAX_KEY_LENGTH).join('')))];
}

/** Returns the keys to store for `sheet`. Every product that it matches looks up one of them. */
export function getSheetIndexKeys(sheet: SheetFacts): string[] {
  if (!sheet.isSds) return [];
  const numberKeys = getSheetNumbers(sheet).flatMap((printed) =>
    getPrintedNumberKeys(sheet, printed),
  );
  return buildKeys(
    [...numberKeys, ...sheet.partNumbers.map(getPrintedStemKey)],
    getSheetNames(sheet),
  );
}

/** Returns the keys that select candidate sheets for `product`. `matchSheet` then decides. */
export function getProductLookupKeys(product: MatchableProduct): string[] {
  return buildKeys(getProductNumberKeys(product), getProductNameVariants(product));
}
