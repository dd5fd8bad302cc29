import { isFirstWordOf, isSameManufacturer, startsWithManufacturer } from './manufacturer';
import { getSheetCompanies, type SheetFacts } from './sheetFacts';

/** What follows these words may be another company's brand. */
const FOREIGN_BRAND_INTRODUCTION =
  /(?<!(?:manufactured|made|packaged) )\b(?:for|für|pour|para|with|in|compatible|compares?|comparable|equivalent|replaces?|replacement|meets)\b(?: \S+){1,3}/i;

function hasBrand(text: string, manufacturer: string): boolean {
  const words = text.split(/[ ()/]+|(?<=\p{Ll}{3})(?=\p{Lu})/u);
  return words.some((_, index) =>
    startsWithManufacturer(words.slice(index).join(' '), manufacturer),
  );
}

/** Returns the company on `sheet` that is `manufacturer`, or `manufacturer` if it is a brand there. */
export function findMatchingManufacturer(
  manufacturer: string,
  sheet: SheetFacts,
): string | undefined {
  const company = getSheetCompanies(sheet).find(
    (name) => isSameManufacturer(name, manufacturer) || isFirstWordOf(manufacturer, name),
  );
  if (company) return company;
  const texts = [
    sheet.productName ?? '',
    ...sheet.otherNames,
    ...sheet.mentions,
    ...getSheetCompanies(sheet),
  ];
  const isForeignBrand = texts.some((text) =>
    hasBrand(FOREIGN_BRAND_INTRODUCTION.exec(text)?.[0] ?? '', manufacturer),
  );
  return !isForeignBrand && texts.some((text) => hasBrand(text, manufacturer))
    ? manufacturer
    : undefined;
}
