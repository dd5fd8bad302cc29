import { ACETONE } from '../dev/testing/inventory-client';
import { openAdminScreen } from './support/admin-steps';
import { expect, test } from './support/fixtures';

test('an admin removes a barcode that was linked by mistake', async ({ phone, org }) => {
  await org.member.post('/products', ACETONE);
  await org.member.post('/products', { ...ACETONE, barcode: 'LAB-0042' });
  await openAdminScreen(phone, org.admin, 'Approvals');
  await phone.tapButton('Edit Acetone');
  await phone.tapButton('Remove LAB-0042');
  await phone.auditScreen('product-barcode-removal');

  await phone.tapButton('Remove');

  await expect(phone.getText('Also found by')).toBeHidden();
  expect((await org.member.get('/products/lookup?code=LAB-0042')).matches).toEqual([]);
});
