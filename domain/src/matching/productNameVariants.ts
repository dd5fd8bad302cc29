import { getIdentifyingWords } from './manufacturer';
import { getTokens, parseName, type ParsedName } from './productName';
import type { MatchableProduct } from './sheetFacts';

/** Returns the ways a sheet might name `product`: with or without its brand and its number. */
export function getProductNameVariants(product: MatchableProduct): ParsedName[] {
  const name = parseName(product.name);
  const brandTokens = getTokens(getIdentifyingWords(product.manufacturer).join(' '));
  const numberTokens = getTokens(product.partNumber ?? '');
  const numberedNames = /\d/.test(product.partNumber ?? '')
    ? [numberTokens, [...numberTokens, ...name.tokens], [...name.tokens, ...numberTokens]]
    : [];
  return [...numberedNames, name.tokens]
    .flatMap((tokens) => [tokens, [...brandTokens, ...tokens]])
    .map((tokens) => ({ ...name, tokens }));
}
