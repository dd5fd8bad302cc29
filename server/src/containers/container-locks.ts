import { type EntityManager, In, IsNull } from 'typeorm';
import { LocationEntity } from '../database/entities';
import { prepareStatement } from '../database/prepared-statement';
import { requireFound } from '../http/api-error';
import type { ContainerState } from './container-changes';

// Every transaction locks in one order: the session, containers by serial, then locations.

const SELECT_STATE = `
  SELECT id, serial, product_id AS "productId", location_id AS "locationId", status, lot, expiry,
    last_seen_session_id AS "lastSeenSessionId", last_counted_at AS "lastCountedAt",
    sighted_at AS "sightedAt"
  FROM containers`;

const lockById = prepareStatement<ContainerState>(`${SELECT_STATE} WHERE id = $1 FOR UPDATE`);

const lockBySerials = prepareStatement<ContainerState>(
  `${SELECT_STATE} WHERE serial = ANY($1) ORDER BY serial FOR UPDATE`,
);

const selectClock = prepareStatement<{ time: Date }>(
  'SELECT clock_timestamp()::timestamptz(3) AS time',
);

export interface LockedContainer {
  container: ContainerState;
  /** The database's time once the lock was held, so no earlier than any previous change. */
  lockedAt: Date;
}

export async function lockContainer(manager: EntityManager, id: string): Promise<LockedContainer> {
  const [container] = await lockById(manager, [id]);
  const [clock] = await selectClock(manager, []);
  return { container: requireFound(container, 'Container'), lockedAt: clock!.time };
}

export function lockContainersBySerial(
  manager: EntityManager,
  serials: string[],
): Promise<ContainerState[]> {
  return lockBySerials(manager, [serials]);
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
