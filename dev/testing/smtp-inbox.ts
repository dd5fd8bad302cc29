import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import type { MailMessage } from '@reagentry/server/src/mail/mailer';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

/** The inbox answers 550 for recipients in this domain. */
export const REFUSED_MAIL_DOMAIN = 'refused.test';

/** A real SMTP server on loopback that keeps what it receives. It can be stopped and restarted. */
export class SmtpInbox {
  readonly messages: MailMessage[] = [];
  /** Runs after a message is stored and before its sender receives the acknowledgement. */
  beforeAcknowledge?: () => Promise<void>;
  private server: SMTPServer | null = null;
  private port = 0;

  get url(): string {
    return `smtp://127.0.0.1:${this.port}`;
  }

  findMessages(recipient: string): MailMessage[] {
    return this.messages.filter((message) => message.to === recipient);
  }

  async start(): Promise<this> {
    this.server = new SMTPServer({
      disabledCommands: ['AUTH', 'STARTTLS'],
      disableReverseLookup: true,
      closeTimeout: 100,
      onRcptTo: ({ address }, _session, done) =>
        done(address.endsWith(`@${REFUSED_MAIL_DOMAIN}`) ? new Error('No such mailbox') : null),
      onData: (stream, { envelope }, done) => {
        simpleParser(stream).then(async ({ subject = '', text = '', attachments }) => {
          this.messages.push({
            to: envelope.rcptTo.map((recipient) => recipient.address).join(', '),
            subject,
            text,
            attachments: attachments.map(({ filename = '', contentType, content }) => ({
              filename,
              contentType,
              content,
            })),
          });
          await this.beforeAcknowledge?.();
          done();
        }, done);
      },
    });
    // A client that is killed mid-message resets its connection.
    this.server.on('error', () => undefined);
    const listener = this.server.listen(this.port, '127.0.0.1');
    await once(listener, 'listening');
    this.port = (listener.address() as AddressInfo).port;
    return this;
  }

  async stop(): Promise<void> {
    const { server } = this;
    this.server = null;
    if (server) await new Promise<void>((resolve) => server.close(resolve));
  }
}

/** Returns the token of the set-password link in `text`. */
export function readLinkToken(text: string): string {
  const token = /token=(\w+)/.exec(text)?.[1];
  if (!token) throw new Error(`No set-password link in: ${text}`);
  return token;
}
