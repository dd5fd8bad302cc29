import { type DecodedLabel, matchesLabel, type OrganizationMatch } from '@reagentry/domain';
import type { EntityManager } from 'typeorm';
import { prepareStatement } from '../database/prepared-statement';
import { hashArticle, hashKey } from '../products/product.mapper';

/** The select list of an `OrganizationMatch`, except `matchedBy`, over the alias `product`. */
export const MATCH_COLUMNS = `
  'organization' AS "from", product.id AS "productId", product.barcode, product.name, product.size,
  product.manufacturer, product.part_number AS "partNumber", product.approval,
  product.reject_reason AS "rejectReason",
  (SELECT count(*)::int FROM containers WHERE product_id = product.id AND status = 'active')
    AS "containerCount"`;

const selectCandidates = prepareStatement<OrganizationMatch>(`
  SELECT ${MATCH_COLUMNS},
    CASE WHEN candidate.has_barcode THEN 'barcode' ELSE 'partNumber' END AS "matchedBy"
  FROM (
    SELECT id, bool_or(has_barcode) AS has_barcode
    FROM (
      SELECT product_id, true FROM product_barcodes WHERE org_id = $1 AND key_hash = ANY ($2)
      UNION ALL
      SELECT id, false FROM products WHERE org_id = $1 AND article_hash = $3
    ) hit (id, has_barcode)
    GROUP BY id
  ) candidate
  JOIN products product USING (id)
  ORDER BY array_position(ARRAY['approved', 'pending', 'rejected'], product.approval),
    candidate.has_barcode DESC, "containerCount" DESC, product.folded_name, product.id`);

/** Finds the organization's products stored under one of `keys`, or matching `label`'s article. */
export async function findOrganizationMatches(
  manager: EntityManager,
  orgId: string,
  label: DecodedLabel,
  keys: string[],
): Promise<OrganizationMatch[]> {
  const articleHash = hashArticle(label.probableManufacturer, label.partNumber);
  const candidates = await selectCandidates(manager, [orgId, keys.map(hashKey), articleHash]);
  return candidates.filter(
    (candidate) => candidate.matchedBy === 'barcode' || matchesLabel(candidate, label),
  );
}
