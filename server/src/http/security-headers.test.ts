import { expect, it } from 'vitest';
import { setUpTestServer } from '../../test/test-server';

const server = setUpTestServer();

it.each(['/health', '/auth/me', '/unknown'])('sets the security headers on %s', async (path) => {
  const { headers } = await fetch(server.url + path);

  expect(Object.fromEntries(headers)).toMatchObject({
    'cache-control': 'no-store',
    'strict-transport-security': expect.stringContaining('max-age='),
    'x-content-type-options': 'nosniff',
  });
});
