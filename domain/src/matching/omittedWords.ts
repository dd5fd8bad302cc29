import { areDisjoint } from './areDisjoint';
import { findChemicalTerms } from './chemicalTerms';
import { getTokens } from './productName';
import type { ProductNameVariant } from './productNameVariants';
import { classifyWord, getCategory } from './productWords';
import {
  getSheetCompanies,
  getAllSheetNames,
  type MatchableProduct,
  type SheetFacts,
} from './sheetFacts';

/** Makes "penetrant" equal "penetrating". */
const STEM_LENGTH = 6;

function toStem(token: string): string {
  return token.slice(0, STEM_LENGTH);
}

/** Returns the words of a use up to its first preposition: "hardener" of "hardener for resins". */
function getHeadTokens(use: string): string[] {
  const tokens = getTokens(use);
  const endIndex = tokens.findIndex((token) => classifyWord(token) === 'function');
  return endIndex === -1 ? tokens : tokens.slice(0, endIndex);
}

function getDescriptionTokens(sheet: SheetFacts): string[] {
  return [...getAllSheetNames(sheet), ...sheet.uses].flatMap(getTokens);
}

function statesCategoryOf(token: string, sheet: SheetFacts): boolean {
  const category = getCategory(token);
  const statedWords = getDescriptionTokens(sheet).filter((word) => getCategory(word) === category);
  const isLubricantForm = (word: string): boolean => ['oil', 'grease'].includes(word);
  return (
    category !== undefined &&
    statedWords.length > 0 &&
    !areDisjoint([token].filter(isLubricantForm), statedWords.filter(isLubricantForm))
  );
}

/** Tests whether `sheet` says `token` of its own product. */
function statesWord(token: string, sheet: SheetFacts): boolean {
  switch (classifyWord(token)) {
    case 'function':
      return true;
    case 'number':
      return false;
    case 'preparation':
      return sheet.isMixture && getDescriptionTokens(sheet).includes(token);
    case 'variant':
    case 'companion': {
      const tokens = [...sheet.uses.flatMap(getHeadTokens), ...getTokens(sheet.appearance)];
      return tokens.includes(token) && !tokens.includes('non');
    }
    default:
      return (
        statesCategoryOf(token, sheet) ||
        getDescriptionTokens(sheet).map(toStem).includes(toStem(token))
      );
  }
}

function isCategoryOrApplication(token: string): boolean {
  return ['category', 'application'].includes(classifyWord(token));
}

/**
 * Tests for "Velox floor finish", where the sheet of "Velox" states no category to contradict it.
 * Without an application, as in "Velox cleaner", the product may be one that is used on Velox.
 */
function describesTradeName(
  { parsed, trailingTokens }: ProductNameVariant,
  sheet: SheetFacts,
  companyTokens: string[],
): boolean {
  return (
    !getDescriptionTokens(sheet).some(getCategory) &&
    parsed.tokens.some(
      (token) => classifyWord(token) === 'other' && !companyTokens.join('').includes(token),
    ) &&
    !parsed.tokens.some((token) => ['chemical', 'companion'].includes(classifyWord(token))) &&
    classifyWord(trailingTokens[0] ?? '') === 'application' &&
    trailingTokens.some(getCategory) &&
    trailingTokens.every(isCategoryOrApplication)
  );
}

/** Tests for "Velox 220 slideway oil": a grade number ends the trade name, and its category follows. */
function describesGrade(
  { parsed, trailingTokens }: ProductNameVariant,
  sheet: SheetFacts,
  companyTokens: string[],
): boolean {
  const lastToken = parsed.tokens.at(-1) ?? '';
  return (
    /^\d{2,}$/.test(lastToken) &&
    !companyTokens.includes(lastToken) &&
    trailingTokens.some((token) => statesCategoryOf(token, sheet)) &&
    trailingTokens.every(isCategoryOrApplication)
  );
}

/** Tests whether the words that `variant` omits only describe the product that `printedName` names. */
export function areOmittedWordsDescriptive(
  variant: ProductNameVariant,
  product: MatchableProduct,
  sheet: SheetFacts,
  printedName: string,
): boolean {
  const printedTokens = [printedName, ...sheet.partNumbers].flatMap(getTokens);
  const companyTokens = [product.manufacturer, ...getSheetCompanies(sheet)].flatMap(getTokens);
  const kinds = variant.parsed.tokens.map(classifyWord);
  // Any further word makes "Thinner" or "Glass cleaner" the name of another product.
  const isGenericName =
    kinds.some((kind) => ['category', 'companion'].includes(kind)) &&
    !kinds.some((kind) => ['other', 'number', 'chemical'].includes(kind));

  const isDescriptive = (token: string): boolean => {
    if (token === 'original' || printedTokens.includes(token)) return true;
    // The sheet of ethylene may give "ethylene oxide" as its use.
    const namesAnotherChemical =
      kinds.includes('chemical') &&
      (classifyWord(token) === 'chemical' || findChemicalTerms(token).length > 0);
    return !isGenericName && !namesAnotherChemical && statesWord(token, sheet);
  };
  return (
    variant.leadingTokens.every((token) => companyTokens.includes(token) || isDescriptive(token)) &&
    (variant.trailingTokens.every(isDescriptive) ||
      describesTradeName(variant, sheet, companyTokens) ||
      describesGrade(variant, sheet, companyTokens))
  );
}
