import { randomUUID } from 'node:crypto';
import pg from 'pg';
import { describe, expect, it, onTestFinished } from 'vitest';
import { setUpTestServer } from '../../test/test-server';
import { Database } from './database';
import { commitPipeline, waitForPipeline } from './pipeline';
import { prepareJsonQuery, prepareStatement } from './prepared-statement';

const server = setUpTestServer();
const divideOne = prepareStatement('SELECT 1 / $1::int AS quotient');
const selectOrgId = prepareJsonQuery(`SELECT current_setting('app.org_id') AS "orgId"`);

function runTransaction(work, scope = {}) {
  return server.app.get(Database).runTransaction(scope, work);
}

it('applies the scope before the first statement', async () => {
  const scope = { orgId: randomUUID() };
  expect(await runTransaction((manager) => selectOrgId(manager, []), scope)).toEqual([scope]);
});

it('throws the error of the first failed statement, even if it is reported last', async () => {
  const result = runTransaction((manager) => {
    const first = divideOne(manager, [0]);
    const second = selectOrgId(manager, []);
    return waitForPipeline([first.finally(() => Promise.allSettled([second])), second]);
  });
  await expect(result).rejects.toThrow('division by zero');
});

it('prepares a statement again if it was first sent in an aborted transaction', async () => {
  const selectOne = prepareStatement('SELECT 1 AS value');
  await expect(
    runTransaction((manager) => waitForPipeline([divideOne(manager, [0]), selectOne(manager, [])])),
  ).rejects.toThrow();

  expect(await runTransaction((manager) => selectOne(manager, []))).toEqual([{ value: 1 }]);
});

it('leaves no unhandled rejection if the scope fails and the work throws synchronously', async () => {
  const throwError = () => {
    throw new Error('Expected failure');
  };
  await expect(runTransaction(throwError, { loginEmail: '\0' })).rejects.toThrow('invalid byte');
});

it('survives an error event on a pooled connection whose caller has no listener yet', async () => {
  const pool = new pg.Pool(server.app.get(Database).connectionConfig);
  const client = await pool.connect();
  onTestFinished(() => {
    client.release();
    return pool.end();
  });

  expect(() => client.emit('error', new Error('Connection terminated'))).not.toThrow();
});

it('throws the error of a deferred constraint from commitPipeline', async () => {
  const sql = `
    CREATE TEMPORARY TABLE duplicates (value int UNIQUE DEFERRABLE INITIALLY DEFERRED);
    INSERT INTO duplicates VALUES (1), (1)`;
  const result = runTransaction((manager) => commitPipeline(manager, [manager.query(sql)]));
  await expect(result).rejects.toThrow('duplicate key');
});

it('refuses a prepared statement while the COMMIT is pending', async () => {
  const result = runTransaction((manager) =>
    commitPipeline(manager, [
      divideOne(manager, [1]).then(() => selectOrgId(manager, [])),
      manager.query('SELECT pg_sleep(0.05)'),
    ]),
  );
  await expect(result).rejects.toThrow('no open transaction');
});

it('refuses a TypeORM query after commitPipeline', async () => {
  const result = runTransaction(async (manager) => {
    await commitPipeline(manager, []);
    await manager.query('SELECT 1');
  });
  await expect(result).rejects.toThrow('already released');
});

describe('a transaction that renames a location in its first statement', () => {
  const updateName = prepareStatement(`UPDATE locations SET name = 'Renamed' WHERE id = $1`);

  /** Passes the pending update to `finish`, and returns whether it was committed. */
  async function renameLocation(finish) {
    const { admin, shelf } = await server.createOrganization();
    const scope = { orgId: admin.user.orgId, role: 'admin' };
    const [{ status }] = await Promise.allSettled([
      runTransaction((manager) => finish(manager, updateName(manager, [shelf.id])), scope),
    ]);
    const [{ name }] = await server.query('SELECT name FROM locations WHERE id = $1', [shelf.id]);
    return { status, isCommitted: name === 'Renamed' };
  }

  it('is rolled back if the work throws afterwards', async () => {
    const outcome = await renameLocation(async (_manager, update) => {
      await update;
      throw new Error('Expected failure');
    });
    expect(outcome).toEqual({ status: 'rejected', isCommitted: false });
  });

  it('fails if the work catches the error that aborted it', async () => {
    const outcome = await renameLocation((manager, update) =>
      Promise.allSettled([update, divideOne(manager, [0])]),
    );
    expect(outcome).toEqual({ status: 'rejected', isCommitted: false });
  });

  it('is committed by commitPipeline', async () => {
    const outcome = await renameLocation((manager, update) => commitPipeline(manager, [update]));
    expect(outcome).toEqual({ status: 'fulfilled', isCommitted: true });
  });

  it('is not committed by commitPipeline if PostgreSQL refuses a later statement', async () => {
    const outcome = await renameLocation((manager, update) =>
      commitPipeline(manager, [update, divideOne(manager, [0])]),
    );
    expect(outcome).toEqual({ status: 'rejected', isCommitted: false });
  });

  it('is not committed by commitPipeline if a later statement cannot be built', async () => {
    const outcome = await renameLocation((manager, update) =>
      commitPipeline(manager, [update, Promise.reject(new Error('Expected failure'))]),
    );
    expect(outcome).toEqual({ status: 'rejected', isCommitted: false });
  });
});
