import { createPageSchema, type Page } from '@reagentry/domain';
import {
  keepPreviousData,
  useInfiniteQuery,
  type InfiniteData,
  type QueryKey,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import type { z } from 'zod';
import { fetchApi } from '../services/api';
import type { QueryParameters } from '../services/apiClient';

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

export type PagedQuery<Item> = UseInfiniteQueryResult<InfiniteData<Page<Item>>>;

/** Reads a `{items, nextCursor}` endpoint page by page, as the `query` of a `PagedList`. */
export function usePagedList<Item>(options: PagedListOptions<Item>): PagedQuery<Item> {
  const { queryKey, path, query, itemSchema, enabled = true, keepPreviousItems } = options;
  return useInfiniteQuery({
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
}
