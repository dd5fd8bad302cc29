import { LIMITS } from '@reagentry/domain';
import { stringify } from 'csv-stringify/sync';
import type { EntityManager } from 'typeorm';
import { buildContainerFilter, enforceRowLimit, type ExportScope } from './export-scope';
import { readInBatches } from './read-in-batches';

const SQL_BY_COLUMN = {
  Serial: 'container.serial',
  Product: 'product.name',
  Size: 'product.size',
  Manufacturer: 'product.manufacturer',
  PartNumber: 'product.part_number',
  Approval: 'product.approval',
  Site: 'location.path[1]',
  Building: 'location.path[2]',
  Room: 'location.path[3]',
  Shelf: 'location.path[4]',
  Status: 'container.status',
  LastCounted: `to_char(container.last_counted_at AT TIME ZONE 'UTC',
    'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`,
};

// Where the list separator is a semicolon, an unquoted one would start a new cell.
const CSV_OPTIONS = {
  record_delimiter: 'windows',
  quoted_match: /[;\t\r\n]/,
  escape_formulas: true,
} as const;

export interface ExportCsv {
  content: Buffer;
  rowCount: number;
}

/** Builds the CSV of `scope`. Rows are read through a cursor, so only the file's bytes pile up. */
export async function buildExportCsv(
  manager: EntityManager,
  scope: ExportScope,
): Promise<ExportCsv> {
  const { condition, values } = await buildContainerFilter(manager, scope);
  const sql = `
    SELECT ${Object.values(SQL_BY_COLUMN).join(', ')}
    FROM containers container
    JOIN products product ON product.id = container.product_id
    JOIN (SELECT id, path, row_number() OVER (ORDER BY path COLLATE "C") AS rank FROM locations)
      location ON location.id = container.location_id
    WHERE ${condition}
    ORDER BY location.rank, lower(product.name COLLATE "C"), container.serial
    LIMIT ${LIMITS.exportRows + 1}`;

  const header = stringify([Object.keys(SQL_BY_COLUMN)], { ...CSV_OPTIONS, bom: true });
  const chunks = [Buffer.from(header)];
  let rowCount = 0;
  for await (const rows of readInBatches(manager, sql, values)) {
    rowCount += rows.length;
    chunks.push(Buffer.from(stringify(rows, CSV_OPTIONS)));
  }
  enforceRowLimit(rowCount);
  return { content: Buffer.concat(chunks), rowCount };
}
