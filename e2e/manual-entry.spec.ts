import { InventoryClient } from '../dev/testing/inventory-client';
import { expect, test } from './support/fixtures';
import { expectFields, fillFields, saveContainer } from './support/product-steps';
import { startSession } from './support/session-steps';

const USED_SERIAL = 'ORG-AB12CD34';

test.beforeEach(async ({ phone, org }) => {
  const inventory = new InventoryClient(org.admin);
  await inventory.createContainer(await inventory.startSession(org.otherRoom), {
    serial: USED_SERIAL,
  });
  await phone.signIn(org.member);
  await startSession(phone, org.shelf);
  await phone.tapButton('Manual Entry');
});

test('Acceptance check 4: a serial in use blocks saving', async ({ phone, org }) => {
  await fillFields(phone, { Name: 'Toluene', Manufacturer: 'Halvern', Serial: USED_SERIAL });
  await phone.tapButton('Save');

  await expect(phone.getText(/^Serial already assigned to Acetone in .*Room 102$/)).toBeVisible();
  expect((await org.admin.get('/products')).items).toHaveLength(1);
  await phone.auditScreen('product-duplicate-serial');

  await phone.tapButton('Open that container');
  await expect(phone.getButton('Dispose')).toBeVisible();
  await phone.tapButton('Back');
  await expectFields(phone, { Name: 'Toluene' });
});

test('a suggested product is reused', async ({ phone, org }) => {
  await fillFields(phone, { Name: 'acet' });
  await expect(phone.getText('Is it one of these?')).toBeVisible();
  await phone.auditScreen('product-suggestions');

  await phone.tapButton(/^Acetone/);
  await saveContainer(phone);

  const { items } = await org.admin.get('/containers');
  expect(items[1].productId).toBe(items[0].productId);
});

test('a suggested manufacturer fills in its field', async ({ phone }) => {
  await fillFields(phone, { Name: 'Toluene', Manufacturer: 'nor' });
  await expect(phone.getButton('Norvale Chemical')).toBeVisible();
  await phone.auditScreen('product-manufacturers');

  await phone.tapButton('Norvale Chemical');

  await expectFields(phone, { Name: 'Toluene', Manufacturer: 'Norvale Chemical' });
});

test('each invalid field names its problem', async ({ phone }) => {
  await fillFields(phone, { Serial: 'ORG-123', Expiry: '05/06/2029' });
  await phone.tapButton('Save');

  await expect(phone.page.getByRole('alert')).toHaveText([
    'This field is required.',
    'This field is required.',
    'A serial is ORG- followed by 8 letters or digits.',
    'This could be May 6, 2029 or Jun 5, 2029. Write the month as a word.',
  ]);
  await phone.auditScreen('product-invalid');
});
