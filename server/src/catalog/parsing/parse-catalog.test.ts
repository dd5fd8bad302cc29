import { LIMITS } from '@reagentry/domain';
import iconv from 'iconv-lite';
import { describe, expect, it } from 'vitest';
import { buildCsv, HEADER, METHANOL, parseFile, TOLUENE } from '../test/catalog-files';

const ROWS = [HEADER, METHANOL, TOLUENE];
const CLEAN_CSV = buildCsv(ROWS);
const SEMICOLON_CSV = buildCsv(ROWS, { delimiter: ';' });

/** Parses one row of Xylene by Acme that also has the given cells, by column title. */
function parseRow(cells: Record<string, string>) {
  const row = { Name: 'Xylene', Manufacturer: 'Acme', ...cells };
  return parseFile(buildCsv([Object.keys(row), Object.values(row)]));
}

describe('a CSV file', () => {
  it('keeps accents, quotes and leading zeros', async () => {
    const { entries } = await parseFile(CLEAN_CSV);

    expect(entries[0]).toMatchObject({
      barcodeKey: '00036000291452',
      name: 'Méthanol, "sec"',
      size: '250 µL',
      manufacturer: 'Süd Chemikalien',
      partNumber: '00456',
    });
  });

  it.each([
    ['semicolons', SEMICOLON_CSV],
    ['tabs in UTF-16', iconv.encode(buildCsv(ROWS, { delimiter: '\t' }), 'utf16')],
    ['Windows-1252', iconv.encode(CLEAN_CSV, 'windows-1252')],
    ['a byte-order mark and quoted cells', buildCsv(ROWS, { bom: true, quoted: true })],
    ['CRLF after quoted cells', buildCsv(ROWS, { record_delimiter: 'windows', quoted: true })],
    ['CR line endings', buildCsv(ROWS, { record_delimiter: 'mac' })],
    ['mixed line endings', CLEAN_CSV.replace('\n', '\r\n')],
    ['no final line ending', CLEAN_CSV.trimEnd()],
    ['a separator hint', `sep=;\n${SEMICOLON_CSV}`],
    ['13 title lines with commas', `${'Stores, east wing, 2030\n'.repeat(13)}${SEMICOLON_CSV}`],
    ['empty rows', buildCsv([[], HEADER, ['', '', ' '], METHANOL, [], TOLUENE, []])],
    ['a repeated header', buildCsv([HEADER, METHANOL, HEADER, TOLUENE])],
    ['reversed columns', buildCsv(ROWS.map((row) => row.toReversed()))],
    ['padded cells', buildCsv(ROWS.map((row) => row.map((cell) => ` ${cell}\u00a0`)))],
  ])('with %s imports like a clean one', async (_variant, content) => {
    expect(await parseFile(content)).toEqual(await parseFile(CLEAN_CSV));
  });

  it.each([
    ['UPC', 'Chemical', 'Unit Size', 'COMPANY', 'Cat#'],
    ['EAN-13', 'Item Name *', 'Pack size', 'Vendor', 'CATALOG Nr.'],
    ['gtin', 'product_name', 'Amount', 'Supplier (required)', 'SKU#'],
    ['Bar code', 'Description', 'Size', 'Brand', "Manufacturer's\nPart Number"],
    ['EAN', 'Bezeichnung', 'Größe', 'Hersteller', 'Art.-Nr.'],
  ])('may title its columns %s, %s, %s, %s, %j', async (...titles) => {
    const result = await parseFile(buildCsv([titles, METHANOL, TOLUENE]));

    expect(result).toEqual(await parseFile(CLEAN_CSV));
  });

  it.each(['utf8', 'windows-1252'])('in %s may have its first accent late', async (encoding) => {
    const plainRows = Array.from({ length: 3000 }, (_, index) => [`Indicator ${index}`, 'Acme']);
    const csv = buildCsv([['Name', 'Maker'], ...plainRows, ['Tips, 10 µL', 'Acme']]);

    const { entries } = await parseFile(iconv.encode(csv, encoding));

    expect(entries.at(-1).name).toBe('Tips, 10 µL');
  });

  it('in Windows-1252 keeps a micro sign that is its only non-ASCII character', async () => {
    const csv = `Name,Maker,Size\n${'Polyclonal antibody,Acme,100µL\n'.repeat(30)}`;

    const { entries } = await parseFile(iconv.encode(csv, 'windows-1252'));

    expect(entries).toMatchObject([{ size: '100µL' }]);
  });
});

