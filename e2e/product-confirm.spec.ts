import { STALLED_BARCODE } from '../dev/testing/stalled-lookup-source';
import { expect, test } from './support/fixtures';
import { expectFields, fillFields, saveContainer, scanProductCode } from './support/product-steps';
import { startScanning, typeCode } from './support/scanner-steps';
import { getSessionFilter } from './support/session-steps';

const KNOWN_UPC = '899871100106';
const UNKNOWN_UPC = '078100003146';
const GLYCINE = { name: 'Glycine', size: '500 g', manufacturer: 'Aldrich', partNumber: 'Q9901' };

async function listContainers(org) {
  return (await org.admin.get('/containers')).items;
}

test.beforeEach(({ phone, org }) => startScanning(phone, org.member, org.shelf));

test('Acceptance check 2: a UPC that the provider knows adds one container', async ({ phone }) => {
  await scanProductCode(phone, 'upca', KNOWN_UPC);
  await expectFields(phone, {
    Barcode: KNOWN_UPC,
    Name: 'Acetone',
    Size: '1 L',
    Manufacturer: 'Halvern Scientific',
  });
  await phone.auditScreen('product-found');

  await saveContainer(phone);
  await phone.tapButton('Done');

  await expect(getSessionFilter(phone, 'Counted 1')).toBeVisible();
});

test('Acceptance check 3: an unknown code opens a blank form with the barcode', async ({
  phone,
}) => {
  await scanProductCode(phone, 'code128', 'LAB-0042');

  await expect(phone.getText('Unknown barcode')).toBeVisible();
  await expectFields(phone, {
    Barcode: 'LAB-0042',
    Name: '',
    Size: '',
    Manufacturer: '',
    'Part number': '',
  });
  await phone.auditScreen('product-unknown');
});

test('a UPC-A and a GS1 DataMatrix of one GTIN give two containers of one product', async ({
  phone,
  org,
}) => {
  await scanProductCode(phone, 'upca', UNKNOWN_UPC);
  await fillFields(phone, { Name: 'Citric acid', Manufacturer: 'Corvane Reagents' });
  await saveContainer(phone);

  await scanProductCode(phone, 'gs1datamatrix', `(01)00${UNKNOWN_UPC}(17)290415(10)B77`);
  await expect(phone.getText('1 container in your organization')).toBeVisible();
  await expect(phone.getText('Pending approval')).toBeVisible();
  await phone.auditScreen('product-held');
  await saveContainer(phone);

  const containers = await listContainers(org);
  expect(containers).toHaveLength(2);
  expect(containers[0].productId).toBe(containers[1].productId);
  expect(containers).toContainEqual(expect.objectContaining({ lot: 'B77', expiry: '2029-04-15' }));
});

test('a source that times out shows "Needs connection", and saving still works', async ({
  phone,
  org,
}) => {
  await scanProductCode(phone, 'upca', STALLED_BARCODE);
  await fillFields(phone, { Name: 'Citric acid', Manufacturer: 'Corvane Reagents' });

  await expect(phone.getText('Needs connection')).toBeVisible();
  await phone.auditScreen('product-source-failed');
  await saveContainer(phone);

  expect(await listContainers(org)).toMatchObject([{ product: { barcode: STALLED_BARCODE } }]);
});

test('View SDS is offered straight after a save', async ({ phone }) => {
  await typeCode(phone, KNOWN_UPC);
  await expectFields(phone, { Name: 'Acetone' });
  await saveContainer(phone);

  await phone.tapButton('View SDS');

  await expect(phone.getButton('Retry SDS')).toBeVisible();
  await expect(phone.getText('Halvern Scientific · HS-1040')).toBeVisible();
});

