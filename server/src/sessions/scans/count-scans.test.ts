import { ACETONE, buildScan, createSerial } from '@reagentry/dev/testing/inventory-client';
import { LIMITS, scanResultSchema } from '@reagentry/domain';
import { beforeEach, describe, expect, it } from 'vitest';
import { createCountingFixture } from '../../../test/counting-fixture';
import { setUpTestServer } from '../../../test/test-server';

const server = setUpTestServer();
let org, client, session, container;

beforeEach(async () => {
  ({ org, client, session, container } = await createCountingFixture(server));
});

async function syncOutcomes(scans) {
  return (await client.syncScans(session, scans)).map((result) => result.outcome);
}

describe('a scan', () => {
  it('moves a container in from another room', async () => {
    expect(scanResultSchema.parse(await client.countContainer(session, container))).toMatchObject({
      outcome: 'counted',
      entry: { category: 'moved_in', movedFromName: 'Room 102', locationName: 'Room 101' },
    });
  });

  it('leaves a container on a shelf of the room', async () => {
    const [shelved] = await client.seedContainers(org.shelf);
    expect((await client.countContainer(session, shelved)).entry).toMatchObject({
      category: 'found',
      locationName: 'Shelf A',
      isElsewhere: false,
    });
  });

  it('changes nothing if already counted, and says that the container has left', async () => {
    await client.countContainer(session, container);
    const moved = await client.moveContainer(session, container, org.otherRoom);

    expect(await client.countContainer(session, container)).toMatchObject({
      outcome: 'already_counted',
      entry: { isElsewhere: true },
    });
    expect(await client.getContainer(container)).toEqual(moved);
  });

  it('does not count a disposed container', async () => {
    await client.disposeContainer(container);
    expect(await client.countContainer(session, container)).toMatchObject({
      outcome: 'disposed',
      product: 'Acetone',
    });
  });

  it('restores and counts a disposed container on request', async () => {
    await client.disposeContainer(container);
    expect(
      await client.syncScans(session, [buildScan(container.serial, { restore: true })]),
    ).toMatchObject([
      { outcome: 'counted', entry: { isDisposed: false, locationName: 'Room 101' } },
    ]);
  });

  it('records a restore after the disposal, even for a scan made before it', async () => {
    await client.disposeContainer(container);
    await client.syncScans(session, [
      buildScan(container.serial, { restore: true, minutesAgo: 10 }),
    ]);
    const eventTypes = (await client.getHistory(container)).map((event) => event.type);
    expect(eventTypes).toEqual(['restored', 'disposed', 'moved', 'created']);
  });

  it('restores a container from a deleted shelf into the room', async () => {
    const [shelved] = await client.seedContainers(org.shelf);
    await client.disposeContainer(shelved);
    await org.admin.delete(`/locations/${org.shelf.id}`);
    await client.syncScans(session, [buildScan(shelved.serial, { restore: true })]);
    expect((await client.getContainer(shelved)).locationId).toBe(org.room.id);
  });

  it('counts an existing container of a rejected product', async () => {
    const { productId } = await client.getContainer(container);
    await org.admin.post(`/products/${productId}/reject`, { reason: 'Not permitted' });
    expect((await client.countContainer(session, container)).outcome).toBe('counted');
  });
});

describe('a batch', () => {
  it('applies scans in the order sent, and a conflict blocks no other', async () => {
    const serial = createSerial();
    const scans = [
      buildScan(serial),
      buildScan(serial, { product: ACETONE }),
      buildScan(serial),
      buildScan(serial, { product: ACETONE }),
      buildScan(container.serial),
    ];
    expect(await syncOutcomes(scans)).toEqual([
      'unknown_serial',
      'counted',
      'already_counted',
      'duplicate_serial',
      'counted',
    ]);
  });

  it.each([
    { serial: 'not a serial' },
    { id: 'not an id' },
    { scannedAt: 'yesterday' },
    { product: { name: '' } },
    { product: { ...ACETONE, name: 'NUL \0' } },
    { product: ACETONE, lot: 'lone surrogate \ud83d' },
    { product: ACETONE, expiry: '0000-01-01' },
    { productId: '00000000-0000-4000-8000-000000000000' },
  ])('marks only the scan with %j as invalid', async (fields) => {
    const scans = [buildScan(createSerial(), fields), buildScan(container.serial)];
    expect(await syncOutcomes(scans)).toEqual(['invalid', 'counted']);
  });

  it('gives the reason for a rejected product', async () => {
    const { productId } = await client.getContainer(container);
    await org.admin.post(`/products/${productId}/reject`, { reason: 'Not permitted' });
    expect(
      await client.syncScans(session, [buildScan(createSerial(), { productId })]),
    ).toMatchObject([{ outcome: 'product_rejected', product: 'Acetone', reason: 'Not permitted' }]);
  });

  it('is refused above the limit', async () => {
    const scans = Array.from({ length: LIMITS.scansPerSync + 1 }, () =>
      buildScan(container.serial),
    );
    await expect(client.syncScans(session, scans)).rejects.toThrow('answered 413');
  });
});

