import type { ContainerContents, ScanResult } from '@reagentry/domain';
import { isOnline, subscribeToOnlineState } from '../connectivity';
import { getRoster } from '../roster/rosterCache';
import { getRosterView } from '../roster/rosterView';
import { createsContainer, toConflictResult, type ProductPreview } from './queuedScan';
import type { ScanQueue } from './scanQueue';

const RESULT_TIMEOUT_MS = 5000;

export interface NewContainerInput extends ContainerContents {
  sessionId: string;
  serial: string;
  preview: ProductPreview;
  /** The queued or conflicted scan that this container settles. */
  replacesScanId?: string;
}

export type NewContainerResult = Omit<ScanResult, 'id'> | { outcome: 'queued' };

/**
 * Queues a new container, and resolves with the server's result, or with `queued` if there is none
 * within `RESULT_TIMEOUT_MS`. A conflict returned here is not also left in the conflict list.
 */
export async function saveNewContainer(
  queue: ScanQueue,
  { replacesScanId, ...input }: NewContainerInput,
): Promise<NewContainerResult> {
  const knownDuplicate = isOnline() ? null : findKnownDuplicate(queue, input);
  if (knownDuplicate) return knownDuplicate;

  const { scan } = await queue.enqueueScan(input);
  const result = await waitForResult(queue, scan.id);
  if (result && toConflictResult(result)) {
    await queue.discardConflicts([scan.id]);
    return result;
  }

  // The container is saved. If this write fails, the replaced scan merely stays listed.
  if (replacesScanId) await removeScan(queue, replacesScanId).catch(() => undefined);
  return result ?? { outcome: 'queued' };
}

async function removeScan(queue: ScanQueue, scanId: string): Promise<void> {
  await queue.discardConflicts([scanId]);
  const pendingRecord = queue.getRecords().find(({ scan }) => scan.id === scanId);
  if (pendingRecord) await queue.undoScan(pendingRecord);
}

/** Checks the serial against the session's roster and this phone's queued containers. */
function findKnownDuplicate(
  queue: ScanQueue,
  input: Pick<NewContainerInput, 'sessionId' | 'serial'>,
): NewContainerResult | null {
  const records = queue.getRecords();
  const { sessionId } =
    records.find(({ scan }) => scan.serial === input.serial && createsContainer(scan)) ?? input;
  const roster = getRoster(sessionId);
  const entry = roster && getRosterView(roster, records).entriesBySerial.get(input.serial);
  if (!entry || entry.source === 'unchecked_scan') return null;
  return {
    outcome: 'duplicate_serial',
    containerId: entry.source === 'server' ? entry.containerId : undefined,
    product: entry.productName,
    location: entry.locationName,
  };
}

function waitForResult(queue: ScanQueue, scanId: string): Promise<ScanResult | null> {
  if (!isOnline()) return Promise.resolve(null);

  return new Promise((resolve) => {
    const timer = setTimeout(() => finishWaiting(null), RESULT_TIMEOUT_MS);
    const unsubscribeFromOnlineState = subscribeToOnlineState(() => finishWaiting(null));
    const unsubscribeFromEvents = queue.subscribeToEvents((event) => {
      const result = event.type === 'answered' && event.results.find(({ id }) => id === scanId);
      if (result) finishWaiting(result);
    });

    function finishWaiting(result: ScanResult | null): void {
      clearTimeout(timer);
      unsubscribeFromOnlineState();
      unsubscribeFromEvents();
      resolve(result);
    }
  });
}
