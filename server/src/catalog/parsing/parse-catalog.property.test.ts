import fc from 'fast-check';
import iconv from 'iconv-lite';
import { expect, it } from 'vitest';
import { buildCsv, buildXlsx, HEADER, METHANOL, parseFile } from '../test/catalog-files';
import { CatalogFileError } from './table';

const RUN_OPTIONS = { seed: 5160, numRuns: 60 };

const word = fc.string({ unit: fc.constantFrom(...'abZ09éµα₂≥,;|"<&=+'), maxLength: 8 });
const text = fc.array(word, { maxLength: 3 }).map((words) => `x${words.join(' x')}`);
const products = fc
  .array(fc.record({ name: text, size: text, manufacturer: text }), { maxLength: 12 })
  .map((records) => records.map((record, index) => ({ ...record, partNumber: `00${index}` })));

function toRows(records: Record<string, string>[], columns: string[], titleCount: number) {
  const titleRows = Array.from({ length: titleCount }, () => ['Stores; east, west']);
  return [...titleRows, columns, ...records.map((record) => columns.map((key) => record[key]))];
}

const columnOrder = fc.shuffledSubarray(['name', 'size', 'manufacturer', 'partNumber'], {
  minLength: 4,
});

it('reads back any products from CSV, in any dialect and layout', async () => {
  const dialect = fc.record({
    delimiter: fc.constantFrom(',', ';', '\t', '|'),
    record_delimiter: fc.constantFrom('\n', '\r\n', '\r'),
    quoted: fc.boolean(),
  });
  const encoding = fc.constantFrom('utf8', 'utf16');
  const file = fc.record({ products, columnOrder, titleCount: fc.nat(14), dialect, encoding });

  await fc.assert(
    fc.asyncProperty(file, async (input) => {
      const rows = toRows(input.products, input.columnOrder, input.titleCount);
      const result = await parseFile(iconv.encode(buildCsv(rows, input.dialect), input.encoding));

      expect(result).toMatchObject({ entries: input.products, skipped: [] });
    }),
    RUN_OPTIONS,
  );
});

it('reads back any products from .xlsx, in any layout', async () => {
  await fc.assert(
    fc.asyncProperty(products, columnOrder, fc.nat(14), async (records, columns, titleCount) => {
      const result = await parseFile(await buildXlsx(toRows(records, columns, titleCount)));

      expect(result).toMatchObject({ entries: records, skipped: [] });
    }),
    RUN_OPTIONS,
  );
});

it('either imports or reports every row that has text', async () => {
  const cell = fc.oneof(fc.constantFrom('', ...METHANOL), fc.string({ unit: 'binary' }));
  const rows = fc.array(fc.array(cell, { maxLength: 7 }), { maxLength: 30 });

  await fc.assert(
    fc.asyncProperty(rows, async (dataRows) => {
      const csv = buildCsv([HEADER, ...dataRows], { quoted: true });
      const { entries, skipped } = await parseFile(csv);

      const rowsWithText = dataRows.filter((row) => row.join('').trim());
      expect(entries.length + skipped.length).toBe(rowsWithText.length);
    }),
    RUN_OPTIONS,
  );
});

it('refuses a workbook that is cut off at any point', async () => {
  const workbook = await buildXlsx([HEADER, METHANOL]);

  await fc.assert(
    fc.asyncProperty(fc.nat(workbook.length - 1), async (length) => {
      await expect(parseFile(workbook.subarray(0, length))).rejects.toThrow(CatalogFileError);
    }),
    RUN_OPTIONS,
  );
});
