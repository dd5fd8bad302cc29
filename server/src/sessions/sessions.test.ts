import { randomUUID } from 'node:crypto';
import { InventoryClient } from '@reagentry/dev/testing/inventory-client';
import { sessionItemSchema, sessionSchema } from '@reagentry/domain';
import { beforeEach, describe, expect, it } from 'vitest';
import { setUpTestServer } from '../../test/test-server';

const server = setUpTestServer();
let org;
let client;

beforeEach(async () => {
  org = await server.createOrganization();
  client = new InventoryClient(org.member);
});

async function listSessionIds(query) {
  const page = await org.member.get(`/sessions?${new URLSearchParams(query)}`);
  return page.items.map((session) => session.id);
}

describe('POST /sessions', () => {
  it('starts a session that expects the containers at and under the location', async () => {
    await client.seedContainers(org.room);
    await client.seedContainers(org.shelf);
    await client.seedContainers(org.otherRoom);
    expect(sessionSchema.parse(await client.startSession(org.room))).toMatchObject({
      status: 'open',
      startedByName: 'Test Counter',
      location: { name: 'Room 101' },
      tally: { counted: 0, notSeen: 2 },
    });
  });

  it('returns the session that is already open there', async () => {
    const session = await client.startSession(org.room);
    expect((await new InventoryClient(org.admin).startSession(org.room)).id).toBe(session.id);
  });

  it('refuses a building', async () => {
    const reply = await org.member.request('POST', '/sessions', { locationId: org.building.id });
    expect(reply.status).toBe(400);
  });
});

describe('the tally', () => {
  it('separates found, moved in, new and not seen', async () => {
    const [expectedContainer] = await client.seedContainers(org.room, 3);
    const [otherContainer] = await client.seedContainers(org.otherRoom);
    const session = await client.startSession(org.room);

    await client.countContainer(session, expectedContainer);
    await client.countContainer(session, otherContainer);
    await client.createContainer(session);

    expect(await client.getTally(session)).toEqual({
      counted: 3,
      found: 1,
      movedIn: 1,
      new: 1,
      notSeen: 2,
    });
  });

  it.each(['otherRoom', 'shelf'])(
    'stops expecting a container counted in %s',
    async (locationKey) => {
      const [container] = await client.seedContainers(org.shelf, 2);
      const session = await client.startSession(org.room);
      await client.countContainer(await client.startSession(org[locationKey]), container);
      expect(await client.getTally(session)).toMatchObject({ counted: 0, notSeen: 1 });
    },
  );

  it('does not expect a disposed container', async () => {
    const [container] = await client.seedContainers(org.room);
    await client.disposeContainer(container);
    expect((await client.startSession(org.room)).tally.notSeen).toBe(0);
  });
});

describe('POST /sessions/:id/complete', () => {
  it('refuses later scans', async () => {
    const [{ serial }] = await client.seedContainers(org.room);
    const session = await client.completeSession(await client.startSession(org.room));
    const reply = await org.member.request('POST', `/sessions/${session.id}/items`, { serial });
    expect(reply).toMatchObject({ status: 409, body: { code: 'session_completed' } });
  });

  it('leaves the containers that were not seen active', async () => {
    const [container] = await client.seedContainers(org.room);
    await client.completeSession(await client.startSession(org.room));
    expect((await client.getContainer(container)).status).toBe('active');
  });

  it('keeps the tally and the not-seen list when the inventory changes', async () => {
    const [moved, disposed] = await client.seedContainers(org.room, 2);
    const session = await client.completeSession(await client.startSession(org.room));
    const { entries } = await client.getRoster(session);

    await client.countContainer(await client.startSession(org.otherRoom), moved);
    await client.disposeContainer(disposed);
    await client.seedContainers(org.shelf);

    expect(entries).toHaveLength(2);
    expect(await client.getRoster(session)).toMatchObject({ entries, session });
  });

  it('changes nothing when repeated', async () => {
    const session = await client.completeSession(await client.startSession(org.room));
    expect(await client.completeSession(session)).toEqual(session);
  });
});

describe('POST /sessions/:id/reopen', () => {
  it('lets the count continue', async () => {
    const [container] = await client.seedContainers(org.room);
    const session = await client.completeSession(await client.startSession(org.room));
    await client.reopenSession(session);
    await client.countContainer(session, container);
    expect((await client.completeSession(session)).tally).toMatchObject({ counted: 1, notSeen: 0 });
  });

  it('returns the other session if one is open at the location', async () => {
    const completed = await client.completeSession(await client.startSession(org.room));
    const open = await client.startSession(org.room);
    expect((await client.reopenSession(completed)).id).toBe(open.id);
  });

  it('refuses a session whose location was deleted', async () => {
    const session = await client.completeSession(await client.startSession(org.shelf));
    await org.admin.delete(`/locations/${org.shelf.id}`);
    const reply = await org.member.request('POST', `/sessions/${session.id}/reopen`);
    expect(reply).toMatchObject({ status: 409, body: { code: 'location_deleted' } });
  });
});

