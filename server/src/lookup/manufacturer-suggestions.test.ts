import { buildScan, createSerial, InventoryClient } from '@reagentry/dev/testing/inventory-client';
import { expect, it } from 'vitest';
import { holdScanTransaction } from '../../test/held-transaction';
import { setUpTestServer } from '../../test/test-server';

const server = setUpTestServer();

async function suggestManufacturers(caller) {
  return (await caller.get('/products/manufacturers?q=hal')).items;
}

function createProduct(caller, manufacturer, name = 'Acetone') {
  return caller.post('/products', { name, manufacturer });
}

it('omits a manufacturer whose only product is rejected', async () => {
  const { admin } = await server.createOrganization();
  const { id } = await createProduct(admin, 'Halden');
  await admin.post(`/products/${id}/reject`, { reason: 'Mistyped' });
  expect(await suggestManufacturers(admin)).toEqual([]);
});

it('lists a manufacturer again once its rejected product is approved', async () => {
  const { admin } = await server.createOrganization();
  const { id } = await createProduct(admin, 'Halden');
  await admin.post(`/products/${id}/reject`, { reason: 'Mistyped' });
  await admin.post(`/products/${id}/approve`);
  expect(await suggestManufacturers(admin)).toEqual(['Halden']);
});

it('lists only the corrected spelling', async () => {
  const { admin } = await server.createOrganization();
  const product = await createProduct(admin, 'Haldn');
  await admin.patch(`/products/${product.id}`, { ...product, manufacturer: 'Halden' });
  expect(await suggestManufacturers(admin)).toEqual(['Halden']);
});

it('counts the products of concurrent transactions, neither of which waits', async () => {
  const { member, shelf } = await server.createOrganization();
  await createProduct(member, 'Halden');
  await createProduct(member, 'Halden', 'Methanol');
  await createProduct(member, 'Halvern');
  const session = await new InventoryClient(member).startSession(shelf);
  const scan = buildScan(createSerial(), {
    product: { name: 'Toluene', manufacturer: 'Halvern', size: '', partNumber: null },
  });

  const transaction = await holdScanTransaction(server, member, session, [scan]);
  await createProduct(member, 'Halvern', 'Methanol');
  await transaction.commit();

  expect(await suggestManufacturers(member)).toEqual(['Halvern', 'Halden']);
});