test('the counter chooses among several matches', async ({ phone, org }) => {
  await org.admin.post('/products', GLYCINE);
  const name = 'Glycine for electrophoresis, suitable for cell culture, 99%';
  const { id } = await org.member.post('/products', { ...GLYCINE, name });

  await scanProductCode(phone, 'datamatrix', 'Q9901-500G,SLZZ0001');
  await expect(phone.getText('Which product is this?')).toBeVisible();
  await expectFields(phone, { Name: '', Lot: 'SLZZ0001' });
  await phone.tapButton(/^Glycine for/);
  await phone.auditScreen('product-choice');
  await saveContainer(phone);

  expect(await listContainers(org)).toMatchObject([{ productId: id, lot: 'SLZZ0001' }]);
});

test('an edit saves a separate, pending product', async ({ phone, org }) => {
  await org.admin.post('/products', { ...GLYCINE, barcode: '4699872100701' });
  await scanProductCode(phone, 'ean13', '4699872100701');
  await expectFields(phone, { Size: '500 g' });

  await fillFields(phone, { Size: '1 kg' });
  await expect(phone.getText('Saves as a separate product')).toBeVisible();
  await phone.auditScreen('product-edited');
  await saveContainer(phone);

  expect(await listContainers(org)).toMatchObject([
    { product: { size: '1 kg', approval: 'pending' } },
  ]);
});

test('a rejected product shows its reason and cannot be saved', async ({ phone, org }) => {
  const { id } = await org.member.post('/products', { ...GLYCINE, barcode: 'GLY-500' });
  await org.admin.post(`/products/${id}/reject`, { reason: 'Order the USP grade instead.' });

  await scanProductCode(phone, 'code39', 'GLY-500');

  await expect(phone.getText('Order the USP grade instead.')).toBeVisible();
  await expect(phone.getButton('Save')).toBeDisabled();
  await phone.auditScreen('product-rejected');
});

test('a case of twelve takes one label scan each', async ({ phone, org }) => {
  const [firstSerial, ...otherSerials] = Array.from(
    { length: 12 },
    (_, index) => `ORG-CASE${1001 + index}`,
  );
  await scanProductCode(phone, 'qrcode', `https://id.example/01/00${KNOWN_UPC}/10/B77`);
  await expectFields(phone, { Name: 'Acetone' });
  await phone.tapButton('Scan a label');
  await phone.camera.showSerial(firstSerial);
  await expectFields(phone, { Serial: firstSerial });
  await phone.tapButton('Save and add another');

  await phone.tapButton('Scan labels');
  for (const serial of otherSerials) {
    await phone.camera.showSerial(serial);
    await expect(phone.getText(new RegExp(`^Added ${serial}`))).toBeVisible();
  }
  await phone.tapButton('Done');

  await expect(phone.getText('12 containers added')).toBeVisible();
  await phone.auditScreen('product-case');
  const labels = (await listContainers(org)).map(({ serial, lot }) => `${serial} ${lot}`);
  expect(labels.sort()).toEqual([firstSerial, ...otherSerials].map((serial) => `${serial} B77`));
});

test('a label can be scanned before the product code', async ({ phone, org }) => {
  await scanProductCode(phone, 'qrcode', 'ORG-NEW12345');

  await phone.tapButton('Scan the product code');
  await scanProductCode(phone, 'upca', KNOWN_UPC);
  await expectFields(phone, { Name: 'Acetone', Serial: 'ORG-NEW12345' });
  await saveContainer(phone);

  expect(await listContainers(org)).toMatchObject([{ serial: 'ORG-NEW12345' }]);
});

test('a product typed once offline fills in its next container', async ({ phone, org }) => {
  await phone.setOffline(true);
  await scanProductCode(phone, 'upca', UNKNOWN_UPC);
  await expect(phone.getText('Needs connection')).toBeVisible();
  await fillFields(phone, { Name: 'Citric acid', Manufacturer: 'Corvane Reagents' });
  await saveContainer(phone);

  await scanProductCode(phone, 'gs1datamatrix', `(01)00${UNKNOWN_UPC}(10)B78`);
  await expectFields(phone, { Name: 'Citric acid' });
  await saveContainer(phone);
  await phone.setOffline(false);

  await expect.poll(() => listContainers(org)).toHaveLength(2);
  expect((await org.admin.get('/products')).items).toHaveLength(1);
});
