import { TEST_PASSWORD } from '@reagentry/dev/testing/accounts';
import { signIn } from '@reagentry/dev/testing/api-caller';
import { InventoryClient } from '@reagentry/dev/testing/inventory-client';
import { readLinkToken } from '@reagentry/dev/testing/smtp-inbox';
import { beforeEach, describe, expect, it } from 'vitest';
import { setUpTestServer } from '../../test/test-server';

const server = setUpTestServer();
let org;
let newEmail;

beforeEach(async () => {
  org = await server.createOrganization();
  newEmail = org.member.user.email.replace('member', 'second');
});

function createUser(fields = {}) {
  const input = { name: 'Second Counter', email: newEmail, role: 'member', ...fields };
  return org.admin.request('POST', '/users', input);
}

function updateUser({ id }, update, caller = org.admin) {
  return caller.request('PATCH', `/users/${id}`, update);
}

function deleteUser({ id }, caller = org.admin) {
  return caller.request('DELETE', `/users/${id}`);
}

function acceptInvitation(mail) {
  const input = { token: readLinkToken(mail.text), password: TEST_PASSWORD };
  return server.anonymous.request('POST', '/auth/reset', input);
}

function listActiveAdmins() {
  const sql = `SELECT FROM users WHERE org_id = $1 AND role = 'admin' AND active`;
  return server.query(sql, [org.id]);
}

describe('GET /users', () => {
  it('pages by 100 with no gap or repeat among equal names', async () => {
    await server.query(
      `INSERT INTO users (id, org_id, name, email, role)
       SELECT gen_random_uuid(), $1, 'Counter', number || $2, 'member'
       FROM generate_series(1, 101) AS number`,
      [org.id, newEmail],
    );
    const firstPage = await org.admin.get('/users');
    const secondPage = await org.admin.get(`/users?cursor=${firstPage.nextCursor}`);

    expect([firstPage.items.length, secondPage.items.length]).toEqual([100, 3]);
    expect(new Set([...firstPage.items, ...secondPage.items].map(({ id }) => id)).size).toBe(103);
  });
});

describe('POST /users', () => {
  it('mails a link with which the user sets a password', async () => {
    const { body: user } = await createUser();
    await acceptInvitation(await server.waitForMail(newEmail));

    const caller = await signIn(server.url, { email: newEmail, password: TEST_PASSWORD });
    expect(caller.user).toMatchObject({ id: user.id, orgId: org.id, role: 'member' });
  });

  it('refuses a used email, trimmed and in any case', async () => {
    const reply = await createUser({ email: ` ${org.member.user.email.toUpperCase()} ` });
    expect(reply).toMatchObject({ status: 409, body: { message: 'Email already in use' } });
  });

  it.each([{ name: ' ' }, { email: 'second@' }, { role: 'owner' }])(
    'names the invalid field of %o',
    async (fields) => {
      const { status, body } = await createUser(fields);
      expect([status, body.message.split(':')[0]]).toEqual([400, ...Object.keys(fields)]);
    },
  );

  it('ignores an orgId in the body', async () => {
    const otherOrg = await server.createOrganization();
    expect((await createUser({ orgId: otherOrg.id })).body.orgId).toBe(org.id);
  });
});

describe('an invitation', () => {
  let user;
  let mail;

  beforeEach(async () => {
    user = (await createUser()).body;
    mail = await server.waitForMail(newEmail);
  });

  it('can be resent', async () => {
    await org.admin.post(`/users/${user.id}/invitation`);
    expect((await acceptInvitation(await server.waitForMail(newEmail, 1))).status).toBe(204);
  });

  it('moves to a corrected email', async () => {
    await updateUser(user, { email: `corrected.${newEmail}` });
    const correctedMail = await server.waitForMail(`corrected.${newEmail}`);

    expect((await acceptInvitation(mail)).body.code).toBe('invalid_link');
    expect((await acceptInvitation(correctedMail)).status).toBe(204);
  });

  it('is revoked when the user is deleted', async () => {
    await deleteUser(user);
    expect((await acceptInvitation(mail)).body.code).toBe('invalid_link');
  });
});

describe('PATCH /users/:id', () => {
  it('changes only the given fields', async () => {
    const { body } = await updateUser(org.member.user, { name: 'Second Counter' });
    expect(body).toEqual({ ...org.member.user, name: 'Second Counter', hasPassword: true });
  });

  it('applies a role change on the next request', async () => {
    await updateUser(org.member.user, { role: 'admin' });
    expect((await org.member.request('GET', '/users')).status).toBe(200);
    await updateUser(org.member.user, { role: 'member' });
    expect((await org.member.request('GET', '/users')).status).toBe(403);
  });

  it('refuses a used email', async () => {
    const reply = await updateUser(org.member.user, { email: org.admin.user.email });
    expect(reply).toMatchObject({ status: 409, body: { code: 'email_in_use' } });
  });

  it('refuses to demote the last admin', async () => {
    const reply = await updateUser(org.admin.user, { role: 'member' });
    expect(reply).toMatchObject({ status: 409, body: { code: 'last_admin' } });
  });

  it('leaves one of two admins who demote each other at once', async () => {
    await updateUser(org.member.user, { role: 'admin' });
    await Promise.all([
      updateUser(org.member.user, { role: 'member' }, org.admin),
      updateUser(org.admin.user, { role: 'member' }, org.member),
    ]);
    expect(await listActiveAdmins()).toHaveLength(1);
  });
});

describe('DELETE /users/:id', () => {
  it("revokes the user's access token at once", async () => {
    await deleteUser(org.member.user);
    expect((await org.member.request('GET', '/locations')).status).toBe(401);
  });

  it('erases the name and email', async () => {
    await deleteUser(org.member.user);
    const sql = 'SELECT name, email FROM users WHERE id = $1';
    const rows = await server.query(sql, [org.member.user.id]);
    expect(rows).toEqual([{ name: 'Removed user', email: null }]);
  });

  it('removes the user from the list', async () => {
    await deleteUser(org.member.user);
    expect((await org.admin.get('/users')).items).toMatchObject([org.admin.user]);
  });

  it('frees the email for an account without the old password', async () => {
    const { email } = org.member.user;
    await deleteUser(org.member.user);

    expect((await createUser({ email })).status).toBe(201);
    await expect(signIn(server.url, { email, password: TEST_PASSWORD })).rejects.toThrow('401');
  });

  it('keeps the scans as "Removed user"', async () => {
    const inventory = new InventoryClient(org.member);
    const session = await inventory.startSession(org.shelf);
    await inventory.createContainer(session);

    await deleteUser(org.member.user);

    const { items } = await org.admin.get(`/sessions/${session.id}/items`);
    expect(items).toMatchObject([{ scannedByName: 'Removed user' }]);
  });

  it('refuses the last admin', async () => {
    const reply = await deleteUser(org.admin.user);
    expect(reply).toMatchObject({ status: 409, body: { code: 'last_admin' } });
  });

  it('refuses oneself', async () => {
    await updateUser(org.member.user, { role: 'admin' });
    const reply = await deleteUser(org.admin.user);
    expect(reply).toMatchObject({ status: 409, body: { code: 'cannot_delete_self' } });
  });

  it('leaves one of two admins who delete each other at once', async () => {
    await updateUser(org.member.user, { role: 'admin' });
    await Promise.all([deleteUser(org.member.user), deleteUser(org.admin.user, org.member)]);
    expect(await listActiveAdmins()).toHaveLength(1);
  });
});
