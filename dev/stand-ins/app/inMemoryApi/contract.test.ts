import { randomUUID } from 'node:crypto';
import {
  containerSchema,
  createPageSchema,
  exportJobSchema,
  locationSchema,
  lookupResponseSchema,
  managedUserSchema,
  productSchema,
  rosterDeltaSchema,
  sdsResultSchema,
  sessionEventSchema,
  sessionItemSchema,
  sessionOverviewSchema,
  sessionSchema,
  syncResponseSchema,
  userSchema,
} from '@reagentry/domain';
import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import { setUpTestServer } from '../../../../server/test/test-server';
import { startSampleSdsSource } from '../../server/sds/sample-sds-source';
import {
  createInMemoryFixture,
  createServerFixture,
  type ContractFixture,
} from './test/contractFixture';

const SERIAL = 'ORG-AB12CD34';
const PRODUCT = {
  barcode: '036000291452',
  name: 'Acetone',
  size: '1 L',
  manufacturer: 'Halvern Scientific',
};

const sampleSheets = await startSampleSdsSource();
const server = setUpTestServer(() => ({
  sdsSources: [sampleSheets.source],
  trustedSourceHosts: [sampleSheets.host],
}));

afterAll(() => sampleSheets.stop());

describe.each([
  ['the in-memory API', createInMemoryFixture],
  ['the server', () => createServerFixture(server)],
])('%s', (_name, createFixture) => {
  let admin: ContractFixture['admin'];
  let member: ContractFixture['member'];
  let room: ContractFixture['room'];
  let otherRoom: ContractFixture['room'];
  let sessionId: string;

  async function startSession(locationId: string) {
    return (await member.sendRequest('POST /sessions', { locationId })).body.id;
  }

  function createContainer(serial = SERIAL, targetSessionId = sessionId) {
    return member.sendRequest('POST /containers', {
      sessionId: targetSessionId,
      serial,
      product: PRODUCT,
    });
  }

  async function syncScan(scan: object) {
    const now = new Date().toISOString();
    const scans = [{ id: randomUUID(), serial: SERIAL, scannedAt: now, ...scan }];
    const reply = await member.sendRequest(`POST /sessions/${sessionId}/sync`, {
      sentAt: now,
      scans,
    });
    return syncResponseSchema.parse(reply.body).results[0].outcome;
  }

  beforeEach(async () => {
    ({ admin, member, room, otherRoom } = await createFixture());
    sessionId = await startSession(room.id);
  });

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
    await createContainer();

    const reply = await admin.sendRequest(`GET ${path.replace(':id', sessionId)}`);

    expect(schema.safeParse(reply.body).error).toBeUndefined();
  });

  it('refuses a wrong password', async () => {
    const reply = await member.sendRequest('POST /auth/login', {
      email: member.user.email,
      password: 'wrong',
    });

    expect(reply).toMatchObject({ status: 401, body: { message: 'Email or password incorrect.' } });
  });

  it('refuses a token after sign-out', async () => {
    await member.sendRequest('POST /auth/logout');

    expect(await member.sendRequest('GET /sessions')).toMatchObject({ status: 401 });
  });

  it('refuses an admin action to a member', async () => {
    const { productId } = (await createContainer()).body;

    expect(await member.sendRequest(`POST /products/${productId}/approve`)).toMatchObject({
      status: 403,
    });
  });

  it('refuses an email that is in use', async () => {
    const reply = await admin.sendRequest('POST /users', {
      name: 'Second Counter',
      email: member.user.email,
      role: 'member',
    });

    expect(reply).toMatchObject({ status: 409, body: { message: 'Email already in use' } });
  });

  it('refuses to delete the sole admin', async () => {
    expect(await admin.sendRequest(`DELETE /users/${admin.user.id}`)).toMatchObject({
      status: 409,
    });
  });

  it('refuses to delete a location that is in use', async () => {
    expect(await admin.sendRequest(`DELETE /locations/${room.id}`)).toMatchObject({
      status: 409,
      body: { code: 'location_in_use' },
    });
  });

  it('refuses invalid input', async () => {
    expect(await member.sendRequest('POST /products', { name: '' })).toMatchObject({ status: 400 });
  });

  it("finds a member's pending product by its barcode", async () => {
    const { productId } = (await createContainer()).body;

    const reply = await member.sendRequest('GET /products/lookup', undefined, {
      code: `0${PRODUCT.barcode}`,
      symbology: 'ean13',
    });

    expect(lookupResponseSchema.parse(reply.body).matches).toMatchObject([
      { productId, approval: 'pending' },
    ]);
  });

  it('names the existing container on a duplicate serial', async () => {
    const containerId = (await createContainer()).body.id;

    expect(await createContainer()).toMatchObject({
      status: 409,
      body: { containerId, message: 'Serial already assigned to Acetone in Room 101' },
    });
  });

  it('returns the open session when a second one is started', async () => {
    expect(await startSession(room.id)).toBe(sessionId);
  });

  it('refuses a new container in a completed session', async () => {
    await member.sendRequest(`POST /sessions/${sessionId}/complete`);

    expect(await createContainer()).toMatchObject({
      status: 409,
      body: { code: 'session_completed' },
    });
  });

  it('lists the history of a session, the newest event first', async () => {
    await member.sendRequest(`POST /sessions/${sessionId}/complete`);
    await member.sendRequest(`POST /sessions/${sessionId}/reopen`);

    const { items } = (await member.sendRequest(`GET /sessions/${sessionId}/history`)).body;

    expect(items.map((event) => event.type)).toEqual(['reopened', 'completed', 'started']);
  });

  it('tallies found, moved-in, new and unseen containers', async () => {
    await createContainer('ORG-AAAAAAAA');
    await createContainer('ORG-BBBBBBBB');
    await createContainer('ORG-CCCCCCCC', await startSession(otherRoom.id));
    await member.sendRequest(`POST /sessions/${sessionId}/complete`);
    sessionId = await startSession(room.id);

    await syncScan({ serial: 'ORG-AAAAAAAA' });
    await syncScan({ serial: 'ORG-CCCCCCCC' });
    await syncScan({ serial: 'ORG-DDDDDDDD', product: PRODUCT });

    const { tally } = (await member.sendRequest(`GET /sessions/${sessionId}`)).body;
    expect(tally).toEqual({ counted: 3, found: 1, movedIn: 1, new: 1, notSeen: 1 });
  });

  it.each([
    ['already_counted', {}],
    ['unknown_serial', { serial: 'ORG-ZZZZZZZZ' }],
    ['duplicate_serial', { product: PRODUCT }],
    ['invalid', { serial: 'AB12' }],
  ])('answers a queued scan with %s', async (expectedOutcome, scan) => {
    await createContainer();

    expect(await syncScan(scan)).toBe(expectedOutcome);
  });

  it('repeats the outcome of a resent scan', async () => {
    const scan = { id: randomUUID(), product: PRODUCT };
    await syncScan(scan);

    expect(await syncScan(scan)).toBe('counted');
  });

  it('moves a container back when its scan is undone', async () => {
    const containerId = (await createContainer(SERIAL, await startSession(otherRoom.id))).body.id;
    await syncScan({});

    await member.sendRequest(`DELETE /sessions/${sessionId}/items/${containerId}`);

    expect((await member.sendRequest(`GET /containers/${containerId}`)).body.locationId).toBe(
      otherRoom.id,
    );
  });

  it('offers another SDS after a rejection', async () => {
    const path = `/products/${(await createContainer()).body.productId}/sds`;
    const { documentUrl } = (await member.sendRequest(`GET ${path}`)).body.match;

    await member.sendRequest(`POST ${path}/reject`, { documentUrl });

    const { match } = sdsResultSchema.parse((await member.sendRequest(`GET ${path}`)).body);
    expect(match.documentUrl).not.toBe(documentUrl);
  });

  it('marks an export as sent', async () => {
    const reply = await member.sendRequest('POST /exports', {
      scopeType: 'room',
      scopeId: room.id,
      recipient: member.user.email,
    });
    const job = exportJobSchema.parse(reply.body);

    await expect
      .poll(() => member.sendRequest(`GET /exports/${job.id}`))
      .toMatchObject({ body: { status: 'sent' } });
  });
});
