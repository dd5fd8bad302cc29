import { areDisjoint } from './areDisjoint';
import { CONTRASTING_TERMS, PAIRED_PRODUCT_MARKERS, USE_DILUTION } from './nameVocabulary';
import { isNumber, normalizeName, parseName } from './productName';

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

function differOnlyInNumbers(first: string, second: string): boolean {
  const [firstTokens = [], secondTokens = []] = [first, second].map((name) =>
    parseName(name).tokens.sort(),
  );
  const maskNumbers = (tokens: string[]): string =>
    tokens.map((token) => (isNumber(token) ? '#' : token)).join(' ');
  return (
    maskNumbers(firstTokens) === maskNumbers(secondTokens) &&
    firstTokens.join(' ') !== secondTokens.join(' ')
  );
}

/**
 * Tests whether the names denote neighboring products, such as 1% and 10%, or Part A and Part B.
 * Unrelated names do not conflict, because one may be a translation or a formula of the other.
 */
export function areNamesConflicting(first: string, second: string): boolean {
  return (
    haveContrastingTerms(first, second) ||
    differOnlyInNumbers(first, second) ||
    isUseDilution(first) !== isUseDilution(second)
  );
}
