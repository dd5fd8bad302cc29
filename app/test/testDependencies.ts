import type { InMemoryApi } from '@reagentry/dev/stand-ins/app/inMemoryApi';
import { noopCrashLogger } from '@reagentry/dev/stand-ins/app/noopCrashLogger';
import type { User } from '@reagentry/domain';
import type { AppDependencies } from '../src/config/appDependencies';
import type { TokenStore, TokenStoreKey } from '../src/services/tokenStore';

function createMemoryTokenStore(credentialsJson?: string): TokenStore {
  const values = new Map<TokenStoreKey, string | undefined>([['credentials', credentialsJson]]);
  return {
    readValue: async (key) => values.get(key) ?? null,
    writeValue: async (key, value) => {
      values.set(key, value);
    },
    deleteValue: async (key) => {
      values.delete(key);
    },
  };
}

/** Returns stand-ins for every dependency, with credentials stored for `user` if given. */
export function createTestDependencies(api: InMemoryApi, user?: User): AppDependencies {
  return {
    apiClient: api,
    tokenStore: createMemoryTokenStore(user && JSON.stringify(api.issueCredentials(user))),
    crashLogger: noopCrashLogger,
    PdfView: () => null,
    openSettings: jest.fn(async () => undefined),
  };
}
