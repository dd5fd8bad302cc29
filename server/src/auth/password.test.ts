import { TEST_PASSWORD } from '@reagentry/dev/testing/accounts';
import { ApiCaller } from '@reagentry/dev/testing/api-caller';
import { readLinkToken } from '@reagentry/dev/testing/smtp-inbox';
import { beforeEach, describe, expect, it } from 'vitest';
import { setUpTestServer } from '../../test/test-server';
import { MAX_ATTEMPTS } from './attempts';

const NEW_PASSWORD = 'a new pässword & more';

const server = setUpTestServer(() => ({ trustProxy: 1 }));
let org;
let email;

beforeEach(async () => {
  org = await server.createOrganization();
  email = org.member.user.email;
});

function requestReset(recipient = email, headers = {}) {
  return server.anonymous.request('POST', '/auth/forgot', { email: recipient }, headers);
}

function findMailJobs() {
  return server.query(`SELECT FROM pgboss.job WHERE data->>'orgId' = $1`, [org.id]);
}

async function receiveResetToken(mailIndex = 0) {
  await requestReset();
  return readLinkToken((await server.waitForMail(email, mailIndex)).text);
}

function setPassword(token, password = NEW_PASSWORD) {
  return server.anonymous.request('POST', '/auth/reset', { token, password });
}

async function getSignInStatus(password) {
  return (await server.anonymous.request('POST', '/auth/login', { email, password })).status;
}

describe('POST /auth/forgot', () => {
  it('answers alike for a known and an unknown email, also past the limit', async () => {
    for (let attempt = 0; attempt <= MAX_ATTEMPTS.forgot; attempt++) {
      expect((await requestReset()).status).toBe(204);
      expect((await requestReset('nobody@unknown.test')).status).toBe(204);
    }
  });

  it('queues no mail past the limit', async () => {
    for (let attempt = 0; attempt <= MAX_ATTEMPTS.forgot; attempt++) await requestReset();
    expect(await findMailJobs()).toHaveLength(MAX_ATTEMPTS.forgot);
  });

  it('shares the limit among the addresses of an IPv6 /64', async () => {
    for (let host = 0; host <= MAX_ATTEMPTS.forgot; host++) {
      await requestReset(email, { 'x-forwarded-for': `2001:db8:0:1::${host}` });
    }
    expect(await findMailJobs()).toHaveLength(MAX_ATTEMPTS.forgot);
  });
});

describe('a reset link', () => {
  let token;

  beforeEach(async () => {
    token = await receiveResetToken();
  });

  it('replaces the password', async () => {
    await setPassword(token);
    expect(await getSignInStatus(NEW_PASSWORD)).toBe(200);
    expect(await getSignInStatus(TEST_PASSWORD)).toBe(401);
  });

  it('stores an argon2id hash', async () => {
    await setPassword(token);
    const rows = await server.queryAs(org.member, 'SELECT password_hash FROM credentials');
    expect(rows).toEqual([{ password_hash: expect.stringMatching(/^\$argon2id\$/) }]);
  });

  it("revokes the user's access tokens", async () => {
    await setPassword(token);
    expect((await org.member.request('GET', '/auth/me')).status).toBe(401);
  });

  it('lifts a lockout', async () => {
    for (let attempt = 0; attempt < MAX_ATTEMPTS.login; attempt++) await getSignInStatus('wrong');
    await setPassword(token);
    expect(await getSignInStatus(NEW_PASSWORD)).toBe(200);
  });

  it('works once, also for concurrent requests', async () => {
    const replies = await Promise.all([setPassword(token), setPassword(token)]);
    expect(replies.map(({ status }) => status).sort()).toEqual([204, 400]);
  });

  it("revokes the user's other links, also for concurrent requests", async () => {
    const otherToken = await receiveResetToken(1);
    const replies = await Promise.all([setPassword(token), setPassword(otherToken)]);
    expect(replies.map(({ status }) => status).sort()).toEqual([204, 400]);
  });

  it('expires', async () => {
    await server.query(`UPDATE auth_tokens SET expires_at = now() - interval '1 minute'`);
    expect((await setPassword(token)).body.code).toBe('invalid_link');
  });

  it('stays valid after a password that is too short', async () => {
    expect((await setPassword(token, 'short')).status).toBe(400);
    expect((await setPassword(token)).status).toBe(204);
  });

  it('is not interchangeable with an access token', async () => {
    expect((await new ApiCaller(server.url, token).request('GET', '/auth/me')).status).toBe(401);
    expect((await setPassword(org.member.accessToken)).body.code).toBe('invalid_link');
  });

  describe('opened in a browser', () => {
    async function fetchPage(form) {
      const options = form && { method: 'POST', body: new URLSearchParams(form) };
      return (await fetch(`${server.url}/set-password?token=${token}`, options)).text();
    }

    it('shows a form that sets the password', async () => {
      expect(await fetchPage()).toContain('Choose a password');
      await fetchPage({ password: NEW_PASSWORD, confirmation: NEW_PASSWORD });
      expect(await getSignInStatus(NEW_PASSWORD)).toBe(200);
    });

    it('reports passwords that differ', async () => {
      const page = await fetchPage({ password: NEW_PASSWORD, confirmation: 'another password' });
      expect(page).toContain('The two passwords do not match.');
    });

    it('reports that it was used', async () => {
      await setPassword(token);
      expect(await fetchPage()).toContain('This link has expired or was already used.');
    });
  });
});
