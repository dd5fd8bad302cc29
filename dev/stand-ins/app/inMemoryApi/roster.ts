import type { RosterEntry, Session } from '@reagentry/domain';
import {
  getLocation,
  getRow,
  getUserName,
  isWithinLocation,
  toContainer,
  type ContainerRow,
  type ItemRow,
  type SessionRow,
  type Tables,
} from './tables';

export function findItem(session: SessionRow, containerId: string): ItemRow | undefined {
  return session.items.find((item) => item.containerId === containerId);
}

export function toRosterEntry(tables: Tables, session: SessionRow, row: ContainerRow): RosterEntry {
  const { product, location } = toContainer(tables, row);
  const item = findItem(session, row.id);
  return {
    containerId: row.id,
    serial: row.serial,
    productName: product.name,
    size: product.size,
    approval: product.approval,
    category: item?.category ?? 'not_seen',
    locationName: location.name,
    isElsewhere: !isWithinLocation(tables, row.locationId, session.locationId),
    isDisposed: row.status === 'disposed',
    movedFromName:
      item?.category === 'moved_in' ? getRow(tables.locations, item.previousLocationId).name : null,
    scannedAt: item?.scannedAt ?? null,
    scannedByName: item ? getUserName(tables, item.scannedBy) : null,
  };
}

export function listNotSeen(tables: Tables, session: SessionRow): RosterEntry[] {
  if (session.status === 'completed') return session.notSeenSnapshot;
  return tables.containers
    .map((container) => toRosterEntry(tables, session, container))
    .filter((entry) => entry.category === 'not_seen' && !entry.isElsewhere && !entry.isDisposed);
}

export function listRoster(tables: Tables, session: SessionRow): RosterEntry[] {
  const countedEntries = session.items.map((item) =>
    toRosterEntry(tables, session, getRow(tables.containers, item.containerId)),
  );
  return [...countedEntries, ...listNotSeen(tables, session)];
}

export function toSession(tables: Tables, row: SessionRow): Session {
  const countItems = (category: ItemRow['category']): number =>
    row.items.filter((item) => item.category === category).length;
  return {
    ...row,
    startedByName: getUserName(tables, row.startedBy),
    location: getLocation(tables, row.locationId),
    tally: {
      counted: row.items.length,
      found: countItems('found'),
      movedIn: countItems('moved_in'),
      new: countItems('new'),
      notSeen: listNotSeen(tables, row).length,
    },
  };
}
