import { toSortKey, type RosterEntry, type Tally } from '@reagentry/domain';
import type { RosterViewEntry } from './roster/rosterView';

export const ROSTER_FILTERS = ['counted', 'found', 'moved_in', 'new', 'not_seen'] as const;
export type RosterFilter = (typeof ROSTER_FILTERS)[number];

const TALLY_FIELDS: Record<RosterFilter, keyof Tally> = {
  counted: 'counted',
  found: 'found',
  moved_in: 'movedIn',
  new: 'new',
  not_seen: 'notSeen',
};

export function getFilterCount(tally: Tally, filter: RosterFilter): number {
  return tally[TALLY_FIELDS[filter]];
}

// Compares code units: on Android, Hermes calls into Java for each `localeCompare`.
function compareText(first: string, second: string): number {
  if (first === second) return 0;
  return first < second ? -1 : 1;
}

function compareByLatestScan(first: RosterEntry, second: RosterEntry): number {
  return compareText(second.scannedAt ?? '', first.scannedAt ?? '');
}

function sortByShelfAndName(entries: RosterViewEntry[]): RosterViewEntry[] {
  // Computed once per shelf, because `toSortKey` calls `normalize`, which is slow on Hermes.
  const shelfNames = new Set(entries.map((entry) => entry.locationName));
  const sortKeys = new Map([...shelfNames].map((name) => [name, toSortKey(name)]));
  const getShelfKey = (entry: RosterEntry): string => sortKeys.get(entry.locationName) ?? '';
  return entries.sort(
    (first, second) =>
      compareText(getShelfKey(first), getShelfKey(second)) ||
      compareText(first.productName.toLowerCase(), second.productName.toLowerCase()) ||
      compareText(first.serial, second.serial),
  );
}

/** Returns the entries that `filter` shows: the latest scan first, or unseen ones by shelf. */
export function filterRoster(
  entries: readonly RosterViewEntry[],
  filter: RosterFilter,
): RosterViewEntry[] {
  const visibleEntries = entries.filter(({ category, source }) =>
    filter === 'counted'
      ? category !== 'not_seen'
      : category === filter && source !== 'unchecked_scan',
  );
  return filter === 'not_seen'
    ? sortByShelfAndName(visibleEntries)
    : visibleEntries.sort(compareByLatestScan);
}
