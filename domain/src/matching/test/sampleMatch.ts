import { matchSheet, type SheetVerdict } from '../matchSheet';
import { createEmptyFacts, type MatchableProduct, type SheetFacts } from '../sheetFacts';

export function buildProduct(fields: Partial<MatchableProduct>): MatchableProduct {
  return { manufacturer: 'Northfield', name: 'H3BO3', partNumber: null, ...fields };
}

export function buildSheet(fields: Partial<SheetFacts>): SheetFacts {
  return {
    ...createEmptyFacts({ readerVersion: 1, pageCount: 1 }),
    isSds: true,
    manufacturer: 'Northfield Inc.',
    productName: 'Boric acid',
    language: 'en',
    ...fields,
  };
}

export function getMatchKind(
  product: Partial<MatchableProduct>,
  sheet: Partial<SheetFacts>,
): SheetVerdict['matchedBy'] | null {
  return matchSheet(buildProduct(product), buildSheet(sheet))?.matchedBy ?? null;
}
