import type { FetchQueryOptions } from '@tanstack/react-query';
import { queryClient } from '../queryClient';
import { loadStoredRoster, refreshRoster } from './rosterCache';
import { listStoredSessionIds } from './rosterStorage';

/** The query schedules refreshes and holds their error. The data is in `rosterStore`. */
export function getRosterQueryOptions(sessionId: string): FetchQueryOptions<null> {
  return {
    queryKey: ['sessions', sessionId, 'roster'],
    queryFn: ({ signal }) => refreshRoster(sessionId, signal).then(() => null),
  };
}

/** Updates every stored roster, which also removes those of sessions completed since. */
export async function refreshStoredRosters(): Promise<void> {
  const sessionIds = await listStoredSessionIds().catch(() => []);
  // All are loaded first, so that none waits for another's request to time out.
  await Promise.all(sessionIds.map(loadStoredRoster));
  for (const sessionId of sessionIds) {
    await queryClient.prefetchQuery(getRosterQueryOptions(sessionId));
  }
}
