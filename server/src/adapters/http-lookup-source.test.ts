import { startLoopbackServer } from '@reagentry/dev/testing/loopback-server';
import { describe, expect, it, onTestFinished } from 'vitest';
import { createHttpLookupSource } from './http-lookup-source';

const UPC = '899871100106';
const ACETONE = { name: 'Acetone', size: '1 L', manufacturer: 'Halvern', partNumber: 'HS-1040' };

function createSource(service, settings = {}) {
  const urlTemplate = `${service.url}/items/{barcode}`;
  return createHttpLookupSource({ urlTemplate, headers: {}, fields: {}, ...settings }, [
    service.host,
  ]);
}

/** Starts a service that sends `replies` in order, and leaves further requests unanswered. */
async function startSource(replies, settings?) {
  const requests = [];
  const service = await startLoopbackServer((request, response) => {
    const reply = replies[requests.length];
    requests.push(request);
    if (reply)
      response.writeHead(reply.status ?? 200).end(reply.text ?? JSON.stringify(reply.json));
  });
  onTestFinished(() => service.stop());
  return { source: createSource(service, settings), requests };
}

describe('the HTTP lookup source', () => {
  it('reads a reply of the default shape', async () => {
    const { source } = await startSource([{ json: ACETONE }]);
    expect(await source.lookup(UPC)).toEqual(ACETONE);
  });

  it('reads mapped fields', async () => {
    const fields = { name: 'items[0].title', partNumber: 'items[0].model' };
    const json = { items: [{ title: ' Acetone ', model: 1040 }] };
    const { source } = await startSource([{ json }], { fields });
    expect(await source.lookup(UPC)).toEqual({
      name: 'Acetone',
      size: '',
      manufacturer: '',
      partNumber: '1040',
    });
  });

  it('sends the encoded barcode with the configured headers', async () => {
    const headers = { 'x-api-key': 'test-key' };
    const { source, requests } = await startSource([{ status: 404 }], { headers });
    await source.lookup('A/1?b=#2');
    expect(requests[0]).toMatchObject({ url: '/items/A%2F1%3Fb%3D%232', headers });
  });

  it.each([
    ['a 404', { status: 404 }, {}],
    ['null', { json: null }, {}],
    ['an empty object', { json: {} }, {}],
    ['an empty envelope', { json: { total: 0, items: [] } }, { name: 'items[0].title' }],
  ])('takes %s as an unknown barcode', async (_name, reply, fields) => {
    const { source } = await startSource([reply], { fields });
    expect(await source.lookup(UPC)).toBeNull();
  });

  it.each([
    ['no answer', undefined, 'timed_out'],
    ['a rate limit', { status: 429 }, 'status=429'],
    ['a server error', { status: 500 }, 'status=500'],
    ['an empty body', { text: '' }, 'JSON'],
    ['an HTML page', { text: '<h1>Sign in</h1>' }, 'JSON'],
    ['JSON of another shape', { json: { error: 'quota' } }, 'field=name'],
    ['an oversized reply', { json: { name: 'A'.repeat(3_000_000) } }, 'too_large'],
  ])('fails on %s', async (_name, reply, message) => {
    const { source } = await startSource([reply]);
    await expect(source.lookup(UPC)).rejects.toThrow(message);
  });

  it('fails when the service drops connections', async () => {
    const service = await startLoopbackServer((request) => request.destroy());
    onTestFinished(() => service.stop());
    await expect(createSource(service).lookup(UPC)).rejects.toThrow('unreachable');
  });

  it('requests a hit only once', async () => {
    const { source, requests } = await startSource([{ json: ACETONE }]);
    await Promise.all([source.lookup(UPC), source.lookup(UPC)]);
    await source.lookup(UPC);
    expect(requests).toHaveLength(1);
  });

  it.each([404, 503])('does not cache status %i', async (status) => {
    const { source } = await startSource([{ status }, { json: ACETONE }]);
    await Promise.allSettled([source.lookup(UPC)]);
    expect(await source.lookup(UPC)).toEqual(ACETONE);
  });
});
