import type pg from 'pg';
import { IS_MAINTENANCE } from '../database/migrations/row-security';

export const JOB_ACCESS_SETTING = 'app.job_access';
const HAS_JOB_ACCESS = `(SELECT current_setting('${JOB_ACCESS_SETTING}', true) = 'on')`;

/**
 * Hides pg-boss's tables from every connection that lacks `JOB_ACCESS_SETTING`. This cannot be a
 * migration, because pg-boss creates its tables, and one for each queue, when the server starts.
 */
export async function forceJobRowSecurity(client: pg.ClientBase): Promise<void> {
  const { rows } = await client.query<{ name: string }>(
    `SELECT oid::regclass::text AS name FROM pg_class
     WHERE relnamespace = 'pgboss'::regnamespace AND relkind IN ('r', 'p') AND NOT relrowsecurity`,
  );
  // One transaction for each table: holding several table locks could deadlock with a worker.
  for (const { name } of rows) {
    await client.query(
      `ALTER TABLE ${name} ENABLE ROW LEVEL SECURITY, FORCE ROW LEVEL SECURITY;
       CREATE POLICY job_access ON ${name} USING (${HAS_JOB_ACCESS} OR ${IS_MAINTENANCE})`,
    );
  }
}
