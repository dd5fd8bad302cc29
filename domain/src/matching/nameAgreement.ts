import { findSheetTerms } from './chemicalConflict';
import { findChemicalTerms, isChemicalWord } from './chemicalTerms';
import { toSystematicName, withSystematicNames } from './commonNames';
import { getTokens, hasWordOfKind } from './productName';
import { getCategory, isOfKind } from './productWords';
import { getAllSheetNames, type MatchableProduct, type SheetFacts } from './sheetFacts';
import { areWordsSimilar, createWordTest, getSpecificTokens } from './similarWords';

/** Formulas and acronyms, such as NaF and HEPES. */
const SHORTHAND = /^(?:[A-Z][a-z]?){2,5}$/;
const ACRONYM = /^[A-Z]{3,}$/;
const COMMON_CATION = /^(?:sodium|potassium|ammonium|calcium|magnesium)$/;
const COMMON_ANION = /(?:chloride|bromide|sulfate|nitrate|acetate|oxide)$/;

/** Removes the common ion of a salt, which kanamycin sulfate shares with streptomycin sulfate. */
function dropCounterIon(tokens: string[]): string[] {
  const chemicalWordCount = tokens.filter(isChemicalWord).length;
  const ions = tokens.filter(
    (token) => COMMON_ANION.test(token) || (COMMON_CATION.test(token) && chemicalWordCount > 1),
  );
  return ions.length === 1 && tokens.length > 1
    ? tokens.filter((token) => token !== ions[0])
    : tokens;
}

/** Tests half of the `tokens`. Categories, such as "cleaner", count only if there is nothing else. */
function isHalfFound(tokens: string[], isFound: (token: string) => boolean): boolean {
  const uncategorizedTokens = dropCounterIon(tokens.filter((token) => !getCategory(token)));
  const testedTokens = uncategorizedTokens.length > 0 ? uncategorizedTokens : tokens;
  return testedTokens.filter(isFound).length * 2 >= testedTokens.length;
}

/** Tests for "Silicone mold release" against a mold cleaner: another category, and a further word. */
function namesAnotherCategory(product: MatchableProduct, sheet: SheetFacts): boolean {
  const isOnSheet = createWordTest(sheet);
  const tokens = getSpecificTokens(product.name, product, sheet);
  const categoryTokens = tokens.filter(getCategory);
  return (
    hasWordOfKind(sheet.productName ?? '', 'category') &&
    categoryTokens.length > 0 &&
    !categoryTokens.some(isOnSheet) &&
    tokens.some((token) => !getCategory(token) && !isOnSheet(token))
  );
}

/** Tests for sodium sulfite against acesulfame: no similar word, and a term that the sheet lacks. */
function namesUnrelatedChemical({ name }: MatchableProduct, sheet: SheetFacts): boolean {
  const sheetTerms = findSheetTerms(sheet);
  const sheetTokens = getAllSheetNames(sheet).flatMap(getTokens);
  return (
    findChemicalTerms(name).some((term) => !sheetTerms.includes(term)) &&
    !getTokens(name).some((token) =>
      sheetTokens.some((sheetToken) => areWordsSimilar(token, sheetToken)),
    )
  );
}

function shareHalfOfWords(product: MatchableProduct, sheet: SheetFacts): boolean {
  if (namesAnotherCategory(product, sheet) || namesUnrelatedChemical(product, sheet)) return false;
  const isInProductName = (token: string): boolean =>
    getTokens(product.name).some((productToken) => areWordsSimilar(token, productToken));
  return (
    isHalfFound(getSpecificTokens(product.name, product, sheet), createWordTest(sheet)) ||
    isHalfFound(getSpecificTokens(sheet.productName ?? '', product, sheet), isInProductName)
  );
}

/**
 * Tests whether `name` could stand for `otherName` without sharing a word: it has only codes, words
 * for its form, and at most one formula or acronym.
 */
export function mayBeShorthandFor(name: string, otherName: string): boolean {
  const words = name
    .split(/[ ,]+/)
    .filter((word) => /\p{L}{3}/u.test(word) && !/\d/.test(word))
    .filter((word) => !getTokens(word).every((token) => isOfKind(token, 'variant')));
  const [word] = words;
  const isOtherChemical = hasWordOfKind(toSystematicName(otherName), 'chemical');
  // A known formula or acronym was already compared under its systematic name.
  if (isOtherChemical && hasWordOfKind(toSystematicName(name), 'chemical')) return false;
  if (word === undefined) return true;
  if (words.length > 1 || !SHORTHAND.test(word)) return false;
  const hasAllLetters = [...word].every((letter) => otherName.toUpperCase().includes(letter));
  return !isOtherChemical || !ACRONYM.test(word) || hasAllLetters;
}

/** Tests whether half of the specific words of either name are found on the other side. */
export function doNamesAgree(product: MatchableProduct, sheet: SheetFacts): boolean {
  const systematicProduct = { ...product, name: toSystematicName(product.name) };
  return (
    shareHalfOfWords(product, sheet) ||
    shareHalfOfWords(systematicProduct, withSystematicNames(sheet)) ||
    mayBeShorthandFor(sheet.productName ?? '', product.name)
  );
}

/** Tests for a name such as "Threadlocker", on a sheet that states no category to contradict it. */
function namesOnlyCategory(tokens: string[], sheet: SheetFacts): boolean {
  const sheetName = sheet.productName ?? '';
  return (
    tokens.every(getCategory) &&
    !hasWordOfKind(sheetName, 'chemical') &&
    ![sheetName, ...sheet.uses].some((text) => hasWordOfKind(text, 'category'))
  );
}

/**
 * Tests whether the product's name could denote the product of `sheet`. If not, an equal part
 * number was more likely mistyped.
 */
export function isPlausibleName(product: MatchableProduct, sheet: SheetFacts): boolean {
  const tokens = getSpecificTokens(product.name, product, sheet);
  const mayBeTranslation = sheet.language !== 'en' && tokens.some(createWordTest(sheet));
  return (
    mayBeTranslation ||
    doNamesAgree(product, sheet) ||
    mayBeShorthandFor(product.name, sheet.productName ?? '') ||
    namesOnlyCategory(tokens, sheet)
  );
}
