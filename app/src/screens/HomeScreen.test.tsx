import AsyncStorage from '@react-native-async-storage/async-storage';
import { HttpError } from '@reagentry/dev/stand-ins/app/inMemoryApi';
import { screen, waitFor } from '@testing-library/react-native';
import { getCurrentRoute, renderApp } from '../../test/renderApp';
import { createTestOrganization } from '../../test/testOrganization';
import { pressButton } from '../../test/userActions';
import { navigationRef } from '../navigation/RootNavigator';
import { queryClient } from '../services/queryClient';
import { getRoster } from '../services/roster/rosterCache';

describe('Home', () => {
  it('counts only the open sessions', async () => {
    const { api, member, room, shelf, otherRoom, startSession } = createTestOrganization();
    startSession(room);
    startSession(shelf);
    api.callAs(member, `POST /sessions/${startSession(otherRoom).id}/complete`);

    await renderApp({ api, user: member });

    expect(await screen.findByText('2 open sessions')).toBeOnTheScreen();
  });

  it('opens a recent session', async () => {
    const { api, member, room, startSession } = createTestOrganization();
    const session = startSession(room);
    await renderApp({ api, user: member });

    await pressButton(/Room 101/);

    expect(getCurrentRoute()).toMatchObject({ name: 'Session', params: { sessionId: session.id } });
  });

  it('stores an open session, so that it can be opened for the first time offline', async () => {
    const { api, member, room, addContainer, startSession } = createTestOrganization();
    addContainer(room, 'ORG-AB12CD34');
    const session = startSession(room);
    await renderApp({ api, user: member });
    await waitFor(() => expect(getRoster(session.id)).toBeDefined());
    api.isReachable = false;

    await pressButton(/Room 101/);

    expect(await screen.findByRole('radio', { name: 'Not seen 1' })).toBeOnTheScreen();
  });

  it('loads the sessions on retry after a server error', async () => {
    const { api, member } = createTestOrganization();
    api.stubRoute('GET /sessions/overview', () => Promise.reject(new HttpError('internal')));
    await renderApp({ api, user: member });
    await screen.findByText('Something went wrong on the server.');
    api.stubRoute('GET /sessions/overview', () => ({ openCount: 0, recent: [] }));

    await pressButton('Try again');

    expect(await screen.findByText('No sessions yet')).toBeOnTheScreen();
  });

  it('shows the stored sessions and the offline banner after a restart with no connection', async () => {
    const { api, member, room, startSession } = createTestOrganization();
    startSession(room);
    const { tokenStore } = await renderApp({ api, user: member });
    await waitFor(async () =>
      expect(await AsyncStorage.getItem('cache/queries')).toContain('Room 101'),
    );
    await screen.unmountAsync();
    queryClient.clear();
    api.isReachable = false;

    await renderApp({ api, tokenStore });

    expect(await screen.findByText('You are offline')).toBeOnTheScreen();
    expect(await screen.findByText('Room 101')).toBeOnTheScreen();
  });
});

describe('the admin area', () => {
  it('opens from Home for an admin', async () => {
    const { api, admin } = createTestOrganization();
    await renderApp({ api, user: admin });

    await pressButton('Admin');

    expect(getCurrentRoute().name).toBe('Admin');
  });

  it('has no button and no routes for a member', async () => {
    const { api, member } = createTestOrganization();

    await renderApp({ api, user: member });

    expect(screen.queryByRole('button', { name: 'Admin' })).toBeNull();
    expect(
      navigationRef.getRootState().routeNames.filter((name) => name.includes('Admin')),
    ).toEqual([]);
  });

  it('appears for a member who was promoted after signing in', async () => {
    const { api, admin, member } = createTestOrganization();
    const storedUser = { ...member };
    api.callAs(admin, `PATCH /users/${member.id}`, { role: 'admin' });

    await renderApp({ api, user: storedUser });

    expect(await screen.findByRole('button', { name: 'Admin' })).toBeOnTheScreen();
  });
});
