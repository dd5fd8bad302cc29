import { statSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { generate } from 'selfsigned';
import { TEST_PASSWORD } from '../../dev/testing/accounts';
import { APP_DIRECTORY } from '../../dev/testing/app-server';
import { ACETONE_BARCODE } from '../../dev/testing/http-sources';
import { startLoopbackServer } from '../../dev/testing/loopback-server';
import type { Phone } from '../support/phone';
import { expectFields, saveContainer, scanProductCode } from '../support/product-steps';
import { openScanner } from '../support/scanner-steps';
import { completeSession, startSession } from '../support/session-steps';
import { expect, test } from './support/fixtures';

const ADMIN_EMAIL = 'admin@day-one.test';
const MEMBER_EMAIL = 'member@day-one.test';
const SHELF = { level: 'shelf', path: ['Main Campus', 'Chemistry', 'Room 101', 'Shelf A'] };

// The certificate is self-signed.
test.use({ ignoreHTTPSErrors: true });

async function createHttpsSettings() {
  const certificate = await generate([{ name: 'commonName', value: '127.0.0.1' }], {
    algorithm: 'sha256',
  });
  const certificatePath = test.info().outputPath('certificate.pem');
  const keyPath = test.info().outputPath('key.pem');
  await writeFile(certificatePath, certificate.cert);
  await writeFile(keyPath, certificate.private);

  // PUBLIC_URL contains the port, so a free one is found before the server starts.
  const portProbe = await startLoopbackServer(() => undefined);
  await portProbe.stop();
  return {
    PORT: new URL(portProbe.url).port,
    PUBLIC_URL: `https://${portProbe.host}`,
    TLS_CERT_FILE: certificatePath,
    TLS_KEY_FILE: keyPath,
    TRUST_PROXY: '',
  };
}

function getAppFilePath({ pathname }: URL) {
  return join(APP_DIRECTORY, pathname === '/' ? 'index.html' : pathname);
}

/** The server does not host the app, so its files come from disk. API calls reach the server. */
async function openApp(phone: Phone, origin: string) {
  await phone.page.route(
    (url) => Boolean(statSync(getAppFilePath(url), { throwIfNoEntry: false })?.isFile()),
    (route) => route.fulfill({ path: getAppFilePath(new URL(route.request().url())) }),
  );
  await phone.page.goto(origin);
}

/** Sets a password through the link in `invitationText`, then signs in to the app. */
async function acceptInvitation(phone: Phone, email: string, invitationText: string) {
  const [link] = /https:\S+token=\w+/.exec(invitationText);
  await phone.page.goto(link);
  await phone.submitNewPassword(TEST_PASSWORD);
  await expect(phone.getText('Password set')).toBeVisible();
  await openApp(phone, new URL(link).origin);
  await phone.submitSignIn(email);
  await expect(phone.getButton('Start Session')).toBeVisible();
}

test('day one: from an empty database to a counted shelf, over HTTPS', async ({
  deployment,
  phone: adminPhone,
  secondPhone: memberPhone,
}) => {
  const settings = await createHttpsSettings();

  await test.step('the operator creates the organization, and its admin signs in', async () => {
    const args = [
      '--name',
      'Test Laboratories',
      '--admin-name',
      'Test Admin',
      '--admin-email',
      ADMIN_EMAIL,
    ];
    const output = await deployment.runScript('org:create', args, settings);
    await deployment.startServer(settings);
    await acceptInvitation(adminPhone, ADMIN_EMAIL, output);
  });

  await test.step('the admin adds locations', async () => {
    await adminPhone.tapButton('Admin');
    await adminPhone.tapButton(/^Locations/);
    for (const name of SHELF.path) {
      await adminPhone.getButton('Add').first().click();
      await adminPhone.getField('Name').fill(name);
      await adminPhone.tapButton('Save');
      await expect(adminPhone.getField('Name')).toBeHidden();
      if (name !== SHELF.path.at(-1)) await adminPhone.tapButton(name);
    }
  });

  await test.step('the admin invites a member', async () => {
    await adminPhone.page.goto(settings.PUBLIC_URL);
    await adminPhone.tapButton('Admin');
    await adminPhone.tapButton(/^Users/);
    await adminPhone.tapButton('Add user');
    await adminPhone.getField('Name').fill('Test Counter');
    await adminPhone.getField('Email').fill(MEMBER_EMAIL);
    await adminPhone.tapButton('Save');
    await expect.poll(() => deployment.inbox.findMessages(MEMBER_EMAIL)).toHaveLength(1);
  });

  await test.step('the member signs in from the mail and counts the shelf', async () => {
    const [invitation] = deployment.inbox.findMessages(MEMBER_EMAIL);
    await acceptInvitation(memberPhone, MEMBER_EMAIL, invitation.text);
    await startSession(memberPhone, SHELF);
    await openScanner(memberPhone);
    await scanProductCode(memberPhone, 'ean13', ACETONE_BARCODE);
    await expectFields(memberPhone, { Name: 'Acetone' });
    await saveContainer(memberPhone);
    await memberPhone.tapButton('Done');
    await completeSession(memberPhone);
  });

  expect(await deployment.runQuery('SELECT status, completed_tally FROM sessions')).toMatchObject([
    { status: 'completed', completed_tally: { counted: 1, new: 1 } },
  ]);
});
