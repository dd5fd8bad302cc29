import type { MigrationInterface, QueryRunner } from 'typeorm';
import { ANY_ROLE, buildRowSecuritySql } from './row-security';

const IS_IN_TRIGGER = 'pg_trigger_depth() > 0';

// A spelling's number of products, rejected ones excluded, is the sum of its rows. A writer merges
// its change with the rows that no other transaction has locked, so it never waits.
export class CreateManufacturerCounts1799380000005 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      CREATE TABLE manufacturer_counts (
        id bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
        org_id uuid NOT NULL,
        folded_manufacturer text COLLATE "C" NOT NULL,
        manufacturer text COLLATE "C" NOT NULL,
        product_count integer NOT NULL
      );
      CREATE INDEX ON manufacturer_counts (org_id, folded_manufacturer);
      ${buildRowSecuritySql('manufacturer_counts', {
        select: ANY_ROLE,
        insert: IS_IN_TRIGGER,
        // Allows FOR UPDATE locks, but no update.
        update: 'false',
        delete: IS_IN_TRIGGER,
      })}

      CREATE FUNCTION add_manufacturer_count(
        count_org_id uuid, folded_spelling text, spelling text, increment bigint
      ) RETURNS void LANGUAGE plpgsql AS $$
      BEGIN
        WITH merged AS (
          DELETE FROM manufacturer_counts WHERE id = ANY(ARRAY(
            SELECT id FROM manufacturer_counts
            WHERE org_id = count_org_id AND folded_manufacturer = folded_spelling
              AND manufacturer = spelling
            FOR UPDATE SKIP LOCKED))
          RETURNING product_count)
        INSERT INTO manufacturer_counts (org_id, folded_manufacturer, manufacturer, product_count)
        SELECT count_org_id, folded_spelling, spelling, total
        FROM (SELECT coalesce(sum(product_count), 0) + increment AS total FROM merged) AS totals
        WHERE total <> 0;
      END $$;

      CREATE FUNCTION count_inserted_manufacturers() RETURNS trigger LANGUAGE plpgsql AS $$
      BEGIN
        PERFORM add_manufacturer_count(org_id, folded_manufacturer, manufacturer, count(*))
        FROM inserted_products WHERE approval <> 'rejected'
        GROUP BY org_id, folded_manufacturer, manufacturer;
        RETURN NULL;
      END $$;
      CREATE TRIGGER count_inserted_manufacturers AFTER INSERT ON products
        REFERENCING NEW TABLE AS inserted_products EXECUTE FUNCTION count_inserted_manufacturers();

      CREATE FUNCTION count_updated_manufacturer() RETURNS trigger LANGUAGE plpgsql AS $$
      BEGIN
        IF OLD.approval <> 'rejected' THEN
          PERFORM add_manufacturer_count(OLD.org_id, OLD.folded_manufacturer, OLD.manufacturer, -1);
        END IF;
        IF NEW.approval <> 'rejected' THEN
          PERFORM add_manufacturer_count(NEW.org_id, NEW.folded_manufacturer, NEW.manufacturer, 1);
        END IF;
        RETURN NULL;
      END $$;
      CREATE TRIGGER count_updated_manufacturer AFTER UPDATE ON products FOR EACH ROW
        WHEN ((OLD.folded_manufacturer, OLD.manufacturer, OLD.approval)
          <> (NEW.folded_manufacturer, NEW.manufacturer, NEW.approval))
        EXECUTE FUNCTION count_updated_manufacturer();

      INSERT INTO manufacturer_counts (org_id, folded_manufacturer, manufacturer, product_count)
      SELECT org_id, folded_manufacturer, manufacturer, count(*)
      FROM products WHERE approval <> 'rejected'
      GROUP BY org_id, folded_manufacturer, manufacturer;
      DROP INDEX products_org_id_folded_manufacturer_idx`);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      DROP FUNCTION count_updated_manufacturer, count_inserted_manufacturers,
        add_manufacturer_count CASCADE;
      DROP TABLE manufacturer_counts;
      CREATE INDEX ON products (org_id, folded_manufacturer)`);
  }
}
