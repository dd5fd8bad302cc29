import { LIMITS } from '@reagentry/domain';
import Papa from 'papaparse';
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

// Ranks the tree depth first, with siblings in the order of `GET /locations`.
const SELECT_RANKED_LOCATIONS_SQL = `
  WITH RECURSIVE tree AS (
    SELECT id, path, sort_key FROM locations WHERE parent_id IS NULL
    UNION ALL
    SELECT child.id, child.path, child.sort_key
    FROM tree JOIN locations child ON child.parent_id = tree.id
  ) SEARCH DEPTH FIRST BY sort_key, id SET tree_order
  SELECT id, path, row_number() OVER (ORDER BY tree_order) AS rank FROM tree`;

const LINE_ENDING = '\r\n';
const FORMULA_START_PATTERN = /^[=+\-@\t\r＝＋－＠]/;
// Where one of these is the list separator, it would start a new cell unless quoted.
const OTHER_SEPARATOR_PATTERN = /[;\t]/;

export interface ExportCsv {
  content: Buffer;
  rowCount: number;
}

function encodeRows(rows: unknown[][]): Buffer {
  const lines = Papa.unparse(rows, {
    newline: LINE_ENDING,
    escapeFormulae: FORMULA_START_PATTERN,
    quotes: (cell: string) => OTHER_SEPARATOR_PATTERN.test(cell),
  });
  return Buffer.from(lines + LINE_ENDING);
}

/** Builds the CSV of `scope`. Rows are read through a cursor, so only the file's bytes are held. */
export async function buildExportCsv(
  manager: EntityManager,
  scope: ExportScope,
): Promise<ExportCsv> {
  const { condition, values } = await buildContainerFilter(manager, scope);
  const sql = `
    SELECT ${Object.values(SQL_BY_COLUMN).join(', ')}
    FROM containers container
    JOIN products product ON product.id = container.product_id
    JOIN (${SELECT_RANKED_LOCATIONS_SQL}) location ON location.id = container.location_id
    WHERE ${condition}
    ORDER BY location.rank, lower(product.name COLLATE "C"), container.serial
    LIMIT ${LIMITS.exportRows + 1}`;

  const chunks = [Buffer.from(Papa.BYTE_ORDER_MARK), encodeRows([Object.keys(SQL_BY_COLUMN)])];
  let rowCount = 0;
  for await (const rows of readInBatches(manager, sql, values)) {
    rowCount += rows.length;
    chunks.push(encodeRows(rows));
  }
  enforceRowLimit(rowCount);
  return { content: Buffer.concat(chunks), rowCount };
}
