import { buildScan, InventoryClient } from '@reagentry/dev/testing/inventory-client';
import { beforeEach, describe, expect, it } from 'vitest';
import { createCountingFixture } from '../../../test/counting-fixture';
import { setUpTestServer } from '../../../test/test-server';

const server = setUpTestServer();
let org, client, session, container;

beforeEach(async () => {
  ({ org, client, session, container } = await createCountingFixture(server));
});

describe('DELETE /sessions/:id/items/:containerId', () => {
  it('puts the container back as it was', async () => {
    const original = await client.getContainer(container);
    await client.countContainer(session, container);
    await client.undoScan(session, container);
    expect(await client.getContainer(container)).toEqual({
      ...original,
      updatedAt: expect.any(String),
    });
  });

  it('returns a found container to the not-seen list', async () => {
    const [shelved] = await client.seedContainers(org.shelf);
    await client.countContainer(session, shelved);
    await client.undoScan(session, shelved);
    expect(await client.getTally(session)).toMatchObject({ counted: 0, notSeen: 1 });
  });

  it('leaves a container that has moved since', async () => {
    await client.countContainer(session, container);
    await client.moveContainer(session, container, org.shelf);
    await client.undoScan(session, container);
    expect((await client.getContainer(container)).locationId).toBe(org.shelf.id);
  });

  it('leaves a container whose previous location was deleted', async () => {
    await client.countContainer(session, container);
    await org.admin.delete(`/locations/${org.otherRoom.id}`);
    await client.undoScan(session, container);
    expect((await client.getContainer(container)).locationId).toBe(org.room.id);
  });

  it('disposes again of a container that the scan restored', async () => {
    await client.disposeContainer(container);
    await client.syncScans(session, [buildScan(container.serial, { restore: true })]);
    await client.undoScan(session, container);
    expect(await client.getContainer(container)).toMatchObject({
      status: 'disposed',
      locationId: org.otherRoom.id,
    });
  });

  it('removes a container that the scan created, and frees its serial', async () => {
    const created = await client.createContainer(session);
    await client.undoScan(session, created);
    expect((await client.createContainer(session, { serial: created.serial })).id).not.toBe(
      created.id,
    );
  });

  it('keeps a created container that another session has counted', async () => {
    const created = await client.createContainer(session);
    await client.countContainer(await client.startSession(org.otherRoom), created);
    await client.undoScan(session, created);
    expect((await client.getContainer(created)).locationId).toBe(org.otherRoom.id);
  });

  it('does not undo a later scan when resent with the scanId of an earlier one', async () => {
    const { id: scanId } = await client.countContainer(session, container);
    const path = `/sessions/${session.id}/items/${container.id}?scanId=${scanId}`;
    await org.member.delete(path);
    await client.countContainer(session, container);

    expect((await org.member.request('DELETE', path)).status).toBe(404);
    expect((await client.getTally(session)).counted).toBe(1);
  });

  it('refuses a completed session', async () => {
    await client.countContainer(session, container);
    await client.completeSession(session);
    await expect(client.undoScan(session, container)).rejects.toThrow('session_completed');
  });
});

describe('undo of a container that was scanned more than once', () => {
  let secondClient;

  beforeEach(() => {
    secondClient = new InventoryClient(org.admin);
  });

  async function countWithBothUsers() {
    await client.countContainer(session, container);
    return secondClient.countContainer(session, container);
  }

  it('keeps it counted under the second user', async () => {
    await countWithBothUsers();
    const { cursor } = await client.getRoster(session);

    await client.undoScan(session, container);

    expect((await client.getRoster(session, cursor)).entries).toMatchObject([
      { category: 'moved_in', isElsewhere: false, scannedByName: org.admin.user.name },
    ]);
  });

  it("adds the second user's count to its history", async () => {
    await countWithBothUsers();
    await client.undoScan(session, container);
    expect(await client.getHistory(container)).toContainEqual(
      expect.objectContaining({ type: 'counted', userName: org.admin.user.name }),
    );
  });

  it('puts it back once both users have undone their scans', async () => {
    const original = await client.getContainer(container);
    await countWithBothUsers();

    await client.undoScan(session, container);
    await secondClient.undoScan(session, container);

    expect(await client.getContainer(container)).toEqual({
      ...original,
      updatedAt: expect.any(String),
    });
  });

  it('does not count a second scan that was undone first', async () => {
    const { id: scanId } = await countWithBothUsers();
    await org.admin.delete(`/sessions/${session.id}/items/${container.id}?scanId=${scanId}`);
    await client.undoScan(session, container);
    expect((await client.getTally(session)).counted).toBe(0);
  });

  it("undoes the first user's own repeats too", async () => {
    await client.countContainer(session, container);
    await client.countContainer(session, container);
    await client.undoScan(session, container);
    expect((await client.getTally(session)).counted).toBe(0);
  });

  it('undoes both scans when the second user removes it', async () => {
    await countWithBothUsers();
    await secondClient.undoScan(session, container);
    expect((await client.getTally(session)).counted).toBe(0);
  });

  it('keeps a new container that the second user scanned', async () => {
    const created = await client.createContainer(session);
    await secondClient.countContainer(session, created);
    await client.undoScan(session, created);
    expect(await client.getTally(session)).toMatchObject({ counted: 1, new: 1 });
  });

  it('puts it back if the second scan is older than its previous sighting', async () => {
    await client.countContainer(session, container);
    await secondClient.syncScans(session, [buildScan(container.serial, { minutesAgo: 90 })]);
    await client.undoScan(session, container);
    expect((await client.getContainer(container)).locationId).toBe(org.otherRoom.id);
  });
});
