import { promisify } from 'node:util';
import type pg from 'pg';
import type { EntityManager, QueryRunner } from 'typeorm';

/** Resolves once every statement that awaits no I/O has been handed to the driver, or has failed. */
const waitUntilIssued: () => Promise<void> = promisify(process.nextTick);

/** The outcome of each transaction whose COMMIT has been issued. */
const commitByQueryRunner = new WeakMap<QueryRunner, Promise<void>>();

export function requireQueryRunner({ queryRunner }: EntityManager): QueryRunner {
  if (!queryRunner?.isTransactionActive || commitByQueryRunner.has(queryRunner)) {
    throw new Error('manager has no open transaction');
  }
  return queryRunner;
}

/**
 * Makes the statements issued now, and after one `waitUntilIssued`, share a socket write, which
 * costs more than building any of them.
 */
export function batchWrites({ connection: { stream } }: pg.PoolClient): void {
  if (stream.writableCorked) return;
  stream.cork();
  void waitUntilIssued().then(() => process.nextTick(() => stream.uncork()));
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

// TypeORM's `commitTransaction` also succeeds when PostgreSQL answers the COMMIT with ROLLBACK.
async function sendCommit(queryRunner: QueryRunner): Promise<void> {
  const client: pg.PoolClient = await queryRunner.connect();
  const { command } = await client.query('COMMIT');
  if (command !== 'COMMIT') throw new Error(`COMMIT returned command=${command}`);
  // TypeORM refuses the queries of a released runner, which would run outside the transaction.
  await queryRunner.release();
}

function commitOnce(queryRunner: QueryRunner): Promise<void> {
  const commit = commitByQueryRunner.get(queryRunner) ?? sendCommit(queryRunner);
  commitByQueryRunner.set(queryRunner, commit);
  return commit;
}

/**
 * Like `waitForPipeline`, but commits in the same round trip. Each of `statements` must issue its
 * SQL without awaiting another's result. If one fails, PostgreSQL turns the COMMIT into a rollback.
 */
export async function commitPipeline(
  manager: EntityManager,
  statements: Promise<unknown>[],
): Promise<void> {
  // A statement that fails before it is sent aborts nothing, so it must prevent the COMMIT.
  await Promise.race([Promise.all(statements), waitUntilIssued()]);
  await waitForPipeline([...statements, commitOnce(requireQueryRunner(manager))]);
}

/** Runs `work` in a transaction that starts in the round trip of its first statements. */
export async function runPipelinedTransaction<Result>(
  queryRunner: QueryRunner,
  work: (manager: EntityManager) => Promise<Result>,
): Promise<Result> {
  batchWrites(await queryRunner.connect());
  try {
    const [, result] = await waitForPipeline([
      queryRunner.startTransaction(),
      waitUntilIssued().then(() => work(queryRunner.manager)),
    ]);
    await commitOnce(queryRunner);
    return result;
  } catch (error) {
    // The rollback fails if the connection was lost, which `error` already reports.
    await queryRunner.rollbackTransaction().catch(() => undefined);
    throw error;
  }
}
