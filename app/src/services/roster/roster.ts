import type { RosterDelta, RosterEntry, Session } from '@reagentry/domain';

/** The server's state of one session, as far as this phone knows it. */
export interface Roster {
  session: Session;
  cursor: string;
  /** The state at `cursor`, by container id. */
  entries: ReadonlyMap<string, RosterEntry>;
  /**
   * Changes confirmed by the answers to this phone's scans, by container id; null is a removal.
   * They are kept apart from `entries` because an answer and a delta can arrive in either order.
   */
  patches: ReadonlyMap<string, RosterEntry | null>;
}

/** Applies `delta`, and drops `coveredPatches`: those that existed before it was requested. */
export function applyDelta(
  roster: Roster | undefined,
  delta: RosterDelta,
  coveredPatches: Roster['patches'] = new Map(),
): Roster {
  const entries = new Map(delta.isReset ? [] : roster?.entries);
  for (const containerId of delta.removedContainerIds) entries.delete(containerId);
  for (const entry of delta.entries) entries.set(entry.containerId, entry);

  const patches = new Map(roster?.patches);
  for (const [containerId, patch] of coveredPatches) {
    if (patches.get(containerId) === patch) patches.delete(containerId);
  }
  return { session: delta.session, cursor: delta.cursor, entries, patches };
}

/** Returns what `entry` becomes when its scan is undone, or null if it leaves the roster. */
export function revertEntry<Entry extends RosterEntry>(entry: Entry): Entry | null {
  const wasExpected = entry.category === 'found' || entry.category === 'not_seen';
  return wasExpected && !entry.isElsewhere && !entry.isDisposed
    ? { ...entry, category: 'not_seen', scannedAt: null, scannedByName: null }
    : null;
}
