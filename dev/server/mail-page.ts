import type { MailMessage } from '@reagentry/server/src/mail/mailer';
import escapeHtml from 'escape-html';
import type { FastifyInstance } from 'fastify';
import { renderHtmlPage } from './html-page';

function renderMessage(
  { to, subject, text, attachments = [] }: MailMessage,
  messageIndex: number,
): string {
  const linkedText = escapeHtml(text).replace(/https?:\/\/\S+/g, '<a href="$&">$&</a>');
  const attachmentLinks = attachments.map(
    ({ filename }, index) =>
      `<p><a href="/dev/mail/${messageIndex}/${index}">${escapeHtml(filename)}</a></p>`,
  );
  return `<section><h2>${escapeHtml(subject)}</h2><p>To ${escapeHtml(to)}</p>
    <p>${linkedText}</p>${attachmentLinks.join('')}</section>`;
}

/** Serves the mail that the stand-in mailer kept, newest first, at /dev/mail. */
export function registerMailPage(fastify: FastifyInstance, messages: MailMessage[]): void {
  fastify.get('/dev/mail', (_request, reply) => {
    const sections = messages.map(renderMessage).reverse().join('');
    return reply.type('text/html').send(renderHtmlPage('Mail', sections || '<p>No mail yet.</p>'));
  });

  fastify.get<{ Params: { messageIndex: string; attachmentIndex: string } }>(
    '/dev/mail/:messageIndex/:attachmentIndex',
    ({ params }, reply) => {
      const attachment =
        messages[Number(params.messageIndex)]?.attachments?.[Number(params.attachmentIndex)];
      if (!attachment) return reply.callNotFound();
      const isCsv = attachment.contentType.startsWith('text/csv');
      return reply
        .type(isCsv ? 'text/plain; charset=utf-8' : attachment.contentType)
        .send(attachment.content);
    },
  );
}
