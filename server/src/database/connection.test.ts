import { randomUUID } from 'node:crypto';
import { createTemporaryDatabase, runMaintenanceQuery } from '@reagentry/dev/server/local-database';
import { insertOrganization } from '@reagentry/dev/testing/accounts';
import { beforeEach, describe, expect, it, onTestFinished } from 'vitest';
import { parseDatabaseUrl } from './connection';
import { Database } from './database';
import { MIGRATIONS } from './migrations';

describe('parseDatabaseUrl', () => {
  it.each([
    'postgresql://app@db.example.test/app',
    'postgresql://app@10.0.0.5/app',
    'postgresql://app@127.example.test/app',
    'postgresql://app@localhost/app?host=db.example.test',
    'postgresql://app@localhost/app?sslmode=verify-full',
  ])('requires TLS for %s', (url) => {
    expect(parseDatabaseUrl(url).ssl).toBeTruthy();
  });

  it.each([
    'postgresql://app@localhost/app',
    'postgresql://app@127.0.0.1/app',
    'postgresql://app@[::1]/app',
    'postgresql://app@%2Fvar%2Frun%2Fpostgresql/app',
    'postgresql:///app?host=/var/run/postgresql',
    'postgresql://app@db.example.test/app?sslmode=disable',
  ])('uses no TLS for %s', (url) => {
    expect(parseDatabaseUrl(url).ssl).toBe(false);
  });
});

describe('Database.open', () => {
  let databaseUrl;

  beforeEach(async () => {
    const database = await createTemporaryDatabase();
    databaseUrl = database.url;
    onTestFinished(database.drop);
  });

  async function openDatabase(url = databaseUrl) {
    const database = await Database.open(url);
    onTestFinished(() => database.close());
    return database;
  }

  /** Makes a new role without privileges the database's owner, which takes a superuser. */
  async function createPlainOwner(skip) {
    const [{ is_superuser }] = await runMaintenanceQuery(databaseUrl, 'SHOW is_superuser');
    skip(is_superuser === 'off', 'The test login is not a superuser');
    const role = `reagentry_test_${randomUUID().slice(0, 8)}`;
    const { database } = parseDatabaseUrl(databaseUrl);
    const sql = `CREATE ROLE ${role}; ALTER DATABASE ${database} OWNER TO ${role}`;
    await runMaintenanceQuery(databaseUrl, sql);
    const cleanupSql = `REASSIGN OWNED BY ${role} TO CURRENT_USER; DROP ROLE ${role}`;
    onTestFinished(() => runMaintenanceQuery(databaseUrl, cleanupSql));
    return role;
  }

  /** Inserts an organization, and returns those that a transaction without a scope sees. */
  async function listVisibleOrganizations(database) {
    await insertOrganization(databaseUrl, 'Test Laboratories', []);
    return database.runTransaction({}, (manager) => manager.query('SELECT FROM organizations'));
  }

  it("enforces row-level security for the tests' own login", async () => {
    expect(await listVisibleOrganizations(await openDatabase())).toEqual([]);
  });

  it("enforces row-level security for a superuser in a plain owner's database", async ({
    skip,
  }) => {
    await createPlainOwner(skip);
    expect(await listVisibleOrganizations(await openDatabase())).toEqual([]);
  });

  it('enforces row-level security for a plain owner', async ({ skip }) => {
    const options = encodeURIComponent(`-c role=${await createPlainOwner(skip)}`);
    const ownerUrl = `${databaseUrl}${databaseUrl.includes('?') ? '&' : '?'}options=${options}`;
    expect(await listVisibleOrganizations(await openDatabase(ownerUrl))).toEqual([]);
  });

  it('creates the table and columns of every entity', async () => {
    const database = await openDatabase();
    await database.runTransaction({}, async (manager) => {
      for (const { target } of manager.connection.entityMetadatas) {
        expect(await manager.find(target)).toEqual([]);
      }
    });
  });

  it('runs each migration once when several servers start together', async () => {
    await Promise.all([openDatabase(), openDatabase(), openDatabase()]);
    const rows = await runMaintenanceQuery(databaseUrl, 'SELECT FROM migrations');
    expect(rows).toHaveLength(MIGRATIONS.length);
  });
});
