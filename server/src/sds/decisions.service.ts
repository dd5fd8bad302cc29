import { Inject, Injectable } from '@nestjs/common';
import { matchSheet, type SdsDecision, type SdsUploadResult } from '@reagentry/domain';
import type { EntityManager } from 'typeorm';
import { SERVER_OPTIONS, type ServerOptions } from '../config/server-options';
import { Database } from '../database/database';
import { SdsMatchEntity, SdsRejectionEntity } from '../database/entities';
import { prepareStatement } from '../database/prepared-statement';
import type { Actor } from '../database/scope';
import { ApiError } from '../http/api-error';
import { buildDocumentUrl, parseDocumentUrl, type StoredDocument } from './document-store';
import { LibraryService, type SheetFile, toSdsDocument } from './library/library.service';
import {
  findStoredMatch,
  LIBRARY_SOURCE,
  lockProductForDecision,
  type MatchedSheet,
  saveAcceptedMatch,
} from './matches';
import { findRejections, getSheetIdentity, isRejected } from './rejections';
import { listCandidates } from './search/candidates';
import { loadSearchState } from './search/search-state';

const selectDocumentByIdOrUrl = prepareStatement<StoredDocument>(`
  SELECT id, content_hash AS "contentHash", facts FROM sds_documents
  WHERE id = coalesce($1, (SELECT document_id FROM sds_downloads WHERE org_id = $2 AND url = $3))`);

/** Records what people decide about a product's sheet: reject, accept or attach by hand. */
@Injectable()
export class DecisionsService {
  constructor(
    @Inject(SERVER_OPTIONS) private readonly options: ServerOptions,
    private readonly database: Database,
    private readonly library: LibraryService,
  ) {}

  rejectSheet(actor: Actor, productId: string, decision: SdsDecision): Promise<void> {
    return this.database.runTransaction(actor, async (manager) => {
      await lockProductForDecision(manager, productId);
      const match = await findStoredMatch(manager, productId);
      const document =
        match && isNamedBy(decision, match)
          ? match.document
          : await this.findNamedDocument(manager, actor.orgId, decision);
      const rejection = {
        ...getSheetIdentity(decision.documentUrl, document),
        laterFingerprints: [],
      };

      await manager
        .createQueryBuilder()
        .insert()
        .into(SdsRejectionEntity)
        .values({ ...rejection, productId, orgId: actor.orgId, rejectedBy: actor.userId })
        .orIgnore()
        .execute();
      if (match && isRejected(getSheetIdentity(match.documentUrl, match.document), [rejection])) {
        await manager.delete(SdsMatchEntity, { productId });
      }
    });
  }

  acceptSheet(actor: Actor, productId: string, decision: SdsDecision): Promise<void> {
    return this.database.runTransaction(actor, async (manager) => {
      await lockProductForDecision(manager, productId);
      const state = await loadSearchState(manager, productId, this.options.publicUrl);
      const accepted = state.storedMatch?.state === 'accepted' ? state.storedMatch : null;
      if (accepted && isNamedBy(decision, accepted)) return;

      const candidate = listCandidates(state).find((sheet) => isNamedBy(decision, sheet));
      const identity = getSheetIdentity(decision.documentUrl, candidate?.document ?? null);
      if (isRejected(identity, state.rejections)) throw new ApiError('sds_rejected');
      if (accepted) throw new ApiError('sds_already_accepted');
      if (!candidate) throw new ApiError('sds_not_offered');
      await saveAcceptedMatch(manager, actor, productId, candidate);
    });
  }

  /**
   * Adds `file` to the library and makes it the product's accepted sheet. With `onlyIfMatching`, a
   * rejected or mismatched file is refused instead, and nothing is stored.
   */
  async attachSheet(
    actor: Actor,
    file: SheetFile,
    { productId, onlyIfMatching }: { productId: string; onlyIfMatching: boolean },
  ): Promise<SdsUploadResult> {
    const parsed = await this.library.parseFile(actor, file);
    return this.database.runTransaction(actor, async (manager) => {
      const product = await lockProductForDecision(manager, productId);
      const { document, isDuplicate } = await this.library.saveEntry(manager, actor.orgId, parsed);
      const documentUrl = buildDocumentUrl(this.options.publicUrl, document.id);
      const { isSds, manufacturer, productName, revisionDate } = document.facts;

      if (onlyIfMatching) {
        const rejections = await findRejections(manager, productId);
        if (isRejected(getSheetIdentity(documentUrl, document), rejections)) {
          throw new ApiError('sds_rejected');
        }
        if (!matchSheet(product, document.facts)) {
          throw new ApiError('sds_mismatch', undefined, { isSds, manufacturer, productName });
        }
      }
      await saveAcceptedMatch(manager, actor, productId, {
        document,
        documentUrl,
        source: LIBRARY_SOURCE,
        revisionDate,
        matchedBy: 'attached',
        matchedValue: null,
      });
      return { ...toSdsDocument(document), isDuplicate };
    });
  }

  private async findNamedDocument(
    manager: EntityManager,
    orgId: string,
    { documentId, documentUrl }: SdsDecision,
  ): Promise<StoredDocument | null> {
    const id = documentId ?? parseDocumentUrl(this.options.publicUrl, documentUrl);
    const [document] = await selectDocumentByIdOrUrl(manager, [id, orgId, documentUrl]);
    return document ?? null;
  }
}

function isNamedBy({ documentUrl, documentId }: SdsDecision, sheet: MatchedSheet): boolean {
  return documentUrl === sheet.documentUrl && (!documentId || documentId === sheet.document.id);
}
