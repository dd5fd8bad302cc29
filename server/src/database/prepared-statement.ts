import { createHash } from 'node:crypto';
import type pg from 'pg';
import type { EntityManager } from 'typeorm';

export type PreparedStatement<Row> = (manager: EntityManager, values: unknown[]) => Promise<Row[]>;

type JsonValue<Value> = Value extends Date ? string : Value;
type JsonRow<Row> = { [Key in keyof Row]: JsonValue<Row[Key]> };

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
    // Statements issued in one tick share a write, which costs more than building any of them.
    const { stream } = client.connection;
    if (!stream.writableCorked) {
      stream.cork();
      process.nextTick(() => stream.uncork());
    }
    const result = client.query<Row>({ name, text, values });
    // A large statement is sent at once, so that PostgreSQL runs it while the next is built.
    if (stream.writableNeedDrain) stream.uncork();
    return (await result).rows;
  };
}

/**
 * Like `prepareStatement`, but PostgreSQL sends each row as one JSON value, which saves the driver
 * describing and parsing every column. Timestamps arrive as ISO 8601 strings.
 */
export function prepareJsonQuery<Row>(text: string): PreparedStatement<JsonRow<Row>> {
  const selectRows = prepareStatement<{ row: JsonRow<Row> }>(
    `SELECT to_json(result) AS row FROM (${text}) AS result`,
  );
  return async (manager, values) => (await selectRows(manager, values)).map(({ row }) => row);
}

/**
 * Waits for statements that were issued together and so share one round trip. PostgreSQL runs them
 * in the order issued, each with a snapshot taken after the previous one has finished. Throws the
 * error of the first that failed, as the later ones report only the aborted transaction.
 */
export async function waitForPipeline<Results extends unknown[]>(
  statements: [...{ [Index in keyof Results]: Promise<Results[Index]> }],
): Promise<Results> {
  await Promise.allSettled(statements);
  return Promise.all(statements) as Promise<Results>;
}
