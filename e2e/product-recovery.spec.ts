import { runMaintenanceQuery } from '../dev/server/local-database';
import { buildUploadForm } from '../dev/testing/api-caller';
import { expect, serverAddresses, test } from './support/fixtures';
import { expectFields, fillFields, saveContainer } from './support/product-steps';
import { startScanning, typeCode } from './support/scanner-steps';

const SERIAL = 'ORG-KEPT0001';
const GLYCINE = { name: 'Glycine', size: '500 g', manufacturer: 'Aldrich', partNumber: 'Q9901' };
const REJECT_REASON = 'Order the USP grade instead.';

test.beforeEach(({ phone, org }) => startScanning(phone, org.member, org.shelf));

test('an unsaved form reopens after an expired sign-in', async ({ phone, org }) => {
  await phone.tapButton('Done');
  await phone.tapButton('Manual Entry');
  await fillFields(phone, { Size: '1 kg', Serial: SERIAL });
  await runMaintenanceQuery(
    serverAddresses.databaseUrl,
    'DELETE FROM auth_tokens WHERE user_id = $1',
    [org.member.user.id],
  );
  await fillFields(phone, { Name: 'Citric acid' });

  await phone.submitSignIn(org.member.user.email);

  await expectFields(phone, { Name: 'Citric acid', Size: '1 kg', Serial: SERIAL });
});

test.describe('editing a queued container whose product was rejected', () => {
  test.beforeEach(async ({ phone, org }) => {
    const { id } = await org.member.post('/products', { ...GLYCINE, barcode: 'GLY-500' });
    await typeCode(phone, 'GLY-500');
    await expectFields(phone, { Name: 'Glycine' });
    await phone.setOffline(true);
    await fillFields(phone, { Serial: SERIAL, Lot: 'B77', Expiry: '2029-04-15' });
    await saveContainer(phone);
    await phone.tapButton('Done');
    await org.admin.post(`/products/${id}/reject`, { reason: REJECT_REASON });
    await phone.setOffline(false);
    await phone.tapButton('Review');
    await phone.tapButton('Edit');
    await expectFields(phone, { Name: 'Glycine', Serial: SERIAL, Lot: 'B77' });
  });

  test('keeps the conflict if it is saved unchanged', async ({ phone }) => {
    await phone.tapButton('Save');
    await expect(phone.getText('Glycine was rejected')).toBeVisible();
    await phone.auditScreen('product-conflict');

    await phone.tapButton('Back');

    await expect(phone.getButton('Edit')).toHaveCount(1);
  });

  test("keeps the lot but none of the rejected product's details", async ({ phone, org }) => {
    const catalog = buildUploadForm('list.csv', 'Barcode,Name,Maker\nUSP-1,Glycine USP,Corvane');
    await org.admin.request('POST', '/catalog', catalog);

    await fillFields(phone, { Barcode: 'USP-1' });
    await phone.page.keyboard.press('Enter');
    await expectFields(phone, { Name: 'Glycine USP' });
    await saveContainer(phone);

    await expect(phone.getText('All settled')).toBeVisible();
    expect((await org.admin.get('/containers')).items).toMatchObject([
      { serial: SERIAL, lot: 'B77', expiry: '2029-04-15', product: { size: '', partNumber: null } },
    ]);
  });
});
