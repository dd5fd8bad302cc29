import { Injectable } from '@nestjs/common';
import type { CatalogImportResult, CatalogSummary } from '@reagentry/domain';
import pLimit from 'p-limit';
import { Database } from '../database/database';
import { CatalogEntryEntity } from '../database/entities';
import type { Actor } from '../database/scope';
import { type MergeCounts, mergeEntries, prepareMerge } from './merge-entries';
import { parseInWorker } from './parsing/parse-in-worker';

// Each import occupies a child process and a database connection.
const MAX_CONCURRENT_IMPORTS = 2;

@Injectable()
export class CatalogService {
  private readonly limitConcurrency = pLimit(MAX_CONCURRENT_IMPORTS);

  constructor(private readonly database: Database) {}

  getSummary(actor: Actor): Promise<CatalogSummary> {
    return this.database.runTransaction(actor, async (manager) => ({
      entryCount: await manager.countBy(CatalogEntryEntity, { orgId: actor.orgId }),
    }));
  }

  /**
   * Imports a CSV or .xlsx file in one transaction, so that a failure changes nothing. Merging
   * overlaps parsing because each takes seconds. Only other imports wait for its locks.
   */
  importFile(actor: Actor, content: Buffer): Promise<CatalogImportResult> {
    return this.limitConcurrency(() =>
      this.database.runTransaction(actor, async (manager) => {
        await prepareMerge(manager, actor.orgId);
        const totals: MergeCounts = { added: 0, updated: 0 };
        const skipped = await parseInWorker(content, async (entriesJson) => {
          const { added, updated } = await mergeEntries(manager, actor.orgId, entriesJson);
          totals.added += added;
          totals.updated += updated;
        });
        return { ...totals, skipped };
      }),
    );
  }
}
