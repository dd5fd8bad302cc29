import { useQuery } from '@tanstack/react-query';
import { refreshCurrentUser } from '../services/auth';

/** Refreshes the user at start, on focus, on reconnect and when `['users']` is invalidated. */
export function useCurrentUserRefresh(): void {
  useQuery({
    queryKey: ['users', 'current'],
    queryFn: () => refreshCurrentUser().then(() => null),
    notifyOnChangeProps: [],
  });
}
