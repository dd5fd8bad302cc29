import { randomBytes } from 'node:crypto';
import { getChildLevel, type Location, type Role, type UserInput } from '@reagentry/domain';
import { insertOrganization, TEST_PASSWORD } from './accounts';
import { type ApiCaller, type SignedInCaller, signIn } from './api-caller';

export interface ServerAddresses {
  url: string;
  databaseUrl: string;
}

/** Main Campus › Chemistry › Room 101 › Shelf A, and Room 102 beside it. */
export interface TestOrganization {
  id: string;
  admin: SignedInCaller;
  member: SignedInCaller;
  site: Location;
  building: Location;
  room: Location;
  shelf: Location;
  otherRoom: Location;
}

export function createLocation(
  admin: ApiCaller,
  parent: Location | null,
  name: string,
): Promise<Location> {
  const level = getChildLevel(parent?.level ?? null);
  return admin.post('/locations', { parentId: parent?.id, level, name });
}

/** Creates an organization of its own for one test, with both users signed in. */
export async function createTestOrganization(server: ServerAddresses): Promise<TestOrganization> {
  const domain = `${randomBytes(5).toString('hex')}.test`;
  const buildUser = (name: string, role: Role): UserInput => ({
    name,
    role,
    email: `${role}@${domain}`,
  });
  const signInAs = (role: Role): Promise<SignedInCaller> =>
    signIn(server.url, { email: `${role}@${domain}`, password: TEST_PASSWORD });

  await insertOrganization(server.databaseUrl, 'Test Laboratories', [
    buildUser('Test Admin', 'admin'),
    buildUser('Test Counter', 'member'),
  ]);
  const [admin, member] = await Promise.all([signInAs('admin'), signInAs('member')]);
  const site = await createLocation(admin, null, 'Main Campus');
  const building = await createLocation(admin, site, 'Chemistry');
  const room = await createLocation(admin, building, 'Room 101');
  const shelf = await createLocation(admin, room, 'Shelf A');
  const otherRoom = await createLocation(admin, building, 'Room 102');
  return { id: admin.user.orgId, admin, member, site, building, room, shelf, otherRoom };
}
