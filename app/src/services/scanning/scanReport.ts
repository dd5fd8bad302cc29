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
  // Not on the roster, and sent. It shares the cue, so the server's confirmation plays no other.
  moving_in: 'moved_in',
  // Stored with no prediction: there is no roster, or no connection over which to correct one.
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

/** Replaces the phone's prediction in `report` with the server's `result` for the same scan. */
export function applyResult(report: ScanReport, result: ScanResult): ScanReport {
  const conflict = toConflictResult(result);
  if (conflict) return { ...report, status: 'conflict', conflict };

  const entry = result.entry ?? report.entry;
  if (result.outcome === 'already_counted') return { ...report, status: 'already_counted', entry };
  return { ...report, status: entry?.category === 'moved_in' ? 'moved_in' : 'counted', entry };
}
