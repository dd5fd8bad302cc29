import { buildUploadForm } from '@reagentry/dev/testing/api-caller';
import { InventoryClient } from '@reagentry/dev/testing/inventory-client';
import { computeCheckDigit, lookupResponseSchema } from '@reagentry/domain';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import { setUpTestServer } from '../../test/test-server';

const UPC = '078100003146';
const ACETONE = { name: 'Acetone', size: '1 L', manufacturer: 'Halvern', partNumber: 'HS-1040' };
const GLYCINE = { name: 'Glycine', size: '500 g', manufacturer: 'Aldrich', partNumber: 'Q9901' };

const source = { lookup: vi.fn() };
const server = setUpTestServer(() => ({ lookupSources: [source] }));
let org;

beforeEach(async () => {
  source.lookup.mockReset().mockResolvedValue(null);
  org = await server.createOrganization();
});

function requestLookup(query) {
  return org.member.request('GET', `/products/lookup?${new URLSearchParams(query)}`);
}

async function findMatches(code, symbology = '') {
  const { body } = await requestLookup({ code, symbology });
  return lookupResponseSchema.parse(body).matches;
}

function importCatalog(...rows) {
  const csv = ['Barcode,Name,Size,Manufacturer,Part number', ...rows].join('\n');
  return org.admin.post('/catalog', buildUploadForm('catalog.csv', csv));
}

function buildMerckLabel(itemNumber, packCode) {
  const payload = `04022536${itemNumber}`;
  return `01${payload}${computeCheckDigit(payload)}10K1\u001d240${packCode}`;
}

describe('GET /products/lookup', () => {
  it('gives what the label says when nothing matches', async () => {
    const code = `]d20100${UPC}1729041510B77\u001d240Q9901-2.5L`;
    expect((await requestLookup({ code, symbology: 'datamatrix' })).body).toEqual({
      barcode: UPC,
      label: {
        gtin: `00${UPC}`,
        manufacturer: null,
        partNumber: 'Q9901',
        size: '2.5 L',
        lot: 'B77',
        expiry: '2029-04-15',
      },
      matches: [],
    });
  });

  it.each([' ', 'X'.repeat(2049)])('refuses a blank or oversized code (%#)', async (code) => {
    expect((await requestLookup({ code })).status).toBe(400);
  });
});

describe("the organization's products", () => {
  it.each([
    [`0${UPC}`, 'ean13'],
    ['07831416', 'upc_e'],
    ['0 78100-00314 6', ''],
    [`0100${UPC}10B78`, 'datamatrix'],
    [`https://id.example/01/${UPC}/10/B79`, 'qr'],
  ])('are found by the form %j', async (code, symbology) => {
    const { id } = await org.admin.post('/products', { ...ACETONE, barcode: UPC });
    expect(await findMatches(code, symbology)).toMatchObject([
      { ...ACETONE, from: 'organization', productId: id, approval: 'approved' },
    ]);
  });

  it('are found by a code of the greatest length', async () => {
    const barcode = String.fromCharCode(
      ...Array.from({ length: 2048 }, (_, index) => 0x100 + (index % 500)),
    );
    await org.admin.post('/products', { ...ACETONE, barcode });
    expect(await findMatches(barcode, 'qr')).toHaveLength(1);
  });

  it('match a code of no known format exactly', async () => {
    await org.admin.post('/products', { ...ACETONE, barcode: 'Lab-42' });
    expect(await findMatches('LAB-42')).toEqual([]);
  });

  it("exclude another organization's", async () => {
    const otherOrg = await server.createOrganization();
    await otherOrg.admin.post('/products', { ...ACETONE, barcode: UPC });
    expect(await findMatches(UPC)).toEqual([]);
  });

  it('are listed approved first and rejected last', async () => {
    const { id } = await org.member.post('/products', { ...ACETONE, name: 'A', barcode: UPC });
    await org.member.post('/products', { ...ACETONE, name: 'B', barcode: UPC });
    await org.admin.post('/products', { ...ACETONE, name: 'C', barcode: UPC });
    await org.admin.post(`/products/${id}/reject`, { reason: 'Misspelled' });
    expect(await findMatches(UPC)).toMatchObject([
      { approval: 'approved' },
      { approval: 'pending' },
      { approval: 'rejected', rejectReason: 'Misspelled' },
    ]);
  });

  it('count their active containers', async () => {
    const inventory = new InventoryClient(org.member);
    const [container] = await inventory.seedContainers(org.shelf, 3, { ...ACETONE, barcode: UPC });
    await inventory.disposeContainer(container);
    expect(await findMatches(UPC)).toMatchObject([{ containerCount: 2 }]);
  });

  it('match a label on maker, part number and size', async () => {
    const { id } = await org.admin.post('/products', GLYCINE);
    await org.admin.post('/products', { ...GLYCINE, size: '1 kg' });
    await org.admin.post('/products', { ...GLYCINE, manufacturer: 'Halvern' });
    expect(await findMatches('Q9901-500G,B77', 'datamatrix')).toMatchObject([
      { productId: id, matchedBy: 'partNumber' },
    ]);
  });

  it('do not match the label of another pack of their article', async () => {
    const barcode = buildMerckLabel('99001', '1990011000');
    await org.admin.post('/products', {
      ...ACETONE,
      manufacturer: 'Merck',
      partNumber: '199001',
      barcode,
    });
    expect(await findMatches(buildMerckLabel('99002', '1990012500'), 'datamatrix')).toEqual([]);
  });

  it('come before the catalog and the source', async () => {
    await org.admin.post('/products', { ...ACETONE, barcode: UPC });
    await importCatalog(`${UPC},Propanone,1 L,Halvern,HS-1040`);
    expect(await findMatches(UPC)).toMatchObject([{ from: 'organization' }]);
    expect(source.lookup).not.toHaveBeenCalled();
  });
});

