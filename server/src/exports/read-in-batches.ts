import type pg from 'pg';
import type { EntityManager } from 'typeorm';

const BATCH_SIZE = 500;

/**
 * Streams the result of `sql` in the transaction of `manager`. Each row is an array of values.
 * It uses a SQL cursor because pg-query-stream never settles when its connection is lost.
 */
export async function* readInBatches(
  manager: EntityManager,
  sql: string,
  values: unknown[],
): AsyncGenerator<unknown[][]> {
  if (!manager.queryRunner) throw new Error('A cursor requires the manager of an open transaction');
  // TypeORM's own `query` takes no row mode.
  const client: pg.PoolClient = await manager.queryRunner.connect();
  // By default a cursor is planned for reading only a tenth of its rows.
  await client.query('SET LOCAL cursor_tuple_fraction = 1');
  await client.query(`DECLARE batch_cursor NO SCROLL CURSOR FOR ${sql}`, values);
  for (;;) {
    const { rows } = await client.query({
      text: `FETCH ${BATCH_SIZE} FROM batch_cursor`,
      rowMode: 'array',
    });
    if (rows.length === 0) break;
    yield rows;
  }
  await client.query('CLOSE batch_cursor');
}
