import { SmtpInbox } from '@reagentry/dev/testing/smtp-inbox';
import { expect, it, onTestFinished, vi } from 'vitest';
import { createSmtpMailer } from './smtp-mailer';

// Makes the inbox on loopback count as a remote host.
vi.mock('../config/is-loopback-host', () => ({ isLoopbackHost: () => false }));

it.each(['', '?ignoreTLS=true', '?requireTLS=false'])(
  'sends nothing to a remote host that lacks STARTTLS, with the URL query "%s"',
  async (query) => {
    const inbox = await new SmtpInbox().start();
    onTestFinished(() => inbox.stop());
    const mailer = createSmtpMailer(inbox.url + query, 'sender@reagentry.test');

    const delivery = mailer.send({ to: 'recipient@reagentry.test', subject: 'Test', text: 'Test' });

    await expect(delivery).rejects.toMatchObject({ cause: { code: 'ETLS' } });
    expect(inbox.messages).toEqual([]);
  },
);
