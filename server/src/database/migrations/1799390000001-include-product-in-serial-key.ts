import type { MigrationInterface, QueryRunner } from 'typeorm';

// A search by the start of a serial needs the product of every match, and now finds it in the index.
export class IncludeProductInSerialKey1799390000001 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      ALTER TABLE containers DROP CONSTRAINT containers_serial_key,
        ADD CONSTRAINT containers_serial_key UNIQUE (serial, org_id) INCLUDE (product_id)`);
  }

  down(): Promise<void> {
    throw new Error('IncludeProductInSerialKey is irreversible: restore a backup instead');
  }
}
