import type { MigrationInterface, QueryRunner } from 'typeorm';
import { ANY_ROLE, buildRowSecuritySql, IS_ADMIN } from './row-security';

// The key of `product_words` lists each word's products in name order, with their search text. A
// search reads only as many entries as its page needs, and checks its other words in the index.
// To fit a B-tree entry, a word is truncated, and a long text is null and read from `products`.
const MAX_INDEXED_TEXT_BYTES = 1000;

// A sample gives each word's approximate frequency. Of the random ids, 1 in 64 is below this one.
export const SAMPLE_END_ID = '04000000-0000-0000-0000-000000000000';
export const PRODUCTS_PER_SAMPLE = 64;

function buildIndexingSql(productTable: string): string {
  return `
    INSERT INTO product_words (org_id, word, product_id, folded_name, search_text)
    SELECT org_id, truncate_suffix(word), id, folded_name,
      CASE WHEN octet_length(search_text) <= ${MAX_INDEXED_TEXT_BYTES} THEN search_text END
    FROM ${productTable}, string_to_table(search_text, ' ') AS word
    ORDER BY word COLLATE "C", folded_name, id
    ON CONFLICT DO NOTHING;

    -- Every transaction inserts in the same order, so concurrent batches cannot deadlock.
    INSERT INTO word_suffixes (org_id, suffix, word)
    SELECT org_id, truncate_suffix(substr(whole_word, start)) AS suffix,
      truncate_suffix(whole_word) AS word
    FROM (
      SELECT DISTINCT org_id, string_to_table(search_text, ' ') COLLATE "C" AS whole_word
      FROM ${productTable}) AS words, generate_series(1, length(whole_word)) AS start
    ORDER BY suffix, word
    ON CONFLICT DO NOTHING;`;
}

export class OrderProductWords1799380000002 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      LOCK TABLE products IN SHARE ROW EXCLUSIVE MODE;
      TRUNCATE word_suffixes;
      DROP TABLE product_words;
      CREATE TABLE product_words (
        org_id uuid NOT NULL,
        word text COLLATE "C" NOT NULL,
        product_id uuid NOT NULL,
        folded_name text COLLATE "C" NOT NULL,
        search_text text,
        PRIMARY KEY (org_id, word, folded_name, product_id) INCLUDE (search_text)
      );
      ${buildIndexingSql('products')}
      CREATE INDEX product_words_sample_idx ON product_words (org_id, word)
        WHERE product_id < '${SAMPLE_END_ID}';
      ${buildRowSecuritySql('product_words', { select: ANY_ROLE, insert: ANY_ROLE, delete: IS_ADMIN })}
      ANALYZE product_words, word_suffixes;

      CREATE OR REPLACE FUNCTION index_product_words() RETURNS trigger LANGUAGE plpgsql AS $$
      BEGIN
        ${buildIndexingSql('saved_products')}
        RETURN NULL;
      END $$;

      CREATE FUNCTION delete_product_words() RETURNS trigger LANGUAGE plpgsql AS $$
      BEGIN
        DELETE FROM product_words
        WHERE org_id = OLD.org_id AND folded_name = OLD.folded_name AND product_id = OLD.id
          AND word = ANY(ARRAY(SELECT truncate_suffix(string_to_table(OLD.search_text, ' '))));
        RETURN NULL;
      END $$;
      -- A row trigger runs before the statement trigger that indexes the new words.
      CREATE TRIGGER delete_replaced_words AFTER UPDATE ON products FOR EACH ROW
        WHEN ((OLD.search_text, OLD.folded_name) <> (NEW.search_text, NEW.folded_name))
        EXECUTE FUNCTION delete_product_words()`);
  }

  down(): Promise<void> {
    throw new Error('OrderProductWords is irreversible: restore a backup instead');
  }
}
