import { randomUUID } from 'node:crypto';
import {
  decodeLabel,
  getProductIdentity,
  getProductKey,
  getProductKeys,
  lookupQuerySchema,
  productInputSchema,
  productRejectionSchema,
  type Product,
  type ProductInput,
  type ProductMatch,
  type User,
} from '@reagentry/domain';
import barcodeMap from '../../server/barcodeMap.json';
import { filterByQuery, requireAdmin, toPage, type Routes } from './routing';
import { getRow, type Tables } from './tables';

/** Returns the product that `input` describes, creating it if it is new. */
export function resolveProduct(tables: Tables, user: User, input: ProductInput): Product {
  const identity = getProductIdentity(input);
  const existing = tables.products.find((product) => getProductIdentity(product) === identity);
  if (existing) return existing;

  const product: Product = {
    ...input,
    id: randomUUID(),
    orgId: user.orgId,
    approval: user.role === 'admin' ? 'approved' : 'pending',
    rejectReason: null,
    createdBy: user.id,
  };
  tables.products.push(product);
  return product;
}

function findMatches(tables: Tables, productKeys: string[]): ProductMatch[] {
  const products = tables.products.filter(
    ({ barcode }) => barcode !== null && productKeys.includes(getProductKey(barcode)),
  );
  if (products.length > 0) {
    return products.map((product) => ({
      ...product,
      from: 'organization',
      matchedBy: 'barcode',
      productId: product.id,
      containerCount: tables.containers.filter(
        ({ productId, status }) => productId === product.id && status === 'active',
      ).length,
    }));
  }
  return Object.entries(barcodeMap)
    .filter(([barcode]) => productKeys.includes(getProductKey(barcode)))
    .map(([, details]) => ({
      ...details,
      from: 'provider',
      matchedBy: 'barcode',
      productId: null,
    }));
}

export const productRoutes: Routes = {
  'GET /products/lookup': ({ tables, query }) => {
    const { code, symbology } = lookupQuerySchema.parse(query);
    const label = decodeLabel(code, symbology);
    return {
      barcode: label.barcode,
      label,
      matches: findMatches(tables, getProductKeys(code, symbology)),
    };
  },
  'GET /products': ({ tables, query }) =>
    toPage(filterByQuery(tables.products, query, ['approval']), query),
  'GET /products/:id': ({ tables, ids }) => getRow(tables.products, ids[0]),
  'POST /products': ({ tables, user, body }) =>
    resolveProduct(tables, user, productInputSchema.parse(body)),
  'PATCH /products/:id': requireAdmin(({ tables, ids, body }) =>
    Object.assign(getRow(tables.products, ids[0]), productInputSchema.parse(body)),
  ),
  'POST /products/:id/approve': requireAdmin(({ tables, ids }) =>
    Object.assign(getRow(tables.products, ids[0]), { approval: 'approved', rejectReason: null }),
  ),
  'POST /products/:id/reject': requireAdmin(({ tables, ids, body }) =>
    Object.assign(getRow(tables.products, ids[0]), {
      approval: 'rejected',
      rejectReason: productRejectionSchema.parse(body).reason,
    }),
  ),
};
