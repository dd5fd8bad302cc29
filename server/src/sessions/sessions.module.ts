import { Module } from '@nestjs/common';
import { RosterService } from './roster/roster.service';
import { ScansService } from './scans/scans.service';
import { SessionLifecycleService } from './session-lifecycle.service';
import { SessionsController } from './sessions.controller';
import { SessionsService } from './sessions.service';

@Module({
  controllers: [SessionsController],
  providers: [SessionsService, SessionLifecycleService, ScansService, RosterService],
  exports: [ScansService],
})
export class SessionsModule {}
