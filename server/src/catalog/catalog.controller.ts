import { Controller, Get, Post, Req } from '@nestjs/common';
import {
  type CatalogImportResult,
  catalogImportResultSchema,
  type CatalogSummary,
  catalogSummarySchema,
  LIMITS,
} from '@reagentry/domain';
import type { FastifyRequest } from 'fastify';
import type { Actor } from '../database/scope';
import { AdminOnly, CurrentActor, Documented } from '../http/decorators';
import { readUpload } from '../http/upload';
import { CatalogService } from './catalog.service';

@Controller('catalog')
@AdminOnly()
export class CatalogController {
  constructor(private readonly catalog: CatalogService) {}

  @Get()
  @Documented("Count the catalog's entries", catalogSummarySchema)
  getSummary(@CurrentActor() actor: Actor): Promise<CatalogSummary> {
    return this.catalog.getSummary(actor);
  }

  @Post()
  @Documented(
    'Import the CSV or .xlsx file in the multipart field `file`',
    catalogImportResultSchema,
  )
  async importFile(
    @CurrentActor() actor: Actor,
    @Req() request: FastifyRequest,
  ): Promise<CatalogImportResult> {
    const { content } = await readUpload(request, LIMITS.catalogBytes);
    return this.catalog.importFile(actor, content);
  }
}
