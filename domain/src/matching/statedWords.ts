import { areDisjoint } from './areDisjoint';
import { getTokens } from './productName';
import { classifyWord, getCategory, getSubcategory, isOfKind } from './productWords';
import { getAllSheetNames, type SheetFacts } from './sheetFacts';

/** Makes "penetrant" equal "penetrating". */
const STEM_LENGTH = 6;

function hasStemOf(token: string, tokens: string[]): boolean {
  return tokens.some((other) => other.slice(0, STEM_LENGTH) === token.slice(0, STEM_LENGTH));
}

/** Returns the words of a use up to its first preposition: "hardener" of "hardener for resins". */
function getHeadTokens(use: string): string[] {
  const tokens = getTokens(use);
  const endIndex = tokens.findIndex((token) => isOfKind(token, 'function'));
  return endIndex === -1 ? tokens : tokens.slice(0, endIndex);
}

function getDescriptionTokens(sheet: SheetFacts): string[] {
  return [...getAllSheetNames(sheet), ...sheet.uses].flatMap(getTokens);
}

export function statesCategoryOf(token: string, sheet: SheetFacts): boolean {
  const category = getCategory(token);
  const statedWords = getDescriptionTokens(sheet).filter((word) => getCategory(word) === category);
  const getSubcategories = (words: string[]): string[] =>
    words.flatMap((word) => getSubcategory(word) ?? []);
  return (
    category !== undefined &&
    statedWords.length > 0 &&
    !areDisjoint(getSubcategories([token]), getSubcategories(statedWords))
  );
}

function isAerosol({ productName, uses, appearance }: SheetFacts): boolean {
  return /(?<!non.?)aerosol/i.test([productName, ...uses, appearance].join());
}

/** Tests whether `sheet` says `token` of its own product. */
export function statesWord(token: string, sheet: SheetFacts): boolean {
  switch (classifyWord(token)) {
    case 'number':
      return false;
    case 'preparation':
      return sheet.isMixture && getDescriptionTokens(sheet).includes(token);
    case 'variant':
    case 'companion': {
      const tokens = [...sheet.uses.flatMap(getHeadTokens), ...getTokens(sheet.appearance)];
      const isSpray = token === 'spray' && isAerosol(sheet);
      return (tokens.includes(token) || isSpray) && !tokens.includes('non');
    }
    case 'description':
    case 'ingredient':
      return hasStemOf(token, [
        ...getDescriptionTokens(sheet),
        ...getTokens(sheet.keywords),
        ...getTokens(sheet.appearance),
      ]);
    default:
      return statesCategoryOf(token, sheet) || hasStemOf(token, getDescriptionTokens(sheet));
  }
}

export function statesAnyCategory(sheet: SheetFacts): boolean {
  return getDescriptionTokens(sheet).some(getCategory);
}

/** Tests for "gear" among `tokens`, where `sheet` is for an engine oil. */
export function statesOtherApplication(tokens: string[], sheet: SheetFacts): boolean {
  const isApplication = (token: string): boolean => isOfKind(token, 'application');
  return (
    getDescriptionTokens(sheet).some(isApplication) &&
    tokens.some((token) => isApplication(token) && !statesWord(token, sheet))
  );
}
