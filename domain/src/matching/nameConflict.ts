import { areDisjoint } from './areDisjoint';
import { findChemicalTerms } from './chemicalTerms';
import { CONTRASTING_TERMS, PAIRED_PRODUCT_MARKERS, USE_DILUTION } from './nameVocabulary';
import { isNumber, normalizeName, parseName } from './productName';
import { getAllSheetNames, type SheetFacts } from './sheetFacts';

/** Returns, for each kind of contrast, the terms of that kind that `name` states. */
function findContrastingTerms(name: string): string[][] {
  const text = normalizeName(name);
  return [
    ...CONTRASTING_TERMS.map((pattern) => text.match(pattern) ?? []),
    ...PAIRED_PRODUCT_MARKERS.map((markers) =>
      markers.filter((marker) => marker.test(text)).map(({ source }) => source),
    ),
  ];
}

function haveContrastingTerms(first: string, second: string): boolean {
  const secondTerms = findContrastingTerms(second);
  return findContrastingTerms(first).some((terms, index) =>
    areDisjoint(terms, secondTerms[index] ?? []),
  );
}

function isUseDilution(name: string): boolean {
  return USE_DILUTION.test(normalizeName(name));
}

/** Tests whether `first` has "non-" before a word that `second` states without it. */
function negatesWordOf(first: string, second: string): boolean {
  const [firstTokens = [], secondTokens = []] = [first, second].map(
    (name) => parseName(name).tokens,
  );
  return (
    !secondTokens.includes('non') &&
    firstTokens.some(
      (token, index) => firstTokens[index - 1] === 'non' && secondTokens.includes(token),
    )
  );
}

function differOnlyInNumbers(first: string, second: string): boolean {
  const [firstTokens = [], secondTokens = []] = [first, second].map((name) =>
    [...parseName(name).tokens].sort(),
  );
  const maskNumbers = (tokens: string[]): string =>
    tokens.map((token) => (isNumber(token) ? '#' : token)).join(' ');
  return (
    maskNumbers(firstTokens) === maskNumbers(secondTokens) &&
    firstTokens.join(' ') !== secondTokens.join(' ')
  );
}

/** Tests whether each side names a chemical that the other lacks, as potassium and sodium do. */
function namesAnotherChemical(name: string, sheet: SheetFacts): boolean {
  const terms = findChemicalTerms(name);
  const sheetTerms = [...getAllSheetNames(sheet), sheet.keywords].flatMap(findChemicalTerms);
  return (
    terms.some((term) => !sheetTerms.includes(term)) &&
    findChemicalTerms(sheet.productName ?? '').some((term) => !terms.includes(term))
  );
}

/**
 * Tests whether `sheet` is for a near product of `name`, such as 10% for 1%, or Part B for Part A.
 */
export function hasNameConflict(name: string, sheet: SheetFacts): boolean {
  const sheetName = sheet.productName ?? '';
  // A sheet that is named by a code may state "Part A" only among its other names.
  const allSheetNames = getAllSheetNames(sheet).join('; ');
  return (
    haveContrastingTerms(name, sheetName) ||
    haveContrastingTerms(name, allSheetNames) ||
    namesAnotherChemical(name, sheet) ||
    negatesWordOf(name, sheetName) ||
    negatesWordOf(sheetName, name) ||
    differOnlyInNumbers(name, sheetName) ||
    isUseDilution(name) !== isUseDilution(sheetName)
  );
}
