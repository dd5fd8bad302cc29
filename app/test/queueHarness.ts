import { randomUUID } from 'node:crypto';
import type { ScanQueueRegistry } from '../src/services/scanQueue/scanQueueRegistry';
import { createRegistry, flushPromises, ManualClock, MemoryStorage } from './queueFakes';

export const OWNER_ID = 'owner';
export const SESSION_ID = randomUUID();

export function buildSerial(index: number) {
  return `ORG-${String(index).padStart(8, '0')}`;
}

export function buildRejection(status: number, code = 'refused') {
  return { kind: 'rejected', status, error: { code, message: `Refused with ${status}` } };
}

/** A queue on in-memory storage, and a minimal server that counts every serial. Starts offline. */
export class QueueHarness {
  readonly storage = new MemoryStorage();
  readonly clock = new ManualClock();
  readonly requests = [];
  /** The server's session items: the id of the counting scan by serial. */
  readonly countedScanIds = new Map<string, string>();
  registry: ScanQueueRegistry;
  signedInUserId: string | null = OWNER_ID;
  isOnline = false;
  /** Replace it to delay, lose or refuse requests. `applyRequest` runs the server. */
  handleRequest = async (request) => this.applyRequest(request);

  private readonly resultsByScanId = new Map();

  constructor() {
    this.restartApp();
  }

  get queue() {
    return this.registry.getQueue(OWNER_ID);
  }

  restartApp() {
    if (this.registry) this.queue.pauseSync();
    const transport = {
      isOnline: () => this.isOnline,
      getSignedInUserId: () => this.signedInUserId,
      sendRequest: (request) => {
        this.requests.push({ ...request, userId: this.signedInUserId });
        return this.handleRequest(request);
      },
    };
    this.registry = createRegistry({ storage: this.storage, clock: this.clock, transport });
    void this.queue.resumeSync();
  }

  enqueueSerial(index: number, sessionId = SESSION_ID) {
    return this.queue.enqueueScan({ sessionId, serial: buildSerial(index) });
  }

  async enqueueSerials(count: number) {
    for (let index = 0; index < count; index++) await this.enqueueSerial(index);
  }

  async goOnline() {
    this.isOnline = true;
    void this.queue.resumeSync();
    await flushPromises();
  }

  async advanceTime(durationMs: number) {
    this.clock.advanceTime(durationMs);
    await flushPromises();
  }

  applyRequest({ method, path, query, body }) {
    if (method === 'POST') {
      return { kind: 'success', data: { results: body.scans.map((scan) => this.applyScan(scan)) } };
    }
    const serial = path.split('/').at(-1);
    if (this.countedScanIds.get(serial) !== query.scanId) return buildRejection(404, 'not_found');
    this.countedScanIds.delete(serial);
    return { kind: 'success' };
  }

  private applyScan({ id, serial }) {
    if (!this.resultsByScanId.has(id)) {
      const outcome = this.countedScanIds.has(serial) ? 'already_counted' : 'counted';
      if (outcome === 'counted') this.countedScanIds.set(serial, id);
      this.resultsByScanId.set(id, { id, outcome, containerId: serial });
    }
    return this.resultsByScanId.get(id);
  }
}
