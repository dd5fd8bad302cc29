import { areOmittedWordsDescriptive } from './omittedWords';
import { getNameKeys, haveDifferentPurities, isIdenticalName, isSameName } from './productName';
import { getProductNameVariants } from './productNameVariants';
import type { MatchableProduct, SheetFacts } from './sheetFacts';
import { getSheetNames } from './sheetNames';

export interface NameMatch {
  /** The name as the sheet prints it. */
  printed: string;
  /** True if either name has descriptive words that the other lacks. */
  isPartial: boolean;
}

/**
 * Returns the name on `sheet` that denotes `product`, given that no part number matched. Where both
 * have numbers, and so disagree on them, the names must also agree in grade and purity.
 */
export function findMatchingName(
  product: MatchableProduct,
  sheet: SheetFacts,
): NameMatch | undefined {
  // A synonym does not repeat the purity that the sheet's own name states.
  if (haveDifferentPurities(product.name, sheet.productName ?? '')) return undefined;

  const hasPartNumber = /\d/.test(product.partNumber ?? '');
  const hasOtherNumbers = hasPartNumber && sheet.partNumbers.length > 0;
  const isMatch = hasOtherNumbers ? isIdenticalName : isSameName;
  const sheetNames = getSheetNames(sheet)
    // The product's part number did not match, so an item code in the name is another article's.
    .filter(({ lacksItemCode }) => !(hasPartNumber && lacksItemCode))
    .filter(({ isShortened }) => !(hasOtherNumbers && isShortened));

  const sheetKeys = new Set(sheetNames.flatMap(({ parsed }) => getNameKeys(parsed)));
  const variants = getProductNameVariants(product).filter(({ parsed }) =>
    getNameKeys(parsed).some((key) => sheetKeys.has(key)),
  );

  for (const variant of variants) {
    const sheetName = sheetNames.find(
      (name) =>
        isMatch(variant.parsed, name.parsed) &&
        // Two descriptions after one trade name may be two products: its lubricant and its cleaner.
        !(name.isShortened && variant.trailingTokens.length > 0) &&
        areOmittedWordsDescriptive(variant, product, sheet, name.printed),
    );
    if (!sheetName) continue;
    return {
      printed: sheetName.printed,
      isPartial: sheetName.isShortened || variant.trailingTokens.length > 0,
    };
  }
  return undefined;
}
