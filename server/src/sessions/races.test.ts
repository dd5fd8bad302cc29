import { ACETONE, buildScan, createSerial } from '@reagentry/dev/testing/inventory-client';
import { beforeEach, describe, expect, it } from 'vitest';
import { createCountingFixture } from '../../test/counting-fixture';
import {
  holdScanTransaction,
  holdTransaction,
  waitForBlockedQuery,
} from '../../test/held-transaction';
import { setUpTestServer } from '../../test/test-server';

const server = setUpTestServer();
let org, client, session, container;

beforeEach(async () => {
  ({ org, client, session, container } = await createCountingFixture(server));
});

function runConcurrently(callCount, operation) {
  return Promise.all(Array.from({ length: callCount }, (_, index) => operation(index)));
}

function countOccurrences(values, expectedValue) {
  return values.filter((value) => value === expectedValue).length;
}

describe('simultaneous calls', () => {
  it('create one container from twenty creates of one serial', async () => {
    const input = { sessionId: session.id, serial: createSerial(), product: ACETONE };
    const replies = await runConcurrently(20, () =>
      org.member.request('POST', '/containers', input),
    );
    expect(replies.map(({ status }) => status).sort()).toEqual([201, ...Array(19).fill(409)]);
  });

  it('create one session from twenty starts', async () => {
    const sessions = await runConcurrently(20, () => client.startSession(org.shelf));
    expect(new Set(sessions.map(({ id }) => id)).size).toBe(1);
  });

  it('leave one session open when starts race reopenings', async () => {
    await client.completeSession(session);
    const sessions = await runConcurrently(20, (index) =>
      index % 2 === 0 ? client.reopenSession(session) : client.startSession(org.room),
    );
    expect(new Set(sessions.map(({ id }) => id)).size).toBe(1);
  });

  it('count a container once from twenty scans', async () => {
    const results = await runConcurrently(20, () => client.countContainer(session, container));
    expect(results.map(({ outcome }) => outcome).sort()).toEqual([
      ...Array(19).fill('already_counted'),
      'counted',
    ]);
  });

  it('count existing containers in opposite orders without a deadlock', async () => {
    const serials = (await client.seedContainers(org.shelf, 200)).map(({ serial }) => serial);
    const sessions = [session, await client.startSession(org.otherRoom)];
    const results = await runConcurrently(8, (index) => {
      const scans = serials.map((serial) => buildScan(serial));
      return client.syncScans(sessions[index % 2], index % 2 === 0 ? scans : scans.reverse());
    });
    expect(
      countOccurrences(
        results.flat().map(({ outcome }) => outcome),
        'counted',
      ),
    ).toBe(400);
  });

  it('create containers and products in opposite orders without a deadlock', async () => {
    const serials = Array.from({ length: 200 }, createSerial);
    const results = await runConcurrently(8, (index) => {
      const scans = serials.map((serial) =>
        buildScan(serial, {
          product: { name: `Sample ${serial}`, manufacturer: `Maker ${index % 4}` },
        }),
      );
      return client.syncScans(session, index < 4 ? scans : scans.reverse());
    });
    expect(
      countOccurrences(
        results.flat().map(({ outcome }) => outcome),
        'counted',
      ),
    ).toBe(200);
  });
});

describe('while a batch is uncommitted', () => {
  it.each([
    ['counts', () => buildScan(container.serial)],
    ['creates', () => buildScan(createSerial(), { product: ACETONE })],
  ])(
    'a resend of a scan that %s a container waits, then answers the same',
    async (_case, createScan) => {
      const scans = [createScan()];
      const transaction = await holdScanTransaction(server, org.member, session, scans);

      const resend = client.syncScans(session, scans);
      await waitForBlockedQuery(server);
      const results = await transaction.commit();

      expect(await resend).toEqual(results);
      expect((await client.getTally(session)).counted).toBe(1);
    },
  );

  it('a scan in another room waits, then reports the move from where it was counted', async () => {
    const [moved] = await client.seedContainers(org.otherRoom);
    const otherSession = await client.startSession(org.otherRoom);
    const transaction = await holdScanTransaction(server, org.member, session, [
      buildScan(moved.serial),
    ]);

    const count = client.countContainer(otherSession, moved);
    await waitForBlockedQuery(server);
    await transaction.commit();

    expect((await count).entry).toMatchObject({
      category: 'moved_in',
      movedFromName: org.room.name,
    });
  });

  it('Complete waits for it and includes it in the tally', async () => {
    const transaction = await holdScanTransaction(server, org.member, session, [
      buildScan(container.serial),
    ]);

    const completion = client.completeSession(session);
    await waitForBlockedQuery(server);
    await transaction.commit();

    expect((await completion).tally.counted).toBe(1);
  });

  it('the shelf of a container that it restores cannot be deleted', async () => {
    const [shelved] = await client.seedContainers(org.shelf);
    await client.disposeContainer(shelved);
    const transaction = await holdScanTransaction(server, org.member, session, [
      buildScan(shelved.serial, { restore: true }),
    ]);

    const deletion = org.admin.request('DELETE', `/locations/${org.shelf.id}`);
    await waitForBlockedQuery(server);
    await transaction.commit();

    expect((await deletion).status).toBe(409);
  });
});

it('refuses a scan that waited for an uncommitted completion', async () => {
  const transaction = await holdTransaction(server, org.member, (manager) =>
    manager.query(
      `UPDATE sessions SET status = 'completed', completed_at = now(), completed_tally = '{}'
       WHERE id = $1`,
      [session.id],
    ),
  );

  const sync = client.syncScans(session, [buildScan(container.serial)]);
  await waitForBlockedQuery(server);
  await transaction.commit();

  expect(await sync).toMatchObject([{ outcome: 'session_completed' }]);
});

it('counts the resend of a scan whose write was canceled', async () => {
  const scans = [buildScan(container.serial)];
  const transaction = await holdTransaction(server, org.member, (manager) =>
    manager.query('LOCK container_events IN SHARE MODE'),
  );
  const failedSync = client.syncScans(session, scans).catch((error) => error);
  await waitForBlockedQuery(server);
  await server.query(`SELECT pg_cancel_backend(pid) FROM pg_stat_activity
    WHERE datname = current_database() AND cardinality(pg_blocking_pids(pid)) > 0`);
  expect(await failedSync).toBeInstanceOf(Error);
  await transaction.commit();

  await client.syncScans(session, scans);

  expect((await client.getTally(session)).counted).toBe(1);
});

it('lets nothing enter a session after Complete has answered', async () => {
  const containers = await client.seedContainers(org.shelf, 40);
  const syncs = containers.map(({ serial }) => client.syncScans(session, [buildScan(serial)]));
  await Promise.race(syncs);

  const { tally } = await client.completeSession(session);

  const outcomes = (await Promise.all(syncs)).flat().map(({ outcome }) => outcome);
  expect(countOccurrences(outcomes, 'counted')).toBe(tally.counted);
  expect(countOccurrences(outcomes, 'session_completed')).toBe(tally.notSeen);
});
