import { createSerial, InventoryClient } from '../dev/testing/inventory-client';
import { runMaintenanceQuery } from '../dev/server/local-database';
import { expect, serverAddresses, test } from './support/fixtures';
import {
  getScanReport,
  saveProductForm,
  scanSerial,
  startScanning,
  typeCode,
} from './support/scanner-steps';
import { getSessionFilter, openRecentSession, startSession } from './support/session-steps';

let inventory: InventoryClient;

test.beforeEach(({ org }) => {
  inventory = new InventoryClient(org.admin);
});

/** Scans `containers` on Shelf A without a connection, and ends offline on the Session screen. */
async function scanOffline(phone, org, containers: { serial: string }[]) {
  await startScanning(phone, org.member, org.shelf);
  await phone.setOffline(true);
  await expect(phone.getText('Offline')).toBeVisible();
  for (const { serial } of containers) await scanSerial(phone, serial);
  await phone.tapButton('Done');
  return inventory.startSession(org.shelf);
}

async function addContainerOffline(phone, org, serial: string) {
  const session = await scanOffline(phone, org, []);
  await phone.tapButton('Manual Entry');
  await phone.getField('Serial').fill(serial);
  await saveProductForm(phone, 'Toluene');
  await expect(phone.getText('1 scan queued')).toBeVisible();
  return session;
}

async function reconnectAndReview(phone) {
  await phone.setOffline(false);
  await phone.tapButton('Review');
}

async function expectTally(session, expectedTally) {
  await expect.poll(() => inventory.getTally(session)).toMatchObject(expectedTally);
}

test('Acceptance check 11: offline scans sync on reconnect and the banner clears', async ({
  org,
  phone,
}) => {
  const session = await scanOffline(phone, org, await inventory.seedContainers(org.shelf, 2));
  await expect(phone.getText('2 scans queued')).toBeVisible();
  await phone.auditScreen('queue-banner');

  await phone.setOffline(false);

  await expect(phone.getText(/scans? queued/)).toBeHidden();
  expect(await inventory.getTally(session)).toMatchObject({ found: 2 });
});

test('an old offline scan counts but does not undo a later move', async ({
  org,
  phone,
  secondPhone,
}) => {
  const [container] = await inventory.seedContainers(org.shelf);
  const firstSession = await scanOffline(phone, org, [container]);
  await startScanning(secondPhone, org.admin, org.otherRoom);
  await scanSerial(secondPhone, container.serial);
  await expect(getScanReport(secondPhone)).toContainText('Moved in');

  await phone.setOffline(false);

  await expect(phone.getText(/Now in Room 102/)).toBeVisible();
  expect(await inventory.getContainer(container)).toMatchObject({ locationId: org.otherRoom.id });
  await expectTally(firstSession, { counted: 1 });
  await expectTally(await inventory.startSession(org.otherRoom), { counted: 1 });
});

test('the queue and the list survive a restart while the server does not answer', async ({
  org,
  phone,
}) => {
  const [container] = await inventory.seedContainers(org.shelf, 3);
  const session = await inventory.startSession(org.shelf);
  await scanOffline(phone, org, [container]);
  await phone.page.route(/\/(health|auth|sessions)\b/, (route) => route.abort());
  await phone.setOffline(false);

  await phone.page.reload();
  await openRecentSession(phone, org.shelf);

  await expect(phone.getText('1 scan queued')).toBeVisible();
  await expect(getSessionFilter(phone, 'Not seen 2')).toBeVisible();
  await phone.page.unrouteAll();
  await expectTally(session, { found: 1 });
});

test('every stored session is listed after a restart, while roster requests hang', async ({
  org,
  phone,
}) => {
  await phone.signIn(org.member);
  for (const location of [org.shelf, org.otherRoom]) {
    await startSession(phone, location);
    await phone.tapButton('Back');
  }
  await phone.page.route(/\/sessions\b/, (route) => route.abort());
  await phone.page.route(/\/roster\b/, () => undefined);

  await phone.page.reload();
  await phone.openTab('Sessions');

  await expect(phone.getText('These are the open sessions saved on this phone.')).toBeVisible();
  await expect(phone.getButton(/Shelf A/)).toBeVisible();
  await expect(phone.getButton(/Room 102/)).toBeVisible();
});

