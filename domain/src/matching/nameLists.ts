import { isKnownChemicalWord } from './chemicalTerms';
import { getIdentifyingWords, startsWithManufacturer } from './manufacturer';
import { getTokens, hasWordOfKind } from './productName';
import { isFormulaMarker, isOfKind, listCategories } from './productWords';
import type { SheetFacts } from './sheetFacts';
import { hasTradeWord } from './tradeNames';

const MIN_LIST_LENGTH = 3;
/** Never inside parentheses. */
const PRODUCT_SEPARATOR = /(?: ?[,;] | [/–-] | or )(?![^()]*\))/i;
/** A grade number or a viscosity: 220, EP2, 10W-30. */
const GRADE = '[A-Z]{0,3}\\d{1,4}(?:\\.\\d)?(?:W-?\\d{2,3}|[A-Z]{0,2})';
/** Two or more grades that no unit follows. */
const GRADE_LIST = new RegExp(
  `(?<=[ (,-])${GRADE}(?:(?:, |,(?=\\d{2,3}[ ,])| ?/ ?|,? (?:&|and|or) )${GRADE})+(?=[,.]?$|\\)| (?![%MN]\\b|[mµ]?[gl]\\b))`,
  'i',
);
const COLOR =
  '(?:black|white|gr[ae]y|red|green|blue|yellow|orange|brown|cyan|magenta|purple|clear)';
/** Three or more colors. Two, as in "black/white", may be one product. */
const COLOR_LIST = new RegExp(`\\b${COLOR}(?:(?:,? (?:&|and|or) |, ?| ?/ ?)${COLOR}){2,}\\b`, 'i');

function namesChemical(text: string): boolean {
  return getTokens(text).some(isKnownChemicalWord);
}

/** Tests for "Velox A, Velox B, Solvex": a trade word that starts several of the items. */
function repeatsTradeWord(items: string[]): boolean {
  const firstTokens = items.map((item) => getTokens(item)[0] ?? '');
  return firstTokens.some(
    (token, index) => isOfKind(token, 'other') && firstTokens.indexOf(token) < index,
  );
}

/** Tests for "Velox Cleanser - Nettoyant Velox": each item has a trade word and the same category. */
function areOfOneCategory(items: string[]): boolean {
  const categories = items.map((item) => listCategories(getTokens(item))[0]);
  return items.every(
    (item, index) =>
      categories[index] !== undefined &&
      categories[index] === categories[0] &&
      hasWordOfKind(item, 'other'),
  );
}

/** An item in lower case qualifies the first, as in "DMEM, high glucose, GlutaMAX, HEPES". */
function isTradeNameList(items: string[], sheet: SheetFacts): boolean {
  const tradeNames = items.filter(
    (item) => hasTradeWord(getTokens(item), sheet) && !namesChemical(item),
  );
  return tradeNames.length >= MIN_LIST_LENGTH && !items.some((item) => /^[\p{Ll} ]+$/u.test(item));
}

/** Tests for words that apply to every item: "Thinner for Velox, Solvex", "Velox, Solvex, Part A". */
function hasCommonQualifier(items: string[]): boolean {
  const isCompanion = (item: string): boolean => hasWordOfKind(item, 'companion');
  const hasPreposition = (item: string): boolean => hasWordOfKind(item, 'function');
  const [firstItem = '', lastItem = ''] = [items[0], items.at(-1)];
  return (
    (hasPreposition(firstItem) && !hasPreposition(lastItem)) ||
    isFormulaMarker(getTokens(lastItem)[0] ?? '') ||
    items.findIndex(isCompanion) === items.length - 1
  );
}

/** Splits a list of products. A list of chemicals or qualities describes one product. */
function splitProductList(name: string, sheet: SheetFacts): string[] {
  const items = name.split(PRODUCT_SEPARATOR);
  if (items.length === 1 || hasCommonQualifier(items)) return [];
  const [brand = ''] = getIdentifyingWords(sheet.manufacturer ?? '');
  const lastTokens = items.map((item) => getTokens(item).at(-1));
  const isListOfOneKind =
    lastTokens.every((token) => token === lastTokens[0]) && !hasWordOfKind(name, 'chemical');
  const isLongList = items.length >= MIN_LIST_LENGTH && !/ [/–-] /.test(name);
  // A chemical in a list is an ingredient, unless each item has the brand.
  if (items.every((item) => startsWithManufacturer(item, brand))) return items;
  const isProductList =
    isListOfOneKind ||
    repeatsTradeWord(items) ||
    areOfOneCategory(items) ||
    (isLongList && isTradeNameList(items, sheet)) ||
    (isLongList && items.every((item) => /^\p{L}\S*\d\S*$/u.test(item))) ||
    items.every((item) => /[®™]/.test(item));
  return isProductList
    ? items.filter((item) => !namesChemical(item) || hasWordOfKind(item, 'other'))
    : [];
}

/** Expands "Gear Oil 150, 220, 320" to one name for each grade. "50/50" and "20/10/20" are ratios. */
function expandGradeList(name: string): string[] {
  const list = GRADE_LIST.exec(name)?.[0] ?? '';
  const grades = list.split(/[ ,/&]+/).filter((word) => /\d/.test(word));
  const isRatio = list.includes('/') && new Set(grades).size < MIN_LIST_LENGTH;
  return isRatio || namesChemical(name) ? [] : grades.map((grade) => name.replace(list, grade));
}

/** Expands "Process Ink Black, Cyan, Magenta" to one name for each color. */
function expandColorList(name: string): string[] {
  const list = COLOR_LIST.exec(name)?.[0] ?? '';
  const colors = list.match(new RegExp(COLOR, 'gi')) ?? [];
  return colors.map((color) => name.replace(list, color));
}

/** Expands "Marker (Fine, Medium, Bold)" to one name for each variant, and one for all of them. */
function expandVariantList(name: string): string[] {
  const [list = '', content = ''] = /\(([^()]*)\)/.exec(name) ?? [];
  const variants = content.split(/,? (?:&|and|or) |, /i);
  const isMixture = hasWordOfKind(content, 'chemical');
  if (variants.length < MIN_LIST_LENGTH || isMixture) return [];
  return [...variants, ''].map((variant) => name.replace(list, ` ${variant}`));
}

/** Returns the name of each product that `name` lists, or nothing if it names one. */
export function listProductNames(name: string, sheet: SheetFacts): string[] {
  return [
    ...splitProductList(name, sheet),
    ...expandGradeList(name),
    ...expandColorList(name),
    ...expandVariantList(name),
  ];
}
