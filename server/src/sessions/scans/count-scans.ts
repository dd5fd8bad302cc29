import type { RosterEntry, Scan, ScanResult } from '@reagentry/domain';
import type { EntityManager } from 'typeorm';
import { saveContainerChanges } from '../../containers/container-changes';
import { prepareStatement } from '../../database/prepared-statement';
import type { Actor } from '../../database/scope';
import { findEntriesById } from '../roster/roster-queries';
import { lockSession } from '../session-lock';
import { loadBatchState } from './load-batch-state';
import { planBatch } from './plan-batch';
import { saveRepeatScans } from './repeat-scans';
import { correctScanTime } from './scan-time';

export interface ScanBatch {
  sessionId: string;
  sentAt: string;
  scans: Scan[];
}

const insertAppliedScans = prepareStatement(`
  INSERT INTO applied_scans (org_id, id, outcome, container_id)
  SELECT $1, * FROM json_to_recordset($2) AS scan (id uuid, outcome text, "containerId" uuid)
  ORDER BY id`);

/**
 * The one path that counts scans, with the same statements for one scan as for a thousand.
 * Returns one result per scan, in the order sent.
 */
export async function countScans(
  manager: EntityManager,
  actor: Actor,
  batch: ScanBatch,
): Promise<ScanResult[]> {
  const session = await lockSession(manager, batch.sessionId);
  const scans = batch.scans.map((scan) => ({
    ...scan,
    scannedAt: correctScanTime(scan.scannedAt, batch.sentAt, session),
  }));

  const plan = planBatch(scans, await loadBatchState(manager, actor, session, scans));
  await insertAppliedScans(manager, [actor.orgId, JSON.stringify(plan.newlyAppliedScans)]);
  await saveContainerChanges(manager, actor, plan.changes);
  await saveRepeatScans(manager, actor, plan.repeatScans);

  const containerIds = plan.results.flatMap((result) => result.containerId ?? []);
  const entries = await findEntriesById(manager, session, containerIds);
  const entryById = new Map(entries.map((entry) => [entry.containerId, entry]));
  return plan.results.map((result) => {
    const entry = result.containerId && entryById.get(result.containerId);
    return entry ? addContainerDetails(result, entry) : result;
  });
}

function addContainerDetails(result: ScanResult, entry: RosterEntry): ScanResult {
  if (result.outcome === 'duplicate_serial' || result.outcome === 'disposed') {
    return { ...result, product: entry.productName, location: entry.locationName };
  }
  // A resent scan that was undone meanwhile is no longer counted.
  return entry.category === 'not_seen' ? result : { ...result, entry };
}
