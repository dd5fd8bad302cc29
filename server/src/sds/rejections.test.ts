import { ApiCaller } from '@reagentry/dev/testing/api-caller';
import {
  ACETONE,
  renderAcetoneSheet,
  renderScannedSheet,
} from '@reagentry/dev/testing/sample-documents';
import { decideOnSheet, findSdsMatch, uploadSheet } from '@reagentry/dev/testing/sds-api';
import { describe, expect, onTestFinished, test } from 'vitest';
import { createServer } from '../create-server';
import { setUpSdsTestServer } from './test/sds-test-server';

const { server, source, createAcetoneOrganization } = setUpSdsTestServer();
const rejectedSheet = await renderAcetoneSheet({ printDate: '2026-10-14' });
const olderSheet = await renderAcetoneSheet({ revisionDate: '2020-01-15' });

/** Creates an organization whose member has rejected `sheet`, the only one listed. */
async function createOrganizationWithRejection(sheet = rejectedSheet) {
  const org = await createAcetoneOrganization();
  source.listFile('/a.pdf', sheet);
  await decideOnSheet(org.member, org.productId, 'reject');
  return org;
}

describe('a rejected sheet does not return', () => {
  test('for another user', async () => {
    const { admin, sdsPath } = await createOrganizationWithRejection();
    expect(await admin.get(sdsPath)).toEqual({ match: null, rejectedCount: 1 });
  });

  test.each([
    ['from a mirror', '/mirror/acetone.pdf'],
    ['under a new query string', '/a.pdf?download=2'],
  ])('%s', async (_description, path) => {
    const { member, productId } = await createOrganizationWithRejection();
    const url = source.listFile(path, rejectedSheet);
    expect(await findSdsMatch(member, productId)).toBeNull();
    expect(source.downloadedUrls).toContain(url);
  });

  test('from a mirror, when it has no text', async () => {
    const scannedSheet = await renderScannedSheet();
    const { member, productId } = await createOrganizationWithRejection(scannedSheet);
    source.listFile('/mirror.pdf', scannedSheet);
    expect(await findSdsMatch(member, productId)).toBeNull();
  });

  test('with a new print date', async () => {
    const { member, productId } = await createOrganizationWithRejection();
    source.listFile('/reprint.pdf', await renderAcetoneSheet({ printDate: '2026-12-28' }));
    expect(await findSdsMatch(member, productId)).toBeNull();
  });

  test('when its link serves other content', async () => {
    const { member, productId } = await createOrganizationWithRejection();
    source.hostFile('/a.pdf', olderSheet);
    await server.query(`UPDATE sds_downloads SET expires_at = 'epoch'`);
    expect(await findSdsMatch(member, productId)).toBeNull();
  });

  test('from a mirror, when an earlier sheet at its link was rejected too', async () => {
    const { member, productId, sdsPath } = await createAcetoneOrganization();
    source.listFile('/a.pdf', olderSheet);
    const firstMatch = await findSdsMatch(member, productId);
    source.hostFile('/a.pdf', rejectedSheet);
    await server.query(`UPDATE sds_downloads SET expires_at = 'epoch'`);
    const secondMatch = await findSdsMatch(member, productId);
    for (const { documentUrl, documentId } of [firstMatch, secondMatch]) {
      await member.post(`${sdsPath}/reject`, { documentUrl, documentId });
    }
    source.listFile('/mirror.pdf', rejectedSheet);
    expect(await findSdsMatch(member, productId)).toBeNull();
  });

  test('when it is removed from the library and uploaded again', async () => {
    const { admin, productId } = await createAcetoneOrganization();
    const { id } = await uploadSheet(admin, rejectedSheet);
    await decideOnSheet(admin, productId, 'reject');
    await admin.delete(`/sds-documents/${id}`);
    await uploadSheet(admin, rejectedSheet);
    expect(await findSdsMatch(admin, productId)).toBeNull();
  });

  test('from a newly started server', async () => {
    const { member, productId } = await createOrganizationWithRejection();
    const secondServer = await createServer(server.options);
    onTestFinished(() => secondServer.close());
    await secondServer.listen(0, '127.0.0.1');
    const caller = new ApiCaller(await secondServer.getUrl(), member.accessToken);
    expect(await findSdsMatch(caller, productId)).toBeNull();
  });

  test('for an edited copy of the product', async () => {
    const { member, productId } = await createOrganizationWithRejection();
    const copy = await member.post('/products', {
      ...ACETONE,
      size: '4 L',
      originalProductId: productId,
    });
    expect(await member.get(`/products/${copy.id}/sds`)).toEqual({ match: null, rejectedCount: 1 });
  });

  test('from a search that was already running', async () => {
    const { admin, member, productId, sdsPath } = await createAcetoneOrganization();
    const { id } = await uploadSheet(admin, rejectedSheet);
    source.search.mockImplementationOnce(async () => {
      const documentUrl = `${server.options.publicUrl}/sds-documents/${id}/file`;
      await admin.post(`${sdsPath}/reject`, { documentUrl });
      return [];
    });
    expect(await findSdsMatch(member, productId)).toBeNull();
  });
});

test('a rejection affects no other product', async () => {
  const { member } = await createOrganizationWithRejection();
  const otherPack = await member.post('/products', { ...ACETONE, size: '4 L' });
  expect(await findSdsMatch(member, otherPack.id)).toMatchObject({ state: 'candidate' });
});

test('simultaneous retries reject one document', async () => {
  const { admin, member, productId, sdsPath } = await createAcetoneOrganization();
  const documentUrl = source.listFile('/a.pdf', rejectedSheet);
  const nextUrl = source.listFile('/b.pdf', olderSheet);
  await findSdsMatch(member, productId);
  await Promise.all(
    [admin, member, admin, member].map((user) => user.post(`${sdsPath}/reject`, { documentUrl })),
  );
  expect(await member.get(sdsPath)).toMatchObject({
    match: { documentUrl: nextUrl },
    rejectedCount: 1,
  });
});

test('not even an admin’s database role can delete a rejection', async () => {
  const { admin, sdsPath } = await createOrganizationWithRejection();
  await server.queryAs(admin, 'DELETE FROM sds_rejections');
  expect(await admin.get(sdsPath)).toMatchObject({ rejectedCount: 1 });
});
