import { queryClient } from './queryClient';

/** Invalidates every query whose key starts with one of `resources`, and awaits the refetches. */
export function invalidateResources(...resources: string[]): Promise<void> {
  return queryClient.invalidateQueries({
    predicate: ({ queryKey }) => resources.some((resource) => resource === queryKey[0]),
  });
}
