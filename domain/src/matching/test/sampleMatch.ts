import { matchSheet, type SheetVerdict } from '../matchSheet';
import type { MatchableProduct, SheetFacts } from '../sheetFacts';

export function buildProduct(fields: Partial<MatchableProduct>): MatchableProduct {
  return { manufacturer: 'Northfield', name: 'H3BO3', partNumber: null, ...fields };
}

export function buildSheet(fields: Partial<SheetFacts>): SheetFacts {
  return {
    readerVersion: 1,
    isSds: true,
    manufacturer: 'Northfield Inc.',
    productName: 'Boric acid',
    partNumbers: [],
    revisionDate: null,
    language: 'en',
    signalWord: null,
    pageCount: 1,
    textFingerprint: null,
    brand: null,
    otherManufacturers: [],
    mentions: [],
    otherNames: [],
    synonyms: [],
    otherNumbers: [],
    uses: [],
    appearance: '',
    keywords: '',
    isMixture: false,
    ...fields,
  };
}

export function getMatchKind(
  product: Partial<MatchableProduct>,
  sheet: Partial<SheetFacts>,
): SheetVerdict['matchedBy'] | null {
  return matchSheet(buildProduct(product), buildSheet(sheet))?.matchedBy ?? null;
}
