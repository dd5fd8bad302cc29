import { Inject, Injectable, Logger, type OnModuleInit } from '@nestjs/common';
import { formatDuration } from 'date-fns';
import type { EntityManager } from 'typeorm';
import { SERVER_OPTIONS, type ServerOptions } from '../config/server-options';
import { Database } from '../database/database';
import { OrganizationEntity, UserEntity } from '../database/entities';
import { JobQueue } from '../jobs/job-queue';
import { MailError, type MailMessage } from '../mail/mailer';
import { buildSetPasswordUrl, issueToken, TOKEN_LIFETIMES, type TokenOwner } from './tokens';

const JOB_NAME = 'account-mail';

type MailPurpose = 'invitation' | 'password_reset';

interface AccountMailJob extends TokenOwner {
  purpose: MailPurpose;
}

/** Mails set-password links. The token is issued when the job runs, so no job row holds one. */
@Injectable()
export class AccountMailService implements OnModuleInit {
  private readonly logger = new Logger(AccountMailService.name);

  constructor(
    @Inject(SERVER_OPTIONS) private readonly options: ServerOptions,
    private readonly database: Database,
    private readonly jobQueue: JobQueue,
  ) {}

  onModuleInit(): void {
    this.jobQueue.registerHandler<AccountMailJob>(JOB_NAME, (job) => this.sendMail(job));
  }

  enqueueMail(manager: EntityManager, user: UserEntity, purpose: MailPurpose): Promise<void> {
    const job: AccountMailJob = { orgId: user.orgId, userId: user.id, purpose };
    return this.jobQueue.enqueueJob(manager, JOB_NAME, job);
  }

  private async sendMail(job: AccountMailJob): Promise<void> {
    const message = await this.database.runTransaction(job, (manager) =>
      this.prepareMessage(manager, job),
    );
    if (message === null) return;
    try {
      await this.options.mailer.send(message);
    } catch (error) {
      if (!(error instanceof MailError && error.isPermanent)) throw error;
      this.logger.error(`The ${job.purpose} mail for user ${job.userId} failed: ${error.message}`);
    }
  }

  /** Returns null if the user was deleted after the job was enqueued. */
  private async prepareMessage(
    manager: EntityManager,
    job: AccountMailJob,
  ): Promise<MailMessage | null> {
    // The lock keeps a concurrent change of address from missing the token issued below.
    const user = await manager.findOneOrFail(UserEntity, {
      where: { id: job.userId },
      lock: { mode: 'pessimistic_read' },
    });
    if (user.email === null) return null;
    const organization = await manager.findOneByOrFail(OrganizationEntity, { id: job.orgId });
    const token = await issueToken(manager, job, job.purpose);

    const isInvitation = job.purpose === 'invitation';
    const paragraphs = [
      `Hello ${user.name},`,
      isInvitation
        ? `${organization.name} has given you a Reagentry account. Choose a password, then sign in to the app as ${user.email}.`
        : 'Choose a new Reagentry password here. If you did not ask for this, ignore this message: your password stays as it is.',
      buildSetPasswordUrl(this.options.publicUrl, token),
      `The link works once, for ${formatDuration(TOKEN_LIFETIMES[job.purpose])}.`,
    ];
    return {
      to: user.email,
      subject: isInvitation ? 'Your Reagentry account' : 'Reset your Reagentry password',
      text: paragraphs.join('\n\n'),
    };
  }
}
