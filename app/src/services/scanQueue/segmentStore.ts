import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import type { KeyValueStorage } from './queueDependencies';
import { queuedScanSchema, type QueuedScan } from './queuedScan';

const FORMAT_VERSION = 1;
const QUEUE_KEY_PREFIX = 'scanQueue/';
const ARCHIVE_KEY_PREFIX = 'scanQueueArchive/';

/**
 * Bounds the size of a write. One key per scan would not: on iOS, AsyncStorage keeps all values
 * of up to 1,024 characters in a single manifest file, which it rewrites on every change.
 */
export const SEGMENT_CAPACITY = 50;

const segmentSchema = z.object({
  version: z.literal(FORMAT_VERSION),
  records: z.array(queuedScanSchema),
});

export interface QueueState {
  loadStatus: 'loading' | 'loaded' | 'failed';
  /** Oldest first. A change appears here only after it has been written. */
  records: readonly QueuedScan[];
  /** Segments that could not be read. They are never overwritten. */
  unreadableKeys: readonly string[];
}

/** Returns the replacement of `record`, `record` itself to keep it, or null to remove it. */
export type RecordTransform = (record: QueuedScan) => QueuedScan | null;

export async function listQueueOwnerIds(storage: KeyValueStorage): Promise<string[]> {
  const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(QUEUE_KEY_PREFIX));
  return [...new Set(keys.map((key) => key.slice(QUEUE_KEY_PREFIX.length, key.lastIndexOf('/'))))];
}

/** One user's stored records. Operations run one at a time, and reject if the storage fails. */
export class SegmentStore {
  readonly state = createStore<QueueState>(() => ({
    loadStatus: 'loading',
    records: [],
    unreadableKeys: [],
  }));

  private readonly storage: KeyValueStorage;
  private readonly keyPrefix: string;
  private readonly segments = new Map<string, QueuedScan[]>();
  private tailIndex = 0;
  private lastOperation: Promise<unknown> = Promise.resolve();

  constructor(storage: KeyValueStorage, userId: string) {
    this.storage = storage;
    this.keyPrefix = `${QUEUE_KEY_PREFIX}${userId}/`;
  }

  /** Resolves once the records are loaded and all earlier operations have finished. */
  loadRecords(): Promise<void> {
    return this.runExclusively(async () => undefined);
  }

  appendRecord(record: QueuedScan): Promise<void> {
    return this.runExclusively(() => this.writeToTail(record));
  }

  /** Applies `transform` to each record in `scanIds`. Without any, appends `fallback` if given. */
  updateRecords(
    scanIds: readonly string[],
    transform: RecordTransform,
    fallback?: QueuedScan,
  ): Promise<void> {
    const idSet = new Set(scanIds);
    const isSelected = (record: QueuedScan): boolean => idSet.has(record.scan.id);

    return this.runExclusively(async () => {
      const affectedSegments = [...this.segments].filter(([, records]) => records.some(isSelected));
      if (affectedSegments.length === 0) return fallback && this.writeToTail(fallback);
      try {
        for (const [key, records] of affectedSegments) {
          const updatedRecords = records.flatMap((record) =>
            isSelected(record) ? (transform(record) ?? []) : record,
          );
          await this.writeSegment(key, updatedRecords);
        }
      } finally {
        this.publishRecords();
      }
    });
  }

  /** Moves the unreadable segments, unchanged, to keys that are no longer loaded or reported. */
  archiveUnreadableSegments(archiveId: string): Promise<void> {
    return this.runExclusively(async () => {
      for (const key of this.state.getState().unreadableKeys) {
        const value = await this.storage.getItem(key);
        if (value === null) continue;
        await this.storage.setItem(`${ARCHIVE_KEY_PREFIX}${archiveId}/${key}`, value);
        await this.storage.removeItem(key);
      }
      this.state.setState({ unreadableKeys: [] });
    });
  }

  private runExclusively(operation: () => Promise<void>): Promise<void> {
    const result = this.lastOperation.then(async () => {
      if (this.state.getState().loadStatus !== 'loaded') await this.readSegments();
      await operation();
    });
    this.lastOperation = result.catch(() => undefined);
    return result;
  }

  private async readSegments(): Promise<void> {
    const allKeys = await this.storage.getAllKeys().catch((error: unknown) => {
      this.state.setState({ loadStatus: 'failed' });
      throw error;
    });
    const parseIndex = (key: string): number => Number(key.slice(this.keyPrefix.length)) || 0;
    const keys = allKeys
      .filter((key) => key.startsWith(this.keyPrefix))
      .sort((first, second) => parseIndex(first) - parseIndex(second));

    const unreadableKeys: string[] = [];
    for (const key of keys) {
      try {
        const value = await this.storage.getItem(key);
        this.segments.set(key, segmentSchema.parse(JSON.parse(value ?? '')).records);
      } catch {
        unreadableKeys.push(key);
      }
    }
    this.tailIndex = Math.max(0, ...keys.map(parseIndex)) + 1;
    this.publishRecords();
    this.state.setState({ loadStatus: 'loaded', unreadableKeys });
  }

  private async writeToTail(record: QueuedScan): Promise<void> {
    const getTail = (): QueuedScan[] => this.segments.get(this.keyPrefix + this.tailIndex) ?? [];
    if (getTail().length >= SEGMENT_CAPACITY) this.tailIndex += 1;
    await this.writeSegment(this.keyPrefix + this.tailIndex, [...getTail(), record]);
    this.publishRecords();
  }

  private async writeSegment(key: string, records: QueuedScan[]): Promise<void> {
    if (records.length === 0) {
      await this.storage.removeItem(key);
      this.segments.delete(key);
    } else {
      await this.storage.setItem(key, JSON.stringify({ version: FORMAT_VERSION, records }));
      this.segments.set(key, records);
    }
  }

  private publishRecords(): void {
    this.state.setState({ records: [...this.segments.values()].flat() });
  }
}
