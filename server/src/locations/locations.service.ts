import { Injectable } from '@nestjs/common';
import {
  getChildLevel,
  idSchema,
  type Location,
  type LocationInput,
  type LocationQuery,
  type LocationUpdate,
  type Page,
  toComparisonKey,
  toSortKey,
} from '@reagentry/domain';
import { type EntityManager, IsNull } from 'typeorm';
import { z } from 'zod';
import { Database } from '../database/database';
import { ContainerEntity, LocationEntity, SessionEntity } from '../database/entities';
import { acquireTransactionLock } from '../database/locks';
import type { Actor } from '../database/scope';
import { ApiError } from '../http/api-error';
import { buildPage, decodeCursor, PAGE_FETCH_LIMIT } from '../http/paging';
import { findSubtreeIds, requireLocation, toLocationSummary } from './location-tree';

const cursorSchema = z.object({ sortKey: z.string(), id: idSchema });

@Injectable()
export class LocationsService {
  constructor(private readonly database: Database) {}

  listLocations(actor: Actor, { cursor, parentId, level }: LocationQuery): Promise<Page<Location>> {
    const after = decodeCursor(cursor, cursorSchema);
    return this.database.runTransaction(actor, async (manager) => {
      const builder = manager
        .createQueryBuilder(LocationEntity, 'location')
        .where({ orgId: actor.orgId, deletedAt: IsNull() })
        .orderBy({ 'location.sortKey': 'ASC', 'location.id': 'ASC' })
        .limit(PAGE_FETCH_LIMIT);
      if (parentId) builder.andWhere({ parentId: (await requireLocation(manager, parentId)).id });
      if (level) builder.andWhere(level === 'site' ? { parentId: IsNull() } : { level });
      if (after) builder.andWhere('(location.sortKey, location.id) > (:sortKey, :id)', after);
      return buildPage(await builder.getMany(), toLocation, ({ sortKey, id }) => ({ sortKey, id }));
    });
  }

  createLocation(actor: Actor, { parentId, level, name }: LocationInput): Promise<Location> {
    return this.changeTree(actor, async (manager) => {
      const parent = parentId === null ? null : await requireLocation(manager, parentId);
      if (level !== getChildLevel(parent?.level ?? null)) {
        const position = parent ? `directly in a ${parent.level}` : 'without a parent';
        throw new ApiError('invalid_input', `A ${level} cannot be added ${position}.`);
      }
      const location = manager.create(LocationEntity, {
        orgId: actor.orgId,
        parentId,
        level,
        path: [...(parent?.path ?? []), name],
        ...buildNameColumns(name),
      });
      await manager.insert(LocationEntity, location);
      return toLocation(location);
    });
  }

  renameLocation(actor: Actor, id: string, update: LocationUpdate): Promise<Location> {
    return this.changeTree(actor, async (manager) => {
      const location = await requireLocation(manager, id);
      const { name, parentId = location.parentId, level = location.level } = update;
      if (parentId !== location.parentId || level !== location.level) {
        throw new ApiError('invalid_input', 'A location can be renamed, but not moved.');
      }
      await manager.update(LocationEntity, { id }, buildNameColumns(name));
      await manager.query('UPDATE locations SET path[$1] = $2 WHERE id = ANY($3)', [
        location.path.length,
        name,
        await findSubtreeIds(manager, id),
      ]);
      return toLocation(await requireLocation(manager, id));
    });
  }

  async deleteLocation(actor: Actor, id: string): Promise<void> {
    await this.changeTree(actor, async (manager) => {
      const location = await requireLocation(manager, id, 'pessimistic_write');
      const usage = await findUsage(manager, id);
      if (usage) {
        throw new ApiError(
          'location_in_use',
          `${location.name} cannot be deleted: it still has ${usage}.`,
        );
      }
      await manager.update(LocationEntity, { id }, { deletedAt: new Date() });
    });
  }

  /** Changes to one organization's tree run one at a time, which keeps every `path` current. */
  private changeTree<Result>(
    actor: Actor,
    work: (manager: EntityManager) => Promise<Result>,
  ): Promise<Result> {
    return this.database.runTransaction(actor, async (manager) => {
      await acquireTransactionLock(manager, `locations:${actor.orgId}`);
      return work(manager);
    });
  }
}

export function buildNameColumns(
  name: string,
): Pick<LocationEntity, 'name' | 'nameKey' | 'sortKey'> {
  return { name, nameKey: toComparisonKey(name), sortKey: toSortKey(name) };
}

/** Describes what prevents deleting the location, or returns null. */
async function findUsage(manager: EntityManager, locationId: string): Promise<string | null> {
  if (await manager.existsBy(LocationEntity, { parentId: locationId, deletedAt: IsNull() })) {
    return 'locations inside it';
  }
  if (await manager.existsBy(SessionEntity, { locationId, status: 'open' })) {
    return 'an open session';
  }
  if (await manager.existsBy(ContainerEntity, { locationId, status: 'active' })) {
    return 'containers';
  }
  return null;
}

function toLocation(location: LocationEntity): Location {
  return { ...toLocationSummary(location), orgId: location.orgId, parentId: location.parentId };
}
