import { LIMITS } from '@reagentry/domain';
import { ApiError } from '../apiResult';
import type { Clock } from './queueDependencies';
import { isPending, type QueuedScan } from './queuedScan';
import type { ScanDelivery } from './scanDelivery';
import type { SegmentStore } from './segmentStore';

export const INITIAL_BACKOFF_MS = 1000;
export const MAX_BACKOFF_MS = 30_000;
/** After this many server errors for a batch of one scan, that scan is listed as a conflict. */
export const MAX_SERVER_ERRORS_PER_SCAN = 5;
/** Statuses that say nothing about the content of the batch. */
const TRANSIENT_STATUSES = [401, 408, 429];

/** Each session is scheduled separately, so that one that keeps failing blocks no other. */
interface SessionSchedule {
  sessionId: string;
  batchSize: number;
  failureCount: number;
  serverErrorCount: number;
  lastAttemptNumber: number;
  lastError: unknown;
  /** Set while the session is backing off. */
  cancelBackoff: (() => void) | null;
}

interface SyncWorkerOptions {
  store: SegmentStore;
  delivery: ScanDelivery;
  clock: Clock;
  canSend: () => boolean;
}

/** Delivers pending records one request at a time, in order within each session. */
export class SyncWorker {
  private readonly options: SyncWorkerOptions;
  private readonly schedules = new Map<string, SessionSchedule>();
  private activeRun: Promise<void> | null = null;
  private attemptCount = 0;

  constructor(options: SyncWorkerOptions) {
    this.options = options;
  }

  /** Resolves when every pending record is delivered or has to wait. It never rejects. */
  runUntilIdle(): Promise<void> {
    this.activeRun ??= this.deliverDueBatches();
    return this.activeRun;
  }

  cancelBackoffs(): void {
    for (const schedule of this.schedules.values()) {
      schedule.cancelBackoff?.();
      schedule.cancelBackoff = null;
    }
  }

  getLastError(sessionId: string): unknown {
    return this.schedules.get(sessionId)?.lastError;
  }

  private async deliverDueBatches(): Promise<void> {
    // A failed load is reported through `loadStatus`, and leaves no records to deliver.
    await this.options.store.loadRecords().catch(() => undefined);
    for (let due = this.findDueSchedule(); due; due = this.findDueSchedule()) {
      await this.deliverBatch(due);
    }
    this.activeRun = null;
  }

  private getPendingRecords(): QueuedScan[] {
    return this.options.store.state.getState().records.filter(isPending);
  }

  /** Of the sessions that can be sent now, returns the one attempted least recently. */
  private findDueSchedule(): SessionSchedule | undefined {
    if (!this.options.canSend()) return undefined;
    const sessionIds = new Set(this.getPendingRecords().map((record) => record.sessionId));
    return [...sessionIds]
      .map((sessionId) => this.getSchedule(sessionId))
      .filter((schedule) => schedule.cancelBackoff === null)
      .sort((first, second) => first.lastAttemptNumber - second.lastAttemptNumber)[0];
  }

  private getSchedule(sessionId: string): SessionSchedule {
    const schedule = this.schedules.get(sessionId) ?? {
      sessionId,
      batchSize: LIMITS.scansPerSync,
      failureCount: 0,
      serverErrorCount: 0,
      lastAttemptNumber: 0,
      lastError: null,
      cancelBackoff: null,
    };
    this.schedules.set(sessionId, schedule);
    return schedule;
  }

  /** Returns one undo, or the scans before the next undo: a rescan must not overtake an undo. */
  private selectBatch({ sessionId, batchSize }: SessionSchedule): QueuedScan[] {
    const records = this.getPendingRecords()
      .filter((record) => record.sessionId === sessionId)
      .slice(0, batchSize);
    const undoIndex = records.findIndex((record) => record.isUndone);
    return undoIndex === -1 ? records : records.slice(0, Math.max(undoIndex, 1));
  }

  private async deliverBatch(schedule: SessionSchedule): Promise<void> {
    const { delivery } = this.options;
    const batch = this.selectBatch(schedule);
    this.attemptCount += 1;
    schedule.lastAttemptNumber = this.attemptCount;
    try {
      if (batch[0]?.isUndone) await delivery.deliverUndo(batch[0]);
      else await delivery.deliverScans(schedule.sessionId, batch);
      schedule.batchSize = Math.min(2 * schedule.batchSize, LIMITS.scansPerSync);
      schedule.failureCount = 0;
      schedule.serverErrorCount = 0;
      schedule.lastError = null;
    } catch (error) {
      schedule.lastError = error;
      await this.handleFailure(schedule, batch, error).catch(() => this.startBackoff(schedule));
    }
  }

  /** Halves a refused batch until the scan at fault is alone, then lists it as a conflict. */
  private async handleFailure(
    schedule: SessionSchedule,
    batch: QueuedScan[],
    error: unknown,
  ): Promise<void> {
    const failure = error instanceof ApiError ? error.failure : null;
    if (failure?.kind !== 'rejected' || TRANSIENT_STATUSES.includes(failure.status)) {
      // On a weak signal, a smaller request may finish before the timeout.
      schedule.batchSize = Math.ceil(schedule.batchSize / 2);
      return this.startBackoff(schedule);
    }

    const isSessionMissing = failure.status === 404;
    if (batch.length > 1 && !isSessionMissing) {
      schedule.batchSize = Math.ceil(batch.length / 2);
      return;
    }
    if (failure.status >= 500) {
      schedule.serverErrorCount += 1;
      if (schedule.serverErrorCount < MAX_SERVER_ERRORS_PER_SCAN)
        return this.startBackoff(schedule);
    }
    await this.options.delivery.markAsRefused(schedule.sessionId, batch, failure.error.message);
    schedule.serverErrorCount = 0;
  }

  private startBackoff(schedule: SessionSchedule): void {
    const delayMs = Math.min(INITIAL_BACKOFF_MS * 2 ** schedule.failureCount, MAX_BACKOFF_MS);
    schedule.failureCount += 1;
    // While offline or signed out no timer is needed: reconnecting and signing in both resume.
    if (!this.options.canSend()) return;
    schedule.cancelBackoff = this.options.clock.startTimer(() => {
      schedule.cancelBackoff = null;
      void this.runUntilIdle();
    }, delayMs);
  }
}
