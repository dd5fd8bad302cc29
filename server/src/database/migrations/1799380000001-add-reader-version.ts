import type { MigrationInterface, QueryRunner } from 'typeorm';

export class AddReaderVersion1799380000001 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      UPDATE sds_documents SET facts = facts || jsonb_build_object(
        'readerVersion', 1, 'otherNumbers', facts->'documentNumbers', 'uses', '[]'::jsonb,
        'mentions', '[]'::jsonb, 'appearance', '', 'keywords', '', 'isMixture', false);

      -- Further fingerprints that later reader versions computed for the rejected text.
      ALTER TABLE sds_rejections ADD later_fingerprints text[] NOT NULL DEFAULT '{}';
    `);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      UPDATE sds_documents SET facts = '{"documentNumbers": []}' || facts;
      ALTER TABLE sds_rejections DROP later_fingerprints;
    `);
  }
}
