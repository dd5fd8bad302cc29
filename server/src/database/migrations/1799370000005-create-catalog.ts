import type { MigrationInterface, QueryRunner } from 'typeorm';
import { ANY_ROLE, buildRowSecuritySql, IS_ADMIN } from './row-security';

export class CreateCatalog1799370000005 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      CREATE TABLE catalog_entries (
        id bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
        org_id uuid NOT NULL REFERENCES organizations,
        item_hash uuid NOT NULL,
        barcode_hash uuid,
        article_hash uuid,
        name_hash uuid NOT NULL,
        barcode_key text,
        name text NOT NULL,
        size text NOT NULL,
        manufacturer text NOT NULL,
        part_number text,
        sds_url text
      );
      CREATE INDEX ON catalog_entries (org_id, item_hash);
      CREATE UNIQUE INDEX ON catalog_entries (barcode_hash, org_id) WHERE barcode_hash IS NOT NULL;
      CREATE INDEX ON catalog_entries (article_hash, org_id) WHERE article_hash IS NOT NULL;
      CREATE INDEX ON catalog_entries (name_hash, org_id) WHERE sds_url IS NOT NULL;
      ${buildRowSecuritySql('catalog_entries', { select: ANY_ROLE, insert: IS_ADMIN, update: IS_ADMIN })}
    `);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query('DROP TABLE catalog_entries');
  }
}
