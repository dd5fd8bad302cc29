import { createTemporaryDatabase } from '@reagentry/dev/server/local-database';
import { runCommand } from '../src/cli/run-command';

/** Ends the run with setup advice, before any test, if PostgreSQL is not usable. */
export default function checkDatabase() {
  return runCommand(async () => {
    const database = await createTemporaryDatabase();
    await database.drop();
  });
}
