import { onlineManager } from '@tanstack/react-query';

// "Online" means that the server answers. The state lives in TanStack's `onlineManager`, so that
// queries refetch when it is restored.

export function isOnline(): boolean {
  return onlineManager.isOnline();
}

export function setOnline(online: boolean): void {
  onlineManager.setOnline(online);
}

/** Calls `listener` on every change, and returns the function that unsubscribes it. */
export function subscribeToOnlineState(listener: (online: boolean) => void): () => void {
  return onlineManager.subscribe(listener);
}