test('queued scans are kept through an expired sign-in', async ({ org, phone }) => {
  const session = await scanOffline(phone, org, await inventory.seedContainers(org.shelf));
  await runMaintenanceQuery(
    serverAddresses.databaseUrl,
    'DELETE FROM auth_tokens WHERE user_id = $1',
    [org.member.user.id],
  );
  await phone.setOffline(false);

  await phone.submitSignIn(org.member.user.email);

  await expectTally(session, { found: 1 });
});

test('an admin takes over the scans of a deleted user', async ({ org, phone }) => {
  const session = await scanOffline(phone, org, await inventory.seedContainers(org.shelf));
  await org.admin.delete(`/users/${org.member.user.id}`);
  await phone.setOffline(false);
  await phone.submitSignIn(org.admin.user.email);
  await expect(phone.getText('A removed user left 1 scan on this phone')).toBeVisible();
  await phone.auditScreen('queue-takeover');
  await expectTally(session, { counted: 0 });

  await phone.tapButton('Take over');

  await expectTally(session, { counted: 1 });
  await expect(phone.getButton('Take over')).toBeHidden();
});

test('an unassigned serial scanned offline is listed, and can be added', async ({ org, phone }) => {
  const serial = createSerial();
  const session = await scanOffline(phone, org, [{ serial }]);
  await reconnectAndReview(phone);
  await expect(phone.getText('Unknown serial')).toBeVisible();

  await phone.tapButton('Add container');
  await expect(phone.getField('Serial')).toHaveValue(serial);
  await saveProductForm(phone, 'Toluene');

  await expect(phone.getText('All settled')).toBeVisible();
  await expectTally(session, { new: 1 });
  await phone.auditScreen('conflicts-empty');
});

test('an unassigned serial can become a new container while still offline', async ({
  org,
  phone,
}) => {
  const session = await scanOffline(phone, org, []);
  await phone.tapButton('Scan');
  await typeCode(phone, createSerial());
  await expect(getScanReport(phone)).toContainText('Saved on this phone');
  await phone.auditScreen('scanner-offline');

  await phone.tapButton('Add container');
  await saveProductForm(phone, 'Toluene');
  await expect(phone.getText('Offline · 1 scan queued')).toBeVisible();
  await phone.setOffline(false);

  await expectTally(session, { counted: 1, new: 1 });
});

for (const [choice, expectedTally] of [
  ['Same container', { movedIn: 1, new: 0 }],
  ['New label', { movedIn: 0, new: 1 }],
] as const) {
  test(`a serial given to new containers on two phones is settled by ${choice}`, async ({
    org,
    phone,
    secondPhone,
  }) => {
    const serial = createSerial();
    await startScanning(secondPhone, org.admin, org.otherRoom);
    await typeCode(secondPhone, serial);
    await saveProductForm(secondPhone, 'Xylene');
    const session = await addContainerOffline(phone, org, serial);
    await reconnectAndReview(phone);
    await expect(phone.getText('Serial already assigned to Xylene in Room 102')).toBeVisible();
    await phone.auditScreen('conflicts-duplicate');

    await phone.tapButton(choice);
    if (choice === 'New label') await phone.tapButton('Save');

    await expect(phone.getText('All settled')).toBeVisible();
    await expectTally(session, expectedTally);
  });
}

test('scans for a session completed meanwhile are listed, and applied on reopening', async ({
  org,
  phone,
}) => {
  const session = await scanOffline(phone, org, await inventory.seedContainers(org.shelf, 5));
  await inventory.completeSession(session);
  await reconnectAndReview(phone);
  await expect(phone.getText('5 scans')).toBeVisible();
  await phone.auditScreen('conflicts-completed');

  await phone.tapButton('Reopen and apply');

  await expectTally(session, { found: 5 });
});

test('conflicts do not block the scans after them', async ({ org, phone }) => {
  const [disposed, active] = await inventory.seedContainers(org.shelf, 2);
  const session = await scanOffline(phone, org, [{ serial: createSerial() }, disposed, active]);
  await inventory.disposeContainer(disposed);

  await reconnectAndReview(phone);

  await expect(phone.getButton('Discard')).toHaveCount(2);
  await expectTally(session, { counted: 1 });
  await phone.auditScreen('conflicts');
});
