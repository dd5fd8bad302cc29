import { areDisjoint } from './areDisjoint';
import { findChemicalTerms, getChemicalRoot } from './chemicalTerms';
import { HYDRATION_WORDS } from './nameVocabulary';
import { getTokens, isNumber, isSameName, parseName } from './productName';
import { classifyWord } from './productWords';
import { getAllSheetNames, type SheetFacts } from './sheetFacts';

/** Parentheses that hold a word, such as a synonym, and not an oxidation state. */
const REMARK = /\([^()]*\p{L}{4}[^()]*\)/gu;
/** Names often omit it: manganese dioxide is manganese(IV) oxide. */
const ANION_COUNT = /^(?:mon|di|tri|tetra?|penta?)(?=oxide|chloride)/;
/** Captures a position and the word that it belongs to: 2-nitrophenol, p-xylene. */
const LOCANT = /\b(\d|[omp])-(\p{L}{5,})/gu;
const RING_POSITIONS: Record<string, string> = { o: '2', m: '3', p: '4' };
const SALT_CATION = /sodium|potassium|ammonium|calcium/;

/** Returns the chemical terms in the names and the composition of `sheet`. */
export function findSheetTerms(sheet: SheetFacts): string[] {
  return [...getAllSheetNames(sheet), sheet.keywords].flatMap(findChemicalTerms);
}

/** Tests whether each side names an element or a group that the other lacks: potassium, sodium. */
function haveDifferentTerms(name: string, sheet: SheetFacts): boolean {
  const terms = findChemicalTerms(name);
  const sheetTerms = findSheetTerms(sheet);
  return (
    terms.some((term) => !sheetTerms.includes(term)) &&
    findChemicalTerms(sheet.productName ?? '').some((term) => !terms.includes(term))
  );
}

function getWords(name: string): string[] {
  return getTokens(name).filter((token) => !isNumber(token));
}

/** Returns the words of `name`, and each two adjacent ones joined, as in "dimethylsulfoxide". */
function getWordSpellings(name: string): string[] {
  const words = getWords(name);
  const joinedWords = words.slice(1).map((word, index) => words[index] + word);
  return [...words, ...joinedWords, ...words.map((word) => word.replace(ANION_COUNT, ''))];
}

/** Returns the roots of the words that `name` has and `otherNames` lack. */
function getUnsharedRoots(name: string, otherNames: string[]): string[] {
  const otherWords = otherNames.flatMap(getWordSpellings);
  // "Trisodium citrate dihydrate" is commonly shortened to "sodium citrate hydrate".
  return getWords(name)
    .filter((token) => !HYDRATION_WORDS.test(token) && !SALT_CATION.test(token))
    .filter((token) => !otherWords.includes(token))
    .map(getChemicalRoot);
}

/** Tests for two derivatives of one root: chlorate and perchlorate, hexane and hexanol. */
function haveDifferentAffixes(name: string, sheet: SheetFacts): boolean {
  const sheetName = sheet.productName ?? '';
  // Suffixes differ between languages, and "Citric acid, sodium salt" is sodium citrate.
  const isComparable = sheet.language === 'en' && !/\bsalt\b/.test(`${name} ${sheetName}`);
  const sheetRoots = getUnsharedRoots(sheetName, [name]);
  return (
    isComparable &&
    getUnsharedRoots(name, getAllSheetNames(sheet)).some((root) => sheetRoots.includes(root))
  );
}

function findLocants(name: string): { position: string; word: string }[] {
  return [...name.matchAll(LOCANT)].map(([, locant = '', word = '']) => ({
    position: RING_POSITIONS[locant] ?? locant,
    word,
  }));
}

/** Tests whether one word stands at two positions, as in 2-chlorophenol and p-chlorophenol. */
function arePositionalIsomers(first: string, second: string): boolean {
  const secondLocants = findLocants(second);
  return findLocants(first).some(({ position, word }) =>
    areDisjoint(
      [position],
      secondLocants.filter((other) => other.word === word).map((other) => other.position),
    ),
  );
}

function isPartOfChemicalName(token: string): boolean {
  return ['chemical', 'number', 'variant'].includes(classifyWord(token));
}

/** Returns the elements and groups that `name` starts with, before any trade word or additive. */
function getConstituents(name: string): string[] {
  const tokens = getTokens(name.replace(REMARK, ''));
  const endIndex = tokens.findIndex((token) => !isPartOfChemicalName(token));
  return tokens
    .slice(0, endIndex === -1 ? undefined : endIndex)
    .filter((token) => findChemicalTerms(token).length > 0);
}

/** Tests whether `compoundName` adds a constituent to the chemical `name`: zinc oxide, zinc. */
function isCompoundOf(compoundName: string, name: string): boolean {
  const constituents = getConstituents(name);
  const compoundConstituents = getConstituents(compoundName);
  return (
    constituents.length > 0 &&
    getTokens(name).every(isPartOfChemicalName) &&
    constituents.every((word) => compoundConstituents.includes(word)) &&
    compoundConstituents.some((word) => !getTokens(name).includes(word))
  );
}

/** Tests whether `name` and `sheet`, both in systematic form, denote two chemicals. */
export function namesAnotherChemical(name: string, sheet: SheetFacts): boolean {
  const sheetName = sheet.productName ?? '';
  const isOnSheet = getAllSheetNames(sheet).some((printed) =>
    isSameName(parseName(printed), parseName(name)),
  );
  if (isOnSheet) return false;
  return (
    haveDifferentTerms(name, sheet) ||
    haveDifferentAffixes(name, sheet) ||
    arePositionalIsomers(name, sheetName) ||
    isCompoundOf(name, sheetName) ||
    isCompoundOf(sheetName, name)
  );
}
