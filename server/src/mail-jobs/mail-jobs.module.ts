import { Module } from '@nestjs/common';
import { MailJobRunner } from './mail-job-runner';

@Module({ providers: [MailJobRunner], exports: [MailJobRunner] })
export class MailJobsModule {}
