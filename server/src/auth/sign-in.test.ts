import { TEST_PASSWORD } from '@reagentry/dev/testing/accounts';
import { signIn } from '@reagentry/dev/testing/api-caller';
import { beforeEach, describe, expect, it } from 'vitest';
import { setUpTestServer } from '../../test/test-server';
import { MAX_ATTEMPTS } from './attempts';
import { hashToken } from './tokens';

// Documentation addresses, sent only as the X-Forwarded-For header.
const CAMPUS_ADDRESS = '192.0.2.1';
const OTHER_ADDRESS = '192.0.2.2';

const server = setUpTestServer(() => ({ trustProxy: 1 }));
let org;
let email;

beforeEach(async () => {
  org = await server.createOrganization();
  email = org.member.user.email;
});

function requestSignIn(input, forwardedFor = CAMPUS_ADDRESS) {
  const body = { email, password: TEST_PASSWORD, ...input };
  return server.anonymous.request('POST', '/auth/login', body, { 'x-forwarded-for': forwardedFor });
}

function failSignIns(count, input = {}) {
  return Promise.all(
    Array.from({ length: count }, () => requestSignIn({ ...input, password: 'wrong' })),
  );
}

describe('POST /auth/login', () => {
  it('compares the email trimmed and without case', async () => {
    const { body } = await requestSignIn({ email: ` ${email.toUpperCase()} ` });
    expect(body.user).toEqual(org.member.user);
  });

  it.each([
    ['a wrong password', { password: 'wrong' }],
    ['an unknown email', { email: 'nobody@unknown.test' }],
  ])('gives the same refusal for %s', async (_description, input) => {
    expect(await requestSignIn(input)).toMatchObject({
      status: 401,
      body: { code: 'invalid_credentials', message: 'Email or password incorrect.' },
    });
  });
});

describe('the attempt limit', () => {
  it('counts concurrent attempts', async () => {
    const replies = await failSignIns(MAX_ATTEMPTS.login + 5);
    expect(replies.filter(({ status }) => status === 429)).toHaveLength(5);
  });

  it('applies to an unknown email too', async () => {
    await failSignIns(MAX_ATTEMPTS.login, { email: 'locked@unknown.test' });
    expect((await requestSignIn({ email: 'locked@unknown.test' })).status).toBe(429);
  });

  it('is shared by the addresses of an IPv6 /64', async () => {
    for (let host = 1; host <= MAX_ATTEMPTS.login; host++) {
      await requestSignIn({ password: 'wrong' }, `2001:db8:0:1::${host}`);
    }
    expect((await requestSignIn({}, '2001:db8:0:1:ffff::1')).status).toBe(429);
  });

  it('is reset by a successful sign-in', async () => {
    await failSignIns(MAX_ATTEMPTS.login - 1);
    await requestSignIn();
    expect((await requestSignIn()).status).toBe(200);
  });

  describe('once reached', () => {
    beforeEach(async () => {
      await failSignIns(MAX_ATTEMPTS.login);
    });

    it('refuses the correct password', async () => {
      expect((await requestSignIn()).body.code).toBe('too_many_attempts');
    });

    it('ignores an address that the client adds to X-Forwarded-For', async () => {
      expect((await requestSignIn({}, `${OTHER_ADDRESS}, ${CAMPUS_ADDRESS}`)).status).toBe(429);
    });

    it('admits another account from the same address', async () => {
      expect((await requestSignIn({ email: org.admin.user.email })).status).toBe(200);
    });

    it('admits the same account from another address', async () => {
      expect((await requestSignIn({}, OTHER_ADDRESS)).status).toBe(200);
    });

    it('expires', async () => {
      await server.query(`UPDATE auth_attempts SET expires_at = now() - interval '1 second'`);
      expect((await requestSignIn()).status).toBe(200);
    });
  });
});

describe('an access token', () => {
  it('is stored only as its hash', async () => {
    const storedText = JSON.stringify(await server.query('SELECT * FROM auth_tokens'));
    expect(storedText).toContain(hashToken(org.member.accessToken));
    expect(storedText).not.toContain(org.member.accessToken);
  });

  it('expires', async () => {
    await server.query(`UPDATE auth_tokens SET expires_at = now() - interval '1 second'`);
    expect((await org.member.request('GET', '/auth/me')).status).toBe(401);
  });

  it('is revoked by signing out', async () => {
    await org.member.post('/auth/logout');
    expect((await org.member.request('GET', '/auth/me')).status).toBe(401);
  });

  it('outlives a sign-out on another device', async () => {
    const otherDevice = await signIn(server.url, { email, password: TEST_PASSWORD });
    await otherDevice.post('/auth/logout');
    expect(await org.member.get('/auth/me')).toEqual(org.member.user);
  });
});
