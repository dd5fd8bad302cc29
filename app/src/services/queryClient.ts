import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient } from '@tanstack/react-query';
import type {
  PersistedClient,
  PersistQueryClientOptions,
} from '@tanstack/react-query-persist-client';

declare module '@tanstack/react-query' {
  interface Register {
    /** Set `persist` only on a query of bounded size: Android stores about 2 MB under one key. */
    queryMeta: { persist?: boolean };
  }
}

/** AsyncStorage keys with this prefix are removed when another user signs in. */
export const CACHE_KEY_PREFIX = 'cache/';
const CACHE_OWNER_KEY = 'cacheOwnerId';

export const CURRENT_USER_QUERY_KEY = ['users', 'current'];

export const queryClient = new QueryClient({
  defaultOptions: {
    // `networkMode: 'always'` makes an offline request fail, where the default would pause it.
    queries: { networkMode: 'always', refetchOnReconnect: true, retry: false },
    mutations: { networkMode: 'always' },
  },
});

/** Spread into the options of a bounded query to keep its data across restarts. */
export const PERSISTED_QUERY_OPTIONS = { meta: { persist: true }, gcTime: Infinity } as const;

/** Stores a query whose last refetch failed with its data only, as errors do not survive JSON. */
function serializeClient(client: PersistedClient): string {
  const queries = client.clientState.queries.map((query) => ({
    ...query,
    state: { ...query.state, status: 'success', error: null, fetchFailureReason: null },
  }));
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
}

const persister = createAsyncStoragePersister({
  storage: AsyncStorage,
  key: `${CACHE_KEY_PREFIX}queries`,
  serialize: serializeClient,
});

export function getPersistOptions(userId: string): Omit<PersistQueryClientOptions, 'queryClient'> {
  return {
    persister,
    buster: userId,
    maxAge: Infinity,
    dehydrateOptions: {
      shouldDehydrateQuery: (query) =>
        query.meta?.persist === true && query.state.data !== undefined,
    },
    hydrateOptions: { defaultOptions: { queries: { gcTime: Infinity } } },
  };
}

/** Makes `userId` the owner of the cached server data, removing any that another user left. */
export async function assignCacheOwner(userId: string): Promise<void> {
  if ((await AsyncStorage.getItem(CACHE_OWNER_KEY)) === userId) return;
  queryClient.clear();
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove([
    CACHE_OWNER_KEY,
    ...keys.filter((key) => key.startsWith(CACHE_KEY_PREFIX)),
  ]);
  await AsyncStorage.setItem(CACHE_OWNER_KEY, userId);
}
