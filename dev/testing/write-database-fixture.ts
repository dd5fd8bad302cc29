// Writes this release's database fixture. See "Stored formats" in docs/backup.md.
import { execFileSync } from 'node:child_process';
import { writeFile } from 'node:fs/promises';
import { setTimeout } from 'node:timers/promises';
import { createTemporaryDatabase } from '../server/local-database';
import { startHttpSources } from './http-sources';
import { countUnfinishedJobs, populateDatabase } from './populated-database';
import { runNpmScript, startProductionServer } from './production-server';
import { SmtpInbox } from './smtp-inbox';
import { createTestOrganization } from './test-organization';

const POLL_INTERVAL_MS = 200;

/** Returns a dump without COPY or psql's meta-commands, which any client can load. */
function dumpDatabase(databaseUrl: string): string {
  const args = ['--rows-per-insert=1000', '--no-owner', '--no-privileges', '--enable-row-security'];
  const sql = execFileSync('pg_dump', [...args, databaseUrl], {
    encoding: 'utf8',
    env: { ...process.env, PGOPTIONS: '-c app.maintenance=on' },
  });
  return sql.replace(/^(--.*|\\.*|\s*)\n/gm, '');
}

const [outputPath] = process.argv.slice(2);
if (!outputPath) throw new Error('Usage: write-database-fixture.ts OUTPUT_PATH');

await runNpmScript('build');
const database = await createTemporaryDatabase();
const inbox = await new SmtpInbox().start();
const sources = await startHttpSources();
const server = await startProductionServer({
  DATABASE_URL: database.url,
  SMTP_URL: inbox.url,
  ...sources.settings,
});
try {
  await populateDatabase(
    await createTestOrganization({ url: server.url, databaseUrl: database.url }),
  );
  while ((await countUnfinishedJobs(database.url)) > 0) await setTimeout(POLL_INTERVAL_MS);
  await writeFile(outputPath, dumpDatabase(database.url));
} finally {
  await server.stop();
  await Promise.all([inbox.stop(), sources.stop(), database.drop()]);
}
