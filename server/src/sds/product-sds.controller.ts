import { Body, Controller, Get, HttpCode, Post, Query, Req } from '@nestjs/common';
import {
  createPageSchema,
  type Page,
  type ProductWithoutSds,
  productWithoutSdsSchema,
  sdsDecisionSchema,
  type SdsResult,
  sdsResultSchema,
} from '@reagentry/domain';
import type { FastifyRequest } from 'fastify';
import Negotiator from 'negotiator';
import { createZodDto } from 'nestjs-zod';
import type { Actor } from '../database/scope';
import { AdminOnly, CurrentActor, Documented, IdParam } from '../http/decorators';
import { PageQueryDto } from '../http/paging';
import { CoverageService } from './coverage.service';
import { DecisionsService } from './decisions.service';
import { SearchService } from './search/search.service';

const DEFAULT_LANGUAGE = 'en';

class SdsDecisionDto extends createZodDto(sdsDecisionSchema) {}

@Controller('products')
export class ProductSdsController {
  constructor(
    private readonly search: SearchService,
    private readonly decisions: DecisionsService,
    private readonly coverage: CoverageService,
  ) {}

  @Get('without-sds')
  @AdminOnly()
  @Documented(
    'List the products that have no accepted sheet, most containers first',
    createPageSchema(productWithoutSdsSchema),
  )
  listProductsWithoutSds(
    @CurrentActor() actor: Actor,
    @Query() query: PageQueryDto,
  ): Promise<Page<ProductWithoutSds>> {
    return this.coverage.listProductsWithoutSds(actor, query);
  }

  @Get(':id/sds')
  @Documented(
    'Get the accepted sheet, or else the best candidate for `Accept-Language`',
    sdsResultSchema,
  )
  findSheet(
    @CurrentActor() actor: Actor,
    @IdParam() id: string,
    @Req() request: FastifyRequest,
  ): Promise<SdsResult> {
    return this.search.findSheet(actor, id, getPreferredLanguage(request));
  }

  @Post(':id/sds/reject')
  @HttpCode(204)
  @Documented('Reject a sheet for this product, permanently')
  rejectSheet(
    @CurrentActor() actor: Actor,
    @IdParam() id: string,
    @Body() decision: SdsDecisionDto,
  ): Promise<void> {
    return this.decisions.rejectSheet(actor, id, decision);
  }

  @Post(':id/sds/accept')
  @HttpCode(204)
  @Documented('Accept a candidate as this product’s sheet')
  acceptSheet(
    @CurrentActor() actor: Actor,
    @IdParam() id: string,
    @Body() decision: SdsDecisionDto,
  ): Promise<void> {
    return this.decisions.acceptSheet(actor, id, decision);
  }
}

/** Returns the ISO 639-1 code of the language that `Accept-Language` ranks highest. */
function getPreferredLanguage(request: FastifyRequest): string {
  const languageTag = new Negotiator(request).languages().find((tag) => tag !== '*');
  return languageTag?.split('-')[0]?.toLowerCase() ?? DEFAULT_LANGUAGE;
}
