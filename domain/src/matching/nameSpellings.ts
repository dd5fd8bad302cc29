import { getIdentifyingWords, isSameManufacturer, startsWithManufacturer } from './manufacturer';
import { getPartNumberKey } from './partNumber';
import { getTokens, hasWordOfKind } from './productName';
import { classifyWord, isSignificantWord } from './productWords';
import { getSheetCompanies, type SheetFacts } from './sheetFacts';

/** A spaced dash, bar or bullet; a comma or a colon between a code and a word; or "by". */
const SEGMENT_SEPARATOR = / (?:--?|[–—|•]) |(?<=\d)[,:] (?=\p{L}{3})| by (?=\p{L})/iu;
/** Up to four letters, then three or more digits, or a letter and two: NF204, FG 441-02, L11. */
const ITEM_CODE = /(?:[A-Z]{0,4}[ #-]?\d{3}[\w./-]*|^[A-Z]\d{2}$)[,; ]*/gi;
/** At the end of a name: ", Item #204" or "(P/N 7030)". */
const LABELLED_ITEM_CODE =
  /[\s,(-]+(?:item|part|cat|art|code|model|sku|p\/n)[.-]? ?(?:#|n[or]\.?)?:? ?[a-z-]*\d{3}[\w.-]*\)?$/i;
/** Captures the text between the parentheses. */
const REMARK = / ?\(([^()]*)\)/g;
/** With fewer words ("T4410 - Ink"), the code is what identifies the product. */
const MIN_DESCRIPTIVE_WORD_COUNT = 3;
/** A grade number or a viscosity: 220, EP2, 10W-30. */
const GRADE = '[A-Z]{0,3}\\d{1,4}(?:\\.\\d)?(?:W-?\\d{2,3}|[A-Z]{0,2})';
/** Two or more grades that no unit follows. */
const GRADE_LIST = new RegExp(
  `(?<=[ (-])${GRADE}(?:(?:, | ?/ ?|,? (?:&|and|or) )${GRADE})+(?=$|\\)| (?![%MN]\\b|[mµ]?[gl]\\b))`,
  'i',
);
const MIN_LIST_LENGTH = 3;

function isDescriptive(name: string): boolean {
  return (
    name.split(' ').length >= MIN_DESCRIPTIVE_WORD_COUNT ||
    /[®™]/.test(name) ||
    hasWordOfKind(name, 'other')
  );
}

/** Returns `name` without a company that a dash or "by" sets apart from it. */
function stripCompany(name: string, sheet: SheetFacts): string {
  const isCompany = (segment: string): boolean =>
    getSheetCompanies(sheet).some(
      (company) => isSameManufacturer(company, segment) && startsWithManufacturer(company, segment),
    );
  const segments = name.split(SEGMENT_SEPARATOR);
  return segments.some(isCompany) ? segments.filter((part) => !isCompany(part)).join(' - ') : name;
}

function isItemCodeList(text: string): boolean {
  return text.replace(ITEM_CODE, '') === '';
}

/** Returns `name` without the item codes in it, as in "NF204 - …" or "… (Item #204)". */
export function stripItemCodes(name: string, sheet: SheetFacts): string {
  const numberKeys = sheet.partNumbers.map(getPartNumberKey);
  // In parentheses, a number of three digits is more often a grade.
  const unlabelledName = name
    .replace(LABELLED_ITEM_CODE, '')
    .replace(REMARK, (remark, content: string) =>
      /\d{4}/.test(content) && isItemCodeList(content) ? '' : remark,
    );
  const description = unlabelledName
    .split(SEGMENT_SEPARATOR)
    .filter((segment) => !isItemCodeList(segment))
    .flatMap((segment) => segment.split(' '))
    .filter((word) => !/\d/.test(word) || !numberKeys.includes(getPartNumberKey(word)))
    .filter((word) => !/\d{6}/.test(word))
    .join(' ');
  return isDescriptive(description) ? description : unlabelledName;
}

/** Splits a list of products. A list of chemicals or qualities describes one product. */
function splitProductList(name: string, sheet: SheetFacts): string[] {
  const [brand = ''] = getIdentifyingWords(sheet.manufacturer ?? '');
  const items = name.split(/, | [/–-] | or /i);
  const lastTokens = items.map((item) => getTokens(item).at(-1));
  const isListOfOneKind =
    lastTokens.every((token) => token === lastTokens[0]) && !hasWordOfKind(name, 'chemical');
  const isTradeNameList =
    items.length >= MIN_LIST_LENGTH &&
    !/ [–-] /.test(name) &&
    getTokens(name).every((token) => classifyWord(token) === 'other');
  const isTrademarkList = items.length > 1 && items.every((item) => /[®™]/.test(item));
  const isBrandedList = items.every((item) => startsWithManufacturer(item, brand));
  return isTradeNameList || isTrademarkList || isListOfOneKind || isBrandedList ? items : [];
}

/** Expands "Gear Oil 150, 220, 320" to one name for each grade. "50/50" is a ratio. */
function expandGradeList(name: string): string[] {
  const list = GRADE_LIST.exec(name)?.[0] ?? '';
  const grades = list.split(/[ ,/&]+/).filter((word) => /\d/.test(word));
  const isRatio = list.includes('/') && grades.length < MIN_LIST_LENGTH;
  const isMixture = hasWordOfKind(name, 'chemical');
  return isRatio || isMixture ? [] : grades.map((grade) => name.replace(list, grade));
}

/** Expands "Marker (Black, Red, Blue)" to one name for each variant, and one for all of them. */
function expandVariantList(name: string): string[] {
  const [list = '', content = ''] = /\(([^()]*)\)/.exec(name) ?? [];
  const variants = content.split(/,? (?:&|and|or) |, /i);
  const isMixture = hasWordOfKind(content, 'chemical');
  if (variants.length < MIN_LIST_LENGTH || isMixture) return [];
  return [...variants, ''].map((variant) => name.replace(list, ` ${variant}`));
}

/** Returns the spellings of `name`, and of each product that it lists. */
export function getNameSpellings(name: string, sheet: SheetFacts): string[] {
  const productName = stripCompany(name, sheet);
  const spellings = [
    name,
    productName,
    ...splitProductList(productName, sheet),
    ...expandGradeList(productName),
    ...expandVariantList(productName),
  ];
  return [...new Set(spellings)];
}

/** Returns `name` without its parenthesized remarks, except those that may mark a variant. */
export function stripRemarks(name: string): string {
  return name.replace(REMARK, (remark, content: string) => {
    const otherTokens = getTokens(name.replace(remark, ''));
    const mayMarkVariant =
      /scent|fragrance|^\P{L}*$/iu.test(content) ||
      getTokens(content).some((token) => isSignificantWord(token) && !otherTokens.includes(token));
    return mayMarkVariant ? remark : '';
  });
}
