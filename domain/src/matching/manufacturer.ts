import { toComparisonKey } from '../text';
import { areDisjoint } from './areDisjoint';
import {
  COMMON_LEADING_WORDS,
  CONNECTING_WORDS,
  LEGAL_FORMS,
  TERRITORY_WORDS,
  TRADE_WORDS,
} from './companyWords';
import { foldText, foldUmlautDigraphs } from './foldText';
import {
  ALIASES_WITH_TRADE,
  AMBIGUOUS_ALIASES,
  MANUFACTURER_FAMILIES,
} from './manufacturerFamilies';
import { memoize } from './memoize';

export interface KnownManufacturer {
  family: string;
  brand: string;
}

const WEB_ADDRESS =
  /\b(?:https?:\/\/)?(?:[a-z0-9-]+\.)*?([a-z0-9-]{2,})\.(?:com?\.[a-z]{2}|com|net|org|biz|info|eu|de|fr|es|it|nl|be|at|ch|ca|us|uk|in|mx|jp|cn|io)\b(?:\/\S*)?/g;
const DOTTED_INITIALS = /\b(?:[a-z]\.)+[a-z]\b/g;
/** Makes "Labs" equal "Laboratories", and "Chemie" equal "Chemicals". */
const TRADE_STEM_LENGTH = 3;
const MIN_STEM_LENGTH = 5;

