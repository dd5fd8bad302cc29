import { isChemicalWord } from './chemicalTerms';
import { foldText, foldUmlautDigraphs } from './foldText';
import { memoize } from './memoize';
import {
  APPLICATION_WORDS,
  CATEGORY_WORDS,
  COMPANION_WORDS,
  DESCRIPTION_WORDS,
  FORMULA_MARKERS,
  INGREDIENT_WORDS,
  NEUTRAL_WORDS,
  PACKAGING_WORDS,
  PREPOSITIONS,
  SUBCATEGORY_WORDS,
  VARIANT_WORDS,
} from './productVocabulary';

/** Joins the parts of a compound, as in Desinfektions-Spray. */
const GERMAN_LINKING_S = /(?:ion|ung|[hk]eit)s$/;

export type WordKind =
  | 'number'
  | 'function'
  | 'neutral'
  | 'category'
  | 'preparation'
  | 'application'
  | 'description'
  | 'ingredient'
  | 'companion'
  | 'variant'
  | 'chemical'
  | 'other';

function parseWords(words: string): string[] {
  return foldUmlautDigraphs(foldText(words)).split(/\s+/);
}

const categoriesByWord = new Map(
  Object.entries(CATEGORY_WORDS).flatMap(([category, words]) =>
    parseWords(words).map((word) => [word, category] as const),
  ),
);
const wordListsByKind: [WordKind, string][] = [
  ['function', PREPOSITIONS],
  ['neutral', NEUTRAL_WORDS],
  ['category', Object.values(CATEGORY_WORDS).join(' ')],
  // "Arsenic standard" and "Tris buffer" are not arsenic and Tris.
  ['preparation', CATEGORY_WORDS.preparation],
  ['application', APPLICATION_WORDS],
  ['description', DESCRIPTION_WORDS],
  ['ingredient', INGREDIENT_WORDS],
  ['companion', COMPANION_WORDS],
  ['variant', VARIANT_WORDS],
];
const kindsByWord = new Map(
  wordListsByKind.flatMap(([kind, words]) =>
    parseWords(words).map((word) => [word, kind] as const),
  ),
);

const subcategories = SUBCATEGORY_WORDS.map(parseWords);
const packagingWords = new Set(parseWords(PACKAGING_WORDS));
const formulaMarkers = new Set(parseWords(FORMULA_MARKERS));

export function isFormulaMarker(token: string): boolean {
  return formulaMarkers.has(token);
}

export function dropTrailingPackaging(tokens: string[]): string[] {
  const lastIndex = tokens.findLastIndex((token) => !packagingWords.has(token));
  return lastIndex === -1 ? tokens : tokens.slice(0, lastIndex + 1);
}

export function getSubcategory(token: string): string | undefined {
  return subcategories.find((words) => words.includes(token))?.[0];
}

export function getCategory(token: string): string | undefined {
  return categoriesByWord.get(token);
}

export function listCategories(tokens: string[]): string[] {
  return tokens.flatMap((token) => getCategory(token) ?? []);
}

/** A chemical keeps its plural: hexanes is not hexane. */
export function toSingular(token: string): string {
  if (GERMAN_LINKING_S.test(token) || kindsByWord.has(token)) return token;
  const singular = token.replace(/(?<=\p{L}{3})(?:ies|(?<![isu])s)$/u, (ending) =>
    ending === 'ies' ? 'y' : '',
  );
  return classifyWord(singular) === 'chemical' ? token : singular;
}

/** One or two characters are a sign or a code, as in "25WB+" or "Primer LV". */
export function isLetterCode(token: string): boolean {
  return token.length <= 2;
}

export const classifyWord = memoize((token): WordKind => {
  if (/\d/.test(token)) return 'number';
  const listedKind = kindsByWord.get(token);
  if (listedKind) return listedKind;
  if (isLetterCode(token)) return 'variant';
  return isChemicalWord(token) ? 'chemical' : 'other';
});

/** Tests whether `token` can turn a name into that of a near product. */
export function isSignificantWord(token: string): boolean {
  return isOfKind(token, 'number', 'preparation', 'ingredient', 'companion', 'variant', 'chemical');
}

export function isOfKind(token: string, ...kinds: WordKind[]): boolean {
  return kinds.includes(classifyWord(token));
}
