import { randomBytes } from 'node:crypto';
import { generateSerial, type LabelJobInput, LABELS_PER_SHEET, LIMITS } from '@reagentry/domain';
import { Any, type EntityManager } from 'typeorm';
import { ContainerEntity, SessionEntity } from '../database/entities';
import { ApiError, requireFound } from '../http/api-error';

async function generateUnusedSerials(manager: EntityManager, count: number): Promise<string[]> {
  const serials = new Set<string>();
  while (serials.size < count) {
    while (serials.size < count) serials.add(generateSerial(randomBytes));
    const owners = await manager.findBy(ContainerEntity, { serial: Any([...serials]) });
    for (const { serial } of owners) serials.delete(serial);
  }
  return [...serials];
}

/** Returns the serials in the order they were added, which is their order along the shelf. */
async function findNewContainerSerials(manager: EntityManager, id: string): Promise<string[]> {
  requireFound(await manager.findOneBy(SessionEntity, { id }), 'Session');
  const rows = await manager.query<{ serial: string }[]>(
    `SELECT container.serial FROM session_items item
    JOIN containers container ON container.id = item.container_id
    WHERE item.session_id = $1 AND item.category = 'new' AND container.status = 'active'
    ORDER BY item.scanned_at, container.serial LIMIT $2`,
    [id, LIMITS.labelsPerJob + 1],
  );
  if (rows.length === 0) throw new ApiError('no_labels');
  if (rows.length > LIMITS.labelsPerJob) {
    const limit = LIMITS.labelsPerJob.toLocaleString('en');
    throw new ApiError('too_large', `This session has more than ${limit} new containers to label.`);
  }
  return rows.map(({ serial }) => serial);
}

/** Returns the serials to print for `input`. Blank serials fill every sheet to its end. */
export async function findLabelSerials(
  manager: EntityManager,
  { source, template, startPosition }: LabelJobInput,
): Promise<string[]> {
  switch (source.kind) {
    case 'blank': {
      const count = source.sheetCount * LABELS_PER_SHEET[template] - (startPosition - 1);
      return generateUnusedSerials(manager, count);
    }
    case 'session':
      return findNewContainerSerials(manager, source.sessionId);
    case 'container': {
      const container = await manager.findOneBy(ContainerEntity, { id: source.containerId });
      return [requireFound(container, 'Container').serial];
    }
  }
}
