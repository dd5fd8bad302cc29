import { stripItemCode } from './itemCode';
import {
  isSameManufacturer,
  mayBeUnrelatedCompanies,
  startsWithManufacturer,
} from './manufacturer';
import { findMatchingName } from './matchName';
import {
  findMatchingPartNumber,
  listsOnlyBaseNumber,
  listsSameProductLine,
} from './matchPartNumber';
import { hasNameConflict } from './nameConflict';
import type { MatchableProduct, SheetFacts } from './sheetFacts';

export interface SheetVerdict {
  matchedBy: 'partNumber' | 'name';
  /** The company or brand that matched. */
  manufacturer: string;
  /** The part number or name that matched, as the sheet prints it. */
  value: string;
}

function findMatchingManufacturer(manufacturer: string, sheet: SheetFacts): string | undefined {
  const printedName = [sheet.manufacturer, sheet.brand, ...sheet.otherManufacturers].find(
    (name) => name && isSameManufacturer(name, manufacturer),
  );
  if (printedName) return printedName;
  const productName = stripItemCode(sheet.productName ?? '');
  return startsWithManufacturer(productName, manufacturer) ? manufacturer : undefined;
}

/** Returns why `sheet` is the SDS of `product`, or null if it is not or there is doubt. */
export function matchSheet(product: MatchableProduct, sheet: SheetFacts): SheetVerdict | null {
  if (!sheet.isSds) return null;
  const manufacturer = findMatchingManufacturer(product.manufacturer, sheet);
  if (!manufacturer || hasNameConflict(product.name, sheet)) return null;

  if (listsOnlyBaseNumber(product, sheet)) return null;

  const partNumber = findMatchingPartNumber(product, sheet);
  if (partNumber) return { matchedBy: 'partNumber', manufacturer, value: partNumber };
  if (listsSameProductLine(product, sheet)) return null;
  if (mayBeUnrelatedCompanies(product.manufacturer, manufacturer)) return null;

  const name = findMatchingName(product, sheet);
  return name ? { matchedBy: 'name', manufacturer, value: name } : null;
}
