import {
  type BeforeApplicationShutdown,
  Logger,
  type OnApplicationBootstrap,
} from '@nestjs/common';
import type pg from 'pg';
import PgBoss from 'pg-boss';
import type { EntityManager } from 'typeorm';
import { formatError } from '../logging';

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
 * Background jobs in PostgreSQL, each taken by one server process at a time. pg-boss owns its
 * schema, which has no row-level security, so a payload holds ids and never user content.
 */
export class JobQueue implements OnApplicationBootstrap, BeforeApplicationShutdown {
  private readonly logger = new Logger(JobQueue.name);
  private readonly handlers = new Map<string, JobHandler<never>>();
  private readonly boss: PgBoss;

  constructor(connectionConfig: pg.ClientConfig) {
    this.boss = new PgBoss({
      ...(connectionConfig as PgBoss.DatabaseOptions),
      max: 2,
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
    const jobId = await this.boss.send(name, payload, { ...JOB_OPTIONS, db });
    if (jobId === null) throw new Error(`Job queue "${name}" has no registered handler`);
  }

  async onApplicationBootstrap(): Promise<void> {
    await this.boss.start();
    for (const [name, handler] of this.handlers) {
      await this.boss.createQueue(name);
      const options = { includeMetadata: true, pollingIntervalSeconds: 0.5 } as const;
      await this.boss.work<never>(name, options, async ([job]) => {
        if (job) await this.runJob(job, handler);
      });
    }
  }

  async beforeApplicationShutdown(): Promise<void> {
    await this.boss.stop();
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
