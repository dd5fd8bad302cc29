import type { EntityManager } from 'typeorm';
import { prepareStatement } from '../database/prepared-statement';
import { hashBarcode } from './product.mapper';

export interface BarcodeLink {
  productId: string;
  barcode: string;
}

// Every transaction inserts in the same order, so concurrent batches cannot deadlock.
const insertLinks = prepareStatement(`
  INSERT INTO product_barcodes (org_id, product_id, barcode, key_hash)
  SELECT $1, * FROM unnest($2::uuid[], $3::text[], $4::text[]) link (product_id, barcode, key_hash)
  ORDER BY key_hash, product_id
  ON CONFLICT DO NOTHING`);

/** Makes each barcode find its product. A link that exists is left as it is. */
export async function linkBarcodes(
  manager: EntityManager,
  orgId: string,
  links: BarcodeLink[],
): Promise<void> {
  if (links.length === 0) return;
  await insertLinks(manager, [
    orgId,
    links.map(({ productId }) => productId),
    links.map(({ barcode }) => barcode),
    links.map(({ barcode }) => hashBarcode(barcode)),
  ]);
}
