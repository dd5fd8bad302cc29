import { Readable } from 'node:stream';
import { createTransport } from 'nodemailer';
import { isLoopbackHost } from '../config/is-loopback-host';
import { MailError, type Mailer } from '../mail/mailer';
import { splitChunks } from '../split-chunks';

const CONNECT_TIMEOUT_MS = 10_000;
const IDLE_TIMEOUT_MS = 60_000;
const CERTIFICATE_ERROR_PATTERN = /CERT|UNABLE_TO_VERIFY/;

interface SmtpFailure {
  code?: string;
  /** Node's own error code, such as `CERT_HAS_EXPIRED`. */
  originalCode?: string;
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

function describeFailure({ code, originalCode, response }: SmtpFailure): string {
  if (originalCode && CERTIFICATE_ERROR_PATTERN.test(originalCode)) {
    return "The mail server's certificate is not valid.";
  }
  if (code === 'ETLS') return 'The mail server did not accept an encrypted connection.';
  if (code === 'EAUTH') return 'The mail server refused the login in the server settings.';
  return response
    ? `The mail server refused the message: ${response}`
    : 'The mail server could not be reached.';
}

function toMailError(cause: SmtpFailure): MailError {
  const isPermanent = cause.responseCode !== undefined && cause.responseCode >= 500;
  return new MailError(describeFailure(cause), isPermanent, { cause });
}
