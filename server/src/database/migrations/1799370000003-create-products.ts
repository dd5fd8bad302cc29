import type { MigrationInterface, QueryRunner } from 'typeorm';
import { ANY_ROLE, buildRowSecuritySql, CURRENT_USER_ID, IS_ADMIN } from './row-security';

export class CreateProducts1799370000003 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      CREATE TABLE products (
        id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
        org_id uuid NOT NULL,
        barcode text,
        name text NOT NULL,
        size text NOT NULL,
        manufacturer text NOT NULL,
        part_number text,
        approval text NOT NULL CHECK (approval IN ('pending', 'approved', 'rejected')),
        reject_reason text,
        created_by text NOT NULL,
        search_text text NOT NULL,
        UNIQUE (org_id, id),
        FOREIGN KEY (org_id, created_by) REFERENCES users (org_id, id)
      );
      ${buildRowSecuritySql('products', {
        select: ANY_ROLE,
        insert: `created_by = ${CURRENT_USER_ID} AND (approval = 'pending' OR ${IS_ADMIN})`,
        update: IS_ADMIN,
      })}
    `);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query('DROP TABLE products');
  }
}
