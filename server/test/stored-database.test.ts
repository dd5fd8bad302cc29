// Each fixture is a database as one release left it. Later releases must open it unedited.
import { createHash } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { runMaintenanceQuery, createTemporaryDatabase } from '@reagentry/dev/server/local-database';
import { TEST_PASSWORD } from '@reagentry/dev/testing/accounts';
import { signIn } from '@reagentry/dev/testing/api-caller';
import { InventoryClient } from '@reagentry/dev/testing/inventory-client';
import { readAllTables } from '@reagentry/dev/testing/populated-database';
import { findSdsMatch } from '@reagentry/dev/testing/sds-api';
import pg from 'pg';
import { beforeAll, describe, expect, it, onTestFinished } from 'vitest';
import { prepareConnection } from '../src/database/connection';
import { Database } from '../src/database/database';
import { setUpTestServer } from './test-server';

const FIXTURE_DIRECTORY = new URL('fixtures/', import.meta.url);

const SCHEMA_SQL = `
  SELECT concat_ws(' ', table_name, column_name, udt_name, is_nullable) AS definition
    FROM information_schema.columns WHERE table_schema = 'public'
  UNION SELECT indexdef FROM pg_indexes WHERE schemaname = 'public'
  UNION SELECT concat_ws(' ', tablename, policyname) FROM pg_policies WHERE schemaname = 'public'
  UNION SELECT concat_ws(' ', conrelid::regclass, conname) FROM pg_constraint
    WHERE connamespace = 'public'::regnamespace AND contype <> 'n'
  UNION SELECT pg_get_triggerdef(oid) FROM pg_trigger WHERE NOT tgisinternal
  UNION SELECT concat_ws(' ', proname, regexp_replace(prosrc, '\\s+', ' ', 'g')) FROM pg_proc
    WHERE pronamespace = 'public'::regnamespace
  ORDER BY definition`;

/** Connects as the server does, so that its role owns the tables. */
async function loadFixture(databaseUrl: string, fixtureSql: string) {
  const client = new pg.Client(await prepareConnection(databaseUrl));
  await client.connect();
  await client.query(fixtureSql).finally(() => client.end());
}

describe.each(readdirSync(FIXTURE_DIRECTORY))('%s', (filename) => {
  const fixtureSql = readFileSync(new URL(filename, FIXTURE_DIRECTORY), 'utf8');
  let fixtureTables: Record<string, string[]>;
  let admin;
  let container;

  const server = setUpTestServer(async () => {
    await loadFixture(server.databaseUrl, fixtureSql);
    fixtureTables = await readAllTables(server.databaseUrl);
    return {};
  });

  beforeAll(async () => {
    const [{ email }] = await server.query(`SELECT email FROM users WHERE role = 'admin'`);
    admin = await signIn(server.url, { email, password: TEST_PASSWORD });
    [container] = (await admin.get('/containers?q=ORG-AAAA2222')).items;
  });

  it('has a row in every table of the fixture', () => {
    const emptyTables = Object.keys(fixtureTables).filter(
      (name) => fixtureTables[name].length === 0,
    );

    expect(emptyTables).toEqual([]);
  });

  it('migrates to the schema of a new database', async () => {
    const newDatabase = await createTemporaryDatabase();
    onTestFinished(newDatabase.drop);
    await (await Database.open(newDatabase.url)).close();

    expect(await server.query(SCHEMA_SQL)).toEqual(
      await runMaintenanceQuery(newDatabase.url, SCHEMA_SQL),
    );
  });

  it('reads a container with its product', () => {
    expect(container).toMatchObject({
      lot: '00123',
      expiry: '2031-05-31',
      product: { name: 'Acetone', size: '250 µL', approval: 'approved' },
    });
  });

  it("reads a container's history", async () => {
    const history = await new InventoryClient(admin).getHistory(container);

    expect(history.map((event) => event.type)).toEqual(['moved', 'created']);
  });

  it('reads open and completed sessions with their tallies', async () => {
    const { items } = await admin.get('/sessions');

    expect(items).toMatchObject([
      { status: 'completed', tally: { counted: 0, notSeen: 1 } },
      { status: 'open', tally: { counted: 1, movedIn: 1 } },
      { status: 'completed', tally: { new: 3 } },
    ]);
  });

  it.each([
    { code: '4012345678901', from: 'organization', name: 'Acetone' },
    { code: '612345678907', from: 'catalog', name: 'Toluene' },
  ])('finds a barcode of the $from', async ({ code, ...expectedMatch }) => {
    const { matches } = await admin.get(`/products/lookup?code=${code}`);

    expect(matches).toMatchObject([expectedMatch]);
  });

  it('finds a stored product by a part of its name', async () => {
    expect((await admin.get('/products?q=ceton')).items).toMatchObject([{ name: 'Acetone' }]);
  });

  it('finds a stored container by a part of its serial', async () => {
    expect((await admin.get('/containers?q=A222')).items).toEqual([container]);
  });

  it("suggests a stored product's manufacturer", async () => {
    const { manufacturer } = container.product;

    const { items } = await admin.get(`/products/manufacturers?q=${manufacturer.slice(0, 3)}`);

    expect(items).toEqual([manufacturer]);
  });

  it("summarizes a stored product's active containers and accepted sheet", async () => {
    await admin.get('/products/without-sds');

    expect(
      await server.query('SELECT negated_container_count, needs_sds FROM sds_coverage'),
    ).toEqual([{ negated_container_count: -2, needs_sds: false }]);
  });

  it('serves the accepted sheet byte for byte', async () => {
    const match = await findSdsMatch(admin, container.productId);
    const sheet = await admin.get(`/sds-documents/${match.documentId}/file`);

    expect(match.state).toBe('accepted');
    expect(fixtureSql).toContain(createHash('sha256').update(sheet).digest('hex'));
  });

  it('remembers a rejected sheet', async () => {
    const [rejection] = await server.query(
      'SELECT document_url AS "documentUrl" FROM sds_rejections',
    );

    const reply = await admin.request(
      'POST',
      `/products/${container.productId}/sds/accept`,
      rejection,
    );

    expect(reply.status).toBe(409);
  });

  it('repeats an export through the stored job queue', async () => {
    const [{ scopeType, scopeId, recipient }] = (await admin.get('/exports')).items;

    await admin.post('/exports', { scopeType, scopeId, recipient });

    const { attachments } = await server.waitForMail(recipient);
    expect(String(attachments[0].content).match(/ORG-\w+/g)).toEqual([
      'ORG-BBBB3333',
      'ORG-AAAA2222',
    ]);
  });
});
