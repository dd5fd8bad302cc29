import type { UndoQuery } from '@reagentry/domain';
import { compareDesc } from 'date-fns/compareDesc';
import { isEqual } from 'date-fns/isEqual';
import { Any, type EntityManager } from 'typeorm';
import {
  buildChange,
  type ContainerState,
  type ItemDraft,
  type LockedContainer,
  saveContainerChanges,
} from '../../containers/container-changes';
import { lockContainer, lockExistingLocations } from '../../containers/container-locks';
import {
  ContainerEntity,
  ContainerEventEntity,
  RepeatScanEntity,
  SessionItemEntity,
} from '../../database/entities';
import type { Actor } from '../../database/scope';
import { requireFound } from '../../http/api-error';
import { lockOpenSession } from '../session-lock';
import { findRepeatScans } from './repeat-scans';

export interface UndoTarget extends UndoQuery {
  sessionId: string;
  containerId: string;
}

/**
 * Undoes the scan `scanId` or, without one, the container's scans by the actor and by the user who
 * counted it. The container stays counted for as long as the session has another scan of it.
 */
export async function undoScan(
  manager: EntityManager,
  actor: Actor,
  { sessionId, containerId, scanId }: UndoTarget,
): Promise<void> {
  await lockOpenSession(manager, sessionId);
  const locked = await lockContainer(manager, containerId);
  const itemKey = { sessionId, containerId };
  const item = requireFound(await manager.findOneBy(SessionItemEntity, itemKey), 'Scan');
  const repeatScans = await findRepeatScans(manager, itemKey);
  const undoneRepeatIds = repeatScans
    .filter(({ id, scannedBy }) =>
      scanId ? id === scanId : scannedBy === actor.userId || scannedBy === item.scannedBy,
    )
    .map(({ id }) => id);

  if (!scanId || scanId === item.scanId) {
    await manager.delete(SessionItemEntity, itemKey);
    const remainingScan = repeatScans.find(({ id }) => !undoneRepeatIds.includes(id));
    if (remainingScan) await transferCount(manager, actor, locked, item, remainingScan);
    else await revertCount(manager, actor, locked, item);
  } else {
    requireFound(undoneRepeatIds[0], 'Scan');
  }
  await manager.delete(RepeatScanEntity, { ...itemKey, id: Any(undoneRepeatIds) });
}

/** Reverts what counting the deleted `item` changed. */
async function revertCount(
  manager: EntityManager,
  actor: Actor,
  locked: LockedContainer,
  item: SessionItemEntity,
): Promise<void> {
  const otherItems = await manager.findBy(SessionItemEntity, { containerId: item.containerId });
  const reverted = {
    ...(await revertSighting(manager, locked.container, item)),
    ...getLastCount(otherItems),
  };
  await saveContainerChanges(manager, actor, [
    buildChange(locked, 'scan_undone', reverted, item.sessionId),
  ]);

  // A container that another session has counted exists, whatever became of its first scan.
  if (item.category === 'new' && otherItems.length === 0) {
    await manager.delete(ContainerEntity, { id: item.containerId });
  }
}

/** Writes the deleted `item` again, with the id, time and user of `scan`. */
async function transferCount(
  manager: EntityManager,
  actor: Actor,
  locked: LockedContainer,
  item: SessionItemEntity,
  scan: RepeatScanEntity,
): Promise<void> {
  const { id, sessionId, containerId, scannedAt, scannedBy } = scan;
  const transferredItem = { ...item, scanId: id, scannedAt };
  const otherItems = await manager.findBy(SessionItemEntity, { containerId });
  const updated = {
    ...(await replaceSighting(manager, locked.container, item, scannedAt)),
    ...getLastCount([transferredItem, ...otherItems]),
  };
  await saveContainerChanges(manager, actor, [
    buildChange(locked, 'scan_undone', updated, sessionId),
  ]);

  const count = buildChange({ container: updated, lockedAt: scannedAt }, 'counted', {}, sessionId);
  await saveContainerChanges(manager, { ...actor, userId: scannedBy }, [
    { ...count, item: transferredItem },
  ]);
  // Deleted last, as row-level security allows the write under `scannedBy` only while it exists.
  await manager.delete(RepeatScanEntity, { id, sessionId, containerId });
}

function getLastCount(
  items: ItemDraft[],
): Pick<ContainerState, 'lastSeenSessionId' | 'lastCountedAt'> {
  const newestFirst = [...items].sort((first, second) =>
    compareDesc(first.scannedAt, second.scannedAt),
  );
  return {
    lastSeenSessionId: newestFirst[0]?.sessionId ?? null,
    lastCountedAt: newestFirst.find((item) => item.scanId !== null)?.scannedAt ?? null,
  };
}

/** Changes the time of the sighting in `item` to `scannedAt`. The latest sighting still wins. */
async function replaceSighting(
  manager: EntityManager,
  container: ContainerState,
  item: SessionItemEntity,
  scannedAt: Date,
): Promise<ContainerState> {
  if (item.previousSightedAt && scannedAt < item.previousSightedAt) {
    return revertSighting(manager, container, item);
  }
  const isLatestSighting = isEqual(container.sightedAt, item.scannedAt);
  return isLatestSighting ? { ...container, sightedAt: scannedAt } : container;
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