describe('the catalog', () => {
  it('comes before the source', async () => {
    await importCatalog(`${UPC},Acetone,1 L,Halvern,HS-1040`);
    expect(await findMatches(`0100${UPC}10B77`)).toMatchObject([{ ...ACETONE, from: 'catalog' }]);
    expect(source.lookup).not.toHaveBeenCalled();
  });

  it('matches a label on maker, part number and size', async () => {
    await importCatalog(',Glycine,500 g,Aldrich,Q9901', ',Glycine,1 kg,Aldrich,Q9901');
    expect(await findMatches('Q9901-500G,B77')).toMatchObject([{ ...GLYCINE, from: 'catalog' }]);
  });
});

describe('the source', () => {
  it('gives a provider match', async () => {
    source.lookup.mockResolvedValue(ACETONE);
    expect(await findMatches(UPC)).toMatchObject([{ ...ACETONE, from: 'provider' }]);
  });

  it.each([
    ['a GTIN in its shortest form', `0100${UPC}10B77`, [UPC]],
    ['a UPC-E expanded', '07831416', [UPC]],
    ['a pack code without its lot', 'Q9901-500G,B77', ['Q9901-500G']],
    ['no in-store number', '212345678909', []],
  ])('receives %s', async (_name, code, expectedBarcodes) => {
    await findMatches(code);
    expect(source.lookup.mock.calls.flat()).toEqual(expectedBarcodes);
  });

  it('answers 503 when it fails', async () => {
    source.lookup.mockRejectedValue(new Error('timed out'));
    expect(await requestLookup({ code: UPC })).toMatchObject({
      status: 503,
      body: { code: 'source_unreachable', message: 'Needs connection' },
    });
  });
});

describe('suggestions', () => {
  it('list names that start with the text before other matches', async () => {
    for (const name of ['Acetyl acetone', 'Acetone', 'Toluene', '2-Chloroacetone']) {
      await org.admin.post('/products', { ...ACETONE, name });
    }
    const { items } = await org.member.get('/products/suggestions?q=ACETON');
    expect(items.map(({ name }) => name)).toEqual(['Acetone', '2-Chloroacetone', 'Acetyl acetone']);
  });

  it('list each manufacturer once, in its most used spelling', async () => {
    for (const [index, manufacturer] of [
      'HALVERN',
      'Halvern',
      'Halvern',
      'Hale',
      'Corvane',
    ].entries()) {
      await org.admin.post('/products', { name: `Mix ${index}`, manufacturer });
    }
    expect((await org.member.get('/products/manufacturers?q=hal')).items).toEqual([
      'Halvern',
      'Hale',
    ]);
  });
});
