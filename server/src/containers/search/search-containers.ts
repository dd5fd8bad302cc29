import {
  type Container,
  type ContainerQuery,
  idSchema,
  type Page,
  type Product,
} from '@reagentry/domain';
import type { EntityManager } from 'typeorm';
import { z } from 'zod';
import { prepareStatement } from '../../database/prepared-statement';
import { requireFound } from '../../http/api-error';
import { buildPage, decodeCursor, PAGE_FETCH_LIMIT } from '../../http/paging';
import { findSubtreeIds } from '../../locations/location-tree';
import {
  findTermSources,
  type CandidateSource,
  uniteSources,
} from '../../products/search/candidate-sources';
import { FIRST_SORT_KEY, scanProducts } from '../../products/search/scan-products';
import { splitSearchTerms } from '../../products/search/search-terms';
import { findDisposedSource, findLocationSource, findSerialSource } from './container-sources';
import { type ContainerRow, findProductContainers } from './product-containers';

const cursorSchema = z.object({ name: z.string(), productId: idSchema, serial: z.string() });

interface TermFilter {
  sources: (CandidateSource | null)[];
  /** The terms that no serial contains, which the product must therefore contain. */
  productTerms: string[];
  productOrSerialTerms: string[];
}

interface ProductRow {
  product: Product;
  foldedName: string;
}

// Most products have no container in a given location, so a page needs many of them.
const LOCATION_BATCH_SIZE = 800;

const selectProducts = prepareStatement<ProductRow>(`
  SELECT folded_name AS "foldedName", (
    SELECT to_json(product) FROM (
      SELECT id, org_id AS "orgId", barcode, name, size, manufacturer, part_number AS "partNumber",
        approval, reject_reason AS "rejectReason", created_by AS "createdBy") AS product) AS product
  FROM products WHERE id = ANY(ARRAY(SELECT unnest($1::uuid[])))`);

/** Returns the containers that contain every word of `q`, by product name and then serial. */
export async function searchContainers(
  manager: EntityManager,
  orgId: string,
  { q = '', locationId, status, cursor }: ContainerQuery,
): Promise<Page<Container>> {
  const after = decodeCursor(cursor, cursorSchema);
  const locationIds = locationId ? await findSubtreeIds(manager, locationId) : null;
  const { sources, productTerms, productOrSerialTerms } = await buildTermFilter(manager, orgId, q);
  const locationSource = locationIds && (await findLocationSource(manager, locationIds));
  sources.push(locationSource);
  if (status === 'disposed') sources.push(await findDisposedSource(manager, orgId));

  const startKey = after ? { foldedName: after.name, id: after.productId } : FIRST_SORT_KEY;
  const firstBatchSize = locationIds && !locationSource ? LOCATION_BATCH_SIZE : PAGE_FETCH_LIMIT;
  const filter = { after, terms: productOrSerialTerms, status, locationIds };
  const rows = await scanProducts(
    manager,
    { orgId, sources, terms: productTerms, startKey, rowLimit: PAGE_FETCH_LIMIT, firstBatchSize },
    (productIds, limit) => findProductContainers(manager, productIds, filter, limit),
  );
  return buildContainerPage(manager, rows);
}

async function buildContainerPage(
  manager: EntityManager,
  rows: ContainerRow[],
): Promise<Page<Container>> {
  if (rows.length === 0) return { items: [], nextCursor: null };
  const productIds = new Set(rows.map((row) => row.productId));
  const productRows = await selectProducts(manager, [[...productIds]]);
  const productRowById = new Map(productRows.map((row) => [row.product.id, row]));
  const getProductRow = ({ productId }: ContainerRow): ProductRow =>
    requireFound(productRowById.get(productId), 'Product');

  return buildPage(
    rows,
    (row) => ({ ...row, product: getProductRow(row).product }),
    (row) => ({
      name: getProductRow(row).foldedName,
      productId: row.productId,
      serial: row.serial,
    }),
  );
}

async function buildTermFilter(
  manager: EntityManager,
  orgId: string,
  searchText: string,
): Promise<TermFilter> {
  const terms = splitSearchTerms(searchText);
  const wordSources = await findTermSources(manager, orgId, terms);
  const filter: TermFilter = { sources: [], productTerms: [], productOrSerialTerms: [] };
  for (const [index, term] of terms.entries()) {
    const serialSource = await findSerialSource(manager, orgId, term);
    if (serialSource?.estimatedCount === 0) filter.productTerms.push(term);
    else filter.productOrSerialTerms.push(term);

    const wordSource = wordSources[index];
    if (wordSource && serialSource) filter.sources.push(uniteSources(wordSource, serialSource));
  }
  return filter;
}
