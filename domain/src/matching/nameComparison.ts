import { isNumber, isSameName, type ParsedName } from './productName';

/** The tokens of a product's name and a sheet's name, by which of the two has them. */
export interface NameComparison {
  sharedTokens: string[];
  productOnlyTokens: string[];
  sheetOnlyTokens: string[];
}

/** Joins two adjacent words that `otherTokens` spells as one: "thread locker", "threadlocker". */
function joinCompounds(tokens: string[], otherTokens: string[]): string[] {
  const joinedTokens: string[] = [];
  let index = 0;
  while (index < tokens.length) {
    const [word = '', nextWord = ''] = tokens.slice(index, index + 2);
    const isCompound = !isNumber(word + nextWord) && otherTokens.includes(word + nextWord);
    joinedTokens.push(isCompound ? word + nextWord : word);
    index += isCompound ? 2 : 1;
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
