import type { ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { usePalette } from '../theme';
import type { PullToRefresh } from './usePullToRefresh';

/** Returns the `refreshControl` element of a scroll view, in the colors of the active palette. */
export function useRefreshControl(
  pullToRefresh: PullToRefresh | undefined,
): ReactElement<RefreshControlProps> | undefined {
  const palette = usePalette();
  if (!pullToRefresh) return undefined;

  return (
    <RefreshControl
      refreshing={pullToRefresh.isRefreshing}
      onRefresh={pullToRefresh.refresh}
      tintColor={palette.primary.fill}
      colors={[palette.primary.fill]}
      progressBackgroundColor={palette.surface}
    />
  );
}
