import { runMaintenanceQuery } from '../server/local-database';
import { ApiCaller, buildUploadForm } from './api-caller';
import { ACETONE_BARCODE } from './http-sources';
import { buildScan, InventoryClient } from './inventory-client';
import { ACETONE, renderAcetoneSheet } from './sample-documents';
import { decideOnSheet, uploadSheet } from './sds-api';
import type { TestOrganization } from './test-organization';

export const CATALOG_BARCODE = '612345678907';
export const CATALOG_CSV = `Barcode,Name,Size,Manufacturer\n${CATALOG_BARCODE},Toluene,1 L,Norvale Chemical`;

/** Puts a row in every table through the API of a server that uses `startHttpSources`. */
export async function populateDatabase(org: TestOrganization): Promise<void> {
  const { admin, member } = org;
  const inventory = new InventoryClient(member);

  const firstSession = await inventory.startSession(org.shelf);
  const container = await inventory.createContainer(firstSession, {
    serial: 'ORG-AAAA2222',
    product: { ...ACETONE, size: '250 µL', barcode: ACETONE_BARCODE },
    lot: '00123',
    expiry: '2031-05-31',
  });
  const { productId } = container;
  await inventory.createContainer(firstSession, { serial: 'ORG-BBBB3333', productId });
  await inventory.disposeContainer(
    await inventory.createContainer(firstSession, { serial: 'ORG-CCCC4444', productId }),
  );
  await inventory.completeSession(firstSession);
  const openSession = await inventory.startSession(org.otherRoom);
  await inventory.syncScans(openSession, [buildScan(container.serial)]);
  await new InventoryClient(admin).syncScans(openSession, [buildScan(container.serial)]);
  await inventory.completeSession(await inventory.startSession(org.shelf));

  await admin.get('/products/without-sds');
  await admin.post(`/products/${productId}/approve`);
  await admin.post('/catalog', buildUploadForm('catalog.csv', CATALOG_CSV));
  await decideOnSheet(member, productId, 'reject');
  await decideOnSheet(member, productId, 'accept');
  await uploadSheet(admin, await renderAcetoneSheet({ revisionDate: '2015-03-02' }));

  const { email } = admin.user;
  await admin.post('/exports', { scopeType: 'site', scopeId: org.site.id, recipient: email });
  const source = { kind: 'container', containerId: container.id };
  await admin.post('/labels', { source, template: 'avery5160' });
  await new ApiCaller(admin.baseUrl).post('/auth/forgot', { email });
}

/** Counts the background jobs that are waiting, running or due for a retry. */
export async function countUnfinishedJobs(databaseUrl: string): Promise<number> {
  const sql = `SELECT id FROM pgboss.job WHERE state IN ('created', 'active', 'retry')`;
  return (await runMaintenanceQuery(databaseUrl, sql)).length;
}

/** Returns the rows of each table in the public schema, as sorted JSON texts. */
export async function readAllTables(databaseUrl: string): Promise<Record<string, string[]>> {
  const tables = await runMaintenanceQuery<{ name: string }>(
    databaseUrl,
    `SELECT tablename AS name FROM pg_tables WHERE schemaname = 'public'`,
  );
  const rowsByTable: Record<string, string[]> = {};
  for (const { name } of tables) {
    const sql = `SELECT to_jsonb(${name})::text AS json FROM ${name}`;
    const rows = await runMaintenanceQuery<{ json: string }>(databaseUrl, sql);
    rowsByTable[name] = rows.map((row) => row.json).sort();
  }
  return rowsByTable;
}
