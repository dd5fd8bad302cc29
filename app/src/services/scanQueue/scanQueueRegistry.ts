import { userSchema } from '@reagentry/domain';
import { unwrapResult } from '../apiResult';
import type { QueueDependencies } from './queueDependencies';
import { ScanQueue } from './scanQueue';
import { listQueueOwnerIds } from './segmentStore';

const userStatusSchema = userSchema.pick({ active: true });

/**
 * Holds one `ScanQueue` per user for the life of the process. A second instance over the same
 * keys could overwrite new scans when a response from before a sign-out arrives.
 */
export class ScanQueueRegistry {
  private readonly dependencies: QueueDependencies;
  private readonly queues = new Map<string, ScanQueue>();

  constructor(dependencies: QueueDependencies) {
    this.dependencies = dependencies;
  }

  getQueue(userId: string): ScanQueue {
    const queue = this.queues.get(userId) ?? new ScanQueue(userId, this.dependencies);
    this.queues.set(userId, queue);
    return queue;
  }

  /** Returns the non-empty queues of users deleted from the signed-in admin's organization. */
  async findOrphanedQueues(): Promise<ScanQueue[]> {
    const { storage, transport } = this.dependencies;
    const orphanedQueues: ScanQueue[] = [];
    for (const ownerId of await listQueueOwnerIds(storage)) {
      if (ownerId === transport.getSignedInUserId()) continue;
      const result = await transport.sendRequest({ path: `/users/${ownerId}` }, userStatusSchema);
      const isInOtherOrganization = result.kind === 'rejected' && result.status === 404;
      if (isInOtherOrganization || unwrapResult(result).active) continue;

      const queue = this.getQueue(ownerId);
      if ((await queue.loadRecords()).length > 0) orphanedQueues.push(queue);
    }
    return orphanedQueues;
  }
}
