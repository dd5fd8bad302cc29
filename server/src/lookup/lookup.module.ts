import { Module } from '@nestjs/common';
import { LookupController } from './lookup.controller';
import { LookupService } from './lookup.service';
import { SuggestionsService } from './suggestions.service';

@Module({ controllers: [LookupController], providers: [LookupService, SuggestionsService] })
export class LookupModule {}
