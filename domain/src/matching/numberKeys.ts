import { findKnownManufacturer } from './manufacturer';
import { getArticleKey, getPartNumberKey, getPartNumberStem } from './partNumber';
import type { MatchableProduct, SheetFacts } from './sheetFacts';

/** A word with three or more digits in a row that is not a quantity or a concentration. */
const CODE_IN_NAME =
  /(?<=^|[\s,(#])[A-Z\d-]*\d{3}[A-Z\d-]*(?=$|[\s)]|,\D)(?! ?(?:%|(?:pp[mb]|[mkuµ]?[glm]|n)\b))/gi;
/** The letters before a number, which a pack may omit: FG 441, BK-4410. */
const SERIES_PREFIX = /^[A-Z]{1,4}(?: (?=.*\d{3})|-?(?=\d{4}))/;
/** Stands for any pack code, as in S2026XXX. */
const PACK_PLACEHOLDER = /(?<=\d[A-Z]?)[-. /]*(?:[X*]{2}[-X* ]*|\*)$/i;
const PACK_UNIT = /[- ](?:gal|qt|pt|ea|cs)$/i;
const MAX_PACK_CODE_LENGTH = 5;
const MIN_STEM_LENGTH = 4;

export function stripLeadingZeros(key: string): string {
  return key.replace(/^0+/, '');
}

export function getSheetArticleKey(sheet: SheetFacts, partNumber: string): string {
  const knownName = [sheet.brand, sheet.manufacturer, ...sheet.otherManufacturers].find(
    (name) => name && findKnownManufacturer(name),
  );
  return getArticleKey(knownName ?? '', partNumber);
}

/**
 * Returns every number on `sheet` that a pack may print: its part numbers, its other numbers and
 * the codes in its product name, each with and without a series prefix (FG 4410).
 */
export function getSheetNumbers(sheet: SheetFacts): string[] {
  const numbers = [
    ...sheet.partNumbers,
    ...sheet.otherNumbers,
    ...(sheet.productName?.match(CODE_IN_NAME) ?? []),
  ];
  return [
    ...new Set([...numbers, ...numbers.map((printed) => printed.replace(SERIES_PREFIX, ''))]),
  ];
}

/** Returns the keys under which a number printed on `sheet` can be found. */
export function getPrintedNumberKeys(sheet: SheetFacts, partNumber: string): string[] {
  const keys = [
    getPartNumberKey(partNumber),
    getSheetArticleKey(sheet, partNumber),
    getPartNumberKey(partNumber.replace(PACK_PLACEHOLDER, '')),
  ];
  return keys.map(stripLeadingZeros).filter(Boolean);
}

/** Returns the keys of a printed number without a pack code: its last segment, a unit or two digits. */
export function getPrintedStemKeys(partNumber: string): string[] {
  const keys = [
    getPartNumberStem(partNumber),
    getPartNumberKey(partNumber.replace(PACK_UNIT, '')),
    getPartNumberKey(partNumber).replace(/(?<=\d{5})\d{2}$/, ''),
  ];
  return keys.map(stripLeadingZeros);
}

/** Returns the keys that `partNumber` has if its last characters are a pack code of an unknown scheme. */
export function getStemKeys(partNumber: string): string[] {
  const key = getPartNumberKey(partNumber);
  const prefixes = Array.from({ length: MAX_PACK_CODE_LENGTH }, (_, index) =>
    key.slice(0, -1 - index),
  );
  const leadingSegments = [...partNumber.matchAll(/[-._/ ]/g)].map(({ index }) =>
    getPartNumberKey(partNumber.slice(0, index)),
  );
  return [
    getPartNumberStem(partNumber),
    getPartNumberKey(partNumber.replace(SERIES_PREFIX, '')),
    ...[...prefixes, ...leadingSegments].filter(
      (prefix) => prefix.length >= MIN_STEM_LENGTH && /\d/.test(prefix),
    ),
  ]
    .map(stripLeadingZeros)
    .filter(Boolean);
}

/** Returns the keys of the product's part number, with and without a known pack code. */
export function getExactNumberKeys({ manufacturer, partNumber }: MatchableProduct): string[] {
  if (!partNumber) return [];
  const keys = [getPartNumberKey(partNumber), getArticleKey(manufacturer, partNumber)];
  return keys.map(stripLeadingZeros).filter(Boolean);
}
