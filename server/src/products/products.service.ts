import { Injectable } from '@nestjs/common';
import {
  idSchema,
  type Page,
  type Product,
  type ProductBarcode,
  type ProductDetails,
  type ProductInput,
  type ProductQuery,
  toComparisonKey,
} from '@reagentry/domain';
import { type EntityManager, MoreThan } from 'typeorm';
import { Database } from '../database/database';
import { ProductBarcodeEntity, ProductEntity } from '../database/entities';
import type { Actor } from '../database/scope';
import { requireFound } from '../http/api-error';
import { buildPage, decodeCursor, PAGE_FETCH_LIMIT } from '../http/paging';
import { revertAcceptedSds } from '../sds/product-hooks';
import { linkBarcodes } from './product-barcodes';
import { lockForProductCorrection } from './product-locks';
import { buildProductColumns, hashBarcode, toProduct } from './product.mapper';
import { requireUsableProduct } from './resolve-products';
import { searchProducts } from './search/search-products';

@Injectable()
export class ProductsService {
  constructor(private readonly database: Database) {}

  listProducts(actor: Actor, query: ProductQuery): Promise<Page<Product>> {
    return this.database.runTransaction(actor, (manager) =>
      searchProducts(manager, actor.orgId, query),
    );
  }

  getProduct(actor: Actor, id: string): Promise<Product> {
    return this.database.runTransaction(actor, async (manager) =>
      toProduct(requireFound(await manager.findOneBy(ProductEntity, { id }), 'Product')),
    );
  }

  saveProduct(actor: Actor, input: ProductInput): Promise<Product> {
    return this.database.runTransaction(actor, (manager) =>
      requireUsableProduct(manager, actor, { product: input }),
    );
  }

  setApproval(
    actor: Actor,
    id: string,
    decision: Pick<Product, 'approval' | 'rejectReason'>,
  ): Promise<Product> {
    return this.database.runTransaction(actor, async (manager) => {
      const product = await lockProduct(manager, id);
      await manager.update(ProductEntity, { id }, decision);
      return toProduct({ ...product, ...decision });
    });
  }

  correctProduct(actor: Actor, id: string, input: ProductInput): Promise<Product> {
    const columns = buildProductColumns(input);
    return this.database.runTransaction(actor, async (manager) => {
      await lockForProductCorrection(manager, actor.orgId);
      const product = await lockProduct(manager, id);
      if (columns.barcode !== product.barcode) {
        await replaceBarcode(manager, product, columns.barcode);
      }
      await manager.update(ProductEntity, { id }, columns);
      if (getSdsSearchKey(product) !== getSdsSearchKey(input)) await revertAcceptedSds(manager, id);
      return toProduct({ ...product, ...columns });
    });
  }

  listBarcodes(actor: Actor, productId: string, cursor?: string): Promise<Page<ProductBarcode>> {
    const afterId = decodeCursor(cursor, idSchema);
    return this.database.runTransaction(actor, async (manager) => {
      requireFound(await manager.findOneBy(ProductEntity, { id: productId }), 'Product');
      const links = await manager.find(ProductBarcodeEntity, {
        where: afterId ? { productId, id: MoreThan(afterId) } : { productId },
        order: { id: 'ASC' },
        take: PAGE_FETCH_LIMIT,
      });
      return buildPage(
        links,
        ({ id, barcode }) => ({ id, barcode }),
        ({ id }) => id,
      );
    });
  }

  async unlinkBarcode(actor: Actor, productId: string, id: string): Promise<void> {
    await this.database.runTransaction(actor, async (manager) => {
      const product = await lockProduct(manager, productId);
      const link = await manager.findOneBy(ProductBarcodeEntity, { id, productId });
      const { keyHash } = requireFound(link, 'Barcode');
      await manager.delete(ProductBarcodeEntity, { id });
      if (product.barcode && hashBarcode(product.barcode) === keyHash) {
        await manager.update(ProductEntity, { id: productId }, { barcode: null });
      }
    });
  }
}

/** The lock mode still lets other transactions add containers of the product. */
async function lockProduct(manager: EntityManager, id: string): Promise<ProductEntity> {
  const product = await manager.findOne(ProductEntity, {
    where: { id },
    lock: { mode: 'for_no_key_update' },
  });
  return requireFound(product, 'Product');
}

async function replaceBarcode(
  manager: EntityManager,
  product: ProductEntity,
  barcode: string | null,
): Promise<void> {
  const productId = product.id;
  if (product.barcode) {
    const keyHash = hashBarcode(product.barcode);
    await manager.delete(ProductBarcodeEntity, { productId, keyHash });
  }
  if (barcode) await linkBarcodes(manager, product.orgId, [{ productId, barcode }]);
}

function getSdsSearchKey({ manufacturer, partNumber, name }: ProductDetails): string {
  return JSON.stringify([manufacturer, partNumber ?? name].map(toComparisonKey));
}
