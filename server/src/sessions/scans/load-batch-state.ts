import { Any, type EntityManager } from 'typeorm';
import type { ContainerState } from '../../containers/container-changes';
import { lockContainersBySerial, lockExistingLocations } from '../../containers/container-locks';
import { ContainerEventEntity } from '../../database/entities';
import { prepareStatement } from '../../database/prepared-statement';
import type { Actor } from '../../database/scope';
import { resolveProducts } from '../../products/resolve-products';
import type { LockedSession } from '../session-lock';
import { isCreatingScan, type PastMove, type TimedScan } from './decide-scan';
import type { BatchState } from './plan-batch';

type PriorCounts = Pick<BatchState, 'countedContainerIds' | 'appliedScans'>;

// Not joined into the locking read: after waiting for a row lock, a statement still reads other
// tables from its original snapshot, and would miss what the lock's holder wrote.
const selectPriorCounts = prepareStatement<PriorCounts>(`
  SELECT
    to_json(ARRAY(
      SELECT container_id FROM session_items WHERE session_id = $1 AND container_id = ANY($2)
    )) AS "countedContainerIds",
    to_json(ARRAY(
      SELECT json_build_object('id', id, 'outcome', outcome, 'containerId', container_id)
      FROM applied_scans WHERE id = ANY($3)
    )) AS "appliedScans"`);

/** Locks and reads all that `planBatch` needs, and creates the products of new containers. */
export async function loadBatchState(
  manager: EntityManager,
  actor: Actor,
  session: LockedSession,
  scans: TimedScan[],
): Promise<BatchState> {
  const serials = scans.map((scan) => scan.serial);
  const containers = await lockContainersBySerial(manager, serials);
  const [priorCounts] = (await selectPriorCounts(manager, [
    session.id,
    containers.map((container) => container.id),
    scans.map((scan) => scan.id),
  ])) as [PriorCounts];

  // A shelf that holds only disposed containers could be deleted while one is being restored.
  const locationIds = scans.some((scan) => scan.restore)
    ? await lockExistingLocations(manager, session.locationIds)
    : session.locationIds;

  const creatingScans =
    session.status === 'open' ? filterCreatingScans(scans, containers, priorCounts) : [];
  const resolutions =
    creatingScans.length > 0 ? await resolveProducts(manager, actor, creatingScans) : [];

  return {
    ...priorCounts,
    session: { ...session, locationIds },
    containers,
    movesByContainerId: await findMovesForLateScans(manager, scans, containers),
    resolutionByScan: new Map(creatingScans.map((scan, index) => [scan, resolutions[index]])),
  };
}

/** Leaves out resends and duplicate serials, whose product would be created and never used. */
function filterCreatingScans(
  scans: TimedScan[],
  containers: ContainerState[],
  { appliedScans }: PriorCounts,
): TimedScan[] {
  const assignedSerials = new Set(containers.map((container) => container.serial));
  const appliedIds = new Set(appliedScans.map((scan) => scan.id));
  return scans.filter(
    (scan) => isCreatingScan(scan) && !assignedSerials.has(scan.serial) && !appliedIds.has(scan.id),
  );
}

/** Returns the moves of each container that was sighted after one of the scans. */
async function findMovesForLateScans(
  manager: EntityManager,
  scans: TimedScan[],
  containers: ContainerState[],
): Promise<Map<string, PastMove[]>> {
  const containerBySerial = new Map(containers.map((container) => [container.serial, container]));
  const movesByContainerId = new Map<string, PastMove[]>();
  for (const { serial, scannedAt } of scans) {
    const container = containerBySerial.get(serial);
    if (container && container.sightedAt > scannedAt) movesByContainerId.set(container.id, []);
  }
  if (movesByContainerId.size === 0) return movesByContainerId;

  const moves = await manager.find(ContainerEventEntity, {
    where: { containerId: Any([...movesByContainerId.keys()]), type: 'moved' },
    order: { id: 'ASC' },
  });
  for (const move of moves) movesByContainerId.get(move.containerId)?.push(move);
  return movesByContainerId;
}
