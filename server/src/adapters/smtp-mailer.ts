import { Readable } from 'node:stream';
import { createTransport } from 'nodemailer';
import { isLoopbackHost } from '../config/is-loopback-host';
import { MailError, type Mailer } from '../mail/mailer';
import { splitChunks } from '../split-chunks';

const CONNECT_TIMEOUT_MS = 10_000;
const IDLE_TIMEOUT_MS = 60_000;

interface SmtpFailure {
  code?: string;
  response?: string;
  responseCode?: number;
}

export function createSmtpMailer(smtpUrl: string, from: string): Mailer {
  // Nodemailer reads transport options from the URL's query.
  const url = new URL(smtpUrl);
  url.searchParams.set(isLoopbackHost(url.hostname) ? 'ignoreTLS' : 'requireTLS', 'true');
  url.searchParams.set('connectionTimeout', String(CONNECT_TIMEOUT_MS));
  url.searchParams.set('greetingTimeout', String(CONNECT_TIMEOUT_MS));
  url.searchParams.set('socketTimeout', String(IDLE_TIMEOUT_MS));
  const transport = createTransport(url.href);

  return {
    async send(message) {
      // Nodemailer encodes a buffer in one piece, which takes five times its size in memory.
      const attachments = message.attachments?.map((attachment) => ({
        ...attachment,
        content: Readable.from(splitChunks(attachment.content)),
      }));
      try {
        await transport.sendMail({ ...message, from, attachments });
      } catch (error) {
        throw toMailError(error as SmtpFailure);
      }
    },
  };
}

function toMailError(cause: SmtpFailure): MailError {
  if (cause.responseCode === undefined) {
    return new MailError('The mail server could not be reached.', false, { cause });
  }
  const message =
    cause.code === 'EAUTH'
      ? 'The mail server refused the login in the server settings.'
      : `The mail server refused the message: ${cause.response}`;
  return new MailError(message, cause.responseCode >= 500, { cause });
}
