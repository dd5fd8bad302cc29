import type { MigrationInterface, QueryRunner } from 'typeorm';
import { ANY_ROLE, buildRowSecuritySql } from './row-security';

// Row-level security keeps PostgreSQL from using trigram and full-text indexes. A substring is
// instead found as the prefix of a suffix, which a B-tree can answer. These tables only grow: they
// yield candidate products, which a search then checks against the current text.

const PRODUCT_WORDS_SQL = `
  CREATE TABLE product_words (
    org_id uuid NOT NULL,
    word text COLLATE "C" NOT NULL,
    product_id uuid NOT NULL,
    PRIMARY KEY (org_id, word, product_id)
  );
  ${buildRowSecuritySql('product_words', { select: ANY_ROLE, insert: ANY_ROLE })}

  CREATE TABLE word_suffixes (
    org_id uuid NOT NULL,
    suffix text COLLATE "C" NOT NULL,
    word text COLLATE "C" NOT NULL,
    PRIMARY KEY (org_id, suffix, word)
  );
  ${buildRowSecuritySql('word_suffixes', { select: ANY_ROLE, insert: ANY_ROLE })}

  CREATE FUNCTION truncate_suffix(suffix text) RETURNS text LANGUAGE sql IMMUTABLE
  RETURN left(suffix, 16);

  CREATE FUNCTION index_product_words() RETURNS trigger LANGUAGE plpgsql AS $$
  BEGIN
    WITH added AS (
      INSERT INTO product_words (org_id, word, product_id)
      SELECT org_id, string_to_table(search_text, ' '), id FROM saved_products
      ON CONFLICT DO NOTHING RETURNING org_id, word)
    INSERT INTO word_suffixes (org_id, suffix, word)
    SELECT org_id, truncate_suffix(substr(word, start)), word
    FROM (SELECT DISTINCT * FROM added) AS added_word, generate_series(1, length(word)) AS start
    ORDER BY word, start
    ON CONFLICT DO NOTHING;
    RETURN NULL;
  END $$;
  CREATE TRIGGER index_inserted_words AFTER INSERT ON products
    REFERENCING NEW TABLE AS saved_products EXECUTE FUNCTION index_product_words();
  CREATE TRIGGER index_updated_words AFTER UPDATE ON products
    REFERENCING NEW TABLE AS saved_products EXECUTE FUNCTION index_product_words()`;

// A table of its own, because every index on `containers` slows down every move.
const SERIAL_SUFFIXES_SQL = `
  CREATE TABLE serial_suffixes (
    org_id uuid NOT NULL,
    suffix text COLLATE "C" NOT NULL,
    product_id uuid NOT NULL,
    PRIMARY KEY (org_id, suffix, product_id)
  );
  ${buildRowSecuritySql('serial_suffixes', { select: ANY_ROLE, insert: ANY_ROLE })}

  CREATE FUNCTION index_serial_suffixes() RETURNS trigger LANGUAGE plpgsql AS $$
  BEGIN
    INSERT INTO serial_suffixes (org_id, suffix, product_id)
    SELECT org_id, unnest(ARRAY[right(serial, 6), right(serial, 4)]) AS suffix, product_id
    FROM inserted_containers ORDER BY suffix, product_id
    ON CONFLICT DO NOTHING;
    RETURN NULL;
  END $$;
  CREATE TRIGGER index_serial_suffixes AFTER INSERT ON containers
    REFERENCING NEW TABLE AS inserted_containers EXECUTE FUNCTION index_serial_suffixes()`;

export class CreateContainerSearch1799370000008 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(PRODUCT_WORDS_SQL);
    await queryRunner.query(SERIAL_SUFFIXES_SQL);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      DROP FUNCTION index_serial_suffixes, index_product_words, truncate_suffix CASCADE;
      DROP TABLE serial_suffixes, word_suffixes, product_words`);
  }
}
