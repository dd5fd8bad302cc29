import { canHoldContainers } from '@reagentry/domain';
import { type EntityManager, In, IsNull } from 'typeorm';
import { LocationEntity } from '../database/entities';
import { prepareJsonQuery, prepareStatement } from '../database/prepared-statement';
import { ApiError, requireFound } from '../http/api-error';
import { requireLocation } from '../locations/location-tree';
import type { ContainerState, LockedContainer } from './container-changes';

// Every transaction locks in one order: the session, containers by serial, then locations.

const SELECT_STATE = `
  SELECT id, serial, product_id AS "productId", location_id AS "locationId", status, lot, expiry,
    last_seen_session_id AS "lastSeenSessionId", last_counted_at AS "lastCountedAt",
    sighted_at AS "sightedAt"
  FROM containers`;

const lockById = prepareStatement<ContainerState>(`${SELECT_STATE} WHERE id = $1 FOR UPDATE`);

// The subquery hides the array's length, for which PostgreSQL would plan on every call.
const lockBySerials = prepareJsonQuery<ContainerState>(
  `${SELECT_STATE} WHERE serial = ANY(ARRAY(SELECT unnest($1::text[]))) ORDER BY serial FOR UPDATE`,
);

const selectClock = prepareStatement<{ time: Date }>(
  'SELECT clock_timestamp()::timestamptz(3) AS time',
);

export async function lockContainer(manager: EntityManager, id: string): Promise<LockedContainer> {
  const [container] = await lockById(manager, [id]);
  const [clock] = (await selectClock(manager, [])) as [{ time: Date }];
  return { container: requireFound(container, 'Container'), lockedAt: clock.time };
}

export async function lockContainersBySerial(
  manager: EntityManager,
  serials: string[],
): Promise<ContainerState[]> {
  const rows = await lockBySerials(manager, [serials]);
  return rows.map((row) => ({
    ...row,
    lastCountedAt: row.lastCountedAt === null ? null : new Date(row.lastCountedAt),
    sightedAt: new Date(row.sightedAt),
  }));
}

/** Blocks the location's deletion until the commit. Throws unless it can hold containers. */
export async function lockRoomOrShelf(manager: EntityManager, id: string): Promise<void> {
  const { level } = await requireLocation(manager, id, 'pessimistic_read');
  if (!canHoldContainers(level)) {
    throw new ApiError('invalid_input', `locationId: expected a room or a shelf, not a ${level}`);
  }
}

/** Returns those of `ids` that are not deleted, and blocks their deletion until the commit. */
export async function lockExistingLocations(
  manager: EntityManager,
  ids: string[],
): Promise<string[]> {
  const locations = await manager.find(LocationEntity, {
    select: { id: true },
    where: { id: In(ids), deletedAt: IsNull() },
    // Parents first, as a rename locks them.
    order: { path: 'ASC' },
    lock: { mode: 'pessimistic_read' },
  });
  return locations.map((location) => location.id);
}
