import { HttpError } from '@reagentry/dev/stand-ins/app/inMemoryApi';
import { addNetworkStateListener } from 'expo-network';
import { createTestDependencies } from '../../test/testDependencies';
import { createTestOrganization } from '../../test/testOrganization';
import { setAppDependencies } from '../config/appDependencies';
import { ignoredBodySchema, requestApi } from './api';
import { getCredentials, restoreCredentials, saveCredentials } from './authState';
import { isOnline } from './connectivity';
import { HEALTH_POLL_INTERVAL_MS, startConnectivityMonitor } from './connectivityMonitor';

async function setUpSignedIn() {
  const { api, member } = createTestOrganization();
  const dependencies = createTestDependencies(api, member);
  setAppDependencies(dependencies);
  await restoreCredentials();
  return { api, member, tokenStore: dependencies.tokenStore };
}

function requestSessions() {
  return requestApi({ path: '/sessions' }, ignoredBodySchema);
}

describe('a 401 response', () => {
  it('removes the credentials that it concerns', async () => {
    const { api, tokenStore } = await setUpSignedIn();
    api.revokeAllTokens();

    await requestSessions();

    expect(getCredentials()).toBeNull();
    expect(await tokenStore.readValue('credentials')).toBeNull();
  });

  it('leaves a newer sign-in in place', async () => {
    const { api, member } = await setUpSignedIn();
    const newCredentials = api.issueCredentials(member);
    api.stubRoute('GET /sessions', async () => {
      await saveCredentials(newCredentials);
      throw new HttpError('unauthorized');
    });

    await requestSessions();

    expect(getCredentials()).toEqual(newCredentials);
  });
});

describe('the online state', () => {
  let stopMonitor: () => void;

  function emitNetworkState(isConnected: boolean) {
    jest.mocked(addNetworkStateListener).mock.lastCall[0]({ isConnected });
    return jest.advanceTimersByTimeAsync(0);
  }

  beforeEach(() => {
    jest.useFakeTimers();
    stopMonitor = startConnectivityMonitor();
  });

  afterEach(() => {
    stopMonitor();
    jest.useRealTimers();
  });

  it('is offline when the server does not answer', async () => {
    const { api } = await setUpSignedIn();
    api.isReachable = false;

    await requestSessions();

    expect(isOnline()).toBe(false);
  });

  it('recovers by polling /health', async () => {
    const { api } = await setUpSignedIn();
    api.isReachable = false;
    await requestSessions();
    await jest.advanceTimersByTimeAsync(HEALTH_POLL_INTERVAL_MS);
    api.isReachable = true;

    await jest.advanceTimersByTimeAsync(HEALTH_POLL_INTERVAL_MS);

    expect(isOnline()).toBe(true);
  });

  it('is offline as soon as the device loses its network', async () => {
    await setUpSignedIn();

    await emitNetworkState(false);

    expect(isOnline()).toBe(false);
  });

  it('recovers without waiting for the poll when the network returns', async () => {
    await setUpSignedIn();
    await emitNetworkState(false);

    await emitNetworkState(true);

    expect(isOnline()).toBe(true);
  });

  it('stays offline on a network that does not reach the server', async () => {
    const { api } = await setUpSignedIn();
    api.isReachable = false;
    await emitNetworkState(false);

    await emitNetworkState(true);

    expect(isOnline()).toBe(false);
  });
});
