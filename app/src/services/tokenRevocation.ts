import { focusManager } from '@tanstack/react-query';
import { z } from 'zod';
import { getAppDependencies } from '../config/appDependencies';
import { ignoredBodySchema, requestApi } from './api';
import { subscribeToOnlineState } from './connectivity';

const tokenListSchema = z.array(z.string());

let lastUpdate: Promise<unknown> = Promise.resolve();

async function readPendingTokens(): Promise<string[]> {
  try {
    const value = await getAppDependencies().tokenStore.readValue('pendingRevocations');
    return value === null ? [] : tokenListSchema.parse(JSON.parse(value));
  } catch {
    // The value cannot be decrypted or parsed. The next sign-out replaces it.
    return [];
  }
}

/** Updates run one at a time, so that none overwrites the result of another. */
function updatePendingTokens(transform: (tokens: string[]) => string[]): Promise<void> {
  const { tokenStore } = getAppDependencies();
  const update = lastUpdate.then(async () => {
    const tokens = transform(await readPendingTokens());
    if (tokens.length === 0) await tokenStore.deleteValue('pendingRevocations');
    else await tokenStore.writeValue('pendingRevocations', JSON.stringify(tokens));
  });
  lastUpdate = update.catch(() => undefined);
  return update;
}

/** Asks the server to revoke `accessToken`, which stays pending unless it is invalid afterwards. */
async function revokeToken(accessToken: string): Promise<void> {
  const result = await requestApi(
    { method: 'POST', path: '/auth/logout' },
    ignoredBodySchema,
    accessToken,
  );
  const wasAlreadyInvalid = result.kind === 'rejected' && result.status === 401;
  if (result.kind !== 'success' && !wasAlreadyInvalid) return;
  try {
    await updatePendingTokens((tokens) => tokens.filter((token) => token !== accessToken));
  } catch {
    // The token stays pending, and the 401 of the next attempt removes it.
  }
}

/** Stores `accessToken` for `revokePendingTokens`. Never rejects. */
export async function enqueueRevocation(accessToken: string): Promise<void> {
  try {
    await updatePendingTokens((tokens) => [...tokens, accessToken]);
  } catch {
    // A failed write must not prevent signing out. Without it there is only this one attempt.
    void revokeToken(accessToken);
  }
}

export async function revokePendingTokens(): Promise<void> {
  await Promise.all((await readPendingTokens()).map(revokeToken));
}

/** Revokes now, on reconnecting and on returning to the foreground. Returns the stop function. */
export function startTokenRevocation(): () => void {
  const unsubscribeFromOnlineState = subscribeToOnlineState((isOnline) => {
    if (isOnline) void revokePendingTokens();
  });
  const unsubscribeFromFocus = focusManager.subscribe((isFocused) => {
    if (isFocused) void revokePendingTokens();
  });
  void revokePendingTokens();

  return () => {
    unsubscribeFromOnlineState();
    unsubscribeFromFocus();
  };
}
