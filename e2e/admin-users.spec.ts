import { readLinkToken } from '../dev/testing/smtp-inbox';
import { openAdminScreen } from './support/admin-steps';
import { expect, test, waitForMail } from './support/fixtures';

const LAST_ADMIN_MESSAGE = 'The organization needs at least one admin.';

async function submitNewUser(phone, email) {
  await phone.tapButton('Add user');
  await phone.getField('Name').fill('Second Counter');
  await phone.getField('Email').fill(email);
  await phone.tapButton('Save');
}

async function listUserNames(org) {
  const { items } = await org.admin.get('/users');
  return items.map((user) => user.name);
}

async function changeRole(phone, userName, roleLabel) {
  await phone.tapButton(new RegExp(`^${userName}`));
  await phone.page.getByRole('radio', { name: roleLabel }).click();
  await phone.tapButton('Save');
}

test.beforeEach(({ org, phone }) => openAdminScreen(phone, org.admin, 'Users'));

test('a new user is listed and receives an invitation', async ({ org, phone }) => {
  const email = `second-${org.member.user.email}`;

  await submitNewUser(phone, email);

  await expect(phone.getButton(/^Second Counter.*Invitation pending/)).toBeVisible();
  expect((await waitForMail(email)).text).toContain('/set-password?token=');
  await phone.auditScreen('admin-users');
});

test('Acceptance check 9: a new user whose email already exists is blocked', async ({
  org,
  phone,
}) => {
  await submitNewUser(phone, org.member.user.email.toUpperCase());

  await expect(phone.getText('Email already in use')).toBeVisible();
  expect(await listUserNames(org)).toEqual(['Test Admin', 'Test Counter']);
  await phone.auditScreen('admin-user-email-in-use');
});

test('a malformed email is reported at its field', async ({ phone }) => {
  await submitNewUser(phone, 'second.counter@');

  await expect(phone.getText(/^Enter an email address/)).toBeVisible();
});

test('a save that fails offline keeps the form', async ({ org, phone }) => {
  await phone.setOffline(true);

  await submitNewUser(phone, `second-${org.member.user.email}`);

  await expect(phone.getText('Needs connection')).toBeVisible();
  await expect(phone.getField('Name')).toHaveValue('Second Counter');
  await phone.auditScreen('admin-user-offline');
});

test('leaving the form asks before typed text is discarded', async ({ phone }) => {
  await phone.tapButton('Add user');
  await phone.getField('Name').fill('Second Counter');

  await phone.tapButton('Back');
  await expect(phone.getText('Discard changes?')).toBeVisible();
  await phone.auditScreen('admin-user-discard');
  await phone.tapButton('Discard');

  await expect(phone.getButton('Add user')).toBeVisible();
});

test('a resent invitation has a new link', async ({ org, phone }) => {
  const email = `second-${org.member.user.email}`;
  await submitNewUser(phone, email);
  const firstMail = await waitForMail(email);
  await phone.tapButton(/^Second Counter/);
  await expect(phone.getButton('Resend invitation')).toBeVisible();
  await phone.auditScreen('admin-user-invited');

  await phone.tapButton('Resend invitation');

  const secondMail = await waitForMail(email, 1);
  expect(readLinkToken(secondMail.text)).not.toBe(readLinkToken(firstMail.text));
});

test('an admin promotes a counter', async ({ org, phone }) => {
  await changeRole(phone, 'Test Counter', 'Admin');

  await expect(phone.getButton(/^Test Counter Admin/)).toBeVisible();
  expect(await org.member.get('/auth/me')).toMatchObject({ role: 'admin' });
});

test('the last admin cannot become a counter', async ({ phone }) => {
  await changeRole(phone, 'Test Admin', 'Counter');

  await expect(phone.getText(LAST_ADMIN_MESSAGE)).toBeVisible();
});

test('an admin who becomes a counter leaves the Admin area', async ({ org, phone }) => {
  await org.admin.patch(`/users/${org.member.user.id}`, { role: 'admin' });

  await changeRole(phone, 'Test Admin', 'Counter');

  await expect(phone.getButton('Start Session')).toBeVisible();
  await expect(phone.getButton('Admin')).toBeHidden();
});

test('a user is deleted after confirmation', async ({ org, phone }) => {
  await phone.tapButton(/^Test Counter/);
  await phone.tapButton('Delete user');

  await phone.tapButton('Delete');

  await expect(phone.getButton('Add user')).toBeVisible();
  await expect(phone.getButton(/^Test Counter/)).toBeHidden();
  expect(await listUserNames(org)).toEqual(['Test Admin']);
});

test('Acceptance check 10: the sole admin cannot delete themselves', async ({ org, phone }) => {
  await phone.tapButton(/^Test Admin/);
  await phone.tapButton('Delete user');

  await phone.tapButton('Delete');

  await expect(phone.getText(LAST_ADMIN_MESSAGE)).toBeVisible();
  expect(await listUserNames(org)).toContain('Test Admin');
  await phone.auditScreen('admin-user-last-admin');
});
