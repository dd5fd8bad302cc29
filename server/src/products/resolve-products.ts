import type { ContainerContents, Product, ProductInput } from '@reagentry/domain';
import { Any, type EntityManager } from 'typeorm';
import { ProductEntity } from '../database/entities';
import type { Actor } from '../database/scope';
import { ApiError } from '../http/api-error';
import { createProducts, type ProductDraft } from './create-products';
import { type BarcodeLink, linkBarcodes } from './product-barcodes';
import { buildProductColumns, hashBarcode, toProduct } from './product.mapper';

/** An existing product (`productId`, which takes precedence) or a described one (`product`). */
export type ProductRequest = Pick<ContainerContents, 'productId' | 'product'>;

export type ProductResolution =
  | { kind: 'resolved'; product: Product }
  | { kind: 'rejected'; product: Product }
  | { kind: 'not_found' };

/**
 * Returns the product for each of `requests`, in order, reusing or creating described ones.
 * Call it once per transaction: the order of its inserts prevents deadlocks only within one call.
 */
export async function resolveProducts(
  manager: EntityManager,
  actor: Actor,
  requests: ProductRequest[],
): Promise<ProductResolution[]> {
  const ids = requests.flatMap(({ productId }) => productId ?? []);
  const inputs = requests.flatMap(({ productId, product }) => (productId ? [] : (product ?? [])));
  const productsById = await findProductsBy(manager, actor, 'id', ids);
  const productsByInput = await findOrCreateProducts(manager, actor, inputs);

  return requests.map(({ productId, product: input }) => {
    const product = productId ? productsById.get(productId) : input && productsByInput.get(input);
    if (!product) return { kind: 'not_found' };
    const kind = product.approval === 'rejected' ? 'rejected' : 'resolved';
    return { kind, product: toProduct(product) };
  });
}

/** `resolveProducts` for one request. Throws 404 for an unknown product, 409 for a rejected one. */
export async function requireUsableProduct(
  manager: EntityManager,
  actor: Actor,
  request: ProductRequest,
): Promise<Product> {
  const [resolution] = await resolveProducts(manager, actor, [request]);
  if (resolution?.kind === 'resolved') return resolution.product;
  if (resolution?.kind === 'rejected') throw createRejectedProductError(resolution.product);
  throw new ApiError('not_found', 'Product not found.');
}

export function createRejectedProductError({
  name,
  rejectReason,
}: Pick<Product, 'name' | 'rejectReason'>): ApiError {
  return new ApiError('product_rejected', `${name} was rejected: ${rejectReason}`, {
    product: name,
    reason: rejectReason,
  });
}

async function findProductsBy(
  manager: EntityManager,
  { orgId }: Actor,
  column: 'id' | 'identityHash',
  values: string[],
): Promise<Map<string, ProductEntity>> {
  if (values.length === 0) return new Map();
  const products = await manager.findBy(ProductEntity, { orgId, [column]: Any(values) });
  return new Map(products.map((product) => [product[column], product]));
}

function buildDraft(input: ProductInput): ProductDraft & { input: ProductInput } {
  const columns = buildProductColumns(input);
  const barcodeHash = columns.barcode && hashBarcode(columns.barcode);
  return { input, columns, barcodeHash, originalProductId: input.originalProductId };
}

/** Maps each input to its product, or to the rejected product that prevents creating it. */
async function findOrCreateProducts(
  manager: EntityManager,
  actor: Actor,
  inputs: ProductInput[],
): Promise<Map<ProductInput, ProductEntity>> {
  const drafts = inputs.map(buildDraft);
  const identityHashes = drafts.map(({ columns }) => columns.identityHash);
  let productsByIdentity = await findProductsBy(manager, actor, 'identityHash', identityHashes);

  let refusals = new Map<ProductDraft, ProductEntity>();
  const newDrafts = drafts.filter(({ columns }) => !productsByIdentity.has(columns.identityHash));
  if (newDrafts.length > 0) {
    refusals = await createProducts(manager, actor, newDrafts);
    // This read also sees the products that a concurrent transaction committed first.
    productsByIdentity = await findProductsBy(manager, actor, 'identityHash', identityHashes);
  }

  const productsByInput = new Map<ProductInput, ProductEntity>();
  const links: BarcodeLink[] = [];
  for (const draft of drafts) {
    const { identityHash, barcode } = draft.columns;
    const product = refusals.get(draft) ?? productsByIdentity.get(identityHash);
    if (!product) continue;
    productsByInput.set(draft.input, product);
    if (barcode && product.approval !== 'rejected') links.push({ productId: product.id, barcode });
  }
  await linkBarcodes(manager, actor.orgId, links);
  return productsByInput;
}
