import { createTransport } from 'nodemailer';
import { isLoopbackHost } from '../config/is-loopback-host';
import { MailError, type Mailer } from '../mail/mailer';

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
      try {
        await transport.sendMail({ ...message, from });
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
