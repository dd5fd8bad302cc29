import { randomUUID } from 'node:crypto';
import { createAxiosApiClient } from '@reagentry/app/src/adapters/axiosApiClient';
import type { ApiClient, HttpMethod, QueryParameters } from '@reagentry/app/src/services/apiClient';
import { loginResponseSchema, type User } from '@reagentry/domain';
import { IN_MEMORY_PASSWORD, InMemoryApi } from '..';
import { TEST_PASSWORD } from '../../../../testing/accounts';
import {
  createTestOrganization,
  type ServerAddresses,
} from '../../../../testing/test-organization';

export type ContractFixture = Awaited<ReturnType<typeof createFixture>>;

function createCaller(client: ApiClient, headers: Record<string, string>) {
  return (requestLine: string, body?: unknown, query?: QueryParameters) => {
    const [method, path] = requestLine.split(' ') as [HttpMethod, string];
    return client.sendRequest({ method, path, query, headers, body });
  };
}

async function signInUser(client: ApiClient, { email }: User, password: string) {
  const reply = await createCaller(client, {})('POST /auth/login', { email, password });
  const { user, accessToken } = loginResponseSchema.parse(reply.body);
  return { user, sendRequest: createCaller(client, { Authorization: `Bearer ${accessToken}` }) };
}

/** Signs both users in and creates two rooms, using nothing but `client`. */
async function createFixture(
  client: ApiClient,
  adminUser: User,
  memberUser: User,
  password: string,
) {
  const admin = await signInUser(client, adminUser, password);
  const member = await signInUser(client, memberUser, password);

  async function createLocation(level: string, name: string, parentId?: string) {
    return (await admin.sendRequest('POST /locations', { level, name, parentId })).body;
  }

  const site = await createLocation('site', 'North Campus');
  const building = await createLocation('building', 'Chemistry', site.id);
  const room = await createLocation('room', 'Room 101', building.id);
  const otherRoom = await createLocation('room', 'Room 102', building.id);
  return { admin, member, room, otherRoom };
}

export function createInMemoryFixture() {
  const api = new InMemoryApi();
  const admin = api.addUser({ name: 'Test Admin', email: 'admin@lab.test', role: 'admin' });
  const member = api.addUser({ name: 'Test Counter', email: 'member@lab.test', role: 'member' });
  api.tables.sdsDocuments = ['first', 'second'].map((name) => ({
    documentId: randomUUID(),
    documentUrl: `https://sheets.test/${name}.pdf`,
  }));
  return createFixture(api, admin, member, IN_MEMORY_PASSWORD);
}

export async function createServerFixture(server: ServerAddresses) {
  const { admin, member } = await createTestOrganization(server);
  return createFixture(createAxiosApiClient(server.url), admin.user, member.user, TEST_PASSWORD);
}
