import { Injectable } from '@nestjs/common';
import { foldText, type OrganizationMatch } from '@reagentry/domain';
import { Database } from '../database/database';
import type { Actor } from '../database/scope';
import { findByWords } from '../products/product-candidates';
import { buildSearchPatterns } from '../products/product-search';
import { MATCH_COLUMNS } from './organization-matches';

const SUGGESTION_LIMIT = 5;

// These are not prepared statements: `^@` uses an index only when planned with its value.

// $4 lists the candidates for the second branch; null means any product.
const PRODUCTS_SQL = `
  SELECT ${MATCH_COLUMNS}, 'text' AS "matchedBy"
  FROM (
    (SELECT * FROM products WHERE org_id = $1 AND folded_name ^@ $2 ORDER BY folded_name, id)
    UNION ALL
    (SELECT * FROM products WHERE org_id = $1 AND search_text LIKE ALL ($3) AND NOT folded_name ^@ $2
      AND ($4::uuid[] IS NULL OR id = ANY($4)))
    LIMIT ${SUGGESTION_LIMIT}
  ) product
  ORDER BY product.approval = 'rejected', product.folded_name ^@ $2 DESC, "containerCount" DESC,
    product.folded_name`;

const MANUFACTURERS_SQL = `
  SELECT mode() WITHIN GROUP (ORDER BY manufacturer COLLATE "C") AS manufacturer
  FROM products
  WHERE org_id = $1 AND folded_manufacturer ^@ $2 AND approval <> 'rejected'
  GROUP BY folded_manufacturer
  ORDER BY count(*) DESC, folded_manufacturer
  LIMIT ${SUGGESTION_LIMIT}`;

@Injectable()
export class SuggestionsService {
  constructor(private readonly database: Database) {}

  /** Lists products whose name starts with `text`, then others that contain all of its words. */
  suggestProducts(actor: Actor, text: string): Promise<OrganizationMatch[]> {
    return this.database.runTransaction(actor, async (manager) => {
      const values = [actor.orgId, foldText(text), buildSearchPatterns(text)];
      const prefixMatches: OrganizationMatch[] = await manager.query(PRODUCTS_SQL, [...values, []]);
      if (prefixMatches.length === SUGGESTION_LIMIT) return prefixMatches;
      const candidates = await findByWords(manager, actor.orgId, text);
      return manager.query(PRODUCTS_SQL, [...values, candidates]);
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
