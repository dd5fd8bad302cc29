import { randomUUID } from 'node:crypto';
import {
  getChildLevel,
  locationInputSchema,
  locationUpdateSchema,
  toComparisonKey,
  toSortKey,
  userInputSchema,
  userUpdateSchema,
  type ManagedUser,
  type User,
  type UserInput,
} from '@reagentry/domain';
import { filterByQuery, HttpError, requireAdmin, toPage, type Routes } from './routing';
import { getLocation, getRow, getTimestamp, type LocationRow, type Tables } from './tables';

function assertEmailUnused(tables: Tables, { id, email }: User): void {
  if (tables.users.some((user) => user.id !== id && user.email === email)) {
    throw new HttpError('email_in_use');
  }
}

export function insertUser(tables: Tables, orgId: string, input: UserInput): User {
  const user = { ...input, id: randomUUID(), orgId, active: true, createdAt: getTimestamp() };
  assertEmailUnused(tables, user);
  tables.users.push(user);
  return user;
}

function toManagedUser(user: User): ManagedUser {
  return { hasPassword: true, ...user };
}

export const userRoutes: Routes = {
  'GET /users': requireAdmin(({ tables, query }) => toPage(tables.users.map(toManagedUser), query)),
  'GET /users/:id': requireAdmin(({ tables, ids }) => toManagedUser(getRow(tables.users, ids[0]))),
  'POST /users': requireAdmin(({ tables, user, body }) =>
    toManagedUser(insertUser(tables, user.orgId, userInputSchema.parse(body))),
  ),
  'PATCH /users/:id': requireAdmin(({ tables, ids, body }) => {
    const user = getRow(tables.users, ids[0]);
    const updatedUser = { ...user, ...userUpdateSchema.parse(body) };
    assertEmailUnused(tables, updatedUser);
    const hasOtherAdmin = tables.users.some((other) => other !== user && other.role === 'admin');
    if (updatedUser.role !== 'admin' && !hasOtherAdmin) throw new HttpError('last_admin');
    return toManagedUser(Object.assign(user, updatedUser));
  }),
  'DELETE /users/:id': requireAdmin(({ tables, user, ids }) => {
    const deletedUser = getRow(tables.users, ids[0]);
    if (deletedUser.id === user.id) throw new HttpError('cannot_delete_self');
    tables.users = tables.users.filter((other) => other !== deletedUser);
  }),
};

function assertNameUnused(tables: Tables, { id, parentId, name }: LocationRow): void {
  const siblings = tables.locations.filter(
    (other) => other.parentId === parentId && other.id !== id,
  );
  if (siblings.some((sibling) => toComparisonKey(sibling.name) === toComparisonKey(name))) {
    throw new HttpError('location_name_in_use');
  }
}

export const locationRoutes: Routes = {
  'GET /locations': ({ tables, query }) => {
    const rows = filterByQuery(tables.locations, query, ['parentId', 'level']).sort(
      (first, second) => (toSortKey(first.name) < toSortKey(second.name) ? -1 : 1),
    );
    return toPage(
      rows.map(({ id }) => getLocation(tables, id)),
      query,
    );
  },
  'POST /locations': requireAdmin(({ tables, user, body }) => {
    const row = { ...locationInputSchema.parse(body), id: randomUUID(), orgId: user.orgId };
    const parentLevel = row.parentId ? getRow(tables.locations, row.parentId).level : null;
    if (row.level !== getChildLevel(parentLevel)) throw new HttpError('invalid_input');
    assertNameUnused(tables, row);
    tables.locations.push(row);
    return getLocation(tables, row.id);
  }),
  'PATCH /locations/:id': requireAdmin(({ tables, ids, body }) => {
    const row = getRow(tables.locations, ids[0]);
    const { name } = locationUpdateSchema.parse(body);
    assertNameUnused(tables, { ...row, name });
    row.name = name;
    return getLocation(tables, row.id);
  }),
  'DELETE /locations/:id': requireAdmin(({ tables, ids }) => {
    const { id } = getRow(tables.locations, ids[0]);
    const isInUse =
      tables.locations.some((location) => location.parentId === id) ||
      [...tables.containers, ...tables.sessions].some((row) => row.locationId === id);
    if (isInUse) throw new HttpError('location_in_use');
    tables.locations = tables.locations.filter((location) => location.id !== id);
  }),
};
