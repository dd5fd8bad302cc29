import { useIsFocused } from '@react-navigation/native';
import type { Session, SessionOverview } from '@reagentry/domain';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { PERSISTED_QUERY_OPTIONS, queryClient } from '../services/queryClient';
import { getRoster } from '../services/roster/rosterCache';
import { getRosterQueryOptions } from '../services/roster/rosterQuery';
import { fetchSessionOverview } from '../services/sessions';

/** Stores the roster of each open session, so that it can be opened for the first time offline. */
async function prefetchOpenRosters(sessions: Session[], signal: AbortSignal): Promise<void> {
  for (const { id, status } of sessions) {
    if (signal.aborted) return;
    if (status === 'open' && !getRoster(id))
      await queryClient.prefetchQuery(getRosterQueryOptions(id));
  }
}

/** Refetches whenever the screen regains focus, and not while another screen covers it. */
export function useSessionOverview(): UseQueryResult<SessionOverview> {
  const overview = useQuery({
    ...PERSISTED_QUERY_OPTIONS,
    queryKey: ['sessions', 'overview'],
    queryFn: ({ signal }) => fetchSessionOverview(signal),
    enabled: useIsFocused(),
  });

  const { data, dataUpdatedAt } = overview;
  useEffect(() => {
    const controller = new AbortController();
    void prefetchOpenRosters(data?.recent ?? [], controller.signal);
    return () => controller.abort();
    // `dataUpdatedAt` retries a failed prefetch after a refetch that returned the same data.
  }, [data, dataUpdatedAt]);

  return overview;
}
