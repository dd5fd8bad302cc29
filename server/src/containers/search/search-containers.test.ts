import { buildScan, createSerial, InventoryClient } from '@reagentry/dev/testing/inventory-client';
import { LIMITS } from '@reagentry/domain';
import { beforeAll, describe, expect, it } from 'vitest';
import { listAllPages } from '../../../test/list-all-pages';
import { setUpTestServer } from '../../../test/test-server';
import { MAX_SOURCE_ID_COUNT } from '../../products/search/candidate-sources';

const server = setUpTestServer();

async function searchSerials(api, query) {
  const page = await api.get(`/containers?${new URLSearchParams(query)}`);
  return page.items.map((container) => container.serial);
}

describe('GET /containers', () => {
  const ETHER = 'ORG-AB12CD34';
  const SALT = 'ORG-K7M9PQ2X';
  const DISPOSED_SALT = 'ORG-ZZ99YY88';
  let org;

  beforeAll(async () => {
    org = await server.createOrganization();
    const client = new InventoryClient(org.member);
    const salt = { name: 'Sodium chloride 99%', manufacturer: 'Norvale', partNumber: 'S-7653' };
    const ether = { name: 'Éther', manufacturer: 'Halden' };
    const shelfSession = await client.startSession(org.shelf);
    const roomSession = await client.startSession(org.otherRoom);
    await client.createContainer(shelfSession, { serial: SALT, product: salt });
    await client.createContainer(roomSession, { serial: ETHER, product: ether });
    await client.disposeContainer(
      await client.createContainer(roomSession, { serial: DISPOSED_SALT, product: salt }),
    );
  });

  it.each([
    ['', [ETHER, SALT, DISPOSED_SALT]],
    ['  CHLORIDE   sodium ', [SALT, DISPOSED_SALT]],
    ['lorid', [SALT, DISPOSED_SALT]],
    ['ether', [ETHER]],
    ['halden', [ETHER]],
    ['s-7653', [SALT, DISPOSED_SALT]],
    ['%', [SALT, DISPOSED_SALT]],
    ['_', []],
    ["'; --\\", []],
    ['sodium halden', []],
    ['org-', [ETHER, SALT, DISPOSED_SALT]],
    ['org-a', [ETHER]],
    ['org-ab12cd34', [ETHER]],
    ['pq2x sodium', [SALT]],
    ['pq2x ether', []],
    ['ether 1', []],
  ])('searches for %j', async (q, expectedSerials) => {
    expect(await searchSerials(org.member, { q })).toEqual(expectedSerials);
  });

  it.each([3, 4, 5, 6, 7, 8])('finds a serial by any %i consecutive characters', async (length) => {
    for (let start = 'ORG-'.length; start + length <= SALT.length; start++) {
      const q = SALT.slice(start, start + length);
      expect(await searchSerials(org.member, { q }), q).toEqual([SALT]);
    }
  });

  it('filters by a location and all under it', async () => {
    expect(await searchSerials(org.member, { q: 'sodium', locationId: org.room.id })).toEqual([
      SALT,
    ]);
  });

  it.each([
    ['active', [ETHER, SALT]],
    ['disposed', [DISPOSED_SALT]],
  ])('filters by the status %s', async (status, expectedSerials) => {
    expect(await searchSerials(org.member, { status })).toEqual(expectedSerials);
  });

  it.each(['', 'sodium', SALT])('finds nothing of another organization for %j', async (q) => {
    const { admin } = await server.createOrganization();
    expect(await searchSerials(admin, { q })).toEqual([]);
  });

  it('finds a corrected product by its new name only', async () => {
    const { admin, room } = await server.createOrganization();
    const client = new InventoryClient(admin);
    const { serial, product } = await client.createContainer(await client.startSession(room));
    await admin.patch(`/products/${product.id}`, { ...product, name: 'Propanone' });

    expect(await searchSerials(admin, { q: 'propanone' })).toEqual([serial]);
    expect(await searchSerials(admin, { q: 'acetone' })).toEqual([]);
  });

  it('sorts a corrected product by its new name', async () => {
    const { admin, room } = await server.createOrganization();
    const client = new InventoryClient(admin);
    const session = await client.startSession(room);
    const { serial, product } = await client.createContainer(session);
    const methanol = await client.createContainer(session, {
      product: { name: 'Methanol', manufacturer: product.manufacturer },
    });
    await admin.patch(`/products/${product.id}`, { ...product, name: 'Propanone' });

    expect(await searchSerials(admin, { q: 'norvale' })).toEqual([methanol.serial, serial]);
  });

  it('finds a product whose text is too long for an index entry', async () => {
    const { admin, room } = await server.createOrganization();
    const client = new InventoryClient(admin);
    // Folding turns a Hangul syllable into as many as nine bytes.
    const codePoints = Array.from({ length: 200 }, (_, index) => 0xac00 + index * 53);
    const name = String.fromCodePoint(...codePoints);
    const manufacturer = String.fromCodePoint(...codePoints.toReversed());
    const { serial } = await client.createContainer(await client.startSession(room), {
      product: { name, manufacturer },
    });

    expect(await searchSerials(admin, { q: name.slice(150, 170) })).toEqual([serial]);
  });

  it.each([
    ['shelf', SALT],
    ['room', 'halden'],
  ])('returns the container of a %s as GET /containers/{id} does', async (_level, q) => {
    const [container] = (await org.member.get(`/containers?q=${q}`)).items;
    expect(container).toEqual(await org.member.get(`/containers/${container.id}`));
  });

  it('pages through the containers of one product with no gap or repeat', async () => {
    const { admin, room } = await server.createOrganization();
    const seeded = await new InventoryClient(admin).seedContainers(room, 230);
    const containers = await listAllPages(admin, '/containers', { q: 'acetone' });
    expect(containers.map(({ serial }) => serial)).toEqual(
      seeded.map(({ serial }) => serial).sort(),
    );
  });

  it('pages in name order through a location with too many containers to be a source', async () => {
    const { admin, room } = await server.createOrganization();
    const client = new InventoryClient(admin);
    const session = await client.startSession(room);
    const names = Array.from({ length: MAX_SOURCE_ID_COUNT + 1 }, (_, index) => `Buffer ${index}`);
    const scans = ['Acetone', ...names].map((name) =>
      buildScan(createSerial(), { product: { name, manufacturer: 'Halden' } }),
    );
    while (scans.length > 0) await client.syncScans(session, scans.splice(0, LIMITS.scansPerSync));

    const containers = await listAllPages(admin, '/containers', {
      q: 'buffer',
      locationId: room.id,
    });

    expect(containers.map(({ product }) => product.name)).toEqual(names.sort());
  });
});
