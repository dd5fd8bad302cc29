import { Injectable } from '@nestjs/common';
import { idSchema, type Page, type PageQuery, type ProductWithoutSds } from '@reagentry/domain';
import { z } from 'zod';
import { Database } from '../database/database';
import type { Actor } from '../database/scope';
import { buildPage, decodeCursor, PAGE_FETCH_LIMIT } from '../http/paging';

const cursorSchema = z.object({ containerCount: z.int32(), name: z.string(), id: idSchema });

// NOT IN is planned as one hash lookup per product. NOT EXISTS can become a nested loop when the
// statistics of sds_matches are stale.
const SELECT_PRODUCTS_SQL = `
  SELECT id, name, size, manufacturer, part_number AS "partNumber",
    coalesce(container_count, 0) AS "containerCount"
  FROM products
  LEFT JOIN (
    SELECT product_id, count(*)::int AS container_count FROM containers
    WHERE org_id = $1 AND status = 'active' GROUP BY product_id
  ) counts ON counts.product_id = id
  WHERE org_id = $1
    AND (approval <> 'rejected' OR container_count > 0)
    AND id NOT IN (SELECT product_id FROM sds_matches WHERE org_id = $1 AND state = 'accepted')
    AND ($2::int IS NULL OR (-coalesce(container_count, 0), name, id) > (-$2::int, $3, $4))
  ORDER BY "containerCount" DESC, name, id
  LIMIT ${PAGE_FETCH_LIMIT}`;

@Injectable()
export class CoverageService {
  constructor(private readonly database: Database) {}

  /** Lists products with no accepted sheet, except rejected ones that have no containers. */
  async listProductsWithoutSds(
    actor: Actor,
    { cursor }: PageQuery,
  ): Promise<Page<ProductWithoutSds>> {
    const after = decodeCursor(cursor, cursorSchema);
    const values = [actor.orgId, after?.containerCount, after?.name, after?.id];
    const rows = await this.database.runTransaction(actor, (manager) =>
      manager.query<ProductWithoutSds[]>(SELECT_PRODUCTS_SQL, values),
    );
    return buildPage(
      rows,
      (row) => row,
      ({ containerCount, name, id }) => ({ containerCount, name, id }),
    );
  }
}
