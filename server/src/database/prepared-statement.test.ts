import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { setUpTestServer } from '../../test/test-server';
import { Database } from './database';
import { prepareJsonQuery, prepareStatement, waitForPipeline } from './prepared-statement';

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
