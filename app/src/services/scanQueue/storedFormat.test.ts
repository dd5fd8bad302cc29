// The fixture is a phone's storage as release 1.0.0 writes it. Later releases must open it unedited.
import segmentsByKey from '../../../test/fixtures/scanQueue-1.0.0.json';
import { QueueHarness } from '../../../test/queueHarness';

const PENDING_RECORDS = segmentsByKey['scanQueue/owner/9'].records;
const CONFLICTED_RECORDS = segmentsByKey['scanQueue/owner/10'].records;

let harness: QueueHarness;

beforeEach(() => {
  harness = new QueueHarness();
  for (const [key, segment] of Object.entries(segmentsByKey)) {
    harness.storage.values.set(key, JSON.stringify(segment));
  }
  harness.restartApp();
});

it('loads every record and field, in order', async () => {
  expect(await harness.queue.loadRecords()).toMatchObject([
    ...PENDING_RECORDS,
    ...CONFLICTED_RECORDS,
  ]);
});

it('sends the pending scans unchanged', async () => {
  await harness.goOnline();

  const sentScans = harness.requests.flatMap((request) => request.body?.scans ?? []);
  expect(sentScans).toMatchObject(PENDING_RECORDS.map((record) => record.scan));
});

it('completes the pending undo', async () => {
  await harness.goOnline();

  const expectedIds = PENDING_RECORDS.filter((record) => !record.isUndone).map(
    ({ scan }) => scan.id,
  );
  expect([...harness.countedScanIds.values()]).toEqual(expectedIds);
});

it('keeps the conflicts after a sync', async () => {
  await harness.goOnline();

  expect(harness.queue.getRecords()).toMatchObject(CONFLICTED_RECORDS);
});
