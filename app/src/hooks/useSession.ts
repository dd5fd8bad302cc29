import { sessionSchema, type Session } from '@reagentry/domain';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { fetchApi } from '../services/api';

/** Returns the session as the server has it, without this phone's queued scans. */
export function useSession(sessionId: string): UseQueryResult<Session> {
  return useQuery({
    queryKey: ['sessions', sessionId],
    queryFn: ({ signal }) => fetchApi({ path: `/sessions/${sessionId}`, signal }, sessionSchema),
  });
}
