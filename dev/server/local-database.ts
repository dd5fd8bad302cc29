import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import { SetupError } from '@reagentry/server/src/config/settings';
import { parseDatabaseUrl } from '@reagentry/server/src/database/connection';
import pg from 'pg';

const DEV_DATABASE_NAME = 'reagentry_dev';
// Where Debian's and Homebrew's servers keep their sockets.
const SOCKET_DIRECTORIES = ['/var/run/postgresql', '/tmp'];
const UNKNOWN_DATABASE_SQL_STATE = '3D000';

export interface TemporaryDatabase {
  url: string;
  drop(): Promise<void>;
}

/** Returns DATABASE_URL, or else an address on the server that `psql` would reach. */
function resolveDatabaseUrl(): string {
  const { DATABASE_URL, PGHOST, PGUSER } = process.env;
  if (DATABASE_URL) return DATABASE_URL;
  const port = process.env.PGPORT || '5432';
  const socketDirectory = SOCKET_DIRECTORIES.find((path) => existsSync(`${path}/.s.PGSQL.${port}`));
  const host = encodeURIComponent(PGHOST || socketDirectory || 'localhost');
  const user = encodeURIComponent(PGUSER || userInfo().username);
  return `postgresql://${user}@${host}:${port}/${DEV_DATABASE_NAME}`;
}

function replaceDatabaseName(databaseUrl: string, name: string): string {
  return databaseUrl.replace(/^(\w+:\/\/[^/?]*)[^?]*/, `$1/${name}`);
}

/** Runs SQL on a connection of its own that sees the rows of every organization. */
export async function runMaintenanceQuery<Row extends pg.QueryResultRow>(
  databaseUrl: string,
  text: string,
  values?: unknown[],
): Promise<Row[]> {
  const client = new pg.Client(parseDatabaseUrl(databaseUrl));
  try {
    await client.connect();
    await client.query(`SET app.maintenance = 'on'`);
    return (await client.query<Row>(text, values)).rows;
  } finally {
    await client.end();
  }
}

async function createDatabase(serverUrl: string, name: string): Promise<void> {
  const sql = `CREATE DATABASE ${pg.escapeIdentifier(name)} TEMPLATE template0 ENCODING 'UTF8'`;
  try {
    await runMaintenanceQuery(replaceDatabaseName(serverUrl, 'postgres'), sql);
  } catch (error) {
    throw toSetupError(error);
  }
}

function toSetupError(error: unknown): SetupError {
  const { message, code } = error as NodeJS.ErrnoException;
  return new SetupError(
    `Cannot use PostgreSQL: ${message || code}\n` +
      'Start it and run `sudo -u postgres createuser --createdb "$USER"`, or set ' +
      `DATABASE_URL=postgresql://USER:PASSWORD@HOST:5432/${DEV_DATABASE_NAME}`,
  );
}

/** Creates the development database unless it exists, and returns its address. */
export async function ensureDevDatabase(): Promise<string> {
  const url = resolveDatabaseUrl();
  try {
    await runMaintenanceQuery(url, 'SELECT 1');
  } catch (error) {
    if ((error as pg.DatabaseError).code !== UNKNOWN_DATABASE_SQL_STATE) throw toSetupError(error);
    await createDatabase(url, parseDatabaseUrl(url).database ?? DEV_DATABASE_NAME);
  }
  return url;
}

/** Creates an empty database for one test file or benchmark. */
export async function createTemporaryDatabase(): Promise<TemporaryDatabase> {
  const serverUrl = replaceDatabaseName(resolveDatabaseUrl(), 'postgres');
  const name = `reagentry_test_${randomUUID().replaceAll('-', '')}`;
  await createDatabase(serverUrl, name);
  return {
    url: replaceDatabaseName(serverUrl, name),
    async drop() {
      // No FORCE: a plain owner may not terminate an autovacuum worker, which DROP itself can.
      await runMaintenanceQuery(serverUrl, `DROP DATABASE ${name}`);
    },
  };
}
