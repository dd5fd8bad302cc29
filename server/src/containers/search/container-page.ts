import {
  type Container,
  idSchema,
  LOCATION_LEVELS,
  type LocationSummary,
  type Page,
  type Product,
} from '@reagentry/domain';
import type { EntityManager } from 'typeorm';
import { z } from 'zod';
import { prepareStatement } from '../../database/prepared-statement';
import { requireFound } from '../../http/api-error';
import { buildPage } from '../../http/paging';
import type { ContainerRow } from './product-containers';

export const containerCursorSchema = z.object({
  name: z.string(),
  productId: idSchema,
  serial: z.string(),
});

interface ProductRow {
  product: Product;
  foldedName: string;
}

const selectProducts = prepareStatement<ProductRow>(`
  SELECT folded_name AS "foldedName", (
    SELECT to_json(product) FROM (
      SELECT id, org_id AS "orgId", barcode, name, size, manufacturer, part_number AS "partNumber",
        approval, reject_reason AS "rejectReason", created_by AS "createdBy") AS product) AS product
  FROM products WHERE id = ANY(ARRAY(SELECT unnest($1::uuid[])))`);

/** Reads each distinct product of `rows` once, and builds the page. */
export async function buildContainerPage(
  manager: EntityManager,
  rows: ContainerRow[],
): Promise<Page<Container>> {
  if (rows.length === 0) return { items: [], nextCursor: null };
  const productIds = new Set(rows.map((row) => row.productId));
  const productRows = await selectProducts(manager, [[...productIds]]);
  const productRowById = new Map(productRows.map((row) => [row.product.id, row]));
  const getProductRow = ({ productId }: ContainerRow): ProductRow =>
    requireFound(productRowById.get(productId), 'Product');

  return buildPage(
    rows,
    (row) => buildContainer(row, getProductRow(row).product),
    (row) => ({
      name: getProductRow(row).foldedName,
      productId: row.productId,
      serial: row.serial,
    }),
  );
}

function buildContainer(row: ContainerRow, product: Product): Container {
  return {
    id: row.id,
    orgId: product.orgId,
    serial: row.serial,
    productId: row.productId,
    locationId: row.locationId,
    status: row.status,
    lot: row.lot,
    expiry: row.expiry,
    lastSeenSessionId: row.lastSeenSessionId,
    lastCountedAt: row.lastCountedAt,
    createdAt: row.createdAt,
    updatedAt: row.updatedAt,
    product,
    location: buildLocationSummary(row.locationId, row.locationPath),
  };
}

/** `path` has one name for each level, and ends with the location's own. */
function buildLocationSummary(id: string, path: string[]): LocationSummary {
  const level = LOCATION_LEVELS[path.length - 1];
  const name = path.at(-1);
  if (level === undefined || name === undefined) {
    throw new Error(`Location id=${id} has an invalid path of length ${path.length}`);
  }
  return { id, level, name, path };
}
