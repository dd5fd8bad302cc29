import { buildUploadForm } from '@reagentry/dev/testing/api-caller';
import {
  ACETONE,
  renderAcetoneSheet,
  renderCertificate,
  renderScannedSheet,
} from '@reagentry/dev/testing/sample-documents';
import { decideOnSheet, findSdsMatch, uploadSheet } from '@reagentry/dev/testing/sds-api';
import { describe, expect, test } from 'vitest';
import { setUpSdsTestServer } from './test/sds-test-server';

const { server, source, createAcetoneOrganization } = setUpSdsTestServer();
const sheet = await renderAcetoneSheet();
const olderSheet = await renderAcetoneSheet({ revisionDate: '2020-01-15' });
const tolueneSheet = await renderAcetoneSheet({ name: 'Toluene', partNumber: 'HS-1480' });

async function createOrganizationWithDecision(decision: 'accept' | 'reject') {
  const org = await createAcetoneOrganization();
  const documentUrl = source.listFile('/a.pdf', sheet);
  const otherUrl = source.listFile('/b.pdf', olderSheet);
  await decideOnSheet(org.member, org.productId, decision);
  return { ...org, documentUrl, otherUrl };
}

describe('an accepted sheet', () => {
  test('names who accepted it', async () => {
    const { admin, productId } = await createOrganizationWithDecision('accept');
    expect(await findSdsMatch(admin, productId)).toMatchObject({
      state: 'accepted',
      acceptedByName: 'Test Counter',
      acceptedAt: expect.any(String),
    });
  });

  test('opens after its link has died and the source has failed', async () => {
    const { member, productId } = await createOrganizationWithDecision('accept');
    source.files.clear();
    source.search.mockRejectedValue(new Error('Connection reset'));
    await server.query(`UPDATE sds_downloads SET expires_at = 'epoch'`);
    const { documentId } = await findSdsMatch(member, productId);
    expect(await member.get(`/sds-documents/${documentId}/file`)).toEqual(sheet);
  });

  test('is not displaced by a newer revision', async () => {
    const { admin, productId, documentUrl } = await createOrganizationWithDecision('accept');
    await uploadSheet(admin, await renderAcetoneSheet({ revisionDate: '2026-03-16' }));
    expect(await findSdsMatch(admin, productId)).toMatchObject({ documentUrl });
  });

  test('can be accepted again, which changes nothing', async () => {
    const { admin, productId } = await createOrganizationWithDecision('accept');
    const expected = await decideOnSheet(admin, productId, 'accept');
    expect(await findSdsMatch(admin, productId)).toEqual(expected);
  });

  test('can be rejected', async () => {
    const { member, productId, otherUrl } = await createOrganizationWithDecision('accept');
    await decideOnSheet(member, productId, 'reject');
    expect(await findSdsMatch(member, productId)).toMatchObject({
      documentUrl: otherUrl,
      state: 'candidate',
    });
  });
});

describe('accepting is refused', () => {
  test('for a rejected sheet', async () => {
    const { admin, sdsPath, documentUrl } = await createOrganizationWithDecision('reject');
    const reply = await admin.request('POST', `${sdsPath}/accept`, { documentUrl });
    expect(reply).toMatchObject({ status: 409, body: { code: 'sds_rejected' } });
  });

  test('for a mirror of a rejected sheet', async () => {
    const { admin, productId, sdsPath } = await createAcetoneOrganization();
    source.listFile('/a.pdf', sheet);
    const documentUrl = source.listFile('/mirror.pdf', sheet);
    await decideOnSheet(admin, productId, 'reject');
    const reply = await admin.request('POST', `${sdsPath}/accept`, { documentUrl });
    expect(reply).toMatchObject({ status: 409, body: { code: 'sds_rejected' } });
  });

  test('for a sheet that was never offered', async () => {
    const { member, productId, sdsPath } = await createAcetoneOrganization();
    const documentUrl = source.listFile('/toluene.pdf', tolueneSheet);
    await findSdsMatch(member, productId);
    const reply = await member.request('POST', `${sdsPath}/accept`, { documentUrl });
    expect(reply).toMatchObject({ status: 409, body: { code: 'sds_not_offered' } });
  });

  test('if the link has served another document since it was shown', async () => {
    const { member, productId, sdsPath } = await createAcetoneOrganization();
    source.listFile('/a.pdf', olderSheet);
    const { documentUrl, documentId } = await findSdsMatch(member, productId);
    source.hostFile('/a.pdf', sheet);
    await server.query(`UPDATE sds_downloads SET expires_at = 'epoch'`);
    await findSdsMatch(member, productId);
    const reply = await member.request('POST', `${sdsPath}/accept`, { documentUrl, documentId });
    expect(reply).toMatchObject({ status: 409, body: { code: 'sds_not_offered' } });
  });

  test('once another sheet is accepted', async () => {
    const { admin, sdsPath, otherUrl } = await createOrganizationWithDecision('accept');
    const reply = await admin.request('POST', `${sdsPath}/accept`, { documentUrl: otherUrl });
    expect(reply).toMatchObject({ status: 409, body: { code: 'sds_already_accepted' } });
  });
});

