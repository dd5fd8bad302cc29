import type { MigrationInterface, QueryRunner } from 'typeorm';
import { ANY_ROLE, buildRowSecuritySql, IS_ADMIN } from './row-security';

// `sds_coverage` summarizes each product for the list of those without a sheet. Writers never touch
// it: their triggers append to `sds_coverage_changes`, and `CoverageService` recomputes the products
// named there. Neither table has a foreign key and the log has no unique key, so that a writer
// shares no lock with a refresh or with another writer.
const TABLES_SQL = `
  CREATE TABLE sds_coverage (
    org_id uuid NOT NULL,
    product_id uuid NOT NULL,
    name text NOT NULL,
    -- Negated, because the row comparison of keyset paging needs one sort direction.
    negated_container_count integer NOT NULL,
    needs_sds boolean NOT NULL,
    PRIMARY KEY (product_id, org_id)
  );
  CREATE INDEX sds_coverage_order_idx
    ON sds_coverage (org_id, negated_container_count, name, product_id) WHERE needs_sds;
  ${buildRowSecuritySql('sds_coverage', { select: IS_ADMIN, insert: IS_ADMIN, update: IS_ADMIN })}

  CREATE TABLE sds_coverage_changes (org_id uuid NOT NULL, product_id uuid NOT NULL);
  CREATE INDEX ON sds_coverage_changes (org_id);
  ${buildRowSecuritySql('sds_coverage_changes', { select: IS_ADMIN, insert: ANY_ROLE, delete: IS_ADMIN })}
  -- Lets the periodic refresh find the organizations that have changes.
  CREATE POLICY refresh_select ON sds_coverage_changes FOR SELECT
    USING ((SELECT current_setting('app.coverage_refresh', true) = 'on'))`;

const TRIGGERS_SQL = `
  CREATE FUNCTION log_inserted_products() RETURNS trigger LANGUAGE plpgsql AS $$
  BEGIN
    INSERT INTO sds_coverage_changes SELECT org_id, id FROM inserted_products;
    RETURN NULL;
  END $$;
  CREATE TRIGGER log_coverage_insert AFTER INSERT ON products
    REFERENCING NEW TABLE AS inserted_products EXECUTE FUNCTION log_inserted_products();

  CREATE FUNCTION log_updated_product() RETURNS trigger LANGUAGE plpgsql AS $$
  BEGIN
    INSERT INTO sds_coverage_changes VALUES (NEW.org_id, NEW.id);
    RETURN NULL;
  END $$;
  CREATE TRIGGER log_coverage_update AFTER UPDATE ON products FOR EACH ROW
    WHEN ((OLD.name, OLD.approval) <> (NEW.name, NEW.approval))
    EXECUTE FUNCTION log_updated_product();

  CREATE FUNCTION log_inserted_containers() RETURNS trigger LANGUAGE plpgsql AS $$
  BEGIN
    INSERT INTO sds_coverage_changes SELECT DISTINCT org_id, product_id FROM inserted_containers;
    RETURN NULL;
  END $$;
  CREATE TRIGGER log_coverage_insert AFTER INSERT ON containers
    REFERENCING NEW TABLE AS inserted_containers EXECUTE FUNCTION log_inserted_containers();

  -- OLD is null for an insert, and NEW for a delete.
  CREATE FUNCTION log_referenced_product() RETURNS trigger LANGUAGE plpgsql AS $$
  BEGIN
    INSERT INTO sds_coverage_changes
    SELECT DISTINCT * FROM (VALUES (OLD.org_id, OLD.product_id), (NEW.org_id, NEW.product_id))
      AS change (org_id, product_id)
    WHERE product_id IS NOT NULL;
    RETURN NULL;
  END $$;
  CREATE TRIGGER log_coverage_update AFTER UPDATE ON containers FOR EACH ROW
    WHEN ((OLD.status, OLD.product_id) <> (NEW.status, NEW.product_id))
    EXECUTE FUNCTION log_referenced_product();
  CREATE TRIGGER log_coverage_delete AFTER DELETE ON containers FOR EACH ROW
    EXECUTE FUNCTION log_referenced_product();
  CREATE TRIGGER log_coverage_change AFTER INSERT OR UPDATE OR DELETE ON sds_matches FOR EACH ROW
    EXECUTE FUNCTION log_referenced_product()`;

// The triggers hold the locks of the three source tables by now, so no change is missed.
const BACKFILL_SQL = `
  INSERT INTO sds_coverage
  SELECT org_id, id, name, -container_count,
    (approval <> 'rejected' OR container_count > 0)
      AND NOT EXISTS (SELECT FROM sds_matches WHERE product_id = product.id AND state = 'accepted')
  FROM products product, LATERAL (
    SELECT count(*) AS container_count FROM containers
    WHERE product_id = product.id AND status = 'active') AS counts;
  ANALYZE sds_coverage;
  DROP INDEX containers_active_product_idx`;

export class CreateSdsCoverage1799380000004 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    for (const sql of [TABLES_SQL, TRIGGERS_SQL, BACKFILL_SQL]) await queryRunner.query(sql);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      DROP FUNCTION log_inserted_products, log_updated_product, log_inserted_containers,
        log_referenced_product CASCADE;
      DROP TABLE sds_coverage_changes, sds_coverage;
      CREATE INDEX containers_active_product_idx ON containers (org_id, product_id)
        WHERE status = 'active'`);
  }
}
