import { InventoryClient } from '@reagentry/dev/testing/inventory-client';

/** Creates an organization in which `session` counts Room 101 and `container` is in Room 102. */
export async function createCountingFixture(server) {
  const org = await server.createOrganization();
  const client = new InventoryClient(org.member);
  const [container] = await client.seedContainers(org.otherRoom);
  return { org, client, container, session: await client.startSession(org.room) };
}
