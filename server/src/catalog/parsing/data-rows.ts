import { LIMITS } from '@reagentry/domain';
import { findDuplicateTitle, type Header, isColumnTitle, parseHeader } from './header';
import { readCsvRows } from './read-csv';
import { CatalogFileError, hasText, type TableRow } from './table';
import { isZipArchive, readXlsxRows } from './xlsx/read-xlsx';

const NO_HEADER_MESSAGE =
  'No header row was found. The file must be CSV or .xlsx, with a "Name" column and a "Manufacturer" column.';
const TOO_MANY_ROWS_MESSAGE = `The file has more than ${LIMITS.catalogRows.toLocaleString('en')} rows. Split it and import each part.`;

/** Returns null unless `row` is a header. A later header starts a new page or another table. */
function findNewHeader(row: TableRow, currentHeader: Header | undefined): Header | null {
  const probeColumn = currentHeader?.columns.manufacturer?.[0];
  if (probeColumn && !isColumnTitle(row.cells[probeColumn.index]?.text ?? '')) return null;

  const header = parseHeader(row.cells);
  const duplicateTitle = header && findDuplicateTitle(header);
  if (duplicateTitle) {
    throw new CatalogFileError(
      `Row ${row.rowNumber} has two columns titled "${duplicateTitle}". Rename or remove one.`,
    );
  }
  return header;
}

/** Passes each row that has text and follows a header to `onRow`, up to the row limit. */
export async function readDataRows(
  content: Buffer,
  onRow: (row: TableRow, header: Header) => void,
): Promise<{ sheetsWithoutHeader: TableRow['sheetName'][] }> {
  const sheetNames = new Set<TableRow['sheetName']>();
  const headersBySheet = new Map<TableRow['sheetName'], Header>();
  let rowCount = 0;

  const readRows = isZipArchive(content) ? readXlsxRows : readCsvRows;
  await readRows(content, (row) => {
    if (!hasText(row.cells)) return;
    sheetNames.add(row.sheetName);
    const header = headersBySheet.get(row.sheetName);
    const newHeader = findNewHeader(row, header);
    if (newHeader) {
      headersBySheet.set(row.sheetName, newHeader);
    } else if (header) {
      rowCount += 1;
      if (rowCount + (row.remainingRowCount ?? 0) > LIMITS.catalogRows) {
        throw new CatalogFileError(TOO_MANY_ROWS_MESSAGE, 'too_large');
      }
      onRow(row, header);
    }
  });

  if (headersBySheet.size === 0) throw new CatalogFileError(NO_HEADER_MESSAGE);
  return { sheetsWithoutHeader: [...sheetNames].filter((name) => !headersBySheet.has(name)) };
}
