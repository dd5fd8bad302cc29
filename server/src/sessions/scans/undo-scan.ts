import type { UndoQuery } from '@reagentry/domain';
import { isEqual } from 'date-fns/isEqual';
import type { EntityManager } from 'typeorm';
import {
  buildChange,
  type ContainerState,
  saveContainerChanges,
} from '../../containers/container-changes';
import { lockContainer, lockExistingLocations } from '../../containers/container-locks';
import { ContainerEntity, ContainerEventEntity, SessionItemEntity } from '../../database/entities';
import type { Actor } from '../../database/scope';
import { requireFound } from '../../http/api-error';
import { lockOpenSession } from '../session-lock';

export interface UndoTarget extends UndoQuery {
  sessionId: string;
  containerId: string;
}

/** Removes a container from an open session, and reverts what counting it there changed. */
export async function undoScan(
  manager: EntityManager,
  actor: Actor,
  { sessionId, containerId, scanId }: UndoTarget,
): Promise<void> {
  await lockOpenSession(manager, sessionId);
  const locked = await lockContainer(manager, containerId);
  const items = await manager.find(SessionItemEntity, {
    where: { containerId },
    order: { scannedAt: 'DESC' },
  });
  const undoneItem = requireFound(
    items.find((item) => item.sessionId === sessionId && (!scanId || item.scanId === scanId)),
    'Scan',
  );
  const otherItems = items.filter((item) => item !== undoneItem);

  const reverted: ContainerState = {
    ...(await revertSighting(manager, locked.container, undoneItem)),
    lastSeenSessionId: otherItems[0]?.sessionId ?? null,
    lastCountedAt: otherItems.find((item) => item.scanId !== null)?.scannedAt ?? null,
  };
  const change = buildChange(locked, 'scan_undone', reverted, sessionId);
  await manager.delete(SessionItemEntity, { sessionId, containerId });
  await saveContainerChanges(manager, actor, [change]);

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
  const isLatestSighting = isEqual(container.sightedAt, item.scannedAt);
  if (!isLatestSighting || !previousLocationId || !sightedAt) return container;

  if (container.status === 'disposed' || (await wasRestoredBy(manager, item))) {
    return { ...container, status: 'disposed', locationId: previousLocationId, sightedAt };
  }
  const [locationId] = await lockExistingLocations(manager, [previousLocationId]);
  return locationId ? { ...container, locationId, sightedAt } : container;
}

/** True if the container's last change was the "Restore and count" that wrote `item`. */
async function wasRestoredBy(manager: EntityManager, item: SessionItemEntity): Promise<boolean> {
  const [lastEvent, countEvent] = await manager.find(ContainerEventEntity, {
    where: { containerId: item.containerId },
    order: { id: 'DESC' },
    take: 2,
  });
  if (lastEvent?.type !== 'restored' || lastEvent.sessionId !== item.sessionId) return false;
  return countEvent !== undefined && isEqual(countEvent.occurredAt, item.scannedAt);
}
