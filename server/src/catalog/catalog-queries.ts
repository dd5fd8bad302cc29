import { getProductArticleKey, getProductKey, type ProductDetails } from '@reagentry/domain';
import type { EntityManager } from 'typeorm';
import { prepareStatement } from '../database/prepared-statement';
import { hashBarcodeKey, hashKey, hashName } from './catalog-keys';

export interface CatalogMatch extends ProductDetails {
  /** The requested key that matched, or else the key of the entry's own barcode. */
  barcodeKey: string | null;
}

export interface CatalogSdsLink {
  url: string;
  /** True if the entry has the product's barcode or part number, not only its maker and name. */
  isExact: boolean;
}

// Neither query names org_id, which leaves the hash indexes as the only ones the planner can use.
const selectEntries = prepareStatement<CatalogMatch>(`
  SELECT name, size, manufacturer, part_number AS "partNumber",
    coalesce(($3::text[])[array_position($1::uuid[], barcode_hash)], barcode_key) AS "barcodeKey"
  FROM catalog_entries WHERE barcode_hash = ANY($1::uuid[]) OR article_hash = $2
  ORDER BY (barcode_hash = ANY($1::uuid[])) IS TRUE DESC, id LIMIT 50`);

const selectSdsLinks = prepareStatement<CatalogSdsLink>(`
  SELECT sds_url AS url, bool_or(barcode_hash = $1 OR article_hash = $2) IS TRUE AS "isExact"
  FROM catalog_entries
  WHERE sds_url IS NOT NULL AND (barcode_hash = $1 OR article_hash = $2 OR name_hash = $3)
  GROUP BY sds_url ORDER BY "isExact" DESC, min(id) LIMIT 10`);

/**
 * Returns the entries whose barcode is one of `keys` (from `getProductKeys`), followed by those of
 * the article `articleKey` (from `getProductArticleKey`).
 */
export function findCatalogEntries(
  manager: EntityManager,
  { keys, articleKey }: { keys: string[]; articleKey: string | null },
): Promise<CatalogMatch[]> {
  return selectEntries(manager, [
    keys.map(hashBarcodeKey),
    articleKey && hashKey(articleKey),
    keys,
  ]);
}

/** Returns the distinct SDS links that the catalog gives for a product, exact matches first. */
export function findCatalogSdsLinks(
  manager: EntityManager,
  product: Omit<ProductDetails, 'size'> & { barcode?: string | null },
): Promise<CatalogSdsLink[]> {
  const articleKey = getProductArticleKey(product.manufacturer, product.partNumber);
  return selectSdsLinks(manager, [
    product.barcode ? hashBarcodeKey(getProductKey(product.barcode)) : null,
    articleKey && hashKey(articleKey),
    hashName(product.manufacturer, product.name),
  ]);
}
