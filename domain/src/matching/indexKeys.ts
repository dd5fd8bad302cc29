import { stripItemCode } from './itemCode';
import { getProductNameVariants, getSheetNames } from './matchName';
import { getPrintedNumberKeys, getProductNumberKeys, getSheetNumbers } from './matchPartNumber';
import { getNameKeys, parseName, type ParsedName } from './productName';
import type { MatchableProduct, SheetFacts } from './sheetFacts';

const MAX_KEY_LENGTH = 120;

function buildKeys(numberKeys: string[], names: ParsedName[]): string[] {
  const keys = [
    ...numberKeys.map((key) => `number:${key}`),
    ...names.flatMap(getNameKeys).map((key) => `name:${key}`),
  ];
  return [...new Set(keys.map((key) => [...key].slice(0, MAX_KEY_LENGTH).join('')))];
}

/** Returns the keys to store for `sheet`. Every product that it matches looks up one of them. */
export function getSheetIndexKeys(sheet: SheetFacts): string[] {
  if (!sheet.isSds) return [];
  const numberKeys = getSheetNumbers(sheet).flatMap((printed) =>
    getPrintedNumberKeys(sheet, printed),
  );
  const names = new Set(getSheetNames(sheet).flatMap((name) => [name, stripItemCode(name)]));
  return buildKeys(numberKeys, [...names].map(parseName));
}

/** Returns the keys that select candidate sheets for `product`. `matchSheet` then decides. */
export function getProductLookupKeys(product: MatchableProduct): string[] {
  return buildKeys(getProductNumberKeys(product), getProductNameVariants(product));
}
