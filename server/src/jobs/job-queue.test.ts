import { createTemporaryDatabase, runMaintenanceQuery } from '@reagentry/dev/server/local-database';
import { beforeAll, expect, it, vi } from 'vitest';
import { Database } from '../database/database';
import { JobQueue } from './job-queue';

const QUEUE_NAMES = ['first', 'second', 'third'];
const PROCESS_COUNT = 3;

const handleJob = vi.fn();
let databaseUrl;
let database;
let queues;

beforeAll(async () => {
  const temporaryDatabase = await createTemporaryDatabase();
  databaseUrl = temporaryDatabase.url;
  database = await Database.open(databaseUrl);
  queues = Array.from({ length: PROCESS_COUNT }, () => new JobQueue(database.connectionConfig));
  for (const queue of queues) {
    for (const name of QUEUE_NAMES) queue.registerHandler(name, handleJob);
  }
  await Promise.all(queues.map((queue) => queue.onApplicationBootstrap()));

  return async () => {
    await Promise.all(queues.map((queue) => queue.beforeApplicationShutdown()));
    await database.close();
    await temporaryDatabase.drop();
  };
});

function listJobs(name) {
  return runMaintenanceQuery(databaseUrl, 'SELECT state FROM pgboss.job WHERE name = $1', [name]);
}

it('runs a job once among processes that started together', async () => {
  await database.runTransaction({}, (manager) => queues[0].enqueueJob(manager, 'first', { id: 1 }));

  await expect.poll(() => listJobs('first')).toEqual([{ state: 'completed' }]);
  expect(handleJob.mock.calls.map(([payload]) => payload)).toEqual([{ id: 1 }]);
});

it('discards a job whose transaction rolls back', async () => {
  const transaction = database.runTransaction({}, async (manager) => {
    await queues[0].enqueueJob(manager, 'second', { id: 2 });
    throw new Error('Rollback');
  });

  await expect(transaction).rejects.toThrow('Rollback');
  expect(await listJobs('second')).toEqual([]);
});
