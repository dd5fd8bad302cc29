import { Inject, Injectable } from '@nestjs/common';
import { API_ERRORS, type MailJob } from '@reagentry/domain';
import type { EntityManager } from 'typeorm';
import { SERVER_OPTIONS, type ServerOptions } from '../config/server-options';
import { Database } from '../database/database';
import { type MailJobEntity, UserEntity } from '../database/entities';
import type { Actor } from '../database/scope';
import { ApiError } from '../http/api-error';
import { type JobAttempt, JobQueue } from '../jobs/job-queue';
import { MailError, type MailMessage } from '../mail/mailer';
import { runWithSessionLock } from './session-lock';

export interface MailJobType<Job extends MailJobEntity> {
  name: string;
  entity: new () => Job;
  /** Runs as the job's creator, outside any transaction. An `ApiError` fails the job for good. */
  buildMessage(job: Job, context: MailJobContext): Promise<MailMessage>;
}

export interface MailJobContext {
  creator: { name: string; email: string };
  runTransaction<Result>(work: (manager: EntityManager) => Promise<Result>): Promise<Result>;
}

interface JobPayload {
  jobId: string;
  actor: Actor;
}

type JobOutcome = Pick<MailJob, 'status' | 'error'>;

export function toMailJob({ id, status, error, createdAt }: MailJobEntity): MailJob {
  return { id, status, error, createdAt: createdAt.toISOString() };
}

function toFailureOutcome(error: unknown, attempt: JobAttempt): JobOutcome {
  if (error instanceof ApiError) return { status: 'failed', error: error.message };
  const mailError = error instanceof MailError ? error : null;
  return {
    status: mailError?.isPermanent || attempt.isLast ? 'failed' : 'queued',
    error: (mailError ?? API_ERRORS.internal).message,
  };
}

/** Builds and mails a file in the background, and records each attempt in the job's row. */
@Injectable()
export class MailJobRunner {
  constructor(
    @Inject(SERVER_OPTIONS) private readonly options: ServerOptions,
    private readonly database: Database,
    private readonly jobQueue: JobQueue,
  ) {}

  /** Call from `onModuleInit`. */
  registerJobType(type: MailJobType<MailJobEntity>): void {
    this.jobQueue.registerHandler<JobPayload>(type.name, (payload, attempt) =>
      // The queue retries an attempt that it presumes dead, which may only be slow.
      runWithSessionLock(this.database.connectionConfig, `mail-job:${payload.jobId}`, () =>
        this.runAttempt(type, payload, attempt),
      ),
    );
  }

  /** Inserts a job's row and queues it, both in the transaction of `manager`. */
  async createJob<Job extends MailJobEntity>(
    manager: EntityManager,
    actor: Actor,
    type: MailJobType<Job>,
    fields: Omit<Job, keyof MailJobEntity>,
  ): Promise<Job> {
    const owner = { orgId: actor.orgId, createdBy: actor.userId };
    const outcome: JobOutcome = { status: 'queued', error: null };
    const job = await manager.save(Object.assign(new type.entity(), fields, owner, outcome));
    const payload: JobPayload = { jobId: job.id, actor };
    await this.jobQueue.enqueueJob(manager, type.name, payload);
    return job;
  }

  private async runAttempt(
    type: MailJobType<MailJobEntity>,
    payload: JobPayload,
    attempt: JobAttempt,
  ): Promise<void> {
    const saveOutcome = (outcome: JobOutcome): Promise<unknown> =>
      this.database.runTransaction(payload.actor, (manager) =>
        manager.update(type.entity, { id: payload.jobId, status: 'queued' }, outcome),
      );
    try {
      const message = await this.prepareMessage(type, payload);
      if (message === null) return;
      await this.options.mailer.send(message);
      // Failing now would send the message again.
      await this.jobQueue.retryDuringOutage(() => saveOutcome({ status: 'sent', error: null }));
    } catch (error) {
      const outcome = toFailureOutcome(error, attempt);
      await saveOutcome(outcome);
      if (outcome.status === 'queued' || attempt.isLast) throw error;
    }
  }

  /** Returns null if the job is no longer queued. */
  private async prepareMessage(
    type: MailJobType<MailJobEntity>,
    { jobId, actor }: JobPayload,
  ): Promise<MailMessage | null> {
    const runTransaction: MailJobContext['runTransaction'] = (work) =>
      this.database.runTransaction(actor, work);
    const { job, user } = await runTransaction(async (manager) => ({
      job: await manager.findOneBy(type.entity, { id: jobId, status: 'queued' }),
      user: await manager.findOneByOrFail(UserEntity, { id: actor.userId }),
    }));
    if (!job) return null;
    const { name, email } = user;
    if (email === null) throw new ApiError('forbidden', 'The user who asked for it was removed.');
    return type.buildMessage(job, { creator: { name, email }, runTransaction });
  }
}
