import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';

type Subscribe = (onChange: () => void) => () => void;

const skipSubscription: Subscribe = () => () => undefined;

/**
 * `useSyncExternalStore` that subscribes only while the screen is focused, so that the screens
 * below the Scanner do not render for each scan.
 */
export function useFocusedSnapshot<Snapshot>(
  subscribe: Subscribe,
  getSnapshot: () => Snapshot,
): Snapshot {
  return useSyncExternalStore(useIsFocused() ? subscribe : skipSubscription, getSnapshot);
}
