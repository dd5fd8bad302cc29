import { ACETONE, InventoryClient } from '../dev/testing/inventory-client';
import { expect, test } from './support/fixtures';
import type { Phone } from './support/phone';
import { openScanner, scanSerial } from './support/scanner-steps';
import {
  completeSession,
  getSessionFilter,
  openRecentSession,
  startSession,
} from './support/session-steps';

const LONG_NAMED_PRODUCT = {
  ...ACETONE,
  name: 'N-(3-Dimethylaminopropyl)-N′-ethylcarbodiimide hydrochloride',
  size: '25 g',
};

/** Scans one serial from the Session screen, and returns to it. */
async function countSerial(phone: Phone, serial: string) {
  await openScanner(phone);
  await scanSerial(phone, serial);
  await phone.camera.clearView();
  await phone.tapButton('Done');
}

test('Acceptance check 5: a completed session cannot be scanned until it is reopened', async ({
  org,
  phone,
}) => {
  const [container] = await new InventoryClient(org.admin).seedContainers(org.shelf);
  await phone.signIn(org.member);
  await startSession(phone, org.shelf);
  await phone.auditScreen('session-empty');

  await completeSession(phone);

  await expect(phone.getButton('Scan')).toBeDisabled();
  await expect(phone.getText('0 of 1 counted')).toBeVisible();

  await phone.tapButton('Reopen');
  await countSerial(phone, container.serial);

  await expect(getSessionFilter(phone, 'Counted 1')).toBeVisible();
});

test('the tally separates found, moved-in and unseen containers', async ({ org, phone }) => {
  const inventory = new InventoryClient(org.admin);
  const [containerA, containerB, containerC] = await inventory.seedContainers(org.room, 3);
  const [containerD] = await inventory.seedContainers(org.otherRoom);
  await phone.signIn(org.member);
  await startSession(phone, org.room);

  await countSerial(phone, containerA.serial);
  await countSerial(phone, containerD.serial);

  await expect(getSessionFilter(phone, 'Found 1')).toBeVisible();
  await expect(getSessionFilter(phone, 'Moved in 1')).toBeVisible();
  await getSessionFilter(phone, 'Not seen 2').click();
  await expect(phone.getText(containerB.serial)).toBeVisible();

  await inventory.countContainer(await inventory.startSession(org.otherRoom), containerB);

  await expect(phone.getText(containerB.serial)).toBeHidden();
  await expect(phone.getText(containerC.serial)).toBeVisible();
});

test("two counters see each other's scans", async ({ org, phone, secondPhone }) => {
  const [first, second] = await new InventoryClient(org.admin).seedContainers(org.room, 2);
  await phone.signIn(org.member);
  await secondPhone.signIn(org.admin);
  await startSession(phone, org.room);
  await startSession(secondPhone, org.room);

  await countSerial(phone, first.serial);
  await expect(secondPhone.getButton(new RegExp(`${first.serial}.* Test Counter`))).toBeVisible();

  await countSerial(secondPhone, second.serial);
  await expect(phone.getButton(new RegExp(`${second.serial}.* Test Admin`))).toBeVisible();
});

test.describe('a session with containers in every category', () => {
  let movedContainer: { id: string; serial: string };

  test.beforeEach(async ({ org, phone }) => {
    const inventory = new InventoryClient(org.admin);
    const [foundContainer] = await inventory.seedContainers(org.shelf, 3);
    [movedContainer] = await inventory.seedContainers(org.otherRoom);
    const session = await inventory.startSession(org.room);
    await inventory.countContainer(session, foundContainer);
    await inventory.countContainer(session, movedContainer);
    await new InventoryClient(org.member).createContainer(session, { product: LONG_NAMED_PRODUCT });
    await phone.signIn(org.member);
    await openRecentSession(phone, org.room);
  });

  test('says on which shelf an unseen container is expected', async ({ phone }) => {
    await phone.auditScreen('session');

    await getSessionFilter(phone, 'Not seen 2').click();

    await expect(phone.getText('Expected in Shelf A')).toBeVisible();
    await phone.auditScreen('session-not-seen');
  });

  test('puts a container back when its scan is undone', async ({ org, phone }) => {
    await phone.tapButton(`Undo scan of ${movedContainer.serial}`);
    await phone.auditScreen('session-undo');

    await phone.tapButton('Undo scan');

    await expect(getSessionFilter(phone, 'Moved in 0')).toBeVisible();
    expect(await new InventoryClient(org.admin).getContainer(movedContainer)).toMatchObject({
      locationId: org.otherRoom.id,
    });
  });

  test('shows its summary before it is completed', async ({ phone }) => {
    await phone.tapButton('Complete');

    for (const name of ['Found 1', 'Moved in 1', 'New 1', 'Not seen 2']) {
      await expect(phone.page.getByRole('dialog').getByRole('group', { name })).toBeVisible();
    }
    await phone.auditScreen('session-summary');
  });

  test('needs a connection to be completed', async ({ phone }) => {
    await phone.setOffline(true);
    await expect(phone.getText('You are offline')).toBeVisible();
    await phone.auditScreen('session-offline');

    await phone.tapButton('Complete');

    await expect(phone.getText('Needs connection')).toBeVisible();
    await phone.auditScreen('session-summary-offline');
  });

  test('keeps every completion and reopening in its history', async ({ phone }) => {
    await completeSession(phone);
    await phone.tapButton('Reopen');
    await completeSession(phone);
    await phone.auditScreen('session-completed');

    await phone.tapButton('More actions');
    await phone.auditScreen('session-menu');
    await phone.tapButton(/^History/);

    await expect(phone.page.getByText('Completed by Test Counter')).toHaveCount(2);
    await expect(phone.page.getByText('Reopened by Test Counter')).toHaveCount(1);
    await phone.auditScreen('session-history');
  });
});
