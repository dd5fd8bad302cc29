import type { MigrationInterface, QueryRunner } from 'typeorm';

// Indexed suffixes start at every second character of a serial. With the character before each one
// in the index, a match that starts there takes one index lookup instead of one per character. The
// one-byte type "char" fits in the padding of an index entry, so the index does not grow.
function buildIndexingSql(containerTable: string): string {
  return `
    INSERT INTO serial_suffixes (org_id, suffix, product_id, preceding_character)
    SELECT org_id, right(serial, suffix_length) AS suffix, product_id,
      left(right(serial, suffix_length + 1), 1)::"char" AS preceding_character
    FROM ${containerTable}, (VALUES (6), (4)) AS lengths (suffix_length)
    ORDER BY suffix, product_id, preceding_character
    ON CONFLICT DO NOTHING;`;
}

export class AddSuffixPrecedingCharacter1799380000006 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      LOCK TABLE containers IN SHARE ROW EXCLUSIVE MODE;
      TRUNCATE serial_suffixes;
      ALTER TABLE serial_suffixes ADD preceding_character "char" NOT NULL,
        DROP CONSTRAINT serial_suffixes_pkey,
        ADD PRIMARY KEY (org_id, suffix, product_id, preceding_character);
      ${buildIndexingSql('containers')}
      ANALYZE serial_suffixes;

      CREATE OR REPLACE FUNCTION index_serial_suffixes() RETURNS trigger LANGUAGE plpgsql AS $$
      BEGIN
        ${buildIndexingSql('inserted_containers')}
        RETURN NULL;
      END $$`);
  }

  down(): Promise<void> {
    throw new Error('AddSuffixPrecedingCharacter is irreversible: restore a backup instead');
  }
}
