import { hash } from 'node:crypto';
import {
  decodeLabel,
  foldText,
  getProductArticleKey,
  getProductIdentity,
  getProductKey,
  type Product,
  type ProductInput,
} from '@reagentry/domain';
import type { ProductEntity } from '../database/entities';

/** The columns that follow from a product's description. */
export type ProductColumns = Omit<
  ProductEntity,
  'id' | 'orgId' | 'approval' | 'rejectReason' | 'createdBy'
>;

/** Keys are indexed by their hash, because a scanned code can exceed a B-tree's entry size. */
export function hashKey(key: string): string {
  return hash('sha256', key, 'base64url');
}

export function hashBarcode(barcode: string): string {
  return hashKey(getProductKey(barcode));
}

export function hashArticle(manufacturer: string | null, partNumber: string | null): string | null {
  const articleKey = getProductArticleKey(manufacturer, partNumber);
  return articleKey === null ? null : hashKey(articleKey);
}

export function buildProductColumns(input: ProductInput): ProductColumns {
  const { name, size, manufacturer, partNumber } = input;
  return {
    barcode: decodeLabel(input.barcode ?? '').barcode || null,
    name,
    size,
    manufacturer,
    partNumber,
    searchText: foldText([name, manufacturer, partNumber, size].filter(Boolean).join(' ')),
    foldedName: foldText(name),
    foldedManufacturer: foldText(manufacturer),
    identityHash: hashKey(getProductIdentity(input)),
    articleHash: hashArticle(manufacturer, partNumber),
  };
}

export function toProduct(product: ProductEntity): Product {
  return {
    id: product.id,
    orgId: product.orgId,
    barcode: product.barcode,
    name: product.name,
    size: product.size,
    manufacturer: product.manufacturer,
    partNumber: product.partNumber,
    approval: product.approval,
    rejectReason: product.rejectReason,
    createdBy: product.createdBy,
  };
}
