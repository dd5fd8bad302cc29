import { ACETONE, buildScan, createSerial } from '@reagentry/dev/testing/inventory-client';
import { subMinutes } from 'date-fns';
import { beforeEach, expect, it } from 'vitest';
import { createCountingFixture } from '../../../test/counting-fixture';
import { setUpTestServer } from '../../../test/test-server';

const server = setUpTestServer();
let org, client, session;

beforeEach(async () => {
  ({ org, client, session } = await createCountingFixture(server));
});

async function buildScanAt(location, fields = {}) {
  const [container] = await client.seedContainers(location);
  if (fields.restore) await client.disposeContainer(container);
  return buildScan(container.serial, fields);
}

it.each([
  ['found', () => buildScanAt(org.shelf)],
  ['moved in', () => buildScanAt(org.otherRoom)],
  ['restored', () => buildScanAt(org.otherRoom, { restore: true })],
  [
    'scanned late',
    () => buildScanAt(org.otherRoom, { scannedAt: subMinutes(new Date(), 5).toISOString() }),
  ],
  ['created', () => buildScan(createSerial(), { product: ACETONE })],
])("answers with the roster's entry for a container that was %s", async (_case, createScan) => {
  const [{ entry }] = await client.syncScans(session, [await createScan()]);

  const { entries } = await org.member.get(`/sessions/${session.id}/roster`);
  expect(entries).toContainEqual(entry);
});
