import { buildScan, createSerial, InventoryClient } from '@reagentry/dev/testing/inventory-client';
import { ACETONE, renderScannedSheet } from '@reagentry/dev/testing/sample-documents';
import { findSdsMatch, uploadSheet } from '@reagentry/dev/testing/sds-api';
import { expect, it } from 'vitest';
import { holdTransaction, waitForBlockedQuery } from '../../test/held-transaction';
import { setUpTestServer } from '../../test/test-server';
import { countScans } from '../sessions/scans/count-scans';
import { resolveProducts } from './resolve-products';

const server = setUpTestServer();

it.each([
  [null, 'candidate'],
  ['HS-1040', 'accepted'],
])('with partNumber=%s, a new name leaves the accepted sheet as %s', async (partNumber, state) => {
  const { admin } = await server.createOrganization();
  const { id: productId } = await admin.post('/products', { ...ACETONE, partNumber });
  await uploadSheet(admin, await renderScannedSheet(), { productId });

  await admin.patch(`/products/${productId}`, { ...ACETONE, partNumber, name: 'Acetone 10%' });

  expect(await findSdsMatch(admin, productId)).toMatchObject({ state });
});

it('does not deadlock with a sync that adds the same word and a container of the product', async () => {
  const { admin, member, shelf } = await server.createOrganization();
  const { id: productId } = await admin.post('/products', ACETONE);
  const { id: sessionId } = await new InventoryClient(member).startSession(shelf);
  const scans = [buildScan(createSerial(), { productId })];
  const newProduct = { ...ACETONE, name: 'Propanone 10%', size: '1 L' };
  let correction;

  const sync = await holdTransaction(server, member, async (manager, actor) => {
    await resolveProducts(manager, actor, [{ product: newProduct }]);
    correction = admin.request('PATCH', `/products/${productId}`, {
      ...ACETONE,
      name: 'Propanone',
    });
    await waitForBlockedQuery(server);
    await countScans(manager, actor, { sessionId, sentAt: new Date().toISOString(), scans });
  });
  await sync.commit();

  expect((await correction).status).toBe(200);
});
