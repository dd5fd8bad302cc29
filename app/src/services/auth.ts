import {
  loginResponseSchema,
  userSchema,
  type ForgotPasswordInput,
  type LoginInput,
} from '@reagentry/domain';
import { fetchApi, ignoredBodySchema, requestApi } from './api';
import { clearCredentials, getCredentials, saveCredentials } from './authState';
import { assignCacheOwner } from './queryClient';
import { enqueueRevocation, revokePendingTokens } from './tokenRevocation';

export async function signIn(input: LoginInput): Promise<void> {
  const credentials = await fetchApi(
    { method: 'POST', path: '/auth/login', body: input },
    loginResponseSchema,
  );
  await assignCacheOwner(credentials.user.id);
  await saveCredentials(credentials);
}

/** Signs out on the device at once. The server revokes the token when it is next reachable. */
export async function signOut(): Promise<void> {
  const credentials = getCredentials();
  if (credentials) await enqueueRevocation(credentials.accessToken);
  await clearCredentials();
  void revokePendingTokens();
}

export async function requestPasswordReset(input: ForgotPasswordInput): Promise<void> {
  await fetchApi({ method: 'POST', path: '/auth/forgot', body: input }, ignoredBodySchema);
}

/** Fetches the signed-in user, whose name, email or role an admin may have changed. */
export async function refreshCurrentUser(): Promise<void> {
  const credentials = getCredentials();
  if (!credentials) return;
  const result = await requestApi({ path: '/auth/me' }, userSchema);
  if (result.kind !== 'success' || getCredentials() !== credentials) return;
  if (JSON.stringify(result.data) !== JSON.stringify(credentials.user)) {
    await saveCredentials({ ...credentials, user: result.data });
  }
}
