import type { MigrationInterface, QueryRunner } from 'typeorm';
import { buildRowSecuritySql, CURRENT_USER_ID, IS_ADMIN } from './row-security';

const MAIL_JOB_COLUMNS = `
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  org_id uuid NOT NULL,
  created_by text NOT NULL,
  status text NOT NULL CHECK (status IN ('queued', 'sent', 'failed')),
  error text,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  FOREIGN KEY (org_id, created_by) REFERENCES users (org_id, id)`;

const IS_CREATOR = `created_by = ${CURRENT_USER_ID}`;
const MAIL_JOB_POLICIES = {
  select: `${IS_CREATOR} OR ${IS_ADMIN}`,
  insert: IS_CREATOR,
  update: `${IS_CREATOR} OR ${IS_ADMIN}`,
};

export class CreateExports1799370000007 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      CREATE TABLE export_jobs (
        ${MAIL_JOB_COLUMNS},
        scope_type text NOT NULL CHECK (scope_type IN ('site', 'building', 'room', 'session')),
        scope_id uuid NOT NULL,
        scope_path text[] NOT NULL,
        recipient text NOT NULL
      );
      CREATE INDEX ON export_jobs (org_id, created_at, id);
      ${buildRowSecuritySql('export_jobs', MAIL_JOB_POLICIES)}

      CREATE TABLE label_jobs (
        ${MAIL_JOB_COLUMNS},
        template text NOT NULL,
        start_position integer NOT NULL,
        serials text[] NOT NULL
      );
      ${buildRowSecuritySql('label_jobs', MAIL_JOB_POLICIES)}

      -- Deleting a user erases their address from exports too, and cancels those not yet sent.
      CREATE FUNCTION erase_export_recipient() RETURNS trigger LANGUAGE plpgsql AS $$
      BEGIN
        UPDATE export_jobs SET status = 'failed', error = 'The recipient was removed.'
        WHERE org_id = OLD.org_id AND recipient = OLD.email AND status = 'queued';
        UPDATE export_jobs SET recipient = NEW.name, error = replace(error, OLD.email, NEW.name)
        WHERE org_id = OLD.org_id AND recipient = OLD.email;
        RETURN NULL;
      END $$;
      CREATE TRIGGER erase_export_recipient AFTER UPDATE OF email ON users
        FOR EACH ROW WHEN (NEW.email IS NULL) EXECUTE FUNCTION erase_export_recipient();
    `);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(
      'DROP FUNCTION erase_export_recipient CASCADE; DROP TABLE label_jobs, export_jobs',
    );
  }
}
