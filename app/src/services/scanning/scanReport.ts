import type { RosterEntry, ScanResult } from '@reagentry/domain';
import { toConflictResult, type ConflictResult, type QueuedScan } from '../scanQueue/queuedScan';
import type { ScanCue } from './scanCues';

/** What the Scanner tells the counter about the latest code. */
export interface ScanReport {
  status: ScanStatus;
  code: string;
  symbology?: string;
  record?: QueuedScan;
  entry?: RosterEntry;
  conflict?: ConflictResult;
  /** True if there was no connection at the time of the scan. */
  wasOffline?: boolean;
}

export const STATUS_CUES = {
  counted: 'counted',
  moved_in: 'moved_in',
  moved_back: 'moved_in',
  // A prediction for a serial that is not on the roster, until the server answers.
  moving_in: 'moved_in',
  // Stored with no prediction: there is no roster or connection, or the last scan was a conflict.
  unchecked: 'saved',
  already_counted: 'already_counted',
  conflict: 'attention',
  not_saved: 'attention',
  not_a_serial: 'attention',
  too_long: 'attention',
  product_code: null,
  undone: null,
} as const satisfies Record<string, ScanCue | null>;

export type ScanStatus = keyof typeof STATUS_CUES;

/** Returns `report` as shown offline, where the server cannot correct a `moving_in` prediction. */
export function withdrawPredictedMove(report: ScanReport): ScanReport {
  return report.status === 'moving_in' ? { ...report, status: 'unchecked' } : report;
}

/** Replaces the phone's prediction in `report` with the server's `result` for the same scan. */
export function applyResult(report: ScanReport, result: ScanResult): ScanReport {
  const conflict = toConflictResult(result);
  if (conflict) return { ...report, status: 'conflict', conflict };

  const entry = result.entry ?? report.entry;
  if (result.outcome === 'already_counted') return { ...report, status: 'already_counted', entry };
  return { ...report, status: entry?.category === 'moved_in' ? 'moved_in' : 'counted', entry };
}
