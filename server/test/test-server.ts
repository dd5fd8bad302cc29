import type { NestFastifyApplication } from '@nestjs/platform-fastify';
import { createTemporaryDatabase, runMaintenanceQuery } from '@reagentry/dev/server/local-database';
import { ApiCaller, type SignedInCaller } from '@reagentry/dev/testing/api-caller';
import { SmtpInbox } from '@reagentry/dev/testing/smtp-inbox';
import { createTestOrganization } from '@reagentry/dev/testing/test-organization';
import { beforeAll, vi } from 'vitest';
import { createSmtpMailer } from '../src/adapters/smtp-mailer';
import type { ServerOptions } from '../src/config/server-options';
import { createServer } from '../src/create-server';
import { Database } from '../src/database/database';

type OptionOverrides = Partial<ServerOptions>;

class TestServer {
  readonly inbox = new SmtpInbox();
  app: NestFastifyApplication;
  options: ServerOptions;
  url: string;
  databaseUrl: string;
  /** Calls the API with no token. */
  anonymous: ApiCaller;

  createOrganization() {
    return createTestOrganization(this);
  }

  /** Runs SQL that sees every organization. */
  query(text: string, values?: unknown[]) {
    return runMaintenanceQuery(this.databaseUrl, text, values);
  }

  /** Runs SQL under the row-level security scope of `caller`. */
  queryAs({ user }: SignedInCaller, text: string, values?: unknown[]) {
    const actor = { userId: user.id, orgId: user.orgId, role: user.role };
    return this.app.get(Database).runTransaction(actor, (manager) => manager.query(text, values));
  }

  /** Waits for the message at `index` among those sent to `recipient`. */
  waitForMail(recipient: string, index = 0) {
    return vi.waitUntil(() => this.inbox.findMessages(recipient)[index], { timeout: 50_000 });
  }
}

/** Runs the real server, with a database and an SMTP inbox of its own, for one test file. */
export function setUpTestServer(
  getOverrides: () => OptionOverrides | Promise<OptionOverrides> = () => ({}),
) {
  const server = new TestServer();
  beforeAll(async () => {
    const database = await createTemporaryDatabase();
    await server.inbox.start();
    server.databaseUrl = database.url;
    server.options = {
      databaseUrl: database.url,
      publicUrl: 'https://reagentry.test',
      trustedSourceHosts: [],
      logLevel: 'error',
      mailer: createSmtpMailer(server.inbox.url, 'reagentry@reagentry.test'),
      lookupSources: [],
      sdsSources: [],
      ...(await getOverrides()),
    };
    server.app = await createServer(server.options);
    await server.app.listen(0, '127.0.0.1');
    server.url = await server.app.getUrl();
    server.anonymous = new ApiCaller(server.url);

    return async () => {
      await server.app.close();
      await server.inbox.stop();
      await database.drop();
    };
  });
  return server;
}
