import { Any, type EntityManager } from 'typeorm';
import { ProductBarcodeEntity, ProductEntity } from '../database/entities';
import type { Actor } from '../database/scope';
import { copySdsRejections } from '../sds/product-hooks';
import { lockForProductCreation } from './product-locks';
import type { ProductColumns } from './product.mapper';

export interface ProductDraft {
  columns: ProductColumns;
  barcodeHash: string | null;
  originalProductId?: string;
}

/**
 * Creates the products that `drafts` describe, except where a rejected product has the same
 * barcode, or the same maker and part number.
 *
 * @returns The rejected product for each refused draft.
 */
export async function createProducts(
  manager: EntityManager,
  actor: Actor,
  drafts: ProductDraft[],
): Promise<Map<ProductDraft, ProductEntity>> {
  const { orgId } = actor;
  const links = await manager.findBy(ProductBarcodeEntity, {
    orgId,
    keyHash: Any(drafts.flatMap(({ barcodeHash }) => barcodeHash ?? [])),
  });
  const getIdsWithBarcode = (draft: ProductDraft): string[] =>
    links.filter(({ keyHash }) => keyHash === draft.barcodeHash).map(({ productId }) => productId);

  const articleHashes = drafts.flatMap(({ columns }) => columns.articleHash ?? []);
  const rejectedProducts = await manager.findBy(ProductEntity, [
    { orgId, approval: 'rejected', id: Any(links.map(({ productId }) => productId)) },
    { orgId, approval: 'rejected', articleHash: Any(articleHashes) },
  ]);

  const refusals = new Map<ProductDraft, ProductEntity>();
  for (const draft of drafts) {
    const idsWithBarcode = getIdsWithBarcode(draft);
    const rejectedProduct = rejectedProducts.find(
      ({ id, articleHash }) =>
        idsWithBarcode.includes(id) ||
        (articleHash !== null && articleHash === draft.columns.articleHash),
    );
    if (rejectedProduct) refusals.set(draft, rejectedProduct);
  }

  const allowedDrafts = drafts.filter((draft) => !refusals.has(draft));
  const createdIds = await insertProducts(manager, actor, allowedDrafts);
  for (const draft of allowedDrafts) {
    const toProductId = createdIds.get(draft.columns.identityHash);
    if (!toProductId) continue;
    // A new product under a known barcode is an edit, also when the client does not say of what.
    const originalIds = draft.originalProductId
      ? [draft.originalProductId]
      : getIdsWithBarcode(draft);
    for (const fromProductId of originalIds) {
      await copySdsRejections(manager, { fromProductId, toProductId });
    }
  }
  return refusals;
}

/** Returns the new ids by identity hash. It omits a product that another transaction created. */
async function insertProducts(
  manager: EntityManager,
  actor: Actor,
  drafts: ProductDraft[],
): Promise<Map<string, string>> {
  if (drafts.length === 0) return new Map();
  await lockForProductCreation(manager, actor.orgId);
  const approval = actor.role === 'admin' ? 'approved' : 'pending';
  const rows = drafts
    .map(({ columns }) => columns)
    // Every transaction inserts in the same order, so concurrent batches cannot deadlock.
    .sort((first, second) => first.identityHash.localeCompare(second.identityHash, 'en'));
  const result = await manager
    .createQueryBuilder()
    .insert()
    .into(ProductEntity)
    .values(rows.map((row) => ({ ...row, orgId: actor.orgId, createdBy: actor.userId, approval })))
    .orIgnore()
    .returning('id, identity_hash AS "identityHash"')
    .updateEntity(false)
    .execute();
  const insertedRows: Pick<ProductEntity, 'id' | 'identityHash'>[] = result.raw;
  return new Map(insertedRows.map(({ id, identityHash }) => [identityHash, id]));
}
