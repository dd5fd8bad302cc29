import { findChemicalTerms, isKnownChemicalWord } from './chemicalTerms';
import type { NameComparison } from './nameComparison';
import { getTokens } from './productName';
import { classifyWord, getCategory, isOfKind, listCategories } from './productWords';
import type { SheetFacts } from './sheetFacts';
import {
  statesAnyCategory,
  statesCategoryOf,
  statesOtherApplication,
  statesWord,
} from './statedWords';
import { hasModelNumber, hasTradeWord } from './tradeNames';

/** A trade name with three more words leaves little room for a sibling that adds a description. */
const MIN_SPECIFIC_NAME_LENGTH = 4;
/** "Velox Cleaner" may be what cleans Velox, and "Velox Flux" what brazes it. */
const CATEGORIES_NAMED_BY_OBJECT = ['cleaner', 'flux', 'polish', 'treatment'];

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

/** Tests for "Velox 220 slideway oil". Of a model's description, the sheet need only confirm a part. */
function describesModel(comparison: NameComparison, sheet: SheetFacts): boolean {
  const { sharedTokens, productOnlyTokens } = comparison;
  const namesAnotherCategory = productOnlyTokens.some(
    (token) => getCategory(token) && !statesCategoryOf(token, sheet),
  );
  const isListedChemical = (token: string): boolean =>
    isOfKind(token, 'chemical') && getTokens(sheet.keywords).includes(token);
  return (
    hasModelNumber(sharedTokens, sheet) &&
    productOnlyTokens.some((token) => statesWord(token, sheet)) &&
    !namesAnotherCategory &&
    !statesOtherApplication(productOnlyTokens, sheet) &&
    productOnlyTokens.every(
      (token) => isDescriptiveWord(token) || isListedChemical(token) || statesWord(token, sheet),
    )
  );
}

/** Tests whether `sheet` states every word that only the product's name has. */
function confirmsProductWords(comparison: NameComparison, sheet: SheetFacts): boolean {
  const { sharedTokens, productOnlyTokens } = comparison;
  // Any further word makes "Thinner" or "Glass cleaner" the name of another product.
  const isGenericName =
    sharedTokens.some((token) =>
      isOfKind(token, 'category', 'companion', 'description', 'ingredient'),
    ) && !sharedTokens.some((token) => isOfKind(token, 'other', 'number', 'chemical'));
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

function isNamedByObject(token: string): boolean {
  return CATEGORIES_NAMED_BY_OBJECT.includes(getCategory(token) ?? '');
}

/** A second category makes another product: a soap is not an antibacterial soap. */
function canOmitCategory(
  token: string,
  { sharedTokens, sheetOnlyTokens }: NameComparison,
): boolean {
  const sharedCategories = listCategories(sharedTokens);
  if (sharedCategories.length > 0) return sharedCategories.includes(getCategory(token) ?? '');
  // Neem oil is not neem.
  const mayBeExtract = token === 'oil' && sharedTokens.length === 1;
  return !(isNamedByObject(token) || mayBeExtract) || sheetOnlyTokens.length > 1;
}

/** Tests whether the words that only the sheet's name has merely describe the shared trade name. */
function canOmitSheetWords(comparison: NameComparison, sheet: SheetFacts): boolean {
  const { sharedTokens, sheetOnlyTokens } = comparison;
  const isModel = hasModelNumber(sharedTokens, sheet);
  const isTradeName = hasTradeWord(sharedTokens, sheet) && !sharedTokens.some(isKnownChemicalWord);
  if (!isModel && !isTradeName) return false;

  const isSpecific = isTradeName && (isModel || sharedTokens.length >= MIN_SPECIFIC_NAME_LENGTH);
  const statesKind = sharedTokens.some((token) =>
    isOfKind(token, 'category', 'description', 'ingredient'),
  );
  const repeatsUse = (token: string): boolean =>
    !statesKind && sheet.uses.flatMap(getTokens).includes(token);
  return sheetOnlyTokens.every((token) => {
    switch (classifyWord(token)) {
      case 'category':
        return canOmitCategory(token, comparison);
      case 'description':
        return isSpecific || repeatsUse(token);
      case 'application':
        // A numbered brand of cleaners has one for glass and another for carpets.
        return isModel && repeatsUse(token) && !sheetOnlyTokens.some(isNamedByObject);
      case 'other':
        return repeatsUse(token);
      default:
        return false;
    }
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
