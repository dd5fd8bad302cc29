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
        folded_name text COLLATE "C" NOT NULL,
        folded_manufacturer text COLLATE "C" NOT NULL,
        identity_hash text COLLATE "C" NOT NULL,
        article_hash text COLLATE "C",
        CONSTRAINT products_identity_key UNIQUE (org_id, identity_hash),
        UNIQUE (org_id, id),
        CHECK ((approval = 'rejected') = (reject_reason IS NOT NULL)),
        FOREIGN KEY (org_id, created_by) REFERENCES users (org_id, id)
      );
      CREATE INDEX ON products (org_id, article_hash);
      CREATE INDEX ON products (org_id, folded_name, id);
      CREATE INDEX ON products (org_id, approval, folded_name, id) WHERE approval <> 'approved';
      CREATE INDEX ON products (org_id, folded_manufacturer);
      ${buildRowSecuritySql('products', {
        select: ANY_ROLE,
        insert: `created_by = ${CURRENT_USER_ID} AND (approval = 'pending' OR ${IS_ADMIN})`,
        update: IS_ADMIN,
      })}

      CREATE TABLE product_barcodes (
        id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
        org_id uuid NOT NULL,
        product_id uuid NOT NULL,
        barcode text NOT NULL,
        key_hash text COLLATE "C" NOT NULL,
        UNIQUE (org_id, key_hash, product_id),
        FOREIGN KEY (org_id, product_id) REFERENCES products (org_id, id)
      );
      CREATE INDEX ON product_barcodes (product_id);
      ${buildRowSecuritySql('product_barcodes', { select: ANY_ROLE, insert: ANY_ROLE, delete: IS_ADMIN })}
    `);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query('DROP TABLE product_barcodes, products');
  }
}
