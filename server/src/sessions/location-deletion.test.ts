import { InventoryClient } from '@reagentry/dev/testing/inventory-client';
import { describe, expect, it } from 'vitest';
import { setUpTestServer } from '../../test/test-server';

const server = setUpTestServer();

describe('DELETE /locations/:id', () => {
  it('refuses a location with an open session', async () => {
    const org = await server.createOrganization();
    const client = new InventoryClient(org.member);
    await client.startSession(org.shelf);
    expect((await org.admin.request('DELETE', `/locations/${org.shelf.id}`)).status).toBe(409);
  });

  it('refuses a location with an active container', async () => {
    const org = await server.createOrganization();
    const client = new InventoryClient(org.member);
    await client.seedContainers(org.shelf);
    expect((await org.admin.request('DELETE', `/locations/${org.shelf.id}`)).status).toBe(409);
  });

  it('keeps the name of a deleted location in history', async () => {
    const org = await server.createOrganization();
    const client = new InventoryClient(org.member);
    const [container] = await client.seedContainers(org.shelf);
    await client.disposeContainer(container);
    await org.admin.delete(`/locations/${org.shelf.id}`);

    const atShelf = { location: { name: 'Shelf A' } };
    expect(await client.getHistory(container)).toMatchObject([atShelf, atShelf]);
    expect((await org.member.get('/sessions')).items).toMatchObject([atShelf]);
  });
});
