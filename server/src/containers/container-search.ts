import { type Container, type ContainerQuery, idSchema, type Page } from '@reagentry/domain';
import { Any, type EntityManager } from 'typeorm';
import { z } from 'zod';
import { buildPage, decodeCursor, PAGE_FETCH_LIMIT } from '../http/paging';
import { findSubtreeIds } from '../locations/location-tree';
import { buildSearchPatterns } from '../products/product-search';
import { buildContainerQuery } from './container-queries';
import { toContainer } from './container.mapper';

const cursorSchema = z.object({ name: z.string(), productId: idSchema, serial: z.string() });

export async function searchContainers(
  manager: EntityManager,
  orgId: string,
  { q, locationId, status, cursor }: ContainerQuery,
): Promise<Page<Container>> {
  const after = decodeCursor(cursor, cursorSchema);
  const builder = buildContainerQuery(manager)
    .where('product.orgId = :orgId', { orgId })
    .orderBy({ 'product.foldedName': 'ASC', 'product.id': 'ASC', 'container.serial': 'ASC' })
    .limit(PAGE_FETCH_LIMIT);
  if (status) builder.andWhere({ status });
  if (locationId) builder.andWhere({ locationId: Any(await findSubtreeIds(manager, locationId)) });
  if (q) {
    builder.andWhere(`product.searchText || ' ' || lower(container.serial) LIKE ALL (:patterns)`, {
      patterns: buildSearchPatterns(q),
    });
  }
  if (after) {
    builder.andWhere(
      '(product.foldedName, product.id, container.serial) > (:name, :productId, :serial)',
      after,
    );
  }
  return buildPage(await builder.getMany(), toContainer, ({ product, productId, serial }) => ({
    name: product.foldedName,
    productId,
    serial,
  }));
}
