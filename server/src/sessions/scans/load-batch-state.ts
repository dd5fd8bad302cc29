import type { Scan } from '@reagentry/domain';
import { Any, type EntityManager } from 'typeorm';
import type { ContainerState } from '../../containers/container-changes';
import { lockContainersBySerial, lockExistingLocations } from '../../containers/container-locks';
import { ContainerEventEntity } from '../../database/entities';
import { waitForPipeline } from '../../database/pipeline';
import { prepareJsonQuery } from '../../database/prepared-statement';
import type { Actor } from '../../database/scope';
import { resolveProducts } from '../../products/resolve-products';
import { ENTRIES_BY_SERIAL_SQL } from '../roster/roster-queries';
import { lockSession } from '../session-lock';
import { isCreatingScan, type PastMove, type TimedScan } from './decide-scan';
import type { BatchState } from './plan-batch';
import { correctScanTime } from './scan-time';

export interface ScanBatch {
  sessionId: string;
  sentAt: string;
  scans: Scan[];
}

type PriorCounts = Pick<
  BatchState,
  'sessionLocationName' | 'counterName' | 'entries' | 'appliedScans'
>;

// Not joined into the locking read: after waiting for a row lock, a statement still reads other
// tables from its original snapshot, and would miss what the lock's holder wrote.
const selectPriorCounts = prepareJsonQuery<PriorCounts>(`
  SELECT
    (SELECT location.name FROM sessions session
      JOIN locations location ON location.id = session.location_id
      WHERE session.id = $1) AS "sessionLocationName",
    (SELECT name FROM users WHERE id = $4) AS "counterName",
    ARRAY(SELECT entry FROM (${ENTRIES_BY_SERIAL_SQL}) AS entry) AS entries,
    ARRAY(
      SELECT json_build_object('id', id, 'outcome', outcome, 'containerId', container_id)
      FROM applied_scans WHERE id = ANY(ARRAY(SELECT unnest($3::uuid[])))
    ) AS "appliedScans"`);

/** Locks and reads all that `planBatch` needs, and creates the products of new containers. */
export async function loadBatchState(
  manager: EntityManager,
  actor: Actor,
  batch: ScanBatch,
): Promise<BatchState> {
  const serials = batch.scans.map((scan) => scan.serial);
  const scanIds = batch.scans.map((scan) => scan.id);
  const [session, containers, priorCountRows] = await waitForPipeline([
    lockSession(manager, batch.sessionId),
    lockContainersBySerial(manager, serials),
    selectPriorCounts(manager, [batch.sessionId, serials, scanIds, actor.userId]),
  ]);
  const [priorCounts] = priorCountRows as [PriorCounts];
  const scans = batch.scans.map((scan) => ({
    ...scan,
    scannedAt: correctScanTime(scan.scannedAt, batch.sentAt, session),
  }));

  // A shelf that holds only disposed containers could be deleted while one is being restored.
  const locationIds = scans.some((scan) => scan.restore)
    ? await lockExistingLocations(manager, session.locationIds)
    : session.locationIds;

  const creatingScans =
    session.status === 'open' ? filterCreatingScans(scans, containers, priorCounts) : [];
  const resolutions =
    creatingScans.length > 0 ? await resolveProducts(manager, actor, creatingScans) : [];

  return {
    sessionLocationName: priorCounts.sessionLocationName,
    counterName: priorCounts.counterName,
    entries: priorCounts.entries,
    appliedScans: priorCounts.appliedScans,
    scans,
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
