import { LIMITS, type SkippedRow } from '@reagentry/domain';
import { type CatalogEntry, toCatalogEntry } from './catalog-entry';
import { findDuplicateTitle, type Header, isColumnTitle, parseHeader } from './header';
import { readCsvRows } from './read-csv';
import { parseRowFields } from './row-fields';
import { CatalogFileError, type TableRow } from './table';
import { isZipArchive, readXlsxRows } from './xlsx/read-xlsx';

const NO_HEADER_MESSAGE =
  'No header row was found. The file must be CSV or .xlsx, with a "Name" column and a "Manufacturer" column.';
const TOO_MANY_ROWS_MESSAGE = `The file has more than ${LIMITS.catalogRows.toLocaleString('en')} rows. Split it and import each part.`;

type EntryHandler = (entry: CatalogEntry) => void;

function hasText(cells: TableRow['cells']): boolean {
  return cells.some((cell) => cell?.text.trim());
}

/** Turns the rows of one file into entries. */
class CatalogParser {
  private readonly skippedRows: SkippedRow[] = [];
  private readonly sheetsWithoutHeader = new Set<string | undefined>();
  private readonly rowLabelsByHash = new Map<string, string>();
  private sheetName: string | undefined;
  private header: Header | null = null;
  private hasFoundHeader = false;
  private dataRowCount = 0;

  constructor(
    private readonly isDelimited: boolean,
    private readonly onEntry: EntryHandler,
  ) {}

  addRow(row: TableRow): void {
    if (!hasText(row.cells)) return;
    if (row.sheetName !== this.sheetName) {
      this.sheetName = row.sheetName;
      this.header = null;
    }
    if (this.adoptHeader(row)) {
      this.sheetsWithoutHeader.delete(row.sheetName);
    } else if (this.header) {
      const reason = this.importRow(row, this.header);
      if (reason) this.skippedRows.push({ row: row.rowNumber, sheet: row.sheetName, reason });
    } else {
      this.sheetsWithoutHeader.add(row.sheetName);
    }
  }

  /** Call after the last row. */
  collectSkippedRows(): SkippedRow[] {
    if (!this.hasFoundHeader) throw new CatalogFileError(NO_HEADER_MESSAGE);
    const reason = 'The whole sheet was left out: it has no "Name" and "Manufacturer" columns.';
    const skippedSheets = [...this.sheetsWithoutHeader].map((sheet) => ({ row: 1, sheet, reason }));
    return [...skippedSheets, ...this.skippedRows];
  }

  /** Returns true if `row` is a header. A later header starts a new page or another table. */
  private adoptHeader({ cells, rowNumber }: TableRow): boolean {
    const probeColumn = this.header?.columns.manufacturer?.[0];
    if (probeColumn && !isColumnTitle(cells[probeColumn.index]?.text ?? '')) return false;
    const header = parseHeader(cells);
    if (!header) return false;

    const duplicateTitle = findDuplicateTitle(header);
    if (duplicateTitle) {
      throw new CatalogFileError(
        `Row ${rowNumber} has two columns titled "${duplicateTitle}". Rename or remove one.`,
      );
    }
    this.header = header;
    this.hasFoundHeader = true;
    return true;
  }

  /** Returns the reason that `row` was skipped, or null if it became an entry. */
  private importRow(row: TableRow, header: Header): string | null {
    this.dataRowCount += 1;
    if (this.dataRowCount > LIMITS.catalogRows) {
      throw new CatalogFileError(TOO_MANY_ROWS_MESSAGE, 'too_large');
    }
    if (this.isDelimited && hasText(row.cells.slice(header.cellCount))) {
      return 'The row has more cells than the header. Put quotes around text that contains the separator.';
    }
    const fields = parseRowFields(row, header);
    if ('reason' in fields) return fields.reason;

    const entry = toCatalogEntry(fields);
    const earlierRowLabel = this.rowLabelsByHash.get(entry.barcodeHash ?? entry.itemHash);
    if (earlierRowLabel) {
      return `The same ${entry.barcodeHash ? 'barcode' : 'product'} is in row ${earlierRowLabel}.`;
    }
    const rowLabel = row.sheetName ? `${row.rowNumber} of "${row.sheetName}"` : `${row.rowNumber}`;
    this.rowLabelsByHash.set(entry.itemHash, rowLabel);
    if (entry.barcodeHash) this.rowLabelsByHash.set(entry.barcodeHash, rowLabel);
    this.onEntry(entry);
    return null;
  }
}

/**
 * Parses a CSV or .xlsx file, passes each entry to `onEntry`, and returns the skipped rows.
 * Rejects with `CatalogFileError` if the whole file is refused, possibly after some entries.
 */
export async function parseCatalog(content: Buffer, onEntry: EntryHandler): Promise<SkippedRow[]> {
  const isDelimited = !isZipArchive(content);
  const parser = new CatalogParser(isDelimited, onEntry);
  const readRows = isDelimited ? readCsvRows : readXlsxRows;
  await readRows(content, (row) => parser.addRow(row));
  return parser.collectSkippedRows();
}
