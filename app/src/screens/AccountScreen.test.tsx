import AsyncStorage from '@react-native-async-storage/async-storage';
import { HttpError } from '@reagentry/dev/stand-ins/app/inMemoryApi';
import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { renderApp } from '../../test/renderApp';
import { createTestOrganization } from '../../test/testOrganization';
import { pressButton, submitSignIn } from '../../test/userActions';
import { getAuthHeaders } from '../services/api';
import { deviceQueues } from '../services/scanQueue/deviceQueues';

async function renderAccount() {
  const organization = createTestOrganization();
  organization.startSession(organization.room);
  const { tokenStore } = await renderApp({ api: organization.api, user: organization.member });
  await screen.findByText('Room 101');
  await fireEventAsync.press(screen.getByRole('button', { name: 'Account' }));
  return { ...organization, tokenStore };
}

async function confirmSignOut() {
  await pressButton('Sign out');
  await fireEventAsync.press(screen.getAllByRole('button', { name: 'Sign out' }).at(-1));
  await screen.findByRole('button', { name: 'Sign in' });
}

async function readStoredPreferences() {
  return JSON.parse(await AsyncStorage.getItem('preferences')).state;
}

describe('Account', () => {
  it('shows who is signed in', async () => {
    const { member } = await renderAccount();

    expect(screen.getByText(member.name)).toBeOnTheScreen();
    expect(screen.getByText(member.email)).toBeOnTheScreen();
  });

  it('stores the chosen theme', async () => {
    await renderAccount();

    await fireEventAsync.press(screen.getByRole('radio', { name: 'Dark' }));

    expect(await readStoredPreferences()).toMatchObject({ theme: 'dark' });
  });

  it.each([
    ['Sound', { isSoundEnabled: false }],
    ['Vibration', { isVibrationEnabled: false }],
  ])('stores that %s is turned off', async (name, expectedPreferences) => {
    await renderAccount();

    await fireEventAsync(screen.getByRole('switch', { name }), 'valueChange', false);

    expect(await readStoredPreferences()).toMatchObject(expectedPreferences);
  });
});

describe('signing out', () => {
  it('says how many scans are queued', async () => {
    const { api, member, room, startSession } = await renderAccount();
    const scan = { sessionId: startSession(room).id, serial: 'ORG-AB12CD34' };
    api.isReachable = false;
    await act(() => deviceQueues.getQueue(member.id).enqueueScan(scan));

    await pressButton('Sign out');

    expect(screen.getByText(/^1 scan is still queued/)).toBeOnTheScreen();
  });

  it('revokes the token on the server', async () => {
    const { api } = await renderAccount();
    const headers = getAuthHeaders();

    await confirmSignOut();

    expect(await api.sendRequest({ path: '/auth/me', headers })).toMatchObject({ status: 401 });
  });

  it('removes the stored credentials while offline', async () => {
    const { api, tokenStore } = await renderAccount();
    api.isReachable = false;

    await confirmSignOut();

    expect(await tokenStore.readValue('credentials')).toBeNull();
  });

  it("hides the previous user's cached sessions from the next user", async () => {
    const { api, admin } = await renderAccount();
    await confirmSignOut();
    api.stubRoute('GET /sessions/overview', () => Promise.reject(new HttpError('internal')));

    await submitSignIn(admin.email);

    expect(await screen.findByText('Could not load this')).toBeOnTheScreen();
    expect(screen.queryByText('Room 101')).toBeNull();
  });
});
