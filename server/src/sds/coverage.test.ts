import { InventoryClient } from '@reagentry/dev/testing/inventory-client';
import { ACETONE, renderAcetoneSheet } from '@reagentry/dev/testing/sample-documents';
import { uploadSheet } from '@reagentry/dev/testing/sds-api';
import { expect, test } from 'vitest';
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
  const firstPage = await admin.get(PATH);
  const secondPage = await admin.get(`${PATH}?cursor=${firstPage.nextCursor}`);
  expect([...firstPage.items, ...secondPage.items].map(({ name }) => name)).toEqual(names);
});
