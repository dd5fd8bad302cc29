import { Injectable, type OnModuleInit } from '@nestjs/common';
import {
  type ExportInput,
  type ExportJob,
  idSchema,
  type Page,
  type PageQuery,
  timestampSchema,
} from '@reagentry/domain';
import { z } from 'zod';
import { Database } from '../database/database';
import { ExportJobEntity } from '../database/entities';
import type { Actor } from '../database/scope';
import { requireFound } from '../http/api-error';
import { buildPage, decodeCursor, PAGE_FETCH_LIMIT } from '../http/paging';
import { MailJobRunner, toMailJob } from '../mail-jobs/mail-job-runner';
import { EXPORT_JOB } from './export-job';
import { countExportRows, enforceRowLimit, findScopePath } from './export-scope';

const cursorSchema = z.object({ createdAt: timestampSchema, id: idSchema });

function toExportJob(job: ExportJobEntity): ExportJob {
  const { scopeType, scopeId, scopePath, recipient } = job;
  return { ...toMailJob(job), scopeType, scopeId, scopePath, recipient };
}

/** Row-level security shows a member their own exports, and an admin everyone's. */
@Injectable()
export class ExportsService implements OnModuleInit {
  constructor(
    private readonly database: Database,
    private readonly jobRunner: MailJobRunner,
  ) {}

  onModuleInit(): void {
    this.jobRunner.registerJobType(EXPORT_JOB);
  }

  createExport(actor: Actor, input: ExportInput): Promise<ExportJob> {
    return this.database.runTransaction(actor, async (manager) => {
      const scopePath = await findScopePath(manager, input);
      enforceRowLimit(await countExportRows(manager, input));
      const fields = { ...input, scopePath };
      return toExportJob(await this.jobRunner.createJob(manager, actor, EXPORT_JOB, fields));
    });
  }

  async getExport(actor: Actor, id: string): Promise<ExportJob> {
    const job = await this.database.runTransaction(actor, (manager) =>
      manager.findOneBy(ExportJobEntity, { id }),
    );
    return toExportJob(requireFound(job, 'Export'));
  }

  async listExports(actor: Actor, { cursor }: PageQuery): Promise<Page<ExportJob>> {
    const lastKey = decodeCursor(cursor, cursorSchema);
    const jobs = await this.database.runTransaction(actor, (manager) => {
      const query = manager
        .createQueryBuilder(ExportJobEntity, 'job')
        .where({ orgId: actor.orgId })
        .orderBy({ 'job.createdAt': 'DESC', 'job.id': 'DESC' })
        .limit(PAGE_FETCH_LIMIT);
      if (lastKey) query.andWhere('(job.createdAt, job.id) < (:createdAt, :id)', lastKey);
      return query.getMany();
    });
    return buildPage(jobs, toExportJob, ({ createdAt, id }) => ({ createdAt, id }));
  }
}
