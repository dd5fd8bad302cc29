import { createLocation } from '@reagentry/dev/testing/test-organization';
import { beforeEach, describe, expect, it } from 'vitest';
import { setUpTestServer } from '../../test/test-server';

const server = setUpTestServer();
let org;

beforeEach(async () => {
  org = await server.createOrganization();
});

async function listChildNames(parent) {
  const page = await org.member.get(`/locations?parentId=${parent.id}`);
  return page.items.map((location) => location.name);
}

describe('GET /locations', () => {
  it('sorts numbers in names by value', async () => {
    for (const name of ['Shelf 10', 'shelf 2', 'Shelf 1']) {
      await createLocation(org.admin, org.otherRoom, name);
    }
    expect(await listChildNames(org.otherRoom)).toEqual(['Shelf 1', 'shelf 2', 'Shelf 10']);
  });

  it('pages by 100 with no gap or repeat', async () => {
    const names = Array.from({ length: 103 }, (_, index) => `Shelf ${index}`);
    for (const name of names) await createLocation(org.admin, org.otherRoom, name);
    const path = `/locations?parentId=${org.otherRoom.id}`;

    const firstPage = await org.member.get(path);
    const secondPage = await org.member.get(`${path}&cursor=${firstPage.nextCursor}`);

    expect(firstPage.items).toHaveLength(100);
    expect([...firstPage.items, ...secondPage.items].map(({ name }) => name)).toEqual(names);
    expect(secondPage.nextCursor).toBeNull();
  });

  it("lists only the organization's own sites", async () => {
    await server.createOrganization();
    expect((await org.member.get('/locations?level=site')).items).toEqual([org.site]);
  });
});

describe('POST /locations', () => {
  it('refuses a sibling name that differs only in case and spacing', async () => {
    const input = { parentId: org.building.id, level: 'room', name: '  ROOM 101 ' };
    const reply = await org.admin.request('POST', '/locations', input);
    expect(reply).toMatchObject({ status: 409, body: { code: 'location_name_in_use' } });
  });

  it('refuses a second site of the same name', async () => {
    const input = { level: 'site', name: 'main campus' };
    expect((await org.admin.request('POST', '/locations', input)).status).toBe(409);
  });

  it('refuses a level that does not follow its parent', async () => {
    const input = { parentId: org.site.id, level: 'shelf', name: 'Shelf B' };
    expect((await org.admin.request('POST', '/locations', input)).status).toBe(400);
  });
});

describe('PATCH /locations/:id', () => {
  it('renames the location in the path of its descendants', async () => {
    await org.admin.patch(`/locations/${org.building.id}`, { name: 'Biology' });
    const { items } = await org.member.get(`/locations?parentId=${org.room.id}`);
    expect(items[0].path).toEqual(['Main Campus', 'Biology', 'Room 101', 'Shelf A']);
  });

  it('accepts an unchanged parentId and level', async () => {
    const update = { ...org.shelf, name: 'Shelf B' };
    expect((await org.admin.patch(`/locations/${org.shelf.id}`, update)).name).toBe('Shelf B');
  });

  it('refuses a changed parentId', async () => {
    const update = { ...org.shelf, parentId: org.otherRoom.id };
    const reply = await org.admin.request('PATCH', `/locations/${org.shelf.id}`, update);
    expect(reply.status).toBe(400);
  });
});

describe('DELETE /locations/:id', () => {
  it('refuses a location with children', async () => {
    const reply = await org.admin.request('DELETE', `/locations/${org.room.id}`);
    expect(reply).toMatchObject({ status: 409, body: { code: 'location_in_use' } });
  });

  it('removes the location from lists', async () => {
    await org.admin.delete(`/locations/${org.shelf.id}`);
    expect(await listChildNames(org.room)).toEqual([]);
  });

  it('frees the name', async () => {
    await org.admin.delete(`/locations/${org.shelf.id}`);
    expect((await createLocation(org.admin, org.room, 'Shelf A')).id).not.toBe(org.shelf.id);
  });
});
