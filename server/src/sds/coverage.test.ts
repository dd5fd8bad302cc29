import { buildScan, createSerial, InventoryClient } from '@reagentry/dev/testing/inventory-client';
import { ACETONE, renderAcetoneSheet } from '@reagentry/dev/testing/sample-documents';
import { uploadSheet } from '@reagentry/dev/testing/sds-api';
import { beforeEach, describe, expect, test } from 'vitest';
import { holdScanTransaction } from '../../test/held-transaction';
import { listAllPages } from '../../test/list-all-pages';
import { Database } from '../database/database';
import { CoverageService } from './coverage.service';
import { setUpSdsTestServer } from './test/sds-test-server';

const { server, createAcetoneOrganization } = setUpSdsTestServer();
const PATH = '/products/without-sds';
const { manufacturer } = ACETONE;

test('orders products by their active containers', async () => {
  const { admin, shelf } = await createAcetoneOrganization();
  const inventory = new InventoryClient(admin);
  const [container] = await inventory.seedContainers(shelf, 2, { name: 'Methanol', manufacturer });
  await inventory.seedContainers(shelf, 2, { name: 'Toluene', manufacturer });
  await inventory.disposeContainer(container);
  expect((await admin.get(PATH)).items).toMatchObject([
    { name: 'Toluene', containerCount: 2 },
    { name: 'Methanol', containerCount: 1 },
    { name: 'Acetone', containerCount: 0 },
  ]);
});

test('omits a product whose sheet is accepted', async () => {
  const { admin, productId } = await createAcetoneOrganization();
  await uploadSheet(admin, await renderAcetoneSheet(), { productId });
  expect((await admin.get(PATH)).items).toEqual([]);
});

test('lists a product again once its accepted sheet is a candidate', async () => {
  const { admin, productId } = await createAcetoneOrganization();
  await uploadSheet(admin, await renderAcetoneSheet(), { productId });
  await admin.patch(`/products/${productId}`, { ...ACETONE, partNumber: null });
  expect((await admin.get(PATH)).items).toMatchObject([{ id: productId }]);
});

test('omits a rejected product that has no containers', async () => {
  const { admin, productId } = await createAcetoneOrganization();
  await admin.post(`/products/${productId}/reject`, { reason: 'Entered twice' });
  expect((await admin.get(PATH)).items).toEqual([]);
});

test('pages with no gap or repeat', async () => {
  const { admin } = await server.createOrganization();
  const names = Array.from({ length: 110 }, (_, index) => `Buffer ${100 + index}`);
  await Promise.all(names.map((name) => admin.post('/products', { name, manufacturer })));
  expect((await listAllPages(admin, PATH)).map(({ name }) => name)).toEqual(names);
});

describe('after the list was read', () => {
  let org;
  let inventory;
  let session;
  let container;

  async function listContainerCounts() {
    return (await org.admin.get(PATH)).items.map(({ containerCount }) => containerCount);
  }

  function buildCreationScan() {
    return buildScan(createSerial(), { productId: org.productId });
  }

  beforeEach(async () => {
    org = await createAcetoneOrganization();
    inventory = new InventoryClient(org.member);
    session = await inventory.startSession(org.shelf);
    container = await inventory.createContainer(session, { productId: org.productId });
    await org.admin.get(PATH);
  });

  test('a sync raises the count by its new containers', async () => {
    const scans = [buildCreationScan(), buildScan(container.serial), buildCreationScan()];
    await inventory.syncScans(await inventory.startSession(org.otherRoom), scans);
    expect(await listContainerCounts()).toEqual([3]);
  });

  test('undoing a creation lowers the count', async () => {
    await inventory.undoScan(session, container);
    expect(await listContainerCounts()).toEqual([0]);
  });

  test('disposal lowers the count until the container is restored', async () => {
    await inventory.disposeContainer(container);
    expect(await listContainerCounts()).toEqual([0]);
    await org.member.post(`/containers/${container.id}/restore`);
    expect(await listContainerCounts()).toEqual([1]);
  });

  test('a correction changes the name', async () => {
    await org.admin.patch(`/products/${org.productId}`, { ...ACETONE, name: 'Propanone' });
    expect((await org.admin.get(PATH)).items).toMatchObject([{ name: 'Propanone' }]);
  });

  test('a sheet removes the product for as long as it is accepted', async () => {
    await uploadSheet(org.admin, await renderAcetoneSheet(), { productId: org.productId });
    expect(await listContainerCounts()).toEqual([]);
    await org.admin.patch(`/products/${org.productId}`, { ...ACETONE, partNumber: null });
    expect(await listContainerCounts()).toEqual([1]);
  });

  test('an uncommitted sync blocks neither another sync nor the list', async () => {
    await holdScanTransaction(server, org.member, session, [buildCreationScan()]);
    await inventory.syncScans(session, [buildCreationScan()]);
    expect(await listContainerCounts()).toEqual([2]);
  });

  test('a sync that commits after a later one was listed is counted', async () => {
    const transaction = await holdScanTransaction(server, org.member, session, [
      buildCreationScan(),
    ]);
    await inventory.syncScans(session, [buildCreationScan()]);
    await org.admin.get(PATH);
    await transaction.commit();
    expect(await listContainerCounts()).toEqual([3]);
  });

  test('concurrent syncs and reads leave the exact count', async () => {
    const syncAndRead = async () => {
      await inventory.syncScans(session, [buildCreationScan()]);
      await org.admin.get(PATH);
    };
    await Promise.all(Array.from({ length: 30 }, syncAndRead));
    expect(await listContainerCounts()).toEqual([31]);
  });

  test('the periodic refresh applies the logged changes', async () => {
    await inventory.syncScans(session, [buildCreationScan()]);
    await server.app.get(CoverageService).refreshOrganizations();
    expect(await server.query('SELECT FROM sds_coverage_changes')).toEqual([]);
    expect(await listContainerCounts()).toEqual([2]);
  });
});

describe('app.coverage_refresh', () => {
  let orgId;

  function queryAsRefresh(sql) {
    return server.app.get(Database).runTransaction({}, async (manager) => {
      await manager.query(`SET LOCAL app.coverage_refresh = 'on'`);
      return manager.query(sql);
    });
  }

  beforeEach(async () => {
    const { admin } = await createAcetoneOrganization();
    await admin.get(PATH);
    await admin.post('/products', { name: 'Methanol', manufacturer });
    orgId = admin.user.orgId;
  });

  test.each(['sds_coverage', 'products'])('exposes no row of %s', async (table) => {
    expect(await queryAsRefresh(`SELECT FROM ${table}`)).toEqual([]);
  });

  test('does not allow deleting a logged change', async () => {
    await queryAsRefresh('DELETE FROM sds_coverage_changes');
    const changes = await queryAsRefresh('SELECT org_id AS "orgId" FROM sds_coverage_changes');
    expect(changes).toContainEqual({ orgId });
  });
});
