import { isOnline } from '../connectivity';
import { getRoster } from '../roster/rosterCache';
import { getRosterView, type RosterViewEntry } from '../roster/rosterView';
import { createsContainer, isConflicted, isPending } from '../scanQueue/queuedScan';
import type { ScanQueue } from '../scanQueue/scanQueue';
import type { ScanReport, ScanStatus } from './scanReport';

function predictListedStatus(entry: RosterViewEntry): ScanStatus {
  return entry.category === 'not_seen' ? 'counted' : 'already_counted';
}

/** Stores a scan of `serial`, and predicts its outcome from the roster without any request. */
export async function countSerial(
  queue: ScanQueue,
  sessionId: string,
  serial: string,
): Promise<ScanReport> {
  const records = queue.getRecords();
  const roster = getRoster(sessionId);
  const viewEntry = roster && getRosterView(roster, records).entriesBySerial.get(serial);
  const entry = viewEntry?.source === 'unchecked_scan' ? undefined : viewEntry;
  const earlierScans = records.filter(
    (record) => record.scan.serial === serial && record.sessionId === sessionId && !record.isUndone,
  );
  const wasOffline = !isOnline();
  const canPredictMove = roster && !wasOffline && !earlierScans.some(isConflicted);
  const unlistedStatus = canPredictMove ? 'moving_in' : 'unchecked';
  const pendingRecord = earlierScans.find(isPending);
  // If `entry` is still `not_seen`, the pending record is a new container with a duplicate serial.
  if (pendingRecord && entry?.category !== 'not_seen') {
    return entry
      ? { status: 'already_counted', code: serial, entry }
      : { status: unlistedStatus, code: serial, record: pendingRecord, wasOffline };
  }

  // A serial that the roster lists as counted is queued too: someone may have undone that scan.
  const record = await queue.enqueueScan({ sessionId, serial }).catch(() => null);
  if (!record) return { status: 'not_saved', code: serial, entry };

  // The new scan supersedes its earlier conflicts. If this write fails, they stay listed.
  const supersededIds = earlierScans
    .filter((earlier) => isConflicted(earlier) && !createsContainer(earlier.scan))
    .map(({ scan }) => scan.id);
  queue.discardConflicts(supersededIds).catch(() => undefined);

  const status = entry ? predictListedStatus(entry) : unlistedStatus;
  return { status, code: serial, record, entry, wasOffline };
}
