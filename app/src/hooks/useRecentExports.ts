import { createPageSchema, exportJobSchema, type ExportJob } from '@reagentry/domain';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { fetchApi } from '../services/api';
import { POLL_INTERVALS_MS } from './useMailJob';

const RECENT_EXPORT_COUNT = 10;

export function useRecentExports(): UseQueryResult<ExportJob[]> {
  return useQuery({
    queryKey: ['exports', 'recent'],
    queryFn: async ({ signal }) => {
      const { items } = await fetchApi(
        { path: '/exports', signal },
        createPageSchema(exportJobSchema),
      );
      return items.slice(0, RECENT_EXPORT_COUNT);
    },
    refetchInterval: ({ state }) =>
      state.data?.some(({ status }) => status === 'queued') && POLL_INTERVALS_MS.retrying,
  });
}
