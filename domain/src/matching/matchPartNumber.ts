import { findKnownManufacturer } from './manufacturer';
import { doNamesAgree, hasUnsharedVariantWord, isPlausibleName } from './nameAgreement';
import { getArticleKey, getPartNumberKey, getPartNumberStem } from './partNumber';
import { haveCommonWord } from './productName';
import type { MatchableProduct, SheetFacts } from './sheetFacts';

/** A word with three or more digits in a row that is not a quantity or a concentration. */
const CODE_IN_NAME =
  /(?<=^|[\s,(#])[A-Z\d-]*\d{3}[A-Z\d-]*(?=$|[\s)]|,\D)(?! ?(?:%|(?:pp[mb]|[mkuµ]?[glm]|n)\b))/gi;
const SERIES_PREFIX = /^[A-Z]{1,4}(?: (?=.*\d{3})|-?(?=\d{4}))/;
/** A last segment of letters that names neither a pack nor a market. */
const VARIANT_SUFFIX = /[-._/ ](?!(?:EA|CS|PK|BX|GAL|GL|QT|PT|US|EU)$)[A-Z]{2,}$/i;

/** Stands for any pack code, as in S2026XXX. */
const PACK_PLACEHOLDER = /(?<=\d[A-Z]?)[-. /]*(?:[X*]{2}[-X* ]*|\*)$/i;
const MAX_PACK_CODE_LENGTH = 5;
const MIN_STEM_LENGTH = 4;

function stripLeadingZeros(key: string): string {
  return key.replace(/^0+/, '');
}

function getSheetArticleKey(sheet: SheetFacts, partNumber: string): string {
  const knownName = [sheet.brand, sheet.manufacturer, ...sheet.otherManufacturers].find(
    (name) => name && findKnownManufacturer(name),
  );
  return getArticleKey(knownName ?? '', partNumber);
}

/**
 * Returns every number on `sheet` that a pack may print: its part numbers with and without a series
 * prefix (FG 4410), its document numbers, and the codes in its product name.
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

export function getPrintedStemKey(partNumber: string): string {
  return stripLeadingZeros(getPartNumberStem(partNumber));
}

/** Returns the keys that `partNumber` has if its last characters are a pack code of an unknown scheme. */
function getStemKeys(partNumber: string): string[] {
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
      (prefix) => prefix.length >= MIN_STEM_LENGTH && /\d{2}/.test(prefix),
    ),
  ].map(stripLeadingZeros);
}

/** Returns the keys of every number that a sheet for `product` might print. */
export function getProductNumberKeys({ manufacturer, partNumber }: MatchableProduct): string[] {
  if (!partNumber) return [];
  const keys = [getPartNumberKey(partNumber), getArticleKey(manufacturer, partNumber)];
  return [...keys.map(stripLeadingZeros), ...getStemKeys(partNumber)].filter(Boolean);
}

/** Tests whether `articleKey` may be the digits of a sister brand. */
function isAmbiguousArticle(articleKey: string, manufacturer: string, sheet: SheetFacts): boolean {
  if (!/^\d+$/.test(articleKey)) return false;
  const sheetBrand = findKnownManufacturer(sheet.brand ?? sheet.manufacturer ?? '')?.brand;
  const isAlsoPrintedInOtherScheme = sheet.partNumbers.some(
    (printed) =>
      getPartNumberKey(printed) === articleKey && getSheetArticleKey(sheet, printed) !== articleKey,
  );
  return isAlsoPrintedInOtherScheme || sheetBrand !== findKnownManufacturer(manufacturer)?.brand;
}

/** Tests whether `partNumber` equals `printed` only if its digits are joined, as 441-02 and 44102. */
function splitsDigitsOf(partNumber: string, printed: string): boolean {
  const digitGroups: string[] = partNumber.match(/\d+/g) ?? [];
  return (
    getPartNumberKey(partNumber) === getPartNumberKey(printed) &&
    (printed.match(/\d+/g) ?? []).some((run) => !digitGroups.some((group) => group.includes(run)))
  );
}

/**
 * Returns the number on `sheet` that denotes `product`. A number that only probably does (a sister
 * brand's digits, an unknown suffix, a document number) counts if the names are related too.
 */
export function findMatchingPartNumber(
  product: MatchableProduct,
  sheet: SheetFacts,
): string | undefined {
  if (!product.partNumber || !isPlausibleName(product, sheet)) return undefined;

  const exactKey = getPartNumberKey(product.partNumber);
  const articleKey = getArticleKey(product.manufacturer, product.partNumber);
  const exactNumber = sheet.partNumbers.find((printed) => getPartNumberKey(printed) === exactKey);
  const articleNumber = sheet.partNumbers.find(
    (printed) => getSheetArticleKey(sheet, printed) === articleKey,
  );
  if (
    articleNumber &&
    /\d/.test(exactKey) &&
    !isAmbiguousArticle(articleKey, product.manufacturer, sheet)
  ) {
    // Outside a known scheme, 441-02 may also be pack 02 of article 441.
    const mayBeAnotherArticle =
      articleKey === exactKey &&
      splitsDigitsOf(product.partNumber, articleNumber) &&
      !haveCommonWord(product.name, sheet.productName ?? '');
    if (!mayBeAnotherArticle) return exactNumber ?? articleNumber;
  }

  if (!doNamesAgree(product, sheet)) return undefined;
  const findNumber = (keys: string[]): string | undefined =>
    getSheetNumbers(sheet).find((printed) =>
      getPrintedNumberKeys(sheet, printed).some((key) => keys.includes(key)),
    );
  const equalNumber = exactNumber ?? findNumber([exactKey, articleKey].map(stripLeadingZeros));
  if (equalNumber || hasUnsharedVariantWord(product, sheet)) return equalNumber;
  // One side may have a pack code that the other lacks.
  return (
    findNumber(getStemKeys(product.partNumber)) ??
    sheet.partNumbers.find((printed) => getPrintedStemKey(printed) === stripLeadingZeros(exactKey))
  );
}

/** Tests whether `sheet` lists only the base of the product's number, as 4410 for 4410-LV. */
export function listsOnlyBaseNumber(product: MatchableProduct, sheet: SheetFacts): boolean {
  const partNumber = product.partNumber ?? '';
  const exactKey = getPartNumberKey(partNumber);
  const hasPackSuffix = getArticleKey(product.manufacturer, partNumber) !== exactKey;
  if (hasPackSuffix || !VARIANT_SUFFIX.test(partNumber)) return false;
  const sheetKeys = getSheetNumbers(sheet).map(getPartNumberKey);
  return sheetKeys.includes(getPartNumberStem(partNumber)) && !sheetKeys.includes(exactKey);
}

function getProductLineCode(partNumber: string): string | undefined {
  return /^\d+([A-Z]{2,})$/.exec(getArticleKey('', partNumber))?.[1];
}

/**
 * Tests whether `sheet` lists numbers of the product's line (12-XL for 128-XL). A manufacturer
 * that numbers this way sells the aerosol and the liquid under one name, with separate sheets.
 */
export function listsSameProductLine(product: MatchableProduct, sheet: SheetFacts): boolean {
  const lineCode = getProductLineCode(product.partNumber ?? '');
  return (
    lineCode !== undefined &&
    sheet.partNumbers.some((printed) => getProductLineCode(printed) === lineCode)
  );
}
