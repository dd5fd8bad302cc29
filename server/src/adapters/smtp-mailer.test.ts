import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { generate } from 'selfsigned';
import { SMTPServer, type SMTPServerOptions } from 'smtp-server';
import { describe, expect, it, onTestFinished } from 'vitest';
import { createSmtpMailer } from './smtp-mailer';

/** Returns the `host:port` of a mail server that stops when the test ends. */
async function startMailServer(options: SMTPServerOptions) {
  const server = new SMTPServer({ authOptional: true, disableReverseLookup: true, ...options });
  // A client that rejects the certificate resets its connection.
  server.on('error', () => undefined);
  const listener = server.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  onTestFinished(() => new Promise<void>((resolve) => server.close(resolve)));
  return `127.0.0.1:${(listener.address() as AddressInfo).port}`;
}

function sendMessage(smtpUrl: string) {
  const message = { to: 'recipient@reagentry.test', subject: 'Subject', text: 'Text' };
  return createSmtpMailer(smtpUrl, 'sender@reagentry.test').send(message);
}

describe('the SMTP mailer', () => {
  it('reports an untrusted certificate', async () => {
    const { private: key, cert } = await generate();
    const host = await startMailServer({ secure: true, key, cert });

    await expect(sendMessage(`smtps://${host}`)).rejects.toThrow('certificate is not valid');
  });

  it('reports a server without STARTTLS when TLS is required', async () => {
    const host = await startMailServer({ disabledCommands: ['STARTTLS'] });

    await expect(sendMessage(`smtp://${host}?requireTLS=true`)).rejects.toThrow(
      'did not accept an encrypted connection',
    );
  });

  it("reports a refused login without the server's reply", async () => {
    const host = await startMailServer({
      disabledCommands: ['STARTTLS'],
      onAuth: ({ username }, _session, done) => done(new Error(`Unknown user ${username}`)),
    });

    await expect(sendMessage(`smtp://operator:wrong@${host}`)).rejects.toMatchObject({
      message: 'The mail server refused the login in the server settings.',
    });
  });
});
