import { TEST_PASSWORD } from '@reagentry/dev/testing/accounts';
import { signIn } from '@reagentry/dev/testing/api-caller';
import { ACETONE, createSerial, InventoryClient } from '@reagentry/dev/testing/inventory-client';
import fc from 'fast-check';
import { beforeAll, describe, expect, it } from 'vitest';
import { flushPromises } from '../../app/test/queueFakes';
import { SimulatedPhone } from './simulated-phone';
import { setUpTestServer } from './test-server';

const PHONE_COUNT = 3;
const STEP_COUNT = 700;
const STEP_DURATION_MS = 2000;
const ACTION_WEIGHTS = {
  scan: 30,
  create: 8,
  undo: 5,
  answered: 22,
  duplicated: 5,
  replyLost: 8,
  requestLost: 4,
  restart: 4,
  expireToken: 2,
  switchUser: 2,
  complete: 2,
  reopen: 5,
};

const stepArbitrary = fc.record({
  action: fc.oneof(
    ...Object.entries(ACTION_WEIGHTS).map(([action, weight]) => ({
      arbitrary: fc.constant(action),
      weight,
    })),
  ),
  phoneIndex: fc.nat(PHONE_COUNT - 1),
  sessionIndex: fc.nat(1),
  choiceIndex: fc.nat(9999),
});

const server = setUpTestServer();

async function runSimulation(seed: number) {
  const org = await server.createOrganization();
  const inventory = new InventoryClient(org.admin);
  const containers = [
    ...(await inventory.seedContainers(org.room, 60)),
    ...(await inventory.seedContainers(org.otherRoom, 60)),
  ];
  for (const container of containers.slice(0, 10)) await inventory.disposeContainer(container);
  const unassignedSerials = Array.from({ length: 30 }, createSerial);
  const serials = [...containers.map(({ serial }) => serial), ...unassignedSerials];
  const sessions = [
    await inventory.startSession(org.room),
    await inventory.startSession(org.otherRoom),
  ];
  const users = [org.admin.user, org.member.user];
  const phones = Array.from({ length: PHONE_COUNT }, () => new SimulatedPhone(server.url));
  const signInAs = ({ email }) => signIn(server.url, { email, password: TEST_PASSWORD });
  const scans = [];

  for (const step of fc.sample(fc.noBias(stepArbitrary), { seed, numRuns: STEP_COUNT })) {
    const phone = phones[step.phoneIndex];
    const session = sessions[step.sessionIndex];
    const chooseFrom = (values) => values[step.choiceIndex % values.length];
    if (!phone.caller) phone.switchUser(await signInAs(chooseFrom(users)));
    const userId = phone.caller.user.id;

    const enqueueScan = async (fields) => {
      const record = await phone.queue.enqueueScan({ sessionId: session.id, ...fields });
      scans.push({
        id: record.scan.id,
        itemKey: `${session.id}/${fields.serial}`,
        record,
        phone,
        userId,
        isUndone: false,
      });
    };
    const actions = {
      scan: () => enqueueScan({ serial: chooseFrom(serials) }),
      create: () => enqueueScan({ serial: chooseFrom(unassignedSerials), product: ACETONE }),
      undo: async () => {
        const scan = scans.findLast(
          (candidate) => candidate.phone === phone && candidate.userId === userId,
        );
        if (!scan || scan.isUndone) return;
        await phone.queue.undoScan(scan.record);
        scan.isUndone = true;
      },
      restart: () => phone.restartApp(),
      expireToken: () => phone.caller.request('POST', '/auth/logout'),
      switchUser: async () =>
        phone.switchUser(await signInAs(users.find(({ id }) => id !== userId))),
      complete: () => inventory.completeSession(session),
      reopen: () => inventory.reopenSession(session),
    };
    await (step.action in actions ? actions[step.action]() : phone.endRequest(step.action));
    await flushPromises();
    phone.clock.advanceTime(STEP_DURATION_MS);
  }

  // Finally, every user signs in on every phone with a reliable connection.
  const remainingRecords = [];
  for (const phone of phones) {
    for (const caller of [org.admin, org.member]) {
      phone.switchUser(caller);
      await phone.restartApp();
      let wasAnswered = true;
      while (wasAnswered) wasAnswered = await phone.endRequest('answered');
      remainingRecords.push(...phone.queue.getRecords());
    }
  }
  return {
    orgId: org.id,
    scans,
    remainingRecords,
    responses: phones.flatMap((phone) => phone.responses),
  };
}

function listSessionItems(orgId: string) {
  return server.query(
    `SELECT i.session_id || '/' || c.serial AS key, i.scan_id AS "scanId", i.scanned_by AS "userId"
     FROM session_items i JOIN containers c ON c.id = i.container_id WHERE i.org_id = $1`,
    [orgId],
  );
}

describe.each([1, 2, 3])('three phones on an unreliable network, seed %i', (seed) => {
  let orgId, scans, remainingRecords, responses, results, items, unlistedScans;

  beforeAll(async () => {
    ({ orgId, scans, remainingRecords, responses } = await runSimulation(seed));
    results = responses.flatMap(({ body }) => body?.results ?? []);
    items = await listSessionItems(orgId);
    const listedIds = new Set(remainingRecords.map(({ scan }) => scan.id));
    unlistedScans = scans.filter(({ id }) => !listedIds.has(id));
  });

  const getIds = (selectedScans) => selectedScans.map(({ id }) => id);

  it('meets every kind of outcome, and expired tokens', () => {
    expect(new Set(results.map(({ outcome }) => outcome))).toEqual(
      new Set([
        'counted',
        'already_counted',
        'unknown_serial',
        'duplicate_serial',
        'disposed',
        'session_completed',
      ]),
    );
    expect(responses.map(({ status }) => status)).toContain(401);
  });

  it('causes no server error', () => {
    expect(responses.filter(({ status }) => status >= 500)).toEqual([]);
  });

  it('leaves only conflicts on the phones', () => {
    expect(remainingRecords.filter(({ conflict }) => !conflict)).toEqual([]);
  });

  it('has the server apply every scan that is neither undone nor listed as a conflict', () => {
    const appliedIds = getIds(
      results.filter(({ outcome }) => ['counted', 'already_counted'].includes(outcome)),
    );
    const lostScans = unlistedScans.filter(
      ({ id, isUndone }) => !isUndone && !appliedIds.includes(id),
    );
    expect(getIds(lostScans)).toEqual([]);
  });

  it('counts each scanned container once in its session, whichever other scans were undone', () => {
    const miscountedScans = unlistedScans.filter(
      ({ itemKey, isUndone }) =>
        !isUndone && items.filter(({ key }) => key === itemKey).length !== 1,
    );
    expect(getIds(miscountedScans)).toEqual([]);
  });

  it('writes history once for each count, however often its scan was sent', async () => {
    const [{ balance }] = await server.query(
      `SELECT sum(CASE type WHEN 'scan_undone' THEN -1 ELSE 1 END)::int AS balance
       FROM container_events WHERE org_id = $1 AND type <> 'disposed'`,
      [orgId],
    );
    expect(balance).toBe(items.length);
  });

  it('counts no scan that was undone', () => {
    const countedIds = items.map(({ scanId }) => scanId);
    expect(
      getIds(unlistedScans.filter(({ id, isUndone }) => isUndone && countedIds.includes(id))),
    ).toEqual([]);
  });

  it('records each scan under the user who made it', () => {
    const misattributedScans = scans.filter(({ id, userId }) =>
      items.some((item) => item.scanId === id && item.userId !== userId),
    );
    expect(getIds(misattributedScans)).toEqual([]);
  });
});
