import type pg from 'pg';
import { DataSource } from 'typeorm';
import { addSessionSetting } from './connection';
import { MIGRATIONS } from './migrations';

/** Runs pending migrations. Servers that start together take turns under an advisory lock. */
export async function migrateDatabase(config: pg.ClientConfig): Promise<void> {
  const dataSource = await new DataSource({
    type: 'postgres',
    installExtensions: false,
    migrations: MIGRATIONS,
    extra: addSessionSetting(config, 'app.maintenance', 'on'),
  }).initialize();
  try {
    const lockHolder = dataSource.createQueryRunner();
    await lockHolder.query(`SELECT pg_advisory_lock(hashtext('reagentry:migrations'))`);
    await dataSource.runMigrations({ transaction: 'all' });
  } finally {
    await dataSource.destroy();
  }
}
