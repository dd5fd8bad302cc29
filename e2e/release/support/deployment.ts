import { randomUUID } from 'node:crypto';
import { expect } from '@playwright/test';
import pg from 'pg';
import { runMaintenanceQuery } from '../../../dev/server/local-database';
import { TEST_PASSWORD } from '../../../dev/testing/accounts';
import {
  type HttpSources,
  SOURCE_API_KEY,
  startHttpSources,
} from '../../../dev/testing/http-sources';
import { countUnfinishedJobs } from '../../../dev/testing/populated-database';
import {
  type ProductionServer,
  runNpmScript,
  startProductionServer,
} from '../../../dev/testing/production-server';
import { SmtpInbox } from '../../../dev/testing/smtp-inbox';
import { createTestOrganization } from '../../../dev/testing/test-organization';
import { DATABASE_PASSWORD, type DatabaseLogin, TemporaryCluster } from './temporary-cluster';

// Covers two runs of the job queue's maintenance and several retries.
const JOB_TIMEOUT_MS = 80_000;

const TOKEN_PATTERN = '[0-9a-f]{64}';
const FORBIDDEN_LOG_PATTERN = new RegExp(
  ['"status":500', TOKEN_PATTERN, TEST_PASSWORD, DATABASE_PASSWORD, SOURCE_API_KEY].join('|'),
);

/** Processes of the production build, with a database, mail server and sources of their own. */
export class Deployment {
  readonly inbox = new SmtpInbox();
  readonly servers: (ProductionServer & { applicationName: string })[] = [];
  cluster: TemporaryCluster;
  databaseUrl: string;
  private sources: HttpSources;

  static async create(login: DatabaseLogin) {
    const deployment = new Deployment();
    deployment.cluster = await TemporaryCluster.create();
    deployment.databaseUrl = await deployment.cluster.createDatabase(login);
    deployment.sources = await startHttpSources();
    await deployment.inbox.start();
    return deployment;
  }

  async startServer(settings: Record<string, string> = {}) {
    const applicationName = randomUUID();
    const server = await startProductionServer({
      DATABASE_URL: this.databaseUrl,
      SMTP_URL: this.inbox.url,
      // Identifies the server's connections in pg_stat_activity.
      PGAPPNAME: applicationName,
      ...this.sources.settings,
      ...settings,
    });
    this.servers.push({ ...server, applicationName });
    return server;
  }

  /** Creates an organization whose users call `server`. */
  createOrganization(server: ProductionServer) {
    return createTestOrganization({ url: server.url, databaseUrl: this.databaseUrl });
  }

  runScript(script: string, args: string[], settings: Record<string, string> = {}) {
    return runNpmScript(script, args, { DATABASE_URL: this.databaseUrl, ...settings });
  }

  runQuery(text: string) {
    return runMaintenanceQuery(this.databaseUrl, text);
  }

  /** Holds a lock on `table`, which suspends a server at a known point of its transaction. */
  async lockTable(table: string, mode: 'SHARE' | 'ACCESS EXCLUSIVE') {
    const client = new pg.Client(this.databaseUrl);
    // Stopping the cluster terminates the connection, which also releases the lock.
    client.on('error', () => undefined);
    await client.connect();
    await client.query(`BEGIN; LOCK TABLE ${table} IN ${mode} MODE`);
    return { release: () => client.end() };
  }

  /** Waits until a query is blocked by a lock, and returns the server that sent it. */
  async waitForBlockedServer() {
    const sql = `SELECT application_name FROM pg_stat_activity WHERE wait_event = 'relation'`;
    await expect.poll(() => this.runQuery(sql)).toHaveLength(1);
    const [activity] = await this.runQuery(sql);
    return this.servers.find((server) => server.applicationName === activity.application_name);
  }

  /** Waits until every background job has finished, after which no more mail can arrive. */
  async waitForJobs() {
    await expect
      .poll(() => countUnfinishedJobs(this.databaseUrl), { timeout: JOB_TIMEOUT_MS })
      .toBe(0);
  }

  /** Returns the log lines that contain a secret or report an internal server error. */
  findForbiddenLogLines() {
    const logLines = this.servers.flatMap((server) => server.logLines);
    return logLines.filter((line) => FORBIDDEN_LOG_PATTERN.test(line));
  }

  async destroy() {
    await Promise.all(this.servers.map((server) => server.stop('SIGKILL')));
    await Promise.all([this.inbox.stop(), this.sources.stop(), this.cluster.destroy()]);
  }
}
