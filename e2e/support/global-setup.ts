import { createTemporaryDatabase } from '../../dev/server/local-database';
import { startAppServer } from '../../dev/testing/app-server';

/** Starts one server for the whole run. Each test then has an organization of its own. */
export default async function startServer() {
  const database = await createTemporaryDatabase();
  const server = await startAppServer(database.url).catch(async (error) => {
    await database.drop();
    throw error;
  });
  process.env.E2E_SERVER_URL = server.url;
  process.env.E2E_DATABASE_URL = database.url;

  return async () => {
    await server.stop();
    await database.drop();
  };
}
