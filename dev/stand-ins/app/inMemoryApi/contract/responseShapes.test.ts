import {
  containerSchema,
  createPageSchema,
  locationSchema,
  managedUserSchema,
  productSchema,
  rosterDeltaSchema,
  sessionEventSchema,
  sessionItemSchema,
  sessionOverviewSchema,
  sessionSchema,
  userSchema,
} from '@reagentry/domain';
import { describe, expect, it } from 'vitest';
import { setUpTestServer } from '../../../../../server/test/test-server';
import { listImplementations } from '../test/contractFixture';

const server = setUpTestServer();

describe.each(listImplementations(server))('%s', (_name, createFixture) => {
  it.each([
    ['/auth/me', userSchema],
    ['/users', createPageSchema(managedUserSchema)],
    ['/locations', createPageSchema(locationSchema)],
    ['/products', createPageSchema(productSchema)],
    ['/containers', createPageSchema(containerSchema)],
    ['/sessions', createPageSchema(sessionSchema)],
    ['/sessions/overview', sessionOverviewSchema],
    ['/sessions/:id/items', createPageSchema(sessionItemSchema)],
    ['/sessions/:id/roster', rosterDeltaSchema],
    ['/sessions/:id/history', createPageSchema(sessionEventSchema)],
  ])('answers GET %s in the shape of its schema', async (path, schema) => {
    const { admin, member, sessionId } = await createFixture();
    await member.createContainer(sessionId);

    const reply = await admin.sendRequest(`GET ${path.replace(':id', sessionId)}`);

    expect(schema.safeParse(reply.body).error).toBeUndefined();
  });
});
