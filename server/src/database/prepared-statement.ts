import { createHash } from 'node:crypto';
import type pg from 'pg';
import type { EntityManager } from 'typeorm';
import { batchWrites, requireQueryRunner } from './pipeline';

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
    const client: pg.PoolClient = await requireQueryRunner(manager).connect();
    const { stream } = client.connection;
    batchWrites(client);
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
