import type { InMemoryApi } from '@reagentry/dev/stand-ins/app/inMemoryApi';
import { noopCrashLogger } from '@reagentry/dev/stand-ins/app/noopCrashLogger';
import type { User } from '@reagentry/domain';
import { act, renderAsync, waitFor } from '@testing-library/react-native';
import { createApp } from '../App';
import type { AppDependencies } from '../src/config/appDependencies';
import { navigationRef } from '../src/navigation/RootNavigator';
import type { TokenStore } from '../src/services/tokenStore';

interface RenderOptions extends Partial<AppDependencies> {
  api: InMemoryApi;
  /** The user whose credentials are stored at launch. Omit it to start signed out. */
  user?: User;
  /** The route to open after launch, as the arguments of `navigate`. */
  route?: [name: string, params?: object];
}

export function createMemoryTokenStore(initialValue: string | null = null): TokenStore {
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

/** Renders the whole app against `api`, and returns the dependencies that it runs on. */
export async function renderApp({ api, user, route, ...overrides }: RenderOptions) {
  const dependencies: AppDependencies = {
    apiClient: api,
    tokenStore: createMemoryTokenStore(user && JSON.stringify(api.issueCredentials(user))),
    crashLogger: noopCrashLogger,
    PdfView: () => null,
    openSettings: jest.fn(async () => undefined),
    ...overrides,
  };
  const App = createApp(dependencies);
  await renderAsync(<App />);
  await waitFor(() => expect(navigationRef.isReady()).toBe(true));
  if (route) await act(async () => navigationRef.navigate(...route));
  return dependencies;
}

export function getCurrentRoute() {
  return navigationRef.getCurrentRoute();
}
