import { Injectable } from '@nestjs/common';
import { type Container, type ContainerMove, type ContainerRestore } from '@reagentry/domain';
import type { EntityManager } from 'typeorm';
import { Database } from '../database/database';
import { SessionItemEntity } from '../database/entities';
import type { Actor } from '../database/scope';
import { ApiError } from '../http/api-error';
import { lockOpenSession } from '../sessions/session-lock';
import { buildChange, type ContainerChange, saveContainerChanges } from './container-changes';
import { lockContainer, lockExistingLocations, lockRoomOrShelf } from './container-locks';
import { requireContainer } from './container-queries';

/** Moves, disposes of and restores containers. Repeating any of these calls changes nothing. */
@Injectable()
export class ContainerActionsService {
  constructor(private readonly database: Database) {}

  /** A move to the session's location, or to one of its shelves, also counts the container. */
  moveContainer(
    actor: Actor,
    id: string,
    { sessionId, locationId }: ContainerMove,
  ): Promise<Container> {
    return this.changeContainer(actor, id, async (manager) => {
      const { locationIds } = await lockOpenSession(manager, sessionId);
      const locked = await lockContainer(manager, id);
      const { container, lockedAt } = locked;
      if (container.status === 'disposed') throw new ApiError('container_disposed');
      await lockRoomOrShelf(manager, locationId);

      const isMoving = locationId !== container.locationId;
      const isCounting =
        locationIds.includes(locationId) &&
        !(await manager.existsBy(SessionItemEntity, { sessionId, containerId: id }));
      const update = { locationId, sightedAt: lockedAt };
      if (!isCounting) return isMoving ? buildChange(locked, 'moved', update, sessionId) : null;

      const type = isMoving ? 'moved' : 'counted';
      return {
        ...buildChange(locked, type, { ...update, lastSeenSessionId: sessionId }, sessionId),
        item: {
          sessionId,
          scanId: null,
          category: locationIds.includes(container.locationId) ? 'found' : 'moved_in',
          scannedAt: lockedAt,
          previousLocationId: container.locationId,
          previousSightedAt: container.sightedAt,
        },
      };
    });
  }

  disposeContainer(actor: Actor, id: string): Promise<Container> {
    return this.changeContainer(actor, id, async (manager) => {
      const locked = await lockContainer(manager, id);
      if (locked.container.status === 'disposed') return null;
      return buildChange(locked, 'disposed', { status: 'disposed' });
    });
  }

  restoreContainer(actor: Actor, id: string, { locationId }: ContainerRestore): Promise<Container> {
    return this.changeContainer(actor, id, async (manager) => {
      const locked = await lockContainer(manager, id);
      const { container, lockedAt } = locked;
      if (container.status === 'active') return null;

      const [existingLocationId] = await lockExistingLocations(manager, [container.locationId]);
      if (existingLocationId) return buildChange(locked, 'restored', { status: 'active' });

      if (!locationId) {
        const message = 'Its location was deleted. Choose where to restore this container.';
        throw new ApiError('location_deleted', message);
      }
      await lockRoomOrShelf(manager, locationId);
      return buildChange(locked, 'restored', { status: 'active', locationId, sightedAt: lockedAt });
    });
  }

  private changeContainer(
    actor: Actor,
    id: string,
    decideChange: (manager: EntityManager) => Promise<ContainerChange | null>,
  ): Promise<Container> {
    return this.database.runTransaction(actor, async (manager) => {
      const change = await decideChange(manager);
      if (change) await saveContainerChanges(manager, actor, [change]);
      return requireContainer(manager, id);
    });
  }
}
