import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { emailSchema } from '@reagentry/domain';
import { databaseSettingsSchema, readSettings, SetupError } from '../config/settings';
import { Database } from '../database/database';
import { UserEntity } from '../database/entities';
import type { Actor } from '../database/scope';
import { DocumentStore } from '../sds/document-store';
import { importFiles, type ImportOutcome, listPdfPaths } from '../sds/library/import-directory';
import { LibraryService } from '../sds/library/library.service';
import { SheetReader } from '../sds/reader';
import { runCommand } from './run-command';

const USAGE = 'Usage: npm run sds:import -- --admin-email EMAIL DIRECTORY';

function readArguments(): { adminEmail: string; directory: string } {
  const { values, positionals } = parseArgs({
    options: { 'admin-email': { type: 'string' } },
    allowPositionals: true,
  });
  const adminEmail = emailSchema.safeParse(values['admin-email']).data;
  const [directory] = positionals;
  if (!adminEmail || !directory || positionals.length > 1) throw new SetupError(USAGE);
  // npm runs scripts from the repository's root, and passes the caller's directory in INIT_CWD.
  return { adminEmail, directory: resolve(process.env.INIT_CWD ?? '', directory) };
}

async function findAdmin(database: Database, email: string): Promise<Actor> {
  const user = await database.runTransaction({ loginEmail: email }, (manager) =>
    manager.findOneBy(UserEntity, { email, role: 'admin' }),
  );
  if (!user) throw new SetupError(`No admin has the email address ${email}.`);
  return { userId: user.id, orgId: user.orgId, role: user.role };
}

function describeOutcome(outcome: ImportOutcome): { status: string; detail: string } {
  if ('failure' in outcome) return { status: 'failed', detail: outcome.failure };
  const { isDuplicate, isSds, productName, manufacturer, revisionDate } = outcome.result;
  const detail = [productName, manufacturer, revisionDate].filter(Boolean).join(', ');
  if (isDuplicate) return { status: 'already in the library', detail };
  if (isSds === null) return { status: 'without readable text', detail: 'attach it by hand' };
  if (!isSds) return { status: 'not an SDS', detail: 'it will not be offered' };
  return { status: 'added', detail };
}

await runCommand(async () => {
  const { adminEmail, directory } = readArguments();
  const settings = readSettings(databaseSettingsSchema);
  const paths = await listPdfPaths(directory);
  if (paths.length === 0) throw new SetupError(`${directory} holds no PDF files.`);

  const database = await Database.open(settings.DATABASE_URL);
  const actor = await findAdmin(database, adminEmail);
  const reader = new SheetReader();
  const library = new LibraryService(database, new DocumentStore(database, reader));

  const countsByStatus = new Map<string, number>();
  let doneCount = 0;
  try {
    await importFiles(library, actor, { directory, paths }, (path, outcome) => {
      const { status, detail } = describeOutcome(outcome);
      countsByStatus.set(status, (countsByStatus.get(status) ?? 0) + 1);
      doneCount += 1;
      console.log(`[${doneCount}/${paths.length}] ${path}: ${status}${detail && ` (${detail})`}`);
    });
  } finally {
    reader.onModuleDestroy();
    await database.close();
  }
  console.log([...countsByStatus].map(([status, count]) => `${count} ${status}`).join(', '));
  if (countsByStatus.has('failed')) process.exitCode = 1;
});
