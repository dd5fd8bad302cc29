import {
  Controller,
  Delete,
  Get,
  HttpCode,
  Post,
  Query,
  Req,
  StreamableFile,
} from '@nestjs/common';
import {
  createPageSchema,
  LIMITS,
  type Page,
  type SdsLibraryEntry,
  sdsLibraryEntrySchema,
  sdsLibraryQuerySchema,
  sdsUploadFieldsSchema,
  type SdsUploadResult,
  sdsUploadResultSchema,
} from '@reagentry/domain';
import type { FastifyRequest } from 'fastify';
import { createZodDto, ZodValidationException } from 'nestjs-zod';
import type { Actor } from '../database/scope';
import { AdminOnly, CurrentActor, Documented, IdParam } from '../http/decorators';
import { readUpload } from '../http/upload';
import { DecisionsService } from './decisions.service';
import { DocumentStore } from './document-store';
import { LibraryService } from './library/library.service';

class SdsLibraryQueryDto extends createZodDto(sdsLibraryQuerySchema) {}

@Controller('sds-documents')
export class SdsDocumentsController {
  constructor(
    private readonly library: LibraryService,
    private readonly decisions: DecisionsService,
    private readonly documents: DocumentStore,
  ) {}

  @Get()
  @AdminOnly()
  @Documented('List the SDS library, newest first', createPageSchema(sdsLibraryEntrySchema))
  listSheets(
    @CurrentActor() actor: Actor,
    @Query() query: SdsLibraryQueryDto,
  ): Promise<Page<SdsLibraryEntry>> {
    return this.library.listSheets(actor, query);
  }

  @Post()
  @AdminOnly()
  @Documented(
    'Add the multipart `file` to the library. With `productId` it becomes that product’s ' +
      'accepted sheet, unless `onlyIfMatching=true` and it is mismatched or rejected (409)',
    sdsUploadResultSchema,
  )
  async uploadSheet(
    @CurrentActor() actor: Actor,
    @Req() request: FastifyRequest,
  ): Promise<SdsUploadResult> {
    const upload = await readUpload(request, LIMITS.sheetBytes);
    const fields = sdsUploadFieldsSchema.safeParse(upload.fields);
    if (!fields.success) throw new ZodValidationException(fields.error);
    const { productId, onlyIfMatching } = fields.data;
    return productId
      ? this.decisions.attachSheet(actor, upload, { productId, onlyIfMatching })
      : this.library.addSheet(actor, upload);
  }

  @Get(':id/file')
  @Documented('Download a stored sheet as a PDF')
  async getFile(@CurrentActor() actor: Actor, @IdParam() id: string): Promise<StreamableFile> {
    return new StreamableFile(await this.documents.getContent(actor, id), {
      type: 'application/pdf',
    });
  }

  @Delete(':id')
  @AdminOnly()
  @HttpCode(204)
  @Documented('Remove a sheet that no product has accepted from the library')
  removeSheet(@CurrentActor() actor: Actor, @IdParam() id: string): Promise<void> {
    return this.library.removeSheet(actor, id);
  }
}
