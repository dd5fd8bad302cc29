import type { MigrationInterface, QueryRunner } from 'typeorm';
import { ANY_ROLE, buildRowSecuritySql, IS_ADMIN } from './row-security';

export class CreateLocations1799370000002 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      CREATE TABLE locations (
        id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
        org_id uuid NOT NULL REFERENCES organizations,
        parent_id uuid,
        level text NOT NULL CHECK (level IN ('site', 'building', 'room', 'shelf')),
        name text NOT NULL,
        name_key text NOT NULL,
        sort_key text COLLATE "C" NOT NULL,
        path text[] NOT NULL,
        deleted_at timestamptz(3),
        CHECK ((level = 'site') = (parent_id IS NULL)),
        UNIQUE (org_id, id),
        FOREIGN KEY (org_id, parent_id) REFERENCES locations (org_id, id)
      );
      CREATE UNIQUE INDEX locations_sibling_name_key ON locations (org_id, parent_id, name_key)
        NULLS NOT DISTINCT WHERE deleted_at IS NULL;
      CREATE INDEX ON locations (parent_id);
      CREATE INDEX ON locations (org_id, sort_key, id) WHERE deleted_at IS NULL;
      ${buildRowSecuritySql('locations', { select: ANY_ROLE, insert: IS_ADMIN, update: IS_ADMIN })}
    `);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query('DROP TABLE locations');
  }
}
