import { renderAcetoneSheet } from '@reagentry/dev/testing/sample-documents';
import { decideOnSheet, findSdsMatch, uploadSheet } from '@reagentry/dev/testing/sds-api';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createServer } from '../create-server';
import { FactsUpgradeService } from './facts-upgrade.service';
import { SheetReader } from './reader';
import { setUpSdsTestServer } from './test/sds-test-server';

const { server, createAcetoneOrganization } = setUpSdsTestServer();
const sheet = await renderAcetoneSheet({ printDate: '2026-10-14' });
const reprint = await renderAcetoneSheet({ printDate: '2026-12-28' });

/** Uploads `content`, and stores `oldFacts` for it as if reader version 1 had found them. */
async function uploadOutdatedSheet(admin, content: Buffer, oldFacts = {}) {
  const { id } = await uploadSheet(admin, content);
  await server.query('UPDATE sds_documents SET facts = facts || $2 WHERE id = $1', [
    id,
    { ...oldFacts, readerVersion: 1 },
  ]);
  return id;
}

function upgradeDocuments() {
  return server.app.get(FactsUpgradeService).upgradeDocuments();
}

test('a starting server offers a sheet that the earlier reader did not recognize', async () => {
  const { admin, productId } = await createAcetoneOrganization();
  const documentId = await uploadOutdatedSheet(admin, sheet, { isSds: false });
  await server.query('DELETE FROM sds_library_keys WHERE document_id = $1', [documentId]);

  const restartedApp = await createServer(server.options);
  onTestFinished(() => restartedApp.close());
  await restartedApp.init();

  await expect
    .poll(() => findSdsMatch(admin, productId), { timeout: 30_000 })
    .toMatchObject({ documentId });
});

test('the library finds a sheet by its new facts', async () => {
  const { admin } = await createAcetoneOrganization();
  const id = await uploadOutdatedSheet(admin, sheet);
  await server.query(`UPDATE sds_library_entries SET search_text = ''`);

  await upgradeDocuments();

  expect((await admin.get('/sds-documents?q=halvern')).items).toMatchObject([{ id }]);
});

test('an accepted sheet stays accepted, and shows the new revision date', async () => {
  const { admin, productId } = await createAcetoneOrganization();
  await uploadOutdatedSheet(admin, sheet, { revisionDate: '2026-10-14' });
  await decideOnSheet(admin, productId, 'accept');

  await upgradeDocuments();

  expect(await findSdsMatch(admin, productId)).toMatchObject({
    state: 'accepted',
    revisionDate: '2024-09-23',
  });
});

test('a rejection recognizes a new reprint although the fingerprint changed', async () => {
  const { admin, productId } = await createAcetoneOrganization();
  await uploadOutdatedSheet(admin, sheet, { textFingerprint: 'old' });
  await decideOnSheet(admin, productId, 'reject');

  await upgradeDocuments();
  await uploadSheet(admin, reprint);

  expect(await findSdsMatch(admin, productId)).toBeNull();
});

test('a rejection whose document was removed still recognizes a stored reprint', async () => {
  const { admin, productId } = await createAcetoneOrganization();
  const rejectedId = await uploadOutdatedSheet(admin, sheet, { textFingerprint: 'old' });
  await decideOnSheet(admin, productId, 'reject');
  await admin.delete(`/sds-documents/${rejectedId}`);
  await uploadOutdatedSheet(admin, reprint, { textFingerprint: 'old' });

  await upgradeDocuments();

  expect(await findSdsMatch(admin, productId)).toBeNull();
});

test('an unexpected failure on one document does not stop the others', async () => {
  const { admin } = await createAcetoneOrganization();
  await uploadOutdatedSheet(admin, sheet);
  await uploadOutdatedSheet(admin, reprint);
  const readSheet = vi.spyOn(server.app.get(SheetReader), 'readSheet');
  onTestFinished(() => readSheet.mockRestore());
  readSheet.mockRejectedValueOnce(new TypeError('Unexpected failure'));

  await upgradeDocuments();

  const outdatedRows = await server.query(
    `SELECT FROM sds_documents WHERE facts->>'readerVersion' = '1'`,
  );
  expect(outdatedRows).toHaveLength(1);
});

test('a document that cannot be read again keeps its facts', async () => {
  const { admin, productId } = await createAcetoneOrganization();
  const documentId = await uploadOutdatedSheet(admin, sheet);
  await server.query(`UPDATE sds_documents SET content = '' WHERE id = $1`, [documentId]);

  await upgradeDocuments();

  expect(await findSdsMatch(admin, productId)).toMatchObject({ documentId });
});

test('the database refuses facts without a reader version, as a 1.0.0 server writes them', async () => {
  const { admin } = await createAcetoneOrganization();
  const { id } = await uploadSheet(admin, sheet);

  const update = server.query(
    `UPDATE sds_documents SET facts = facts - 'readerVersion' WHERE id = $1`,
    [id],
  );

  await expect(update).rejects.toThrow('sds_documents_reader_version_check');
});
