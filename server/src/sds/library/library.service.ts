import { Injectable } from '@nestjs/common';
import {
  foldText,
  getSheetIndexKeys,
  idSchema,
  LIMITS,
  type Page,
  type SdsDocument,
  type SdsLibraryEntry,
  type SdsLibraryQuery,
  type SdsUploadResult,
  type SheetFacts,
  timestampSchema,
} from '@reagentry/domain';
import type { EntityManager } from 'typeorm';
import { z } from 'zod';
import { Database } from '../../database/database';
import { SdsDocumentEntity, SdsLibraryEntryEntity, SdsMatchEntity } from '../../database/entities';
import { prepareStatement } from '../../database/prepared-statement';
import type { Actor } from '../../database/scope';
import { ApiError } from '../../http/api-error';
import { buildPage, decodeCursor, PAGE_FETCH_LIMIT } from '../../http/paging';
import { DocumentStore, type ParsedDocument, type StoredDocument } from '../document-store';
import { SheetReadError } from '../reader';

export interface SheetFile {
  filename: string;
  content: Buffer;
}

type ParsedFile = SheetFile & ParsedDocument;

interface EntryRow extends Pick<StoredDocument, 'id' | 'facts'> {
  filename: string;
  addedAt: Date;
  acceptedCount: number;
}

const cursorSchema = z.object({ addedAt: timestampSchema, id: idSchema });

// Returns no row if the document already has an entry.
const insertEntry = prepareStatement(`
  WITH entry AS (
    INSERT INTO sds_library_entries (org_id, document_id, filename, search_text)
    VALUES ($1, $2, $3, $4) ON CONFLICT DO NOTHING RETURNING org_id, document_id
  ), index_keys AS (
    INSERT INTO sds_library_keys (org_id, document_id, key)
    SELECT org_id, document_id, unnest($5::text[]) FROM entry
  )
  SELECT document_id FROM entry`);

const SELECT_ENTRIES_SQL = `
  SELECT document.id, facts, filename, added_at AS "addedAt",
    (SELECT count(*)::int FROM sds_matches
      WHERE document_id = document.id AND state = 'accepted') AS "acceptedCount"
  FROM (
    SELECT document_id, filename, added_at FROM sds_library_entries
    WHERE org_id = $1
      AND ($2::timestamptz IS NULL OR (added_at, document_id) < ($2, $3))
      AND NOT EXISTS (SELECT FROM unnest($4::text[]) word WHERE strpos(search_text, word) = 0)
    ORDER BY added_at DESC, document_id DESC LIMIT ${PAGE_FETCH_LIMIT}
  ) entry
  JOIN sds_documents document ON document.id = entry.document_id
  ORDER BY added_at DESC, document.id DESC`;

/** The organization's own uploaded sheets. */
@Injectable()
export class LibraryService {
  constructor(
    private readonly database: Database,
    private readonly documents: DocumentStore,
  ) {}

  async addSheet(actor: Actor, file: SheetFile): Promise<SdsUploadResult> {
    const parsed = await this.parseFile(actor, file);
    const { document, isDuplicate } = await this.database.runTransaction(actor, (manager) =>
      this.saveEntry(manager, actor.orgId, parsed),
    );
    return { ...toSdsDocument(document), isDuplicate };
  }

  /** Throws `ApiError` if `file` is not a readable PDF within the limits. */
  async parseFile(actor: Actor, { filename, content }: SheetFile): Promise<ParsedFile> {
    try {
      return { filename, ...(await this.documents.parseDocument(actor, content)) };
    } catch (error) {
      if (!(error instanceof SheetReadError)) throw error;
      const isPastLimit = error.reason === 'too_large' || error.reason === 'too_many_pages';
      throw new ApiError(isPastLimit ? 'too_large' : 'unreadable_pdf', error.message);
    }
  }

  async saveEntry(
    manager: EntityManager,
    orgId: string,
    file: ParsedFile,
  ): Promise<{ document: StoredDocument; isDuplicate: boolean }> {
    const document = await this.documents.saveDocument(manager, orgId, file);
    const filename = file.filename.slice(0, LIMITS.nameLength);
    const insertedRows = await insertEntry(manager, [
      orgId,
      document.id,
      filename,
      buildSearchText(filename, document.facts),
      getSheetIndexKeys(document.facts),
    ]);
    return { document, isDuplicate: insertedRows.length === 0 };
  }

  /** Lists the newest first. Every word of `q` must occur in an entry. */
  async listSheets(actor: Actor, { cursor, q }: SdsLibraryQuery): Promise<Page<SdsLibraryEntry>> {
    const after = decodeCursor(cursor, cursorSchema);
    const words = foldText(q ?? '').match(/\S+/g) ?? [];
    const rows = await this.database.runTransaction(actor, (manager) =>
      manager.query<EntryRow[]>(SELECT_ENTRIES_SQL, [
        actor.orgId,
        after?.addedAt,
        after?.id,
        words,
      ]),
    );
    return buildPage(rows, toLibraryEntry, ({ addedAt, id }) => ({ addedAt, id }));
  }

  removeSheet(actor: Actor, documentId: string): Promise<void> {
    return this.database.runTransaction(actor, async (manager) => {
      // This lock conflicts with the foreign key check of a concurrent acceptance.
      await manager.findOne(SdsDocumentEntity, {
        where: { id: documentId },
        lock: { mode: 'pessimistic_write' },
      });
      const { affected } = await manager.delete(SdsLibraryEntryEntity, { documentId });
      if (affected === 0) throw new ApiError('not_found', 'Sheet not found.');
      await manager.delete(SdsMatchEntity, { documentId, state: 'candidate' });
      if (await manager.existsBy(SdsMatchEntity, { documentId })) throw new ApiError('sds_in_use');
      await manager.query(
        `DELETE FROM sds_documents
        WHERE id = $1 AND NOT EXISTS (SELECT FROM sds_downloads WHERE document_id = $1)`,
        [documentId],
      );
    });
  }
}

export function buildSearchText(filename: string, facts: SheetFacts): string {
  const { productName, manufacturer, brand, partNumbers } = facts;
  return foldText([filename, productName, manufacturer, brand, ...partNumbers].join(' '));
}

export function toSdsDocument({ id, facts }: Pick<StoredDocument, 'id' | 'facts'>): SdsDocument {
  return {
    id,
    isSds: facts.isSds,
    manufacturer: facts.manufacturer,
    productName: facts.productName,
    partNumbers: facts.partNumbers,
    revisionDate: facts.revisionDate,
    language: facts.language,
    signalWord: facts.signalWord,
    pageCount: facts.pageCount,
  };
}

function toLibraryEntry(row: EntryRow): SdsLibraryEntry {
  const { filename, addedAt, acceptedCount } = row;
  return { ...toSdsDocument(row), filename, addedAt: addedAt.toISOString(), acceptedCount };
}
