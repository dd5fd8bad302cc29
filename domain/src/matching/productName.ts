import { areDisjoint } from './areDisjoint';
import { PAIRED_PRODUCT_MARKERS } from './contrastingTerms';
import { foldText, foldUmlautDigraphs } from './foldText';
import { memoize } from './memoize';
import {
  GRADE_PHRASES,
  HYDRATION_WORDS,
  NAME_ANNOTATIONS,
  ORDERING_WORDS,
  SOLUTION_WORDS,
  SPELLING_VARIANTS,
  USUALLY_DILUTED,
} from './nameVocabulary';
import { dropTrailingPackaging, isOfKind, toSingular, type WordKind } from './productWords';

export interface ParsedName {
  /** The words, numbers and signs that identify the product. */
  tokens: string[];
  /** One entry for each of `OPTIONAL_DETAILS`, empty where the name does not state it. */
  details: string[];
  grades: string[];
}

const GRADE_PATTERNS = GRADE_PHRASES.split(',')
  .map((phrase) => phrase.trim().replace(/\./g, '\\.').replace(/ /g, '[ ,(]+'))
  .sort((first, second) => second.length - first.length);
const GRADE = new RegExp(`\\b(?:${GRADE_PATTERNS.join('|')})\\b`, 'g');

/** A percentage from 95: "≥99.5%", "min. 98%", "99+%". The end of a range is no purity. */
const PURITY = /(?:^|[\s(≥>=]|,\s)(?:min\.? ?)?(9[5-9](?:[.,]\d+)?) ?\+? ?%/;
const CONCENTRATION_BASIS = /\b([wvm]\/[wvm])\b/;
/** Grams and liters count only at the end. Without a space, 5L and 500g are sizes, and 316L a grade. */
const PACK_SIZE =
  /(?:^|[\s,(])(\d+(?:[.,]\d+)?(?: ?(?:ml|kg|oz|lbs?|gal|qt)(?![\w/])|(?: |(?<=[ .,]\d|0))[gl](?=\.?(?: [a-z]{3,9})?\)?$)))/;
/** Details that one name may omit, but on which two names must not disagree. */
const OPTIONAL_DETAILS = [PACK_SIZE, PURITY, CONCENTRATION_BASIS];

const CONCENTRATION = /\d ?(?:%|(?:m?[mn]|ppm|mol|x)\b|m?g\/)/;
const ABBREVIATION = /^(.+?) \(([A-Z]{2,6})\)/;
/** A ™ or ® that is drawn as raised letters or in a symbol font is extracted as text. */
const SUPERSCRIPT_TRADEMARK =
  /(?<=\p{Ll} ?|\p{Lu}{4})TM\b|(?<=\p{L}{3}) \(R\)(?= )|\(R\*\)|(?<=[a-z\d])[ÒÔ]/gu;
/** A number, a word, or a sign that tells products apart: %, +, the prime of 2', (-). */
const TOKEN = /\d+(?:[.,]\d+)*|\.\d+|\p{L}+|[%+±<]|(?<=\d)'|\(-\)/gu;

/** Removes a parenthesized abbreviation of the words before it, as in "Tetrahydrofuran (THF)". */
function stripAbbreviation(name: string): string {
  return name.replace(ABBREVIATION, (match, words: string, letters: string) => {
    const isRomanNumeral = /^[IVX]+$/.test(letters);
    const subsequence = [...letters].map((letter) => `[^${letter}]*${letter}`).join('');
    const isAbbreviation = new RegExp(`^(?=${letters[0]})${subsequence}`, 'i').test(words);
    return isAbbreviation && !isRomanNumeral ? words : match;
  });
}

/** Returns `name` folded, and with one spelling for each word and concentration. */
export function normalizeName(name: string): string {
  return SPELLING_VARIANTS.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    foldText(stripAbbreviation(name).replace(SUPERSCRIPT_TRADEMARK, ''))
      .replace(/\s+/g, ' ')
      .trim(),
  );
}

function stripAnnotations(text: string): string {
  return NAME_ANNOTATIONS.reduce((result, pattern) => result.replace(pattern, ''), text).trim();
}

