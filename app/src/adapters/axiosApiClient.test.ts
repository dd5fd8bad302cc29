/** @jest-environment node */
import type { RequestListener } from 'node:http';
import { startLoopbackServer, type LoopbackServer } from '@reagentry/dev/testing/loopback-server';
import { createAxiosApiClient } from './axiosApiClient';

let server: LoopbackServer;

async function createClient(handleRequest: RequestListener) {
  server = await startLoopbackServer(handleRequest);
  return createAxiosApiClient(`${server.url}/`);
}

afterEach(() => server.stop());

describe('createAxiosApiClient', () => {
  it('encodes query parameters and omits undefined ones', async () => {
    const client = await createClient((request, response) => response.end(request.url));

    const result = await client.sendRequest({
      path: '/products/lookup',
      query: { code: '+A1&B\u001d#', symbology: undefined },
    });

    expect(result.body).toBe('/products/lookup?code=%2BA1%26B%1D%23');
  });

  it('resolves with an error status', async () => {
    const client = await createClient((_request, response) => response.writeHead(409).end('{}'));

    expect(await client.sendRequest({ path: '/users' })).toEqual({
      kind: 'response',
      status: 409,
      body: {},
    });
  });

  it('reports a server that accepts the connection but does not answer', async () => {
    const client = await createClient(() => undefined);

    expect(await client.sendRequest({ path: '/health', timeoutMs: 50 })).toEqual({
      kind: 'unreachable',
    });
  });

  it('distinguishes an aborted request from an unreachable server', async () => {
    const controller = new AbortController();
    const client = await createClient(() => controller.abort());

    expect(await client.sendRequest({ path: '/health', signal: controller.signal })).toEqual({
      kind: 'aborted',
    });
  });
});
