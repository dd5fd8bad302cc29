import { useIsFocused } from '@react-navigation/native';
import type { Session, Tally } from '@reagentry/domain';
import { useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';
import { queryClient } from '../services/queryClient';
import { getRoster, rosterStore } from '../services/roster/rosterCache';
import { getRosterQueryOptions } from '../services/roster/rosterQuery';
import { getRosterView, type RosterViewEntry } from '../services/roster/rosterView';
import { undoEntry } from '../services/roster/undoEntry';
import { useFocusedSnapshot } from './useFocusedSnapshot';
import { useScanQueue } from './useScanQueue';

const POLL_INTERVAL_MS = 2000;
const NO_ENTRIES: RosterViewEntry[] = [];
const EMPTY_TALLY: Tally = { counted: 0, found: 0, movedIn: 0, new: 0, notSeen: 0 };

export interface SessionRoster {
  session: Session | null;
  /** In no particular order. */
  entries: RosterViewEntry[];
  tally: Tally;
  isLoading: boolean;
  /** The failure of the last refresh. `session` may still hold stored data. */
  error: Error | null;
  /** Resolves after a request that started no earlier than the call. */
  refresh: () => Promise<void>;
  /** Throws on failure. */
  undoEntry: (entry: RosterViewEntry) => Promise<void>;
  /** Resolves once this session has no unsent scans, or throws the reason why it has. */
  flushQueue: () => Promise<void>;
}

/** Returns a session with this phone's queued scans applied. It updates while focused. */
export function useSessionRoster(sessionId: string): SessionRoster {
  const queue = useScanQueue();
  const isFocused = useIsFocused();
  const queryOptions = getRosterQueryOptions(sessionId);
  const { error, refetch } = useQuery({
    ...queryOptions,
    // Without a roster, polling would replace the error state with the loading state each time.
    refetchInterval: () => (getRoster(sessionId) ? POLL_INTERVAL_MS : false),
    subscribed: isFocused,
  });

  const subscribe = useCallback(
    (onChange: () => void) => {
      const subscriptions = [rosterStore, queue.state].map((store) => store.subscribe(onChange));
      return () => subscriptions.forEach((unsubscribe) => unsubscribe());
    },
    [queue],
  );
  const view = useFocusedSnapshot(subscribe, () => {
    const roster = getRoster(sessionId);
    return roster && getRosterView(roster, queue.getRecords());
  });

  return {
    session: view?.session ?? null,
    entries: view?.entries ?? NO_ENTRIES,
    tally: view?.tally ?? EMPTY_TALLY,
    isLoading: !view && !error,
    error,
    refresh: async () => {
      await queryClient.cancelQueries({ queryKey: queryOptions.queryKey });
      await refetch();
    },
    undoEntry: (entry) => undoEntry(queue, sessionId, entry),
    flushQueue: () => queue.flushSession(sessionId),
  };
}
