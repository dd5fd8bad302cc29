import { foldText } from '@reagentry/domain';
import type { EntityManager } from 'typeorm';
import { prepareStatement } from '../database/prepared-statement';

/** The ids of the products that can satisfy one filter, or null if too many can to list them. */
export type Candidates = string[] | null;

type CandidateQuery = (manager: EntityManager, values: unknown[]) => Promise<Candidates>;

export const MAX_CANDIDATE_COUNT = 4000;

const SERIAL_CHARACTERS = [...'0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZ'];
const SERIAL_START = /^ORG-[A-Z0-9]{0,8}$/;
const UNSELECTIVE_SERIAL_START = /^ORG-[A-Z0-9]?$/;
// A shorter word, such as the 7 of "pH 7", would match serials by chance.
const SERIAL_PART = /^[A-Z0-9]{3,8}$/;

/** `sql` selects `product_id`. It is read no further than needed to exceed the maximum. */
function prepareCandidateQuery(sql: string): CandidateQuery {
  const selectIds = prepareStatement<{ ids: Candidates }>(`
    SELECT CASE WHEN cardinality(ids) <= ${MAX_CANDIDATE_COUNT} THEN to_json(ids) END AS ids
    FROM (
      SELECT coalesce(array_agg(product_id), '{}') AS ids
      FROM (${sql} LIMIT ${MAX_CANDIDATE_COUNT + 1}) AS candidate) AS candidates`);
  return async (manager, values) => (await selectIds(manager, values))[0]?.ids ?? null;
}

/** A prefix test that uses an index even when `prefix` is unknown at planning time. */
function buildStartsWithSql(column: string, prefix: string): string {
  return `(${column} BETWEEN ${prefix} AND ${prefix} || U&'\\+10FFFF')`;
}

const selectByWord = prepareCandidateQuery(`
  SELECT product_id FROM word_suffixes suffix, LATERAL (
    SELECT product_id FROM product_words WHERE org_id = $1 AND word = suffix.word
    LIMIT ${MAX_CANDIDATE_COUNT + 1}) AS product
  WHERE suffix.org_id = $1 AND ${buildStartsWithSql('suffix.suffix', 'truncate_suffix($2)')}`);

const selectBySerialStart = prepareCandidateQuery(
  `SELECT product_id FROM containers WHERE ${buildStartsWithSql('serial', '$1')}`,
);

const selectBySerialPart = prepareCandidateQuery(`
  SELECT product_id FROM unnest($2::text[]) AS prefix, LATERAL (
    SELECT product_id FROM containers WHERE ${buildStartsWithSql('serial', `'ORG-' || prefix`)}
    UNION ALL
    SELECT product_id FROM serial_suffixes
    WHERE org_id = $1 AND ${buildStartsWithSql('suffix', 'prefix')}
    OFFSET 0) AS container`);

const selectByLocation = prepareCandidateQuery(
  'SELECT product_id FROM containers WHERE location_id = ANY($1) ORDER BY location_id',
);

const selectDisposed = prepareCandidateQuery(
  `SELECT product_id FROM containers WHERE org_id = $1 AND status = 'disposed'`,
);

/** Finds the products whose search text contains `word`. */
export function findByWord(
  manager: EntityManager,
  orgId: string,
  word: string,
): Promise<Candidates> {
  return selectByWord(manager, [orgId, word]);
}

/** Finds the products whose search text contains every word of `searchText`. */
export async function findByWords(
  manager: EntityManager,
  orgId: string,
  searchText: string,
): Promise<Candidates> {
  let candidates: Candidates = null;
  for (const word of new Set(foldText(searchText).match(/\S+/g))) {
    candidates = intersectCandidates(candidates, await findByWord(manager, orgId, word));
  }
  return candidates;
}

/** Finds the products that have a container whose serial contains `word`. */
export async function findBySerial(
  manager: EntityManager,
  orgId: string,
  word: string,
): Promise<Candidates> {
  const part = word.toUpperCase();
  if (UNSELECTIVE_SERIAL_START.test(part)) return null;
  if (SERIAL_START.test(part)) return selectBySerialStart(manager, [part]);
  if (!SERIAL_PART.test(part)) return [];

  // Indexed suffixes start at every second character. To match at the characters between,
  // `part` is also tried after each possible preceding character.
  const prefixes = [part, ...SERIAL_CHARACTERS.map((character) => character + part)];
  return selectBySerialPart(manager, [orgId, prefixes]);
}

export function findByLocation(manager: EntityManager, locationIds: string[]): Promise<Candidates> {
  return selectByLocation(manager, [locationIds]);
}

export function findDisposed(manager: EntityManager, orgId: string): Promise<Candidates> {
  return selectDisposed(manager, [orgId]);
}

export function uniteCandidates(first: Candidates, second: Candidates): Candidates {
  return first && second && [...first, ...second];
}

export function intersectCandidates(first: Candidates, second: Candidates): Candidates {
  if (!first || !second) return first ?? second;
  const secondIds = new Set(second);
  return first.filter((id) => secondIds.has(id));
}
