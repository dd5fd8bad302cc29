import { foldText } from '@reagentry/domain';

/** Builds the patterns for `search_text LIKE ALL (…)`, one for each word of `searchText`. */
export function buildSearchPatterns(searchText: string): string[] {
  return foldText(searchText)
    .split(/\s+/)
    .map((word) => `%${word.replace(/[\\%_]/g, '\\$&')}%`);
}
