import { useState } from 'react';

export interface PullToRefresh {
  /** True only during `refresh`, so that background refetches show no spinner. */
  isRefreshing: boolean;
  refresh: () => void;
}

export function usePullToRefresh(refetch: () => Promise<unknown>): PullToRefresh {
  const [isRefreshing, setIsRefreshing] = useState(false);
  return {
    isRefreshing,
    refresh: () => {
      setIsRefreshing(true);
      void refetch().finally(() => setIsRefreshing(false));
    },
  };
}
