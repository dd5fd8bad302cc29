import type { EntityManager } from 'typeorm';
import { prepareSourceQuery, type ProductSource } from '../../products/search/product-sources';
import { buildStartsWithSql } from '../../products/search/search-terms';

const SERIAL_CHARACTERS = [...'0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZ'];
const SERIAL_START = /^ORG-[A-Z0-9]{0,8}$/;
const UNSELECTIVE_SERIAL_START = /^ORG-[A-Z0-9]?$/;
// A shorter term, such as the 7 of "pH 7", would match serials by chance.
const SERIAL_PART = /^[A-Z0-9]{3,8}$/;

const EMPTY_SOURCE: ProductSource = { words: [], productIds: [], estimatedCount: 0 };

const selectBySerialStart = prepareSourceQuery(
  `SELECT product_id FROM containers WHERE ${buildStartsWithSql('serial', '$1')}`,
);

const selectBySerialPart = prepareSourceQuery(`
  SELECT product_id FROM unnest($2::text[]) AS prefix, LATERAL (
    SELECT product_id FROM containers WHERE ${buildStartsWithSql('serial', `'ORG-' || prefix`)}
    UNION ALL
    SELECT product_id FROM serial_suffixes
    WHERE org_id = $1 AND ${buildStartsWithSql('suffix', 'prefix')}
    OFFSET 0) AS container`);

const selectByLocation = prepareSourceQuery(
  'SELECT product_id FROM containers WHERE location_id = ANY($1) ORDER BY location_id',
);

const selectDisposed = prepareSourceQuery(
  `SELECT product_id FROM containers WHERE org_id = $1 AND status = 'disposed'`,
);

/** Finds the products that have a container whose serial contains `term`. */
export async function findSerialSource(
  manager: EntityManager,
  orgId: string,
  term: string,
): Promise<ProductSource | null> {
  const part = term.toUpperCase();
  if (UNSELECTIVE_SERIAL_START.test(part)) return null;
  if (SERIAL_START.test(part)) return selectBySerialStart(manager, [part]);
  if (!SERIAL_PART.test(part)) return EMPTY_SOURCE;

  // Indexed suffixes start at every second character. To match at the characters between,
  // `part` is also tried after each possible preceding character.
  const prefixes = [part, ...SERIAL_CHARACTERS.map((character) => character + part)];
  return selectBySerialPart(manager, [orgId, prefixes]);
}

export function findLocationSource(
  manager: EntityManager,
  locationIds: string[],
): Promise<ProductSource | null> {
  return selectByLocation(manager, [locationIds]);
}

export function findDisposedSource(
  manager: EntityManager,
  orgId: string,
): Promise<ProductSource | null> {
  return selectDisposed(manager, [orgId]);
}
