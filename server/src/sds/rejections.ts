import type { EntityManager } from 'typeorm';
import type { SdsRejectionEntity } from '../database/entities';
import { prepareStatement } from '../database/prepared-statement';
import type { StoredDocument } from './document-store';

/** The three ways in which a rejected sheet is recognized. */
export type SheetIdentity = Pick<
  SdsRejectionEntity,
  'documentUrl' | 'contentHash' | 'textFingerprint'
>;

export type Rejection = SheetIdentity & Pick<SdsRejectionEntity, 'laterFingerprints'>;

const selectRejections = prepareStatement<Rejection>(`
  SELECT document_url AS "documentUrl", content_hash AS "contentHash",
    text_fingerprint AS "textFingerprint", later_fingerprints AS "laterFingerprints"
  FROM sds_rejections WHERE product_id = $1`);

export function findRejections(manager: EntityManager, productId: string): Promise<Rejection[]> {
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

export function isRejected(sheet: SheetIdentity, rejections: Rejection[]): boolean {
  return rejections.some(
    ({ documentUrl, contentHash, textFingerprint, laterFingerprints }) =>
      documentUrl === sheet.documentUrl ||
      (contentHash !== null && contentHash === sheet.contentHash) ||
      (sheet.textFingerprint !== null &&
        [textFingerprint, ...laterFingerprints].includes(sheet.textFingerprint)),
  );
}
