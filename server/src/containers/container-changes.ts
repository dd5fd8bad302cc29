import type { EntityManager } from 'typeorm';
import type {
  ContainerEntity,
  ContainerEventEntity,
  SessionItemEntity,
} from '../database/entities';
import { prepareStatement } from '../database/prepared-statement';
import type { Actor } from '../database/scope';

export type ContainerState = Omit<
  ContainerEntity,
  'orgId' | 'createdAt' | 'updatedAt' | 'product' | 'location'
>;

export type EventDraft = Pick<
  ContainerEventEntity,
  'type' | 'occurredAt' | 'sessionId' | 'previousLocationId' | 'locationId'
>;

export type ItemDraft = Pick<
  SessionItemEntity,
  'sessionId' | 'category' | 'scannedAt' | 'scanId' | 'previousLocationId' | 'previousSightedAt'
>;

/** A container's next state, the history that explains it, and the item that counts it. */
export interface ContainerChange {
  container: ContainerState;
  events: EventDraft[];
  item?: ItemDraft;
}

export interface LockedContainer {
  container: ContainerState;
  /** The database's time once the lock was held, so no earlier than any previous change. */
  lockedAt: Date;
}

/** Builds the change that applies `update` now and records it as one event of `type`. */
export function buildChange(
  { container, lockedAt }: LockedContainer,
  type: EventDraft['type'],
  update: Partial<ContainerState>,
  sessionId: string | null = null,
): ContainerChange {
  const updated = { ...container, ...update };
  const locations = { previousLocationId: container.locationId, locationId: updated.locationId };
  return { container: updated, events: [{ type, occurredAt: lockedAt, sessionId, ...locations }] };
}

// Rows are inserted in serial order, so that two batches of new containers cannot deadlock. Times
// are Unix milliseconds, because serializing a Date costs more than the rest of its row.
const upsertChanges = prepareStatement(`
  WITH saved_containers AS (
    INSERT INTO containers (org_id, id, serial, product_id, location_id, status, lot, expiry,
      last_seen_session_id, last_counted_at, sighted_at)
    SELECT $1, id, serial, "productId", "locationId", status, lot, expiry, "lastSeenSessionId",
      to_timestamp("countedMs" / 1000), to_timestamp("sightedMs" / 1000)
    FROM json_to_recordset($3) AS container (
      id uuid, serial text COLLATE "C", "productId" uuid, "locationId" uuid, status text, lot text,
      expiry date, "lastSeenSessionId" uuid, "countedMs" float8, "sightedMs" float8)
    ORDER BY serial
    ON CONFLICT (id, org_id) DO UPDATE SET location_id = excluded.location_id,
      status = excluded.status, last_seen_session_id = excluded.last_seen_session_id,
      last_counted_at = excluded.last_counted_at, sighted_at = excluded.sighted_at,
      updated_at = now()
  ), saved_items AS (
    INSERT INTO session_items (org_id, scanned_by, container_id, session_id, category, scanned_at,
      scan_id, previous_location_id, previous_sighted_at)
    SELECT $1, $2, "containerId", "sessionId", category, to_timestamp("scannedMs" / 1000),
      "scanId", "previousLocationId", to_timestamp("previousSightedMs" / 1000)
    FROM json_to_recordset($4) AS item (
      "containerId" uuid, "sessionId" uuid, category text, "scannedMs" float8,
      "scanId" uuid, "previousLocationId" uuid, "previousSightedMs" float8)
  )
  INSERT INTO container_events (org_id, user_id, container_id, type, occurred_at, session_id,
    previous_location_id, location_id)
  SELECT $1, $2, "containerId", type, to_timestamp("occurredMs" / 1000), "sessionId",
    "previousLocationId", "locationId"
  FROM json_to_recordset($5) AS event (
    "containerId" uuid, type text, "occurredMs" float8, "sessionId" uuid,
    "previousLocationId" uuid, "locationId" uuid)`);

function buildContainerRow(container: ContainerState): object {
  return {
    id: container.id,
    serial: container.serial,
    productId: container.productId,
    locationId: container.locationId,
    status: container.status,
    lot: container.lot,
    expiry: container.expiry,
    lastSeenSessionId: container.lastSeenSessionId,
    countedMs: container.lastCountedAt?.getTime(),
    sightedMs: container.sightedAt.getTime(),
  };
}

function buildItemRow(containerId: string, item: ItemDraft): object {
  return {
    containerId,
    sessionId: item.sessionId,
    category: item.category,
    scannedMs: item.scannedAt.getTime(),
    scanId: item.scanId,
    previousLocationId: item.previousLocationId,
    previousSightedMs: item.previousSightedAt?.getTime(),
  };
}

function buildEventRow(containerId: string, event: EventDraft): object {
  return {
    containerId,
    type: event.type,
    occurredMs: event.occurredAt.getTime(),
    sessionId: event.sessionId,
    previousLocationId: event.previousLocationId,
    locationId: event.locationId,
  };
}

/**
 * Writes containers with their items and history in one statement. The caller holds the row lock
 * of each existing container, and passes at most one change per container.
 */
export async function saveContainerChanges(
  manager: EntityManager,
  actor: Actor,
  changes: ContainerChange[],
): Promise<void> {
  if (changes.length === 0) return;
  const containers = changes.map(({ container }) => buildContainerRow(container));
  const items = changes.flatMap(({ container, item }) =>
    item ? [buildItemRow(container.id, item)] : [],
  );
  const history = changes.flatMap(({ container, events }) =>
    events.map((event) => buildEventRow(container.id, event)),
  );
  await upsertChanges(manager, [
    actor.orgId,
    actor.userId,
    JSON.stringify(containers),
    JSON.stringify(items),
    JSON.stringify(history),
  ]);
}
