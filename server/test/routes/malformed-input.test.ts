import { randomUUID } from 'node:crypto';
import { createSerial } from '@reagentry/dev/testing/inventory-client';
import { API_ERRORS } from '@reagentry/domain';
import { beforeAll, describe, expect, it } from 'vitest';
import { encodeCursor } from '../../src/http/paging';
import { createPopulatedOrganization } from '../populated-organization';
import { setUpTestServer } from '../test-server';
import { buildRequest, ROUTE_SAMPLES } from './route-samples';

const JSON_TYPE = 'application/json';
const MULTIPART_TYPE = 'multipart/form-data; boundary=part';
const FILE_HEADER = '--part\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n';
const NIL_UUID = '00000000-0000-0000-0000-000000000000';

/** Builds a cursor that has the keys of every list, with `text` and `timestamp` as values. */
function buildCursor(text, timestamp, id = NIL_UUID) {
  const fill = (keys, value) => Object.fromEntries(keys.map((key) => [key, value]));
  return encodeCursor({
    ...fill(['id', 'productId', 'containerId'], id),
    ...fill(['name', 'foldedName', 'sortKey', 'serial'], text),
    ...fill(['createdAt', 'addedAt', 'occurredAt', 'scannedAt', 'statusChangedAt'], timestamp),
    containerCount: -1,
  });
}

const MALFORMED_VALUES = [
  ...[null, true, -1, 1e308, [], ['a'], { a: 1 }],
  ...['', 'a\0b', 'a\ud800b', `%_\\'"`, '\u0301', '\ufdfa'.repeat(200), 'x'.repeat(5000)],
  ...['0000-01-01', '2027-02-30', '0000-01-01T00:00:00+23:59', '9999-12-31T23:59:59-23:59'],
  NIL_UUID,
];
const MALFORMED_CURSORS = [
  encodeCursor(null),
  buildCursor('a\0b', '0000-01-01T00:00:00+23:59'),
  buildCursor('\ud800', '9999-12-31T23:59:59Z', '9'.repeat(30)),
];
const MALFORMED_BODIES = [
  ...['', '{"a":', 'null', '[]', '"text"', '{"__proto__":{}}'].map((body) => [JSON_TYPE, body]),
  [JSON_TYPE, '['.repeat(50_000) + ']'.repeat(50_000)],
  [JSON_TYPE, Buffer.from([0xff, 0xfe, 0x00])],
  ['text/plain', 'text'],
  ['application/xml', '<a/>'],
  ['application/x-www-form-urlencoded', 'name=a&name=%zz'],
  ['multipart/form-data', 'no boundary'],
  [MULTIPART_TYPE, '--part--'],
  [MULTIPART_TYPE, `${FILE_HEADER}truncated`],
  [MULTIPART_TYPE, `${FILE_HEADER}\r\n--part--`],
  [MULTIPART_TYPE, `${FILE_HEADER}one\r\n${FILE_HEADER}two\r\n--part--`],
];

const server = setUpTestServer();
let readOnlyOrg;

beforeAll(async () => {
  readOnlyOrg = await createPopulatedOrganization(server);
});

/** Returns one copy of `node` for each of its leaves, with that leaf replaced by `value`. */
function replaceEachLeaf(node, value) {
  if (node === undefined) return [];
  if (typeof node !== 'object') return [value];
  return Object.entries(node).flatMap(([key, child]) =>
    replaceEachLeaf(child, value).map((replacement) =>
      Object.assign(structuredClone(node), { [key]: replacement }),
    ),
  );
}

async function sendRawBody(caller, [method, path], contentType, body) {
  const headers = { authorization: `Bearer ${caller.accessToken}`, 'content-type': contentType };
  const response = await fetch(server.url + path, { method, headers, body });
  const isJson = response.headers.get('content-type')?.includes('json');
  const responseBody = await (isJson ? response.json() : response.text());
  return { status: response.status, headers: response.headers, body: responseBody };
}

/** Passes for a success, the set-password page, or a 4xx `{code, message}` with a known code. */
function expectHandled({ status, headers, body }, input) {
  const description = JSON.stringify(input).slice(0, 300);
  expect.soft(status, description).toBeLessThan(500);
  if (status < 400 || headers.get('content-type').includes('html')) return;
  expect.soft(API_ERRORS[body.code]?.status, description).toBe(status);
  expect.soft(body.message, description).toMatch(/^.{1,1000}$/s);
}

const SAMPLES_WITH_INPUT = ROUTE_SAMPLES.filter(
  ({ route, params, query }) => params || query || !route.startsWith('GET'),
);

describe.each(SAMPLES_WITH_INPUT)('$route', (sample) => {
  const isReadOnly = sample.route.startsWith('GET');
  const inputNames = ['params', 'query', 'body', 'filename'].filter((name) => name in sample);
  let org;

  beforeAll(async () => {
    org = isReadOnly ? readOnlyOrg : await createPopulatedOrganization(server);
  });

  async function expectChangeHandled(change) {
    const reply = await org.admin.request(...buildRequest({ ...sample, ...change }, org.ids));
    expectHandled(reply, change);
  }

  it.each(inputNames)('handles malformed values in its %s', async (name) => {
    for (const input of MALFORMED_VALUES.flatMap((value) => replaceEachLeaf(sample[name], value))) {
      await expectChangeHandled({ [name]: input });
    }
  });

  if (sample.query) {
    it('handles forged cursors', async () => {
      for (const cursor of MALFORMED_CURSORS) await expectChangeHandled({ query: { cursor } });
    });

    it('handles repeated query keys', async () => {
      const entries = Object.entries(sample.query ?? {});
      await expectChangeHandled({ query: [...entries, ...entries] });
    });
  }

  if (!isReadOnly) {
    it('handles malformed bodies', async () => {
      const request = buildRequest(sample, org.ids);
      for (const [contentType, body] of MALFORMED_BODIES) {
        expectHandled(await sendRawBody(org.admin, request, contentType, body), [
          contentType,
          body,
        ]);
      }
    });
  }
});

describe('a sync call', () => {
  it('succeeds whichever field of a scan is malformed, apart from its id', async () => {
    const org = await createPopulatedOrganization(server);
    const { body } = ROUTE_SAMPLES.find((sample) => sample.body?.scans?.[0].product);
    const [fields] = body.scans;

    for (const scan of MALFORMED_VALUES.flatMap((value) => replaceEachLeaf(fields, value))) {
      const serial = scan.serial === fields.serial ? createSerial() : scan.serial;
      const batch = { sentAt: new Date(), scans: [{ ...scan, id: randomUUID(), serial }] };
      const reply = await org.member.request('POST', `/sessions/${org.ids.session}/sync`, batch);
      expect.soft(reply.status, JSON.stringify(scan).slice(0, 300)).toBe(200);
    }
  });
});
