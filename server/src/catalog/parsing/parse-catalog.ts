import { LIMITS, type SkippedRow } from '@reagentry/domain';
import { type CatalogEntry, toCatalogEntry } from './catalog-entry';
import { readDataRows } from './data-rows';
import type { Column, Header } from './header';
import { parseRowFields } from './row-fields';
import { hasText, type TableRow } from './table';
import { isZipArchive } from './xlsx/read-xlsx';

const SHIFTED_ROW_REASON =
  'The row has more cells than the header. Put quotes around text that contains the separator.';
const NO_HEADER_REASON =
  'The whole sheet was left out: it has no "Name" and "Manufacturer" columns.';

// What precedes the first comma in a name such as 1,4-Dioxane or N,N-Dimethylformamide.
const LOCANT_PATTERN = /^(?:\d{1,2}|N)'?$/;

/** Whether an unquoted separator split a cell of a CSV row. */
function isShiftedRow({ cells }: TableRow, { cellCount, columns }: Header): boolean {
  if (cells.length <= cellCount) return false;
  // Spreadsheets also write surplus empty cells, so those are no evidence by themselves.
  const isLocant = ({ index }: Column): boolean => LOCANT_PATTERN.test(cells[index]?.text ?? '');
  return hasText(cells.slice(cellCount)) || (columns.name ?? []).some(isLocant);
}

function hasMoreLinesThan(content: Buffer, lineCount: number): boolean {
  let offset = 0;
  for (let index = 0; index < lineCount; index++) {
    offset = content.indexOf('\n', offset) + 1;
    if (offset === 0) return false;
  }
  return offset < content.length;
}

/**
 * Parses a CSV or .xlsx file, passes each entry to `onEntry`, and returns the skipped rows.
 * Rejects with `CatalogFileError` if the whole file is refused, possibly after some entries.
 */
export async function parseCatalog(
  content: Buffer,
  onEntry: (entry: CatalogEntry) => void,
): Promise<SkippedRow[]> {
  const isCsv = !isZipArchive(content);
  const rowLabelsByHash = new Map<string, number | string>();
  const skippedRows: SkippedRow[] = [];

  /** Returns the reason that `row` was skipped, or null if it became an entry. */
  function importRow(row: TableRow, header: Header): string | null {
    if (isCsv && isShiftedRow(row, header)) return SHIFTED_ROW_REASON;
    const fields = parseRowFields(row, header);
    if ('reason' in fields) return fields.reason;

    const entry = toCatalogEntry(fields);
    const earlierRowLabel = rowLabelsByHash.get(entry.barcodeHash ?? entry.itemHash);
    if (earlierRowLabel) {
      return `The same ${entry.barcodeHash ? 'barcode' : 'product'} is in row ${earlierRowLabel}.`;
    }
    const rowLabel = row.sheetName ? `${row.rowNumber} of "${row.sheetName}"` : row.rowNumber;
    rowLabelsByHash.set(entry.itemHash, rowLabel);
    if (entry.barcodeHash) rowLabelsByHash.set(entry.barcodeHash, rowLabel);
    onEntry(entry);
    return null;
  }

  // Counting alone is several times faster, so a file that may be too long is counted first.
  if (isCsv && hasMoreLinesThan(content, LIMITS.catalogRows + 1)) {
    await readDataRows(content, () => undefined);
  }
  const { sheetsWithoutHeader } = await readDataRows(content, (row, header) => {
    const reason = importRow(row, header);
    if (reason) skippedRows.push({ row: row.rowNumber, sheet: row.sheetName, reason });
  });
  const skippedSheets = sheetsWithoutHeader.map((sheet) => ({
    row: 1,
    sheet,
    reason: NO_HEADER_REASON,
  }));
  return [...skippedSheets, ...skippedRows];
}
