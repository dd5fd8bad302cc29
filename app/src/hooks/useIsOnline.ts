import { useSyncExternalStore } from 'react';
import { isOnline, subscribeToOnlineState } from '../services/connectivity';

/** False while the device has no network or the server does not answer. */
export function useIsOnline(): boolean {
  return useSyncExternalStore(subscribeToOnlineState, isOnline);
}
