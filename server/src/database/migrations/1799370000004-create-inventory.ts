import type { MigrationInterface, QueryRunner } from 'typeorm';
import { ANY_ROLE, buildRowSecuritySql, CURRENT_USER_ID } from './row-security';

/** The tables that roster entries are read from. */
const CHANGE_TRACKED_TABLES = ['containers', 'products', 'locations', 'users'];

const SESSIONS_SQL = `
  CREATE TABLE sessions (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    org_id uuid NOT NULL,
    location_id uuid NOT NULL,
    status text NOT NULL CHECK (status IN ('open', 'completed')),
    started_by text NOT NULL,
    started_at timestamptz(3) NOT NULL DEFAULT now(),
    completed_at timestamptz(3),
    reopened_at timestamptz(3),
    status_changed_at timestamptz(3) NOT NULL
      GENERATED ALWAYS AS (greatest(started_at, completed_at, reopened_at)) STORED,
    completed_tally jsonb,
    UNIQUE (org_id, id),
    FOREIGN KEY (org_id, location_id) REFERENCES locations (org_id, id),
    FOREIGN KEY (org_id, started_by) REFERENCES users (org_id, id)
  );
  CREATE UNIQUE INDEX sessions_open_location_key ON sessions (location_id) WHERE status = 'open';
  CREATE INDEX ON sessions (location_id);
  CREATE INDEX ON sessions (org_id, status_changed_at, id);
  CREATE INDEX ON sessions (org_id, status, status_changed_at, id);
  ${buildRowSecuritySql('sessions', { select: ANY_ROLE, insert: ANY_ROLE, update: ANY_ROLE })}

  CREATE TABLE session_events (
    id bigint GENERATED ALWAYS AS IDENTITY,
    org_id uuid NOT NULL,
    session_id uuid NOT NULL,
    type text NOT NULL CHECK (type IN ('started', 'completed', 'reopened')),
    occurred_at timestamptz(3) NOT NULL DEFAULT now(),
    user_id text NOT NULL,
    tally jsonb,
    PRIMARY KEY (session_id, id),
    FOREIGN KEY (org_id, session_id) REFERENCES sessions (org_id, id),
    FOREIGN KEY (org_id, user_id) REFERENCES users (org_id, id)
  );
  ${buildRowSecuritySql('session_events', {
    select: ANY_ROLE,
    insert: `user_id = ${CURRENT_USER_ID}`,
  })}`;

const CONTAINERS_SQL = `
  -- The free space left by fillfactor lets a recount update a row without touching any index.
  CREATE TABLE containers (
    id uuid NOT NULL DEFAULT gen_random_uuid(),
    org_id uuid NOT NULL,
    serial text COLLATE "C" NOT NULL CHECK (serial ~ '^ORG-[A-Z0-9]{8}$'),
    product_id uuid NOT NULL,
    location_id uuid NOT NULL,
    status text NOT NULL DEFAULT 'active' CHECK (status IN ('active', 'disposed')),
    lot text,
    expiry date,
    last_seen_session_id uuid,
    last_counted_at timestamptz(3),
    sighted_at timestamptz(3) NOT NULL DEFAULT now(),
    created_at timestamptz(3) NOT NULL DEFAULT now(),
    updated_at timestamptz(3) NOT NULL DEFAULT now(),
    -- Clients choose the id, so it is unique only within an organization.
    PRIMARY KEY (id, org_id),
    CONSTRAINT containers_serial_key UNIQUE (serial, org_id),
    FOREIGN KEY (org_id, product_id) REFERENCES products (org_id, id),
    FOREIGN KEY (org_id, location_id) REFERENCES locations (org_id, id),
    FOREIGN KEY (org_id, last_seen_session_id) REFERENCES sessions (org_id, id)
  ) WITH (fillfactor = 90);
  CREATE INDEX ON containers (location_id) INCLUDE (org_id, product_id);
  CREATE INDEX ON containers (product_id, serial) INCLUDE (org_id, id, location_id, status);
  CREATE INDEX ON containers (org_id, product_id) WHERE status = 'disposed';
  ${buildRowSecuritySql('containers', {
    select: ANY_ROLE,
    insert: ANY_ROLE,
    update: ANY_ROLE,
    delete: ANY_ROLE,
  })}

  -- Scans answered with already_counted. One replaces the counting scan if that is undone.
  CREATE TABLE repeat_scans (
    id uuid NOT NULL,
    org_id uuid NOT NULL,
    session_id uuid NOT NULL,
    container_id uuid NOT NULL,
    scanned_at timestamptz(3) NOT NULL,
    scanned_by text NOT NULL,
    PRIMARY KEY (container_id, session_id, id),
    FOREIGN KEY (org_id, session_id) REFERENCES sessions (org_id, id),
    FOREIGN KEY (org_id, container_id) REFERENCES containers (org_id, id),
    FOREIGN KEY (org_id, scanned_by) REFERENCES users (org_id, id)
  );
  ${buildRowSecuritySql('repeat_scans', {
    select: ANY_ROLE,
    insert: `scanned_by = ${CURRENT_USER_ID}`,
    delete: ANY_ROLE,
  })}

  -- A count may be written under another user's id only if that user has a repeat scan.
  CREATE FUNCTION has_repeat_scan(container_id uuid, session_id uuid, user_id text) RETURNS boolean
  LANGUAGE sql STABLE
  RETURN EXISTS (
    SELECT FROM repeat_scans scan
    WHERE scan.container_id = $1 AND scan.session_id = $2 AND scan.scanned_by = $3);

  -- An append-only log. It outlives a container whose creation was undone, and has no foreign
  -- keys, whose per-row checks would dominate a large sync.
  CREATE TABLE container_events (
    id bigint GENERATED ALWAYS AS IDENTITY,
    org_id uuid NOT NULL,
    container_id uuid NOT NULL,
    type text NOT NULL
      CHECK (type IN ('created', 'counted', 'moved', 'disposed', 'restored', 'scan_undone')),
    occurred_at timestamptz(3) NOT NULL,
    user_id text NOT NULL,
    session_id uuid,
    previous_location_id uuid NOT NULL,
    location_id uuid NOT NULL,
    created_xid xid8 NOT NULL DEFAULT pg_current_xact_id(),
    PRIMARY KEY (container_id, id)
  );
  CREATE INDEX ON container_events (previous_location_id, created_xid);
  CREATE INDEX ON container_events (session_id, created_xid) WHERE type = 'scan_undone';
  ${buildRowSecuritySql('container_events', {
    select: ANY_ROLE,
    insert: `user_id = ${CURRENT_USER_ID}
      OR (type = 'counted' AND has_repeat_scan(container_id, session_id, user_id))`,
  })}`;

