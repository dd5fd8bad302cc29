import { Injectable, type OnModuleInit } from '@nestjs/common';
import type { LabelJob, LabelJobInput } from '@reagentry/domain';
import { Database } from '../database/database';
import { LabelJobEntity } from '../database/entities';
import type { Actor } from '../database/scope';
import { requireFound } from '../http/api-error';
import { MailJobRunner, toMailJob } from '../mail-jobs/mail-job-runner';
import { LABEL_JOB } from './label-job';
import { findLabelSerials } from './label-serials';

function toLabelJob(job: LabelJobEntity): LabelJob {
  return { ...toMailJob(job), labelCount: job.serials.length };
}

@Injectable()
export class LabelsService implements OnModuleInit {
  constructor(
    private readonly database: Database,
    private readonly jobRunner: MailJobRunner,
  ) {}

  onModuleInit(): void {
    this.jobRunner.registerJobType(LABEL_JOB);
  }

  createLabelJob(actor: Actor, input: LabelJobInput): Promise<LabelJob> {
    return this.database.runTransaction(actor, async (manager) => {
      const { template, startPosition } = input;
      const fields = { template, startPosition, serials: await findLabelSerials(manager, input) };
      return toLabelJob(await this.jobRunner.createJob(manager, actor, LABEL_JOB, fields));
    });
  }

  async getLabelJob(actor: Actor, id: string): Promise<LabelJob> {
    const job = await this.database.runTransaction(actor, (manager) =>
      manager.findOneBy(LabelJobEntity, { id }),
    );
    return toLabelJob(requireFound(job, 'Label job'));
  }
}
