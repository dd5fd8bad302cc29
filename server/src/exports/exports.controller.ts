import { Body, Controller, Get, Post, Query } from '@nestjs/common';
import {
  createPageSchema,
  exportInputSchema,
  type ExportJob,
  exportJobSchema,
  type Page,
} from '@reagentry/domain';
import { createZodDto } from 'nestjs-zod';
import type { Actor } from '../database/scope';
import { CurrentActor, Documented, IdParam } from '../http/decorators';
import { PageQueryDto } from '../http/paging';
import { ExportsService } from './exports.service';

class ExportInputDto extends createZodDto(exportInputSchema) {}

@Controller('exports')
export class ExportsController {
  constructor(private readonly exportsService: ExportsService) {}

  @Post()
  @Documented('Mail the inventory of a site, building, room or session as CSV', exportJobSchema)
  createExport(@CurrentActor() actor: Actor, @Body() input: ExportInputDto): Promise<ExportJob> {
    return this.exportsService.createExport(actor, input);
  }

  @Get()
  @Documented(
    "List your exports, newest first; an admin sees everyone's",
    createPageSchema(exportJobSchema),
  )
  listExports(
    @CurrentActor() actor: Actor,
    @Query() query: PageQueryDto,
  ): Promise<Page<ExportJob>> {
    return this.exportsService.listExports(actor, query);
  }

  @Get(':id')
  @Documented('Get the status of an export', exportJobSchema)
  getExport(@CurrentActor() actor: Actor, @IdParam() id: string): Promise<ExportJob> {
    return this.exportsService.getExport(actor, id);
  }
}
