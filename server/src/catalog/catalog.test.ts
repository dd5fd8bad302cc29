import { type ApiCaller, buildUploadForm } from '@reagentry/dev/testing/api-caller';
import { type CatalogImportResult, LIMITS, type LookupResponse } from '@reagentry/domain';
import { describe, expect, it } from 'vitest';
import { setUpTestServer } from '../../test/test-server';
import { buildCsv, buildXlsx, HEADER, METHANOL, replaceParts, TOLUENE } from './test/catalog-files';

const server = setUpTestServer();
const [UPC, EAN] = ['036000291452', '4006381333931'];
const SDS_URL = 'https://sheets.test/xylene.pdf';

function uploadFile(caller: ApiCaller, content: Uint8Array | string) {
  return caller.request<CatalogImportResult>('POST', '/catalog', buildUploadForm('list', content));
}

async function importRows(caller: ApiCaller, rows: string[][], header = HEADER) {
  return (await uploadFile(caller, buildCsv([header, ...rows]))).body;
}

async function findMatches(caller: ApiCaller, code: string) {
  const path = `/products/lookup?code=${encodeURIComponent(code)}`;
  return (await caller.get<LookupResponse>(path)).matches;
}

describe('importing a catalog', () => {
  it.each([
    ['CSV', buildCsv],
    ['.xlsx', buildXlsx],
  ])('makes the products of a %s file known to lookup', async (_format, buildFile) => {
    const { admin, member } = await server.createOrganization();

    const reply = await uploadFile(admin, await buildFile([HEADER, METHANOL, TOLUENE]));

    expect(reply.body).toEqual({ added: 2, updated: 0, skipped: [] });
    expect(await findMatches(member, `0${UPC}`)).toMatchObject([
      { from: 'catalog', name: 'Méthanol, "sec"', size: '250 µL', partNumber: '00456' },
    ]);
  });

  it.each([UPC, UPC.slice(1)])('finds a UPC that lost its leading zero by %s', async (code) => {
    const { admin } = await server.createOrganization();
    await importRows(admin, [[UPC.slice(1), 'Xylene', '', 'Acme', '']]);

    expect(await findMatches(admin, code)).toMatchObject([{ name: 'Xylene' }]);
  });

  it("finds a row without a barcode by a label's part number and size", async () => {
    const { admin } = await server.createOrganization();
    await importRows(admin, [
      ['', 'Glycine', '100 g', 'Sigma', 'G7126'],
      ['', 'Glycine', '1 kg', 'Sigma', 'G7126'],
    ]);

    expect(await findMatches(admin, 'G7126-1KG,SLBX1234')).toMatchObject([{ size: '1 kg' }]);
  });

  it('reports skipped rows and imports the rest', async () => {
    const { admin } = await server.createOrganization();

    const result = await importRows(admin, [METHANOL, ['', 'Xylene', '', '', '']]);

    expect(result).toEqual({
      added: 1,
      updated: 0,
      skipped: [{ row: 3, reason: 'The manufacturer is missing.' }],
    });
  });
});

