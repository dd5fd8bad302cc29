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

/**
 * Whether an unquoted separator split a cell of a CSV row. Some programs end every row with surplus
 * empty cells, so those count only beyond `minCellCount`, the fewest in any full row so far, or
 * when the name itself looks split.
 */
function isShiftedRow({ cells }: TableRow, header: Header, minCellCount: number): boolean {
  if (cells.length <= header.cellCount) return false;
  const isSplit = ({ index }: Column): boolean =>
    LOCANT_PATTERN.test(cells[index]?.text ?? '') || /^ +\S/.test(cells[index + 1]?.text ?? '');
  return (
    cells.length > minCellCount ||
    hasText(cells.slice(header.cellCount)) ||
    (header.columns.name ?? []).some(isSplit)
  );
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
  let minCellCount = Infinity;

  /** Returns the reason that `row` was skipped, or null if it became an entry. */
  function importRow(row: TableRow, header: Header): string | null {
    if (row.cells.length >= header.cellCount) {
      minCellCount = Math.min(minCellCount, row.cells.length);
    }
    if (isCsv && isShiftedRow(row, header, minCellCount)) return SHIFTED_ROW_REASON;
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
