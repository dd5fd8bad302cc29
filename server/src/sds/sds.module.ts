import { Module } from '@nestjs/common';
import { CoverageService } from './coverage.service';
import { DecisionsService } from './decisions.service';
import { DocumentStore } from './document-store';
import { FactsUpgradeService } from './facts-upgrade.service';
import { LibraryService } from './library/library.service';
import { ProductSdsController } from './product-sds.controller';
import { SheetReader } from './reader';
import { SdsDocumentsController } from './sds-documents.controller';
import { SearchService } from './search/search.service';
import { SourceCache } from './search/source-cache';

@Module({
  controllers: [ProductSdsController, SdsDocumentsController],
  providers: [
    { provide: SheetReader, useFactory: () => new SheetReader() },
    DocumentStore,
    LibraryService,
    SourceCache,
    SearchService,
    DecisionsService,
    CoverageService,
    FactsUpgradeService,
  ],
})
export class SdsModule {}
