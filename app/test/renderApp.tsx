import type { InMemoryApi } from '@reagentry/dev/stand-ins/app/inMemoryApi';
import type { User } from '@reagentry/domain';
import { act, renderAsync, waitFor } from '@testing-library/react-native';
import { createApp } from '../App';
import type { AppDependencies } from '../src/config/appDependencies';
import { navigationRef } from '../src/navigation/RootNavigator';
import { createTestDependencies } from './testDependencies';

interface RenderOptions extends Partial<AppDependencies> {
  api: InMemoryApi;
  /** The user whose credentials are stored at launch. Omit it to start signed out. */
  user?: User;
  /** The route to open after launch, as the arguments of `navigate`. */
  route?: [name: string, params?: object];
}

/** Renders the whole app against `api`, and returns the dependencies that it runs on. */
export async function renderApp({ api, user, route, ...overrides }: RenderOptions) {
  const dependencies = { ...createTestDependencies(api, user), ...overrides };
  const App = createApp(dependencies);
  await renderAsync(<App />);
  await waitFor(() => expect(navigationRef.isReady()).toBe(true));
  if (route) await act(async () => navigationRef.navigate(...route));
  return dependencies;
}

export function getCurrentRoute() {
  return navigationRef.getCurrentRoute();
}
