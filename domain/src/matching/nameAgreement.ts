import { findChemicalTerms } from './chemicalTerms';
import { getTokens } from './productName';
import { classifyWord, getCategory } from './productWords';
import {
  getAllSheetNames,
  getSheetCompanies,
  type MatchableProduct,
  type SheetFacts,
} from './sheetFacts';

/** Words that too many unrelated products share. */
const UNSPECIFIC_WORDS = /^(?:acid[eo]?|chemical|produ[cki]to?|mixture|industrial)s?$/;
/** Formulas and acronyms, such as NaCl and DMSO. */
const SHORTHAND = /^(?:[A-Z][a-z]?){2,4}$/;
const MIN_PREFIX_LENGTH = 4;
const KEYWORD_STEM_LENGTH = 7;

/** Tests whether `abbreviation` is `word` without some of its letters, as "clnr" for "cleaner". */
function isAbbreviationOf(abbreviation: string, word: string): boolean {
  return (
    /^\p{L}[^aeiou\d]+$/u.test(abbreviation) &&
    new RegExp(`^${[...abbreviation].join('.*?')}`).test(word)
  );
}

/** Tests for one word in two languages, inflections or compounds: glass and Glasreiniger. */
function areWordsSimilar(first: string, second: string): boolean {
  const [shorter = '', longer = ''] = [first, second].sort((a, b) => a.length - b.length);
  if (shorter === longer || isAbbreviationOf(shorter, longer)) return true;
  return (
    shorter.length >= MIN_PREFIX_LENGTH &&
    !/\d/.test(shorter) &&
    (longer.includes(shorter) || longer.startsWith(shorter.slice(0, MIN_PREFIX_LENGTH)))
  );
}

/** Returns a test for whether `sheet` has a given word, or one like it, where it names its product. */
function createWordTest(sheet: SheetFacts): (token: string) => boolean {
  const nameTokens = [...getAllSheetNames(sheet), ...sheet.uses, ...sheet.otherNumbers].flatMap(
    getTokens,
  );
  const keywordStems = getTokens(sheet.keywords).map((word) => word.slice(0, KEYWORD_STEM_LENGTH));
  const sheetTerms = [...getAllSheetNames(sheet), sheet.keywords].flatMap(findChemicalTerms);
  return (token) =>
    nameTokens.some((nameToken) => areWordsSimilar(token, nameToken)) ||
    (token.length >= MIN_PREFIX_LENGTH &&
      keywordStems.includes(token.slice(0, KEYWORD_STEM_LENGTH))) ||
    findChemicalTerms(token).some((term) => sheetTerms.includes(term)) ||
    (getCategory(token) !== undefined && nameTokens.map(getCategory).includes(getCategory(token)));
}

/** Returns the words that tell `name` from the other products of its manufacturer. */
function getSpecificTokens(name: string, product: MatchableProduct, sheet: SheetFacts): string[] {
  const sharedTokens = [product.manufacturer, ...getSheetCompanies(sheet)].flatMap(getTokens);
  const tokens = getTokens(name).filter(
    (token) =>
      !sharedTokens.includes(token) &&
      !UNSPECIFIC_WORDS.test(token) &&
      !['function', 'variant'].includes(classifyWord(token)),
  );
  const uncategorizedTokens = tokens.filter((token) => !getCategory(token));
  return uncategorizedTokens.length > 0 ? uncategorizedTokens : tokens;
}

/** Tests whether `name` has no word to compare: only codes, and at most one formula or acronym. */
function isShorthand(name: string): boolean {
  const words = name.split(/[ ,]+/).filter((word) => /\p{L}{2}/u.test(word) && !/\d/.test(word));
  return words.length <= 1 && words.every((word) => SHORTHAND.test(word));
}

/** Tests whether half of the specific words of either name are found on the other side. */
export function doNamesAgree(product: MatchableProduct, sheet: SheetFacts): boolean {
  const isHalfFound = (name: string, isFound: (token: string) => boolean): boolean => {
    const tokens = getSpecificTokens(name, product, sheet);
    return tokens.filter(isFound).length * 2 >= tokens.length;
  };
  const isInProductName = (token: string): boolean =>
    getTokens(product.name).some((productToken) => areWordsSimilar(token, productToken));
  return (
    isShorthand(sheet.productName ?? '') ||
    isHalfFound(product.name, createWordTest(sheet)) ||
    isHalfFound(sheet.productName ?? '', isInProductName)
  );
}

/**
 * Tests whether the product's name could denote the product of `sheet`. If not, an equal part
 * number was more likely mistyped.
 */
export function isPlausibleName(product: MatchableProduct, sheet: SheetFacts): boolean {
  const tokens = getSpecificTokens(product.name, product, sheet);
  const mayBeTranslation =
    sheet.language !== 'en' &&
    [...tokens, ...getTokens(product.name).filter(getCategory)].some(createWordTest(sheet));
  return isShorthand(product.name) || mayBeTranslation || doNamesAgree(product, sheet);
}

/**
 * Tests whether only one of the two names has a chemical term or a word for a variant. A suffix of the part
 * number may then stand for that variant, and not for a pack.
 */
export function hasUnsharedVariantWord(product: MatchableProduct, sheet: SheetFacts): boolean {
  const marksVariant = (token: string): boolean =>
    token.length > 2 && ['variant', 'companion'].includes(classifyWord(token));
  const sheetTerms = [...getAllSheetNames(sheet), sheet.keywords].flatMap(findChemicalTerms);
  const productTerms = findChemicalTerms(product.name);
  const sheetTokens = [
    ...getAllSheetNames(sheet),
    ...sheet.uses,
    sheet.appearance,
    ...sheet.mentions,
  ].flatMap(getTokens);
  const productTokens = getTokens(product.name);
  return (
    productTerms.some((term) => !sheetTerms.includes(term)) ||
    findChemicalTerms(sheet.productName ?? '').some((term) => !productTerms.includes(term)) ||
    productTokens.some((token) => marksVariant(token) && !sheetTokens.includes(token)) ||
    getTokens(sheet.productName ?? '').some(
      (token) => marksVariant(token) && !productTokens.includes(token),
    )
  );
}
