import type { SignedInCaller } from '@reagentry/dev/testing/api-caller';
import { ACETONE, buildScan, InventoryClient } from '@reagentry/dev/testing/inventory-client';
import { createLocation } from '@reagentry/dev/testing/test-organization';
import { type ExportJob, LIMITS, type Page } from '@reagentry/domain';
import Papa from 'papaparse';
import { describe, expect, it } from 'vitest';
import { setUpTestServer } from '../../test/test-server';

const server = setUpTestServer();
const HEADER_LINE =
  'Serial,Product,Size,Manufacturer,PartNumber,Approval,Site,Building,Room,Shelf,Status,LastCounted';

async function setUpInventory() {
  const org = await server.createOrganization();
  return { ...org, counter: new InventoryClient(org.member) };
}

/** `scope` is a location, or a session, which has no level. */
function requestExport(caller: SignedInCaller, scope: { id: string; level?: string }, fields = {}) {
  const input = { scopeType: scope.level ?? 'session', scopeId: scope.id };
  const body = { ...input, recipient: caller.user.email, ...fields };
  return caller.request<ExportJob>('POST', '/exports', body);
}

async function receiveExport(caller: SignedInCaller, scope: { id: string }) {
  await requestExport(caller, scope);
  const { text, attachments } = await server.waitForMail(caller.user.email);
  const csv = attachments[0].content.toString();
  const { data } = Papa.parse<Record<string, string>>(csv, { header: true, skipEmptyLines: true });
  return { text, csv, rows: data };
}

describe("an export's file", () => {
  it('has a byte-order mark, the header and a note in the mail when there are no rows', async () => {
    const { member, room } = await setUpInventory();

    const { csv, text } = await receiveExport(member, room);

    expect(csv).toBe(`\ufeff${HEADER_LINE}\r\n`);
    expect(text).toContain('no containers');
  });

  it('describes a container in twelve columns, with its text unchanged', async () => {
    const { member, counter, room, shelf } = await setUpInventory();
    const product = {
      name: 'Éther, "sec"',
      size: '250 µL',
      manufacturer: 'A; B',
      partNumber: '00123',
    };
    const { serial, lastCountedAt } = await counter.createContainer(
      await counter.startSession(shelf),
      { product },
    );

    expect((await receiveExport(member, room)).rows).toEqual([
      {
        Serial: serial,
        Product: 'Éther, "sec"',
        Size: '250 µL',
        Manufacturer: 'A; B',
        PartNumber: '00123',
        Approval: 'pending',
        Site: 'Main Campus',
        Building: 'Chemistry',
        Room: 'Room 101',
        Shelf: 'Shelf A',
        Status: 'active',
        LastCounted: lastCountedAt,
      },
    ]);
  });

  it('marks as text every cell that a spreadsheet would run as a formula', async () => {
    const { admin, member, counter, room } = await setUpInventory();
    const shelf = await createLocation(admin, room, '-20 freezer');
    await counter.seedContainers(shelf, 1, { name: '=1+1', size: '+5 g', manufacturer: '@lab' });

    expect((await receiveExport(member, room)).rows).toMatchObject([
      { Product: "'=1+1", Size: "'+5 g", Manufacturer: "'@lab", Shelf: "'-20 freezer" },
    ]);
  });

  it('has a row for each bottle, ordered by location and product', async () => {
    const { member, counter, building, shelf, otherRoom } = await setUpInventory();
    await counter.seedContainers(otherRoom);
    await counter.seedContainers(shelf, 1, { ...ACETONE, name: 'Xylene' });
    await counter.seedContainers(shelf, 2, { ...ACETONE, name: 'phenol' });

    const { rows } = await receiveExport(member, building);

    expect(rows.map((row) => row.Product)).toEqual(['phenol', 'phenol', 'Xylene', 'Acetone']);
  });

  it('orders the locations of every level by the value of their numbers, without case', async () => {
    const { admin, member, counter, building } = await setUpInventory();
    for (const roomName of ['Lab 10', 'lab 9']) {
      const room = await createLocation(admin, building, roomName);
      await counter.seedContainers(await createLocation(admin, room, 'Shelf 10'));
      await counter.seedContainers(await createLocation(admin, room, 'Shelf 2'));
      await counter.seedContainers(room);
    }

    const { rows } = await receiveExport(member, building);

    expect(rows.map((row) => [row.Room, row.Shelf])).toEqual([
      ['lab 9', ''],
      ['lab 9', 'Shelf 2'],
      ['lab 9', 'Shelf 10'],
      ['Lab 10', ''],
      ['Lab 10', 'Shelf 2'],
      ['Lab 10', 'Shelf 10'],
    ]);
  });
});

