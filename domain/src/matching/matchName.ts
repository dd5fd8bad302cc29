import { getCompanyWords } from './manufacturer';
import { compareNames, type NameComparison } from './nameComparison';
import { areOmittedWordsDescriptive } from './omittedWords';
import {
  getTokens,
  haveDifferentPurities,
  haveSameQualifiers,
  parseName,
  type ParsedName,
} from './productName';
import { getAlternativeNames } from './productNameVariants';
import { isFormulaMarker, isOfKind, isSignificantWord } from './productWords';
import { getSheetCompanies, type MatchableProduct, type SheetFacts } from './sheetFacts';
import { getSheetNames, type SheetName } from './sheetNames';

export interface NameMatch {
  /** The name as the sheet prints it. */
  printed: string;
  /** True if either name has descriptive words that the other lacks. */
  isPartial: boolean;
}

/** Removes neutral words and the names of `companies`. The zinc of "Zinc Products Ltd" stays. */
function selectMeaningfulTokens(tokens: string[], companies: string[]): string[] {
  const companyTokens = companies.flatMap((company) => {
    const words = getTokens(getCompanyWords(company).join(' '));
    const isWholeName = words.length > 1 && words.every((word) => tokens.includes(word));
    return [words.join(''), ...words].filter(
      (word) =>
        isWholeName || isOfKind(word, 'other') || (word === words[0] && !isSignificantWord(word)),
    );
  });
  return tokens.filter(
    (token) => !isOfKind(token, 'function', 'neutral') && !companyTokens.includes(token),
  );
}

function matchNames(
  productName: ParsedName,
  { parsed, printed, isShortened }: SheetName,
  product: MatchableProduct,
  sheet: SheetFacts,
): NameMatch | null {
  const fullComparison = compareNames(productName, parsed);
  if (!fullComparison) return null;
  const omittedTokens = [...fullComparison.productOnlyTokens, ...fullComparison.sheetOnlyTokens];
  if (omittedTokens.length === 0) return { printed, isPartial: isShortened };

  const companies = [product.manufacturer, ...getSheetCompanies(sheet)];
  const printedTokens = [printed, sheet.productName ?? '', ...sheet.partNumbers].flatMap(getTokens);
  const comparison: NameComparison = {
    sharedTokens: selectMeaningfulTokens(fullComparison.sharedTokens, companies),
    productOnlyTokens: selectMeaningfulTokens(fullComparison.productOnlyTokens, companies).filter(
      (token) => !printedTokens.includes(token),
    ),
    sheetOnlyTokens: selectMeaningfulTokens(fullComparison.sheetOnlyTokens, companies),
  };
  if (comparison.sharedTokens.length === 0) return null;
  // Two subtitles of one trade name may be two products.
  if (isShortened && comparison.productOnlyTokens.length > 0) return null;
  if (!areOmittedWordsDescriptive(comparison, sheet)) return null;
  const omittedCount = comparison.productOnlyTokens.length + comparison.sheetOnlyTokens.length;
  const isPartial = isShortened || omittedCount > 0;
  return isPartial && omittedTokens.some(isFormulaMarker) ? null : { printed, isPartial };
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
  const typedName = parseName(product.name);
  const sheetNames = getSheetNames(sheet, product.name)
    // The product's part number did not match, so an item code in the name is another article's.
    .filter(({ lacksItemCode }) => !(hasPartNumber && lacksItemCode))
    .filter(({ parsed }) => !hasOtherNumbers || haveSameQualifiers(typedName, parsed));
  const findMatches = (productName: ParsedName): NameMatch[] =>
    sheetNames.flatMap((sheetName) => matchNames(productName, sheetName, product, sheet) ?? []);
  const isComplete = ({ isPartial }: NameMatch): boolean => !isPartial;

  const matches = findMatches(typedName);
  const completeMatch =
    matches.find(isComplete) ?? getAlternativeNames(product).flatMap(findMatches).find(isComplete);
  return completeMatch ?? (hasOtherNumbers ? undefined : matches[0]);
}
