import type { MigrationInterface, QueryRunner } from 'typeorm';

export class AddReaderVersion1799380000001 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      UPDATE sds_documents SET facts = facts || jsonb_build_object(
        'readerVersion', 1, 'otherNumbers', facts->'documentNumbers', 'uses', '[]'::jsonb,
        'mentions', '[]'::jsonb, 'appearance', '', 'keywords', '', 'isMixture', false);

      -- A 1.0.0 server that is still running must not add facts that nothing would upgrade.
      ALTER TABLE sds_documents ADD CONSTRAINT sds_documents_reader_version_check
        CHECK (facts ? 'readerVersion');

      -- Further fingerprints that later reader versions computed for the rejected text.
      ALTER TABLE sds_rejections ADD later_fingerprints text[] NOT NULL DEFAULT '{}';
    `);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      ALTER TABLE sds_documents DROP CONSTRAINT sds_documents_reader_version_check;
      UPDATE sds_documents SET facts = '{"documentNumbers": []}' || facts;
      ALTER TABLE sds_rejections DROP later_fingerprints;
    `);
  }
}
