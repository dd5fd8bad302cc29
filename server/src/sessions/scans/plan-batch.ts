import type { RosterEntry, ScanResult } from '@reagentry/domain';
import type { ContainerChange, ContainerState } from '../../containers/container-changes';
import type { ProductResolution } from '../../products/resolve-products';
import { decideScan, type PastMove, type ScanContext, type TimedScan } from './decide-scan';
import type { RepeatScanDraft } from './repeat-scans';

export type AppliedScan = Pick<ScanResult, 'id' | 'outcome' | 'containerId'>;

/** One batch of scans and what the database holds for it, read under lock. */
export interface BatchState {
  scans: TimedScan[];
  session: ScanContext['session'];
  sessionLocationName: string;
  counterName: string;
  containers: ContainerState[];
  /** The roster entries of `containers` before the batch. */
  entries: RosterEntry[];
  appliedScans: AppliedScan[];
  movesByContainerId: Map<string, PastMove[]>;
  resolutionByScan: Map<TimedScan, ProductResolution | undefined>;
}

export interface BatchPlan {
  /** One result per scan, in the order sent. */
  results: ScanResult[];
  changes: ContainerChange[];
  newlyAppliedScans: AppliedScan[];
  repeatScans: RepeatScanDraft[];
}

/** Decides the scans in order, each one seeing the effects of those before it. Pure. */
export function planBatch(state: BatchState): BatchPlan {
  const containerBySerial = new Map(state.containers.map((row) => [row.serial, row]));
  const appliedScanById = new Map(state.appliedScans.map((row) => [row.id, row]));
  const countedIds = new Set(
    state.entries
      .filter((entry) => entry.category !== 'not_seen')
      .map((entry) => entry.containerId),
  );
  const plan: BatchPlan = { results: [], changes: [], newlyAppliedScans: [], repeatScans: [] };

  for (const scan of state.scans) {
    const previousResult = appliedScanById.get(scan.id);
    if (previousResult) {
      plan.results.push(previousResult);
      continue;
    }

    const container = containerBySerial.get(scan.serial);
    const { verdict, change } = decideScan(scan, {
      session: state.session,
      container,
      isCounted: container !== undefined && countedIds.has(container.id),
      moves: (container && state.movesByContainerId.get(container.id)) ?? [],
      resolution: state.resolutionByScan.get(scan),
    });
    const result = { id: scan.id, ...verdict };
    plan.results.push(result);

    // A conflict is not recorded, so that a resend is decided afresh.
    if (result.outcome === 'counted' || result.outcome === 'already_counted') {
      plan.newlyAppliedScans.push(result);
      appliedScanById.set(scan.id, result);
    }
    if (container && result.outcome === 'already_counted') {
      plan.repeatScans.push({
        id: scan.id,
        sessionId: state.session.id,
        containerId: container.id,
        scannedAt: scan.scannedAt,
      });
    }
    if (change) {
      plan.changes.push(change);
      containerBySerial.set(scan.serial, change.container);
      countedIds.add(change.container.id);
    }
  }
  return plan;
}