describe('GET /sessions/:id/history', () => {
  it('keeps every completion and reopening with its user and tally', async () => {
    const session = await client.completeSession(await client.startSession(org.room));
    await new InventoryClient(org.admin).reopenSession(session);
    await client.createContainer(session);
    await client.completeSession(session);

    expect((await org.member.get(`/sessions/${session.id}/history`)).items).toMatchObject([
      { type: 'completed', userName: 'Test Counter', tally: { counted: 1 } },
      { type: 'reopened', userName: 'Test Admin', tally: null },
      { type: 'completed', userName: 'Test Counter', tally: { counted: 0 } },
      { type: 'started', userName: 'Test Counter', tally: null },
    ]);
  });
});

describe('GET /sessions/:id/items', () => {
  it('gives the container, product, counter and origin', async () => {
    const [container] = await client.seedContainers(org.otherRoom);
    const session = await client.startSession(org.room);
    await client.countContainer(session, container);
    const { items } = await org.member.get(`/sessions/${session.id}/items`);
    expect(sessionItemSchema.array().parse(items)).toMatchObject([
      {
        container,
        product: { name: 'Acetone' },
        scannedByName: 'Test Counter',
        movedFrom: { name: 'Room 102' },
      },
    ]);
  });

  it('pages by 100 with no gap or repeat', async () => {
    await client.seedContainers(org.room, 130);
    const [sessionId] = await listSessionIds({});
    const firstPage = await org.member.get(`/sessions/${sessionId}/items`);
    const secondPage = await org.member.get(
      `/sessions/${sessionId}/items?cursor=${firstPage.nextCursor}`,
    );
    const ids = [...firstPage.items, ...secondPage.items].map((item) => item.containerId);
    expect([ids.length, new Set(ids).size]).toEqual([130, 130]);
  });

  it('names a deleted user\'s scans "Removed user"', async () => {
    const session = await client.startSession(org.room);
    await client.createContainer(session);
    await org.admin.delete(`/users/${org.member.user.id}`);
    const { items } = await org.admin.get(`/sessions/${session.id}/items`);
    expect(items).toMatchObject([{ scannedByName: 'Removed user' }]);
  });
});

describe('GET /sessions', () => {
  let shelfSession;
  let otherRoomSession;

  beforeEach(async () => {
    shelfSession = await client.startSession(org.shelf);
    otherRoomSession = await client.startSession(org.otherRoom);
    await client.completeSession(shelfSession);
  });

  it('lists the most recently changed first', async () => {
    expect(await listSessionIds({})).toEqual([shelfSession.id, otherRoomSession.id]);
  });

  it('filters by status', async () => {
    expect(await listSessionIds({ status: 'open' })).toEqual([otherRoomSession.id]);
  });

  it('filters by a location and all under it', async () => {
    expect(await listSessionIds({ locationId: org.room.id })).toEqual([shelfSession.id]);
  });

  it('gives an overview with the number of open sessions', async () => {
    expect(await org.member.get('/sessions/overview')).toMatchObject({
      openCount: 1,
      recent: [{ id: otherRoomSession.id }, { id: shelfSession.id }],
    });
  });

  it('keeps an open session in the overview after many later ones are completed', async () => {
    for (let index = 0; index < 6; index++) {
      await client.completeSession(await client.startSession(org.shelf));
    }
    expect((await org.member.get('/sessions/overview')).recent[0].id).toBe(otherRoomSession.id);
  });
});

describe("another organization's session", () => {
  it.each([
    ['GET', ''],
    ['GET', '/items'],
    ['GET', '/roster'],
    ['GET', '/history'],
    ['POST', '/complete'],
    ['POST', '/reopen'],
    ['POST', '/items', { serial: 'ORG-AB12CD34' }],
    ['POST', '/sync', { sentAt: new Date(), scans: [{ id: randomUUID() }] }],
  ])('answers 404 to %s %s', async (method, path, body?) => {
    const session = await client.startSession(org.room);
    const { admin } = await server.createOrganization();
    expect((await admin.request(method, `/sessions/${session.id}${path}`, body)).status).toBe(404);
  });
});
