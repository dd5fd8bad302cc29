import { LIMITS } from '@reagentry/domain';
import { expect, it, vi } from 'vitest';
import writeXlsxFile from 'write-excel-file/node';
import {
  buildCsv,
  buildXlsx,
  HEADER,
  METHANOL,
  parseFile,
  replaceParts,
  TOLUENE,
} from '../../test/catalog-files';
import { parseCatalog } from '../parse-catalog';

const SHEET_PATH = 'xl/worksheets/sheet1.xml';
const SDS_URL = 'https://sheets.test/xylene.pdf';

function buildInlineRow(rowNumber: number, texts: string[]) {
  const cells = texts.map(
    (text, index) => `<c r="${'ABC'[index]}${rowNumber}" t="inlineStr"><is><t>${text}</t></is></c>`,
  );
  return `<row r="${rowNumber}">${cells.join('')}</row>`;
}

/** Builds a title, a header, `rowCount` filled rows and an empty, formatted one. */
async function buildLongXlsx(rowCount: number) {
  const rows = [
    buildInlineRow(1, ['Stores']),
    buildInlineRow(2, ['Name', 'Maker']),
    buildInlineRow(3, ['Xylene', 'Acme']),
    '<row><c><v>1</v></c></row>'.repeat(rowCount - 1),
    '<row><c s="0"><v></v></c></row>',
  ];
  return replaceParts(await buildXlsx([HEADER]), {
    [SHEET_PATH]: `<worksheet><sheetData>${rows.join('')}</sheetData></worksheet>`,
  });
}

async function parseCell(title: string, cell: object) {
  return parseFile(
    await buildXlsx([
      ['Name', 'Maker', title],
      ['Xylene', 'Acme', cell],
    ]),
  );
}

it('imports a workbook like the same list as CSV', async () => {
  const rows = [['Stores'], [], HEADER, METHANOL, [], ['', 'Phenol'], TOLUENE];

  expect(await parseFile(await buildXlsx(rows))).toEqual(await parseFile(buildCsv(rows)));
});

it.each([
  ['every digit of a number', 'EAN', { value: 4006381333931 }, { barcodeKey: '04006381333931' }],
  ['a decimal without float noise', 'SKU', { value: 5025.2000000000007 }, { partNumber: '5025.2' }],
  ['zeros that a format adds', 'SKU', { value: 456, format: '00000' }, { partNumber: '00456' }],
  ['a unit that a format adds', 'Size', { value: 500, format: '0 "mL"' }, { size: '500 mL' }],
  ['digits that a format hides', 'SKU', { value: 5025.2, format: '0' }, { partNumber: '5025.2' }],
  [
    'a link formula',
    'SDS',
    { type: 'Formula', value: `HYPERLINK("${SDS_URL}","Open")` },
    { sdsUrl: SDS_URL },
  ],
])('reads %s', async (_subject, title, cell, expected) => {
  expect((await parseCell(title, cell)).entries).toMatchObject([expected]);
});

it('skips a row whose part number became a date', async () => {
  const cell = { value: new Date('1975-09-02'), format: 'yyyy-mm-dd' };

  expect((await parseCell('SKU', cell)).skipped).toEqual([
    { row: 2, reason: expect.stringContaining('part number into a date (1975-09-02)') },
  ]);
});

it("reads the link behind a cell's text", async () => {
  const rows = buildInlineRow(3, ['Name', 'Maker', 'SDS']) + buildInlineRow(9, ['a', 'b', 'Open']);
  const workbook = replaceParts(await buildXlsx([HEADER]), {
    [SHEET_PATH]: `<worksheet><sheetData>${rows}</sheetData>
      <hyperlinks><hyperlink ref="C9" r:id="rId1"/></hyperlinks></worksheet>`,
    'xl/worksheets/_rels/sheet1.xml.rels': `<Relationships><Relationship Id="rId1"
      Type="http://schemas.openxmlformats.org/officeDocument/2006/relationships/hyperlink"
      Target="${SDS_URL}" TargetMode="External"/></Relationships>`,
  });

  expect((await parseFile(workbook)).entries).toMatchObject([{ sdsUrl: SDS_URL }]);
});

it('imports every sheet, and names the sheet of what it skips', async () => {
  const workbook = await writeXlsxFile([
    { sheet: 'Notes', data: [['Ask stores before ordering']] },
    { sheet: 'Alcohols', data: [HEADER, METHANOL] },
    { sheet: 'Aromatics', data: [HEADER, TOLUENE, ['', 'Phenol']] },
  ]).toBuffer();

  expect(await parseFile(workbook)).toMatchObject({
    entries: [{ partNumber: '00456' }, { partNumber: 'HS-77' }],
    skipped: [{ sheet: 'Notes' }, { sheet: 'Aromatics', row: 3 }],
  });
});

it('reads a workbook at exactly the row limit', async () => {
  const { entries, skipped } = await parseFile(await buildLongXlsx(LIMITS.catalogRows));

  expect(entries.length + skipped.length).toBe(LIMITS.catalogRows);
});

it('refuses a workbook past the row limit before its first entry', async () => {
  const onEntry = vi.fn();

  const parsing = parseCatalog(await buildLongXlsx(LIMITS.catalogRows + 1), onEntry);

  await expect(parsing).rejects.toMatchObject({ code: 'too_large' });
  expect(onEntry).not.toHaveBeenCalled();
});

it('refuses a workbook whose sheet is malformed', async () => {
  const workbook = replaceParts(await buildXlsx([HEADER]), { [SHEET_PATH]: '<worksheet><row>' });

  await expect(parseFile(workbook)).rejects.toThrow('damaged');
});

it('refuses a workbook that would expand past the limit, without inflating it', async () => {
  const workbook = await buildXlsx([HEADER, METHANOL]);
  const expandedSizeOffset = workbook.indexOf('PK\x01\x02') + 24;
  workbook.writeUInt32LE(2 ** 30, expandedSizeOffset);

  await expect(parseFile(workbook)).rejects.toMatchObject({ code: 'too_large' });
});
