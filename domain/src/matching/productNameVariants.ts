import { getIdentifyingWords } from './manufacturer';
import { getTokens, hasWordOfKind, parseName, type ParsedName } from './productName';
import type { MatchableProduct } from './sheetFacts';

/** Returns the other ways a sheet might name `product`: with its brand, its number or both. */
export function getAlternativeNames(product: MatchableProduct): ParsedName[] {
  const name = parseName(product.name);
  const brandTokens = getTokens(getIdentifyingWords(product.manufacturer).join(' '));
  const numberTokens = getTokens(product.partNumber ?? '');
  // The primer of "242" may be listed under that number.
  const bareNumbers = hasWordOfKind(product.name, 'companion') ? [] : [numberTokens];
  const numberedNames = /\d/.test(product.partNumber ?? '')
    ? [...bareNumbers, [...numberTokens, ...name.tokens], [...name.tokens, ...numberTokens]]
    : [];
  const brandedNames = [...numberedNames, name.tokens].map((tokens) => [...brandTokens, ...tokens]);
  return [...numberedNames, ...brandedNames].map((tokens) => ({ ...name, tokens }));
}

export function getProductNameVariants(product: MatchableProduct): ParsedName[] {
  return [parseName(product.name), ...getAlternativeNames(product)];
}
