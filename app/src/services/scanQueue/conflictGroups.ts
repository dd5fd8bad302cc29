import { isConflicted, type ConflictedScan, type QueuedScan } from './queuedScan';

/** Conflicts that one decision settles. */
export type ConflictGroup = [ConflictedScan, ...ConflictedScan[]];

/** Groups the conflicts whose cause is their session. Any other conflict is a group of its own. */
export function groupConflicts(records: readonly QueuedScan[]): ConflictGroup[] {
  const groups = new Map<string, ConflictGroup>();
  for (const record of records.filter(isConflicted)) {
    const { outcome, reason } = record.conflict;
    const isShared = outcome === 'session_completed' || outcome === 'invalid';
    const key = isShared ? `${record.sessionId}/${outcome}/${reason}` : record.scan.id;
    const group = groups.get(key);
    if (group) group.push(record);
    else groups.set(key, [record]);
  }
  return [...groups.values()];
}

export function getScanIds(group: ConflictGroup): string[] {
  return group.map(({ scan }) => scan.id);
}
