import type { SheetFacts } from './sheetFacts';

/** Joins the rows of a name field that lists products. Each row is also in `otherNames`. */
export const LISTED_NAME_SEPARATOR = ' | ';

/** Returns the facts of each product that the name field of `sheet` lists, or else `sheet` alone. */
export function splitListedProducts(sheet: SheetFacts): SheetFacts[] {
  const { productName, otherNames } = sheet;
  const isList = otherNames.some((name) => productName?.startsWith(name + LISTED_NAME_SEPARATOR));
  if (!isList) return [sheet];
  return otherNames.map((name) => ({ ...sheet, productName: name, otherNames: [] }));
}
