import { EventEmitter, once } from 'node:events';
import { onTestFinished, vi } from 'vitest';
import { Database } from '../src/database/database';
import { countScans } from '../src/sessions/scans/count-scans';

/** Counts `scans` in a transaction that holds its locks until `commit` is called. */
export function holdScanTransaction(server, caller, session, scans) {
  const batch = { sessionId: session.id, sentAt: new Date().toISOString(), scans };
  return holdTransaction(server, caller, (manager, actor) => countScans(manager, actor, batch));
}

/** Runs `work` in a transaction that holds its locks until `commit` is called. */
export async function holdTransaction(server, { user }, work) {
  const actor = { userId: user.id, orgId: user.orgId, role: user.role };
  const events = new EventEmitter();
  const committed = server.app.get(Database).runTransaction(actor, async (manager) => {
    const result = await work(manager, actor);
    events.emit('written');
    await once(events, 'commit');
    return result;
  });
  await Promise.race([once(events, 'written'), committed]);

  function commit() {
    events.emit('commit');
    return committed;
  }
  onTestFinished(commit);
  return { commit };
}

/** Resolves once a query on the test's database is waiting for a lock. */
export function waitForBlockedQuery(server) {
  const sql = `SELECT pid FROM pg_stat_activity
    WHERE datname = current_database() AND cardinality(pg_blocking_pids(pid)) > 0`;
  return vi.waitUntil(async () => (await server.query(sql)).length > 0, { timeout: 30_000 });
}
