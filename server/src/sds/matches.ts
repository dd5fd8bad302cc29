import type { MatchedBy, SdsMatch } from '@reagentry/domain';
import type { EntityManager } from 'typeorm';
import { ProductEntity, SdsMatchEntity } from '../database/entities';
import { prepareStatement } from '../database/prepared-statement';
import type { Actor } from '../database/scope';
import { requireFound } from '../http/api-error';
import type { StoredDocument } from './document-store';

export const LIBRARY_SOURCE = 'SDS library';
export const CATALOG_SOURCE = 'Catalog';

/** A document together with where it came from and why it fits a product. */
export interface MatchedSheet {
  document: StoredDocument;
  documentUrl: string;
  source: string;
  revisionDate: string | null;
  matchedBy: MatchedBy;
  matchedValue: string | null;
}

export interface StoredMatch extends MatchedSheet {
  state: SdsMatch['state'];
  acceptedByName: string | null;
  acceptedAt: Date | null;
}

/** The SQL for a `StoredDocument`, given a row of `sds_documents` aliased as `document`. */
export const DOCUMENT_JSON_SQL = `json_build_object(
  'id', document.id, 'contentHash', document.content_hash, 'facts', document.facts)`;

const selectMatch = prepareStatement<StoredMatch>(`
  SELECT ${DOCUMENT_JSON_SQL} AS document, document_url AS "documentUrl", source,
    revision_date AS "revisionDate", matched_by AS "matchedBy", matched_value AS "matchedValue",
    state, accepted_at AS "acceptedAt",
    (SELECT name FROM users WHERE id = accepted_by) AS "acceptedByName"
  FROM sds_matches JOIN sds_documents document ON document.id = document_id
  WHERE product_id = $1`);

export async function findStoredMatch(
  manager: EntityManager,
  productId: string,
): Promise<StoredMatch | null> {
  const [match] = await selectMatch(manager, [productId]);
  return match ?? null;
}

/** Serializes the decisions on a product's sheet. The lock does not block new containers. */
export async function lockProductForDecision(
  manager: EntityManager,
  id: string,
): Promise<ProductEntity> {
  const product = await manager.findOne(ProductEntity, {
    where: { id },
    lock: { mode: 'for_no_key_update' },
  });
  return requireFound(product, 'Product');
}

export async function saveAcceptedMatch(
  manager: EntityManager,
  actor: Actor,
  productId: string,
  sheet: MatchedSheet,
): Promise<void> {
  const match: SdsMatchEntity = {
    productId,
    orgId: actor.orgId,
    documentId: sheet.document.id,
    documentUrl: sheet.documentUrl,
    source: sheet.source,
    revisionDate: sheet.revisionDate,
    matchedBy: sheet.matchedBy,
    matchedValue: sheet.matchedValue,
    state: 'accepted',
    acceptedBy: actor.userId,
    acceptedAt: new Date(),
  };
  await manager.upsert(SdsMatchEntity, match, ['productId']);
}

export function toCandidateMatch(sheet: MatchedSheet): SdsMatch {
  const { id, facts } = sheet.document;
  return {
    documentUrl: sheet.documentUrl,
    documentId: id,
    source: sheet.source,
    revisionDate: sheet.revisionDate,
    state: 'candidate',
    matchedBy: sheet.matchedBy,
    matchedValue: sheet.matchedValue,
    manufacturer: facts.manufacturer,
    language: facts.language,
    signalWord: facts.signalWord,
    pageCount: facts.pageCount,
    acceptedByName: null,
    acceptedAt: null,
  };
}

export function toAcceptedMatch(match: StoredMatch): SdsMatch {
  return {
    ...toCandidateMatch(match),
    state: 'accepted',
    acceptedByName: match.acceptedByName,
    acceptedAt: match.acceptedAt?.toISOString() ?? null,
  };
}
