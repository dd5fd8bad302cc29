export interface Cell {
  text: string;
  /** True if the workbook stores the cell as a date. */
  isDate?: boolean;
  linkUrl?: string;
}

export interface TableRow {
  /** The number that a spreadsheet shows, starting at 1. */
  rowNumber: number;
  /** Set if the file has several sheets. */
  sheetName?: string;
  /** The number of later rows in the sheet that have a value. Unknown for CSV. */
  remainingRowCount?: number;
  /** Sparse where a workbook omits empty cells. */
  cells: (Cell | undefined)[];
}

export function hasText(cells: TableRow['cells']): boolean {
  return cells.some((cell) => cell?.text.trim());
}

/** Receives the rows of a file in order. If it throws, reading stops with that error. */
export type RowHandler = (row: TableRow) => void;

/** A reason to refuse the whole file. `message` is shown to the user. */
export class CatalogFileError extends Error {
  constructor(
    message: string,
    readonly code: 'invalid_input' | 'too_large' = 'invalid_input',
  ) {
    super(message);
  }
}

export const TOO_MUCH_CONTENT_MESSAGE =
  'The file holds too much to import. Remove the sheets and columns you do not need, or split it.';
