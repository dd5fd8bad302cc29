import { createPageSchema } from '@reagentry/domain';
import { keepPreviousData, useInfiniteQuery, type QueryKey } from '@tanstack/react-query';
import { useMemo } from 'react';
import type { z } from 'zod';
import { fetchApi } from '../services/api';
import type { QueryParameters } from '../services/apiClient';
import { usePullToRefresh, type PullToRefresh } from './usePullToRefresh';

export interface PagedListOptions<Item> {
  /** The key prefix to invalidate by, such as `['sessions']`. `path` and `query` are appended. */
  queryKey: QueryKey;
  path: string;
  query?: QueryParameters;
  itemSchema: z.ZodType<Item>;
  enabled?: boolean;
  /** Keeps the previous items on screen while a changed `query` loads, as suits a search. */
  keepPreviousItems?: boolean;
}

export interface PagedList<Item> extends PullToRefresh {
  items: Item[];
  /** True until the first page has loaded or failed. */
  isLoading: boolean;
  /** The failure of the last request. `items` keeps what had loaded before it. */
  error: Error | null;
  hasMore: boolean;
  isLoadingMore: boolean;
  loadMore: () => void;
}

/** Reads a `{items, nextCursor}` endpoint page by page. */
export function usePagedList<Item>(options: PagedListOptions<Item>): PagedList<Item> {
  const { queryKey, path, query, itemSchema, enabled = true, keepPreviousItems } = options;
  const result = useInfiniteQuery({
    queryKey: [...queryKey, 'pages', path, query],
    queryFn: ({ pageParam, signal }) =>
      fetchApi(
        { path, query: { ...query, cursor: pageParam }, signal },
        createPageSchema(itemSchema),
      ),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor ?? undefined,
    placeholderData: keepPreviousItems ? keepPreviousData : undefined,
    enabled,
  });
  const pages = result.data?.pages;
  const items = useMemo(() => pages?.flatMap((page) => page.items) ?? [], [pages]);
  const pullToRefresh = usePullToRefresh(result.refetch);

  return {
    ...pullToRefresh,
    items,
    isLoading: enabled && result.isPending,
    error: result.error,
    hasMore: result.hasNextPage,
    isLoadingMore: result.isFetchingNextPage,
    loadMore: () => {
      if (result.hasNextPage && !result.isFetching) void result.fetchNextPage();
    },
  };
}
