import { narrowPercentageRange } from './concentration';
import { getCompanyWords } from './manufacturer';
import { getNameSpellings, getShortenedNames, stripItemCodes } from './nameSpellings';
import {
  areNamesRelated,
  getTokens,
  hasWordOfKind,
  haveCommonWord,
  isPreparationName,
  parseName,
  type ParsedName,
} from './productName';
import { isOfKind, isSignificantWord } from './productWords';
import { getSheetCompanies, type SheetFacts } from './sheetFacts';

/** Bounds the work for a sheet whose many names each list many grades. */
const MAX_SPELLING_COUNT = 120;

/** One way in which a person may type the name of a sheet's product. */
export interface SheetName {
  /** The name as the sheet prints it. */
  printed: string;
  parsed: ParsedName;
  lacksItemCode: boolean;
  /** True if a remark or a subtitle was dropped, so that the rest may fit other products. */
  isShortened: boolean;
}

/** Tests whether `synonym` only says what kind of product the sheet is for, as "Gear oil". */
function isDescription(synonym: string, { productName, uses }: SheetFacts): boolean {
  const knownTokens = [productName ?? '', ...uses].flatMap(getTokens);
  return getTokens(synonym).every(
    (token) => knownTokens.includes(token) || !isOfKind(token, 'other', 'number', 'chemical'),
  );
}

/** Tests whether `synonym` drops a word of `name`, or adds one that marks another form of it. */
function namesBroaderOrVariant(synonym: string, name: string): boolean {
  const addedTokens = getTokens(synonym).filter((token) => !getTokens(name).includes(token));
  return (
    areNamesRelated(synonym, name) &&
    (addedTokens.length === 0 ||
      addedTokens.some((token) => /\p{L}{3}/u.test(token) && isSignificantWord(token)))
  );
}

/** Returns the printed names that denote the product itself. */
function getPrintedNames(sheet: SheetFacts): string[] {
  const { productName, otherNames, synonyms, isMixture } = sheet;
  if (!productName) return otherNames;
  // The sheet of "Acetic acid 10%" lists "Ethanoic acid", which is the undiluted product.
  if (isPreparationName(productName)) {
    const isTradeName = (name: string): boolean =>
      hasWordOfKind(name, 'other') &&
      !hasWordOfKind(name, 'chemical') &&
      !haveCommonWord(name, productName);
    return [
      productName,
      ...otherNames.filter((name) => isPreparationName(name) || isTradeName(name)),
    ];
  }
  const ownSynonyms = synonyms
    .filter((synonym) => !namesBroaderOrVariant(synonym, productName))
    .filter((synonym) => !isDescription(synonym, sheet))
    // A mixture's chemical synonym names an ingredient.
    .filter((synonym) => !(isMixture && hasWordOfKind(synonym, 'chemical')));
  return [productName, ...otherNames, ...ownSynonyms];
}

/** Returns `name` without the leading words that belong to the name of a company on `sheet`. */
function dropCompanyWords(name: ParsedName, sheet: SheetFacts): ParsedName[] {
  const startIndexes = getSheetCompanies(sheet).map((company) => {
    const companyTokens = getTokens(getCompanyWords(company).join(' '));
    return name.tokens.findIndex((token, index) => token !== companyTokens[index]);
  });
  const minStartIndex = isSignificantWord(name.tokens[0] ?? '') ? 2 : 1;
  return [...new Set(startIndexes)]
    .filter((startIndex) => startIndex >= minStartIndex)
    .map((startIndex) => ({ ...name, tokens: name.tokens.slice(startIndex) }));
}

function listForms(
  spelling: string,
  sheet: SheetFacts,
): Pick<SheetName, 'parsed' | 'isShortened'>[] {
  const fullName = parseName(spelling);
  const names = [fullName, ...getShortenedNames(spelling, sheet).map(parseName)];
  return names.flatMap((name) =>
    [name, ...dropCompanyWords(name, sheet)].map((parsed) => ({
      parsed,
      isShortened: name !== fullName,
    })),
  );
}

/**
 * Returns the names that denote the product of `sheet`, complete ones first. A range of percentages
 * is narrowed to that of `typedName`.
 */
export function getSheetNames(sheet: SheetFacts, typedName = ''): SheetName[] {
  const spellings = getPrintedNames(sheet)
    .flatMap((printed) =>
      getNameSpellings(narrowPercentageRange(printed, typedName), sheet).map((spelling) => ({
        printed,
        spelling,
      })),
    )
    .slice(0, MAX_SPELLING_COUNT);
  const names = spellings.flatMap(({ printed, spelling }) => {
    const texts = new Set([spelling, stripItemCodes(spelling, sheet)]);
    return [...texts].flatMap((text) =>
      listForms(text, sheet).map((form) => ({
        ...form,
        printed,
        lacksItemCode: text !== spelling,
      })),
    );
  });
  return names.sort((first, second) => Number(first.isShortened) - Number(second.isShortened));
}
