import type { MigrationInterface, QueryRunner } from 'typeorm';
import { ANY_ROLE, buildRowSecuritySql, CURRENT_USER_ID, IS_ADMIN } from './row-security';

const CAN_WRITE_MATCH = `(accepted_by IS NULL OR accepted_by = ${CURRENT_USER_ID})
  AND (matched_by <> 'attached' OR ${IS_ADMIN})`;

export class CreateSds1799370000006 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      CREATE TABLE sds_documents (
        id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
        org_id uuid NOT NULL REFERENCES organizations,
        content_hash text COLLATE "C" NOT NULL,
        facts jsonb NOT NULL,
        content bytea NOT NULL,
        UNIQUE (org_id, content_hash),
        UNIQUE (org_id, id)
      );
      -- PDFs are already compressed.
      ALTER TABLE sds_documents ALTER content SET STORAGE EXTERNAL;
      ${buildRowSecuritySql('sds_documents', { select: ANY_ROLE, insert: ANY_ROLE, update: IS_ADMIN, delete: IS_ADMIN })}

      CREATE TABLE sds_library_entries (
        org_id uuid NOT NULL,
        document_id uuid PRIMARY KEY,
        filename text NOT NULL,
        search_text text NOT NULL,
        added_at timestamptz(3) NOT NULL DEFAULT now(),
        UNIQUE (org_id, document_id),
        FOREIGN KEY (org_id, document_id) REFERENCES sds_documents (org_id, id)
      );
      CREATE INDEX ON sds_library_entries (org_id, added_at, document_id);
      ${buildRowSecuritySql('sds_library_entries', { select: ANY_ROLE, insert: IS_ADMIN, delete: IS_ADMIN })}

      CREATE TABLE sds_library_keys (
        org_id uuid NOT NULL,
        key text COLLATE "C" NOT NULL,
        document_id uuid NOT NULL,
        PRIMARY KEY (org_id, key, document_id),
        FOREIGN KEY (org_id, document_id)
          REFERENCES sds_library_entries (org_id, document_id) ON DELETE CASCADE
      );
      CREATE INDEX ON sds_library_keys (document_id);
      ${buildRowSecuritySql('sds_library_keys', { select: ANY_ROLE, insert: IS_ADMIN })}

      CREATE TABLE sds_searches (
        org_id uuid NOT NULL REFERENCES organizations,
        manufacturer text COLLATE "C" NOT NULL,
        query text COLLATE "C" NOT NULL,
        links jsonb NOT NULL,
        expires_at timestamptz(3) NOT NULL,
        PRIMARY KEY (org_id, manufacturer, query)
      );
      ${buildRowSecuritySql('sds_searches', { select: ANY_ROLE, insert: ANY_ROLE, update: ANY_ROLE })}

      CREATE TABLE sds_downloads (
        org_id uuid NOT NULL REFERENCES organizations,
        url text COLLATE "C" NOT NULL,
        document_id uuid,
        expires_at timestamptz(3) NOT NULL,
        PRIMARY KEY (org_id, url),
        FOREIGN KEY (org_id, document_id) REFERENCES sds_documents (org_id, id)
      );
      CREATE INDEX ON sds_downloads (document_id);
      ${buildRowSecuritySql('sds_downloads', { select: ANY_ROLE, insert: ANY_ROLE, update: ANY_ROLE })}

      CREATE TABLE sds_matches (
        org_id uuid NOT NULL,
        product_id uuid PRIMARY KEY,
        document_id uuid NOT NULL,
        document_url text NOT NULL,
        source text NOT NULL,
        revision_date date,
        matched_by text NOT NULL
          CHECK (matched_by IN ('partNumber', 'name', 'unchecked', 'attached')),
        matched_value text,
        state text NOT NULL CHECK (state IN ('candidate', 'accepted')),
        accepted_by text,
        accepted_at timestamptz(3),
        CHECK ((state = 'accepted') = (accepted_by IS NOT NULL AND accepted_at IS NOT NULL)),
        FOREIGN KEY (org_id, product_id) REFERENCES products (org_id, id),
        FOREIGN KEY (org_id, document_id) REFERENCES sds_documents (org_id, id),
        FOREIGN KEY (org_id, accepted_by) REFERENCES users (org_id, id)
      );
      CREATE INDEX ON sds_matches (document_id);
      ${buildRowSecuritySql('sds_matches', { select: ANY_ROLE, insert: CAN_WRITE_MATCH, update: CAN_WRITE_MATCH, delete: ANY_ROLE })}

      CREATE TABLE sds_rejections (
        id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
        org_id uuid NOT NULL,
        product_id uuid NOT NULL,
        document_url text COLLATE "C" NOT NULL,
        content_hash text,
        text_fingerprint text,
        rejected_by text NOT NULL,
        rejected_at timestamptz(3) NOT NULL DEFAULT now(),
        FOREIGN KEY (org_id, product_id) REFERENCES products (org_id, id),
        FOREIGN KEY (org_id, rejected_by) REFERENCES users (org_id, id)
      );
      -- One URL can serve different documents over time, and each needs its own rejection.
      CREATE UNIQUE INDEX ON sds_rejections (product_id, document_url, coalesce(content_hash, ''));
      ${buildRowSecuritySql('sds_rejections', { select: ANY_ROLE, insert: ANY_ROLE })}

      -- Counts each product's containers with an index-only scan.
      CREATE INDEX containers_active_product_idx ON containers (org_id, product_id)
        WHERE status = 'active';
    `);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      DROP INDEX containers_active_product_idx;
      DROP TABLE sds_rejections, sds_matches, sds_downloads, sds_searches, sds_library_keys,
        sds_library_entries, sds_documents`);
  }
}
