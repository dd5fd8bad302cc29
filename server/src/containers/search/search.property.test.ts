import { buildScan, InventoryClient } from '@reagentry/dev/testing/inventory-client';
import { LIMITS } from '@reagentry/domain';
import fc from 'fast-check';
import { beforeAll, expect, it } from 'vitest';
import { listAllPages } from '../../../test/list-all-pages';
import { setUpTestServer } from '../../../test/test-server';
import { MAX_SOURCE_WORD_COUNT } from '../../products/search/candidate-sources';

const RUN_OPTIONS = { seed: 7, numRuns: 60 };
const WORDS = ['sodium', 'disodium', 'oxide', 'dioxide', 'hydroxide', 'acid', 'tin', '10%', 'abc'];
// Each product has a part number of its own, so "pn" is in more words than a source may list.
const PRODUCT_COUNT = MAX_SOURCE_WORD_COUNT + 100;
const CONTAINER_COUNT = 1500;

const searchTerms = fc.subarray([...WORDS, 'ide', 'di', 'pn', 'pn10', '23', 'c23', 'org-ab'], {
  maxLength: 3,
});

const server = setUpTestServer();
let org;
let products;
let containers;

/** Returns distinct serials whose few characters make terms such as "abc" occur in many. */
function buildSerial(index) {
  const digits = ((index * 7919) % 5 ** 8).toString(5).padStart(8, '0');
  return `ORG-${digits.replace(/\d/g, (digit) => 'ABC23'[digit])}`;
}

beforeAll(async () => {
  org = await server.createOrganization();
  const nameWords = fc.shuffledSubarray(WORDS, { minLength: 1, maxLength: 3 });
  const names = fc.sample(nameWords, { ...RUN_OPTIONS, numRuns: PRODUCT_COUNT });
  const scans = Array.from({ length: CONTAINER_COUNT }, (_, index) => {
    const productIndex = index < PRODUCT_COUNT ? index : index % 3;
    const name = names[productIndex].join(' ');
    const product = { name, manufacturer: 'Halden', partNumber: `PN${productIndex}` };
    return buildScan(buildSerial(index), { product });
  });
  for (const [caller, location] of [
    [org.admin, org.shelf],
    [org.member, org.otherRoom],
  ]) {
    const client = new InventoryClient(caller);
    await client.syncScans(
      await client.startSession(location),
      scans.splice(0, LIMITS.scansPerSync),
    );
  }
  await server.query(`UPDATE containers SET status = 'disposed' WHERE serial LIKE '%A'`);

  products = await server.query(
    'SELECT id, search_text AS text, approval FROM products ORDER BY folded_name, id',
  );
  containers = await server.query(`
    SELECT serial, search_text AS text, status, location_id AS "locationId"
    FROM containers JOIN products product ON product.id = product_id
    ORDER BY folded_name, product_id, serial`);
  expect(containers).toHaveLength(CONTAINER_COUNT);
});

function hasTerm({ text, serial }, term) {
  return text.includes(term) || (term.length >= 3 && serial.toLowerCase().includes(term));
}

function hasProperties(row, properties) {
  return Object.entries(properties).every(([name, value]) => row[name] === value);
}

it('pages through the same containers as a filter over all of them', async () => {
  const filters = fc.record(
    {
      status: fc.constantFrom('active', 'disposed'),
      locationId: fc.constantFrom(org.shelf.id, org.otherRoom.id),
    },
    { requiredKeys: [] },
  );
  const property = fc.asyncProperty(searchTerms, filters, async (terms, filter) => {
    const expected = containers.filter(
      (row) => terms.every((term) => hasTerm(row, term)) && hasProperties(row, filter),
    );
    const actual = await listAllPages(org.member, '/containers', { q: terms.join(' '), ...filter });
    expect(actual.map(({ serial }) => serial)).toEqual(expected.map(({ serial }) => serial));
  });
  await fc.assert(property, RUN_OPTIONS);
});

it('pages through the same products as a filter over all of them', async () => {
  const filters = fc.record(
    { approval: fc.constantFrom('approved', 'pending') },
    { requiredKeys: [] },
  );
  const property = fc.asyncProperty(searchTerms, filters, async (terms, filter) => {
    const expected = products.filter(
      (row) => terms.every((term) => row.text.includes(term)) && hasProperties(row, filter),
    );
    const actual = await listAllPages(org.member, '/products', { q: terms.join(' '), ...filter });
    expect(actual.map(({ id }) => id)).toEqual(expected.map(({ id }) => id));
  });
  await fc.assert(property, RUN_OPTIONS);
});
