import type { Container } from '@reagentry/domain';
import type { EntityManager } from 'typeorm';
import { type PreparedStatement, prepareStatement } from '../../database/prepared-statement';
import { buildLikePattern } from '../../products/search/search-terms';

export interface ContainerFilter {
  after: { productId: string; serial: string } | null;
  /** Each of these terms must be in the serial. */
  serialTerms: string[];
  /** Each of these terms must be in the product's search text or in the serial. */
  productOrSerialTerms: string[];
  status?: Container['status'];
  locationIds: string[] | null;
}

export interface ContainerRow extends Omit<Container, 'orgId' | 'product' | 'location'> {
  locationPath: string[];
}

// An interval, because a time zone's name would be looked up for every value.
function buildIsoTimeSql(column: string): string {
  return `to_char(${column} AT TIME ZONE INTERVAL '0', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}

/**
 * `containersSql` selects the matching containers of `product.id`. It is a lateral subquery, so its
 * estimates cannot change the plan: one index scan for each product, until the limit $2 is reached.
 */
function prepareContainerQuery(containersSql: string): PreparedStatement<ContainerRow> {
  return prepareStatement(`
    SELECT id, serial, product_id AS "productId", location_id AS "locationId", status, lot, expiry,
      last_seen_session_id AS "lastSeenSessionId",
      ${buildIsoTimeSql('last_counted_at')} AS "lastCountedAt",
      ${buildIsoTimeSql('created_at')} AS "createdAt",
      ${buildIsoTimeSql('updated_at')} AS "updatedAt",
      (SELECT to_json(path) FROM locations WHERE id = location_id) AS "locationPath"
    FROM (
      SELECT product.index, container.*
      FROM unnest($1::uuid[]) WITH ORDINALITY AS product (id, index),
        LATERAL (${containersSql}) AS container
      ORDER BY product.index FETCH FIRST ($2) ROWS WITH TIES) AS container
    ORDER BY index, serial LIMIT $2`);
}

const COMMON_CONDITION_SQL = `product_id = product.id
  AND (product.id IS DISTINCT FROM $3 OR serial > $4)
  AND ($5::text IS NULL OR status = $5)`;

// Given a limit above its estimate, the planner would read and sort all of a product's containers.
const OPAQUE_LIMIT_SQL = 'LIMIT (SELECT $2::int)';

const selectDenseMatches = prepareContainerQuery(`
  SELECT * FROM containers WHERE ${COMMON_CONDITION_SQL} ORDER BY serial ${OPAQUE_LIMIT_SQL}`);

// Filters in an index-only scan, and reads only the rows that match. With `>=`, a row is found
// through the index page that was just read. With `=`, or by id, each would need a page of another
// index, which in a large database is seldom cached.
const selectSparseMatches = prepareContainerQuery(`
  SELECT container.*
  FROM (
    SELECT serial FROM containers
    WHERE ${COMMON_CONDITION_SQL}
      AND ($6::uuid[] IS NULL OR location_id IN (SELECT unnest($6)))
      AND serial LIKE ALL ($7)
      AND (cardinality($8::text[]) = 0
        OR (SELECT search_text FROM products WHERE id = product.id) || ' ' || lower(serial)
          LIKE ALL ($8))
    ORDER BY serial ${OPAQUE_LIMIT_SQL}
  ) AS match, LATERAL (
    SELECT * FROM containers WHERE product_id = product.id AND serial >= match.serial
    ORDER BY serial LIMIT 1) AS container`);

/** Finds the first `limit` containers that pass `filter`, in the order of `productIds`, by serial. */
export function findProductContainers(
  manager: EntityManager,
  productIds: string[],
  { after, serialTerms, productOrSerialTerms, status, locationIds }: ContainerFilter,
  limit: number,
): Promise<ContainerRow[]> {
  const values = [productIds, limit, after?.productId, after?.serial, status];
  const hasTerms = serialTerms.length > 0 || productOrSerialTerms.length > 0;
  const isSelective = hasTerms || locationIds !== null || status === 'disposed';
  if (!isSelective) return selectDenseMatches(manager, values);
  return selectSparseMatches(manager, [
    ...values,
    locationIds,
    serialTerms.map((term) => buildLikePattern(term.toUpperCase())),
    productOrSerialTerms.map(buildLikePattern),
  ]);
}
