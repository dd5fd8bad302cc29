import { expect, it } from 'vitest';
import { setUpTestServer } from '../../test/test-server';
import { Database } from '../database/database';
import { hashToken } from './tokens';

const server = setUpTestServer();

it('resolves each token of a batch to its own user, across organizations', async () => {
  const [first, second] = [await server.createOrganization(), await server.createOrganization()];
  const callers = [first.admin, second.member, null, first.member, first.admin];

  const actors = await server.app
    .get(Database)
    .findActors(callers.map((caller) => hashToken(caller?.accessToken ?? 'unknown')));

  expect(actors).toEqual(
    callers.map(
      (caller) =>
        caller && { userId: caller.user.id, orgId: caller.user.orgId, role: caller.user.role },
    ),
  );
});
