import type { RosterEntry } from '@reagentry/domain';
import type { ContainerChange, ItemDraft } from '../../containers/container-changes';
import type { BatchState } from './plan-batch';

/**
 * Returns, by container id, the roster entries as they are after `changes`. Omits the containers
 * that were created, restored or scanned late: their entries must be read from the database.
 */
export function deriveEntries(
  state: BatchState,
  changes: ContainerChange[],
): Map<string, RosterEntry> {
  const entryById = new Map(state.entries.map((entry) => [entry.containerId, entry]));
  for (const { container, item } of changes) {
    const entry = entryById.get(container.id);
    if (entry && item && !entry.isDisposed && !state.movesByContainerId.has(container.id)) {
      entryById.set(container.id, applyItem(entry, item, state));
    } else {
      entryById.delete(container.id);
    }
  }
  return entryById;
}

function applyItem(entry: RosterEntry, item: ItemDraft, state: BatchState): RosterEntry {
  const isMovedIn = item.category === 'moved_in';
  return {
    ...entry,
    category: item.category,
    locationName: isMovedIn ? state.sessionLocationName : entry.locationName,
    isElsewhere: false,
    movedFromName: isMovedIn ? entry.locationName : null,
    scannedAt: item.scannedAt.toISOString(),
    scannedByName: state.counterName,
  };
}
