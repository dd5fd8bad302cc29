import type { z } from 'zod';
import type { ApiRequest } from '../apiClient';
import type { ApiResult } from '../apiResult';

/** The part of AsyncStorage that the queue uses. Writing one key must be atomic. */
export interface KeyValueStorage {
  getAllKeys(): Promise<readonly string[]>;
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface Clock {
  /** Milliseconds since the epoch. */
  getTime(): number;
  /** Returns the function that cancels the timer. */
  startTimer(callback: () => void, delayMs: number): () => void;
}

export type SendRequest = <Data>(
  request: ApiRequest,
  schema: z.ZodType<Data>,
) => Promise<ApiResult<Data>>;

export interface QueueTransport {
  isOnline(): boolean;
  getSignedInUserId(): string | null;
  /** Must read the signed-in user's token synchronously. */
  sendRequest: SendRequest;
}

export interface QueueDependencies {
  storage: KeyValueStorage;
  transport: QueueTransport;
  clock: Clock;
  generateId(): string;
}
