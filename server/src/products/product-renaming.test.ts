import { ACETONE, renderScannedSheet } from '@reagentry/dev/testing/sample-documents';
import { findSdsMatch, uploadSheet } from '@reagentry/dev/testing/sds-api';
import { expect, it } from 'vitest';
import { setUpTestServer } from '../../test/test-server';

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
