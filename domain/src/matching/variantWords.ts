import { findSheetTerms } from './chemicalConflict';
import { findChemicalTerms, isKnownChemicalWord } from './chemicalTerms';
import { toSystematicName, withSystematicNames } from './commonNames';
import { createWordTest, getSpecificTokens } from './nameAgreement';
import { getTokens, isPreparationName } from './productName';
import { classifyWord } from './productWords';
import { getAllSheetNames, type MatchableProduct, type SheetFacts } from './sheetFacts';
import { hasTradeWord } from './tradeNames';

/** A single letter or sign, a unit or a grade, which `classifyWord` takes for a variant's code. */
const INSIGNIFICANT_CODE = /^(?:.|ar|bp|ep|gr|kg|lb|lr|mg|ml|nf|oz|ph)$/;
/** Companion words that are as often in the name of the main product. */
const AMBIGUOUS_COMPANIONS = ['base', 'component', 'part'];
const SEPARATE_FORMS = getTokens('aerosol bulk concentrate RTU activator hardener primer thinner');

function marksVariant(token: string): boolean {
  return (
    ['variant', 'companion', 'preparation'].includes(classifyWord(token)) &&
    !INSIGNIFICANT_CODE.test(token)
  );
}

/** Tests whether the product's name has a chemical, a form or a trade word that `sheet` lacks. */
function hasOwnProductWord(product: MatchableProduct, sheet: SheetFacts): boolean {
  const sheetTerms = findSheetTerms(sheet);
  const sheetTexts = [...getAllSheetNames(sheet), ...sheet.uses, sheet.appearance];
  const sheetTokens = [...sheetTexts, ...sheet.mentions].flatMap(getTokens);
  // A similar word is enough for a trade word, but cysteine is not cystine.
  const needsEqualWord = (token: string): boolean =>
    marksVariant(token) || (sheet.language === 'en' && classifyWord(token) === 'chemical');
  const tradeWords = getSpecificTokens(product.name, product, sheet).filter((token) =>
    ['other', 'application', 'chemical'].includes(classifyWord(token)),
  );
  return (
    findChemicalTerms(product.name).some((term) => !sheetTerms.includes(term)) ||
    getTokens(product.name).some(
      (token) => needsEqualWord(token) && !sheetTokens.includes(token),
    ) ||
    !tradeWords.every(createWordTest(sheet))
  );
}

/** Tests whether `sheetName` has a chemical or a form that `productName` lacks. */
function hasOwnSheetWord(productName: string, sheetName: string): boolean {
  const productTerms = findChemicalTerms(productName);
  const productTokens = getTokens(productName);
  return (
    findChemicalTerms(sheetName).some((term) => !productTerms.includes(term)) ||
    getTokens(sheetName).some((token) => marksVariant(token) && !productTokens.includes(token))
  );
}

/** Tests whether `sheetName` alone has a word for which one trade name has separate sheets. */
function hasOwnSheetForm(productName: string, sheetName: string): boolean {
  return getTokens(sheetName).some(
    (token) => SEPARATE_FORMS.includes(token) && !getTokens(productName).includes(token),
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

/** Tests whether the names end in two categories: brake fluid and brake cleaner, oil and grease. */
function endInDifferentCategories(first: string, second: string): boolean {
  const [firstWord, secondWord] = [first, second].map((name) =>
    getTokens(name).findLast((token) => classifyWord(token) === 'category'),
  );
  return firstWord !== undefined && secondWord !== undefined && firstWord !== secondWord;
}

/**
 * Tests whether the names may denote two variants of a product. A suffix of the part number may
 * then stand for the variant, and not for a pack.
 */
export function mayNameVariants(product: MatchableProduct, sheet: SheetFacts): boolean {
  const name = toSystematicName(product.name);
  const sheetName = toSystematicName(sheet.productName ?? '');
  return (
    hasOwnProductWord({ ...product, name }, withSystematicNames(sheet)) ||
    (shareTradeWord(product, sheet)
      ? hasOwnSheetForm(name, sheetName)
      : hasOwnSheetWord(`${product.partNumber} ${name}`, sheetName)) ||
    isPreparationName(name) !== isPreparationName(sheetName) ||
    endInDifferentCategories(name, sheetName)
  );
}

/** Tests for the sheet of a thinner or a primer, which may print the number of what it is for. */
export function isCompanionSheet(product: MatchableProduct, sheet: SheetFacts): boolean {
  const isCompanionWord = (token: string): boolean =>
    classifyWord(token) === 'companion' && !AMBIGUOUS_COMPANIONS.includes(token);
  return (
    getTokens(sheet.productName ?? '').some(isCompanionWord) &&
    !getTokens(product.name).some(isCompanionWord)
  );
}
