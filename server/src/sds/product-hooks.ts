import type { EntityManager } from 'typeorm';

/** Gives an edited copy of a product the SDS rejections of its original. */
export async function copySdsRejections(
  manager: EntityManager,
  { fromProductId, toProductId }: { fromProductId: string; toProductId: string },
): Promise<void> {
  await manager.query(
    `INSERT INTO sds_rejections (org_id, product_id, document_url, rejected_by, rejected_at)
    SELECT org_id, $2, document_url, rejected_by, rejected_at FROM sds_rejections
    WHERE product_id = $1
    ON CONFLICT DO NOTHING`,
    [fromProductId, toProductId],
  );
}

/** Turns the accepted sheet of `productId` back into a candidate. */
export async function revertAcceptedSds(manager: EntityManager, productId: string): Promise<void> {
  await manager.query(`UPDATE sds_matches SET state = 'candidate' WHERE product_id = $1`, [
    productId,
  ]);
}
