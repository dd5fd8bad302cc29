import { foldText } from '@reagentry/domain';
import { COMMON_WORDS } from '../vocabulary/commonWords';

const SAMPLE_LENGTH = 12_000;

const languagesByWord = new Map(
  Object.entries(COMMON_WORDS).flatMap(([language, words]) =>
    words.split(' ').map((word) => [word, language]),
  ),
);

/** Returns the ISO 639-1 code of the language whose common words are most frequent in `text`. */
export function detectLanguage(text: string): string | null {
  const words = foldText(text.slice(0, SAMPLE_LENGTH)).split(/[^a-z]+/);
  // Words of one or two letters also occur by chance in garbled text.
  if (!words.some((word) => word.length > 2 && languagesByWord.has(word))) return null;

  const wordCounts = new Map<string, number>();
  for (const word of words) {
    const language = languagesByWord.get(word);
    if (language) wordCounts.set(language, (wordCounts.get(language) ?? 0) + 1);
  }
  const [mostFrequent] = [...wordCounts].sort((first, second) => second[1] - first[1]);
  return mostFrequent?.[0] ?? null;
}
