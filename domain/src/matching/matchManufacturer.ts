import {
  containsLettersOf,
  isFirstWordOf,
  isSameManufacturer,
  isStemOf,
  startsWithManufacturer,
} from './manufacturer';
import { getSheetCompanies, type SheetFacts } from './sheetFacts';

/** What follows these words may be another company's brand. */
const FOREIGN_BRAND_INTRODUCTION =
  /(?<!(?:manufactured|made|packaged) )\b(?:for|für|pour|para|with|in|compatible|compares?|comparable|equivalent|replaces?|replacement|meets)\b(?: \S+){1,3}/i;

/** What people type for an unknown maker, and sheets print for an empty field. */
const PLACEHOLDER = /^(?:n\/?a|none|unknown|generic|other|various|not \w+)\.?$/i;
/** Also between two words that a logo joins, as in "VeloxPro". */
const WORD_BOUNDARY = /[ ()/]+|(?<=\p{Ll}{3})(?=\p{Lu})/u;

function hasBrand(text: string, manufacturer: string): boolean {
  const words = text.split(WORD_BOUNDARY);
  return words.some((_, index) =>
    startsWithManufacturer(words.slice(index).join(' '), manufacturer),
  );
}

/** Returns the company on `sheet` that is `manufacturer`, or `manufacturer` if it is a brand there. */
export function findMatchingManufacturer(
  manufacturer: string,
  sheet: SheetFacts,
): string | undefined {
  if (PLACEHOLDER.test(manufacturer)) return undefined;
  const company = getSheetCompanies(sheet).find(
    (name) =>
      isSameManufacturer(name, manufacturer) ||
      isFirstWordOf(manufacturer, name) ||
      isStemOf(manufacturer, name),
  );
  if (company) return company;
  const texts = [
    sheet.productName ?? '',
    ...sheet.otherNames,
    ...sheet.mentions,
    ...getSheetCompanies(sheet),
  ];
  // Most sheets are another maker's, and `hasBrand` is slow.
  if (!containsLettersOf(texts.join(' '), manufacturer)) return undefined;
  const isForeignBrand = texts.some((text) =>
    hasBrand(FOREIGN_BRAND_INTRODUCTION.exec(text)?.[0] ?? '', manufacturer),
  );
  return !isForeignBrand && texts.some((text) => hasBrand(text, manufacturer))
    ? manufacturer
    : undefined;
}
