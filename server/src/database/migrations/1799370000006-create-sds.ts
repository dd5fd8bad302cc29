import type { MigrationInterface, QueryRunner } from 'typeorm';
import { ANY_ROLE, buildRowSecuritySql } from './row-security';

export class CreateSds1799370000006 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      CREATE TABLE sds_matches (
        org_id uuid NOT NULL,
        product_id uuid PRIMARY KEY,
        document_url text NOT NULL,
        source text NOT NULL,
        revision_date date,
        state text NOT NULL CHECK (state IN ('candidate', 'accepted')),
        FOREIGN KEY (org_id, product_id) REFERENCES products (org_id, id)
      );
      ${buildRowSecuritySql('sds_matches', { select: ANY_ROLE, insert: ANY_ROLE, update: ANY_ROLE })}

      CREATE TABLE sds_rejections (
        org_id uuid NOT NULL,
        product_id uuid NOT NULL,
        document_url text NOT NULL,
        rejected_by text NOT NULL,
        rejected_at timestamptz(3) NOT NULL DEFAULT now(),
        PRIMARY KEY (product_id, document_url),
        FOREIGN KEY (org_id, product_id) REFERENCES products (org_id, id),
        FOREIGN KEY (org_id, rejected_by) REFERENCES users (org_id, id)
      );
      ${buildRowSecuritySql('sds_rejections', { select: ANY_ROLE, insert: ANY_ROLE })}
    `);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query('DROP TABLE sds_rejections, sds_matches');
  }
}
