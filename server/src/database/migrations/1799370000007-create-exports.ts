import type { MigrationInterface, QueryRunner } from 'typeorm';
import { ANY_ROLE, buildRowSecuritySql } from './row-security';

export class CreateExports1799370000007 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      CREATE TABLE export_jobs (
        id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
        org_id uuid NOT NULL REFERENCES organizations,
        scope_type text NOT NULL CHECK (scope_type IN ('site', 'building', 'room', 'session')),
        scope_id uuid NOT NULL,
        recipient text NOT NULL,
        status text NOT NULL CHECK (status IN ('queued', 'sent', 'failed')),
        error text,
        created_at timestamptz(3) NOT NULL DEFAULT now()
      );
      ${buildRowSecuritySql('export_jobs', { select: ANY_ROLE, insert: ANY_ROLE, update: ANY_ROLE })}
    `);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query('DROP TABLE export_jobs');
  }
}
