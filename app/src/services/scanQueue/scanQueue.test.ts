import * as fc from 'fast-check';
import { flushPromises } from '../../../test/queueFakes';
import { buildRejection, buildSerial, OWNER_ID, QueueHarness } from '../../../test/queueHarness';
import { MAX_BACKOFF_MS } from './syncWorker';

let harness: QueueHarness;

beforeEach(() => {
  harness = new QueueHarness();
});

/** Keeps requests in flight, and returns the function that ends the current one. */
function holdRequests() {
  let pendingRequest = null;
  harness.handleRequest = (request) =>
    new Promise((resolve) => {
      pendingRequest = { request, resolve };
    });

  return async (outcome: 'answered' | 'requestLost' | 'replyLost') => {
    await flushPromises();
    if (!pendingRequest) return false;
    const { request, resolve } = pendingRequest;
    pendingRequest = null;
    const response = outcome === 'requestLost' ? null : harness.applyRequest(request);
    resolve(outcome === 'answered' ? response : { kind: 'offline' });
    await flushPromises();
    await harness.advanceTime(MAX_BACKOFF_MS);
    return true;
  };
}

async function answerAllRequests(endRequest) {
  let wasAnswered = true;
  while (wasAnswered) wasAnswered = await endRequest('answered');
}

describe('undoScan', () => {
  it('removes an unsent scan without a request, also after a restart', async () => {
    const record = await harness.enqueueSerial(1);
    harness.restartApp();

    await harness.queue.undoScan(record);
    await harness.goOnline();

    expect(harness.requests).toEqual([]);
  });

  it.each([
    ['in flight', []],
    ['answered', ['answered']],
    ['applied with its reply lost', ['replyLost']],
    ['lost on its way', ['requestLost']],
  ])('leaves nothing counted for a scan that is %s', async (_name, outcomes) => {
    const endRequest = holdRequests();
    const record = await harness.enqueueSerial(1);
    await harness.goOnline();
    for (const outcome of outcomes) await endRequest(outcome);

    await harness.queue.undoScan(record);
    await answerAllRequests(endRequest);

    expect(harness.countedScanIds.size).toBe(0);
    expect(harness.queue.getRecords()).toEqual([]);
  });

  it('keeps the scan of another counter', async () => {
    harness.countedScanIds.set(buildSerial(1), 'other scan');
    const record = await harness.enqueueSerial(1);
    await harness.goOnline();

    await harness.queue.undoScan(record);
    await flushPromises();

    expect(harness.countedScanIds.get(buildSerial(1))).toBe('other scan');
  });

  it('also reverts a scan that was answered with already_counted', async () => {
    harness.countedScanIds.set(buildSerial(1), 'other scan');
    const record = await harness.enqueueSerial(1);
    await harness.goOnline();

    await harness.queue.undoScan(record);
    await flushPromises();

    expect(harness.requests.at(-1)).toMatchObject({
      method: 'DELETE',
      query: { scanId: record.scan.id },
    });
  });

  it('lists an undo that a completed session refuses', async () => {
    harness.handleRequest = async (request) =>
      request.method === 'DELETE'
        ? buildRejection(409, 'session_completed')
        : harness.applyRequest(request);
    const record = await harness.enqueueSerial(1);
    await harness.goOnline();

    await harness.queue.undoScan(record);
    await flushPromises();

    expect(harness.queue.getRecords()).toMatchObject([
      { isUndone: true, conflict: { outcome: 'session_completed' } },
    ]);
  });
});

describe('ownership', () => {
  it('does not send a prepared batch after the user has changed', async () => {
    await harness.enqueueSerial(1);
    // The worker writes `wasSent` between selecting the batch and sending it.
    jest.spyOn(harness.storage, 'setItem').mockImplementation(async () => {
      harness.signedInUserId = 'other user';
    });

    await harness.goOnline();

    expect(harness.signedInUserId).toBe('other user');
    expect(harness.requests).toEqual([]);
  });

  it.each([
    ['a deleted user', { kind: 'success', data: { active: false } }, 1],
    ['an active user', { kind: 'success', data: { active: true } }, 0],
    ['a user of another organization', buildRejection(404), 0],
  ])('decides whether the queue of %s is orphaned', async (_name, response, expectedCount) => {
    await harness.enqueueSerial(1);
    harness.signedInUserId = 'admin';
    harness.handleRequest = async () => response;

    expect(await harness.registry.findOrphanedQueues()).toHaveLength(expectedCount);
    expect(harness.requests).toMatchObject([{ path: `/users/${OWNER_ID}` }]);
  });

  it('holds each scan once after an interrupted takeover is repeated', async () => {
    await harness.enqueueSerials(3);
    const expectedRecords = harness.queue.getRecords();
    const adminQueue = harness.registry.getQueue('admin');
    jest.spyOn(harness.storage, 'removeItem').mockRejectedValueOnce(new Error('I/O'));

    await expect(adminQueue.takeOverQueue(harness.queue)).rejects.toThrow('I/O');
    await adminQueue.takeOverQueue(harness.queue);

    expect(adminQueue.getRecords()).toEqual(expectedRecords);
    expect(harness.queue.getRecords()).toEqual([]);
  });
});

it('ends with exactly the confirmed scans counted, for any sequence of failures', async () => {
  const stepArbitrary = fc.record({
    action: fc.constantFrom(
      'scanOrUndo',
      'scanOrUndo',
      'scanOrUndo',
      'answered',
      'answered',
      'requestLost',
      'replyLost',
      'restart',
      'failedWrite',
    ),
    serialIndex: fc.nat(3),
  });

  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { maxLength: 60, size: 'max' }),
    async (steps) => {
      harness = new QueueHarness();
      const endRequest = holdRequests();
      const confirmedRecords = new Map();
      await harness.goOnline();

      for (const { action, serialIndex } of steps) {
        const serial = buildSerial(serialIndex);
        if (action === 'restart') {
          await endRequest('replyLost');
          harness.restartApp();
        } else if (action === 'failedWrite') {
          await flushPromises();
          harness.storage.isFull = true;
          await expect(harness.enqueueSerial(serialIndex)).rejects.toThrow();
          harness.storage.isFull = false;
        } else if (action !== 'scanOrUndo') {
          await endRequest(action);
        } else if (confirmedRecords.has(serial)) {
          await harness.queue.undoScan(confirmedRecords.get(serial));
          confirmedRecords.delete(serial);
        } else {
          confirmedRecords.set(serial, await harness.enqueueSerial(serialIndex));
        }
      }
      await answerAllRequests(endRequest);

      const expectedScanIds = [...confirmedRecords].map(([serial, { scan }]) => [serial, scan.id]);
      expect(harness.countedScanIds).toEqual(new Map(expectedScanIds));
      expect(harness.storage.values.size).toBe(0);
    },
  );

  await fc.assert(property, { seed: 1, numRuns: 200 });
});
