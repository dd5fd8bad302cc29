import {
  type BeforeApplicationShutdown,
  Injectable,
  Logger,
  type OnApplicationBootstrap,
} from '@nestjs/common';
import { idSchema, type Page, type PageQuery, type ProductWithoutSds } from '@reagentry/domain';
import type { EntityManager } from 'typeorm';
import { z } from 'zod';
import { Database } from '../database/database';
import { acquireTransactionLock } from '../database/locks';
import type { Actor } from '../database/scope';
import { buildPage, decodeCursor, PAGE_FETCH_LIMIT } from '../http/paging';
import { formatError } from '../logging';

const REFRESH_INTERVAL_MS = 5 * 60 * 1000;

const cursorSchema = z.object({
  containerCount: z.int32().nonnegative(),
  name: z.string(),
  id: idSchema,
});

// One statement has one snapshot, so a change is removed from the log exactly when it is counted.
const APPLY_CHANGES_SQL = `
  WITH changes AS (DELETE FROM sds_coverage_changes WHERE org_id = $1 RETURNING product_id)
  INSERT INTO sds_coverage (org_id, product_id, name, negated_container_count, needs_sds)
  SELECT org_id, id, name, -container_count,
    (approval <> 'rejected' OR container_count > 0)
      AND (SELECT state FROM sds_matches WHERE product_id = product.id) IS DISTINCT FROM 'accepted'
  FROM products product, LATERAL (
    SELECT count(*) AS container_count FROM containers
    WHERE product_id = product.id AND status = 'active') AS counts
  WHERE id = ANY(ARRAY(SELECT DISTINCT product_id FROM changes))
  ON CONFLICT (product_id, org_id) DO UPDATE SET name = excluded.name,
    negated_container_count = excluded.negated_container_count, needs_sds = excluded.needs_sds`;

const SELECT_PRODUCTS_SQL = `
  SELECT product_id AS id, name, size, manufacturer, part_number AS "partNumber",
    -negated_container_count AS "containerCount"
  FROM (
    SELECT * FROM sds_coverage
    WHERE org_id = $1 AND needs_sds
      AND ($2::int IS NULL OR (negated_container_count, name, product_id) > (-$2::int, $3, $4))
    ORDER BY negated_container_count, name, product_id
    LIMIT ${PAGE_FETCH_LIMIT}
  ) AS coverage, LATERAL (
    SELECT size, manufacturer, part_number FROM products WHERE id = product_id LIMIT 1) AS product
  ORDER BY negated_container_count, name, product_id`;

/**
 * Serves the list of products without a sheet from `sds_coverage`. Every read first applies the
 * logged changes, so it is exact. A timer applies them too, so that a read finds few.
 */
@Injectable()
export class CoverageService implements OnApplicationBootstrap, BeforeApplicationShutdown {
  private readonly logger = new Logger(CoverageService.name);
  private refreshTimer?: NodeJS.Timeout;
  private lastRefresh?: Promise<void>;

  constructor(private readonly database: Database) {}

  onApplicationBootstrap(): void {
    this.refreshTimer = setInterval(() => {
      this.lastRefresh = this.refreshOrganizations().catch((error: unknown) =>
        this.logger.warn(formatError(error)),
      );
    }, REFRESH_INTERVAL_MS).unref();
  }

  async beforeApplicationShutdown(): Promise<void> {
    clearInterval(this.refreshTimer);
    await this.lastRefresh;
  }

  /** Lists products with no accepted sheet, except rejected ones that have no containers. */
  async listProductsWithoutSds(
    actor: Actor,
    { cursor }: PageQuery,
  ): Promise<Page<ProductWithoutSds>> {
    const after = decodeCursor(cursor, cursorSchema);
    const values = [actor.orgId, after?.containerCount, after?.name, after?.id];
    const rows = await this.database.runTransaction(actor, async (manager) => {
      await applyChanges(manager, actor.orgId);
      return manager.query<ProductWithoutSds[]>(SELECT_PRODUCTS_SQL, values);
    });
    return buildPage(
      rows,
      (row) => row,
      ({ containerCount, name, id }) => ({ containerCount, name, id }),
    );
  }

  /** Applies the logged changes of every organization that has any. */
  async refreshOrganizations(): Promise<void> {
    const organizations = await this.database.runTransaction({}, async (manager) => {
      await manager.query(`SET LOCAL app.coverage_refresh = 'on'`);
      return manager.query<{ orgId: string }[]>(
        'SELECT DISTINCT org_id AS "orgId" FROM sds_coverage_changes',
      );
    });
    for (const { orgId } of organizations) {
      await this.database.runTransaction({ orgId, role: 'admin' }, (manager) =>
        applyChanges(manager, orgId),
      );
    }
  }
}

async function applyChanges(manager: EntityManager, orgId: string): Promise<void> {
  // Without the lock, a refresh with an older snapshot could overwrite a newer count.
  await acquireTransactionLock(manager, `sds-coverage:${orgId}`);
  await manager.query(APPLY_CHANGES_SQL, [orgId]);
}
