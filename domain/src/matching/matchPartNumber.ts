import { findKnownManufacturer } from './manufacturer';
import { doNamesAgree, hasUnsharedVariantWord, isPlausibleName } from './nameAgreement';
import {
  getPrintedNumberKeys,
  getPrintedStemKey,
  getSheetArticleKey,
  getSheetNumbers,
  getStemKeys,
  stripLeadingZeros,
} from './numberKeys';
import { getArticleKey, getPartNumberKey, getPartNumberStem } from './partNumber';
import { haveCommonWord } from './productName';
import type { MatchableProduct, SheetFacts } from './sheetFacts';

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

/**
 * Returns the number on `sheet` that denotes `product`. A number that only probably does (a sister
 * brand's digits, an unknown suffix, an unlabelled code) counts if the names agree too.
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
