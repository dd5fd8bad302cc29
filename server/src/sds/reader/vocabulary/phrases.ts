import { foldText } from '@reagentry/domain';

const FUNCTION_WORDS = new Set('and of the s et de du des d l la le del el der'.split(' '));

export function splitWords(text: string): string[] {
  const spelledText = foldText(text)
    .replaceAll('#', ' no')
    .replaceAll('°', 'o')
    .replaceAll('(s)', '');
  return spelledText.match(/[a-z]+/g) ?? [];
}

/**
 * Returns only the letters of `text`, folded, with number signs spelled "no". Vocabulary compares
 * in this form, because PDFs often yield headings such as "I de nt ific a t ion".
 */
export function compactText(text: string): string {
  return splitWords(text).join('');
}

/** Returns a key that ignores word order, plurals and function words, which translations vary. */
export function toWordSetKey(words: string[]): string {
  return words
    .filter((word) => !FUNCTION_WORDS.has(word))
    .map((word) => word.replace(/s$/, ''))
    .sort()
    .join(' ');
}

export function endsWithFunctionWord(text: string): boolean {
  const lastWord = splitWords(text).at(-1) ?? '';
  return lastWord.length > 1 && FUNCTION_WORDS.has(lastWord);
}

/** Parses a comma-separated list of phrases into their compact forms. */
export function parsePhrases(phraseList: string): string[] {
  return phraseList.split(',').map(compactText).filter(Boolean);
}

/** Returns every phrase of `firstList` followed by every phrase of `secondList`. */
export function combinePhrases(firstList: string, secondList: string): string {
  const endings = secondList.split(',');
  return firstList
    .split(',')
    .flatMap((beginning) => endings.map((ending) => `${beginning} ${ending}`))
    .join(',');
}

/** Compiles a pattern that finds any phrase of `phraseList` anywhere in compact text. */
export function compileSearchPattern(phraseList: string): RegExp {
  return new RegExp(parsePhrases(phraseList).join('|'));
}

/** Compiles a pattern that finds any phrase of `phraseList` at the start of compact text. */
export function compilePrefixPattern(phraseList: string): RegExp {
  return new RegExp(`^(?:${parsePhrases(phraseList).join('|')})`);
}
