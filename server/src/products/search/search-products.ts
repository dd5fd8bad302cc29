import { idSchema, type Page, type Product, type ProductQuery } from '@reagentry/domain';
import type { EntityManager, SelectQueryBuilder } from 'typeorm';
import { z } from 'zod';
import { ProductEntity } from '../../database/entities';
import { buildPage, decodeCursor, PAGE_FETCH_LIMIT } from '../../http/paging';
import { toProduct } from '../product.mapper';
import { findTermSources, prepareSourceQuery } from './candidate-sources';
import { FIRST_SORT_KEY, scanProducts } from './scan-products';
import { splitSearchTerms } from './search-terms';

const cursorSchema = z.object({ foldedName: z.string(), id: idSchema });

// The last condition lets a generic plan use the partial index.
const selectUnapproved = prepareSourceQuery(`
  SELECT id AS product_id FROM products
  WHERE org_id = $1 AND approval = $2 AND approval <> 'approved'`);

/** Returns the products that contain every word of `q`, by name. */
export async function searchProducts(
  manager: EntityManager,
  orgId: string,
  { q = '', approval, cursor }: ProductQuery,
): Promise<Page<Product>> {
  const after = decodeCursor(cursor, cursorSchema);
  const terms = splitSearchTerms(q);

  function buildQuery(limit: number): SelectQueryBuilder<ProductEntity> {
    const builder = manager
      .createQueryBuilder(ProductEntity, 'product')
      .where({ orgId })
      .orderBy({ 'product.foldedName': 'ASC', 'product.id': 'ASC' })
      .limit(limit);
    if (approval) builder.andWhere({ approval });
    if (after) builder.andWhere('(product.foldedName, product.id) > (:foldedName, :id)', after);
    return builder;
  }

  async function findMatches(): Promise<ProductEntity[]> {
    const sources = await findTermSources(manager, orgId, terms);
    if (approval && approval !== 'approved') {
      sources.push(await selectUnapproved(manager, [orgId, approval]));
    }
    return scanProducts(
      manager,
      { orgId, sources, terms, startKey: after ?? FIRST_SORT_KEY, rowLimit: PAGE_FETCH_LIMIT },
      (ids, limit) => buildQuery(limit).andWhere('product.id = ANY(:ids)', { ids }).getMany(),
    );
  }

  const products =
    terms.length > 0 ? await findMatches() : await buildQuery(PAGE_FETCH_LIMIT).getMany();
  return buildPage(products, toProduct, ({ foldedName, id }) => ({ foldedName, id }));
}
