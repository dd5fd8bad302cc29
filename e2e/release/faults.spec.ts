import { ApiCaller } from '../../dev/testing/api-caller';
import { InventoryClient } from '../../dev/testing/inventory-client';
import { buildScanBatch, CountingLoad } from './support/counting-load';
import { expect, test } from './support/fixtures';

const RECIPIENT = 'recipient@faults.test';

test.use({ serverCount: 2 });

function connectMember(org, server) {
  return new ApiCaller(server.url, org.member.accessToken);
}

function requestExport(org) {
  return org.admin.post('/exports', {
    scopeType: 'site',
    scopeId: org.site.id,
    recipient: RECIPIENT,
  });
}

function inviteUser(org) {
  return org.admin.post('/users', { name: 'Invited Counter', email: RECIPIENT, role: 'member' });
}

async function expectHealthStatus(deployment, expectedStatus: number) {
  for (const { url } of deployment.servers) {
    await expect.poll(async () => (await fetch(`${url}/health`)).status).toBe(expectedStatus);
  }
}

/** Asserts that the database has one container, session item and event for each of `scans`. */
async function expectCountedOnce(deployment, scans) {
  const rows = await deployment.runQuery(`
    SELECT serial FROM containers
    JOIN session_items ON session_items.container_id = containers.id
    FULL JOIN container_events ON container_events.container_id = containers.id`);
  expect(rows.map((row) => row.serial).sort()).toEqual(scans.map((scan) => scan.serial).sort());
}

/** Requests an export of one container, and suspends the server that builds it mid-query. */
async function suspendExport(deployment, org) {
  const [{ serial }] = await new InventoryClient(org.member).seedContainers(org.shelf);
  const lock = await deployment.lockTable('products', 'ACCESS EXCLUSIVE');
  await requestExport(org);
  return { serial, lock, server: await deployment.waitForBlockedServer() };
}

async function expectExportedOnce(deployment, serial: string) {
  await deployment.waitForJobs();
  const files = deployment.inbox.messages.map(({ attachments }) => String(attachments[0].content));
  expect(files).toEqual([expect.stringContaining(serial)]);
  expect(await deployment.runQuery('SELECT status FROM export_jobs')).toEqual([{ status: 'sent' }]);
}

test.describe('when a server is killed', () => {
  test('a sync in progress is counted once by the other', async ({ deployment, org }) => {
    const [first, second] = deployment.servers.map(
      (server) => new InventoryClient(connectMember(org, server)),
    );
    const session = await first.startSession(org.shelf);
    const scans = buildScanBatch();
    const lock = await deployment.lockTable('applied_scans', 'SHARE');
    const interruptedSync = expect(first.syncScans(session, scans)).rejects.toThrow('fetch failed');

    await (await deployment.waitForBlockedServer()).stop('SIGKILL');
    await interruptedSync;
    await lock.release();
    await second.syncScans(session, scans);

    await expectCountedOnce(deployment, scans);
  });

  test('a sync that it committed is not counted again by the other', async ({
    deployment,
    org,
  }) => {
    const [first, second] = deployment.servers.map(
      (server) => new InventoryClient(connectMember(org, server)),
    );
    const session = await first.startSession(org.shelf);
    const scans = buildScanBatch();
    const results = await first.syncScans(session, scans);

    await deployment.servers[0].stop('SIGKILL');

    expect(await second.syncScans(session, scans)).toEqual(results);
    await expectCountedOnce(deployment, scans);
  });

  test('an export in progress is mailed once by the other', async ({ deployment, org }) => {
    const { serial, lock, server } = await suspendExport(deployment, org);

    await server.stop('SIGKILL');
    await lock.release();
    // Skips the wait for the dead worker's job to expire.
    await deployment.runQuery('UPDATE pgboss.job SET started_on = started_on - expire_in');

    await expectExportedOnce(deployment, serial);
  });
});

test.describe('when PostgreSQL restarts', () => {
  test.afterEach(({ deployment }) => expectHealthStatus(deployment, 200));

  for (const mode of ['fast', 'immediate'] as const) {
    test(`scans under load are counted once (${mode} shutdown)`, async ({ deployment, org }) => {
      const session = await new InventoryClient(org.member).startSession(org.shelf);
      const callers = deployment.servers.map((server) => connectMember(org, server));
      const load = new CountingLoad(callers, session.id);
      await load.waitForMoreScans(200);

      await deployment.cluster.stop(mode);
      await expect.poll(() => load.outcomes).toContain(503);
      await deployment.cluster.start();
      await load.waitForMoreScans(200);
      await load.stop();

      expect(load.outcomes).toEqual(new Set([200, 503]));
      await expectCountedOnce(deployment, load.acknowledgedScans);
    });
  }

  test('an export in progress is mailed once', async ({ deployment, org }) => {
    const { serial } = await suspendExport(deployment, org);

    await deployment.cluster.stop('immediate');
    await deployment.cluster.start();

    await expectExportedOnce(deployment, serial);
  });

  for (const [name, requestMail] of Object.entries({
    export: requestExport,
    invitation: inviteUser,
  })) {
    test(`an ${name} delivered during the outage is not mailed again`, async ({
      deployment,
      org,
    }) => {
      const outage = new Promise((resolve) => {
        deployment.inbox.beforeAcknowledge = () => deployment.cluster.stop('fast').then(resolve);
      });

      await requestMail(org);
      await outage;
      deployment.inbox.beforeAcknowledge = undefined;
      await expectHealthStatus(deployment, 503);
      await deployment.cluster.start();
      await deployment.waitForJobs();

      expect(deployment.inbox.messages).toHaveLength(1);
    });
  }
});

test('mail requested while SMTP is down is sent once when it returns', async ({
  deployment,
  org,
}) => {
  await deployment.inbox.stop();
  await requestExport(org);
  await inviteUser(org);
  const failedJobsSql = 'SELECT id FROM pgboss.job WHERE output IS NOT NULL';
  await expect.poll(() => deployment.runQuery(failedJobsSql)).toHaveLength(2);

  await deployment.inbox.start();
  await deployment.waitForJobs();

  expect(deployment.inbox.messages.map((message) => message.subject).sort()).toEqual([
    'Chemical inventory: Main Campus',
    'Your Reagentry account',
  ]);
  await expectHealthStatus(deployment, 200);
});
