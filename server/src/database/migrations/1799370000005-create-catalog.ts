import type { MigrationInterface, QueryRunner } from 'typeorm';
import { ANY_ROLE, buildRowSecuritySql, IS_ADMIN } from './row-security';

export class CreateCatalog1799370000005 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      CREATE TABLE catalog_entries (
        id bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
        org_id uuid NOT NULL REFERENCES organizations,
        barcode text,
        name text NOT NULL,
        size text NOT NULL,
        manufacturer text NOT NULL,
        part_number text,
        sds_url text
      );
      ${buildRowSecuritySql('catalog_entries', { select: ANY_ROLE, insert: IS_ADMIN, update: IS_ADMIN })}
    `);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query('DROP TABLE catalog_entries');
  }
}
