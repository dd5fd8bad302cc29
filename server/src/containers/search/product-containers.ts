import type { Container } from '@reagentry/domain';
import type { EntityManager } from 'typeorm';
import { prepareStatement } from '../../database/prepared-statement';
import { PAGE_FETCH_LIMIT } from '../../http/paging';
import { buildLikePattern } from '../../products/search/search-terms';

export interface ContainerFilter {
  after: { productId: string; serial: string } | null;
  /** Each of these terms must be in the product's search text or in the serial. */
  terms: string[];
  status?: Container['status'];
  locationIds: string[] | null;
}

export type ContainerRow = Omit<Container, 'product'>;

function buildIsoTimeSql(column: string): string {
  return `to_char(${column} AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}

// The filters are inside the lateral subquery, where their estimates cannot change the plan: one
// index-only scan for each product, until the limit is reached.
const MATCHES_SQL = `
  SELECT product.index, product.id AS product_id, serial
  FROM unnest($1::uuid[]) WITH ORDINALITY AS product (id, index), LATERAL (
    SELECT serial FROM containers
    WHERE product_id = product.id AND (product.id IS DISTINCT FROM $2 OR serial > $3)
      AND (cardinality($4::text[]) = 0
        OR (SELECT search_text FROM products WHERE id = product.id) || ' ' || lower(serial)
          LIKE ALL ($4))
      AND ($5::text IS NULL OR status = $5)
      AND ($6::uuid[] IS NULL OR location_id IN (SELECT unnest($6)))
    ORDER BY serial LIMIT ${PAGE_FETCH_LIMIT}) AS container
  ORDER BY product.index FETCH FIRST ($7) ROWS WITH TIES`;

// With `>=`, a match's row is found through the index page that was just read. With `=`, or by id,
// each would need a page of another index, which in a large database is seldom cached.
const selectContainers = prepareStatement<ContainerRow>(`
  SELECT container.*
  FROM (SELECT * FROM (${MATCHES_SQL}) AS tied ORDER BY index, serial LIMIT $7) AS match, LATERAL (
    SELECT id, org_id AS "orgId", serial, product_id AS "productId", location_id AS "locationId",
      status, lot, expiry, last_seen_session_id AS "lastSeenSessionId",
      ${buildIsoTimeSql('last_counted_at')} AS "lastCountedAt",
      ${buildIsoTimeSql('created_at')} AS "createdAt",
      ${buildIsoTimeSql('updated_at')} AS "updatedAt",
      (SELECT to_json(location) FROM (
        SELECT id, level, name, path FROM locations WHERE id = location_id) AS location) AS location
    FROM containers WHERE product_id = match.product_id AND serial >= match.serial
    ORDER BY serial LIMIT 1) AS container
  ORDER BY match.index, match.serial`);

/** Finds the first `limit` containers that pass `filter`, in the order of `productIds`, by serial. */
export function findProductContainers(
  manager: EntityManager,
  productIds: string[],
  { after, terms, status, locationIds }: ContainerFilter,
  limit: number,
): Promise<ContainerRow[]> {
  return selectContainers(manager, [
    productIds,
    after?.productId,
    after?.serial,
    terms.map(buildLikePattern),
    status,
    locationIds,
    limit,
  ]);
}
