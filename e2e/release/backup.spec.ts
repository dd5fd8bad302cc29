import { execFile } from 'node:child_process';
import { readFile } from 'node:fs/promises';
import { promisify } from 'node:util';
import { TEST_PASSWORD } from '../../dev/testing/accounts';
import { ApiCaller, signIn } from '../../dev/testing/api-caller';
import { InventoryClient } from '../../dev/testing/inventory-client';
import { populateDatabase, readAllTables } from '../../dev/testing/populated-database';
import { findSdsMatch } from '../../dev/testing/sds-api';
import { expect, test } from './support/fixtures';

const RESTORE_HEADING_BY_LOGIN = { owner: 'As the database owner', superuser: 'As a superuser' };

/** Runs the first shell block below `heading` in docs/backup.md. */
async function runDocumentedCommands(heading: string, databaseUrl: string) {
  const manual = await readFile(new URL('../../docs/backup.md', import.meta.url), 'utf8');
  const [, section] = manual.split(`# ${heading}\n`);
  const [, commands] = /```sh\n(.*?)```/s.exec(section);
  await promisify(execFile)('sh', ['-ec', commands], {
    cwd: test.info().outputPath(),
    env: { ...process.env, DATABASE_URL: databaseUrl },
  });
}

/** Reads a container with its history and its sheet through the API. */
async function readContainerRecord(caller) {
  const [container] = (await caller.get('/containers?q=acetone')).items;
  const history = await new InventoryClient(caller).getHistory(container);
  const match = await findSdsMatch(caller, container.productId);
  const sheet = await caller.get(`/sds-documents/${match.documentId}/file`);
  return { container, history, match, sheet };
}

for (const [databaseLogin, restoreHeading] of Object.entries(RESTORE_HEADING_BY_LOGIN)) {
  test.describe(`with the ${databaseLogin}'s address`, () => {
    test.use({ databaseLogin });

    test('the documented backup restores into another cluster', async ({
      org,
      deployment: original,
      secondDeployment: restored,
    }) => {
      await populateDatabase(org);
      await original.waitForJobs();

      await runDocumentedCommands('Back up', original.databaseUrl);
      await runDocumentedCommands(restoreHeading, restored.databaseUrl);

      await test.step('every table has the same rows', async () => {
        const expectedTables = await readAllTables(original.databaseUrl);
        expect(
          Object.keys(expectedTables).filter((name) => expectedTables[name].length === 0),
        ).toEqual([]);
        expect(await readAllTables(restored.databaseUrl)).toEqual(expectedTables);
      });

      const server = await restored.startServer();

      await test.step('the server returns the same history and sheet', async () => {
        const member = await signIn(server.url, {
          email: org.member.user.email,
          password: TEST_PASSWORD,
        });
        expect(await readContainerRecord(member)).toEqual(await readContainerRecord(org.member));
      });

      const otherOrg = await restored.createOrganization(server);

      await test.step('organizations are still isolated', async () => {
        const reply = await otherOrg.admin.request('GET', `/users/${org.member.user.id}`);
        expect(reply.status).toBe(404);
      });

      await test.step('the server writes to every table and sends mail', async () => {
        await populateDatabase(otherOrg);
        await restored.waitForJobs();
        expect(restored.inbox.messages).toHaveLength(original.inbox.messages.length);
      });
    });
  });
}

test("a restore into the same cluster resets a phone's roster", async ({ deployment, org }) => {
  const inventory = new InventoryClient(org.member);
  const session = await inventory.startSession(org.shelf);
  await runDocumentedCommands('Back up', deployment.databaseUrl);
  await inventory.createContainer(session);
  const { cursor } = await inventory.getRoster(session);

  const restoredUrl = await deployment.cluster.createDatabase('owner');
  await runDocumentedCommands(RESTORE_HEADING_BY_LOGIN.owner, restoredUrl);
  const server = await deployment.startServer({ DATABASE_URL: restoredUrl });

  const restoredInventory = new InventoryClient(new ApiCaller(server.url, org.member.accessToken));
  expect(await restoredInventory.getRoster(session, cursor)).toMatchObject({
    isReset: true,
    entries: [],
  });
});
