import {
  type Container,
  type ContainerQuery,
  foldText,
  idSchema,
  type Page,
} from '@reagentry/domain';
import type { EntityManager } from 'typeorm';
import { z } from 'zod';
import { buildPage, decodeCursor, PAGE_FETCH_LIMIT } from '../../http/paging';
import { findSubtreeIds } from '../../locations/location-tree';
import { buildSearchPatterns } from '../../products/product-search';
import { findContainers } from '../container-queries';
import { toContainer } from '../container.mapper';
import {
  type Candidates,
  findByLocation,
  findBySerial,
  findByWord,
  findDisposed,
  intersectCandidates,
  uniteCandidates,
} from '../../products/product-candidates';

// Checking this many products costs less than looking up another word.
const SUFFICIENT_CANDIDATE_COUNT = 150;

const cursorSchema = z.object({ name: z.string(), productId: idSchema, serial: z.string() });
const FIRST_PAGE_CURSOR = {
  name: '',
  productId: '00000000-0000-0000-0000-000000000000',
  serial: '',
};

interface WordFilter {
  candidates: Candidates;
  /** The words that no serial contains, which the product must therefore contain. */
  productWords: string[];
  productOrSerialWords: string[];
}

/**
 * Reads `products` in name order, and each one's containers, only until the page is full. The
 * filters are inside the lateral subquery, where their estimates cannot change that plan.
 */
function buildPageSql(products: string): string {
  return `
    SELECT id FROM (
      SELECT container.*, product.folded_name FROM ${products} AS product, LATERAL (
        SELECT id, product_id, serial FROM containers
        WHERE product_id = product.id AND (product.id <> $3 OR serial > $4)
          AND product.search_text LIKE ALL ($5)
          AND product.search_text || ' ' || lower(serial) LIKE ALL ($6)
          AND coalesce(status = $7, true) AND coalesce(location_id = ANY($8), true)
        ORDER BY serial LIMIT ${PAGE_FETCH_LIMIT}) AS container
      WHERE product.org_id = $1 AND (product.folded_name, product.id) >= ($2, $3)
      ORDER BY product.folded_name, product.id
      FETCH FIRST ${PAGE_FETCH_LIMIT} ROWS WITH TIES) AS match
    ORDER BY folded_name, product_id, serial LIMIT ${PAGE_FETCH_LIMIT}`;
}

const PAGE_OF_ALL_PRODUCTS = buildPageSql('products');
const PAGE_OF_CANDIDATES = buildPageSql(`(
  SELECT org_id, id, folded_name, search_text FROM products
  WHERE id = ANY(ARRAY(SELECT unnest($9::uuid[]))) ORDER BY folded_name, id OFFSET 0)`);

/**
 * Returns the containers that contain every word of `q`, by product name and then serial. Each
 * selective filter first narrows the products through an index. If none is selective, matches are
 * frequent enough that reading all products in order soon fills the page.
 */
export async function searchContainers(
  manager: EntityManager,
  orgId: string,
  { q = '', locationId, status, cursor }: ContainerQuery,
): Promise<Page<Container>> {
  const after = decodeCursor(cursor, cursorSchema) ?? FIRST_PAGE_CURSOR;
  const locationIds = locationId ? await findSubtreeIds(manager, locationId) : null;
  const wordFilter = await buildWordFilter(manager, orgId, q);
  const candidates = [
    wordFilter.candidates,
    locationIds && (await findByLocation(manager, locationIds)),
    status === 'disposed' ? await findDisposed(manager, orgId) : null,
  ].reduce(intersectCandidates);
  if (candidates?.length === 0) return { items: [], nextCursor: null };

  const values = [
    orgId,
    after.name,
    after.productId,
    after.serial,
    wordFilter.productWords.flatMap(buildSearchPatterns),
    wordFilter.productOrSerialWords.flatMap(buildSearchPatterns),
    status,
    locationIds,
  ];
  const matches: { id: string }[] = candidates
    ? await manager.query(PAGE_OF_CANDIDATES, [...values, candidates])
    : await manager.query(PAGE_OF_ALL_PRODUCTS, values);

  const containers = await findContainers(
    manager,
    matches.map((match) => match.id),
  );
  return buildPage(containers, toContainer, ({ product, productId, serial }) => ({
    name: product.foldedName,
    productId,
    serial,
  }));
}

async function buildWordFilter(
  manager: EntityManager,
  orgId: string,
  searchText: string,
): Promise<WordFilter> {
  const filter: WordFilter = { candidates: null, productWords: [], productOrSerialWords: [] };
  for (const word of new Set(foldText(searchText).match(/\S+/g))) {
    const serialCandidates = await findBySerial(manager, orgId, word);
    if (serialCandidates?.length === 0) filter.productWords.push(word);
    else filter.productOrSerialWords.push(word);

    if (filter.candidates && filter.candidates.length <= SUFFICIENT_CANDIDATE_COUNT) continue;
    const productCandidates = await findByWord(manager, orgId, word);
    const wordCandidates = uniteCandidates(productCandidates, serialCandidates);
    filter.candidates = intersectCandidates(filter.candidates, wordCandidates);
  }
  return filter;
}
