import type { EntityManager } from 'typeorm';

/** Waits for the advisory lock named `key`, and holds it until the transaction ends. */
export async function acquireTransactionLock(manager: EntityManager, key: string): Promise<void> {
  await manager.query('SELECT pg_advisory_xact_lock(hashtextextended($1, 0))', [key]);
}

/** Like `acquireTransactionLock`, but shared holders of `key` do not wait for each other. */
export async function acquireSharedTransactionLock(
  manager: EntityManager,
  key: string,
): Promise<void> {
  await manager.query('SELECT pg_advisory_xact_lock_shared(hashtextextended($1, 0))', [key]);
}
