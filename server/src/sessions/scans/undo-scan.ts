import type { EntityManager } from 'typeorm';
import { type ContainerState, saveContainerChanges } from '../../containers/container-changes';
import { lockContainer, lockExistingLocations } from '../../containers/container-locks';
import { ContainerEntity, ContainerEventEntity, SessionItemEntity } from '../../database/entities';
import type { Actor } from '../../database/scope';
import { requireFound } from '../../http/api-error';
import { lockOpenSession } from '../session-lock';

/** Removes a container from an open session, and reverts what counting it there changed. */
export async function undoScan(
  manager: EntityManager,
  actor: Actor,
  sessionId: string,
  containerId: string,
): Promise<void> {
  await lockOpenSession(manager, sessionId);
  const { container, lockedAt } = await lockContainer(manager, containerId);
  const items = await manager.find(SessionItemEntity, {
    where: { containerId },
    order: { scannedAt: 'DESC' },
  });
  const undoneItem = requireFound(
    items.find((item) => item.sessionId === sessionId),
    'Scan',
  );
  const otherItems = items.filter((item) => item !== undoneItem);

  const reverted: ContainerState = {
    ...(await revertSighting(manager, container, undoneItem)),
    lastSeenSessionId: otherItems[0]?.sessionId ?? null,
    lastCountedAt: otherItems.find((item) => item.isScan)?.scannedAt ?? null,
  };
  const event = {
    type: 'scan_undone',
    occurredAt: lockedAt,
    sessionId,
    previousLocationId: container.locationId,
    locationId: reverted.locationId,
  } as const;
  await manager.delete(SessionItemEntity, { sessionId, containerId });
  await saveContainerChanges(manager, actor, [{ container: reverted, events: [event] }]);

  // A container that another session has counted exists, whatever became of its first scan.
  if (undoneItem.category === 'new' && otherItems.length === 0) {
    await manager.delete(ContainerEntity, { id: containerId });
  }
}

/** Puts the container back, unless it was sighted since or its previous location is deleted. */
async function revertSighting(
  manager: EntityManager,
  container: ContainerState,
  item: SessionItemEntity,
): Promise<ContainerState> {
  const { previousLocationId, previousSightedAt: sightedAt } = item;
  if (!previousLocationId || !sightedAt || container.sightedAt > item.scannedAt) return container;

  if (container.status === 'disposed' || (await wasRestoredBy(manager, item))) {
    return { ...container, status: 'disposed', locationId: previousLocationId, sightedAt };
  }
  const [locationId] = await lockExistingLocations(manager, [previousLocationId]);
  return locationId ? { ...container, locationId, sightedAt } : container;
}

async function wasRestoredBy(manager: EntityManager, item: SessionItemEntity): Promise<boolean> {
  const lastRestore = await manager.findOne(ContainerEventEntity, {
    where: { containerId: item.containerId, type: 'restored' },
    order: { id: 'DESC' },
  });
  return lastRestore?.sessionId === item.sessionId && lastRestore.occurredAt <= item.scannedAt;
}
