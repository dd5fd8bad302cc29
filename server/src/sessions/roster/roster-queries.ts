import type { RosterEntry } from '@reagentry/domain';
import type { EntityManager } from 'typeorm';
import { prepareJsonQuery, prepareStatement } from '../../database/prepared-statement';
import { NOT_SEEN_CONTAINERS } from '../session-sql';

// $1 is the session's id and, unless stated otherwise, $2 its location's id.

interface RosterSession {
  id: string;
  locationId: string;
}

const CONTAINER_COLUMNS = `container.id, container.serial, container.product_id,
  container.location_id, container.status, container.changed_xid`;
const ITEM_COLUMNS = 'item.category, item.previous_location_id, item.scanned_at, item.scanned_by';
const NULL_ITEM_COLUMNS = 'NULL::text, NULL::uuid, NULL::timestamptz, NULL::text';

/** The counted containers, then those not seen: live while open, else as stored at completion. */
const ROSTER_MEMBERS = `(
  SELECT ${CONTAINER_COLUMNS}, ${ITEM_COLUMNS}
  FROM session_items item JOIN containers container ON container.id = item.container_id
  WHERE item.session_id = $1
  UNION ALL
  SELECT ${CONTAINER_COLUMNS}, ${NULL_ITEM_COLUMNS}
  FROM sessions session, LATERAL ${NOT_SEEN_CONTAINERS} container
  WHERE session.id = $1 AND session.status = 'open'
  UNION ALL
  SELECT container_id, serial, product_id, location_id, 'active', NULL, ${NULL_ITEM_COLUMNS}
  FROM session_not_seen WHERE session_id = $1)`;

/** Builds the query that reads each row of `relation` as a RosterEntry. */
function buildEntriesSql(relation: string, sessionLocationIdSql = '$2'): string {
  return `
    SELECT member.id AS "containerId", member.serial, product.name AS "productName", product.size,
      product.approval, coalesce(member.category, 'not_seen') AS category,
      location.name AS "locationName",
      ${sessionLocationIdSql} NOT IN (location.id, location.parent_id) AS "isElsewhere",
      member.status = 'disposed' AS "isDisposed", origin.name AS "movedFromName",
      to_char(member.scanned_at AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"') AS "scannedAt",
      counter.name AS "scannedByName"
    FROM ${relation} AS member
    JOIN products product ON product.id = member.product_id
    JOIN locations location ON location.id = member.location_id
    LEFT JOIN locations origin
      ON origin.id = member.previous_location_id AND member.category = 'moved_in'
    LEFT JOIN users counter ON counter.id = member.scanned_by`;
}

/** Builds the relation of the containers that meet `condition`, whether counted or not. */
function buildMembersSql(condition: string): string {
  return `(
    SELECT ${CONTAINER_COLUMNS}, ${ITEM_COLUMNS} FROM containers container
    LEFT JOIN session_items item ON item.container_id = container.id AND item.session_id = $1
    WHERE ${condition})`;
}

// The subquery hides the array's length, for which PostgreSQL would plan the joins on every call.
const selectEntriesById = prepareJsonQuery<RosterEntry>(
  buildEntriesSql(buildMembersSql('container.id = ANY(ARRAY(SELECT unnest($3::uuid[])))')),
);

/** The entries of the containers whose serials are in $2. */
export const ENTRIES_BY_SERIAL_SQL = buildEntriesSql(
  buildMembersSql('container.serial = ANY(ARRAY(SELECT unnest($2::text[])))'),
  '(SELECT location_id FROM sessions WHERE id = $1)',
);

const selectChangedEntries = prepareStatement<RosterEntry>(`
  ${buildEntriesSql(ROSTER_MEMBERS)}
  WHERE member.serial > $4 AND ($3::pg_snapshot IS NULL
    OR is_committed_after(member.changed_xid, $3) OR is_committed_after(product.changed_xid, $3)
    OR is_committed_after(location.changed_xid, $3) OR is_committed_after(origin.changed_xid, $3)
    OR is_committed_after(counter.changed_xid, $3))
  ORDER BY member.serial LIMIT $5`);

// A container leaves a roster only through an event at the location or an undo in the session.
const selectRemovedIds = prepareStatement<{ id: string }>(`
  SELECT DISTINCT container_id AS id FROM container_events
  WHERE (previous_location_id = ANY($2::uuid || ARRAY(SELECT id FROM locations WHERE parent_id = $2))
      OR (type = 'scan_undone' AND session_id = $1))
    AND created_xid >= pg_snapshot_xmin($3) AND is_committed_after(created_xid, $3)
    AND container_id NOT IN (SELECT id FROM ${ROSTER_MEMBERS} AS member)`);

/** Describes containers as the session sees them; one it has not counted is `not_seen`. */
export async function findEntriesById(
  manager: EntityManager,
  session: RosterSession,
  containerIds: string[],
): Promise<RosterEntry[]> {
  if (containerIds.length === 0) return [];
  return selectEntriesById(manager, [session.id, session.locationId, containerIds]);
}

/** Returns, in serial order, the entries changed after the snapshot `since`; all if it is null. */
export function findChangedEntries(
  manager: EntityManager,
  session: RosterSession,
  range: { since: string | null; afterSerial: string; limit: number },
): Promise<RosterEntry[]> {
  const { since, afterSerial, limit } = range;
  return selectChangedEntries(manager, [session.id, session.locationId, since, afterSerial, limit]);
}

/** Returns the containers that may have been on the roster at `since` and are not now. */
export async function findRemovedIds(
  manager: EntityManager,
  session: RosterSession,
  since: string,
): Promise<string[]> {
  const rows = await selectRemovedIds(manager, [session.id, session.locationId, since]);
  return rows.map((row) => row.id);
}
