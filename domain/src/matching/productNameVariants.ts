import { getIdentifyingWords } from './manufacturer';
import { getTokens, parseName, type ParsedName } from './productName';
import type { MatchableProduct } from './sheetFacts';

/** A run of words in a product's name that may be the name on its sheet, and the words around it. */
export interface ProductNameVariant {
  parsed: ParsedName;
  leadingTokens: string[];
  trailingTokens: string[];
}

const MAX_LEADING_TOKENS = 3;
const MAX_TRAILING_TOKENS = 6;

/** Returns the runs of `name` that leave out some words at either end, longest first. */
function listRuns(name: ParsedName): ProductNameVariant[] {
  const { tokens } = name;
  const runs: ProductNameVariant[] = [];
  for (let startIndex = 0; startIndex <= MAX_LEADING_TOKENS; startIndex += 1) {
    const minEndIndex = Math.max(startIndex + 1, tokens.length - MAX_TRAILING_TOKENS);
    for (let endIndex = tokens.length; endIndex >= minEndIndex; endIndex -= 1) {
      runs.push({
        parsed: { ...name, tokens: tokens.slice(startIndex, endIndex) },
        leadingTokens: tokens.slice(0, startIndex),
        trailingTokens: tokens.slice(endIndex),
      });
    }
  }
  return runs;
}

/** Returns `partNumber` as a name, alone and on either side of `name`. */
function listNumberedNames(name: ParsedName, partNumber: string): ProductNameVariant[] {
  if (!/\d/.test(partNumber)) return [];
  const numberTokens = getTokens(partNumber);
  return [numberTokens, [...numberTokens, ...name.tokens], [...name.tokens, ...numberTokens]].map(
    (tokens) => ({ parsed: { ...name, tokens }, leadingTokens: [], trailingTokens: [] }),
  );
}

/** Returns the ways a sheet might name `product`: in part, and with its brand or its number. */
export function getProductNameVariants(product: MatchableProduct): ProductNameVariant[] {
  const name = parseName(product.name);
  const brandTokens = getTokens(getIdentifyingWords(product.manufacturer).join(' '));
  return [...listNumberedNames(name, product.partNumber ?? ''), ...listRuns(name)].flatMap(
    (variant) => [
      variant,
      { ...variant, parsed: { ...name, tokens: [...brandTokens, ...variant.parsed.tokens] } },
    ],
  );
}
