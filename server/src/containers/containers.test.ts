import { randomUUID } from 'node:crypto';
import { ACETONE, InventoryClient } from '@reagentry/dev/testing/inventory-client';
import { containerEventSchema, containerSchema } from '@reagentry/domain';
import { beforeEach, describe, expect, it } from 'vitest';
import { setUpTestServer } from '../../test/test-server';

const server = setUpTestServer();
let org;
let client;
let session;

beforeEach(async () => {
  org = await server.createOrganization();
  client = new InventoryClient(org.member);
  session = await client.startSession(org.room);
});

function requestCreation(fields) {
  return org.member.request('POST', '/containers', { sessionId: session.id, ...fields });
}

describe('POST /containers', () => {
  it('creates a container at the location of the session, with a generated serial', async () => {
    const container = await client.createContainer(session, { lot: 'A17', expiry: '2030-06-15' });
    expect(containerSchema.parse(container)).toMatchObject({
      serial: expect.stringMatching(/^ORG-[2-9A-HJ-NP-Z]{8}$/),
      locationId: org.room.id,
      lastSeenSessionId: session.id,
      lot: 'A17',
      expiry: '2030-06-15',
      product: { name: 'Acetone', approval: 'pending' },
    });
  });

  it('refuses a used serial in any case, naming the product and location', async () => {
    const { id } = await client.createContainer(session, { serial: 'ORG-AB12CD34' });
    expect(await requestCreation({ serial: ' org-ab12cd34 ', product: ACETONE })).toMatchObject({
      status: 409,
      body: {
        message: 'Serial already assigned to Acetone in Room 101',
        containerId: id,
        product: 'Acetone',
        location: 'Room 101',
      },
    });
  });

  it('refuses the serial of a disposed container', async () => {
    const { serial } = await client.disposeContainer(await client.createContainer(session));
    expect((await requestCreation({ serial, product: ACETONE })).body.code).toBe(
      'duplicate_serial',
    );
  });

  it('creates no product for a refused serial', async () => {
    const { serial } = await client.createContainer(session);
    await requestCreation({ serial, product: { ...ACETONE, name: 'Ethanol' } });
    expect((await org.admin.get('/products')).items).toMatchObject([{ name: 'Acetone' }]);
  });

  it('returns the same container when the same id is sent again', async () => {
    const id = randomUUID();
    const container = await client.createContainer(session, { id });
    expect(await client.createContainer(session, { id })).toEqual({ ...container, id });
  });

  it("accepts the id and serial of another organization's container", async () => {
    const { id, serial } = await client.createContainer(session);
    const otherOrg = await server.createOrganization();
    const otherClient = new InventoryClient(otherOrg.member);
    await otherClient.createContainer(await otherClient.startSession(otherOrg.room), {
      id,
      serial,
    });
    expect((await client.getContainer({ id })).locationId).toBe(org.room.id);
  });

  it('refuses a rejected product with the reason', async () => {
    const { productId } = await client.createContainer(session);
    await org.admin.post(`/products/${productId}/reject`, { reason: 'Not permitted' });
    expect(await requestCreation({ productId })).toMatchObject({
      status: 409,
      body: { code: 'product_rejected', reason: 'Not permitted' },
    });
  });

  it('answers 404 for an unknown product', async () => {
    expect((await requestCreation({ productId: randomUUID() })).status).toBe(404);
  });

  it('refuses a completed session', async () => {
    await client.completeSession(session);
    expect((await requestCreation({ product: ACETONE })).body.code).toBe('session_completed');
  });
});

