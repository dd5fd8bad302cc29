import { buildSerial, OWNER_ID, QueueHarness, SESSION_ID } from '../../../test/queueHarness';
import { SEGMENT_CAPACITY } from './segmentStore';

const FIRST_SEGMENT_KEY = `scanQueue/${OWNER_ID}/1`;
let harness: QueueHarness;

beforeEach(() => {
  harness = new QueueHarness();
});

it('restores the scans in order after a restart', async () => {
  await harness.enqueueSerials(11 * SEGMENT_CAPACITY);
  const expectedRecords = harness.queue.getRecords();

  harness.restartApp();

  expect(await harness.queue.loadRecords()).toEqual(expectedRecords);
});

it('reads the documented version 1 format', async () => {
  const record = {
    sessionId: SESSION_ID,
    scan: { id: SESSION_ID, serial: 'ORG-AB12CD34', scannedAt: '2030-06-15T10:00:00.000Z' },
    wasSent: false,
    isUndone: false,
    conflict: { outcome: 'unknown_serial' },
  };
  harness.storage.values.set(FIRST_SEGMENT_KEY, JSON.stringify({ version: 1, records: [record] }));

  harness.restartApp();

  expect(await harness.queue.loadRecords()).toEqual([record]);
});

it('writes as much for a scan in a long queue as in a short one', async () => {
  const setItem = jest.spyOn(harness.storage, 'setItem');

  await harness.enqueueSerials(20 * SEGMENT_CAPACITY);

  const writeSizes = setItem.mock.calls.map(([, value]) => value.length);
  expect(writeSizes).toHaveLength(20 * SEGMENT_CAPACITY);
  expect(writeSizes.slice(-SEGMENT_CAPACITY)).toEqual(writeSizes.slice(0, SEGMENT_CAPACITY));
});

it('rejects a scan that cannot be written, and accepts the next', async () => {
  harness.storage.isFull = true;
  await expect(harness.enqueueSerial(1)).rejects.toThrow('full');

  harness.storage.isFull = false;
  await harness.enqueueSerial(2);

  expect(harness.queue.getRecords()).toMatchObject([{ scan: { serial: buildSerial(2) } }]);
});

it('does not treat a storage that fails to list its keys as empty', async () => {
  await harness.enqueueSerial(1);
  const getAllKeys = jest.spyOn(harness.storage, 'getAllKeys').mockRejectedValue(new Error('I/O'));
  harness.restartApp();

  await expect(harness.enqueueSerial(2)).rejects.toThrow('I/O');
  expect(harness.queue.state.getState().loadStatus).toBe('failed');

  getAllKeys.mockRestore();
  expect(await harness.queue.loadRecords()).toHaveLength(1);
});

describe.each([
  ['truncated JSON', '{"version":1,"records":[{"sess'],
  ['a later version', '{"version":2,"records":[]}'],
  ['a malformed record', '{"version":1,"records":[{}]}'],
])('a segment with %s', (_name, value) => {
  beforeEach(async () => {
    await harness.enqueueSerials(SEGMENT_CAPACITY + 1);
    harness.storage.values.set(FIRST_SEGMENT_KEY, value);
    harness.restartApp();
    await harness.queue.loadRecords();
  });

  it('is reported', () => {
    expect(harness.queue.state.getState().unreadableKeys).toEqual([FIRST_SEGMENT_KEY]);
  });

  it('stays intact while the other scans sync', async () => {
    await harness.enqueueSerial(999);
    await harness.goOnline();

    expect(harness.countedScanIds.size).toBe(2);
    expect([...harness.storage.values]).toEqual([[FIRST_SEGMENT_KEY, value]]);
  });

  it('is kept but no longer reported once archived', async () => {
    await harness.queue.archiveUnreadableData();
    harness.restartApp();
    await harness.queue.loadRecords();

    expect(harness.queue.state.getState().unreadableKeys).toEqual([]);
    expect([...harness.storage.values.values()]).toContain(value);
  });
});
