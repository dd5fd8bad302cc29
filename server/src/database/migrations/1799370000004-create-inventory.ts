import type { MigrationInterface, QueryRunner } from 'typeorm';
import { ANY_ROLE, buildRowSecuritySql } from './row-security';

export class CreateInventory1799370000004 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      CREATE TABLE sessions (
        id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
        org_id uuid NOT NULL,
        location_id uuid NOT NULL,
        status text NOT NULL CHECK (status IN ('open', 'completed')),
        started_by text NOT NULL,
        started_at timestamptz(3) NOT NULL DEFAULT now(),
        completed_at timestamptz(3),
        reopened_at timestamptz(3),
        UNIQUE (org_id, id),
        FOREIGN KEY (org_id, location_id) REFERENCES locations (org_id, id),
        FOREIGN KEY (org_id, started_by) REFERENCES users (org_id, id)
      );
      CREATE UNIQUE INDEX sessions_open_location_key ON sessions (location_id) WHERE status = 'open';
      ${buildRowSecuritySql('sessions', { select: ANY_ROLE, insert: ANY_ROLE, update: ANY_ROLE })}

      CREATE TABLE containers (
        id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
        org_id uuid NOT NULL,
        serial text COLLATE "C" NOT NULL CHECK (serial ~ '^ORG-[A-Z0-9]{8}$'),
        product_id uuid NOT NULL,
        location_id uuid NOT NULL,
        status text NOT NULL DEFAULT 'active' CHECK (status IN ('active', 'disposed')),
        lot text,
        expiry date,
        last_seen_session_id uuid,
        last_counted_at timestamptz(3),
        created_at timestamptz(3) NOT NULL DEFAULT now(),
        updated_at timestamptz(3) NOT NULL DEFAULT now(),
        CONSTRAINT containers_serial_key UNIQUE (org_id, serial),
        UNIQUE (org_id, id),
        FOREIGN KEY (org_id, product_id) REFERENCES products (org_id, id),
        FOREIGN KEY (org_id, location_id) REFERENCES locations (org_id, id),
        FOREIGN KEY (org_id, last_seen_session_id) REFERENCES sessions (org_id, id)
      );
      CREATE INDEX ON containers (location_id) WHERE status = 'active';
      CREATE INDEX ON containers (product_id);
      ${buildRowSecuritySql('containers', { select: ANY_ROLE, insert: ANY_ROLE, update: ANY_ROLE })}

      CREATE TABLE session_items (
        org_id uuid NOT NULL,
        session_id uuid NOT NULL,
        container_id uuid NOT NULL,
        category text NOT NULL CHECK (category IN ('found', 'moved_in', 'new')),
        scanned_at timestamptz(3) NOT NULL,
        scanned_by text NOT NULL,
        PRIMARY KEY (session_id, container_id),
        FOREIGN KEY (org_id, session_id) REFERENCES sessions (org_id, id),
        FOREIGN KEY (org_id, container_id) REFERENCES containers (org_id, id),
        FOREIGN KEY (org_id, scanned_by) REFERENCES users (org_id, id)
      );
      ${buildRowSecuritySql('session_items', { select: ANY_ROLE, insert: ANY_ROLE })}
    `);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query('DROP TABLE session_items, containers, sessions');
  }
}
