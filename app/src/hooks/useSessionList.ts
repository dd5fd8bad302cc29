import { useIsFocused } from '@react-navigation/native';
import { sessionSchema, type Session, type SessionQuery } from '@reagentry/domain';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { rosterStore } from '../services/roster/rosterCache';
import { usePagedList, type PagedQuery } from './usePagedList';

/** Refetches whenever the screen regains focus, and not while another screen covers it. */
export function useSessionList(query: SessionQuery): PagedQuery<Session> {
  return usePagedList({
    queryKey: ['sessions'],
    path: '/sessions',
    query,
    itemSchema: sessionSchema,
    enabled: useIsFocused(),
  });
}

/** Returns the open sessions that this phone can show and count without a connection. */
export function useStoredSessions(): Session[] {
  return useStore(
    rosterStore,
    useShallow((rosters) =>
      Object.values(rosters).flatMap((roster) =>
        roster?.session.status === 'open' ? [roster.session] : [],
      ),
    ),
  );
}
