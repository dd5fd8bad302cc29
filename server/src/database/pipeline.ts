import { promisify } from 'node:util';
import type pg from 'pg';
import type { EntityManager, QueryRunner } from 'typeorm';

/** Resolves once every statement that awaits no I/O has been handed to the driver, or has failed. */
const waitUntilIssued: () => Promise<void> = promisify(process.nextTick);

export function requireQueryRunner({ queryRunner }: EntityManager): QueryRunner {
  if (!queryRunner?.isTransactionActive) throw new Error('manager has no open transaction');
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
  await waitForPipeline([...statements, requireQueryRunner(manager).commitTransaction()]);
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
    if (queryRunner.isTransactionActive) await queryRunner.commitTransaction();
    return result;
  } catch (error) {
    // The rollback fails if the connection was lost, which `error` already reports.
    await queryRunner.rollbackTransaction().catch(() => undefined);
    throw error;
  }
}
