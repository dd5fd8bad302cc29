import { syncResponseSchema, type ScanResult } from '@reagentry/domain';
import { z } from 'zod';
import { ApiError, unwrapResult } from '../apiResult';
import type { Clock, SendRequest } from './queueDependencies';
import { toConflictResult, type QueuedScan } from './queuedScan';
import type { SegmentStore } from './segmentStore';

export type QueueEvent =
  | { type: 'answered'; sessionId: string; results: ScanResult[] }
  | { type: 'undone'; sessionId: string; containerId: string };

/** Sends records to the server and stores its answers. Methods throw on any failure. */
export class ScanDelivery {
  private readonly store: SegmentStore;
  private readonly clock: Clock;
  private readonly sendRequest: SendRequest;
  private readonly listeners = new Set<(event: QueueEvent) => void>();
  /** Scans that were sent although their `wasSent` flag could not be written. */
  private readonly unflaggedScanIds = new Set<string>();

  constructor(store: SegmentStore, clock: Clock, sendRequest: SendRequest) {
    this.store = store;
    this.clock = clock;
    this.sendRequest = sendRequest;
  }

  /** An event is emitted before its records change, so that no list misses a scan in between. */
  subscribeToEvents(listener: (event: QueueEvent) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  mayBeApplied(record: QueuedScan): boolean {
    return record.wasSent || this.unflaggedScanIds.has(record.scan.id);
  }

  async deliverScans(sessionId: string, batch: QueuedScan[]): Promise<void> {
    const records = await this.markAsSent(batch);
    if (records.length === 0) return;
    await this.storeResults(sessionId, await this.postScans(sessionId, records));
  }

  /** Resends the scan to learn whether it was applied, then reverts that scan and no other. */
  async deliverUndo(record: QueuedScan): Promise<void> {
    const { sessionId, scan } = record;
    const [result] = await this.postScans(sessionId, [record]);

    // An `already_counted` scan is reverted too, or it would count once the first scan is undone.
    if (result?.containerId && !toConflictResult(result)) {
      const { containerId } = result;
      const path = `/sessions/${sessionId}/items/${containerId}`;
      const response = await this.sendRequest(
        { method: 'DELETE', path, query: { scanId: scan.id } },
        z.unknown(),
      );
      const errorCode = response.kind === 'rejected' ? response.error.code : null;
      if (errorCode === 'session_completed') {
        return this.store.updateRecords([scan.id], (current) => ({
          ...current,
          conflict: { outcome: errorCode, product: result.entry?.productName },
        }));
      }
      // `not_found` means that the scan has already been undone.
      if (errorCode !== 'not_found') {
        unwrapResult(response);
        if (result.outcome === 'counted')
          this.emitEvent({ type: 'undone', sessionId, containerId });
      }
    }
    await this.store.updateRecords([scan.id], () => null);
  }

  /** Lists `batch` as `invalid` conflicts, for a request that the server refuses as a whole. */
  async markAsRefused(sessionId: string, batch: QueuedScan[], reason: string): Promise<void> {
    const conflict = { outcome: 'invalid', reason } as const;
    const scanIds = batch.map(({ scan }) => scan.id);
    const results = scanIds.map((id) => ({ id, ...conflict }));
    this.emitEvent({ type: 'answered', sessionId, results });
    await this.store.updateRecords(scanIds, (record) => ({ ...record, conflict }));
  }

  /** Returns the records of `batch` that an undo has not removed in the meantime. */
  private async markAsSent(batch: QueuedScan[]): Promise<QueuedScan[]> {
    const unsentIds = batch.filter((record) => !record.wasSent).map(({ scan }) => scan.id);
    unsentIds.forEach((id) => this.unflaggedScanIds.add(id));
    try {
      await this.store.updateRecords(unsentIds, (record) => ({ ...record, wasSent: true }));
      unsentIds.forEach((id) => this.unflaggedScanIds.delete(id));
    } catch {
      // The batch is sent regardless: on a full device, delivery is what frees storage.
    }
    const batchIds = new Set(batch.map(({ scan }) => scan.id));
    return this.store.state.getState().records.filter(({ scan }) => batchIds.has(scan.id));
  }

  private async postScans(sessionId: string, records: QueuedScan[]): Promise<ScanResult[]> {
    const scans = records.map((record) => record.scan);
    const sentAt = new Date(this.clock.getTime()).toISOString();
    const response = await this.sendRequest(
      { method: 'POST', path: `/sessions/${sessionId}/sync`, body: { sentAt, scans } },
      syncResponseSchema,
    );
    const sentIds = new Set(scans.map((scan) => scan.id));
    const results = unwrapResult(response).results.filter((result) => sentIds.has(result.id));
    if (results.length === 0) throw new ApiError({ kind: 'invalid_response', status: 200 });
    return results;
  }

  private async storeResults(sessionId: string, results: ScanResult[]): Promise<void> {
    this.emitEvent({ type: 'answered', sessionId, results });
    const conflicts = new Map(results.map((result) => [result.id, toConflictResult(result)]));
    await this.store.updateRecords([...conflicts.keys()], (record) => {
      const conflict = conflicts.get(record.scan.id);
      // Undone while in flight: an applied scan stays queued for `deliverUndo`.
      if (record.isUndone) return conflict ? null : record;
      return conflict ? { ...record, conflict, wasSent: false } : null;
    });
  }

  private emitEvent(event: QueueEvent): void {
    this.listeners.forEach((listener) => listener(event));
  }
}
