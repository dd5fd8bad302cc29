import { findKnownManufacturer } from './manufacturer';
import { doNamesAgree, isPlausibleName } from './nameAgreement';
import {
  getExactNumberKeys,
  getPrintedNumberKeys,
  getPrintedStemKeys,
  getSheetArticleKey,
  getSheetNumbers,
  getStemKeys,
  stripLeadingZeros,
} from './numberKeys';
import { getArticleKey, getPartNumberKey, getPartNumberStem } from './partNumber';
import { hasWordOfKind, haveCommonWord } from './productName';
import type { MatchableProduct, SheetFacts } from './sheetFacts';
import { namesSiblingProduct } from './siblingNames';
import { isCompanionSheet, mayNameVariants } from './variantWords';

type NumberedProduct = MatchableProduct & { partNumber: string };

/** A last segment of letters that names neither a pack nor a market. */
const VARIANT_SUFFIX = /[-._/ ](?!(?:EA|CS|PK|BX|GAL|GL|QT|PT|US|EU)$)[A-Z]{2,}$/i;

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

function findExactNumber(partNumber: string, sheet: SheetFacts): string | undefined {
  const exactKey = getPartNumberKey(partNumber);
  return sheet.partNumbers.find((printed) => getPartNumberKey(printed) === exactKey);
}

function findNumberByKeys(keys: string[], sheet: SheetFacts): string | undefined {
  return getSheetNumbers(sheet).find((printed) =>
    getPrintedNumberKeys(sheet, printed).some((key) => keys.includes(key)),
  );
}

/** Returns a labelled part number that is the product's article, in any pack. */
function findArticleNumber(product: NumberedProduct, sheet: SheetFacts): string | undefined {
  const { manufacturer, partNumber } = product;
  const articleKey = getArticleKey(manufacturer, partNumber);
  const articleNumber = sheet.partNumbers.find(
    (printed) => getSheetArticleKey(sheet, printed) === articleKey,
  );
  if (!articleNumber || !/\d/.test(partNumber)) return undefined;
  if (isAmbiguousArticle(articleKey, manufacturer, sheet)) return undefined;

  // Outside a known scheme, 441-02 may also be pack 02 of article 441.
  const mayBeAnotherArticle =
    articleKey === getPartNumberKey(partNumber) &&
    splitsDigitsOf(partNumber, articleNumber) &&
    !haveCommonWord(product.name, sheet.productName ?? '');
  return mayBeAnotherArticle ? undefined : (findExactNumber(partNumber, sheet) ?? articleNumber);
}

/** Returns an equal number that may be a sister brand's, lack its zeros or have no label. */
function findEqualNumber(product: NumberedProduct, sheet: SheetFacts): string | undefined {
  const number =
    findExactNumber(product.partNumber, sheet) ??
    findNumberByKeys(getExactNumberKeys(product), sheet);
  if (!number || !doNamesAgree(product, sheet)) return undefined;
  return sheet.partNumbers.includes(number) || !isCompanionSheet(product, sheet)
    ? number
    : undefined;
}

/** Returns a number that equals the product's if either loses a pack code of an unknown scheme. */
function findStemNumber(product: NumberedProduct, sheet: SheetFacts): string | undefined {
  const exactKey = stripLeadingZeros(getPartNumberKey(product.partNumber));
  const number =
    findNumberByKeys(getStemKeys(product.partNumber), sheet) ??
    getSheetNumbers(sheet).find((printed) => getPrintedStemKeys(printed).includes(exactKey));
  return number && doNamesAgree(product, sheet) && !mayNameVariants(product, sheet)
    ? number
    : undefined;
}

/**
 * Returns the number on `sheet` that denotes the product. The less certain the number, the closer
 * the names must be.
 */
export function findMatchingPartNumber(
  { manufacturer, name, partNumber }: MatchableProduct,
  sheet: SheetFacts,
): string | undefined {
  if (!partNumber) return undefined;
  const product = { manufacturer, name, partNumber };
  const articleNumber = findArticleNumber(product, sheet);
  if (articleNumber && !isPlausibleName(product, sheet)) return undefined;
  const number = articleNumber ?? findEqualNumber(product, sheet) ?? findStemNumber(product, sheet);
  return number && !namesSiblingProduct(product, sheet) ? number : undefined;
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
function listsSameProductLine(partNumber: string, sheet: SheetFacts): boolean {
  const lineCode = getProductLineCode(partNumber);
  return (
    lineCode !== undefined &&
    sheet.partNumbers.some((printed) => getProductLineCode(printed) === lineCode)
  );
}

function getNumberFormat(partNumber: string): string {
  return getArticleKey('', partNumber).replace(/\d/g, '#').replace(/\p{L}/gu, 'A');
}

/**
 * Tests whether the numbers on `sheet`, none of which matched, belong to a sibling of the product.
 * Siblings of one name are grades of a pure chemical, but may be different formulas of a mixture.
 */
export function listsSiblingNumbers(product: MatchableProduct, sheet: SheetFacts): boolean {
  const partNumber = product.partNumber ?? '';
  const isPureChemical = !sheet.isMixture && hasWordOfKind(product.name, 'chemical');
  // Some sheets give their number in place of a name.
  const numbers = [...sheet.partNumbers, sheet.productName ?? ''].filter((text) => /\d/.test(text));
  const hasSameFormat = numbers.map(getNumberFormat).includes(getNumberFormat(partNumber));
  return listsSameProductLine(partNumber, sheet) || (hasSameFormat && !isPureChemical);
}
