import type { MigrationInterface, QueryRunner } from 'typeorm';

// To sort its matches, a search needs the product of every one and that product's name. With these
// indexes it reads the tables only for the rows that it returns.
export class CoverSearchSources1799390000001 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      ALTER TABLE containers DROP CONSTRAINT containers_serial_key,
        ADD CONSTRAINT containers_serial_key UNIQUE (serial, org_id) INCLUDE (product_id);
      CREATE INDEX ON products (id) INCLUDE (org_id, folded_name)`);
  }

  down(): Promise<void> {
    throw new Error('CoverSearchSources is irreversible: restore a backup instead');
  }
}
