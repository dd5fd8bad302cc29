import { setTimeout } from 'node:timers/promises';
import {
  type BeforeApplicationShutdown,
  Logger,
  type OnApplicationBootstrap,
} from '@nestjs/common';
import pg from 'pg';
import PgBoss from 'pg-boss';
import type { EntityManager } from 'typeorm';
import { addSessionSetting } from '../database/connection';
import { translateDatabaseError } from '../http/database-errors';
import { formatError } from '../logging';
import { forceJobRowSecurity, JOB_ACCESS_SETTING } from './job-row-security';

const POOL_SIZE = 2;
const OUTAGE_RETRY_INTERVAL_MS = 500;

const JOB_OPTIONS = {
  // Exponential backoff from 2 s keeps retrying for more than 9 hours.
  retryLimit: 14,
  retryDelay: 2,
  retryBackoff: true,
  // A job whose process died is retried after this long.
  expireInSeconds: 180,
};

export interface JobAttempt {
  isLast: boolean;
}

/** A handler that throws is retried, so it must be safe to run again. */
export type JobHandler<Payload> = (payload: Payload, attempt: JobAttempt) => Promise<void>;

/**
 * Background jobs in PostgreSQL, each taken by one server process at a time. pg-boss archives
 * finished jobs, so a payload holds ids and never user content.
 */
export class JobQueue implements OnApplicationBootstrap, BeforeApplicationShutdown {
  private readonly logger = new Logger(JobQueue.name);
  private readonly handlers = new Map<string, JobHandler<never>>();
  private readonly pool: pg.Pool;
  private readonly boss: PgBoss;
  private isStopping = false;

  constructor(connectionConfig: pg.ClientConfig) {
    const config = addSessionSetting(connectionConfig, JOB_ACCESS_SETTING, 'on');
    this.pool = new pg.Pool({ ...config, max: POOL_SIZE });
    this.pool.on('error', (error) => this.logger.error(error.message));
    this.boss = new PgBoss({
      db: { executeSql: (text, values) => this.runQueueQuery(text, values) },
      schedule: false,
      maintenanceIntervalSeconds: 10,
    });
    this.boss.on('error', (error) => this.logger.error(error.message));
  }

  /** Call from `onModuleInit`. */
  registerHandler<Payload extends object>(name: string, handler: JobHandler<Payload>): void {
    this.handlers.set(name, handler);
  }

  /** The job exists only if the transaction of `manager` commits. */
  async enqueueJob(manager: EntityManager, name: string, payload: object): Promise<void> {
    const db: PgBoss.Db = {
      executeSql: async (text, values) => ({ rows: await manager.query(text, values) }),
    };
    await manager.query(`SET LOCAL ${JOB_ACCESS_SETTING} = 'on'`);
    const jobId = await this.boss.send(name, payload, { ...JOB_OPTIONS, db });
    await manager.query(`SET LOCAL ${JOB_ACCESS_SETTING} = 'off'`);
    if (jobId === null) throw new Error(`Job queue "${name}" has no registered handler`);
  }

  /** Repeats the idempotent `operation` until the database is back or the server shuts down. */
  async retryDuringOutage<Result>(operation: () => Promise<Result>): Promise<Result> {
    for (;;) {
      try {
        return await operation();
      } catch (error) {
        if (this.isStopping || translateDatabaseError(error)?.code !== 'unavailable') throw error;
        await setTimeout(OUTAGE_RETRY_INTERVAL_MS);
      }
    }
  }

  async onApplicationBootstrap(): Promise<void> {
    await this.createQueues();
    for (const [name, handler] of this.handlers) {
      const options = { includeMetadata: true, pollingIntervalSeconds: 0.5 } as const;
      await this.boss.work<never>(name, options, async ([job]) => {
        if (job) await this.runJob(job, handler);
      });
    }
  }

  async beforeApplicationShutdown(): Promise<void> {
    this.isStopping = true;
    await this.boss.stop();
    await this.pool.end();
  }

  /** Servers that start together take turns, because concurrent `createQueue` calls deadlock. */
  private async createQueues(): Promise<void> {
    const lockHolder = await this.pool.connect();
    try {
      await lockHolder.query(`SELECT pg_advisory_lock(hashtext('reagentry:job-queues'))`);
      await this.boss.start();
      for (const name of this.handlers.keys()) await this.boss.createQueue(name);
      await forceJobRowSecurity(lockHolder);
    } finally {
      // Closes the connection, which releases the lock.
      lockHolder.release(true);
    }
  }

  /**
   * pg-boss does not await the query that ends a job, so a rejection would crash the process. The
   * query is retried during an outage, and skipped after shutdown, which leaves the job to expire.
   */
  private runQueueQuery(text: string, values: unknown[]): Promise<{ rows: unknown[] }> {
    return this.retryDuringOutage(async () =>
      this.pool.ending ? { rows: [] } : this.pool.query(text, values),
    );
  }

  private async runJob(
    job: PgBoss.JobWithMetadata<never>,
    handler: JobHandler<never>,
  ): Promise<void> {
    try {
      await handler(job.data, { isLast: job.retryCount >= job.retryLimit });
    } catch (error) {
      this.logger.warn(`Job ${job.name} ${job.id} failed: ${formatError(error)}`);
      // pg-boss stores what is thrown, and the original error can name a recipient.
      throw new Error('The handler failed; see the server log');
    }
  }
}
