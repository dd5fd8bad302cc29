import { hash } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { idSchema } from '@reagentry/domain';
import type { EntityManager } from 'typeorm';
import { Database } from '../database/database';
import { SdsDocumentEntity } from '../database/entities';
import type { Actor } from '../database/scope';
import { requireFound } from '../http/api-error';
import { SheetReader } from './reader';

/** A PDF with its facts, before it is stored. */
export type ParsedDocument = Pick<SdsDocumentEntity, 'content' | 'contentHash' | 'facts'>;
export type StoredDocument = Pick<SdsDocumentEntity, 'id' | 'contentHash' | 'facts'>;

export function buildDocumentUrl(publicUrl: string, documentId: string): string {
  return `${publicUrl}/sds-documents/${documentId}/file`;
}

/** Returns the id in a URL from `buildDocumentUrl`, or undefined for any other URL. */
export function parseDocumentUrl(publicUrl: string, url: string): string | undefined {
  const documentId = idSchema.safeParse(url.split('/').at(-2)).data;
  return documentId && url === buildDocumentUrl(publicUrl, documentId) ? documentId : undefined;
}

@Injectable()
export class DocumentStore {
  constructor(
    private readonly database: Database,
    private readonly reader: SheetReader,
  ) {}

  /** Reads `content` unless the same bytes are already stored. Throws `SheetReadError`. */
  async parseDocument(actor: Actor, content: Buffer): Promise<ParsedDocument> {
    const contentHash = hash('sha256', content);
    const stored = await this.database.runTransaction(actor, (manager) =>
      manager.findOneBy(SdsDocumentEntity, { orgId: actor.orgId, contentHash }),
    );
    const facts = stored?.facts ?? (await this.reader.readSheet(content));
    return { content, contentHash, facts };
  }

  /** Stores `document`, or returns the stored document that has the same bytes. */
  async saveDocument(
    manager: EntityManager,
    orgId: string,
    { content, contentHash, facts }: ParsedDocument,
  ): Promise<StoredDocument> {
    await manager.query(
      `INSERT INTO sds_documents (org_id, content_hash, facts, content) VALUES ($1, $2, $3, $4)
      ON CONFLICT DO NOTHING`,
      [orgId, contentHash, facts, content],
    );
    return manager.findOneByOrFail(SdsDocumentEntity, { orgId, contentHash });
  }

  async getContent(actor: Actor, id: string): Promise<Buffer> {
    const document = await this.database.runTransaction(actor, (manager) =>
      manager.findOne(SdsDocumentEntity, { where: { id }, select: { id: true, content: true } }),
    );
    return requireFound(document, 'Sheet').content;
  }
}
