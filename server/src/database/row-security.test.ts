import { buildUploadForm } from '@reagentry/dev/testing/api-caller';
import { buildScan, InventoryClient } from '@reagentry/dev/testing/inventory-client';
import { decideOnSheet } from '@reagentry/dev/testing/sds-api';
import { beforeAll, describe, expect, it } from 'vitest';
import { CATALOG_CSV, createPopulatedOrganization } from '../../test/populated-organization';
import { setUpTestServer } from '../../test/test-server';
import { Database } from './database';

const POLICY_VIOLATION = /violates row-level security policy/;

const server = setUpTestServer();
let tables;
let org;
let otherOrg;

/** Gives `org` a row in each table that `createPopulatedOrganization` leaves empty. */
async function fillRemainingTables() {
  const inventory = new InventoryClient(org.member);
  await inventory.syncScans({ id: org.ids.session }, [buildScan(org.ids.serial)]);
  await inventory.seedContainers(org.otherRoom);
  await inventory.completeSession(await inventory.startSession(org.otherRoom));
  await org.admin.get('/products/without-sds');
  await decideOnSheet(org.member, org.ids.product, 'accept');
  await org.admin.post('/catalog', buildUploadForm('catalog.csv', CATALOG_CSV));
  await server.anonymous.post('/auth/forgot', { email: org.member.user.email });
  await server.query(`
    INSERT INTO sds_searches VALUES ('${org.id}', 'maker', 'query', '[]', now());
    INSERT INTO sds_downloads VALUES ('${org.id}', 'url', NULL, now());
    INSERT INTO sds_rejections (org_id, product_id, document_url, rejected_by)
    VALUES ('${org.id}', '${org.ids.product}', 'url', '${org.ids.user}')`);
}

beforeAll(async () => {
  org = await createPopulatedOrganization(server);
  await fillRemainingTables();
  otherOrg = await server.createOrganization();
  tables = await server.query(`
    SELECT class.oid::regclass::text AS name, relrowsecurity AND relforcerowsecurity AS "isForced",
      EXISTS (SELECT FROM pg_policy WHERE polrelid = class.oid) AS "hasPolicy",
      ARRAY(SELECT quote_ident(attname) FROM pg_attribute WHERE attrelid = class.oid
        AND attnum > 0 AND NOT attisdropped AND attgenerated = '' AND attidentity = '') AS columns
    FROM pg_class class JOIN pg_namespace ON pg_namespace.oid = relnamespace
    WHERE relkind IN ('r', 'p') AND nspname NOT IN ('pg_catalog', 'information_schema')`);
});

function listTenantTables() {
  return tables.filter(({ columns }) => columns.includes('org_id'));
}

/** Inserts a copy of one of `org`'s rows as `caller`. Policies apply before unique constraints. */
async function insertRowCopy(caller, tableName) {
  const columns = tables.find(({ name }) => name === tableName).columns.join();
  const [{ json }] = await server.query(
    `SELECT to_json(${tableName})::text AS json FROM ${tableName} WHERE org_id = $1`,
    [org.id],
  );
  return server.queryAs(
    caller,
    `INSERT INTO ${tableName} (${columns})
     SELECT ${columns} FROM json_populate_record(NULL::${tableName}, $1)`,
    [json],
  );
}

describe('every table', () => {
  it('has forced row-level security and a policy', () => {
    expect(tables.filter(({ isForced, hasPolicy }) => !isForced || !hasPolicy)).toEqual([]);
  });

  it('has an org_id, unless it holds no record of an organization', () => {
    const names = tables
      .filter(({ name, columns }) => !columns.includes('org_id') && !name.startsWith('pgboss.'))
      .map(({ name }) => name);
    expect(names.sort()).toEqual(['auth_attempts', 'migrations', 'organizations']);
  });

  it('has a row in the fixture, so that the other tests cover it', async () => {
    for (const { name } of listTenantTables()) {
      const rows = await server.queryAs(org.admin, `SELECT FROM ${name}`);
      expect.soft(rows, name).not.toEqual([]);
    }
  });

  it('is empty for a transaction without a scope', async () => {
    for (const { name } of tables) {
      const rows = await server.app
        .get(Database)
        .runTransaction({}, (manager) => manager.query(`SELECT FROM ${name}`));
      expect.soft(rows, name).toEqual([]);
    }
  });
});

describe("another organization's admin", () => {
  it('reads no row', async () => {
    for (const { name } of tables) {
      const sql = `SELECT FROM ${name} record WHERE record::text LIKE ANY ($1)`;
      const patterns = [`%${org.id}%`, `%${org.member.user.email}%`];
      expect.soft(await server.queryAs(otherOrg.admin, sql, [patterns]), name).toEqual([]);
    }
  });

  it('inserts no row', async () => {
    for (const { name } of listTenantTables()) {
      await expect(insertRowCopy(otherOrg.admin, name), name).rejects.toThrow(POLICY_VIOLATION);
    }
  });

  it.each([
    ['updates', (name) => `UPDATE ${name} SET org_id = org_id`],
    ['deletes', (name) => `DELETE FROM ${name}`],
  ])('%s no row', async (_verb, buildSql) => {
    for (const { name } of listTenantTables()) {
      const sql = `${buildSql(name)} WHERE org_id = $1`;
      const [, rowCount] = await server.queryAs(otherOrg.admin, sql, [org.id]);
      expect.soft(rowCount, name).toBe(0);
    }
  });
});

describe('a member', () => {
  it.each(['users', 'locations', 'catalog_entries', 'sds_library_entries', 'sds_library_keys'])(
    'cannot insert into %s',
    async (name) => {
      await expect(insertRowCopy(org.member, name)).rejects.toThrow(POLICY_VIOLATION);
    },
  );

  it.each([
    `UPDATE users SET role = 'admin'`,
    `UPDATE locations SET name = 'Renamed'`,
    `UPDATE products SET approval = 'approved'`,
    `UPDATE catalog_entries SET name = 'Renamed'`,
    `UPDATE sds_documents SET content = ''`,
    `UPDATE sds_matches SET matched_by = 'attached'`,
  ])('cannot run %s', async (sql) => {
    await expect(server.queryAs(org.member, sql)).rejects.toThrow(POLICY_VIOLATION);
  });

  it('cannot insert an approved product', async () => {
    const demotedCreator = { user: { ...org.admin.user, role: 'member' } };
    await expect(insertRowCopy(demotedCreator, 'products')).rejects.toThrow(POLICY_VIOLATION);
  });

  it('deletes only from the tables that sign-out, undo, reopen and SDS retry clear', async () => {
    const deletableNames = [
      'auth_tokens',
      'containers',
      'repeat_scans',
      'session_items',
      'session_not_seen',
      'sds_matches',
    ];
    for (const { name } of tables) {
      if (deletableNames.includes(name)) continue;
      const [, rowCount] = await server.queryAs(org.member, `DELETE FROM ${name}`);
      expect.soft(rowCount, name).toBe(0);
    }
  });

  it.each(['credentials', 'auth_tokens'])("reads no other user's %s", async (name) => {
    const rows = await server.queryAs(org.member, `SELECT DISTINCT user_id FROM ${name}`);
    expect(rows).toEqual([{ user_id: org.member.user.id }]);
  });
});
