import type { RosterEntry, Session, Tally } from '@reagentry/domain';
import { i18n } from '../../i18n';
import { getCredentials } from '../authState';
import { createsContainer, isPending, type QueuedScan } from '../scanQueue/queuedScan';
import { revertEntry, type Roster } from './roster';

export interface RosterViewEntry extends RosterEntry {
  /**
   * Unless this is `server`, the container is known only from a queued scan, and `containerId` is
   * that scan's id. An `unchecked_scan` has a serial that the roster does not list, and its
   * `category` means only that it was scanned.
   */
  source: 'server' | 'queued_container' | 'unchecked_scan';
  /** The scan that counts this entry, until the server has answered it. */
  queuedScan: QueuedScan | null;
  isQueued: boolean;
}

/** A roster with this phone's pending scans and undos applied. */
export interface RosterView {
  session: Session;
  entries: RosterViewEntry[];
  entriesBySerial: ReadonlyMap<string, RosterViewEntry>;
  tally: Tally;
}

interface CachedView {
  patches: Roster['patches'];
  records: readonly QueuedScan[];
  view: RosterView;
}

const cachedViews = new WeakMap<Roster['entries'], CachedView>();

/** Returns the same object for as long as the content of `roster` and `records` is unchanged. */
export function getRosterView(roster: Roster, records: readonly QueuedScan[]): RosterView {
  const cached = cachedViews.get(roster.entries);
  if (cached?.patches === roster.patches && cached.records === records) return cached.view;

  const view = buildRosterView(roster, records);
  cachedViews.set(roster.entries, { patches: roster.patches, records, view });
  return view;
}

function buildRosterView(roster: Roster, records: readonly QueuedScan[]): RosterView {
  const { session } = roster;
  const isOpen = session.status === 'open';
  const entriesBySerial = new Map<string, RosterViewEntry>();
  for (const entry of new Map([...roster.entries, ...roster.patches]).values()) {
    if (!entry) continue;
    entriesBySerial.set(entry.serial, {
      ...entry,
      source: 'server',
      queuedScan: null,
      isQueued: false,
    });
  }

  const uncheckedName = i18n.t('scanning:uncheckedProduct');
  for (const record of records) {
    if (!isOpen || record.sessionId !== session.id || !isPending(record)) continue;
    const { serial } = record.scan;
    const entry = applyRecord(entriesBySerial.get(serial), record, session, uncheckedName);
    if (entry) entriesBySerial.set(serial, entry);
    else entriesBySerial.delete(serial);
  }

  const entries = [...entriesBySerial.values()];
  return {
    session,
    entries,
    entriesBySerial,
    tally: isOpen ? countEntries(entries) : session.tally,
  };
}

function applyRecord(
  entry: RosterViewEntry | undefined,
  record: QueuedScan,
  session: Session,
  uncheckedName: string,
): RosterViewEntry | null {
  if (record.isUndone) return entry ? revertEntry(entry) : null;
  const preview = createsContainer(record.scan) ? record.preview : undefined;
  const scanFields = {
    scannedAt: record.scan.scannedAt,
    scannedByName: getCredentials()?.user.name ?? null,
    queuedScan: record,
    isQueued: true,
  };

  if (entry && entry.source !== 'unchecked_scan') {
    const isCountedByRecord = entry.category === 'not_seen' && !preview;
    return isCountedByRecord ? { ...entry, ...scanFields, category: 'found' } : entry;
  }
  return {
    containerId: record.scan.id,
    serial: record.scan.serial,
    productName: preview?.productName ?? uncheckedName,
    size: preview?.size ?? '',
    approval: preview?.approval ?? 'approved',
    category: preview ? 'new' : 'moved_in',
    source: preview ? 'queued_container' : 'unchecked_scan',
    locationName: session.location.name,
    isElsewhere: false,
    isDisposed: false,
    movedFromName: null,
    ...scanFields,
  };
}

function countEntries(entries: readonly RosterViewEntry[]): Tally {
  const counts = { found: 0, moved_in: 0, new: 0, not_seen: 0 };
  for (const { source, category } of entries) {
    if (source !== 'unchecked_scan') counts[category] += 1;
  }
  return {
    counted: entries.length - counts.not_seen,
    found: counts.found,
    movedIn: counts.moved_in,
    new: counts.new,
    notSeen: counts.not_seen,
  };
}
