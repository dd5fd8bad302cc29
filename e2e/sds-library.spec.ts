import { InventoryClient } from '../dev/testing/inventory-client';
import {
  ACETONE,
  renderAcetoneSheet,
  renderCertificate,
  renderScannedSheet,
} from '../dev/testing/sample-documents';
import { uploadSheet } from '../dev/testing/sds-api';
import { openAdminScreen } from './support/admin-steps';
import { expect, test } from './support/fixtures';
import { choosePdfs, getDrawnPage } from './support/sds-steps';

const TOLUENE = { ...ACETONE, name: 'Toluene', partNumber: 'HS-1480' };

test('adding many PDFs gives a result for each', async ({ phone, org }) => {
  await uploadSheet(org.admin, await renderAcetoneSheet(TOLUENE));
  await openAdminScreen(phone, org.admin, 'SDS library');
  await choosePdfs(phone, 'Add PDFs', {
    'Halvern_Acetone_HS-1040_rev2024_EN.pdf': await renderAcetoneSheet(),
    'toluene.pdf': await renderAcetoneSheet(TOLUENE),
    'certificate.pdf': await renderCertificate(),
    'scan.pdf': await renderScannedSheet(),
    'truncated.pdf': Buffer.from('%PDF-1.7'),
  });

  await expect(phone.getText('1 sheet added · 3 files need a look')).toBeVisible();
  for (const label of ['Added', 'Already added', 'Not an SDS', 'No text', 'Failed']) {
    await expect(phone.getText(label)).toBeVisible();
  }
  await expect(phone.getText('This file is not a PDF, or it is damaged.')).toBeVisible();
  await phone.auditScreen('library-uploads');
});

test('a batch pauses without a connection, and can be resumed', async ({ phone, org }) => {
  await openAdminScreen(phone, org.admin, 'SDS library');
  await expect(phone.getText('No sheets yet')).toBeVisible();
  await phone.auditScreen('library-empty');
  await phone.setOffline(true);
  await choosePdfs(phone, 'Add PDFs', {
    'acetone.pdf': await renderAcetoneSheet(),
    'toluene.pdf': await renderAcetoneSheet(TOLUENE),
  });
  await expect(phone.getButton('Resume')).toBeVisible();
  await expect(phone.getText('Paused · 0 of 2 done')).toBeVisible();
  await phone.auditScreen('library-paused');

  await phone.setOffline(false);
  await phone.tapButton('Resume');
  await expect(phone.getText('2 sheets added')).toBeVisible();
});

test('only a sheet that no product has accepted can be removed', async ({ phone, org }) => {
  const { id: productId } = await org.admin.post('/products', ACETONE);
  await uploadSheet(org.admin, await renderScannedSheet());
  await uploadSheet(org.admin, await renderAcetoneSheet(), { productId });
  await uploadSheet(org.admin, await renderAcetoneSheet(TOLUENE));
  await openAdminScreen(phone, org.admin, 'SDS library');
  await expect(phone.getText('Accepted for 1 product')).toBeVisible();
  await expect(phone.getButton('Remove Acetone')).toBeHidden();
  await phone.auditScreen('library-sheets');

  await phone.tapButton('Remove Toluene');
  await phone.tapButton('Remove');
  await expect(phone.getText('Toluene')).toBeHidden();
});

test('a sheet found by its part number opens', async ({ phone, org }) => {
  await uploadSheet(org.admin, await renderAcetoneSheet());
  await uploadSheet(org.admin, await renderAcetoneSheet(TOLUENE));
  await openAdminScreen(phone, org.admin, 'SDS library');
  await expect(phone.getText('Acetone')).toBeVisible();
  await phone.getField('Search sheets').fill('hs-1480');
  await expect(phone.getText('Acetone')).toBeHidden();
  await phone.tapButton(/^Toluene/);
  await expect(getDrawnPage(phone, 1)).toBeVisible();
  await phone.auditScreen('library-document');
});

test('a product leaves the Missing list once its sheet is accepted', async ({ phone, org }) => {
  const inventory = new InventoryClient(org.admin);
  await inventory.seedContainers(org.shelf, 1, ACETONE);
  await inventory.seedContainers(org.shelf, 3, TOLUENE);
  await openAdminScreen(phone, org.admin, 'SDS library');
  await phone.page.getByRole('radio', { name: 'Missing' }).click();
  const rows = phone.getButton(/\d container/);
  await expect(rows).toHaveText([/^Toluene.*3 containers/, /^Acetone.*1 container/]);
  await phone.auditScreen('library-missing');

  await rows.first().click();
  await phone.tapButton('Mark as correct');
  await expect(phone.getText('Marked as correct')).toBeVisible();
  await phone.tapButton('Back');
  await expect(rows).toHaveText([/^Acetone/]);
});