test('a rejection wins over a simultaneous acceptance', async () => {
  const { admin, member } = await server.createOrganization();
  await uploadSheet(admin, sheet);
  for (let liters = 1; liters <= 15; liters++) {
    const { id } = await admin.post('/products', { ...ACETONE, size: `${liters} L` });
    const { documentUrl } = await findSdsMatch(member, id);
    await Promise.all([
      admin.request('POST', `/products/${id}/sds/accept`, { documentUrl }),
      member.post(`/products/${id}/sds/reject`, { documentUrl }),
    ]);
    expect(await findSdsMatch(member, id)).toBeNull();
  }
});

describe('editing the product', () => {
  test('turns the accepted sheet into a candidate if the part number changes', async () => {
    const { admin, productId, documentUrl } = await createOrganizationWithDecision('accept');
    source.reset();
    await admin.patch(`/products/${productId}`, { ...ACETONE, partNumber: null });
    expect(await findSdsMatch(admin, productId)).toMatchObject({
      documentUrl,
      state: 'candidate',
      matchedBy: 'name',
      acceptedByName: null,
    });
  });

  test('stops offering the accepted sheet if it is now another maker’s', async () => {
    const { admin, productId } = await createOrganizationWithDecision('accept');
    await admin.patch(`/products/${productId}`, { ...ACETONE, manufacturer: 'Corvane Reagents' });
    expect(await findSdsMatch(admin, productId)).toBeNull();
  });

  test('stops offering an attached sheet if it is now another maker’s', async () => {
    const { admin, productId } = await createAcetoneOrganization();
    await uploadSheet(admin, sheet, { productId });
    await admin.patch(`/products/${productId}`, { ...ACETONE, manufacturer: 'Corvane Reagents' });
    expect(await findSdsMatch(admin, productId)).toBeNull();
  });

  test('turns an attached sheet without text into an unchecked candidate that a member can accept', async () => {
    const { admin, member, productId } = await createAcetoneOrganization();
    await uploadSheet(admin, await renderScannedSheet(), { productId });
    await admin.patch(`/products/${productId}`, { ...ACETONE, partNumber: 'HS-1041' });
    const candidate = await decideOnSheet(member, productId, 'accept');
    expect(candidate).toMatchObject({ state: 'candidate', matchedBy: 'unchecked' });
  });

  test('keeps the acceptance if only the size changes', async () => {
    const { admin, productId } = await createOrganizationWithDecision('accept');
    await admin.patch(`/products/${productId}`, { ...ACETONE, size: '4 L' });
    expect(await findSdsMatch(admin, productId)).toMatchObject({ state: 'accepted' });
  });
});

describe('attaching by hand', () => {
  function attachIfMatching({ admin, productId }, content: Buffer) {
    const form = buildUploadForm('sheet.pdf', content, { productId, onlyIfMatching: 'true' });
    return admin.request('POST', '/sds-documents', form);
  }

  test.each([
    ['a sheet without text', renderScannedSheet],
    ['a document that is not an SDS', renderCertificate],
    ['another product’s sheet', () => tolueneSheet],
    ['a rejected sheet', () => sheet],
  ])('accepts %s', async (_description, createFile) => {
    const { admin, productId } = await createOrganizationWithDecision('reject');
    const { id } = await uploadSheet(admin, await createFile(), { productId });
    expect(await findSdsMatch(admin, productId)).toMatchObject({
      documentId: id,
      state: 'accepted',
      matchedBy: 'attached',
    });
  });

  test('replaces the accepted sheet', async () => {
    const org = await createOrganizationWithDecision('accept');
    const { body } = await attachIfMatching(org, olderSheet);
    expect(await findSdsMatch(org.admin, org.productId)).toMatchObject({ documentId: body.id });
  });

  test('an attached sheet that was rejected before can be rejected again', async () => {
    const { admin, productId } = await createAcetoneOrganization();
    await uploadSheet(admin, sheet);
    await decideOnSheet(admin, productId, 'reject');
    await uploadSheet(admin, sheet, { productId });
    await decideOnSheet(admin, productId, 'reject');
    expect(await findSdsMatch(admin, productId)).toBeNull();
  });

  test('onlyIfMatching refuses a mismatch, names the sheet’s product and stores nothing', async () => {
    const org = await createAcetoneOrganization();
    expect(await attachIfMatching(org, tolueneSheet)).toMatchObject({
      status: 409,
      body: { code: 'sds_mismatch', productName: 'Toluene' },
    });
    expect((await org.admin.get('/sds-documents')).items).toEqual([]);
  });

  test('onlyIfMatching refuses a rejected sheet', async () => {
    const org = await createOrganizationWithDecision('reject');
    expect(await attachIfMatching(org, sheet)).toMatchObject({
      status: 409,
      body: { code: 'sds_rejected' },
    });
  });
});
