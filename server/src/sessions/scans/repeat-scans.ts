import type { EntityManager } from 'typeorm';
import { RepeatScanEntity } from '../../database/entities';
import { prepareStatement } from '../../database/prepared-statement';
import type { Actor } from '../../database/scope';

export type RepeatScanDraft = Omit<RepeatScanEntity, 'scannedBy'>;

const insertRepeatScans = prepareStatement(`
  INSERT INTO repeat_scans (org_id, scanned_by, id, session_id, container_id, scanned_at)
  SELECT $1, $2, * FROM json_to_recordset($3) AS scan (
    id uuid, "sessionId" uuid, "containerId" uuid, "scannedAt" timestamptz)`);

export async function saveRepeatScans(
  manager: EntityManager,
  actor: Actor,
  scans: RepeatScanDraft[],
): Promise<void> {
  if (scans.length === 0) return;
  await insertRepeatScans(manager, [actor.orgId, actor.userId, JSON.stringify(scans)]);
}

/** Returns the repeat scans of one session item, oldest first. */
export function findRepeatScans(
  manager: EntityManager,
  { sessionId, containerId }: Pick<RepeatScanEntity, 'sessionId' | 'containerId'>,
): Promise<RepeatScanEntity[]> {
  return manager.find(RepeatScanEntity, {
    where: { sessionId, containerId },
    order: { scannedAt: 'ASC' },
  });
}
