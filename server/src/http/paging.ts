import { LIMITS, type Page, pageQuerySchema } from '@reagentry/domain';
import { createZodDto } from 'nestjs-zod';
import type { z } from 'zod';
import { ApiError } from './api-error';

/** Fetch this many rows for `buildPage`: the extra row shows that another page exists. */
export const PAGE_FETCH_LIMIT = LIMITS.pageSize + 1;

export class PageQueryDto extends createZodDto(pageQuerySchema) {}

export function encodeCursor(sortKey: unknown): string {
  return Buffer.from(JSON.stringify(sortKey)).toString('base64url');
}

/** Returns the sort key of the previous page's last row, or null on the first page. */
export function decodeCursor<Key>(cursor: string | undefined, schema: z.ZodType<Key>): Key | null {
  if (!cursor) return null;
  try {
    return schema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw new ApiError('invalid_input', 'cursor: not a value returned by this list');
  }
}

export function buildPage<Row, Item>(
  rows: Row[],
  toItem: (row: Row) => Item,
  getSortKey: (row: Row) => unknown,
): Page<Item> {
  const lastRow = rows.length > LIMITS.pageSize ? rows[LIMITS.pageSize - 1] : undefined;
  return {
    items: rows.slice(0, LIMITS.pageSize).map((row) => toItem(row)),
    nextCursor: lastRow === undefined ? null : encodeCursor(getSortKey(lastRow)),
  };
}
