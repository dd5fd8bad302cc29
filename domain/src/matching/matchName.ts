import { stripItemCode } from './itemCode';
import { getIdentifyingWords, startsWithManufacturer } from './manufacturer';
import {
  areNamesRelated,
  isIdenticalName,
  isPreparationName,
  isSameName,
  parseName,
  type ParsedName,
} from './productName';
import type { MatchableProduct, SheetFacts } from './sheetFacts';

/** Splits `name` at its commas if each item starts with the brand. Otherwise it may be a mixture. */
function splitProductList(name: string, manufacturer: string): string[] {
  const [brand = ''] = getIdentifyingWords(manufacturer);
  const items = name.split(', ');
  return items.every((item) => startsWithManufacturer(item, brand)) ? items : [];
}

/** Returns the names that denote the product of `sheet`. */
export function getSheetNames(sheet: SheetFacts): string[] {
  const { productName, synonyms } = sheet;
  if (!productName) return [];
  const otherNames = [
    ...sheet.otherNames,
    ...splitProductList(productName, sheet.manufacturer ?? ''),
  ];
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
  const hasPartNumber = /\d/.test(product.partNumber ?? '');
  const hasOtherNumbers = hasPartNumber && sheet.partNumbers.length > 0;
  const isMatch = hasOtherNumbers ? isIdenticalName : isSameName;
  const variants = getProductNameVariants(product);
  return getSheetNames(sheet).find((name) => {
    // The product's part number did not match, so an item code in `name` is another article's.
    const spellings = hasPartNumber ? [name] : [...new Set([name, stripItemCode(name)])];
    return spellings
      .map(parseName)
      .some((sheetName) => variants.some((variant) => isMatch(variant, sheetName)));
  });
}
