import { CatalogFileError, type RowHandler, type TableRow } from '../table';
import { toCell } from './cell-value';
import { readWorkbook, type Workbook } from './workbook';
import { findTarget, XmlArchive } from './xml-archive';

const ZIP_SIGNATURE = Buffer.from('PK\x03\x04');
const HYPERLINK_FORMULA_PATTERN = /^HYPERLINK\("([^"]+)"\s*[,)]/i;
const ROW_END_PATTERN = /<\/(?:\w+:)?row>/;
const VALUE_END_PATTERN = /[^>]<\/(?:\w+:)?[vt]>/;
const MAX_PARTIAL_ROW_LENGTH = 65_536;

export function isZipArchive(content: Buffer): boolean {
  return content.subarray(0, ZIP_SIGNATURE.length).equals(ZIP_SIGNATURE);
}

/** Returns the zero-based column of a cell reference such as `AB12`. */
function parseColumnIndex(reference: string): number {
  const letters = /^[A-Z]{1,3}/.exec(reference)?.[0] ?? 'A';
  return [...letters].reduce((sum, letter) => sum * 26 + parseInt(letter, 36) - 9, 0) - 1;
}

/** Returns link targets by cell reference. They follow the rows, so they take a pass of their own. */
async function readLinkUrls(archive: XmlArchive, path: string): Promise<Map<unknown, string>> {
  const relationships = await archive.readRelationships(path);
  const linkUrls = new Map<unknown, string>();
  if (!findTarget(relationships, 'hyperlink')) return linkUrls;
  await archive.parsePart(path, {
    onOpen: (name, attributes) => {
      const relationship = name === 'hyperlink' && relationships.get(attributes['r:id']);
      if (relationship) linkUrls.set(attributes.ref, relationship.target);
    },
  });
  return linkUrls;
}

/** Counts the rows that have a value without parsing the XML, which takes many times longer. */
async function countFilledRows(archive: XmlArchive, path: string): Promise<number> {
  let rowCount = 0;
  let partialRow = '';
  for await (const chunk of await archive.readChunks(path)) {
    const rows = (partialRow + chunk).split(ROW_END_PATTERN);
    partialRow = rows.pop()?.slice(-MAX_PARTIAL_ROW_LENGTH) ?? '';
    rowCount += rows.filter((row) => VALUE_END_PATTERN.test(row)).length;
  }
  return rowCount;
}

async function readSheetRows(
  archive: XmlArchive,
  workbook: Workbook,
  path: string,
  onRow: RowHandler,
): Promise<void> {
  const linkUrls = await readLinkUrls(archive, path);
  let remainingRowCount = await countFilledRows(archive, path);
  let rowNumber = 0;
  let isRowFilled = false;
  let cells: TableRow['cells'] = [];
  let value = '';
  let formulaUrl: string | undefined;

  await archive.parsePart(path, {
    onClose: (name, text, attributes) => {
      if (name === 'v' || name === 't') {
        value += text;
        isRowFilled ||= text !== '';
      } else if (name === 'f') {
        formulaUrl = HYPERLINK_FORMULA_PATTERN.exec(text)?.[1];
      } else if (name === 'c') {
        const cell = toCell(attributes, value, workbook);
        cell.linkUrl = formulaUrl ?? linkUrls.get(attributes.r);
        cells[attributes.r ? parseColumnIndex(attributes.r) : cells.length] = cell;
        value = '';
        formulaUrl = undefined;
      } else if (name === 'row') {
        rowNumber = Math.trunc(Number(attributes.r)) || rowNumber + 1;
        if (isRowFilled) remainingRowCount -= 1;
        onRow({ rowNumber, cells, remainingRowCount: Math.max(remainingRowCount, 0) });
        isRowFilled = false;
        cells = [];
      }
    },
  });
}

/** Reads every visible sheet of an .xlsx file, holding only its shared strings in memory. */
export async function readXlsxRows(content: Buffer, onRow: RowHandler): Promise<void> {
  try {
    const archive = await XmlArchive.open(content);
    const workbook = await readWorkbook(archive);
    for (const { name, path } of workbook.sheets) {
      const sheetName = workbook.sheets.length > 1 ? name : undefined;
      await readSheetRows(archive, workbook, path, (row) => onRow({ ...row, sheetName }));
    }
  } catch (error) {
    if (error instanceof CatalogFileError) throw error;
    throw new CatalogFileError(
      'The file is damaged or is not an Excel workbook. Save it again as .xlsx or CSV.',
    );
  }
}