describe('a resent scan', () => {
  it('answers the same and changes nothing', async () => {
    const scans = [
      buildScan(container.serial),
      buildScan(container.serial),
      buildScan(createSerial(), { product: ACETONE }),
    ];
    const results = await client.syncScans(session, scans);
    const history = await client.getHistory(container);

    expect(await client.syncScans(session, scans)).toEqual(results);
    expect(await client.getHistory(container)).toEqual(history);
  });

  it('answers the same within one batch', async () => {
    const scan = buildScan(createSerial(), { product: ACETONE });
    expect(await syncOutcomes([scan, scan])).toEqual(['counted', 'counted']);
  });

  it('is not counted again after an undo', async () => {
    const scan = buildScan(container.serial);
    await client.syncScans(session, [scan]);
    await client.undoScan(session, container);

    expect(await client.syncScans(session, [scan])).toEqual([
      { id: scan.id, outcome: 'counted', containerId: container.id },
    ]);
    expect((await client.getTally(session)).counted).toBe(0);
  });

  it('answers the same after Complete', async () => {
    const scans = [buildScan(container.serial)];
    await client.syncScans(session, scans);
    await client.completeSession(session);
    expect(await syncOutcomes(scans)).toEqual(['counted']);
  });

  it('is decided afresh after a conflict', async () => {
    const scans = [buildScan(container.serial)];
    await client.completeSession(session);
    expect(await syncOutcomes(scans)).toEqual(['session_completed']);

    await client.reopenSession(session);
    expect(await syncOutcomes(scans)).toEqual(['counted']);
  });
});

describe('a scan made in Room 101 before one in Room 102, and synced after it', () => {
  let otherSession;

  beforeEach(async () => {
    [container] = await client.seedContainers(org.shelf);
    otherSession = await client.startSession(org.otherRoom);
    await client.syncScans(otherSession, [buildScan(container.serial, { minutesAgo: 5 })]);
  });

  it('leaves the location and lastCountedAt as the later scan set them', async () => {
    const { lastCountedAt } = await client.getContainer(container);
    await client.syncScans(session, [buildScan(container.serial, { minutesAgo: 10 })]);
    expect(await client.getContainer(container)).toMatchObject({
      locationId: org.otherRoom.id,
      lastSeenSessionId: otherSession.id,
      lastCountedAt,
    });
  });

  it('counts in both sessions, as found where it then was', async () => {
    await client.syncScans(session, [buildScan(container.serial, { minutesAgo: 10 })]);
    expect(await client.getTally(session)).toMatchObject({ counted: 1, found: 1 });
    expect(await client.getTally(otherSession)).toMatchObject({ counted: 1, movedIn: 1 });
  });

  it("does not move the container even if the phone's clock is an hour fast", async () => {
    const sentAt = new Date(Date.now() + 3_600_000);
    await client.syncScans(session, [buildScan(container.serial, { minutesAgo: -50 })], sentAt);
    expect((await client.getContainer(container)).locationId).toBe(org.otherRoom.id);
  });
});

it('does not undo a later Move with an older scan', async () => {
  await client.moveContainer(await client.startSession(org.shelf), container, org.shelf);
  const otherSession = await client.startSession(org.otherRoom);
  await client.syncScans(otherSession, [buildScan(container.serial, { minutesAgo: 10 })]);
  expect((await client.getContainer(container)).locationId).toBe(org.shelf.id);
});
