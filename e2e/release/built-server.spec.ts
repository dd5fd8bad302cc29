// What only the production build can break: the wiring in main.ts, worker entries and font files.
import { writeFile } from 'node:fs/promises';
import { buildUploadForm } from '../../dev/testing/api-caller';
import { ACETONE_BARCODE } from '../../dev/testing/http-sources';
import { CATALOG_CSV } from '../../dev/testing/populated-database';
import { ACETONE, renderAcetoneSheet } from '../../dev/testing/sample-documents';
import { findSdsMatch, uploadSheet } from '../../dev/testing/sds-api';
import { expect, test } from './support/fixtures';

test('a barcode is looked up at LOOKUP_URL', async ({ org }) => {
  const { matches } = await org.member.get(`/products/lookup?code=${ACETONE_BARCODE}`);

  expect(matches).toMatchObject([{ from: 'provider', ...ACETONE }]);
});

test('a sheet is found at SDS_SEARCH_URL', async ({ org }) => {
  const product = await org.admin.post('/products', ACETONE);

  const match = await findSdsMatch(org.member, product.id);

  expect(match).toMatchObject({ source: 'Sample sheets', matchedBy: 'partNumber' });
});

test('a catalog is imported', async ({ org }) => {
  const result = await org.admin.post('/catalog', buildUploadForm('catalog.csv', CATALOG_CSV));

  expect(result).toMatchObject({ added: 1, skipped: [] });
});

test('an uploaded sheet is read', async ({ org }) => {
  const result = await uploadSheet(org.admin, await renderAcetoneSheet());

  expect(result).toMatchObject({ isSds: true, partNumbers: [ACETONE.partNumber] });
});

test('labels are mailed as a PDF', async ({ deployment, org }) => {
  const source = { kind: 'blank', sheetCount: 1 };

  await org.admin.post('/labels', { source, template: 'avery5160' });
  await deployment.waitForJobs();

  const [message] = deployment.inbox.findMessages(org.admin.user.email);
  expect(message.attachments[0].content.toString()).toMatch(/^%PDF-/);
});

test('sds:import adds a directory of sheets to the library', async ({ deployment, org }) => {
  await writeFile(test.info().outputPath('acetone.pdf'), await renderAcetoneSheet());

  await deployment.runScript('sds:import', [
    '--admin-email',
    org.admin.user.email,
    test.info().outputDir,
  ]);

  const { items } = await org.admin.get('/sds-documents');
  expect(items).toMatchObject([{ filename: 'acetone.pdf', productName: 'Acetone' }]);
});
