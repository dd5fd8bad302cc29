import { Body, Controller, Delete, Get, HttpCode, Post, Query } from '@nestjs/common';
import {
  createPageSchema,
  type Page,
  type RosterDelta,
  rosterDeltaSchema,
  type ScanResult,
  scanResultSchema,
  serialInputSchema,
  type Session,
  type SessionEvent,
  sessionEventSchema,
  sessionInputSchema,
  type SessionItem,
  sessionItemSchema,
  type SessionOverview,
  sessionOverviewSchema,
  sessionQuerySchema,
  sessionSchema,
  syncInputSchema,
  type SyncResponse,
  syncResponseSchema,
  undoQuerySchema,
} from '@reagentry/domain';
import { createZodDto } from 'nestjs-zod';
import type { Actor } from '../database/scope';
import { CurrentActor, Documented, IdParam } from '../http/decorators';
import { PageQueryDto } from '../http/paging';
import { RosterService } from './roster/roster.service';
import { ScansService } from './scans/scans.service';
import { SessionLifecycleService } from './session-lifecycle.service';
import { SessionsService } from './sessions.service';

class SessionQueryDto extends createZodDto(sessionQuerySchema) {}
class SessionInputDto extends createZodDto(sessionInputSchema) {}
class SerialInputDto extends createZodDto(serialInputSchema) {}
class SyncInputDto extends createZodDto(syncInputSchema) {}
class UndoQueryDto extends createZodDto(undoQuerySchema) {}

@Controller('sessions')
export class SessionsController {
  constructor(
    private readonly sessions: SessionsService,
    private readonly lifecycle: SessionLifecycleService,
    private readonly scans: ScansService,
    private readonly roster: RosterService,
  ) {}

  @Get()
  @Documented('List sessions, the most recently changed first', createPageSchema(sessionSchema))
  listSessions(
    @CurrentActor() actor: Actor,
    @Query() query: SessionQueryDto,
  ): Promise<Page<Session>> {
    return this.sessions.listSessions(actor, query);
  }

  @Post()
  @Documented('Start a session, or return the one that is open at the location', sessionSchema)
  startSession(@CurrentActor() actor: Actor, @Body() input: SessionInputDto): Promise<Session> {
    return this.lifecycle.startSession(actor, input.locationId);
  }

  @Get('overview')
  @Documented('Get the number of open sessions and the recent ones', sessionOverviewSchema)
  getOverview(@CurrentActor() actor: Actor): Promise<SessionOverview> {
    return this.sessions.getOverview(actor);
  }

  @Get(':id')
  @Documented('Get a session with its tally', sessionSchema)
  getSession(@CurrentActor() actor: Actor, @IdParam() id: string): Promise<Session> {
    return this.sessions.getSession(actor, id);
  }

  @Post(':id/complete')
  @HttpCode(200)
  @Documented('Complete a session, storing its tally and not-seen list', sessionSchema)
  completeSession(@CurrentActor() actor: Actor, @IdParam() id: string): Promise<Session> {
    return this.lifecycle.completeSession(actor, id);
  }

  @Post(':id/reopen')
  @HttpCode(200)
  @Documented('Reopen a session, or return the one that is open at its location', sessionSchema)
  reopenSession(@CurrentActor() actor: Actor, @IdParam() id: string): Promise<Session> {
    return this.lifecycle.reopenSession(actor, id);
  }

  @Get(':id/history')
  @Documented('List starts, completions and reopenings', createPageSchema(sessionEventSchema))
  listHistory(
    @CurrentActor() actor: Actor,
    @IdParam() id: string,
    @Query() { cursor }: PageQueryDto,
  ): Promise<Page<SessionEvent>> {
    return this.sessions.listHistory(actor, id, cursor);
  }

  @Get(':id/roster')
  @Documented('Get the changes to the counted and not-seen containers', rosterDeltaSchema)
  getRosterDelta(
    @CurrentActor() actor: Actor,
    @IdParam() id: string,
    @Query() { cursor }: PageQueryDto,
  ): Promise<RosterDelta> {
    return this.roster.getDelta(actor, id, cursor);
  }

  @Get(':id/items')
  @Documented('List counted containers, newest first', createPageSchema(sessionItemSchema))
  listItems(
    @CurrentActor() actor: Actor,
    @IdParam() id: string,
    @Query() { cursor }: PageQueryDto,
  ): Promise<Page<SessionItem>> {
    return this.sessions.listItems(actor, id, cursor);
  }

  @Post(':id/items')
  @HttpCode(200)
  @Documented('Count one serial', scanResultSchema)
  countSerial(
    @CurrentActor() actor: Actor,
    @IdParam() id: string,
    @Body() input: SerialInputDto,
  ): Promise<ScanResult> {
    return this.scans.countScan(actor, id, input);
  }

  @Delete(':id/items/:containerId')
  @HttpCode(204)
  @Documented('Undo a scan')
  undoScan(
    @CurrentActor() actor: Actor,
    @IdParam() id: string,
    @IdParam('containerId') containerId: string,
    @Query() { scanId }: UndoQueryDto,
  ): Promise<void> {
    return this.scans.undoScan(actor, { sessionId: id, containerId, scanId });
  }

  @Post(':id/sync')
  @HttpCode(200)
  @Documented(
    'Count scans in the order sent. A scan has id, serial and scannedAt; optional restore; and, to create its container, productId or product, lot and expiry',
    syncResponseSchema,
  )
  syncScans(
    @CurrentActor() actor: Actor,
    @IdParam() id: string,
    @Body() input: SyncInputDto,
  ): Promise<SyncResponse> {
    return this.scans.syncScans(actor, id, input);
  }
}
