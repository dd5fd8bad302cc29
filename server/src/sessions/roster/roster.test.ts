import { buildScan, InventoryClient } from '@reagentry/dev/testing/inventory-client';
import { LIMITS, rosterDeltaSchema } from '@reagentry/domain';
import fc from 'fast-check';
import { beforeEach, describe, expect, it } from 'vitest';
import { holdScanTransaction } from '../../../test/held-transaction';
import { setUpTestServer } from '../../../test/test-server';
import { ROSTER_PAGE_SIZE } from './roster.service';

const server = setUpTestServer();
let org;
let client;
let session;
let containers;
let cursor;

beforeEach(async () => {
  org = await server.createOrganization();
  client = new InventoryClient(org.admin);
  containers = await client.seedContainers(org.shelf, 2);
  session = await client.startSession(org.room);
  ({ cursor } = await client.getRoster(session));
});

/** A client's copy of a roster, kept current only by deltas. */
class RosterReplica {
  readonly entries = new Map();
  private cursor = '';

  constructor(readonly session) {}

  async applyNextDelta() {
    const delta = await client.getRoster(this.session, this.cursor);
    if (delta.isReset) this.entries.clear();
    for (const id of delta.removedContainerIds) this.entries.delete(id);
    for (const entry of delta.entries) this.entries.set(entry.containerId, entry);
    this.cursor = delta.cursor;
    return delta;
  }
}

describe('GET /sessions/:id/roster', () => {
  it('gives the whole roster without a cursor', async () => {
    expect(rosterDeltaSchema.parse(await client.getRoster(session))).toMatchObject({
      isReset: true,
      hasMore: false,
      entries: Array(2).fill({ category: 'not_seen', locationName: 'Shelf A' }),
    });
  });

  it('gives nothing if nothing changed', async () => {
    expect(await client.getRoster(session, cursor)).toMatchObject({
      isReset: false,
      entries: [],
      removedContainerIds: [],
    });
  });

  it("gives only another counter's scan", async () => {
    const { entry } = await new InventoryClient(org.member).countContainer(session, containers[0]);
    expect(await client.getRoster(session, cursor)).toMatchObject({
      entries: [entry],
      removedContainerIds: [],
    });
  });

  it('removes a container that was counted elsewhere', async () => {
    await client.countContainer(await client.startSession(org.otherRoom), containers[0]);
    expect((await client.getRoster(session, cursor)).removedContainerIds).toEqual([
      containers[0].id,
    ]);
  });

  it('gives a scan that was written before the cursor and committed after it', async () => {
    const [slow, fast] = containers;
    const transaction = await holdScanTransaction(server, org.member, session, [
      buildScan(slow.serial),
    ]);
    await client.countContainer(session, fast);
    const earlierDelta = await client.getRoster(session, cursor);

    await transaction.commit();

    expect(earlierDelta.entries).toMatchObject([{ containerId: fast.id }]);
    expect((await client.getRoster(session, earlierDelta.cursor)).entries).toMatchObject([
      { containerId: slow.id },
    ]);
  });

  it('updates the entries of a rejected product', async () => {
    const { productId } = await client.getContainer(containers[0]);
    await org.admin.post(`/products/${productId}/reject`, { reason: 'Not permitted' });
    expect((await client.getRoster(session, cursor)).entries).toMatchObject(
      Array(2).fill({ approval: 'rejected' }),
    );
  });

  it('updates the entries of a renamed location', async () => {
    await org.admin.patch(`/locations/${org.shelf.id}`, { name: 'Shelf B' });
    expect((await client.getRoster(session, cursor)).entries).toMatchObject(
      Array(2).fill({ locationName: 'Shelf B' }),
    );
  });

  it('updates the entries of a deleted user', async () => {
    await new InventoryClient(org.member).countContainer(session, containers[0]);
    ({ cursor } = await client.getRoster(session));
    await org.admin.delete(`/users/${org.member.user.id}`);
    expect((await client.getRoster(session, cursor)).entries).toMatchObject([
      { scannedByName: 'Removed user' },
    ]);
  });

  it('misses no change made between the pages of a large roster', async () => {
    for (let count = 0; count < ROSTER_PAGE_SIZE; count += LIMITS.scansPerSync) {
      await client.seedContainers(org.shelf, LIMITS.scansPerSync);
    }
    const replica = new RosterReplica(session);
    const firstPage = await replica.applyNextDelta();
    const { entry } = await client.countContainer(session, firstPage.entries[0]);
    const lastPage = await replica.applyNextDelta();
    await replica.applyNextDelta();

    expect([firstPage.hasMore, lastPage.hasMore]).toEqual([true, false]);
    expect(replica.entries.size).toBe(ROSTER_PAGE_SIZE + containers.length);
    expect(replica.entries.get(entry.containerId)).toEqual(entry);
  });

  it('keeps replicas equal to the whole roster and its tally through random operations', async () => {
    const sessions = [
      session,
      await client.startSession(org.shelf),
      await client.startSession(org.otherRoom),
    ];
    const replicas = sessions.map((target) => new RosterReplica(target));
    const operations = [
      (target, container) => client.countContainer(target, container),
      (target, { serial }) => client.syncScans(target, [buildScan(serial, { minutesAgo: 5 })]),
      (target, { serial }) => client.syncScans(target, [buildScan(serial, { restore: true })]),
      (target, container) => client.undoScan(target, container),
      (target, container) => client.moveContainer(target, container, org.shelf),
      (_target, container) => client.disposeContainer(container),
      async (target) => containers.unshift(await client.createContainer(target)),
      (target) => client.completeSession(target),
      () => Promise.all(sessions.map((target) => client.reopenSession(target))),
    ];
    const step = fc.tuple(fc.constantFrom(...operations), fc.constantFrom(...sessions), fc.nat(1));

    for (const [runOperation, target, index] of fc.sample(step, { seed: 1, numRuns: 120 })) {
      await runOperation(target, containers[index]).catch((error) =>
        expect(error.message).toMatch(/answered (404|409)/),
      );
      for (const replica of replicas) {
        const { tally } = (await replica.applyNextDelta()).session;
        const { entries } = await client.getRoster(replica.session);
        expect(replica.entries).toEqual(
          new Map(entries.map((entry) => [entry.containerId, entry])),
        );
        expect(tally.counted + tally.notSeen).toBe(entries.length);
      }
    }
  });
});
