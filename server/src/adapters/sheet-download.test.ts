import { once } from 'node:events';
import { createServer, globalAgent } from 'node:https';
import type { AddressInfo } from 'node:net';
import { generate } from 'selfsigned';
import { describe, expect, onTestFinished, test, vi } from 'vitest';

const CONTENT = Buffer.from('%PDF-1.7 sample');

async function createCredentials() {
  const { private: key, cert } = await generate([{ name: 'commonName', value: 'localhost' }], {
    algorithm: 'sha256',
  });
  return { key, cert };
}

const validCredentials = await createCredentials();
globalAgent.options.ca = validCredentials.cert;
globalAgent.options.family = 4;

// Makes a server on loopback count as a public host, whose certificate has a known issuer.
vi.doMock('request-filtering-agent', async (importOriginal) => {
  const original = await importOriginal<typeof import('request-filtering-agent')>();
  return {
    RequestFilteringHttpsAgent: class extends original.RequestFilteringHttpsAgent {
      constructor(options) {
        super({
          ...options,
          ca: validCredentials.cert,
          family: 4,
          allowIPAddressList: ['127.0.0.1'],
        });
      }
    },
  };
});
const { downloadSheet } = await import('./sheet-download');

/** Serves `CONTENT` at /sheet.pdf, redirects every other path there, and returns `host:port`. */
async function startTlsServer(credentials = validCredentials) {
  const server = createServer(credentials, (request, response) => {
    if (request.url === '/sheet.pdf') response.end(CONTENT);
    else response.writeHead(302, { location: '/sheet.pdf' }).end();
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  return `localhost:${(server.address() as AddressInfo).port}`;
}

describe('a download over https', () => {
  test('returns the file from a public host', async () => {
    const host = await startTlsServer();
    expect(await downloadSheet(`https://${host}/sheet.pdf`, [])).toEqual(CONTENT);
  });

  test('follows a redirect on a public host', async () => {
    const host = await startTlsServer();
    expect(await downloadSheet(`https://${host}/latest`, [])).toEqual(CONTENT);
  });

  test('returns the file from a trusted host', async () => {
    const host = await startTlsServer();
    expect(await downloadSheet(`https://${host}/sheet.pdf`, [host])).toEqual(CONTENT);
  });

  test('fails on a certificate of an unknown issuer, even from a trusted host', async () => {
    const host = await startTlsServer(await createCredentials());
    await expect(downloadSheet(`https://${host}/sheet.pdf`, [host])).rejects.toThrow(
      'reason=unreachable',
    );
  });
});
