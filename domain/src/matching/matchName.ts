import { getIdentifyingWords } from './manufacturer';
import {
  areNamesRelated,
  isIdenticalName,
  isPreparationName,
  isSameName,
  parseName,
  type ParsedName,
} from './productName';
import type { MatchableProduct, SheetFacts } from './sheetFacts';

/** Returns the names that denote the product of `sheet`. */
export function getSheetNames({ productName, otherNames, synonyms }: SheetFacts): string[] {
  if (!productName) return [];
  // The sheet of "Acetic acid 10%" lists "Ethanoic acid", which is the undiluted product.
  if (isPreparationName(productName)) return [productName, ...otherNames.filter(isPreparationName)];
  // A synonym that only adds or drops a word names a broader or narrower product.
  const distinctSynonyms = synonyms.filter((synonym) => !areNamesRelated(synonym, productName));
  return [productName, ...otherNames, ...distinctSynonyms];
}

/** Returns the ways a sheet might name `product`: with or without its brand and its number. */
export function getProductNameVariants(product: MatchableProduct): ParsedName[] {
  const { manufacturer, name, partNumber } = product;
  const brandTokens = parseName(getIdentifyingWords(manufacturer).join(' ')).tokens;
  const names =
    partNumber && /\d/.test(partNumber)
      ? [name, partNumber, `${partNumber} ${name}`, `${name} ${partNumber}`]
      : [name];
  return names
    .map(parseName)
    .filter(({ tokens }) => tokens.length > 0)
    .flatMap((parsed) => {
      const startsWithBrand = brandTokens.every((token, index) => token === parsed.tokens[index]);
      const tokens = startsWithBrand
        ? parsed.tokens.slice(brandTokens.length)
        : [...brandTokens, ...parsed.tokens];
      return [parsed, { ...parsed, tokens }];
    });
}

/**
 * Returns the name on `sheet` that denotes `product`, given that no part number matched. Where both
 * have numbers, and so disagree on them, the names must also agree in grade and purity.
 */
export function findMatchingName(product: MatchableProduct, sheet: SheetFacts): string | undefined {
  const hasOtherNumbers = /\d/.test(product.partNumber ?? '') && sheet.partNumbers.length > 0;
  const isMatch = hasOtherNumbers ? isIdenticalName : isSameName;
  const variants = getProductNameVariants(product);
  return getSheetNames(sheet).find((name) => {
    const sheetName = parseName(name);
    return variants.some((variant) => isMatch(variant, sheetName));
  });
}
