import { Module } from '@nestjs/common';
import { MailJobsModule } from '../mail-jobs/mail-jobs.module';
import { ExportsController } from './exports.controller';
import { ExportsService } from './exports.service';

@Module({
  imports: [MailJobsModule],
  controllers: [ExportsController],
  providers: [ExportsService],
})
export class ExportsModule {}
