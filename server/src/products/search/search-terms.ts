import { foldText } from '@reagentry/domain';

/** Splits `searchText` into its distinct folded words. */
export function splitSearchTerms(searchText: string): string[] {
  return [...new Set(foldText(searchText).match(/\S+/g))];
}

/** Builds the LIKE pattern for any text that contains `term`. */
export function buildLikePattern(term: string): string {
  return `%${term.replace(/[\\%_]/g, '\\$&')}%`;
}

/** Builds a prefix test that uses an index even when `prefix` is unknown at planning time. */
export function buildStartsWithSql(column: string, prefix: string): string {
  return `(${column} BETWEEN ${prefix} AND ${prefix} || U&'\\+10FFFF')`;
}
