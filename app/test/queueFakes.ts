import { randomUUID } from 'node:crypto';
import { setImmediate } from 'node:timers/promises';
import { ScanQueueRegistry } from '../src/services/scanQueue/scanQueueRegistry';

/** Resolves once every promise chain that waits on no timer or I/O has finished. */
export function flushPromises() {
  return setImmediate();
}

export class MemoryStorage {
  readonly values = new Map<string, string>();
  isFull = false;

  getAllKeys = async () => [...this.values.keys()];
  getItem = async (key: string) => this.values.get(key) ?? null;
  removeItem = async (key: string) => void this.values.delete(key);
  setItem = async (key: string, value: string) => {
    if (this.isFull) throw new Error('The storage is full');
    this.values.set(key, value);
  };
}

export class ManualClock {
  private time = Date.now();
  private readonly timers = new Set<{ dueTime: number; callback: () => void }>();

  getTime() {
    return this.time;
  }

  startTimer(callback: () => void, delayMs: number) {
    const timer = { dueTime: this.time + delayMs, callback };
    this.timers.add(timer);
    return () => this.timers.delete(timer);
  }

  advanceTime(durationMs: number) {
    this.time += durationMs;
    for (const timer of [...this.timers]) {
      if (timer.dueTime <= this.time && this.timers.delete(timer)) timer.callback();
    }
  }
}

/** Creates the queues of one app launch. */
export function createRegistry({ storage, clock, transport }) {
  return new ScanQueueRegistry({ storage, clock, transport, generateId: randomUUID });
}
