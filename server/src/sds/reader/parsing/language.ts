import { foldText } from '@reagentry/domain';
import { COMMON_WORDS } from '../vocabulary/common-words';

const SAMPLE_LENGTH = 12_000;
/** Short common words also occur by chance in garbled text, but less often than this. */
const MIN_COMMON_WORD_SHARE = 0.02;

const languagesByWord = new Map(
  Object.entries(COMMON_WORDS).flatMap(([language, words]) =>
    words.split(' ').map((word) => [word, language]),
  ),
);

/** Returns the ISO 639-1 code of the language whose common words are most frequent in `text`. */
export function detectLanguage(text: string): string | null {
  const words = foldText(text.slice(0, SAMPLE_LENGTH)).split(/[^a-z]+/);
  const wordCounts = new Map<string, number>();
  for (const word of words) {
    const language = languagesByWord.get(word);
    if (language) wordCounts.set(language, (wordCounts.get(language) ?? 0) + 1);
  }
  const [mostFrequent] = [...wordCounts]
    .filter(([, wordCount]) => wordCount >= MIN_COMMON_WORD_SHARE * words.length)
    .sort((first, second) => second[1] - first[1]);
  return mostFrequent?.[0] ?? null;
}
