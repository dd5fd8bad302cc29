import { useQuery } from '@tanstack/react-query';
import { refreshCurrentUser } from '../services/auth';
import { CURRENT_USER_QUERY_KEY } from '../services/queryClient';

/** Refreshes the user at start, on focus, on reconnect and when `['users']` is invalidated. */
export function useCurrentUserRefresh(): void {
  useQuery({
    queryKey: CURRENT_USER_QUERY_KEY,
    queryFn: () => refreshCurrentUser().then(() => null),
    notifyOnChangeProps: [],
  });
}
