import { fetchApi, ignoredBodySchema } from '../api';
import { invalidateResources } from '../invalidateResources';
import type { ScanQueue } from '../scanQueue/scanQueue';
import { applyUndo } from './rosterCache';
import type { RosterViewEntry } from './rosterView';

/** Undoes the scan that counted `entry`. Unless it is queued, this needs a connection. */
export async function undoEntry(
  queue: ScanQueue,
  sessionId: string,
  { containerId, queuedScan }: RosterViewEntry,
): Promise<void> {
  if (queuedScan) return queue.undoScan(queuedScan);

  // A queued repeat of the scan would otherwise count the container again after the undo.
  await queue.flushSession(sessionId);
  const path = `/sessions/${sessionId}/items/${containerId}`;
  await fetchApi({ method: 'DELETE', path }, ignoredBodySchema);
  applyUndo(sessionId, containerId);
  void invalidateResources('sessions', 'containers');
}
