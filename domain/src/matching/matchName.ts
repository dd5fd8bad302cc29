import { getIdentifyingWords } from './manufacturer';
import { getTokens, isIdenticalName, isSameName, parseName, type ParsedName } from './productName';
import { classifyWord, getCategory, isSignificantWord } from './productWords';
import { getSheetCompanies, type MatchableProduct, type SheetFacts } from './sheetFacts';
import { getSheetNames, type SheetName } from './sheetNames';

/** A run of words in a product's name that may be the name on its sheet, and the words around it. */
export interface ProductNameVariant {
  parsed: ParsedName;
  leadingTokens: string[];
  trailingTokens: string[];
}

const MAX_LEADING_TOKENS = 3;
const MAX_TRAILING_TOKENS = 6;
/** Makes "penetrant" equal "penetrating". */
const STEM_LENGTH = 6;

/** Returns the runs of `name` that leave out some words at either end, longest first. */
function listRuns(name: ParsedName): ProductNameVariant[] {
  const { tokens } = name;
  const runs: ProductNameVariant[] = [];
  for (let startIndex = 0; startIndex <= MAX_LEADING_TOKENS; startIndex += 1) {
    const minEndIndex = Math.max(startIndex + 1, tokens.length - MAX_TRAILING_TOKENS);
    for (let endIndex = tokens.length; endIndex >= minEndIndex; endIndex -= 1) {
      runs.push({
        parsed: { ...name, tokens: tokens.slice(startIndex, endIndex) },
        leadingTokens: tokens.slice(0, startIndex),
        trailingTokens: tokens.slice(endIndex),
      });
    }
  }
  return runs;
}

/** Returns the ways a sheet might name `product`: in part, and with its brand or its number. */
export function getProductNameVariants(product: MatchableProduct): ProductNameVariant[] {
  const brandTokens = getTokens(getIdentifyingWords(product.manufacturer).join(' '));
  const numberTokens = /\d/.test(product.partNumber ?? '')
    ? getTokens(product.partNumber ?? '')
    : [];
  const name = parseName(product.name);
  const runs = listRuns(name);
  const addTokens = (
    run: ProductNameVariant,
    before: string[],
    after: string[] = [],
  ): ProductNameVariant => ({
    ...run,
    parsed: { ...run.parsed, tokens: [...before, ...run.parsed.tokens, ...after] },
  });
  if (numberTokens.length > 0) {
    const emptyRun = { parsed: { ...name, tokens: [] }, leadingTokens: [], trailingTokens: [] };
    runs.push(
      addTokens(emptyRun, numberTokens),
      addTokens(emptyRun, numberTokens, name.tokens),
      addTokens(emptyRun, name.tokens, numberTokens),
    );
  }
  return [...runs, ...runs.map((run) => addTokens(run, brandTokens))];
}

function toStem(token: string): string {
  return token.slice(0, STEM_LENGTH);
}

/** Returns the words of a use up to its first preposition: "hardener" of "hardener for resins". */
function getHeadTokens(use: string): string[] {
  const tokens = getTokens(use);
  const endIndex = tokens.findIndex((token) => classifyWord(token) === 'function');
  return endIndex === -1 ? tokens : tokens.slice(0, endIndex);
}

/** Tests whether the sheet says of its product all that `variant` leaves out of the product's name. */
function areOmittedWordsOnSheet(
  variant: ProductNameVariant,
  product: MatchableProduct,
  sheet: SheetFacts,
  sheetName: SheetName,
): boolean {
  const { parsed, leadingTokens, trailingTokens } = variant;
  // Two descriptions after one trade name may be two products: its lubricant and its cleaner.
  if (sheetName.isShortened && trailingTokens.length > 0) return false;
  const nameTokens = [sheetName.printed, ...sheet.partNumbers].flatMap(getTokens);
  const companyTokens = [product.manufacturer, ...getSheetCompanies(sheet)].flatMap(getTokens);
  const headTokens = [...sheet.uses.flatMap(getHeadTokens), ...getTokens(sheet.appearance)];
  const descriptionTokens = [
    sheet.productName ?? '',
    ...sheet.otherNames,
    ...sheet.synonyms,
    ...sheet.uses,
  ].flatMap(getTokens);
  const hasCategory = (token: string): boolean =>
    getCategory(token) !== undefined &&
    descriptionTokens.map(getCategory).includes(getCategory(token));

  const isOnSheet = (token: string): boolean => {
    const kind = classifyWord(token);
    if (kind === 'function' || token === 'original' || nameTokens.includes(token)) return true;
    if (kind === 'number') return false;
    // The sheet of ethylene may give "ethylene oxide" as its use.
    if (kind === 'chemical' && parsed.tokens.some((word) => classifyWord(word) === 'chemical'))
      return false;
    if (kind === 'variant' || kind === 'companion')
      return headTokens.includes(token) && !headTokens.includes('non');
    return hasCategory(token) || descriptionTokens.map(toStem).includes(toStem(token));
  };
  // A sheet that does not say what its trade name denotes cannot contradict the pack.
  const describesTradeName =
    !descriptionTokens.some(getCategory) &&
    parsed.tokens.some(
      (token) => classifyWord(token) === 'other' && !companyTokens.join('').includes(token),
    ) &&
    trailingTokens.some(getCategory) &&
    trailingTokens.every((token) => ['category', 'application'].includes(classifyWord(token)));
  // A grade number ends a trade name, so what follows describes it: "Velox 220 slideway oil".
  const describesGrade =
    /^\d{2,}$/.test(parsed.tokens.at(-1) ?? '') &&
    !companyTokens.includes(parsed.tokens.at(-1) ?? '') &&
    trailingTokens.some(hasCategory) &&
    !trailingTokens.some(isSignificantWord);

  return (
    leadingTokens.every((token) => companyTokens.includes(token) || isOnSheet(token)) &&
    (describesTradeName || describesGrade || trailingTokens.every(isOnSheet))
  );
}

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
  const hasPartNumber = /\d/.test(product.partNumber ?? '');
  const hasOtherNumbers = hasPartNumber && sheet.partNumbers.length > 0;
  const isMatch = hasOtherNumbers ? isIdenticalName : isSameName;
  const sheetNames = getSheetNames(sheet)
    // The product's part number did not match, so an item code in the name is another article's.
    .filter(({ lacksItemCode }) => !(hasPartNumber && lacksItemCode))
    .filter(({ isShortened }) => !(hasOtherNumbers && isShortened));

  for (const variant of getProductNameVariants(product)) {
    const sheetName = sheetNames.find(
      (name) =>
        isMatch(variant.parsed, name.parsed) &&
        areOmittedWordsOnSheet(variant, product, sheet, name),
    );
    if (!sheetName) continue;
    return {
      printed: sheetName.printed,
      isPartial: sheetName.isShortened || variant.trailingTokens.length > 0,
    };
  }
  return undefined;
}
