// The child process behind `startAppServer`: the real server, serving the bundled app beside the
// API and sending its mail over SMTP. Playwright cannot load the server's decorators itself.
import fastifyStatic from '@fastify/static';
import { createSmtpMailer } from '@reagentry/server/src/adapters/smtp-mailer';
import { createStandInServer } from '../server/stand-in-server';
import { SmtpInbox } from './smtp-inbox';
import { stalledLookupSource } from './stalled-lookup-source';

const [databaseUrl = '', appDirectory = ''] = process.argv.slice(2);

const inbox = await new SmtpInbox().start();
const server = await createStandInServer({
  databaseUrl,
  publicUrl: 'https://reagentry.test',
  mailer: createSmtpMailer(inbox.url, 'reagentry@reagentry.test'),
  lookupSources: [stalledLookupSource],
});
await server.register(fastifyStatic, { root: appDirectory, wildcard: false });
server
  .getHttpAdapter()
  .getInstance()
  .get('/dev/inbox', () => inbox.messages);
await server.listen(0, '127.0.0.1');

process.on('disconnect', () => process.exit());
process.send?.(await server.getUrl());
