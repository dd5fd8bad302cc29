import { screen } from '@testing-library/react-native';
import { getCurrentRoute, renderApp } from '../../test/renderApp';
import { createTestOrganization } from '../../test/testOrganization';
import { pressButton } from '../../test/userActions';

/** Opens a container on Shelf A from that shelf's open session. */
async function renderContainerDetail() {
  const { api, member, shelf, addContainer, startSession } = createTestOrganization();
  const containerId = addContainer(shelf, 'ORG-AB12CD34').id;
  const sessionId = startSession(shelf).id;
  api.stubRoute('GET /containers/:id/history', () => ({ items: [], nextCursor: null }));
  await renderApp({ api, user: member, route: ['ContainerDetail', { containerId, sessionId }] });
  await screen.findByText('Nothing has been recorded yet.');
  return { api, member, containerId, sessionId };
}

describe('Container Detail', () => {
  it('opens Labels for a reprint of this container', async () => {
    const { containerId } = await renderContainerDetail();
    await pressButton('Reprint label');
    expect(getCurrentRoute()).toMatchObject({ name: 'Labels', params: { containerId } });
  });

  it('offers a session at the destination if its own was completed', async () => {
    const { api, member, sessionId } = await renderContainerDetail();
    api.callAs(member, `POST /sessions/${sessionId}/complete`);

    for (const name of ['Move', 'Main Campus', 'Chemistry', 'Room 102', 'Choose this room']) {
      await pressButton(name);
    }

    expect(await screen.findByText('Count it into Room 102?')).toBeOnTheScreen();
  });

  it('says that Dispose needs a connection', async () => {
    const { api } = await renderContainerDetail();
    api.isReachable = false;
    await pressButton('Dispose');
    await pressButton('Dispose of container');
    expect(await screen.findByText('Needs connection')).toBeOnTheScreen();
  });
});
