import type pg from 'pg';
import QueryStream from 'pg-query-stream';
import type { EntityManager } from 'typeorm';

const BATCH_SIZE = 500;

/** Streams the result of `sql` in the transaction of `manager`. Each row is an array of values. */
export async function* readInBatches(
  manager: EntityManager,
  sql: string,
  values: unknown[],
): AsyncGenerator<unknown[][]> {
  if (!manager.queryRunner) throw new Error('A cursor requires the manager of an open transaction');
  // TypeORM's own `stream` takes neither a batch size nor a row mode.
  const client: pg.PoolClient = await manager.queryRunner.connect();
  const rows = new QueryStream(sql, values, { batchSize: BATCH_SIZE, rowMode: 'array' });
  const batch: unknown[][] = [];
  for await (const row of client.query(rows)) {
    batch.push(row);
    if (batch.length === BATCH_SIZE) yield batch.splice(0);
  }
  if (batch.length > 0) yield batch;
}