describe('a row', () => {
  it.each([
    ['prefers Manufacturer to Vendor', { Vendor: 'Reseller' }, { manufacturer: 'Acme' }],
    ['prefers Chemical to Name', { Chemical: 'Phenol' }, { name: 'Phenol' }],
    ['uses a second barcode column', { UPC: '', EAN: 'AB-1' }, { barcodeKey: 'AB-1' }],
    ['ignores placeholders', { UPC: 'N/A', SKU: '-' }, { barcodeKey: null, partNumber: null }],
    ['unwraps a text formula', { SKU: '="00456"' }, { partNumber: '00456' }],
    ['ungroups a barcode', { EAN: '4,006,381,333,931.00' }, { barcodeKey: '04006381333931' }],
    ['unspaces a barcode', { UPC: '36 000 291 452' }, { barcodeKey: '36000291452' }],
    [
      'reads full-width digits',
      { UPC: '０３６０００２９１４５２' },
      { barcodeKey: '00036000291452' },
    ],
    ['joins a unit column', { Amount: '500', Unit: 'mL' }, { size: '500 mL' }],
    ['takes a unit from the title', { 'Size (g)': '25' }, { size: '25 g' }],
    ['takes no count for a size', { Quantity: '3', Unit: 'each' }, { size: '' }],
    ['completes a web address', { MSDS: 'www.a.test/x' }, { sdsUrl: 'https://www.a.test/x' }],
    ['ignores a note in the SDS column', { SDS: 'in the binder' }, { sdsUrl: null }],
    ['ignores a link to a local file', { SDS: 'file:///C:/sds/x.pdf' }, { sdsUrl: null }],
    ['replaces control characters', { Name: 'Xylene\r\n\0mixed' }, { name: 'Xylene mixed' }],
  ])('%s', async (_behavior, cells, expected) => {
    expect((await parseRow(cells)).entries).toMatchObject([expected]);
  });

  it.each([
    [{ Name: '' }, 'name is missing'],
    [{ Manufacturer: ' ' }, 'manufacturer is missing'],
    [{ Name: 'x'.repeat(LIMITS.nameLength + 1) }, 'name is longer than 200'],
    [{ UPC: '4.00638E+12' }, 'barcode into an exponent (4.00638E+12)'],
    [{ SKU: '1,02E+09' }, 'part number into an exponent'],
  ])('is skipped with its reason (case %#)', async (cells, reason) => {
    expect(await parseRow(cells)).toEqual({
      entries: [],
      skipped: [{ row: 2, reason: expect.stringContaining(reason) }],
    });
  });

  it.each(['Acetone, dry,Acme,1 L', 'Acetone, dry,Acme,', '1,4-Dioxane,Acme,'])(
    'is skipped if an unquoted separator shifted its cells: %s',
    async (row) => {
      const { skipped } = await parseFile(`Name,Maker,Size\n${row}\nXylene,Acme,1 L,\n`);

      expect(skipped).toEqual([{ row: 2, reason: expect.stringContaining('more cells') }]);
    },
  );

  it('is skipped if it has surplus empty cells that earlier rows lack', async () => {
    const { skipped } = await parseFile('Name,Maker,Size\nXylene,Acme,1 L\nPhenol,Acme,Inc.,\n');

    expect(skipped).toEqual([{ row: 3, reason: expect.stringContaining('more cells') }]);
  });

  it.each([
    ['barcode', ['0036000291452', 'Phenol', '', 'Acme', '']],
    ['product', METHANOL.with(0, '')],
  ])('is skipped if an earlier row has the same %s', async (subject, row) => {
    const { skipped } = await parseFile(buildCsv([HEADER, METHANOL, row]));

    expect(skipped).toEqual([{ row: 3, reason: `The same ${subject} is in row 2.` }]);
  });

  it('is numbered as in a spreadsheet, counting titles, empty rows and multi-line cells', async () => {
    const { skipped } = await parseFile('Stores\n\nName,Maker\n"Two\nlines",Acme\n\nPhenol,\n');

    expect(skipped).toMatchObject([{ row: 6 }]);
  });
});

describe('a whole file', () => {
  it.each([
    ['is empty', '', 'No header row'],
    ['has no manufacturer column', 'Name,Size\nXylene,1 L\n', '"Manufacturer" column'],
    ['is a picture', Buffer.from('89504e470d0a1a0a0000000d49484452', 'hex'), 'CSV or .xlsx'],
    ['has two name columns', 'Name,Maker,Name\na,b,c\n', 'two columns titled "Name"'],
    ['has an unclosed quote', 'Name,Maker\n"Xylene,Acme\nPhenol,Acme\n', 'Row 2'],
  ])('is refused if it %s', async (_fault, content, message) => {
    await expect(parseFile(content)).rejects.toThrow(message);
  });

  const buildLongCsv = (rowCount: number) => `Name,Maker\n${'Xylene,\n'.repeat(rowCount)}`;

  it('is read at exactly the row limit', async () => {
    const { skipped } = await parseFile(buildLongCsv(LIMITS.catalogRows));

    expect(skipped).toHaveLength(LIMITS.catalogRows);
  });

  it('is refused past the row limit', async () => {
    const parsing = parseFile(buildLongCsv(LIMITS.catalogRows + 1));

    await expect(parsing).rejects.toMatchObject({ code: 'too_large' });
  });
});