const COUNTS_SQL = `
  CREATE TABLE session_items (
    org_id uuid NOT NULL,
    session_id uuid NOT NULL,
    container_id uuid NOT NULL,
    category text NOT NULL CHECK (category IN ('found', 'moved_in', 'new')),
    scanned_at timestamptz(3) NOT NULL,
    scanned_by text NOT NULL,
    scan_id uuid,
    previous_location_id uuid,
    previous_sighted_at timestamptz(3),
    PRIMARY KEY (container_id, session_id),
    FOREIGN KEY (org_id, session_id) REFERENCES sessions (org_id, id),
    FOREIGN KEY (org_id, container_id) REFERENCES containers (org_id, id),
    FOREIGN KEY (org_id, scanned_by) REFERENCES users (org_id, id)
  );
  CREATE INDEX ON session_items (session_id, container_id);
  ${buildRowSecuritySql('session_items', {
    select: ANY_ROLE,
    insert: `scanned_by = ${CURRENT_USER_ID}
      OR has_repeat_scan(container_id, session_id, scanned_by)`,
    delete: ANY_ROLE,
  })}

  -- The not-seen list of a completed session: a copy, which later changes do not alter.
  CREATE TABLE session_not_seen (
    org_id uuid NOT NULL,
    session_id uuid NOT NULL,
    container_id uuid NOT NULL,
    serial text COLLATE "C" NOT NULL,
    product_id uuid NOT NULL,
    location_id uuid NOT NULL,
    PRIMARY KEY (session_id, container_id),
    FOREIGN KEY (org_id, session_id) REFERENCES sessions (org_id, id)
  );
  ${buildRowSecuritySql('session_not_seen', { select: ANY_ROLE, insert: ANY_ROLE, delete: ANY_ROLE })}

  -- Idempotency keys. They outlive an undo, so container_id may name a removed container.
  CREATE TABLE applied_scans (
    id uuid NOT NULL,
    org_id uuid NOT NULL,
    outcome text NOT NULL CHECK (outcome IN ('counted', 'already_counted')),
    container_id uuid NOT NULL,
    PRIMARY KEY (id, org_id)
  );
  ${buildRowSecuritySql('applied_scans', { select: ANY_ROLE, insert: ANY_ROLE })}`;

const CHANGE_TRACKING_SQL = `
  CREATE FUNCTION set_changed_xid() RETURNS trigger LANGUAGE plpgsql AS $$
  BEGIN
    NEW.changed_xid := pg_current_xact_id();
    RETURN NEW;
  END $$;

  -- The second condition ignores transaction ids that a dump brought from another cluster.
  CREATE FUNCTION is_committed_after(xid xid8, snapshot pg_snapshot) RETURNS boolean
  LANGUAGE sql STABLE
  RETURN NOT pg_visible_in_snapshot(xid, snapshot)
    AND pg_visible_in_snapshot(xid, pg_current_snapshot());

  ${CHANGE_TRACKED_TABLES.map(
    (table) => `
      ALTER TABLE ${table} ADD COLUMN changed_xid xid8 NOT NULL DEFAULT pg_current_xact_id();
      CREATE TRIGGER set_changed_xid BEFORE UPDATE ON ${table}
        FOR EACH ROW EXECUTE FUNCTION set_changed_xid();`,
  ).join('')}`;

export class CreateInventory1799370000004 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    for (const sql of [SESSIONS_SQL, CONTAINERS_SQL, COUNTS_SQL, CHANGE_TRACKING_SQL]) {
      await queryRunner.query(sql);
    }
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      DROP FUNCTION set_changed_xid, is_committed_after, has_repeat_scan CASCADE;
      ${CHANGE_TRACKED_TABLES.map((table) => `ALTER TABLE ${table} DROP changed_xid;`).join('')}
      DROP TABLE applied_scans, session_not_seen, session_items, container_events, repeat_scans,
        containers, session_events, sessions`);
  }
}
