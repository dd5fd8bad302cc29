import { act, screen, userEvent } from '@testing-library/react-native';
import { renderApp } from '../../test/renderApp';
import { createTestOrganization } from '../../test/testOrganization';
import { pressButton } from '../../test/userActions';
import { deviceQueues } from '../services/scanQueue/deviceQueues';

describe('Labels', () => {
  it('reprints one container on the first free label', async () => {
    const { api, member, shelf, addContainer } = createTestOrganization();
    const { id, createdAt } = addContainer(shelf, 'ORG-AB12CD34');
    const job = { id, createdAt, status: 'sent', error: null, labelCount: 1 };
    api.stubRoute('POST /labels', () => job);
    api.stubRoute('GET /labels/:id', () => job);
    await renderApp({ api, user: member, route: ['Labels', { containerId: id }] });
    await userEvent.paste(await screen.findByLabelText('First free label'), '7');

    await pressButton('Send');

    await screen.findByText('Labels sent');
    expect(api.requests.find(({ path }) => path === '/labels').body).toMatchObject({
      source: { kind: 'container', containerId: id },
      startPosition: 7,
    });
  });

  it.each([
    ['First free label', '22', 'Enter 21 or less.'],
    ['Number of sheets', '101', 'Enter 100 or less.'],
    ['Number of sheets', '0', 'Enter 1 or more.'],
  ])('refuses "%s" of %s', async (label, text, expectedMessage) => {
    const { api, member } = createTestOrganization();
    await renderApp({ api, user: member, route: ['Labels'] });
    await userEvent.press(await screen.findByRole('radio', { name: 'Avery L7160' }));
    await userEvent.paste(screen.getByLabelText(label), text);

    await pressButton('Send');

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  it("says that a session's only new container is still queued", async () => {
    const { api, member, shelf, startSession } = createTestOrganization();
    const sessionId = startSession(shelf).id;
    const product = { name: 'Acetone', size: '1 L', manufacturer: 'Norvale Chemical' };
    await renderApp({ api, user: member, route: ['Labels', { sessionId }] });
    await screen.findByText('No new containers');
    api.isReachable = false;

    await act(() =>
      deviceQueues.getQueue(member.id).enqueueScan({ sessionId, serial: 'ORG-AB12CD34', product }),
    );

    expect(await screen.findByText(/^1 scan/)).toBeOnTheScreen();
  });

  it('offers blank labels for a session with no new containers', async () => {
    const { api, member, shelf, startSession } = createTestOrganization();
    await renderApp({
      api,
      user: member,
      route: ['Labels', { sessionId: startSession(shelf).id }],
    });

    await pressButton('Print blank labels');

    expect(await screen.findByLabelText('Number of sheets')).toBeOnTheScreen();
  });
});
