import { describe, expect, it } from 'vitest';
import { setUpTestServer } from '../../../../../server/test/test-server';
import { listImplementations } from '../test/contractFixture';

const server = setUpTestServer();

describe.each(listImplementations(server))('%s', (_name, createFixture) => {
  it('refuses to delete a location that is in use', async () => {
    const { admin, room } = await createFixture();

    expect(await admin.sendRequest(`DELETE /locations/${room.id}`)).toMatchObject({
      status: 409,
      body: { code: 'location_in_use' },
    });
  });

  it('lists locations by the value of their numbers', async () => {
    const { admin, room } = await createFixture();
    await admin.createLocation('shelf', 'Shelf 10', room.id);
    await admin.createLocation('shelf', 'Shelf 2', room.id);

    const reply = await admin.sendRequest('GET /locations', undefined, { parentId: room.id });

    expect(reply.body.items).toMatchObject([{ name: 'Shelf 2' }, { name: 'Shelf 10' }]);
  });
});
