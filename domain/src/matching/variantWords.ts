import { findSheetTerms } from './chemicalConflict';
import { findChemicalTerms, isKnownChemicalWord } from './chemicalTerms';
import { toSystematicName, withSystematicNames } from './commonNames';
import { getTokens, isPreparationName } from './productName';
import { isFormulaMarker, isOfKind } from './productWords';
import { getAllSheetNames, type MatchableProduct, type SheetFacts } from './sheetFacts';
import { createWordTest, getSpecificTokens } from './similarWords';
import { hasTradeWord } from './tradeNames';

/** A single letter or sign, a unit or a grade, which `isLetterCode` takes for a variant's code. */
const INSIGNIFICANT_CODE = /^(?:.|ar|bp|ep|gr|kg|lb|lr|mg|ml|nf|oz|ph)$/;
/** Companion words that are as often in the name of the main product. */
const AMBIGUOUS_COMPANIONS = ['base', 'component', 'part'];
const SEPARATE_FORMS = [
  'aerosol',
  'bulk',
  'concentrate',
  'foam',
  'gel',
  'rtu',
  'towelette',
  'wipe',
];

function isCompanionWord(token: string): boolean {
  return isOfKind(token, 'companion') && !AMBIGUOUS_COMPANIONS.includes(token);
}

/** Tests for a word that gives one trade name a separate sheet. */
function marksSeparateProduct(token: string): boolean {
  return SEPARATE_FORMS.includes(token) || isCompanionWord(token) || isFormulaMarker(token);
}

function marksVariant(token: string): boolean {
  return isOfKind(token, 'variant', 'companion', 'preparation') && !INSIGNIFICANT_CODE.test(token);
}

/** Tests whether the product's name has a chemical, a form or a trade word that `sheet` lacks. */
function hasOwnProductWord(product: MatchableProduct, sheet: SheetFacts): boolean {
  const sheetTerms = findSheetTerms(sheet);
  const sheetTexts = [...getAllSheetNames(sheet), ...sheet.uses, sheet.appearance];
  const sheetTokens = [...sheetTexts, ...sheet.mentions].flatMap(getTokens);
  // A similar word is enough for a trade word, but cysteine is not cystine.
  const needsEqualWord = (token: string): boolean =>
    marksVariant(token) || (sheet.language === 'en' && isOfKind(token, 'chemical'));
  const tradeWords = getSpecificTokens(product.name, product, sheet).filter((token) =>
    isOfKind(token, 'other', 'application', 'ingredient', 'chemical'),
  );
  return (
    findChemicalTerms(product.name).some((term) => !sheetTerms.includes(term)) ||
    getTokens(product.name).some(
      (token) => needsEqualWord(token) && !sheetTokens.includes(token),
    ) ||
    !tradeWords.every(createWordTest(sheet))
  );
}

function shareTradeWord(product: MatchableProduct, sheet: SheetFacts): boolean {
  const sheetTokens = getTokens(sheet.productName ?? '');
  const tokens = getSpecificTokens(product.name, product, sheet);
  return (
    !tokens.some(isKnownChemicalWord) &&
    hasTradeWord(
      tokens.filter((token) => sheetTokens.includes(token)),
      sheet,
    )
  );
}

/**
 * Tests whether the sheet's name has a chemical or a form that the product lacks. A trade name may
 * be typed without a quality such as "low foam".
 */
function hasOwnSheetWord(product: MatchableProduct, sheet: SheetFacts): boolean {
  const productText = `${product.partNumber} ${product.name}`;
  const sheetName = sheet.productName ?? '';
  const productTerms = findChemicalTerms(productText);
  const ownTokens = getTokens(sheetName).filter((token) => !getTokens(productText).includes(token));
  return (
    findChemicalTerms(sheetName).some((term) => !productTerms.includes(term)) ||
    ownTokens.some(shareTradeWord(product, sheet) ? marksSeparateProduct : marksVariant)
  );
}

/** Tests whether the names end in two categories: brake fluid and brake cleaner, oil and grease. */
function endInDifferentCategories(first: string, second: string): boolean {
  const [firstWord, secondWord] = [first, second].map((name) =>
    getTokens(name).findLast((token) => isOfKind(token, 'category')),
  );
  return firstWord !== undefined && secondWord !== undefined && firstWord !== secondWord;
}

/**
 * Tests whether the names may denote two variants of a product. A suffix of the part number may
 * then stand for the variant, and not for a pack.
 */
export function mayNameVariants(product: MatchableProduct, sheet: SheetFacts): boolean {
  const name = toSystematicName(product.name);
  const systematicSheet = withSystematicNames(sheet);
  const sheetName = systematicSheet.productName ?? '';
  return (
    hasOwnProductWord({ ...product, name }, systematicSheet) ||
    hasOwnSheetWord({ ...product, name }, systematicSheet) ||
    isPreparationName(name) !== isPreparationName(sheetName) ||
    endInDifferentCategories(name, sheetName)
  );
}

/** Tests for the sheet of a thinner or a primer, which may print the number of what it is for. */
export function isCompanionSheet(product: MatchableProduct, sheet: SheetFacts): boolean {
  return (
    getTokens(sheet.productName ?? '').some(isCompanionWord) &&
    !getTokens(product.name).some(isCompanionWord)
  );
}
