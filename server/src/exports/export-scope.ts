import { type ExportInput, LIMITS } from '@reagentry/domain';
import type { EntityManager } from 'typeorm';
import { LocationEntity, SessionEntity } from '../database/entities';
import { ApiError, requireFound } from '../http/api-error';
import { findSubtreeIds, requireLocation } from '../locations/location-tree';

export type ExportScope = Pick<ExportInput, 'scopeType' | 'scopeId'>;

/** A SQL condition on the alias `container`, and its parameters. */
interface ContainerFilter {
  condition: string;
  values: unknown[];
}

/** Returns the path of the scope's location; 404 if the scope is unknown. */
export async function findScopePath(
  manager: EntityManager,
  { scopeType, scopeId }: ExportScope,
): Promise<string[]> {
  if (scopeType === 'session') {
    const session = await manager.findOneBy(SessionEntity, { id: scopeId });
    const { locationId } = requireFound(session, 'Session');
    return (await manager.findOneByOrFail(LocationEntity, { id: locationId })).path;
  }
  const { level, path } = await requireLocation(manager, scopeId);
  if (level !== scopeType) {
    throw new ApiError('invalid_input', `scopeId: expected a ${scopeType}, but it is a ${level}`);
  }
  return path;
}

export async function buildContainerFilter(
  manager: EntityManager,
  { scopeType, scopeId }: ExportScope,
): Promise<ContainerFilter> {
  if (scopeType === 'session') {
    return {
      condition: `container.status = 'active'
        AND container.id IN (SELECT container_id FROM session_items WHERE session_id = $1)`,
      values: [scopeId],
    };
  }
  return {
    condition: `container.status = 'active' AND container.location_id = ANY($1::uuid[])`,
    values: [await findSubtreeIds(manager, scopeId)],
  };
}

export function enforceRowLimit(rowCount: number): void {
  if (rowCount > LIMITS.exportRows) throw new ApiError('scope_too_large');
}

/** Counts the rows of `scope`, stopping at one past the limit. */
export async function countExportRows(manager: EntityManager, scope: ExportScope): Promise<number> {
  const { condition, values } = await buildContainerFilter(manager, scope);
  const [{ rowCount }] = await manager.query<[{ rowCount: number }]>(
    `SELECT count(*)::int AS "rowCount" FROM (
      SELECT FROM containers container WHERE ${condition} LIMIT ${LIMITS.exportRows + 1}) capped`,
    values,
  );
  return rowCount;
}
