import { buildUploadForm } from '@reagentry/dev/testing/api-caller';
import { startLoopbackServer } from '@reagentry/dev/testing/loopback-server';
import {
  renderAcetoneSheet,
  renderCertificate,
  renderScannedSheet,
} from '@reagentry/dev/testing/sample-documents';
import { decideOnSheet, findSdsMatch, uploadSheet } from '@reagentry/dev/testing/sds-api';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { SheetReader } from '../reader';
import { setUpSdsTestServer } from '../test/sds-test-server';

const { server, source, createAcetoneOrganization } = setUpSdsTestServer();

describe('what is offered', () => {
  test('offers a matching sheet as a candidate, and says what matched', async () => {
    const { member, sdsPath } = await createAcetoneOrganization();
    const url = source.listFile('/a.pdf', await renderAcetoneSheet());
    expect(await member.get(sdsPath)).toMatchObject({
      rejectedCount: 0,
      match: {
        documentUrl: url,
        source: 'Test source',
        state: 'candidate',
        matchedBy: 'partNumber',
        matchedValue: 'HS-1040',
        signalWord: 'Danger',
        pageCount: 3,
      },
    });
  });

  test.each([
    ['another maker’s sheet', () => renderAcetoneSheet({ manufacturer: 'Corvane Reagents' })],
    [
      'another product’s sheet',
      () => renderAcetoneSheet({ name: 'Toluene', partNumber: 'HS-1480' }),
    ],
    ['a document that is not an SDS', renderCertificate],
    ['a web page', () => Buffer.from('<html>Sign in to download</html>')],
    ['a dead link', () => 404],
  ])('does not offer %s', async (_description, createFile) => {
    const { member, productId } = await createAcetoneOrganization();
    source.listFile('/a.pdf', await createFile());
    expect(await findSdsMatch(member, productId)).toBeNull();
  });

  test('does not download from a private address that is not trusted', async () => {
    const { member, productId } = await createAcetoneOrganization();
    const handleRequest = vi.fn((_request, response) => response.end());
    const untrustedServer = await startLoopbackServer(handleRequest);
    onTestFinished(untrustedServer.stop);
    source.links = [{ url: `${untrustedServer.url}/a.pdf`, source: 'Test', revisionDate: null }];
    expect(await findSdsMatch(member, productId)).toBeNull();
    expect(handleRequest).not.toHaveBeenCalled();
  });

  test('offers a sheet that the catalog links to', async () => {
    const { admin, productId } = await createAcetoneOrganization();
    const url = source.hostFile('/a.pdf', await renderAcetoneSheet());
    const csv = `Name,Manufacturer,PartNumber,SDS\nAcetone,Halvern Scientific,HS-1040,${url}`;
    await admin.post('/catalog', buildUploadForm('catalog.csv', csv));
    expect(await findSdsMatch(admin, productId)).toMatchObject({
      documentUrl: url,
      source: 'Catalog',
    });
  });

  test('does not offer a library sheet without text, which nothing ties to the product', async () => {
    const { admin, productId } = await createAcetoneOrganization();
    await uploadSheet(admin, await renderScannedSheet());
    expect(await findSdsMatch(admin, productId)).toBeNull();
  });

  test('does not offer a sheet without text that only the fallback search by name found', async () => {
    const { member, productId } = await createAcetoneOrganization();
    source.listFile('/scan.pdf', await renderScannedSheet());
    source.search.mockImplementation(async (_, query) => (query === 'Acetone' ? source.links : []));
    expect(await findSdsMatch(member, productId)).toBeNull();
  });

  test('does not fall back from the maker’s sheet to that of a foreign company of the same name', async () => {
    const { admin, productId } = await createAcetoneOrganization();
    const foreignSheet = { manufacturer: 'Halvern (Pty) Ltd', partNumber: null };
    await uploadSheet(admin, await renderAcetoneSheet({ manufacturer: 'Halvern Inc.' }));
    await uploadSheet(admin, await renderAcetoneSheet(foreignSheet));
    await decideOnSheet(admin, productId, 'reject');
    expect(await findSdsMatch(admin, productId)).toBeNull();
  });

  test('answers 404 for another organization’s product', async () => {
    const { sdsPath } = await createAcetoneOrganization();
    const { admin: outsider } = await server.createOrganization();
    expect((await outsider.request('GET', sdsPath)).status).toBe(404);
  });
});

describe('order', () => {
  test('goes from part number, newest first, to name and then to unchecked', async () => {
    const { member, productId } = await createAcetoneOrganization();
    const newestNameSheet = { partNumber: null, revisionDate: '2026-03-16' };
    const expected = [
      [source.listFile('/scan.pdf', await renderScannedSheet()), 'unchecked'],
      [source.listFile('/name.pdf', await renderAcetoneSheet(newestNameSheet)), 'name'],
      [
        source.listFile('/old.pdf', await renderAcetoneSheet({ revisionDate: '2020-01-15' })),
        'partNumber',
      ],
      [source.listFile('/new.pdf', await renderAcetoneSheet()), 'partNumber'],
    ].reverse();
    for (const [documentUrl, matchedBy] of expected) {
      const match = await decideOnSheet(member, productId, 'reject');
      expect(match).toMatchObject({ documentUrl, matchedBy });
    }
  });

  test.each([
    ['*', 'en'],
    ['fr-CA', 'fr'],
    ['en;q=0.5, fr;q=0.9', 'fr'],
  ])('Accept-Language: %s puts the %s sheet first', async (header, expectedLanguage) => {
    const { admin, sdsPath } = await createAcetoneOrganization();
    await uploadSheet(admin, await renderAcetoneSheet());
    const { id } = await uploadSheet(admin, await renderAcetoneSheet({ hazard: 'irritant' }));
    await server.query(
      `UPDATE sds_documents SET facts = facts || '{"language": "fr"}' WHERE id = $1`,
      [id],
    );
    const { body } = await admin.request('GET', sdsPath, undefined, { 'accept-language': header });
    expect(body.match.language).toBe(expectedLanguage);
  });

  test('searches by name only if the part number finds nothing', async () => {
    const { member, productId } = await createAcetoneOrganization();
    source.listFile('/a.pdf', await renderAcetoneSheet());
    source.search.mockResolvedValueOnce([]);
    expect(await findSdsMatch(member, productId)).not.toBeNull();
    expect(source.search.mock.calls).toEqual([
      ['Halvern Scientific', 'HS-1040'],
      ['Halvern Scientific', 'Acetone'],
    ]);
  });
});

