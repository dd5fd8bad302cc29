import { useMutation, useQuery } from '@tanstack/react-query';
import { deviceQueues } from '../services/scanQueue/deviceQueues';
import { showErrorNotice } from '../stores/noticeStore';
import { useIsAdmin } from './useCurrentUser';
import { useScanQueue } from './useScanQueue';

interface QueueTakeover {
  /** The number of scans that deleted users left on this phone. Always 0 for a member. */
  orphanedCount: number;
  isTakingOver: boolean;
  takeOverScans: () => void;
}

async function countOrphanedScans(): Promise<number> {
  const queues = await deviceQueues.findOrphanedQueues();
  return queues.reduce((count, queue) => count + queue.getRecords().length, 0);
}

export function useQueueTakeover(): QueueTakeover {
  const queue = useScanQueue();
  const isAdmin = useIsAdmin();
  const { data, refetch } = useQuery({
    queryKey: ['users', 'orphanedScanCount'],
    queryFn: countOrphanedScans,
    enabled: isAdmin,
  });
  const takeover = useMutation({
    mutationFn: async () => {
      for (const source of await deviceQueues.findOrphanedQueues())
        await queue.takeOverQueue(source);
    },
    onError: showErrorNotice,
    onSettled: () => refetch(),
  });

  return {
    orphanedCount: isAdmin ? (data ?? 0) : 0,
    isTakingOver: takeover.isPending,
    takeOverScans: takeover.mutate,
  };
}
