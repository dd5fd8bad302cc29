import {
  Injectable,
  Logger,
  type OnApplicationBootstrap,
  type OnModuleDestroy,
} from '@nestjs/common';
import { getSheetIndexKeys, type SheetFacts } from '@reagentry/domain';
import type { EntityManager } from 'typeorm';
import { Database } from '../database/database';
import { SdsDocumentEntity, SdsLibraryEntryEntity, SdsMatchEntity } from '../database/entities';
import { JobQueue } from '../jobs/job-queue';
import { formatError } from '../logging';
import { buildSearchText } from './library/library.service';
import { READER_VERSION, SheetReader, SheetReadError } from './reader';

// Rejected documents come first, so that a new reprint of one is recognized as early as possible.
const SELECT_OUTDATED_IDS_SQL = `
  SELECT id FROM sds_documents WHERE (facts->>'readerVersion')::int < $1
  ORDER BY content_hash IN (SELECT content_hash FROM sds_rejections) IS TRUE DESC, id`;

const ADD_FINGERPRINT_SQL = `
  UPDATE sds_rejections SET later_fingerprints = later_fingerprints || $3::text
  WHERE org_id = $1 AND $2 = ANY(later_fingerprints || text_fingerprint)
    AND $3 <> ALL(later_fingerprints || text_fingerprint)`;

/**
 * Reads again, in the background, the documents that an earlier `READER_VERSION` read. Until its
 * turn, a document is matched by its old facts. Several servers may run this at the same time.
 */
@Injectable()
export class FactsUpgradeService implements OnApplicationBootstrap, OnModuleDestroy {
  private readonly logger = new Logger(FactsUpgradeService.name);
  private isStopping = false;

  constructor(
    private readonly database: Database,
    private readonly reader: SheetReader,
    private readonly jobs: JobQueue,
  ) {}

  onApplicationBootstrap(): void {
    this.upgradeDocuments().catch((error: unknown) => {
      if (!this.isStopping) this.logger.error(`Reading sheets again failed: ${formatError(error)}`);
    });
  }

  onModuleDestroy(): void {
    this.isStopping = true;
  }

  async upgradeDocuments(): Promise<void> {
    const documents = await this.runMaintenanceTransaction((manager) =>
      manager.query<{ id: string }[]>(SELECT_OUTDATED_IDS_SQL, [READER_VERSION]),
    );
    if (documents.length === 0) return;

    this.logger.log(`Reading ${documents.length} stored sheets again`);
    for (const { id } of documents) {
      if (this.isStopping) return;
      await this.upgradeDocument(id).catch((error: unknown) => {
        if (this.isStopping) return;
        const reason = error instanceof SheetReadError ? error.reason : formatError(error);
        this.logger.warn(`Document ${id} keeps its facts until the next start: ${reason}`);
      });
    }
    this.logger.log('Finished reading the stored sheets');
  }

  private async upgradeDocument(id: string): Promise<void> {
    const document = await this.runMaintenanceTransaction((manager) =>
      manager.findOne(SdsDocumentEntity, {
        where: { id },
        select: { id: true, orgId: true, facts: true, content: true },
      }),
    );
    if (!document || document.facts.readerVersion >= READER_VERSION) return;

    const facts = await this.reader.readSheet(document.content);
    await this.runMaintenanceTransaction(async (manager) => {
      // The row lock orders this transaction against another server's, and against a removal.
      await manager.update(SdsDocumentEntity, { id }, { facts });
      await updateLibraryEntry(manager, id, facts);
      const { revisionDate, textFingerprint } = facts;
      if (revisionDate) await manager.update(SdsMatchEntity, { documentId: id }, { revisionDate });
      await manager.query(ADD_FINGERPRINT_SQL, [
        document.orgId,
        document.facts.textFingerprint,
        textFingerprint,
      ]);
    });
  }

  /** Runs `work` with access to every organization, as a migration has. */
  private runMaintenanceTransaction<Result>(
    work: (manager: EntityManager) => Promise<Result>,
  ): Promise<Result> {
    return this.jobs.retryDuringOutage(() =>
      this.database.runTransaction({}, async (manager) => {
        await manager.query(`SET LOCAL app.maintenance = 'on'`);
        return work(manager);
      }),
    );
  }
}

async function updateLibraryEntry(
  manager: EntityManager,
  documentId: string,
  facts: SheetFacts,
): Promise<void> {
  const entry = await manager.findOneBy(SdsLibraryEntryEntity, { documentId });
  if (!entry) return;
  const searchText = buildSearchText(entry.filename, facts);
  await manager.update(SdsLibraryEntryEntity, { documentId }, { searchText });
  await manager.query('DELETE FROM sds_library_keys WHERE document_id = $1', [documentId]);
  await manager.query(
    'INSERT INTO sds_library_keys (org_id, document_id, key) SELECT $1, $2, unnest($3::text[])',
    [entry.orgId, documentId, getSheetIndexKeys(facts)],
  );
}