describe("an export's scope", () => {
  it.each([
    ['room', 2],
    ['building', 3],
    ['site', 4],
  ])('includes the active containers at and under a %s', async (level, expectedRowCount) => {
    const org = await setUpInventory();
    const annex = await createLocation(org.admin, org.site, 'Annex');
    const annexRoom = await createLocation(org.admin, annex, 'Store');
    for (const location of [org.shelf, org.room, org.otherRoom, annexRoom]) {
      const [container] = await org.counter.seedContainers(location, 2);
      await org.counter.disposeContainer(container);
    }

    expect((await receiveExport(org.member, org[level])).rows).toHaveLength(expectedRowCount);
  });

  it("is a session's counted containers that are still active, where they are now", async () => {
    const { member, counter, shelf, otherRoom } = await setUpInventory();
    const [moved, disposed] = await counter.seedContainers(shelf, 3);
    const session = await counter.startSession(shelf);
    await counter.syncScans(session, [buildScan(moved.serial), buildScan(disposed.serial)]);
    await counter.disposeContainer(disposed);
    await counter.countContainer(await counter.startSession(otherRoom), moved);

    expect((await receiveExport(member, session)).rows).toMatchObject([
      { Serial: moved.serial, Room: 'Room 102', Shelf: '' },
    ]);
  });
});

describe('the row limit', () => {
  async function setUpRoomWith(containerCount: number) {
    const org = await setUpInventory();
    const [{ id }] = await org.counter.seedContainers(org.room);
    await server.query(
      `INSERT INTO containers (org_id, serial, product_id, location_id, sighted_at)
      SELECT org_id, 'ORG-' || lpad(n::text, 8, '0'), product_id, location_id, sighted_at
      FROM containers, generate_series(2, $2::int) n WHERE id = $1`,
      [id, containerCount],
    );
    return org;
  }

  it('lets exactly 50,000 rows pass', async () => {
    const { member, room } = await setUpRoomWith(LIMITS.exportRows);

    expect((await receiveExport(member, room)).rows).toHaveLength(50_000);
  });

  it('answers 422 for one row more', async () => {
    const { member, room } = await setUpRoomWith(LIMITS.exportRows + 1);

    expect(await requestExport(member, room)).toMatchObject({
      status: 422,
      body: { message: 'Narrow the scope' },
    });
  });
});

describe('export requests', () => {
  it.each([
    ['a malformed recipient', { recipient: 'safety@' }],
    ['several recipients', { recipient: 'a@lab.test, b@lab.test' }],
    ['a location of another level', { scopeType: 'site' }],
  ])('answer 400 for %s', async (_fault, fields) => {
    const { member, room } = await setUpInventory();

    expect((await requestExport(member, room, fields)).status).toBe(400);
  });

  it("answer 404 for another organization's room or session", async () => {
    const [{ admin }, other] = [await setUpInventory(), await setUpInventory()];
    const session = await other.counter.startSession(other.room);

    expect((await requestExport(admin, other.room)).status).toBe(404);
    expect((await requestExport(admin, session)).status).toBe(404);
  });

  it('are listed to their creator and to admins, newest first', async () => {
    const { admin, member, room, site } = await setUpInventory();
    await requestExport(member, room);
    await requestExport(admin, site);

    expect(await member.get('/exports')).toMatchObject({ items: [{ scopeId: room.id }] });
    expect(await admin.get('/exports')).toMatchObject({
      items: [{ scopeId: site.id }, { scopeId: room.id }],
    });
  });

  it('are listed in pages', async () => {
    const { member, room } = await setUpInventory();
    await server.query(
      `INSERT INTO export_jobs (org_id, created_by, status, scope_type, scope_id, scope_path, recipient)
      SELECT $1, $2, 'sent', 'room', $3, '{}', 'a@lab.test' FROM generate_series(1, 103)`,
      [room.orgId, member.user.id, room.id],
    );

    const { nextCursor } = await member.get<Page<ExportJob>>('/exports');
    const secondPage = await member.get<Page<ExportJob>>(`/exports?cursor=${nextCursor}`);

    expect(secondPage.items).toHaveLength(3);
  });

  it("lose a deleted user's address", async () => {
    const { admin, member, room } = await setUpInventory();
    const { body: job } = await requestExport(member, room);

    await admin.delete(`/users/${member.user.id}`);

    expect(await admin.get(`/exports/${job.id}`)).toMatchObject({ recipient: 'Removed user' });
  });
});
