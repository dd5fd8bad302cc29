import type { RequestListener } from 'node:http';
import { gzipSync } from 'node:zlib';
import { startLoopbackServer } from '@reagentry/dev/testing/loopback-server';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { fetchGuarded, type GuardedRequest } from './guarded-fetch';

async function startServer(listener: RequestListener) {
  const handleRequest = vi.fn(listener);
  const server = await startLoopbackServer(handleRequest);
  onTestFinished(server.stop);
  return { ...server, handleRequest };
}

function startKeyEchoServer() {
  return startServer((request, response) => response.end(request.headers['x-api-key'] ?? 'none'));
}

function startRedirectServer(location: string) {
  return startServer((_request, response) => response.writeHead(302, { location }).end());
}

function fetchFrom(server: { url: string; host: string }, overrides: Partial<GuardedRequest> = {}) {
  return fetchGuarded({
    url: server.url,
    headers: { 'X-Api-Key': 'test-key' },
    timeoutMs: 30_000,
    maxBytes: 1000,
    trustedHosts: [server.host],
    ...overrides,
  });
}

describe('addresses', () => {
  test('returns the status and body from a trusted host', async () => {
    const server = await startServer((_request, response) => response.writeHead(404).end('gone'));
    expect(await fetchFrom(server)).toEqual({ status: 404, body: Buffer.from('gone') });
  });

  test.each(['http://127.0.0.1', 'https://127.0.0.1', 'https://localhost'])(
    'refuses %s when it is not trusted',
    async (origin) => {
      const server = await startKeyEchoServer();
      const url = `${origin}:${new URL(server.url).port}`;
      await expect(fetchFrom(server, { url, trustedHosts: [] })).rejects.toMatchObject({
        reason: 'refused',
      });
      expect(server.handleRequest).not.toHaveBeenCalled();
    },
  );

  test('refuses a protocol other than http(s) on a trusted host', async () => {
    const server = await startKeyEchoServer();
    await expect(fetchFrom(server, { url: `ftp://${server.host}` })).rejects.toMatchObject({
      reason: 'refused',
    });
  });

  test('reports a dropped connection without the query string', async () => {
    const server = await startServer((request) => request.socket.destroy());
    await expect(fetchFrom(server, { url: `${server.url}/?key=test-key` })).rejects.toMatchObject({
      message: `Request failed with reason=unreachable, host=${server.host}`,
    });
  });
});

describe('redirects', () => {
  test.each(['http', 'https'])('refuses a redirect to an untrusted %s port', async (protocol) => {
    const target = await startKeyEchoServer();
    const server = await startRedirectServer(`${protocol}://${target.host}`);
    await expect(fetchFrom(server)).rejects.toMatchObject({ reason: 'refused' });
    expect(target.handleRequest).not.toHaveBeenCalled();
  });

  test('drops the headers on a redirect to another origin', async () => {
    const target = await startKeyEchoServer();
    const server = await startRedirectServer(target.url);
    const { body } = await fetchFrom(server, { trustedHosts: [server.host, target.host] });
    expect(String(body)).toBe('none');
  });

  test('keeps the headers on a redirect within the origin', async () => {
    const server = await startServer((request, response) => {
      if (request.url === '/') response.writeHead(307, { location: '/moved' });
      response.end(request.headers['x-api-key']);
    });
    expect(await fetchFrom(server)).toEqual({ status: 200, body: Buffer.from('test-key') });
  });

  test('stops a redirect loop', async () => {
    const server = await startRedirectServer('/');
    await expect(fetchFrom(server)).rejects.toMatchObject({ reason: 'too_many_redirects' });
  });
});

describe('limits', () => {
  test('refuses a body above maxBytes', async () => {
    const server = await startServer((_request, response) => response.end(Buffer.alloc(1001)));
    await expect(fetchFrom(server)).rejects.toMatchObject({ reason: 'too_large' });
  });

  test('applies maxBytes after decompression', async () => {
    const server = await startServer((_request, response) =>
      response.writeHead(200, { 'content-encoding': 'gzip' }).end(gzipSync(Buffer.alloc(5000))),
    );
    await expect(fetchFrom(server)).rejects.toMatchObject({ reason: 'too_large' });
  });

  test('times out on a body that never ends', async () => {
    const server = await startServer((_request, response) => response.write('partial'));
    await expect(fetchFrom(server, { timeoutMs: 100 })).rejects.toMatchObject({
      reason: 'timed_out',
    });
  });
});
