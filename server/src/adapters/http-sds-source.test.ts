import { startLoopbackServer } from '@reagentry/dev/testing/loopback-server';
import { expect, onTestFinished, test } from 'vitest';
import { createHttpSdsSource } from './http-sds-source';

async function startSource(reply: unknown, { status = 200, fields = {} } = {}) {
  const requests = [];
  const server = await startLoopbackServer((request, response) => {
    requests.push({ url: request.url, apiKey: request.headers['x-api-key'] });
    response.writeHead(status).end(JSON.stringify(reply));
  });
  onTestFinished(server.stop);
  const settings = {
    urlTemplate: `${server.url}/search?maker={manufacturer}&q={query}`,
    headers: { 'X-Api-Key': 'test-key' },
    fields,
  };
  return { source: createHttpSdsSource(settings, [server.host]), requests, origin: server.url };
}

test('sends the encoded manufacturer and query with the configured headers', async () => {
  const { source, requests } = await startSource([]);
  await source.search('Ostrander & Vale', 'Peroxide 30%');
  expect(requests).toEqual([
    { url: '/search?maker=Ostrander%20%26%20Vale&q=Peroxide%2030%25', apiKey: 'test-key' },
  ]);
});

test('sends no request for a query that is a dot segment', async () => {
  const { source, requests } = await startSource([]);
  expect(await source.search('Halvern', '..')).toEqual([]);
  expect(requests).toEqual([]);
});

test('reads the default shape and resolves relative links', async () => {
  const link = { url: '/a.pdf', source: 'Halvern', revisionDate: '2024-09-23' };
  const { source, origin } = await startSource([link]);
  expect(await source.search('Halvern', 'HS-1040')).toEqual([{ ...link, url: `${origin}/a.pdf` }]);
});

test('reads another shape through the field paths', async () => {
  const { source, origin } = await startSource(
    { data: { hits: [{ files: [{ href: '/a.pdf' }], revised: '2024-09-23T08:00:00Z' }] } },
    { fields: { results: 'data.hits', url: 'files[0].href', revisionDate: 'revised' } },
  );
  expect(await source.search('Halvern', 'HS-1040')).toEqual([
    { url: `${origin}/a.pdf`, source: '127.0.0.1', revisionDate: '2024-09-23' },
  ]);
});

test('skips a result without a link, and drops an ambiguous date', async () => {
  const { source } = await startSource([null, { url: '/a.pdf', revisionDate: '03/04/2024' }]);
  expect(await source.search('Halvern', 'HS-1040')).toMatchObject([{ revisionDate: null }]);
});

test('treats a 404 as no results', async () => {
  const { source } = await startSource({ error: 'Unknown' }, { status: 404 });
  expect(await source.search('Halvern', 'HS-1040')).toEqual([]);
});

test.each([
  ['an error status', [], 401, /status=401/],
  ['a reply with no array', { hits: [] }, 200, /"results"/],
  ['results of which none has a link', [{ href: '/a.pdf' }], 200, /"url"/],
])('fails on %s', async (_description, reply, status, message) => {
  const { source } = await startSource(reply, { status });
  await expect(source.search('Halvern', 'HS-1040')).rejects.toThrow(message);
});
