import { EventEmitter, once } from 'node:events';
import { InventoryClient } from '@reagentry/dev/testing/inventory-client';
import { beforeAll, describe, expect, it, vi } from 'vitest';
import { setUpTestServer } from '../../test/test-server';
import { CatalogService } from './catalog.service';
import { toCatalogEntry } from './parsing/catalog-entry';
import { parseInWorker } from './parsing/parse-in-worker';

vi.mock('./parsing/parse-in-worker');

// More than the connection pool holds.
const IMPORT_COUNT = 50;
const ROW = {
  barcode: '036000291452',
  name: 'Methanol',
  size: '1 L',
  manufacturer: 'Acme',
  partNumber: null,
  sdsUrl: null,
};

const server = setUpTestServer();

describe('while imports wait for a stalled parser', () => {
  let org;

  beforeAll(async () => {
    org = await server.createOrganization();
    const events = new EventEmitter();
    const resumed = once(events, 'resume');
    vi.mocked(parseInWorker).mockImplementation(async (_content, onEntries) => {
      await onEntries(JSON.stringify([toCatalogEntry(ROW)]));
      events.emit('stalled');
      await resumed;
      return [];
    });
    const actor = { orgId: org.id, userId: org.admin.user.id, role: 'admin' };
    const imports = Array.from({ length: IMPORT_COUNT }, () =>
      server.app.get(CatalogService).importFile(actor, Buffer.alloc(0)),
    );
    await once(events, 'stalled');

    return async () => {
      events.emit('resume');
      await Promise.all(imports);
    };
  });

  it('a counter adds a container of a product that is being imported', async () => {
    const counter = new InventoryClient(org.member);
    const session = await counter.startSession(org.shelf);

    await counter.createContainer(session, { product: ROW });

    expect(await counter.getTally(session)).toMatchObject({ new: 1 });
  });

  it('the catalog is readable, without the rows merged so far', async () => {
    expect(await org.admin.get('/catalog')).toEqual({ entryCount: 0 });
  });
});
