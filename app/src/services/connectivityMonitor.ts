import { onlineManager } from '@tanstack/react-query';
import { addNetworkStateListener } from 'expo-network';
import { ignoredBodySchema, requestApi } from './api';
import { isOnline } from './connectivity';

export const HEALTH_POLL_INTERVAL_MS = 3000;
const HEALTH_TIMEOUT_MS = 5000;

/** Follows the device's network, and polls `/health` while offline. Returns the stop function. */
export function startConnectivityMonitor(): () => void {
  let pendingCheck: AbortController | null = null;

  // `requestApi` sets the online state from the result.
  async function checkHealth(): Promise<void> {
    pendingCheck?.abort();
    const check = new AbortController();
    pendingCheck = check;
    await requestApi(
      { path: '/health', timeoutMs: HEALTH_TIMEOUT_MS, signal: check.signal },
      ignoredBodySchema,
    );
    if (pendingCheck === check) pendingCheck = null;
  }

  onlineManager.setEventListener((setOnline) => {
    // `isInternetReachable` is not used: the server may be on a network without internet access.
    const subscription = addNetworkStateListener(({ isConnected }) => {
      if (isConnected) void checkHealth();
      else setOnline(false);
    });
    return () => subscription.remove();
  });

  const timer = setInterval(() => {
    if (!isOnline() && !pendingCheck) void checkHealth();
  }, HEALTH_POLL_INTERVAL_MS);

  return () => {
    clearInterval(timer);
    pendingCheck?.abort();
  };
}
