import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { setUpTestServer } from '../../../../../server/test/test-server';
import { PRODUCT } from '../test/contractCaller';
import { listImplementations } from '../test/contractFixture';

const server = setUpTestServer();

describe.each(listImplementations(server))('%s', (_name, createFixture) => {
  it('names the existing container on a duplicate serial', async () => {
    const { member, sessionId } = await createFixture();
    const containerId = (await member.createContainer(sessionId)).body.id;

    expect(await member.createContainer(sessionId)).toMatchObject({
      status: 409,
      body: { containerId, message: 'Serial already assigned to Acetone in Room 101' },
    });
  });

  it('returns the open session when a second one is started', async () => {
    const { member, room, sessionId } = await createFixture();

    expect(await member.startSession(room.id)).toBe(sessionId);
  });

  it('refuses a new container in a completed session', async () => {
    const { member, sessionId } = await createFixture();
    await member.sendRequest(`POST /sessions/${sessionId}/complete`);

    expect(await member.createContainer(sessionId)).toMatchObject({
      status: 409,
      body: { code: 'session_completed' },
    });
  });

  it('lists the history of a session, the newest event first', async () => {
    const { member, sessionId } = await createFixture();
    await member.sendRequest(`POST /sessions/${sessionId}/complete`);
    await member.sendRequest(`POST /sessions/${sessionId}/reopen`);

    const { items } = (await member.sendRequest(`GET /sessions/${sessionId}/history`)).body;

    expect(items.map((event) => event.type)).toEqual(['reopened', 'completed', 'started']);
  });

  it('tallies found, moved-in, new and unseen containers', async () => {
    const { member, room, otherRoom, sessionId } = await createFixture();
    await member.createContainer(sessionId, 'ORG-AAAAAAAA');
    await member.createContainer(sessionId, 'ORG-BBBBBBBB');
    await member.createContainer(await member.startSession(otherRoom.id), 'ORG-CCCCCCCC');
    await member.sendRequest(`POST /sessions/${sessionId}/complete`);
    const nextSessionId = await member.startSession(room.id);

    await member.syncScan(nextSessionId, { serial: 'ORG-AAAAAAAA' });
    await member.syncScan(nextSessionId, { serial: 'ORG-CCCCCCCC' });
    await member.syncScan(nextSessionId, { serial: 'ORG-DDDDDDDD', product: PRODUCT });

    const { tally } = (await member.sendRequest(`GET /sessions/${nextSessionId}`)).body;
    expect(tally).toEqual({ counted: 3, found: 1, movedIn: 1, new: 1, notSeen: 1 });
  });

  it.each([
    ['already_counted', {}],
    ['unknown_serial', { serial: 'ORG-ZZZZZZZZ' }],
    ['duplicate_serial', { product: PRODUCT }],
    ['invalid', { serial: 'AB12' }],
  ])('answers a queued scan with %s', async (expectedOutcome, scan) => {
    const { member, sessionId } = await createFixture();
    await member.createContainer(sessionId);

    expect(await member.syncScan(sessionId, scan)).toBe(expectedOutcome);
  });

  it('repeats the outcome of a resent scan', async () => {
    const { member, sessionId } = await createFixture();
    const scan = { id: randomUUID(), product: PRODUCT };
    await member.syncScan(sessionId, scan);

    expect(await member.syncScan(sessionId, scan)).toBe('counted');
  });

  it('moves a container back when its scan is undone', async () => {
    const { member, otherRoom, sessionId } = await createFixture();
    const otherSessionId = await member.startSession(otherRoom.id);
    const containerId = (await member.createContainer(otherSessionId)).body.id;
    await member.syncScan(sessionId, {});

    await member.sendRequest(`DELETE /sessions/${sessionId}/items/${containerId}`);

    expect((await member.sendRequest(`GET /containers/${containerId}`)).body.locationId).toBe(
      otherRoom.id,
    );
  });
});
