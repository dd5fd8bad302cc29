import { useIsFocused } from '@react-navigation/native';
import type { SessionOverview } from '@reagentry/domain';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { PERSISTED_QUERY_OPTIONS } from '../services/queryClient';
import { fetchSessionOverview } from '../services/sessions';

/** Refetches whenever the screen regains focus, and not while another screen covers it. */
export function useSessionOverview(): UseQueryResult<SessionOverview> {
  return useQuery({
    ...PERSISTED_QUERY_OPTIONS,
    queryKey: ['sessions', 'overview'],
    queryFn: ({ signal }) => fetchSessionOverview(signal),
    enabled: useIsFocused(),
  });
}