function splitWords(text: string): string[] {
  const foldedText = foldText(text)
    .replace(WEB_ADDRESS, '$1')
    .replace(DOTTED_INITIALS, (initials) => initials.replace(/\./g, ''))
    .replace(/['’`]/g, '');
  return foldUmlautDigraphs(foldedText).match(/[\p{L}\p{N}]+/gu) ?? [];
}

const jurisdictionsByLegalForm = new Map(
  Object.entries(LEGAL_FORMS).flatMap(([jurisdiction, forms]) =>
    splitWords(forms).map((form) => [form, jurisdiction] as const),
  ),
);
const tradeWords = new Set(splitWords(TRADE_WORDS));
const descriptiveWords = new Set([...tradeWords, ...splitWords(TERRITORY_WORDS)]);
const connectingWords = new Set(splitWords(CONNECTING_WORDS));
const commonLeadingWords = new Set([...splitWords(COMMON_LEADING_WORDS), ...descriptiveWords]);

/** Returns the words of `name` up to its legal form, without parenthesized remarks. */
export const getCompanyWords = memoize((name): readonly string[] => {
  const words = splitWords(name.replace(/(\S)\s*\([^)]*\)/g, '$1 ')).filter(
    (word) => !connectingWords.has(word),
  );
  const legalFormIndex = words.findIndex(
    (word, index) => index > 0 && jurisdictionsByLegalForm.has(word),
  );
  return legalFormIndex === -1 ? words : words.slice(0, legalFormIndex);
});

function parseAliases(aliasList: string): string[] {
  return aliasList.split(',').map((alias) => getCompanyWords(alias).join(''));
}

const ambiguousAliases = new Set(parseAliases(AMBIGUOUS_ALIASES));
const manufacturersByAlias = new Map<string, KnownManufacturer>(
  Object.entries(MANUFACTURER_FAMILIES).flatMap(([family, brands]) =>
    Object.entries(brands).flatMap(([brand, aliasList]) =>
      parseAliases(aliasList).map((alias) => [alias, { family, brand }] as const),
    ),
  ),
);

/** Returns the family and brand of the longest alias that `name` starts with. */
export const findKnownManufacturer = memoize((name): KnownManufacturer | null => {
  const words = getCompanyWords(name);
  for (let wordCount = words.length; wordCount > 0; wordCount -= 1) {
    const alias = words.slice(0, wordCount).join('');
    const manufacturer = manufacturersByAlias.get(alias);
    if (!manufacturer) continue;
    const namesNoOtherCompany = words
      .slice(wordCount)
      .every(
        (word) =>
          descriptiveWords.has(word) ||
          manufacturersByAlias.get(word)?.family === manufacturer.family,
      );
    if (namesNoOtherCompany || !ambiguousAliases.has(alias)) return manufacturer;
  }
  return null;
});

/** Returns the folded words of a company's name, without its legal form, trade or territory. */
export function getIdentifyingWords(name: string): string[] {
  const words = [...getCompanyWords(name)];
  const minWordCount = commonLeadingWords.has(words[0] ?? '') ? 2 : 1;
  while (words.length > minWordCount && descriptiveWords.has(words.at(-1) ?? '')) words.pop();
  return words;
}

/** Returns a key that is equal for all the names and spellings of one manufacturer family. */
export const getManufacturerKey = memoize((name): string => {
  const key = findKnownManufacturer(name)?.family ?? getIdentifyingWords(name).join('');
  return key || toComparisonKey(name);
});

/**
 * Tests whether `text`, a company or product name, starts with all of `manufacturer` but its legal
 * form. "Northfield Flavors" starts with "Northfield Inc.", and not with "Northfield Scientific".
 */
export function startsWithManufacturer(text: string, manufacturer: string): boolean {
  const prefix = getCompanyWords(manufacturer).join('');
  if (prefix.length < 2 || commonLeadingWords.has(prefix) || ambiguousAliases.has(prefix)) {
    return false;
  }
  const words = getCompanyWords(text);
  return words.some((_, index) => words.slice(0, index + 1).join('') === prefix);
}

/** Tests whether the letters of `manufacturer` occur in `text`, at a word boundary or not. */
export function containsLettersOf(text: string, manufacturer: string): boolean {
  const letters = splitWords(text)
    .filter((word) => !connectingWords.has(word))
    .join('');
  return getCompanyWords(manufacturer).every((word) => letters.includes(word));
}

/** Tests whether `shortName` is only the first word of `name`, and no known company's alias. */
export function isFirstWordOf(shortName: string, name: string): boolean {
  return (
    !findKnownManufacturer(shortName) &&
    getCompanyWords(shortName).join(' ') === getCompanyWords(name)[0]
  );
}

/**
 * Tests whether the first word of `name` is `shortName` with a suffix that names no other company:
 * "NorthTech" for "NorthTechnology", or "Northfield" for "northfieldusa.com".
 */
export function isStemOf(shortName: string, name: string): boolean {
  const stem = getCompanyWords(shortName).join('');
  const [firstWord = ''] = getCompanyWords(name);
  return (
    stem.length >= MIN_STEM_LENGTH &&
    !commonLeadingWords.has(stem) &&
    !findKnownManufacturer(shortName) &&
    firstWord.startsWith(stem) &&
    [...descriptiveWords, ...jurisdictionsByLegalForm.keys()].some(
      (suffix) => firstWord.endsWith(suffix) && firstWord.length - suffix.length <= stem.length,
    )
  );
}

function isAcronymOf(acronym: string, name: string): boolean {
  // The initials may include the legal form's, and the capitals inside a word: GlaxoSmithKline.
  const spacedName = name.replace(/(?<=\p{Ll})\p{Lu}/gu, ' $&');
  const wordLists = [
    getCompanyWords(name),
    splitWords(name),
    getCompanyWords(spacedName),
    getIdentifyingWords(spacedName),
  ];
  return wordLists.some(
    (words) =>
      words.length >= 3 &&
      words.map((word) => word.charAt(0)).join('') === getCompanyWords(acronym).join(''),
  );
}

/** Tests whether `shortName` is `name` with its words cut short, as "NorthTech Labs". */
function isTruncationOf(shortName: string, name: string): boolean {
  const [shortWords = [], words = []] = [shortName, name].map(getCompanyWords);
  return (
    shortWords.length > 1 &&
    shortWords.every(
      (word, index) =>
        word === words[index] ||
        (word.length > 2 && words[index]?.startsWith(word.replace(/s$/, ''))),
    )
  );
}

/** Tests whether two names denote one manufacturer: one family, a short form or an acronym. */
export function isSameManufacturer(first: string, second: string): boolean {
  return (
    getManufacturerKey(first) === getManufacturerKey(second) ||
    startsWithManufacturer(first, second) ||
    startsWithManufacturer(second, first) ||
    isTruncationOf(first, second) ||
    isTruncationOf(second, first) ||
    isAcronymOf(first, second) ||
    isAcronymOf(second, first)
  );
}

function getJurisdictions(name: string): string[] {
  return splitWords(name)
    .slice(1)
    .flatMap((word) => jurisdictionsByLegalForm.get(word) ?? [])
    .filter((jurisdiction) => jurisdiction !== 'any');
}

function getTradeStems(name: string): string[] {
  return getCompanyWords(name)
    .filter((word) => tradeWords.has(word))
    .map((word) => word.slice(0, TRADE_STEM_LENGTH));
}

function getAliasAndTrade(name: string): string {
  return `${getIdentifyingWords(name).join('')} ${getTradeStems(name)[0]}`;
}

const aliasesWithTrade = new Set(ALIASES_WITH_TRADE.split(',').map(getAliasAndTrade));

/** Tests whether `name` joins an ambiguous alias to a trade that its family is not known by. */
function hasUnknownTrade(name: string): boolean {
  return (
    ambiguousAliases.has(getIdentifyingWords(name).join('')) &&
    getTradeStems(name).length > 0 &&
    !aliasesWithTrade.has(getAliasAndTrade(name))
  );
}

/**
 * Tests whether two companies may share only their name: they differ in jurisdiction (Inc. and Pty
 * Ltd) or in trade (Scientific and Adhesives), and the table of families does not join them.
 */
export function mayBeUnrelatedCompanies(first: string, second: string): boolean {
  if (!isSameManufacturer(first, second)) return false;
  if (findKnownManufacturer(first)) return hasUnknownTrade(first) !== hasUnknownTrade(second);
  return (
    areDisjoint(getJurisdictions(first), getJurisdictions(second)) ||
    areDisjoint(getTradeStems(first), getTradeStems(second))
  );
}
