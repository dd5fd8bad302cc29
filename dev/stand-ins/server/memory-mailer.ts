import type { Mailer, MailMessage } from '@reagentry/server/src/mail/mailer';

/** Accepts every message and keeps it for a developer or a test to open. */
export class MemoryMailer implements Mailer {
  readonly messages: MailMessage[] = [];

  async send(message: MailMessage): Promise<void> {
    this.messages.push(message);
  }
}
