import { findChemicalTerms, isKnownChemicalWord } from './chemicalTerms';
import type { NameComparison } from './nameComparison';
import { getTokens } from './productName';
import { getCategory, isOfKind, isSignificantWord } from './productWords';
import type { SheetFacts } from './sheetFacts';
import { statesAnyCategory, statesCategoryOf, statesWord } from './statedWords';
import { hasModelNumber, hasTradeWord } from './tradeNames';

/** A trade name with three more words leaves little room for a sibling that adds a description. */
const MIN_SPECIFIC_NAME_LENGTH = 4;
/** "Velox Cleaner" may be what cleans Velox. */
const CATEGORIES_NAMED_BY_OBJECT = ['cleaner', 'polish', 'treatment'];

function isDescriptiveWord(token: string): boolean {
  return isOfKind(token, 'category', 'application', 'description');
}

/**
 * Tests for "Velox floor finish", where the sheet of "Velox" states no category to contradict it.
 * Without an application, as in "Velox cleaner", the product may be one that is used on Velox.
 */
function describesTradeName(comparison: NameComparison, sheet: SheetFacts): boolean {
  const { sharedTokens, productOnlyTokens } = comparison;
  return (
    !statesAnyCategory(sheet) &&
    hasTradeWord(sharedTokens, sheet) &&
    !sharedTokens.some((token) => isKnownChemicalWord(token) || isOfKind(token, 'companion')) &&
    isOfKind(productOnlyTokens[0] ?? '', 'application') &&
    productOnlyTokens.some(getCategory) &&
    productOnlyTokens.every(isDescriptiveWord)
  );
}

/** Tests for "Velox 220 slideway oil". A model needs no confirmation of the words that describe it. */
function describesModel(comparison: NameComparison, sheet: SheetFacts): boolean {
  const { sharedTokens, productOnlyTokens } = comparison;
  const categoryTokens = productOnlyTokens.filter(getCategory);
  const namesAnotherCategory =
    categoryTokens.length > 0 &&
    statesAnyCategory(sheet) &&
    !categoryTokens.some((token) => statesCategoryOf(token, sheet));
  const isIngredient = (token: string): boolean =>
    isOfKind(token, 'chemical') && getTokens(sheet.keywords).includes(token);
  return (
    hasModelNumber(sharedTokens, sheet) &&
    !namesAnotherCategory &&
    productOnlyTokens.every(
      (token) => isDescriptiveWord(token) || isIngredient(token) || statesWord(token, sheet),
    )
  );
}

function confirmsProductWords(comparison: NameComparison, sheet: SheetFacts): boolean {
  const { sharedTokens, productOnlyTokens } = comparison;
  // Any further word makes "Thinner" or "Glass cleaner" the name of another product.
  const isGenericName =
    sharedTokens.some((token) => isOfKind(token, 'category', 'companion', 'description')) &&
    !sharedTokens.some((token) => isOfKind(token, 'other', 'number', 'chemical'));
  const isChemicalName = sharedTokens.some(
    (token) => isOfKind(token, 'chemical') && !hasTradeWord([token], sheet),
  );
  return productOnlyTokens.every((token) => {
    // The sheet of ethylene may give "ethylene oxide" as its use.
    const namesAnotherChemical =
      isChemicalName && (isOfKind(token, 'chemical') || findChemicalTerms(token).length > 0);
    return !isGenericName && !namesAnotherChemical && statesWord(token, sheet);
  });
}

/** A second category makes another product: a soap is not an antibacterial soap. */
function canOmitCategory(token: string, comparison: NameComparison, isModel: boolean): boolean {
  const category = getCategory(token) ?? '';
  const sharedCategories = comparison.sharedTokens.flatMap((shared) => getCategory(shared) ?? []);
  if (sharedCategories.length > 0) return isModel || sharedCategories.includes(category);
  const mayFollowItsObject =
    CATEGORIES_NAMED_BY_OBJECT.includes(category) && comparison.sheetOnlyTokens.length === 1;
  return isModel || !mayFollowItsObject;
}

/** Tests whether the words that only the sheet's name has merely describe the shared trade name. */
function canOmitSheetWords(comparison: NameComparison, sheet: SheetFacts): boolean {
  const { sharedTokens, sheetOnlyTokens } = comparison;
  const isModel = hasModelNumber(sharedTokens, sheet);
  const isTradeName = hasTradeWord(sharedTokens, sheet) && !sharedTokens.some(isKnownChemicalWord);
  if (!isModel && !isTradeName) return false;

  const isSpecific = isModel || sharedTokens.length >= MIN_SPECIFIC_NAME_LENGTH;
  const statesKind = sharedTokens.some((token) => isOfKind(token, 'category', 'description'));
  const useTokens = sheet.uses.flatMap(getTokens);
  return sheetOnlyTokens.every((token) => {
    if (isOfKind(token, 'category')) return canOmitCategory(token, comparison, isModel);
    if (isSpecific && isOfKind(token, 'description')) return true;
    const isStatedUse = useTokens.includes(token) && !isSignificantWord(token);
    if (isOfKind(token, 'application') && (isModel || (isSpecific && isStatedUse))) return true;
    return isStatedUse && !statesKind;
  });
}

/** Tests whether the words that either name omits only describe the product that both name. */
export function areOmittedWordsDescriptive(comparison: NameComparison, sheet: SheetFacts): boolean {
  if (comparison.sheetOnlyTokens.length > 0) {
    // Two descriptions of one trade name may be two products: its enamel and its lacquer.
    return comparison.productOnlyTokens.length === 0 && canOmitSheetWords(comparison, sheet);
  }
  return (
    confirmsProductWords(comparison, sheet) ||
    describesModel(comparison, sheet) ||
    describesTradeName(comparison, sheet)
  );
}
