import pg from 'pg';

/**
 * Runs `work` under the advisory lock named `key`, or throws if another session holds it. The lock
 * has a connection of its own, so it needs no open transaction and ends if the process dies.
 */
export async function runWithSessionLock(
  config: pg.ClientConfig,
  key: string,
  work: () => Promise<void>,
): Promise<void> {
  const client = new pg.Client(config);
  // Without a listener, losing the idle connection would end the process.
  client.on('error', () => undefined);
  await client.connect();
  try {
    const { rows } = await client.query<{ isAcquired: boolean }>(
      'SELECT pg_try_advisory_lock(hashtextextended($1, 0)) AS "isAcquired"',
      [key],
    );
    if (!rows[0]?.isAcquired) throw new Error(`Another session holds the lock key=${key}`);
    await work();
  } finally {
    await client.end();
  }
}
