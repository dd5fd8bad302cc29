import { LIMITS } from '@reagentry/domain';
import { beforeAll, expect, it } from 'vitest';
import { setUpTestServer } from '../../test/test-server';

const server = setUpTestServer();
let org;

beforeAll(async () => {
  org = await server.createOrganization();
});

it.each([
  ['an unknown route', '/unknown', 404, 'not_found'],
  ['a malformed percent-encoding', '/containers/%zz', 400, 'invalid_input'],
  ['an oversized path parameter', `/containers/${'x'.repeat(500)}`, 400, 'invalid_input'],
  ['an oversized URL', `/products/lookup?code=${'x'.repeat(40_000)}`, 413, 'too_large'],
])('answers %s with a code and a message', async (_description, path, status, code) => {
  const reply = await org.member.request('GET', path);
  expect([reply.status, reply.body]).toEqual([status, { code, message: expect.any(String) }]);
});

it('names the cause when text contains a NUL character', async () => {
  const reply = await org.admin.request('POST', '/locations', { level: 'site', name: 'a\0b' });
  expect(reply.body.message).toBe('The text contains a character that cannot be saved.');
});

it('answers an oversized body with too_large', async () => {
  // Injected, because on a socket the early refusal races with the client's upload.
  const payload = { email: 'x'.repeat(9 * 1024 * 1024) };
  const reply = await server.app.inject({ method: 'POST', url: '/auth/forgot', payload });
  expect([reply.statusCode, reply.json().code]).toEqual([413, 'too_large']);
});

it('accepts a URL with the longest code in three-byte characters', async () => {
  const code = encodeURIComponent('酸'.repeat(LIMITS.codeLength));
  expect((await org.member.request('GET', `/products/lookup?code=${code}`)).status).toBe(200);
});