describe('POST /containers/:id/move', () => {
  let container;

  beforeEach(async () => {
    [container] = await client.seedContainers(org.otherRoom);
  });

  function requestMove(location) {
    const move = { sessionId: session.id, locationId: location.id };
    return org.member.request('POST', `/containers/${container.id}/move`, move);
  }

  it('counts a container moved into the location of the session', async () => {
    expect((await client.moveContainer(session, container, org.shelf)).locationId).toBe(
      org.shelf.id,
    );
    expect(await client.getTally(session)).toMatchObject({ movedIn: 1, notSeen: 0 });
  });

  it('does not count a container moved elsewhere', async () => {
    const [shelved] = await client.seedContainers(org.shelf);
    await client.moveContainer(session, shelved, org.otherRoom);
    expect(await client.getTally(session)).toMatchObject({ counted: 0, notSeen: 0 });
  });

  it('does not set lastCountedAt', async () => {
    const { lastCountedAt } = await client.getContainer(container);
    expect(await client.moveContainer(session, container, org.room)).toMatchObject({
      lastCountedAt,
    });
  });

  it('moves an already counted container back without counting it twice', async () => {
    await client.countContainer(session, container);
    await client.moveContainer(session, container, org.otherRoom);
    await client.moveContainer(session, container, org.room);
    expect((await client.getRoster(session)).entries).toMatchObject([{ isElsewhere: false }]);
  });

  it('refuses a completed session', async () => {
    await client.completeSession(session);
    expect(await requestMove(org.room)).toMatchObject({
      status: 409,
      body: { code: 'session_completed' },
    });
  });

  it('refuses a disposed container', async () => {
    await client.disposeContainer(container);
    expect((await requestMove(org.room)).body.code).toBe('container_disposed');
  });

  it('refuses a building', async () => {
    expect((await requestMove(org.building)).status).toBe(400);
  });

  it('refuses a deleted location', async () => {
    await org.admin.delete(`/locations/${org.shelf.id}`);
    expect((await requestMove(org.shelf)).status).toBe(404);
  });
});

describe('POST /containers/:id/restore', () => {
  let path;

  beforeEach(async () => {
    const [container] = await client.seedContainers(org.shelf);
    await client.disposeContainer(container);
    path = `/containers/${container.id}/restore`;
  });

  it('makes the container active where it was', async () => {
    expect(await org.member.post(path)).toMatchObject({
      status: 'active',
      locationId: org.shelf.id,
    });
  });

  it('asks for a location if that one was deleted', async () => {
    await org.admin.delete(`/locations/${org.shelf.id}`);
    expect(await org.member.request('POST', path)).toMatchObject({
      status: 409,
      body: { code: 'location_deleted' },
    });
  });

  it('uses the given location if that one was deleted', async () => {
    await org.admin.delete(`/locations/${org.shelf.id}`);
    const locationId = org.otherRoom.id;
    expect(await org.member.post(path, { locationId })).toMatchObject({
      status: 'active',
      locationId,
    });
  });
});

describe('GET /containers/:id/history', () => {
  it('lists every change, newest first', async () => {
    const [container] = await client.seedContainers(org.shelf);
    await client.countContainer(session, container);
    await client.undoScan(session, container);
    await client.moveContainer(session, container, org.otherRoom);
    await client.disposeContainer(container);
    await org.admin.post(`/containers/${container.id}/restore`);

    expect(containerEventSchema.array().parse(await client.getHistory(container))).toMatchObject([
      { type: 'restored', userName: 'Test Admin' },
      { type: 'disposed', userName: 'Test Counter' },
      { type: 'moved', fromLocation: { name: 'Shelf A' }, location: { name: 'Room 102' } },
      { type: 'scan_undone' },
      { type: 'counted', sessionId: session.id, fromLocation: null },
      { type: 'created', location: { name: 'Shelf A' } },
    ]);
  });

  it('records a repeated disposal once', async () => {
    const container = await client.disposeContainer(await client.createContainer(session));
    await client.disposeContainer(container);
    expect(await client.getHistory(container)).toMatchObject([
      { type: 'disposed' },
      { type: 'created' },
    ]);
  });
});

describe("another organization's container", () => {
  it.each([
    ['GET', ''],
    ['GET', '/history'],
    ['POST', '/dispose'],
    ['POST', '/restore'],
  ])('answers 404 to %s %s', async (method, path) => {
    const { id } = await client.createContainer(session);
    const { admin } = await server.createOrganization();
    expect((await admin.request(method, `/containers/${id}${path}`)).status).toBe(404);
  });
});
