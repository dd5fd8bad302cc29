import type { EntityManager } from 'typeorm';
import type { SdsRejectionEntity } from '../database/entities';
import { prepareStatement } from '../database/prepared-statement';
import type { StoredDocument } from './document-store';

/** The three ways in which a rejected sheet is recognized. */
export type SheetIdentity = Pick<
  SdsRejectionEntity,
  'documentUrl' | 'contentHash' | 'textFingerprint'
>;

const selectRejections = prepareStatement<SheetIdentity>(`
  SELECT document_url AS "documentUrl", content_hash AS "contentHash",
    text_fingerprint AS "textFingerprint"
  FROM sds_rejections WHERE product_id = $1`);

export function findRejections(
  manager: EntityManager,
  productId: string,
): Promise<SheetIdentity[]> {
  return selectRejections(manager, [productId]);
}

export function getSheetIdentity(
  documentUrl: string,
  document: StoredDocument | null,
): SheetIdentity {
  return {
    documentUrl,
    contentHash: document?.contentHash ?? null,
    textFingerprint: document?.facts.textFingerprint ?? null,
  };
}

export function isRejected(sheet: SheetIdentity, rejections: SheetIdentity[]): boolean {
  return rejections.some(
    ({ documentUrl, contentHash, textFingerprint }) =>
      documentUrl === sheet.documentUrl ||
      (contentHash !== null && contentHash === sheet.contentHash) ||
      (textFingerprint !== null && textFingerprint === sheet.textFingerprint),
  );
}
