import { readLinkToken } from '../dev/testing/smtp-inbox';
import { expect, test, waitForMail } from './support/fixtures';

async function inviteUser(org) {
  const email = `invited-${org.member.user.email}`;
  await org.admin.post('/users', { name: 'Invited Counter', email, role: 'member' });
  const invitation = await waitForMail(email);
  return { email, linkPath: `/set-password?token=${readLinkToken(invitation.text)}` };
}

test('an invited user sets a password and signs in', async ({ org, phone }) => {
  const { email, linkPath } = await inviteUser(org);

  await phone.page.goto(linkPath);
  await phone.auditScreen('set-password');
  await phone.submitNewPassword('a new password');
  await expect(phone.getText('Password set')).toBeVisible();
  await phone.page.goto('/');
  await phone.submitSignIn(email, 'a new password');

  await expect(phone.getButton('Start Session')).toBeVisible();
});

test('the set-password page reports passwords that differ', async ({ org, phone }) => {
  await phone.page.goto((await inviteUser(org)).linkPath);
  await phone.submitNewPassword('a new password', 'another password');
  await expect(phone.getText('The two passwords do not match.')).toBeVisible();
  await phone.auditScreen('set-password-mismatch');
});

test('a used link says how to get another', async ({ org, phone }) => {
  const { linkPath } = await inviteUser(org);
  await phone.page.goto(linkPath);
  await phone.submitNewPassword('a new password');
  await expect(phone.getText('Password set')).toBeVisible();

  await phone.page.goto(linkPath);

  await expect(phone.getText('Ask for a new link')).toBeVisible();
  await phone.auditScreen('set-password-used');
});
