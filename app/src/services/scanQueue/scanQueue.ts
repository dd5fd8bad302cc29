import { scanSchema, type Scan } from '@reagentry/domain';
import type { StoreApi } from 'zustand/vanilla';
import { ApiError } from '../apiResult';
import type { QueueDependencies, SendRequest } from './queueDependencies';
import { isPending, queuedScanSchema, type ProductPreview, type QueuedScan } from './queuedScan';
import { ScanDelivery, type QueueEvent } from './scanDelivery';
import { SegmentStore, type QueueState } from './segmentStore';
import { SyncWorker } from './syncWorker';

export interface ScanInput extends Omit<Scan, 'id' | 'scannedAt'> {
  sessionId: string;
  preview?: ProductPreview;
}

/**
 * One user's durable queue of scans. A method that changes it resolves once the change is stored,
 * and rejects if it could not be. Obtain instances from `ScanQueueRegistry`.
 */
export class ScanQueue {
  readonly state: StoreApi<QueueState>;

  private readonly dependencies: QueueDependencies;
  private readonly store: SegmentStore;
  private readonly delivery: ScanDelivery;
  private readonly worker: SyncWorker;
  private isSyncEnabled = false;

  constructor(userId: string, dependencies: QueueDependencies) {
    const { storage, transport, clock } = dependencies;
    const isOwnerSignedIn = (): boolean => transport.getSignedInUserId() === userId;
    // Checked in the same tick in which the transport reads the token, as the user can change
    // during any `await` between selecting a batch and sending it.
    const sendAsOwner: SendRequest = async (request, schema) =>
      isOwnerSignedIn() ? transport.sendRequest(request, schema) : { kind: 'aborted' };

    this.dependencies = dependencies;
    this.store = new SegmentStore(storage, userId);
    this.state = this.store.state;
    this.delivery = new ScanDelivery(this.store, clock, sendAsOwner);
    this.worker = new SyncWorker({
      store: this.store,
      delivery: this.delivery,
      clock,
      canSend: () => this.isSyncEnabled && isOwnerSignedIn() && transport.isOnline(),
    });
  }

  /** Sends now, without waiting for a back-off. Call it on sign-in and on reconnecting. */
  resumeSync(): Promise<void> {
    this.isSyncEnabled = true;
    this.worker.cancelBackoffs();
    return this.worker.runUntilIdle();
  }

  pauseSync(): void {
    this.isSyncEnabled = false;
    this.worker.cancelBackoffs();
  }

  subscribeToEvents(listener: (event: QueueEvent) => void): () => void {
    return this.delivery.subscribeToEvents(listener);
  }

  getRecords(): readonly QueuedScan[] {
    return this.state.getState().records;
  }

  async loadRecords(): Promise<readonly QueuedScan[]> {
    await this.store.loadRecords();
    return this.getRecords();
  }

  async enqueueScan({ sessionId, preview, ...fields }: ScanInput): Promise<QueuedScan> {
    const { clock, generateId } = this.dependencies;
    // Validated before the write, as one invalid record would make its segment unreadable.
    const record = queuedScanSchema.parse({
      sessionId,
      scan: { ...fields, id: generateId(), scannedAt: new Date(clock.getTime()).toISOString() },
      preview,
      wasSent: false,
      isUndone: false,
      conflict: null,
    });
    await this.store.appendRecord(record);
    void this.worker.runUntilIdle();
    return record;
  }

  /** Undoes a scan in any state: unsent, in flight, unanswered, or answered and dequeued. */
  async undoScan(record: QueuedScan): Promise<void> {
    const undoFields = { wasSent: true, isUndone: true, conflict: null };
    await this.store.updateRecords(
      [record.scan.id],
      (current) => (this.delivery.mayBeApplied(current) ? { ...current, ...undoFields } : null),
      { ...record, ...undoFields },
    );
    void this.worker.runUntilIdle();
  }

  /** Queues conflicted scans again, optionally with other fields or for another session. */
  async retryConflicts(
    scanIds: readonly string[],
    { sessionId, ...fields }: Partial<Omit<ScanInput, 'preview'>> = {},
  ): Promise<void> {
    await this.store.updateRecords(scanIds, (record) => {
      if (isPending(record)) return record;
      const scan = scanSchema.parse({ ...record.scan, ...fields });
      return { ...record, sessionId: sessionId ?? record.sessionId, scan, conflict: null };
    });
    void this.worker.runUntilIdle();
  }

  discardConflicts(scanIds: readonly string[]): Promise<void> {
    return this.store.updateRecords(scanIds, (record) => (isPending(record) ? record : null));
  }

  /** Resolves once `sessionId` has no pending records, or throws the reason why some remain. */
  async flushSession(sessionId: string): Promise<void> {
    await this.store.loadRecords();
    await this.resumeSync();
    if (this.getRecords().some((record) => record.sessionId === sessionId && isPending(record))) {
      throw this.worker.getLastError(sessionId) ?? new ApiError({ kind: 'offline' });
    }
  }

  /** Moves every record of `source` here. It copies first, so an interruption loses nothing. */
  async takeOverQueue(source: ScanQueue): Promise<void> {
    const records = await source.loadRecords();
    for (const record of records) {
      await this.store.updateRecords([record.scan.id], (existing) => existing, record);
    }
    await source.store.updateRecords(
      records.map(({ scan }) => scan.id),
      () => null,
    );
    void this.worker.runUntilIdle();
  }

  archiveUnreadableData(): Promise<void> {
    return this.store.archiveUnreadableSegments(this.dependencies.generateId());
  }
}
