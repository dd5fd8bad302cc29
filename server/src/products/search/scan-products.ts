import type { EntityManager } from 'typeorm';
import { type PreparedStatement, prepareStatement } from '../../database/prepared-statement';
import { type CandidateSource, selectSmallestSource } from './candidate-sources';
import { buildLikePattern } from './search-terms';

export interface ProductSortKey {
  foldedName: string;
  id: string;
}

export interface ProductScan {
  orgId: string;
  /** Each source holds every matching product, so only the smallest is read. */
  sources: (CandidateSource | null)[];
  /** The terms that a product's search text must contain. */
  terms: string[];
  /** Inclusive. */
  startKey: ProductSortKey;
  rowLimit: number;
  /** Defaults to `rowLimit`. */
  firstBatchSize?: number;
}

interface ProductBatch {
  productIds: string[];
  nextKey: ProductSortKey | null;
}

export const FIRST_SORT_KEY: ProductSortKey = {
  foldedName: '',
  id: '00000000-0000-0000-0000-000000000000',
};

const BATCH_SIZE_MARGIN = 1.5;
const MAX_BATCH_SIZE = 5000;

/** `sql` selects one product more than the batch size $5, which starts the next batch. */
function prepareBatchQuery(sql: string): PreparedStatement<ProductBatch> {
  return prepareStatement(`
    SELECT to_json(ids[1 : $5::int]) AS "productIds", CASE WHEN cardinality(ids) > $5 THEN
      json_build_object('foldedName', last_name, 'id', ids[$5 + 1]) END AS "nextKey"
    FROM (
      SELECT array_agg(id ORDER BY folded_name, id) AS ids, max(folded_name) AS last_name
      FROM (${sql}) AS product HAVING count(*) > 0) AS batch`);
}

const selectAllProducts = prepareBatchQuery(`
  SELECT folded_name, id FROM products
  WHERE org_id = $1 AND (folded_name, id) >= ($2, $3) AND search_text LIKE ALL ($4)
  ORDER BY folded_name, id LIMIT $5::int + 1`);

const selectSourceProducts = prepareBatchQuery(`
  SELECT folded_name, id FROM unnest($6::text[]) AS source_word, LATERAL (
    SELECT folded_name, product_id AS id FROM product_words
    WHERE org_id = $1 AND word = source_word AND (folded_name, product_id) >= ($2, $3)
      AND coalesce(search_text, (SELECT search_text FROM products WHERE id = product_id))
        LIKE ALL ($4)
    ORDER BY folded_name, product_id LIMIT $5::int + 1) AS product
  UNION
  SELECT folded_name, id FROM unnest($7::uuid[]) AS source_id, LATERAL (
    SELECT folded_name, id FROM products WHERE id = source_id LIMIT 1) AS product
  WHERE (folded_name, id) >= ($2, $3) AND (cardinality($4::text[]) = 0
    OR (SELECT search_text FROM products WHERE id = source_id) LIKE ALL ($4))
  ORDER BY folded_name, id LIMIT $5 + 1`);

/**
 * Reads the matching products in name order, in batches, until `findRows` has
 * returned `rowLimit` rows for them. The work depends on the rows needed, not on how many match.
 */
export async function scanProducts<Row>(
  manager: EntityManager,
  { orgId, sources, terms, startKey, rowLimit, firstBatchSize = rowLimit }: ProductScan,
  findRows: (productIds: string[], remainingRowCount: number) => Promise<Row[]>,
): Promise<Row[]> {
  const source = selectSmallestSource(sources);
  if (source?.estimatedCount === 0) return [];

  function selectBatch(start: ProductSortKey, size: number): Promise<ProductBatch[]> {
    const values = [orgId, start.foldedName, start.id, terms.map(buildLikePattern), size];
    return source
      ? selectSourceProducts(manager, [...values, source.words, source.productIds])
      : selectAllProducts(manager, values);
  }

  const rows: Row[] = [];
  let batchStart: ProductSortKey | null = startKey;
  let batchSize = firstBatchSize;
  let productCount = 0;
  while (batchStart && rows.length < rowLimit) {
    const [batch] = await selectBatch(batchStart, batchSize);
    if (!batch) break;
    rows.push(...(await findRows(batch.productIds, rowLimit - rows.length)));
    batchStart = batch.nextKey;
    productCount += batchSize;
    batchSize = estimateBatchSize(productCount, rows.length, rowLimit);
  }
  return rows;
}

/** Estimates how many more products reach `rowLimit`, given that `productCount` gave `rowCount`. */
function estimateBatchSize(productCount: number, rowCount: number, rowLimit: number): number {
  const productsPerRow = productCount / Math.max(rowCount, 1);
  const estimate = Math.ceil((rowLimit - rowCount) * productsPerRow * BATCH_SIZE_MARGIN);
  // Reading at least `productCount` again keeps the batches few if matches become rarer.
  return Math.min(Math.max(estimate, productCount), MAX_BATCH_SIZE);
}