describe('importing again', () => {
  it('updates by barcode', async () => {
    const { admin } = await server.createOrganization();
    await importRows(admin, [METHANOL]);

    const result = await importRows(admin, [[`00${UPC}`, 'Xylene', '1 L', 'Acme', 'X-1']]);

    expect(result).toMatchObject({ added: 0, updated: 1 });
    expect(await findMatches(admin, UPC)).toMatchObject([{ name: 'Xylene', partNumber: 'X-1' }]);
  });

  it.each([
    [
      'part number',
      ['', 'Xylene', '1 L', 'Acme', 'X-1'],
      ['', 'Xylol', '1000ml', 'ACME Inc.', 'x1'],
    ],
    ['name', ['', 'Xylene', '1 L', 'Acme', ''], ['', 'XYLENE', '1L', 'acme', '']],
  ])('updates by maker, %s and size', async (_field, firstRow, secondRow) => {
    const { admin } = await server.createOrganization();
    await importRows(admin, [firstRow]);

    expect(await importRows(admin, [secondRow])).toMatchObject({ added: 0, updated: 1 });
  });

  it('gives a barcode to an entry that had none', async () => {
    const { admin } = await server.createOrganization();
    await importRows(admin, [['', 'Xylene', '1 L', 'Acme', 'X-1']]);

    const result = await importRows(admin, [[UPC, 'Xylene', '1 L', 'Acme', 'X-1']]);

    expect(result).toMatchObject({ added: 0, updated: 1 });
    expect(await findMatches(admin, UPC)).toHaveLength(1);
  });

  it('keeps the earlier barcode of a product that gets a second one', async () => {
    const { admin } = await server.createOrganization();
    await importRows(admin, [[UPC, 'Xylene', '1 L', 'Acme', 'X-1']]);

    await importRows(admin, [[EAN, 'Xylene', '1 L', 'Acme', 'X-1']]);

    expect(await findMatches(admin, UPC)).toHaveLength(1);
    expect(await findMatches(admin, EAN)).toHaveLength(1);
  });

  it.each([
    ['keeps', 'the same product', 'Xylene', { size: '1 L', part_number: 'X-1', sds_url: SDS_URL }],
    ['drops', 'another product', 'Phenol', { size: '', part_number: null, sds_url: null }],
  ])('%s omitted details if the barcode names %s', async (_verb, _case, name, expected) => {
    const { admin } = await server.createOrganization();
    await importRows(admin, [[UPC, 'Xylene', '1 L', 'Acme', 'X-1', SDS_URL]], [...HEADER, 'SDS']);

    await importRows(admin, [[UPC, name, 'Acme']], ['UPC', 'Name', 'Maker']);

    expect(await server.queryAs(admin, 'SELECT * FROM catalog_entries')).toMatchObject([expected]);
  });

  it('adds each row once when two imports run together', async () => {
    const { admin } = await server.createOrganization();
    const rows = [METHANOL, ['', 'Xylene', '1 L', 'Acme', '']];

    const results = await Promise.all([importRows(admin, rows), importRows(admin, rows)]);

    expect(results.map(({ added }) => added).sort()).toEqual([0, 2]);
  });
});

describe('a refused import', () => {
  it('changes nothing, even after thousands of good rows', async () => {
    const { admin } = await server.createOrganization();
    await importRows(admin, [METHANOL]);
    const rows = Array.from({ length: 2500 }, (_, index) => ['', `Salt ${index}`, '', 'Acme', '']);

    const reply = await uploadFile(admin, `${buildCsv([HEADER, ...rows])},"Phenol,,Acme,\n`);

    expect(reply).toMatchObject({ status: 400, body: { message: expect.stringMatching('2502') } });
    expect(await admin.get('/catalog')).toEqual({ entryCount: 1 });
  });

  it("answers 413 to a small workbook whose text exceeds the parser's memory", async () => {
    const { admin } = await server.createOrganization();
    const sharedStrings = `<si><t>${'a'.repeat(999)}α</t></si>`.repeat(140_000);
    const workbook = replaceParts(await buildXlsx([HEADER]), {
      'xl/sharedStrings.xml': `<sst>${sharedStrings}</sst>`,
    });

    expect((await uploadFile(admin, workbook)).status).toBe(413);
  });

  it('answers 413 past the size limit', async () => {
    const { admin } = await server.createOrganization();

    const reply = await uploadFile(admin, Buffer.alloc(LIMITS.catalogBytes + 1, 'a'));

    expect(reply).toMatchObject({ status: 413, body: { message: expect.stringMatching('50 MB') } });
  });
});

describe('catalog access', () => {
  it('answers 403 to a member', async () => {
    const { member } = await server.createOrganization();

    expect((await uploadFile(member, buildCsv([HEADER, METHANOL]))).status).toBe(403);
  });

  it("is refused by the database for a member's update", async () => {
    const { admin, member } = await server.createOrganization();
    await importRows(admin, [METHANOL]);

    const update = server.queryAs(member, `UPDATE catalog_entries SET name = 'Water'`);

    await expect(update).rejects.toThrow('row-level security');
  });

  it('is limited to the importing organization', async () => {
    const [first, second] = [await server.createOrganization(), await server.createOrganization()];
    await importRows(first.admin, [METHANOL]);

    expect(await findMatches(second.admin, UPC)).toEqual([]);
  });
});
