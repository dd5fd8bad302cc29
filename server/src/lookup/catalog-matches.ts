import {
  type DecodedLabel,
  getProductArticleKey,
  matchesLabel,
  type SourceMatch,
} from '@reagentry/domain';
import type { EntityManager } from 'typeorm';
import { findCatalogEntries } from '../catalog/catalog-queries';

/** Finds the catalog entries stored under one of `keys`, or else those matching `label`'s article. */
export async function findCatalogMatches(
  manager: EntityManager,
  label: DecodedLabel,
  keys: string[],
): Promise<SourceMatch[]> {
  const articleKey = getProductArticleKey(label.probableManufacturer, label.partNumber);
  const entries = await findCatalogEntries(manager, { keys, articleKey });

  const barcodeMatches: SourceMatch[] = [];
  const partNumberMatches: SourceMatch[] = [];
  for (const { barcodeKey, ...details } of entries) {
    const match = { ...details, from: 'catalog', productId: null } as const;
    if (barcodeKey && keys.includes(barcodeKey)) {
      barcodeMatches.push({ ...match, matchedBy: 'barcode' });
    } else if (matchesLabel({ ...details, barcode: barcodeKey }, label)) {
      partNumberMatches.push({ ...match, matchedBy: 'partNumber' });
    }
  }
  return barcodeMatches.length > 0 ? barcodeMatches : partNumberMatches;
}
