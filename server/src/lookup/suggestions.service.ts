import { Injectable } from '@nestjs/common';
import { foldText, type OrganizationMatch } from '@reagentry/domain';
import { Database } from '../database/database';
import type { Actor } from '../database/scope';
import { findTermSources } from '../products/search/candidate-sources';
import { FIRST_SORT_KEY, scanProducts } from '../products/search/scan-products';
import { splitSearchTerms } from '../products/search/search-terms';
import { MATCH_COLUMNS } from './organization-matches';

const SUGGESTION_LIMIT = 5;

// These are not prepared statements: `^@` uses an index only when planned with its value.

// $3 lists the products that may follow those whose name has the prefix.
const PRODUCTS_SQL = `
  SELECT ${MATCH_COLUMNS}, 'text' AS "matchedBy"
  FROM (
    (SELECT * FROM products WHERE org_id = $1 AND folded_name ^@ $2 ORDER BY folded_name, id)
    UNION ALL
    (SELECT * FROM products WHERE id = ANY($3) AND NOT folded_name ^@ $2 ORDER BY folded_name, id)
    LIMIT ${SUGGESTION_LIMIT}
  ) product
  ORDER BY product.approval = 'rejected', product.folded_name ^@ $2 DESC, "containerCount" DESC,
    product.folded_name`;

const MANUFACTURERS_SQL = `
  SELECT (array_agg(manufacturer ORDER BY product_count DESC, manufacturer))[1] AS manufacturer
  FROM (
    SELECT folded_manufacturer, manufacturer, sum(product_count) AS product_count
    FROM manufacturer_counts WHERE org_id = $1 AND folded_manufacturer ^@ $2
    GROUP BY folded_manufacturer, manufacturer
  ) spelling
  WHERE product_count > 0
  GROUP BY folded_manufacturer
  ORDER BY sum(product_count) DESC, folded_manufacturer
  LIMIT ${SUGGESTION_LIMIT}`;

@Injectable()
export class SuggestionsService {
  constructor(private readonly database: Database) {}

  /** Lists products whose name starts with `text`, then others that contain all of its words. */
  suggestProducts(actor: Actor, text: string): Promise<OrganizationMatch[]> {
    return this.database.runTransaction(actor, async (manager) => {
      const { orgId } = actor;
      const findSuggestions = (otherIds: string[]): Promise<OrganizationMatch[]> =>
        manager.query(PRODUCTS_SQL, [orgId, foldText(text), otherIds]);
      const prefixMatches = await findSuggestions([]);
      if (prefixMatches.length === SUGGESTION_LIMIT) return prefixMatches;

      const terms = splitSearchTerms(text);
      const sources = await findTermSources(manager, orgId, terms);
      const scan = { orgId, sources, terms, startKey: FIRST_SORT_KEY, rowLimit: SUGGESTION_LIMIT };
      return findSuggestions(await scanProducts(manager, scan, (ids) => Promise.resolve(ids)));
    });
  }

  /** Lists manufacturers that start with `text`, in their most used spelling, most used first. */
  async suggestManufacturers(actor: Actor, text: string): Promise<string[]> {
    const rows = await this.database.runTransaction(actor, (manager) =>
      manager.query<{ manufacturer: string }[]>(MANUFACTURERS_SQL, [actor.orgId, foldText(text)]),
    );
    return rows.map(({ manufacturer }) => manufacturer);
  }
}
