import { HttpError } from '@reagentry/dev/stand-ins/app/inMemoryApi';
import {
  act,
  fireEventAsync,
  screen,
  waitForElementToBeRemoved,
} from '@testing-library/react-native';
import { getCurrentRoute, renderApp } from '../../test/renderApp';
import { createTestOrganization } from '../../test/testOrganization';
import { pressButton } from '../../test/userActions';
import { deviceQueues } from '../services/scanQueue/deviceQueues';

const FOUND = 'ORG-AAAAAAAA';
const NOT_SEEN = 'ORG-BBBBBBBB';
const MOVED_IN = 'ORG-CCCCCCCC';
const NEW = 'ORG-DDDDDDDD';

/** Creates an open session in Room 101 with one container in each category. */
function createSession() {
  const organization = createTestOrganization();
  const { api, admin, member, room, otherRoom, addContainer, startSession } = organization;
  const foundContainer = addContainer(room, FOUND, 'Acetone');
  addContainer(room, NOT_SEEN, 'Methanol');
  addContainer(otherRoom, MOVED_IN, 'Toluene');
  const sessionId = startSession(room).id;
  api.callAs(admin, `POST /sessions/${sessionId}/items`, { serial: FOUND });
  api.callAs(admin, `POST /sessions/${sessionId}/items`, { serial: MOVED_IN });
  const product = { name: 'Xylene', manufacturer: 'Halvern Scientific' };
  api.callAs(member, 'POST /containers', { sessionId, serial: NEW, product });

  return {
    ...organization,
    sessionId,
    foundContainer,
    renderSession: async () => {
      await renderApp({ api, user: member, route: ['Session', { sessionId }] });
      await screen.findByRole('radio', { name: 'Counted 3' });
    },
    fetchSession: () => api.callAs(admin, `GET /sessions/${sessionId}`),
    completeOnServer: () => api.callAs(admin, `POST /sessions/${sessionId}/complete`),
    enqueueScan: (serial: string) =>
      act(() => deviceQueues.getQueue(member.id).enqueueScan({ sessionId, serial })),
  };
}

function getListedSerials() {
  return screen.queryAllByText(/^ORG-\w+$/).map((text) => text.props.children);
}

async function confirmCompletion() {
  await pressButton('Complete');
  await screen.findByText('You can reopen the session at any time.');
  await pressButton('Complete session');
}

describe('the session list', () => {
  it.each([
    ['Found 1', FOUND],
    ['Moved in 1', MOVED_IN],
    ['New 1', NEW],
    ['Not seen 1', NOT_SEEN],
  ])('filters by %s', async (name, expectedSerial) => {
    await createSession().renderSession();

    await fireEventAsync.press(screen.getByRole('radio', { name }));

    expect(getListedSerials()).toEqual([expectedSerial]);
  });

  it('shows who scanned a container and when', async () => {
    await createSession().renderSession();

    expect(screen.getByText(/^Test Counter · \w+ at \d/)).toBeOnTheScreen();
  });

  it('shows where a moved-in container came from', async () => {
    await createSession().renderSession();

    expect(screen.getByText('From Room 102')).toBeOnTheScreen();
  });

  it('marks a pending product', async () => {
    await createSession().renderSession();

    expect(screen.getByText('Pending approval')).toBeOnTheScreen();
  });

  it('opens Container Detail from a row', async () => {
    const { renderSession, foundContainer } = createSession();
    await renderSession();

    await pressButton(/Acetone/);

    expect(getCurrentRoute()).toMatchObject({
      name: 'ContainerDetail',
      params: { containerId: foundContainer.id },
    });
  });

  it('lists a container as not seen again after its scan is undone', async () => {
    await createSession().renderSession();

    await pressButton(`Undo scan of ${FOUND}`);
    await pressButton('Undo scan');

    expect(await screen.findByRole('radio', { name: 'Not seen 2' })).toBeOnTheScreen();
  });

  it('warns that undoing a new container removes it', async () => {
    await createSession().renderSession();

    await pressButton(`Undo scan of ${NEW}`);

    expect(screen.getByText(/removes the container from the inventory/)).toBeOnTheScreen();
  });

  it('needs a connection for a session that this phone has never loaded', async () => {
    const { api, member, sessionId } = createSession();
    api.isReachable = false;

    await renderApp({ api, user: member, route: ['Session', { sessionId }] });

    expect(await screen.findByText('Needs connection')).toBeOnTheScreen();
  });
});

describe('Complete', () => {
  it('disables scanning and offers Reopen', async () => {
    await createSession().renderSession();

    await confirmCompletion();

    expect(await screen.findByRole('button', { name: 'Reopen' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Scan' })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Manual Entry' })).toBeDisabled();
  });

  it('includes the scans that were queued offline', async () => {
    const { api, renderSession, enqueueScan, fetchSession } = createSession();
    await renderSession();
    api.isReachable = false;
    await enqueueScan(NOT_SEEN);
    await screen.findByText('You are offline');
    api.isReachable = true;
    await waitForElementToBeRemoved(() => screen.getByText('You are offline'));

    await confirmCompletion();

    await screen.findByRole('button', { name: 'Reopen' });
    expect(fetchSession().tally).toMatchObject({ found: 2, notSeen: 0 });
  });

  it('leaves the session open if the queue cannot be sent', async () => {
    const { api, renderSession, enqueueScan, fetchSession } = createSession();
    api.stubRoute('POST /sessions/:id/sync', () => Promise.reject(new HttpError('internal')));
    await renderSession();
    await enqueueScan(NOT_SEEN);

    await confirmCompletion();

    expect(await screen.findByText('Something went wrong on the server.')).toBeOnTheScreen();
    expect(fetchSession().status).toBe('open');
  });

  it('says that a conflicted scan is not counted', async () => {
    const { renderSession, enqueueScan } = createSession();
    await renderSession();
    await enqueueScan('ORG-ZZZZZZZZ');

    await pressButton('Complete');

    expect(await screen.findByText('1 scan needs attention and is not counted.')).toBeOnTheScreen();
  });
});

describe('Reopen', () => {
  it('is not offered on an open session', async () => {
    await createSession().renderSession();

    expect(screen.queryByRole('button', { name: 'Reopen' })).toBeNull();
  });

  it('enables scanning again', async () => {
    const { renderSession, completeOnServer } = createSession();
    completeOnServer();
    await renderSession();

    await pressButton('Reopen');

    expect(await screen.findByRole('button', { name: 'Scan', disabled: false })).toBeOnTheScreen();
  });

  it('switches to the session that is already open at the location', async () => {
    const { renderSession, completeOnServer, startSession, room } = createSession();
    completeOnServer();
    const openSession = startSession(room);
    await renderSession();

    await pressButton('Reopen');

    await screen.findByText(/Another session is already open here/);
    expect(getCurrentRoute().params).toEqual({ sessionId: openSession.id });
  });
});

describe('the session menu', () => {
  it('shows who completed the session, with its tally', async () => {
    const { renderSession, completeOnServer } = createSession();
    completeOnServer();
    await renderSession();

    await pressButton('More actions');
    await pressButton(/History/);

    expect(await screen.findByText('Completed by Test Admin')).toBeOnTheScreen();
    expect(screen.getByText('1 found · 1 moved in 1 new · 1 not seen')).toBeOnTheScreen();
  });

  it.each(['Export', 'Labels'])('opens %s for this session', async (name) => {
    const { renderSession, sessionId } = createSession();
    await renderSession();

    await pressButton('More actions');
    await pressButton(new RegExp(`^${name}`));

    expect(getCurrentRoute()).toMatchObject({ name, params: { sessionId } });
  });
});
