import { HttpError } from '@reagentry/dev/stand-ins/app/inMemoryApi';
import type { MailJob } from '@reagentry/domain';
import { screen, userEvent } from '@testing-library/react-native';
import { renderApp } from '../../test/renderApp';
import { createTestOrganization } from '../../test/testOrganization';
import { pressButton } from '../../test/userActions';

/** Opens Export for a session. Its job reports `jobState`, which a test may change. */
async function openSessionExport(jobState: Partial<MailJob> = {}) {
  const { api, member, shelf, startSession } = createTestOrganization();
  api.stubRoute('GET /exports/:id', () => ({ ...api.tables.exports[0], ...jobState }));
  await renderApp({ api, user: member, route: ['Export', { sessionId: startSession(shelf).id }] });
  return api;
}

describe('Export', () => {
  it('asks for a scope before sending', async () => {
    const { api, member } = createTestOrganization();
    await renderApp({ api, user: member, route: ['Export'] });

    await pressButton('Send');

    expect(await screen.findByText('Choose what to export.')).toBeOnTheScreen();
  });

  it('checks the recipient', async () => {
    await openSessionExport();
    await userEvent.paste(await screen.findByLabelText('Recipient email'), 'safety@');

    await pressButton('Send');

    expect(await screen.findByText(/^Enter an email address/)).toBeOnTheScreen();
  });

  it('says "Report sent" only once the job is sent, even on another screen', async () => {
    const jobState: Partial<MailJob> = { status: 'queued' };
    await openSessionExport(jobState);
    await pressButton('Send');
    await screen.findByText('Sending the report…');
    await pressButton('Back');
    expect(screen.queryByText('Report sent')).toBeNull();

    jobState.status = 'sent';

    expect(await screen.findByText('Report sent')).toBeOnTheScreen();
  });

  it('shows the cause while the job is being retried', async () => {
    await openSessionExport({ status: 'queued', error: 'The mail server could not be reached.' });

    await pressButton('Send');

    expect(await screen.findByText(/not sent yet.*could not be reached/)).toBeOnTheScreen();
  });

  it('says "Narrow the scope" past the row limit', async () => {
    const api = await openSessionExport();
    api.stubRoute('POST /exports', () => {
      throw new HttpError('scope_too_large');
    });

    await pressButton('Send');

    expect(await screen.findByText('Narrow the scope')).toBeOnTheScreen();
  });
});
