import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { deviceQueues } from '../services/scanQueue/deviceQueues';
import { isConflicted, type QueuedScan } from '../services/scanQueue/queuedScan';
import type { ScanQueue } from '../services/scanQueue/scanQueue';
import { useCurrentUser } from './useCurrentUser';

export interface QueueCounts {
  queuedCount: number;
  conflictCount: number;
}

/** Returns the signed-in user's queue. */
export function useScanQueue(): ScanQueue {
  return deviceQueues.getQueue(useCurrentUser().id);
}

/** Counts the records of `sessionId`, or of all sessions. */
export function useQueueCounts(sessionId?: string): QueueCounts {
  return useStore(
    useScanQueue().state,
    useShallow((state) => {
      const records = state.records.filter(
        (record) => !sessionId || record.sessionId === sessionId,
      );
      const conflictCount = records.filter(isConflicted).length;
      return { queuedCount: records.length - conflictCount, conflictCount };
    }),
  );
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
