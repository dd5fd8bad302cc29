import { areDisjoint } from './areDisjoint';
import { foldText } from './foldText';
import { isSameManufacturer, startsWithManufacturer } from './manufacturer';
import { listProductNames } from './nameLists';
import { getPartNumberKey } from './partNumber';
import { getTokens, hasWordOfKind } from './productName';
import { isFormulaMarker, isOfKind, isSignificantWord, listCategories } from './productWords';
import { getSheetCompanies, type SheetFacts } from './sheetFacts';
import { hasModelNumber, hasTradeWord } from './tradeNames';

/** A spaced dash, bar or bullet; a comma or a colon between a code and a word; or "by". */
const SEGMENT_SEPARATOR = / (?:--?|[–—|•]) |(?<=\d)[,:] (?=\p{L}{3})| by (?=\p{L})/iu;
/** Up to four letters, then three or more digits, or a letter and two: NF204, FG 441-02, L11. */
const ITEM_CODE = /(?:[A-Z]{0,4}[ #-]?\d{3}[\w./-]*|^[A-Z]\d{2}$)[,; ]*/gi;
/** A list of item codes with its label: ", Item #204", "(P/N 7030, 7032)", "#11384 and #11407". */
const LABELLED_ITEM_CODES =
  /[\s,(-]+(?:(?:item|part|cat|art|code|model|sku|p[/.]?n)[.-]? ?(?:#|n[or]s?\.?|numbers?)?:? ?[a-z-]*\d{3}|#\d{4})[\w.-]*(?:(?:[,;]| &| and)+ #?[a-z-]*\d{3}[\w.-]*)*\)?/i;
/** Captures the text between the parentheses. */
const REMARK = / ?\(([^()]*)\)/g;
const TITLE_AND_SUBTITLE = /^(.+?)(?: (?:--?|[–—|•]) |[,:;] )(.+)/;
/** With fewer words ("T4410 - Ink"), the code is what identifies the product. */
const MIN_DESCRIPTIVE_WORD_COUNT = 3;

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
    .replace(LABELLED_ITEM_CODES, '')
    .replace(REMARK, (remark, content: string) =>
      /\d{4}/.test(content) && isItemCodeList(content) ? '' : remark,
    );
  const description = unlabelledName
    .split(SEGMENT_SEPARATOR)
    .filter((segment) => !isItemCodeList(segment))
    .flatMap((segment) => segment.split(' '))
    .filter((word) => !/\d/.test(word) || !numberKeys.includes(getPartNumberKey(word)))
    .filter((word) => !/\d{6}/.test(word))
    .join(' ')
    .replace(/^(?:\d{5},? )+/, '');
  return isDescriptive(description) ? description : unlabelledName;
}

/**
 * Returns both names of a pure substance that is called "Benzylidene chloride (benzal chloride)".
 * Without a common last word, the remark may be a salt's ion, a solvent or a stabilizer.
 */
function splitSynonym(name: string, { isMixture }: SheetFacts): string[] {
  const [, ...names] = /^([^()]+) \(([^()]+)\)$/.exec(name) ?? [];
  const tokenLists = names.map(getTokens);
  const areChemicalNames = tokenLists.every(
    (tokens) =>
      tokens.length > 1 &&
      tokens.at(-1) === tokenLists[0]?.at(-1) &&
      isOfKind(tokens.at(-1) ?? '', 'chemical') &&
      tokens.every((token) => isOfKind(token, 'chemical', 'other')),
  );
  return !isMixture && areChemicalNames ? names : [];
}

/** Returns the spellings of `name`, and of each product that it lists. */
export function getNameSpellings(name: string, sheet: SheetFacts): string[] {
  const productName = stripCompany(name, sheet);
  return [
    ...new Set([
      name,
      productName,
      ...splitSynonym(productName, sheet),
      ...listProductNames(productName, sheet),
    ]),
  ];
}

/** Tests whether `remark` may tell a variant from the product that `name` denotes without it. */
function mayMarkVariant(remark: string, name: string): boolean {
  const nameTokens = getTokens(name);
  const addedTokens = getTokens(remark).filter((token) => !nameTokens.includes(token));
  return (
    /scent|fragrance|^\P{L}*$/iu.test(remark) ||
    addedTokens.some((token) => isSignificantWord(token) || isFormulaMarker(token)) ||
    areDisjoint(listCategories(nameTokens), listCategories(getTokens(remark)))
  );
}

/** Returns `name` without its parenthesized remarks, except those that may mark a variant. */
function stripRemarks(name: string): string {
  return name.replace(REMARK, (remark, content: string) =>
    mayMarkVariant(content, name.replace(remark, '')) ? remark : '',
  );
}

/** Returns a trade name without the subtitle after it: "Velox Plus - for hard surfaces". */
function stripSubtitle(name: string, sheet: SheetFacts): string {
  const [, title = '', subtitle = ''] = TITLE_AND_SUBTITLE.exec(name) ?? [];
  const describesProduct =
    /^for /i.test(subtitle) ||
    getTokens(subtitle).some((token) => isOfKind(token, 'category', 'description'));
  // A bare brand may head a line whose products differ only in their subtitles.
  const isBareBrand = getTokens(title).every((token) => isOfKind(token, 'other'));
  const canStrip =
    hasTradeWord(getTokens(title), sheet) &&
    !isBareBrand &&
    describesProduct &&
    !mayMarkVariant(subtitle, title);
  return canStrip ? title : name;
}

/** Returns a trade name without "for …", if the sheet gives the same words as its use. */
function stripStatedUse(name: string, sheet: SheetFacts): string {
  const [, title = '', purpose = ''] = /^(.+?) (for .+)/i.exec(name) ?? [];
  const isStatedUse = sheet.uses.some((use) => foldText(use).includes(foldText(purpose)));
  const canStrip =
    hasTradeWord(getTokens(title), sheet) &&
    isStatedUse &&
    !getTokens(purpose).some((token) => isOfKind(token, 'number', 'companion', 'variant'));
  return canStrip ? title : name;
}

/** Returns "Velox 20" for "Solvex® Velox 20". A shorter rest could belong to several brands. */
function stripLeadingTrademark(name: string, sheet: SheetFacts): string {
  const rest = /^[\p{L}-]+ ?[®™] ?(.+)/u.exec(name)?.[1] ?? '';
  const tokens = getTokens(rest);
  const canStrip =
    hasTradeWord(tokens.slice(0, 1), sheet) &&
    (hasModelNumber(tokens, sheet) || /^\S+[®™]/.test(rest));
  return canStrip ? rest : name;
}

/** Returns the shorter forms of `name`, each of which may also fit a sibling product. */
export function getShortenedNames(name: string, sheet: SheetFacts): string[] {
  const plainName = stripRemarks(name);
  const names = new Set([
    plainName,
    stripSubtitle(plainName, sheet),
    stripStatedUse(plainName, sheet),
    stripLeadingTrademark(name, sheet),
  ]);
  return [...names].filter((shortName) => getTokens(shortName).length < getTokens(name).length);
}