export const parseName = memoize((name): ParsedName => {
  let text = stripAnnotations(normalizeName(name));
  const details: string[] = [];
  for (const pattern of OPTIONAL_DETAILS) {
    details.push(pattern.exec(text)?.[1]?.replace(',', '.').replace(' ', '') ?? '');
    if (pattern !== PURITY || !USUALLY_DILUTED.test(text)) text = text.replace(pattern, ' ');
  }
  if (CONCENTRATION.test(text)) text = text.replace(SOLUTION_WORDS, ' ');
  const tokens = foldUmlautDigraphs(text.replace(GRADE, ' ')).match(TOKEN) ?? [];
  return {
    tokens: dropTrailingPackaging(tokens.map((token) => toSingular(token.replace(/,/g, '.')))),
    details,
    grades: text.match(GRADE) ?? [],
  };
});

export function getTokens(name: string): string[] {
  return parseName(name).tokens;
}

export function hasWordOfKind(name: string, kind: WordKind): boolean {
  return getTokens(name).some((token) => isOfKind(token, kind));
}

export function isNumber(token: string | undefined): boolean {
  return /\d/.test(token ?? '');
}

/** Tests for a number or a single letter. The unit of "0.1 M" belongs to its number. */
function isLocant(token: string, previousToken: string | undefined): boolean {
  const isUnit = /^[mnx]$/.test(token) && isNumber(previousToken);
  return /^(?:[\d.]+|\p{L})$/u.test(token) && !isUnit;
}

/** Returns one key that ignores word breaks and, where that is safe, one that ignores word order. */
export function getNameKeys({ tokens }: ParsedName): string[] {
  if (tokens.length === 0) return [];
  const orderedKey = tokens
    .map((token, index) => (isNumber(token) && isNumber(tokens[index - 1]) ? `-${token}` : token))
    .join('');
  // A pH keeps its number wherever it stands.
  const terms = tokens
    .join(' ')
    .replace(/\bph (?=\d)/, 'ph')
    .split(' ');
  const locants = terms.filter((term, index) => isLocant(term, terms[index - 1]));
  const statesComposition = tokens.some(
    (token) => token === '%' || isOfKind(token, 'chemical', 'ingredient'),
  );
  const isOrderSignificant =
    (locants.length > 1 && statesComposition) ||
    tokens.some((token) => ORDERING_WORDS.includes(token));
  if (isOrderSignificant) return [orderedKey];
  // Several numbers keep their order among themselves: 10-20-30 is not 30-20-10.
  const orderedLocants = locants.length > 1 ? locants : [];
  return [orderedKey, [...terms.sort(), ...orderedLocants].join(' ')];
}

/** Tests for the same name. There is no tolerance, because a near name is another product. */
export function isSameName(first: ParsedName, second: ParsedName): boolean {
  // Most names differ in length, and `getNameKeys` is slow.
  if (first.tokens.join('').length !== second.tokens.join('').length) return false;
  const secondKeys = getNameKeys(second);
  return (
    getNameKeys(first).some((key) => secondKeys.includes(key)) &&
    first.details.every(
      (detail, index) => !detail || !second.details[index] || detail === second.details[index],
    )
  );
}

export function haveDifferentPurities(first: string, second: string): boolean {
  const getPurities = (name: string): string[] => {
    const purity = parseName(name).details[OPTIONAL_DETAILS.indexOf(PURITY)];
    return purity ? [purity] : [];
  };
  return areDisjoint(getPurities(first), getPurities(second));
}

/** Tests for the same grades and details. */
export function haveSameQualifiers(first: ParsedName, second: ParsedName): boolean {
  const getQualifiers = ({ details, grades }: ParsedName): string => [...details, ...grades].join();
  return getQualifiers(first) === getQualifiers(second);
}

/** Tests whether one name contains every token of the other. Never a match by itself. */
export function areNamesRelated(first: string, second: string): boolean {
  const [shorter = [], longer = []] = [first, second]
    .map((name) => parseName(name).tokens)
    .sort((firstTokens, secondTokens) => firstTokens.length - secondTokens.length);
  return shorter.length > 0 && shorter.every((token) => longer.includes(token));
}

/** Tests whether the names have a word of three or more characters in common. */
export function haveCommonWord(first: string, second: string): boolean {
  const secondTokens = parseName(second).tokens;
  return parseName(first).tokens.some((token) => token.length > 2 && secondTokens.includes(token));
}

/** Tests whether `name` denotes a dilution, a hydrate or a kit's component. */
export function isPreparationName(name: string): boolean {
  const text = foldText(name).replace(PURITY, ' ');
  return [CONCENTRATION, SOLUTION_WORDS, HYDRATION_WORDS, ...PAIRED_PRODUCT_MARKERS.flat()].some(
    (pattern) => text.search(pattern) !== -1,
  );
}
