import { focusManager } from '@tanstack/react-query';
import { createTestDependencies } from '../../test/testDependencies';
import { createTestOrganization } from '../../test/testOrganization';
import { setAppDependencies } from '../config/appDependencies';
import { signOut } from './auth';
import { getCredentials, restoreCredentials, saveCredentials } from './authState';
import { HEALTH_POLL_INTERVAL_MS, startConnectivityMonitor } from './connectivityMonitor';
import { enqueueRevocation, startTokenRevocation } from './tokenRevocation';

let api;
let admin;
let tokenStore;
let accessToken;
let stopMonitor;
let stopRevocation;

async function launchApp() {
  await restoreCredentials();
  stopMonitor = startConnectivityMonitor();
  stopRevocation = startTokenRevocation();
  await jest.advanceTimersByTimeAsync(0);
}

function quitApp() {
  stopMonitor();
  stopRevocation();
}

async function signOutAndSettle() {
  await signOut();
  await jest.advanceTimersByTimeAsync(0);
}

async function restoreConnection() {
  api.isReachable = true;
  await jest.advanceTimersByTimeAsync(HEALTH_POLL_INTERVAL_MS);
}

beforeEach(async () => {
  jest.useFakeTimers();
  const organization = createTestOrganization();
  ({ api, admin } = organization);
  const dependencies = createTestDependencies(api, organization.member);
  setAppDependencies(dependencies);
  await launchApp();
  tokenStore = dependencies.tokenStore;
  accessToken = getCredentials().accessToken;
});

afterEach(() => {
  quitApp();
  jest.useRealTimers();
});

describe('the token of an offline sign-out', () => {
  beforeEach(async () => {
    api.isReachable = false;
    await signOutAndSettle();
  });

  it('is revoked on reconnecting', async () => {
    await restoreConnection();

    expect(api.isTokenValid(accessToken)).toBe(false);
  });

  it('is revoked at the next launch', async () => {
    quitApp();
    api.isReachable = true;

    await launchApp();

    expect(api.isTokenValid(accessToken)).toBe(false);
  });

  it('does not sign the user in at the next launch', async () => {
    quitApp();

    await launchApp();

    expect(getCredentials()).toBeNull();
  });

  it('is deleted from the device once revoked', async () => {
    await restoreConnection();

    expect(await tokenStore.readValue('pendingRevocations')).toBeNull();
  });

  it('is deleted from the device if it expired meanwhile', async () => {
    api.revokeAllTokens();

    await restoreConnection();

    expect(await tokenStore.readValue('pendingRevocations')).toBeNull();
  });

  it("is revoked without the next user's token", async () => {
    const adminCredentials = api.issueCredentials(admin);
    await saveCredentials(adminCredentials);

    await restoreConnection();

    expect(api.isTokenValid(accessToken)).toBe(false);
    expect(api.isTokenValid(adminCredentials.accessToken)).toBe(true);
  });

  it('does not sign the next user out when it is answered with a 401', async () => {
    api.revokeAllTokens();
    const adminCredentials = api.issueCredentials(admin);
    await saveCredentials(adminCredentials);

    await restoreConnection();

    expect(getCredentials()).toEqual(adminCredentials);
  });
});

describe('a revocation', () => {
  it('is retried in the foreground after a server error', async () => {
    const body = { code: 'internal', message: 'Something went wrong.' };
    jest.spyOn(api, 'sendRequest').mockResolvedValueOnce({ kind: 'response', status: 500, body });
    await signOutAndSettle();
    expect(api.isTokenValid(accessToken)).toBe(true);

    focusManager.setFocused(true);
    await jest.advanceTimersByTimeAsync(0);

    expect(api.isTokenValid(accessToken)).toBe(false);
  });

  it('is sent even if it cannot be stored', async () => {
    jest.spyOn(tokenStore, 'writeValue').mockRejectedValue(new Error('Storage is full'));

    await signOutAndSettle();

    expect(api.isTokenValid(accessToken)).toBe(false);
  });

  it('is not overwritten by a concurrent one', async () => {
    const tokens = [accessToken, api.issueCredentials(admin).accessToken];

    await Promise.all(tokens.map(enqueueRevocation));

    expect(JSON.parse(await tokenStore.readValue('pendingRevocations'))).toEqual(tokens);
  });
});
