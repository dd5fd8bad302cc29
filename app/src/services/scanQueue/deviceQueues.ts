import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { systemClock } from '../../utils/systemClock';
import { requestApi } from '../api';
import { getCredentials } from '../authState';
import { isOnline, subscribeToOnlineState } from '../connectivity';
import { invalidateResources } from '../invalidateResources';
import { applyQueueEvent } from '../roster/rosterCache';
import type { ScanQueue } from './scanQueue';
import { ScanQueueRegistry } from './scanQueueRegistry';

/** Continuous counting refetches the lists behind the Scanner at most once per interval. */
const INVALIDATION_INTERVAL_MS = 1000;

/** The queues of this device, on its storage, API client and clock. */
export const deviceQueues = new ScanQueueRegistry({
  storage: AsyncStorage,
  transport: {
    isOnline,
    getSignedInUserId: () => getCredentials()?.user.id ?? null,
    sendRequest: requestApi,
  },
  clock: systemClock,
  generateId: randomUUID,
});

/** Syncs `queue` now and on every reconnect, and returns the function that stops doing so. */
export function startQueueSync(queue: ScanQueue): () => void {
  let cancelInvalidation: (() => void) | null = null;

  const unsubscribeFromEvents = queue.subscribeToEvents((event) => {
    applyQueueEvent(event);
    cancelInvalidation ??= systemClock.startTimer(() => {
      cancelInvalidation = null;
      void invalidateResources('sessions', 'containers');
    }, INVALIDATION_INTERVAL_MS);
  });
  const unsubscribeFromOnlineState = subscribeToOnlineState((online) => {
    if (online) void queue.resumeSync();
  });
  void queue.resumeSync();

  return () => {
    queue.pauseSync();
    unsubscribeFromEvents();
    unsubscribeFromOnlineState();
    cancelInvalidation?.();
  };
}
