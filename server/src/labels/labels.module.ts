import { Module } from '@nestjs/common';
import { MailJobsModule } from '../mail-jobs/mail-jobs.module';
import { LabelsController } from './labels.controller';
import { LabelsService } from './labels.service';

@Module({ imports: [MailJobsModule], controllers: [LabelsController], providers: [LabelsService] })
export class LabelsModule {}
