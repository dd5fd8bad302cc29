import type { RosterEntry, ScanResult } from '@reagentry/domain';
import type { EntityManager } from 'typeorm';
import { saveContainerChanges } from '../../containers/container-changes';
import { commitPipeline, waitForPipeline } from '../../database/pipeline';
import { prepareStatement } from '../../database/prepared-statement';
import type { Actor } from '../../database/scope';
import { findEntriesById } from '../roster/roster-queries';
import { deriveEntries } from './derive-entries';
import { loadBatchState, type ScanBatch } from './load-batch-state';
import { planBatch } from './plan-batch';
import { saveRepeatScans } from './repeat-scans';

const insertAppliedScans = prepareStatement(`
  INSERT INTO applied_scans (org_id, id, outcome, container_id)
  SELECT $1, * FROM json_to_recordset($2) AS scan (id uuid, outcome text, "containerId" uuid)
  ORDER BY id`);

/**
 * The one path that counts scans, with the same statements for one scan as for a thousand.
 * Returns one result per scan, in the order sent. With `commit`, the writes end the transaction.
 */
export async function countScans(
  manager: EntityManager,
  actor: Actor,
  batch: ScanBatch,
  { commit = false } = {},
): Promise<ScanResult[]> {
  const state = await loadBatchState(manager, actor, batch);
  const plan = planBatch(state);
  const entryById = deriveEntries(state, plan.changes);
  const missingIds = plan.results
    .flatMap((result) => result.containerId ?? [])
    .filter((id) => !entryById.has(id));
  const writes = [
    insertAppliedScans(manager, [actor.orgId, JSON.stringify(plan.newlyAppliedScans)]),
    saveContainerChanges(manager, actor, plan.changes),
    saveRepeatScans(manager, actor, plan.repeatScans),
  ];
  const missingEntries = findEntriesById(manager, state.session, missingIds);
  const statements: Promise<unknown>[] = [...writes, missingEntries];
  await (commit ? commitPipeline(manager, statements) : waitForPipeline(statements));

  for (const entry of await missingEntries) entryById.set(entry.containerId, entry);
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
  if (entry.category === 'not_seen') return result;
  return { id: result.id, outcome: result.outcome, containerId: entry.containerId, entry };
}
