import { findChemicalTerms, isKnownChemicalWord } from './chemicalTerms';
import { toSystematicName, withSystematicNames } from './commonNames';
import { mayBeShorthandFor } from './nameAgreement';
import { getTokens, isNumber } from './productName';
import { isLetterCode, isOfKind } from './productWords';
import {
  getAllSheetNames,
  getSheetCompanies,
  type MatchableProduct,
  type SheetFacts,
} from './sheetFacts';
import { areWordsSimilar, isUnspecificWord } from './similarWords';
import { statesWord } from './statedWords';

/** A concentration or a range of them, which `hasNameConflict` compares by value. */
const CONCENTRATION =
  /(?<![\d.,])[\d.,]+(?: ?[-<] ?[\d.,]+)? ?(?:%|(?:m?m|n|ppm|\p{L}{1,3}\/\p{L}{1,2})\b)/giu;

/** Words contradict one another only within a role: a color does not contradict a trade word. */
type WordRole = 'identity' | 'form' | 'code';

function getWordRole(token: string): WordRole | undefined {
  if (isOfKind(token, 'variant')) return isLetterCode(token) ? 'code' : 'form';
  const isIdentifying = isOfKind(token, 'other', 'number', 'chemical', 'application', 'ingredient');
  return isIdentifying && !isUnspecificWord(token) ? 'identity' : undefined;
}

/** Returns the words of `name` that none of `otherTexts` has, even abbreviated or in a compound. */
function findOwnTokens(name: string, otherTexts: string[], companies: string[]): string[] {
  const companyTokens = companies.flatMap(getTokens);
  const otherTokens = otherTexts
    .flatMap(getTokens)
    .filter((token) => !companyTokens.includes(token));
  const otherLetters = otherTokens.join('');
  const otherTerms = otherTexts.flatMap(findChemicalTerms);
  const isShared = (token: string): boolean =>
    companyTokens.includes(token) ||
    (!isNumber(token) && otherLetters.includes(token)) ||
    otherTokens.some((otherToken) => areWordsSimilar(token, otherToken)) ||
    findChemicalTerms(token).some((term) => otherTerms.includes(term));
  return getTokens(name.replace(CONCENTRATION, ' ')).filter((token) => !isShared(token));
}

function haveOwnWords(product: MatchableProduct, sheet: SheetFacts): boolean {
  const companies = [product.manufacturer, ...getSheetCompanies(sheet)];
  const numbers = [product.partNumber ?? '', ...sheet.partNumbers];
  const sheetTexts = [
    ...getAllSheetNames(sheet),
    ...sheet.uses,
    ...sheet.otherNumbers,
    sheet.appearance,
    sheet.keywords,
  ];
  const productTokens = findOwnTokens(product.name, [...sheetTexts, ...numbers], companies).filter(
    (token) => !statesWord(token, sheet),
  );
  const sheetTokens = findOwnTokens(sheet.productName ?? '', [product.name, ...numbers], companies);
  // In another language, any word may be the translation of one on the other side.
  if (sheet.language !== 'en') return productTokens.some(isNumber) && sheetTokens.some(isNumber);
  const sheetRoles = sheetTokens.flatMap((token) => getWordRole(token) ?? []);
  return sheetRoles.some((role) => productTokens.map(getWordRole).includes(role));
}

/** Tests for a formula or an acronym, which has no word of the chemical's name: H3BO3, DIPEA. */
function isShorthandForChemical(name: string, sheetName: string): boolean {
  return getTokens(sheetName).some(isKnownChemicalWord) && mayBeShorthandFor(name, sheetName);
}

/**
 * Tests whether each name has a word that the other side lacks, as "Velox Gear 220" and "Velox
 * Turbo 46" do. A name that merely says more than the other is not a sibling's.
 */
export function namesSiblingProduct(product: MatchableProduct, sheet: SheetFacts): boolean {
  if (isShorthandForChemical(product.name, sheet.productName ?? '')) return false;
  const systematicProduct = { ...product, name: toSystematicName(product.name) };
  return (
    haveOwnWords(product, sheet) && haveOwnWords(systematicProduct, withSystematicNames(sheet))
  );
}
