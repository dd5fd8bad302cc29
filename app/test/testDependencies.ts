import type { InMemoryApi } from '@reagentry/dev/stand-ins/app/inMemoryApi';
import { noopCrashLogger } from '@reagentry/dev/stand-ins/app/noopCrashLogger';
import type { User } from '@reagentry/domain';
import type { AppDependencies } from '../src/config/appDependencies';
import type { TokenStore } from '../src/services/tokenStore';

function createMemoryTokenStore(initialValue: string | null = null): TokenStore {
  let storedValue = initialValue;
  return {
    readValue: async () => storedValue,
    writeValue: async (value) => {
      storedValue = value;
    },
    deleteValue: async () => {
      storedValue = null;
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
