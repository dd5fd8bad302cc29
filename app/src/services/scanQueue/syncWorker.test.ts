import { randomUUID } from 'node:crypto';
import { buildRejection, buildSerial, QueueHarness, SESSION_ID } from '../../../test/queueHarness';
import { MAX_BACKOFF_MS, MAX_SERVER_ERRORS_PER_SCAN } from './syncWorker';

let harness: QueueHarness;

beforeEach(() => {
  harness = new QueueHarness();
});

async function runRetries(retryCount: number) {
  for (let index = 0; index < retryCount; index++) await harness.advanceTime(MAX_BACKOFF_MS);
}

it('sends at most 1,000 scans per request', async () => {
  await harness.enqueueSerials(1001);
  await harness.goOnline();
  expect(harness.requests.map(({ body }) => body.scans.length)).toEqual([1000, 1]);
});

it('doubles the delay between retries up to 30 seconds', async () => {
  harness.handleRequest = async () => ({ kind: 'offline' });
  await harness.enqueueSerial(1);
  await harness.goOnline();

  for (let second = 0; second < 91; second++) await harness.advanceTime(1000);

  const times = harness.requests.map(({ body }) => Date.parse(body.sentAt));
  const delays = times.slice(1).map((time, index) => (time - times[index]) / 1000);
  expect(delays).toEqual([1, 2, 4, 8, 16, 30, 30]);
});

it.each([
  ['no answer', { kind: 'offline' }],
  ['a captive portal page', { kind: 'invalid_response', status: 200 }],
  ['an answer without results', { kind: 'success', data: { results: [] } }],
  ['401', buildRejection(401)],
  ['429', buildRejection(429)],
])('keeps a scan pending through repeated %s', async (_name, response) => {
  harness.handleRequest = async () => response;
  await harness.enqueueSerial(1);

  await harness.goOnline();
  await runRetries(20);

  expect(harness.queue.getRecords()).toMatchObject([{ conflict: null }]);
});

it.each([400, 413, 500])(
  'isolates the one scan that makes its batch fail with %i',
  async (status) => {
    const faultySerial = buildSerial(13);
    harness.handleRequest = async (request) =>
      request.body.scans.some(({ serial }) => serial === faultySerial)
        ? buildRejection(status)
        : harness.applyRequest(request);
    await harness.enqueueSerials(40);

    await harness.goOnline();
    await runRetries(MAX_SERVER_ERRORS_PER_SCAN);

    expect(harness.countedScanIds.size).toBe(39);
    expect(harness.queue.getRecords()).toMatchObject([
      { scan: { serial: faultySerial }, conflict: { outcome: 'invalid' } },
    ]);
  },
);

it('lists the scans of a missing session after one request', async () => {
  harness.handleRequest = async () => buildRejection(404);
  await harness.enqueueSerials(3);

  await harness.goOnline();

  expect(harness.requests).toHaveLength(1);
  expect(harness.queue.getRecords().filter(({ conflict }) => conflict)).toHaveLength(3);
});

it('syncs other sessions while one keeps failing', async () => {
  harness.handleRequest = async (request) =>
    request.path.includes(SESSION_ID) ? { kind: 'offline' } : harness.applyRequest(request);
  await harness.enqueueSerial(1);
  await harness.enqueueSerial(2, randomUUID());

  await harness.goOnline();

  expect([...harness.countedScanIds.keys()]).toEqual([buildSerial(2)]);
});

it('empties the queue although the storage is full', async () => {
  await harness.enqueueSerials(3);
  harness.storage.isFull = true;

  await harness.goOnline();

  expect(harness.countedScanIds.size).toBe(3);
  expect(harness.storage.values.size).toBe(0);
});

describe('flushSession', () => {
  it('resolves once the scans are answered', async () => {
    await harness.enqueueSerials(2);
    harness.isOnline = true;
    await harness.queue.flushSession(SESSION_ID);
    expect(harness.countedScanIds.size).toBe(2);
  });

  it('rejects while scans cannot be sent', async () => {
    await harness.enqueueSerial(1);
    await expect(harness.queue.flushSession(SESSION_ID)).rejects.toThrow('offline');
  });
});
