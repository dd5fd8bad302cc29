import type { EntityManager } from 'typeorm';
import { prepareSourceQuery, type CandidateSource } from '../../products/search/candidate-sources';
import { buildStartsWithSql } from '../../products/search/search-terms';

const SERIAL_CHARACTERS = [...'0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZ'];
const SERIAL_START = /^ORG-[A-Z0-9]{0,8}$/;
const UNSELECTIVE_SERIAL_START = /^ORG-[A-Z0-9]?$/;
// A shorter term, such as the 7 of "pH 7", would match serials by chance.
const SERIAL_PART = /^[A-Z0-9]{3,8}$/;

const EMPTY_SOURCE: CandidateSource = { words: [], productIds: [], estimatedCount: 0 };

const selectBySerialStart = prepareSourceQuery(
  `SELECT product_id FROM containers WHERE ${buildStartsWithSql('serial', '$1')}`,
);

// Of the eight characters, $2 starts at the first, at an indexed suffix (the third or the fifth), or
// just before one. $3 lists the starts of the suffixes that contain $2.
const selectBySerialPart = prepareSourceQuery(`
  SELECT product_id FROM containers WHERE ${buildStartsWithSql('serial', `'ORG-' || $2::text`)}
  UNION ALL
  SELECT product_id FROM unnest($3::text[]) AS prefix, LATERAL (
    SELECT product_id FROM serial_suffixes
    WHERE org_id = $1 AND ${buildStartsWithSql('suffix', 'prefix')}
    OFFSET 0) AS container
  UNION ALL
  SELECT product_id FROM serial_suffixes
  WHERE org_id = $1 AND ${buildStartsWithSql('suffix', 'substr($2, 2)')}
    AND preceding_character = left($2, 1)::"char"`);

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
): Promise<CandidateSource | null> {
  const part = term.toUpperCase();
  if (UNSELECTIVE_SERIAL_START.test(part)) return null;
  if (SERIAL_START.test(part)) return selectBySerialStart(manager, [part]);
  if (!SERIAL_PART.test(part)) return EMPTY_SOURCE;

  // The last three characters of a serial lie inside its shorter suffix, after any character.
  const lastSuffixes = part.length === 3 ? SERIAL_CHARACTERS.map((first) => first + part) : [];
  return selectBySerialPart(manager, [orgId, part, [part, ...lastSuffixes]]);
}

export function findLocationSource(
  manager: EntityManager,
  locationIds: string[],
): Promise<CandidateSource | null> {
  return selectByLocation(manager, [locationIds]);
}

export function findDisposedSource(
  manager: EntityManager,
  orgId: string,
): Promise<CandidateSource | null> {
  return selectDisposed(manager, [orgId]);
}
