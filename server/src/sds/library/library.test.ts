import { buildUploadForm } from '@reagentry/dev/testing/api-caller';
import {
  renderAcetoneSheet,
  renderCertificate,
  renderScannedSheet,
} from '@reagentry/dev/testing/sample-documents';
import { decideOnSheet, findSdsMatch, uploadSheet } from '@reagentry/dev/testing/sds-api';
import { LIMITS } from '@reagentry/domain';
import { describe, expect, test } from 'vitest';
import { renderPdf } from '../reader/test/sample-pdf';
import { setUpSdsTestServer } from '../test/sds-test-server';

const { server, createAcetoneOrganization } = setUpSdsTestServer();
const sheet = await renderAcetoneSheet();

describe('POST /sds-documents', () => {
  test('answers with what the sheet says', async () => {
    const { admin } = await server.createOrganization();
    expect(await uploadSheet(admin, sheet)).toEqual({
      id: expect.any(String),
      isSds: true,
      manufacturer: 'Halvern Scientific',
      productName: 'Acetone',
      partNumbers: ['HS-1040'],
      revisionDate: '2024-09-23',
      language: 'en',
      signalWord: 'Danger',
      pageCount: 3,
      isDuplicate: false,
    });
  });

  test.each([
    ['a document that is not an SDS', renderCertificate, false],
    ['a sheet without text', renderScannedSheet, null],
  ])('reports %s', async (_description, createFile, isSds) => {
    const { admin } = await server.createOrganization();
    expect(await uploadSheet(admin, await createFile())).toMatchObject({ isSds });
  });

  test.each([
    ['a file that is not a PDF', () => 'Acetone', 400, /not a PDF/],
    ['an empty file', () => '', 400, /not a PDF/],
    ['a locked PDF', () => renderPdf(() => {}, { userPassword: 'secret' }), 400, /password/],
    ['a file past the size limit', () => Buffer.alloc(LIMITS.sheetBytes + 1), 413, /25 MB/],
  ])('refuses %s', async (_description, createFile, status, message) => {
    const { admin } = await server.createOrganization();
    const form = buildUploadForm('sheet.pdf', await createFile());
    expect(await admin.request('POST', '/sds-documents', form)).toMatchObject({
      status,
      body: { message: expect.stringMatching(message) },
    });
  });

  test('stores simultaneous uploads of one file once', async () => {
    const { admin } = await server.createOrganization();
    const results = await Promise.all([uploadSheet(admin, sheet), uploadSheet(admin, sheet)]);
    expect(results.map(({ isDuplicate }) => isDuplicate).sort()).toEqual([false, true]);
    expect(results[0].id).toBe(results[1].id);
  });
});

describe('GET /sds-documents', () => {
  test('finds sheets by every word of the query, in any case', async () => {
    const { admin } = await server.createOrganization();
    await uploadSheet(admin, await renderAcetoneSheet({ name: 'Toluene', partNumber: 'HS-1480' }));
    const { id } = await uploadSheet(admin, sheet);
    const { items } = await admin.get('/sds-documents?q=hs-1040+HALVERN');
    expect(items).toMatchObject([{ id, filename: 'sheet.pdf', acceptedCount: 0 }]);
  });

  test('pages with no gap or repeat', async () => {
    const { id: orgId, admin } = await server.createOrganization();
    await server.query(
      `WITH documents AS (
        INSERT INTO sds_documents (org_id, content_hash, facts, content)
        SELECT $1, generate_series(1, 150), '{"readerVersion": 2}', '' RETURNING id
      )
      INSERT INTO sds_library_entries (org_id, document_id, filename, search_text)
      SELECT $1, id, 'sheet.pdf', '' FROM documents`,
      [orgId],
    );
    const firstPage = await admin.get('/sds-documents');
    const secondPage = await admin.get(`/sds-documents?cursor=${firstPage.nextCursor}`);
    const ids = [...firstPage.items, ...secondPage.items].map(({ id }) => id);
    expect([ids.length, new Set(ids).size]).toEqual([150, 150]);
  });
});

describe('DELETE /sds-documents/:id', () => {
  test('removes a candidate and its file', async () => {
    const { admin, productId } = await createAcetoneOrganization();
    const { id } = await uploadSheet(admin, sheet);
    await admin.delete(`/sds-documents/${id}`);
    expect(await findSdsMatch(admin, productId)).toBeNull();
    expect((await admin.request('GET', `/sds-documents/${id}/file`)).status).toBe(404);
  });

  test('refuses a sheet that a product has accepted', async () => {
    const { admin, productId } = await createAcetoneOrganization();
    const { id } = await uploadSheet(admin, sheet);
    await decideOnSheet(admin, productId, 'accept');
    expect((await admin.request('DELETE', `/sds-documents/${id}`)).status).toBe(409);
    expect((await admin.get('/sds-documents')).items).toMatchObject([{ id, acceptedCount: 1 }]);
  });
});

describe('access', () => {
  test.each([
    ['GET', '/sds-documents'],
    ['POST', '/sds-documents'],
    ['DELETE', `/sds-documents/${crypto.randomUUID()}`],
    ['GET', '/products/without-sds'],
  ])('a member’s %s is refused (%#)', async (method, path) => {
    const { member } = await server.createOrganization();
    expect((await member.request(method, path)).status).toBe(403);
  });

  test('another organization is neither offered a sheet nor given its file', async () => {
    const { admin: owner } = await server.createOrganization();
    const { id } = await uploadSheet(owner, sheet);
    const { admin: outsider, productId } = await createAcetoneOrganization();
    expect(await findSdsMatch(outsider, productId)).toBeNull();
    expect((await outsider.request('GET', `/sds-documents/${id}/file`)).status).toBe(404);
  });
});
