import { setTimeout } from 'node:timers/promises';
import { expect } from '@playwright/test';
import type { ApiCaller } from '../../../dev/testing/api-caller';
import { ACETONE, buildScan, createSerial } from '../../../dev/testing/inventory-client';

const COUNTER_COUNT = 8;
const SCANS_PER_BATCH = 5;
const REQUEST_INTERVAL_MS = 10;

/** Builds a batch of scans that each create a container. */
export function buildScanBatch() {
  return Array.from({ length: SCANS_PER_BATCH }, () =>
    buildScan(createSerial(), { product: ACETONE }),
  );
}

/** Concurrent counters that alternate between `callers`, and resend a batch after a 503. */
export class CountingLoad {
  readonly acknowledgedScans = [];
  /** Each HTTP status received, and the message of each failed connection. */
  readonly outcomes = new Set<number | string>();
  private readonly counters: Promise<void>[];
  private isStopping = false;

  constructor(
    private readonly callers: ApiCaller[],
    private readonly sessionId: string,
  ) {
    this.counters = Array.from({ length: COUNTER_COUNT }, (_, index) =>
      this.runCounter(index).catch((error) => void this.outcomes.add(error.message)),
    );
  }

  async waitForMoreScans(scanCount: number) {
    const expectedCount = this.acknowledgedScans.length + scanCount;
    await expect.poll(() => this.acknowledgedScans.length).toBeGreaterThanOrEqual(expectedCount);
  }

  /** Resolves once each counter has delivered its current batch. */
  async stop() {
    this.isStopping = true;
    await Promise.all(this.counters);
  }

  private async runCounter(firstCallerIndex: number) {
    let scans = buildScanBatch();
    for (let index = firstCallerIndex; ; index++) {
      const caller = this.callers[index % this.callers.length];
      const body = { sentAt: new Date(), scans };
      const { status } = await caller.request('POST', `/sessions/${this.sessionId}/sync`, body);
      this.outcomes.add(status);
      if (status !== 503) {
        if (status < 300) this.acknowledgedScans.push(...scans);
        if (this.isStopping) return;
        scans = buildScanBatch();
      }
      await setTimeout(REQUEST_INTERVAL_MS);
    }
  }
}
