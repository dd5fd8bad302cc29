import type { EntityManager } from 'typeorm';
import {
  PRODUCTS_PER_SAMPLE,
  SAMPLE_END_ID,
} from '../../database/migrations/1799380000002-order-product-words';
import { prepareStatement } from '../../database/prepared-statement';
import { buildStartsWithSql } from './search-terms';

/**
 * The products that can satisfy one filter of a search: those indexed under one of `words`, and
 * those in `productIds`. A filter that is not selective has no source.
 */
export interface CandidateSource {
  words: string[];
  productIds: string[];
  estimatedCount: number;
}

interface TermWords {
  words: string[] | null;
  sampleCount: number;
  isUnselective: boolean | null;
}

type SourceQuery = (manager: EntityManager, values: unknown[]) => Promise<CandidateSource | null>;

export const MAX_SOURCE_ID_COUNT = 4000;
export const MAX_SOURCE_WORD_COUNT = 1000;

// Past both limits, merging a term's words costs more than reading all products in order.
const MAX_COMMON_TERM_WORD_COUNT = 3;
const COMMON_TERM_FREQUENCY = 0.25;

const selectTermWords = prepareStatement<TermWords>(`
  SELECT to_json(words) AS words, sample_count AS "sampleCount",
    cardinality(words) > ${MAX_COMMON_TERM_WORD_COUNT} AND sample_count > ${COMMON_TERM_FREQUENCY} * (
      SELECT count(*) FROM products WHERE org_id = $1 AND id < '${SAMPLE_END_ID}'
    ) AS "isUnselective"
  FROM unnest($2::text[]) WITH ORDINALITY AS terms (term, index), LATERAL (
    SELECT CASE WHEN count(*) <= ${MAX_SOURCE_WORD_COUNT}
      THEN coalesce(array_agg(DISTINCT word), '{}') END AS words
    FROM (
      SELECT word FROM word_suffixes
      WHERE org_id = $1 AND ${buildStartsWithSql('suffix', 'truncate_suffix(term)')}
      ORDER BY suffix LIMIT ${MAX_SOURCE_WORD_COUNT + 1}) AS suffixes
  ) AS term_words, LATERAL (
    SELECT coalesce(sum(sample.count), 0)::int AS sample_count
    FROM unnest(words) AS term_word, LATERAL (
      SELECT count(*) FROM product_words
      WHERE org_id = $1 AND word = term_word AND product_id < '${SAMPLE_END_ID}') AS sample
  ) AS term_sample
  ORDER BY index`);

/** Finds, for each of `terms`, the source of the products whose search text contains it. */
export async function findTermSources(
  manager: EntityManager,
  orgId: string,
  terms: string[],
): Promise<(CandidateSource | null)[]> {
  if (terms.length === 0) return [];
  const rows = await selectTermWords(manager, [orgId, terms]);
  return rows.map(({ words, sampleCount, isUnselective }) => {
    if (!words || isUnselective) return null;
    const estimatedCount = Math.max(words.length, sampleCount * PRODUCTS_PER_SAMPLE);
    return { words, productIds: [], estimatedCount };
  });
}

/** `sql` selects `product_id`. It is read no further than needed to exceed the maximum. */
export function prepareSourceQuery(sql: string): SourceQuery {
  const selectIds = prepareStatement<{ productIds: string[] }>(`
    SELECT to_json(coalesce(array_agg(product_id), '{}')) AS "productIds"
    FROM (${sql} LIMIT ${MAX_SOURCE_ID_COUNT + 1}) AS source
    HAVING count(*) <= ${MAX_SOURCE_ID_COUNT}`);
  return async (manager, values) => {
    const [row] = await selectIds(manager, values);
    if (!row) return null;
    const productIds = [...new Set(row.productIds)];
    return { words: [], productIds, estimatedCount: productIds.length };
  };
}

export function uniteSources(first: CandidateSource, second: CandidateSource): CandidateSource {
  return {
    words: [...first.words, ...second.words],
    productIds: [...first.productIds, ...second.productIds],
    estimatedCount: first.estimatedCount + second.estimatedCount,
  };
}

export function selectSmallestSource(sources: (CandidateSource | null)[]): CandidateSource | null {
  const [smallestSource] = sources
    .filter((source) => source !== null)
    .sort((first, second) => first.estimatedCount - second.estimatedCount);
  return smallestSource ?? null;
}
