import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { deviceQueues } from '../services/scanQueue/deviceQueues';
import { isConflicted, type QueuedScan } from '../services/scanQueue/queuedScan';
import type { ScanQueue } from '../services/scanQueue/scanQueue';
import { useCurrentUser } from './useCurrentUser';
import { useFocusedSnapshot } from './useFocusedSnapshot';

export interface QueueCounts {
  queuedCount: number;
  conflictCount: number;
}

/** Returns the signed-in user's queue. */
export function useScanQueue(): ScanQueue {
  return deviceQueues.getQueue(useCurrentUser().id);
}

/** Counts the records of `sessionId`, or of all sessions. It updates while focused. */
export function useQueueCounts(sessionId?: string): QueueCounts {
  const queue = useScanQueue();
  const countRecords = useShallow((allRecords: readonly QueuedScan[]) => {
    const records = allRecords.filter((record) => !sessionId || record.sessionId === sessionId);
    const conflictCount = records.filter(isConflicted).length;
    return { queuedCount: records.length - conflictCount, conflictCount };
  });
  return useFocusedSnapshot(queue.state.subscribe, () => countRecords(queue.getRecords()));
}

/** Returns the pending or conflicted record of `scanId`. */
export function useQueuedScan(scanId: string | undefined): QueuedScan | undefined {
  return useStore(useScanQueue().state, ({ records }) =>
    records.find(({ scan }) => scan.id === scanId),
  );
}

/** True if some or all of the stored queue could not be read. */
export function useHasUnreadableScans(): boolean {
  return useStore(
    useScanQueue().state,
    (state) => state.loadStatus === 'failed' || state.unreadableKeys.length > 0,
  );
}
