import { loginResponseSchema, type LoginResponse } from '@reagentry/domain';
import { createStore } from 'zustand/vanilla';
import { getAppDependencies } from '../config/appDependencies';

export type Credentials = LoginResponse;

export interface AuthState {
  credentials: Credentials | null;
  /** The email of the last user, if their sign-in ended with a 401 rather than a sign-out. */
  expiredEmail: string | null;
}

export const authStore = createStore<AuthState>(() => ({ credentials: null, expiredEmail: null }));

export function getCredentials(): Credentials | null {
  return authStore.getState().credentials;
}

/** Loads the stored credentials without a request, so the app starts signed in while offline. */
export async function restoreCredentials(): Promise<void> {
  authStore.setState({ credentials: await readStoredCredentials(), expiredEmail: null });
}

async function readStoredCredentials(): Promise<Credentials | null> {
  try {
    const value = await getAppDependencies().tokenStore.readValue('credentials');
    return value === null ? null : loginResponseSchema.parse(JSON.parse(value));
  } catch {
    // The value cannot be decrypted or parsed. Signing in again replaces it.
    return null;
  }
}

export async function saveCredentials(credentials: Credentials): Promise<void> {
  await getAppDependencies().tokenStore.writeValue('credentials', JSON.stringify(credentials));
  authStore.setState({ credentials, expiredEmail: null });
}

export async function clearCredentials(): Promise<void> {
  await getAppDependencies().tokenStore.deleteValue('credentials');
  authStore.setState({ credentials: null, expiredEmail: null });
}

/** Signs out after a 401, unless `accessToken` has already been replaced by a newer sign-in. */
export async function expireAccessToken(accessToken: string): Promise<void> {
  const credentials = getCredentials();
  if (credentials?.accessToken !== accessToken) return;
  authStore.setState({ credentials: null, expiredEmail: credentials.user.email });
  // If the deletion fails, the token is rejected again at the next launch.
  await getAppDependencies()
    .tokenStore.deleteValue('credentials')
    .catch(() => undefined);
}
