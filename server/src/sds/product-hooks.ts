import type { EntityManager } from 'typeorm';
import { SdsMatchEntity } from '../database/entities';

/** Gives a newly created copy of a product the SDS rejections of its original. */
export async function copySdsRejections(
  manager: EntityManager,
  { fromProductId, toProductId }: { fromProductId: string; toProductId: string },
): Promise<void> {
  await manager.query(
    `INSERT INTO sds_rejections
      (org_id, product_id, document_url, content_hash, text_fingerprint, later_fingerprints,
        rejected_by, rejected_at)
    SELECT org_id, $2, document_url, content_hash, text_fingerprint, later_fingerprints,
      rejected_by, rejected_at
    FROM sds_rejections WHERE product_id = $1
    ON CONFLICT DO NOTHING`,
    [fromProductId, toProductId],
  );
}

/**
 * Turns the product's accepted sheet back into a candidate. Call it after updating the product's
 * row, whose lock orders this against a concurrent acceptance.
 */
export async function revertAcceptedSds(manager: EntityManager, productId: string): Promise<void> {
  await manager.update(
    SdsMatchEntity,
    { productId },
    { state: 'candidate', acceptedBy: null, acceptedAt: null },
  );
}
