export interface MailAttachment {
  filename: string;
  contentType: string;
  content: Buffer;
}

export interface MailMessage {
  to: string;
  subject: string;
  text: string;
  attachments?: MailAttachment[];
}

export interface Mailer {
  /** Resolves once the mail server has accepted the message; otherwise throws a `MailError`. */
  send(message: MailMessage): Promise<void>;
}

/** `message` is safe to show to users. A permanent error is not worth retrying. */
export class MailError extends Error {
  constructor(
    message: string,
    readonly isPermanent: boolean,
    options?: ErrorOptions,
  ) {
    super(message, options);
  }
}
