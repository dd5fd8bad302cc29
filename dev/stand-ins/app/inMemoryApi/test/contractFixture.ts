import { randomUUID } from 'node:crypto';
import { createAxiosApiClient } from '@reagentry/app/src/adapters/axiosApiClient';
import type { ApiClient } from '@reagentry/app/src/services/apiClient';
import type { User } from '@reagentry/domain';
import { IN_MEMORY_PASSWORD, InMemoryApi } from '..';
import { TEST_PASSWORD } from '../../../../testing/accounts';
import {
  createTestOrganization,
  type ServerAddresses,
} from '../../../../testing/test-organization';
import { ContractCaller } from './contractCaller';

/** Signs both users in, creates two rooms and starts a session in `room`, all through `client`. */
async function createFixture(
  client: ApiClient,
  adminUser: User,
  memberUser: User,
  password: string,
) {
  const admin = await ContractCaller.signIn(client, adminUser, password);
  const member = await ContractCaller.signIn(client, memberUser, password);

  const site = await admin.createLocation('site', 'North Campus');
  const building = await admin.createLocation('building', 'Chemistry', site.id);
  const room = await admin.createLocation('room', 'Room 101', building.id);
  const otherRoom = await admin.createLocation('room', 'Room 102', building.id);
  const sessionId = await member.startSession(room.id);
  return { admin, member, room, otherRoom, sessionId };
}

function createInMemoryFixture() {
  const api = new InMemoryApi();
  const admin = api.addUser({ name: 'Test Admin', email: 'admin@lab.test', role: 'admin' });
  const member = api.addUser({ name: 'Test Counter', email: 'member@lab.test', role: 'member' });
  api.tables.sdsDocuments = ['first', 'second'].map((name) => ({
    documentId: randomUUID(),
    documentUrl: `https://sheets.test/${name}.pdf`,
  }));
  return createFixture(api, admin, member, IN_MEMORY_PASSWORD);
}

async function createServerFixture(server: ServerAddresses) {
  const { admin, member } = await createTestOrganization(server);
  return createFixture(createAxiosApiClient(server.url), admin.user, member.user, TEST_PASSWORD);
}

/** Returns the `describe.each` table that runs a test against the fake and against `server`. */
export function listImplementations(server: ServerAddresses) {
  return [
    ['the in-memory API', createInMemoryFixture],
    ['the server', () => createServerFixture(server)],
  ] as const;
}