test.each([
  ['the printed one', '2024-09-23', '2019-01-31', '2024-09-23'],
  ['the source’s if none is printed', undefined, '2019-01-31', '2019-01-31'],
  ['never the print date', undefined, null, null],
])('the revision date is %s', async (_description, printedDate, sourceDate, expected) => {
  const { member, productId } = await createAcetoneOrganization();
  const sheet = await renderAcetoneSheet({ revisionDate: printedDate, printDate: '2026-11-30' });
  source.listFile('/a.pdf', sheet, sourceDate);
  expect(await findSdsMatch(member, productId)).toMatchObject({ revisionDate: expected });
});

describe('failures', () => {
  test('a failed source is an error, and the next search recovers', async () => {
    const { member, productId, sdsPath } = await createAcetoneOrganization();
    const url = source.listFile('/a.pdf', await renderAcetoneSheet());
    source.search.mockRejectedValue(new Error('Connection reset'));
    expect(await member.request('GET', sdsPath)).toMatchObject({
      status: 503,
      body: { code: 'source_unreachable' },
    });
    source.search.mockReset();
    expect(await findSdsMatch(member, productId)).toMatchObject({ documentUrl: url });
  });

  test('a link whose host fails is an error, and the next search recovers', async () => {
    const { member, productId, sdsPath } = await createAcetoneOrganization();
    source.listFile('/a.pdf', 502);
    expect((await member.request('GET', sdsPath)).status).toBe(503);
    const url = source.hostFile('/a.pdf', await renderAcetoneSheet());
    expect(await findSdsMatch(member, productId)).toMatchObject({ documentUrl: url });
  });

  test('failing links do not hide a working one', async () => {
    const { member, productId } = await createAcetoneOrganization();
    source.listFile('/dead.pdf', 404);
    source.listFile('/failing.pdf', 500);
    const url = source.listFile('/a.pdf', await renderAcetoneSheet());
    expect(await findSdsMatch(member, productId)).toMatchObject({ documentUrl: url });
  });

  test('a failed source does not hide the library', async () => {
    const { admin, productId } = await createAcetoneOrganization();
    const { id } = await uploadSheet(admin, await renderAcetoneSheet());
    source.search.mockRejectedValue(new Error('Connection reset'));
    expect(await findSdsMatch(admin, productId)).toMatchObject({ documentId: id });
  });
});

describe('cached candidates', () => {
  test('a retry searches, downloads and reads nothing again', async () => {
    const { member, productId } = await createAcetoneOrganization();
    const readSheet = vi.spyOn(server.app.get(SheetReader), 'readSheet');
    source.listFile('/a.pdf', await renderAcetoneSheet());
    const url = source.listFile('/b.pdf', await renderAcetoneSheet({ revisionDate: '2020-01-15' }));
    await decideOnSheet(member, productId, 'reject');
    expect(await findSdsMatch(member, productId)).toMatchObject({ documentUrl: url });
    expect(source.search).toHaveBeenCalledTimes(1);
    expect(source.downloadedUrls).toHaveLength(2);
    expect(readSheet).toHaveBeenCalledTimes(2);
  });

  test('with no candidate left, a search finds what the source has gained', async () => {
    const { member, productId } = await createAcetoneOrganization();
    expect(await findSdsMatch(member, productId)).toBeNull();
    const url = source.listFile('/a.pdf', await renderAcetoneSheet());
    expect(await findSdsMatch(member, productId)).toMatchObject({ documentUrl: url });
  });

  test('an expired download picks up a new revision at the same link', async () => {
    const { member, productId } = await createAcetoneOrganization();
    source.listFile('/a.pdf', await renderAcetoneSheet());
    await findSdsMatch(member, productId);
    source.hostFile('/a.pdf', await renderAcetoneSheet({ revisionDate: '2026-03-16' }));
    await server.query(`UPDATE sds_downloads SET expires_at = 'epoch'`);
    expect(await findSdsMatch(member, productId)).toMatchObject({ revisionDate: '2026-03-16' });
  });

  test('an expired search keeps its candidates while the source is down', async () => {
    const { member, productId } = await createAcetoneOrganization();
    const url = source.listFile('/a.pdf', await renderAcetoneSheet());
    await findSdsMatch(member, productId);
    source.search.mockRejectedValue(new Error('Connection reset'));
    await server.query(`UPDATE sds_searches SET expires_at = 'epoch'`);
    expect(await findSdsMatch(member, productId)).toMatchObject({ documentUrl: url });
  });
});
