import { findSheetTerms } from './chemicalConflict';
import { findChemicalTerms } from './chemicalTerms';
import { getTokens } from './productName';
import { getCategory, isOfKind, listCategories } from './productWords';
import {
  getAllSheetNames,
  getSheetCompanies,
  type MatchableProduct,
  type SheetFacts,
} from './sheetFacts';

/** Words that too many unrelated products share. */
const UNSPECIFIC_WORDS = /^(?:acid[eo]?|chemical|produ[cki]to?|mixture|industrial|salt)s?$/;
const CONSONANT_ABBREVIATION = /^\p{L}[^aeiou\d]+$/u;
const MIN_PREFIX_LENGTH = 4;
const MIN_MISTYPED_LENGTH = 7;
const KEYWORD_STEM_LENGTH = 7;

/** Tests whether `shortWord` is `word` without some of its letters: clnr, or a mistyped actone. */
function isContractionOf(shortWord: string, word: string): boolean {
  const lacksOneLetter = word.length >= MIN_MISTYPED_LENGTH && shortWord.length === word.length - 1;
  if (shortWord[0] !== word[0]) return false;
  if (!lacksOneLetter && !CONSONANT_ABBREVIATION.test(shortWord)) return false;
  let foundCount = 0;
  for (const letter of word) {
    if (letter === shortWord[foundCount]) foundCount += 1;
  }
  return foundCount === shortWord.length;
}

/** Tests for one word in two languages, inflections or compounds: glass and Glasreiniger. */
export function areWordsSimilar(first: string, second: string): boolean {
  const [shorter, longer] = first.length <= second.length ? [first, second] : [second, first];
  if (shorter === longer || isContractionOf(shorter, longer)) return true;
  return (
    shorter.length >= MIN_PREFIX_LENGTH &&
    !/\d/.test(shorter) &&
    (longer.includes(shorter) || longer.startsWith(shorter.slice(0, MIN_PREFIX_LENGTH)))
  );
}

/** Returns a test for whether `sheet` has a given word, or one like it, where it names its product. */
export function createWordTest(sheet: SheetFacts): (token: string) => boolean {
  const texts = [...getAllSheetNames(sheet), ...sheet.uses, sheet.otherNumbers.join(' ')];
  const nameTokens = [...new Set(texts.flatMap(getTokens))];
  const categories = listCategories(nameTokens);
  const keywordStems = getTokens(sheet.keywords).map((word) => word.slice(0, KEYWORD_STEM_LENGTH));
  const sheetTerms = findSheetTerms(sheet);
  return (token) =>
    nameTokens.some((nameToken) => areWordsSimilar(token, nameToken)) ||
    keywordStems.includes(token.slice(0, KEYWORD_STEM_LENGTH)) ||
    findChemicalTerms(token).some((term) => sheetTerms.includes(term)) ||
    categories.some((category) => category === getCategory(token));
}

export function isUnspecificWord(token: string): boolean {
  return UNSPECIFIC_WORDS.test(token);
}

/** Returns the words that tell `name` from the other products of its manufacturer. */
export function getSpecificTokens(
  name: string,
  product: MatchableProduct,
  sheet: SheetFacts,
): string[] {
  const companyTokens = [product.manufacturer, ...getSheetCompanies(sheet)].flatMap(getTokens);
  return getTokens(name).filter(
    (token) =>
      !companyTokens.includes(token) &&
      !isUnspecificWord(token) &&
      !isOfKind(token, 'function', 'variant'),
  );
}
