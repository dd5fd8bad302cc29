import { ApiCaller } from '../dev/testing/api-caller';
import { InventoryClient } from '../dev/testing/inventory-client';
import { expect, test, waitForMail } from './support/fixtures';
import type { Phone } from './support/phone';
import { scanSerial, startScanning } from './support/scanner-steps';

/** Returns a caller that sends the access token now stored on the phone. */
async function createPhoneCaller({ page }: Phone) {
  const { accessToken } = JSON.parse(await page.evaluate(() => localStorage.credentials));
  return new ApiCaller(new URL(page.url()).origin, accessToken);
}

async function confirmSignOut(phone: Phone) {
  await phone.page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(phone.getButton('Sign in')).toBeVisible();
}

test('Acceptance check 1: there is no sign-up, and an issued account signs in', async ({
  org,
  phone,
}) => {
  await phone.page.goto('/');

  await expect(phone.getButton('Forgot password')).toBeVisible();
  await expect(phone.page.getByText(/sign.?up|register|create.* account/i)).toHaveCount(0);
  await phone.auditScreen('sign-in');

  await phone.submitSignIn(org.member.user.email);

  await expect(phone.getText('No sessions yet')).toBeVisible();
  await phone.auditScreen('home-empty');
});

test('a wrong password is reported', async ({ org, phone }) => {
  await phone.page.goto('/');

  await phone.submitSignIn(org.member.user.email, 'wrong-password');

  await expect(phone.getText('Email or password incorrect.')).toBeVisible();
  await phone.auditScreen('sign-in-error');
});

test('Forgot password mails a reset link', async ({ org, phone }) => {
  await phone.page.goto('/');
  await phone.tapButton('Forgot password');
  await phone.getField('Email').fill(org.member.user.email);
  await phone.auditScreen('forgot-password');

  await phone.tapButton('Send reset link');

  await expect(phone.getText('Check your email')).toBeVisible();
  expect((await waitForMail(org.member.user.email)).text).toContain('token=');
  await phone.auditScreen('forgot-password-sent');
});

test('Home keeps its sessions when it starts while the server does not answer', async ({
  org,
  phone,
}) => {
  const inventory = new InventoryClient(org.admin);
  await inventory.seedContainers(org.shelf, 12);
  await inventory.startSession(org.room);
  await phone.signIn(org.admin);
  await phone.page.waitForFunction(() => localStorage['cache/queries']?.includes('Room 101'));
  await phone.auditScreen('home');
  await phone.page.route(/\/(health|auth|sessions|users)\b/, (route) => route.abort());

  await phone.page.reload();

  await expect(phone.getText('You are offline')).toBeVisible();
  await expect(phone.getText('1 open session')).toBeVisible();
  await phone.auditScreen('home-offline');
});

test('the offline banner follows the connection', async ({ org, phone }) => {
  await phone.signIn(org.member);

  await phone.setOffline(true);
  await expect(phone.getText('You are offline')).toBeVisible();

  await phone.setOffline(false);
  await expect(phone.getText('You are offline')).toBeHidden();
});

test('signing out lasts across a restart', async ({ org, phone }) => {
  await phone.signIn(org.member);
  await phone.openTab('Account');
  await phone.auditScreen('account');
  await phone.tapButton('Sign out');
  await phone.auditScreen('account-sign-out');
  await confirmSignOut(phone);

  await phone.page.reload();

  await expect(phone.getButton('Sign in')).toBeVisible();
});

test('signing out offline revokes the token on reconnecting', async ({ org, phone }) => {
  await phone.signIn(org.member);
  const phoneCaller = await createPhoneCaller(phone);
  await phone.openTab('Account');
  await phone.setOffline(true);
  await phone.tapButton('Sign out');
  await confirmSignOut(phone);
  expect(await phoneCaller.request('GET', '/auth/me')).toMatchObject({ status: 200 });

  await phone.setOffline(false);

  await expect.poll(() => phoneCaller.request('GET', '/auth/me')).toMatchObject({ status: 401 });
});

test('an expired sign-in returns to Sign In and keeps the queued scans', async ({ org, phone }) => {
  const inventory = new InventoryClient(org.admin);
  const [container] = await inventory.seedContainers(org.room);
  const session = await inventory.startSession(org.room);
  await startScanning(phone, org.member, org.room);
  await phone.setOffline(true);
  await scanSerial(phone, container.serial);

  const phoneCaller = await createPhoneCaller(phone);
  await phoneCaller.post('/auth/logout');
  await phone.setOffline(false);

  await expect(phone.getText(/^Your sign-in has expired/)).toBeVisible();
  expect(await inventory.getTally(session)).toMatchObject({ counted: 0 });
  await phone.auditScreen('sign-in-expired');

  await phone.submitSignIn(org.member.user.email);

  await expect.poll(() => inventory.getTally(session)).toMatchObject({ counted: 1 });
});
