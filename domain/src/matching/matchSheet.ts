import { splitListedProducts } from './listedProducts';
import { mayBeUnrelatedCompanies } from './manufacturer';
import { findMatchingManufacturer } from './matchManufacturer';
import { findMatchingName } from './matchName';
import {
  findMatchingPartNumber,
  listsOnlyBaseNumber,
  listsSiblingNumbers,
} from './matchPartNumber';
import { hasNameConflict } from './nameConflict';
import { hasWordOfKind } from './productName';
import type { MatchableProduct, SheetFacts } from './sheetFacts';

export interface SheetVerdict {
  matchedBy: 'partNumber' | 'name';
  /** The company or brand that matched. */
  manufacturer: string;
  /** The part number or name that matched, as the sheet prints it. */
  value: string;
  /** True if the names match only after descriptive words are left out of one. */
  isPartialName: boolean;
  /** True if the product is a formulation under its own name, which no other company sells. */
  isProprietary: boolean;
}

type Match = Pick<SheetVerdict, 'matchedBy' | 'value' | 'isPartialName'>;

function matchByPartNumber(product: MatchableProduct, sheet: SheetFacts): Match | null {
  const value = findMatchingPartNumber(product, sheet);
  return value ? { matchedBy: 'partNumber', value, isPartialName: false } : null;
}

function matchByName(product: MatchableProduct, sheet: SheetFacts, company: string): Match | null {
  if (listsSiblingNumbers(product, sheet)) return null;
  if (mayBeUnrelatedCompanies(product.manufacturer, company)) return null;
  const name = findMatchingName(product, sheet);
  return name ? { matchedBy: 'name', value: name.printed, isPartialName: name.isPartial } : null;
}

function matchProduct(product: MatchableProduct, sheet: SheetFacts): SheetVerdict | null {
  const manufacturer = findMatchingManufacturer(product.manufacturer, sheet);
  if (!manufacturer) return null;

  const match = matchByPartNumber(product, sheet) ?? matchByName(product, sheet, manufacturer);
  if (!match || hasNameConflict(product.name, sheet) || listsOnlyBaseNumber(product, sheet)) {
    return null;
  }
  const isProprietary = sheet.isMixture && hasWordOfKind(sheet.productName ?? '', 'other');
  return { ...match, manufacturer, isProprietary };
}

/** Returns why `sheet` is the SDS of `product`, or null if it is not or there is doubt. */
export function matchSheet(product: MatchableProduct, sheet: SheetFacts): SheetVerdict | null {
  if (!sheet.isSds) return null;
  const verdicts = splitListedProducts(sheet).flatMap(
    (facts) => matchProduct(product, facts) ?? [],
  );
  return verdicts.find(({ isPartialName }) => !isPartialName) ?? verdicts[0] ?? null;
}
