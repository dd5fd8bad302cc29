import type { MigrationInterface, QueryRunner } from 'typeorm';
import { ANY_ROLE, buildRowSecuritySql, CURRENT_USER_ID, IS_ADMIN } from './row-security';

const IS_OWNER = `user_id = ${CURRENT_USER_ID}`;
const IS_OWNER_OR_ADMIN = `${IS_OWNER} OR ${IS_ADMIN}`;
const LOGIN_EMAIL = `(SELECT current_setting('app.login_email', true))`;

export class CreateAccounts1799370000001 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      ${buildRowSecuritySql('migrations', {})}

      CREATE TABLE organizations (
        id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
        name text NOT NULL,
        created_at timestamptz(3) NOT NULL DEFAULT now()
      );
      ${buildRowSecuritySql('organizations', { select: ANY_ROLE, insert: IS_ADMIN }, 'id')}

      CREATE TABLE users (
        id text PRIMARY KEY,
        org_id uuid NOT NULL REFERENCES organizations,
        name text NOT NULL,
        email text CONSTRAINT users_email_key UNIQUE,
        role text NOT NULL CHECK (role IN ('member', 'admin')),
        active boolean NOT NULL DEFAULT true CHECK (active = (email IS NOT NULL)),
        created_at timestamptz(3) NOT NULL DEFAULT now(),
        UNIQUE (org_id, id)
      );
      ${buildRowSecuritySql('users', { select: ANY_ROLE, insert: IS_ADMIN, update: IS_ADMIN })}
      CREATE POLICY by_login_email ON users FOR SELECT USING (email = ${LOGIN_EMAIL});

      CREATE TABLE credentials (
        user_id text PRIMARY KEY,
        org_id uuid NOT NULL,
        password_hash text NOT NULL,
        FOREIGN KEY (org_id, user_id) REFERENCES users (org_id, id)
      );
      ${buildRowSecuritySql('credentials', {
        select: IS_OWNER_OR_ADMIN,
        insert: IS_OWNER,
        update: IS_OWNER,
        delete: IS_ADMIN,
      })}

      CREATE TABLE auth_tokens (
        token_hash text PRIMARY KEY,
        org_id uuid NOT NULL,
        user_id text NOT NULL,
        purpose text NOT NULL CHECK (purpose IN ('access', 'invitation', 'password_reset')),
        expires_at timestamptz(3) NOT NULL,
        FOREIGN KEY (org_id, user_id) REFERENCES users (org_id, id)
      );
      CREATE INDEX ON auth_tokens (user_id);
      ${buildRowSecuritySql('auth_tokens', {
        select: IS_OWNER_OR_ADMIN,
        insert: IS_OWNER,
        delete: IS_OWNER_OR_ADMIN,
      })}
      CREATE POLICY by_token_hash ON auth_tokens FOR SELECT
        USING (token_hash = (SELECT current_setting('app.token_hash', true)));

      CREATE TABLE auth_attempts (
        email text NOT NULL,
        ip_address text NOT NULL,
        action text NOT NULL CHECK (action IN ('login', 'forgot')),
        attempt_count integer NOT NULL,
        expires_at timestamptz(3) NOT NULL,
        PRIMARY KEY (email, ip_address, action)
      );
      CREATE INDEX ON auth_attempts (expires_at);
      ${buildRowSecuritySql('auth_attempts', {})}
      CREATE POLICY by_login_email ON auth_attempts
        USING (email = ${LOGIN_EMAIL} OR (${LOGIN_EMAIL} <> '' AND expires_at < now()))
        WITH CHECK (email = ${LOGIN_EMAIL});

      CREATE FUNCTION find_actor(access_token_hash text)
      RETURNS TABLE (user_id text, org_id uuid, role text) LANGUAGE plpgsql AS $$
      DECLARE
        token auth_tokens;
      BEGIN
        PERFORM set_config('app.token_hash', access_token_hash, true);
        SELECT * INTO token FROM auth_tokens
        WHERE token_hash = access_token_hash AND purpose = 'access' AND expires_at > now();
        IF NOT FOUND THEN RETURN; END IF;
        PERFORM set_config('app.org_id', token.org_id::text, true);
        RETURN QUERY SELECT u.id, u.org_id, u.role FROM users u WHERE u.id = token.user_id AND u.active;
      END $$;
    `);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(
      'DROP FUNCTION find_actor; DROP TABLE auth_attempts, auth_tokens, credentials, users, organizations',
    );
  }
}
