import { createHash } from 'node:crypto';
import type pg from 'pg';
import type { EntityManager } from 'typeorm';

export type PreparedStatement<Row> = (manager: EntityManager, values: unknown[]) => Promise<Row[]>;

/**
 * Declares SQL that each connection parses and plans once, which TypeORM's `query` does not do.
 * Meant for hot paths, where planning under row-level security costs more than execution.
 */
export function prepareStatement<Row extends pg.QueryResultRow>(
  text: string,
): PreparedStatement<Row> {
  const name = createHash('sha256').update(text).digest('base64url');
  return async (manager, values) => {
    if (!manager.queryRunner?.isTransactionActive) {
      throw new Error('A prepared statement requires the manager of an open transaction');
    }
    const client: pg.PoolClient = await manager.queryRunner.connect();
    const { rows } = await client.query<Row>({ name, text, values });
    return rows;
  };
}
