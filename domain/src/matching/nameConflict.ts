import { areDisjoint } from './areDisjoint';
import { namesAnotherChemical } from './chemicalConflict';
import { toSystematicName, withSystematicNames } from './commonNames';
import { haveDifferentConcentrations } from './concentration';
import { CONTRASTING_MARKERS, CONTRASTING_TERMS, USE_DILUTION } from './contrastingTerms';
import { getTokens, hasWordOfKind, isNumber, isSameName, parseName } from './productName';
import { isOfKind } from './productWords';
import { getAllSheetNames, type SheetFacts } from './sheetFacts';

/** Captures the word that is negated: non-chlorinated, without alcohol, lead-free. */
const NEGATION = /\b(?:non|without)[ -](\p{L}+)|(\p{L}+)[ -]free\b/gu;
/** Captures a word and the integer after it, unless that is a quantity or starts a range. */
const NUMBERED_WORD =
  /(\p{L}+)[ #-]*(\d+)(?:[.,]\d+)?(?=$|[,)]? (?!series|to\b|[%\d&/-]|\p{L}{1,3}\b)|\))/gu;

/** Returns, for each kind of contrast, the terms of that kind that `name` states. */
function findContrastingTerms(name: string): string[][] {
  return [
    ...CONTRASTING_TERMS.map((pattern) => name.match(pattern) ?? []),
    ...CONTRASTING_MARKERS.map((markers) =>
      markers.filter((marker) => marker.test(name)).map(({ source }) => source),
    ),
  ];
}

function haveContrastingTerms(first: string, second: string): boolean {
  const secondTerms = findContrastingTerms(second);
  return findContrastingTerms(first).some((terms, index) =>
    areDisjoint(terms, secondTerms[index] ?? []),
  );
}

function findNegatedWords(name: string): string[] {
  return [...name.matchAll(NEGATION)].flatMap(([, wordAfter, wordBefore]) =>
    getTokens(wordAfter ?? wordBefore ?? ''),
  );
}

/** Tests whether `first` negates a word that `second` states without a negation. */
function negatesWordOf(first: string, second: string): boolean {
  return (
    findNegatedWords(second).length === 0 &&
    findNegatedWords(first).some((word) => getTokens(second).includes(word))
  );
}

function differOnlyInNumbers(first: string, second: string): boolean {
  const firstTokens = [...getTokens(first)].sort();
  const secondTokens = [...getTokens(second)].sort();
  const maskNumbers = (tokens: string[]): string =>
    tokens.map((token) => (isNumber(token) ? '#' : token)).join(' ');
  return (
    maskNumbers(firstTokens) === maskNumbers(secondTokens) &&
    firstTokens.join(' ') !== secondTokens.join(' ')
  );
}

/** Returns the trade words of `name` that precede a number which `otherText` lacks. */
function findWordsBeforeOwnNumber(name: string, otherText: string): string[] {
  const otherNumbers: string[] = otherText.match(/\d+/g) ?? [];
  return [...name.matchAll(NUMBERED_WORD)]
    .filter(([, , number = '']) => !otherNumbers.includes(number))
    .map(([, word = '']) => word)
    .filter((word) => !isOfKind(word, 'chemical', 'category', 'function'));
}

/** Tests whether one word has two grade numbers: "Velox 242", "Velox 271 High Strength". */
function namesAnotherGrade(name: string, sheetName: string, allSheetNames: string): boolean {
  const sheetWords = findWordsBeforeOwnNumber(sheetName, name);
  return findWordsBeforeOwnNumber(name, allSheetNames).some((word) => sheetWords.includes(word));
}

/** Tests whether the sheet is for a near product, such as 10% for 1%, or Part B for Part A. */
export function hasNameConflict(productName: string, printedSheet: SheetFacts): boolean {
  if (isSameName(parseName(productName), parseName(printedSheet.productName ?? ''))) return false;
  const name = toSystematicName(productName);
  const sheet = withSystematicNames(printedSheet);
  const sheetName = sheet.productName ?? '';
  // A sheet that is named by a code may state "Part A" only among its other names.
  const allSheetNames = getAllSheetNames(sheet).join('; ');
  // In a trade name, "3M" or "2X" is no concentration.
  const isReagent = hasWordOfKind(sheetName, 'chemical') || hasWordOfKind(sheetName, 'preparation');
  return (
    haveContrastingTerms(name, sheetName) ||
    haveContrastingTerms(name, allSheetNames) ||
    namesAnotherChemical(name, sheet) ||
    (isReagent && haveDifferentConcentrations(name, sheetName)) ||
    negatesWordOf(name, sheetName) ||
    negatesWordOf(sheetName, name) ||
    differOnlyInNumbers(name, sheetName) ||
    namesAnotherGrade(name, sheetName, allSheetNames) ||
    USE_DILUTION.test(name) !== USE_DILUTION.test(sheetName)
  );
}
