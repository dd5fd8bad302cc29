import type { LocationSummary } from '@reagentry/domain';
import { type EntityManager, IsNull } from 'typeorm';
import { LocationEntity } from '../database/entities';
import { prepareStatement } from '../database/prepared-statement';
import { requireFound } from '../http/api-error';

const selectSubtreeIds = prepareStatement<{ id: string }>(`
  WITH RECURSIVE subtree AS (
    SELECT id, level FROM locations WHERE id = $1
    UNION ALL
    SELECT child.id, child.level FROM subtree
    JOIN locations child ON child.parent_id = subtree.id WHERE subtree.level <> 'shelf')
  SELECT id FROM subtree`);

/** Returns the ids of a location and all under it, deleted ones included; 404 if it is unknown. */
export async function findSubtreeIds(manager: EntityManager, id: string): Promise<string[]> {
  const rows = await selectSubtreeIds(manager, [id]);
  requireFound(rows[0], 'Location');
  return rows.map((row) => row.id);
}

/**
 * Returns a location that is not deleted, or throws 404. Whatever puts a child, session or
 * container there passes `pessimistic_read`, which blocks a concurrent deletion.
 */
export async function requireLocation(
  manager: EntityManager,
  id: string,
  lockMode?: 'pessimistic_read' | 'pessimistic_write',
): Promise<LocationEntity> {
  const location = await manager.findOne(LocationEntity, {
    where: { id, deletedAt: IsNull() },
    lock: lockMode && { mode: lockMode },
  });
  return requireFound(location, 'Location');
}

export function toLocationSummary({ id, level, name, path }: LocationEntity): LocationSummary {
  return { id, level, name, path };
}
