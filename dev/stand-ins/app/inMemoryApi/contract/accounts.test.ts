import { describe, expect, it } from 'vitest';
import { setUpTestServer } from '../../../../../server/test/test-server';
import { listImplementations } from '../test/contractFixture';

const server = setUpTestServer();

describe.each(listImplementations(server))('%s', (_name, createFixture) => {
  it('refuses a wrong password', async () => {
    const { member } = await createFixture();

    const reply = await member.sendRequest('POST /auth/login', {
      email: member.user.email,
      password: 'wrong',
    });

    expect(reply).toMatchObject({ status: 401, body: { message: 'Email or password incorrect.' } });
  });

  it('refuses a token after sign-out', async () => {
    const { member } = await createFixture();
    await member.sendRequest('POST /auth/logout');

    expect(await member.sendRequest('GET /sessions')).toMatchObject({ status: 401 });
  });

  it('refuses an admin action to a member', async () => {
    const { member, sessionId } = await createFixture();
    const { productId } = (await member.createContainer(sessionId)).body;

    expect(await member.sendRequest(`POST /products/${productId}/approve`)).toMatchObject({
      status: 403,
    });
  });

  it('refuses an email that is in use', async () => {
    const { admin, member } = await createFixture();

    const reply = await admin.sendRequest('POST /users', {
      name: 'Second Counter',
      email: member.user.email,
      role: 'member',
    });

    expect(reply).toMatchObject({ status: 409, body: { message: 'Email already in use' } });
  });

  it('refuses to delete the sole admin', async () => {
    const { admin } = await createFixture();

    expect(await admin.sendRequest(`DELETE /users/${admin.user.id}`)).toMatchObject({
      status: 409,
    });
  });
});
