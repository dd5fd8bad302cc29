import { isSameName, type ParsedName } from './productName';

/** The tokens of a product's name and a sheet's name, by which of the two has them. */
export interface NameComparison {
  sharedTokens: string[];
  productOnlyTokens: string[];
  sheetOnlyTokens: string[];
}

const COMPOUND_WORD_COUNTS = [3, 2];

/** Joins adjacent words that `otherTokens` spells as one, as "thread locker" for "threadlocker". */
function joinCompounds(tokens: string[], otherTokens: string[]): string[] {
  const joinedTokens: string[] = [];
  let index = 0;
  while (index < tokens.length) {
    const joinNext = (wordCount: number): string => tokens.slice(index, index + wordCount).join('');
    const wordCount =
      COMPOUND_WORD_COUNTS.find(
        (count) => !/\d/.test(joinNext(count)) && otherTokens.includes(joinNext(count)),
      ) ?? 1;
    joinedTokens.push(joinNext(wordCount));
    index += wordCount;
  }
  return joinedTokens;
}

/** Splits `tokens` into those that `otherTokens` has as many times, and the rest. */
function partitionTokens(tokens: string[], otherTokens: string[]): [string[], string[]] {
  const unpairedTokens = [...otherTokens];
  const sharedTokens: string[] = [];
  const ownTokens: string[] = [];
  for (const token of tokens) {
    const index = unpairedTokens.indexOf(token);
    if (index === -1) ownTokens.push(token);
    else sharedTokens.push(...unpairedTokens.splice(index, 1));
  }
  return [sharedTokens, ownTokens];
}

/** Returns null if the names share no token, or differ in a detail or in a significant order. */
export function compareNames(
  productName: ParsedName,
  sheetName: ParsedName,
): NameComparison | null {
  if (isSameName(productName, sheetName)) {
    return { sharedTokens: sheetName.tokens, productOnlyTokens: [], sheetOnlyTokens: [] };
  }
  const productTokens = joinCompounds(productName.tokens, sheetName.tokens);
  const sheetTokens = joinCompounds(sheetName.tokens, productTokens);
  const [sharedInProductOrder, productOnlyTokens] = partitionTokens(productTokens, sheetTokens);
  const [sharedTokens, sheetOnlyTokens] = partitionTokens(sheetTokens, productTokens);
  const isSharedPartEqual = isSameName(
    { ...productName, tokens: sharedInProductOrder },
    { ...sheetName, tokens: sharedTokens },
  );
  return isSharedPartEqual ? { sharedTokens, productOnlyTokens, sheetOnlyTokens } : null;
}
