import { Controller, Get, Query } from '@nestjs/common';
import {
  lookupQuerySchema,
  type LookupResponse,
  lookupResponseSchema,
  type ManufacturerSuggestions,
  manufacturerSuggestionsSchema,
  type ProductSuggestions,
  productSuggestionsSchema,
  suggestionQuerySchema,
} from '@reagentry/domain';
import { createZodDto } from 'nestjs-zod';
import type { Actor } from '../database/scope';
import { CurrentActor, Documented } from '../http/decorators';
import { LookupService } from './lookup.service';
import { SuggestionsService } from './suggestions.service';

class LookupQueryDto extends createZodDto(lookupQuerySchema) {}
class SuggestionQueryDto extends createZodDto(suggestionQuerySchema) {}

@Controller('products')
export class LookupController {
  constructor(
    private readonly lookup: LookupService,
    private readonly suggestions: SuggestionsService,
  ) {}

  @Get('lookup')
  @Documented('Decode a product code and find its products', lookupResponseSchema)
  lookUpCode(
    @CurrentActor() actor: Actor,
    @Query() query: LookupQueryDto,
  ): Promise<LookupResponse> {
    return this.lookup.lookUpCode(actor, query);
  }

  @Get('suggestions')
  @Documented('Suggest products for partly typed text', productSuggestionsSchema)
  async suggestProducts(
    @CurrentActor() actor: Actor,
    @Query() { q }: SuggestionQueryDto,
  ): Promise<ProductSuggestions> {
    return { items: await this.suggestions.suggestProducts(actor, q) };
  }

  @Get('manufacturers')
  @Documented('Suggest manufacturers for a partly typed name', manufacturerSuggestionsSchema)
  async suggestManufacturers(
    @CurrentActor() actor: Actor,
    @Query() { q }: SuggestionQueryDto,
  ): Promise<ManufacturerSuggestions> {
    return { items: await this.suggestions.suggestManufacturers(actor, q) };
  }
}
