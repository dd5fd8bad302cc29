import { InventoryClient } from '../dev/testing/inventory-client';
import { expect, test } from './support/fixtures';
import { chooseLocation } from './support/location-steps';
import { openRecentSession } from './support/session-steps';

const BUFFER = {
  name: 'Tris(hydroxymethyl)aminomethane hydrochloride, molecular biology grade',
  size: '2.5 kg',
  manufacturer: 'Halden Laboratory Supplies',
  partNumber: 'T-3253',
};

let client: InventoryClient;

test.beforeEach(({ org }) => {
  client = new InventoryClient(org.member);
});

function getRow(phone, text) {
  return phone.getButton(new RegExp(`^(?!Location:|Copy).*${text}`));
}

async function selectFilter(phone, name) {
  await phone.page.getByRole('radio', { name, exact: true }).click();
}

async function signInAndOpenTab(phone, org, tabName) {
  await phone.signIn(org.member);
  await phone.openTab(tabName);
}

test.describe('Sessions tab', () => {
  test('offers to start the first session', async ({ org, phone }) => {
    await signInAndOpenTab(phone, org, 'Sessions');
    await expect(phone.getText('No sessions yet')).toBeVisible();
    await phone.auditScreen('sessions-empty');

    await phone.tapButton('Start Session');
    await chooseLocation(phone, org.shelf);

    await expect(phone.getButton('Scan')).toBeVisible();
  });

  test('filters by status and location', async ({ org, phone }) => {
    await client.seedContainers(org.shelf, 3);
    await client.startSession(org.otherRoom);
    await signInAndOpenTab(phone, org, 'Sessions');
    await expect(getRow(phone, 'Room 102')).toBeVisible();
    await phone.auditScreen('sessions');

    await selectFilter(phone, 'Completed');
    await expect(getRow(phone, 'Shelf A')).toBeVisible();
    await expect(getRow(phone, 'Room 102')).toBeHidden();

    await phone.tapButton('Location: All locations');
    await chooseLocation(phone, org.otherRoom);
    await expect(phone.getText('No matching sessions')).toBeVisible();
    await phone.auditScreen('sessions-no-matches');
  });

  test('opens a stored session offline', async ({ org, phone }) => {
    const container = await client.createContainer(await client.startSession(org.shelf));
    await phone.signIn(org.member);
    await openRecentSession(phone, org.shelf);
    await phone.tapButton('Back');
    await phone.setOffline(true);

    await phone.openTab('Sessions');
    await expect(phone.getText('These are the open sessions saved on this phone.')).toBeVisible();
    await phone.auditScreen('sessions-offline');
    await getRow(phone, 'Shelf A').click();

    await expect(phone.getText(container.serial)).toBeVisible();
  });
});

test.describe('Inventory tab', () => {
  test('says when there are no containers', async ({ org, phone }) => {
    await signInAndOpenTab(phone, org, 'Inventory');
    await expect(phone.getText('No containers yet')).toBeVisible();
    await phone.auditScreen('inventory-empty');
  });

  test('offers to start a session while it is empty', async ({ org, phone }) => {
    await signInAndOpenTab(phone, org, 'Inventory');
    await expect(phone.getText('No containers yet')).toBeVisible();
    await phone.tapButton('Start Session');
    await chooseLocation(phone, org.shelf);
    await expect(phone.getButton('Scan')).toBeVisible();
  });

  test('searches by words and location', async ({ org, phone }) => {
    const [acetone] = await new InventoryClient(org.admin).seedContainers(org.otherRoom);
    const [buffer] = await client.seedContainers(org.shelf, 2, BUFFER);
    await signInAndOpenTab(phone, org, 'Inventory');
    await expect(getRow(phone, acetone.serial)).toBeVisible();
    await phone.auditScreen('inventory');

    await phone.getField('Search containers').fill('HALDEN tris');
    await expect(getRow(phone, acetone.serial)).toBeHidden();
    await expect(getRow(phone, buffer.serial)).toBeVisible();

    await phone.tapButton('Location: All locations');
    await chooseLocation(phone, org.otherRoom);
    await expect(phone.getText('No matching containers')).toBeVisible();
    await phone.auditScreen('inventory-no-matches');
  });

  test('opens a container from its label without counting it', async ({ org, phone }) => {
    const [container] = await client.seedContainers(org.shelf);
    await signInAndOpenTab(phone, org, 'Inventory');

    await phone.tapButton('Scan a label');
    await phone.camera.showSerial(container.serial);

    await expect(phone.getButton(`Copy ${container.serial}`)).toBeVisible();
    expect(await client.getHistory(container)).toHaveLength(1);
  });

  test('needs a connection, and loads once there is one', async ({ org, phone }) => {
    const [container] = await client.seedContainers(org.shelf);
    await phone.signIn(org.member);
    await phone.setOffline(true);
    await phone.openTab('Inventory');
    await expect(phone.page.getByRole('heading', { name: 'Needs connection' })).toBeVisible();
    await phone.auditScreen('inventory-offline');

    await phone.setOffline(false);

    await expect(getRow(phone, container.serial)).toBeVisible();
  });
});

test.describe('Container Detail', () => {
  let session;
  let container;

  test.beforeEach(async ({ org }) => {
    session = await client.startSession(org.shelf);
    container = await client.createContainer(session, {
      product: BUFFER,
      lot: 'SLBX4471',
      expiry: '2021-06-15',
    });
  });

  async function openFromInventory(phone, org, status = 'Active') {
    await signInAndOpenTab(phone, org, 'Inventory');
    await selectFilter(phone, status);
    await getRow(phone, container.serial).click();
  }

  test('shows the product, the container and its history', async ({ org, phone }) => {
    await openFromInventory(phone, org);
    for (const text of [
      BUFFER.partNumber,
      'Main Campus › Chemistry › Room 101 › Shelf A',
      'SLBX4471',
      'Expired Jun 15, 2021',
      'Added in Room 101 › Shelf A',
    ]) {
      await expect(phone.getText(text)).toBeVisible();
    }
    await phone.auditScreen('container');
  });

  test('shows why its product was rejected', async ({ org, phone }) => {
    await org.admin.post(`/products/${container.productId}/reject`, { reason: 'Not permitted' });
    await openFromInventory(phone, org);
    await expect(phone.getText('Not permitted')).toBeVisible();
    await phone.auditScreen('container-rejected');
  });

  test('opens the SDS Viewer', async ({ org, phone }) => {
    await openFromInventory(phone, org);
    await phone.tapButton('View SDS');
    await expect(phone.getText('No SDS found')).toBeVisible();
  });

  test('Move from Inventory counts it into a session at the destination', async ({
    org,
    phone,
  }) => {
    await openFromInventory(phone, org);
    await phone.tapButton('Move');
    await chooseLocation(phone, org.otherRoom);
    await expect(phone.getText('Count it into Room 102?')).toBeVisible();
    await phone.auditScreen('container-move');

    await phone.tapButton('Count and move');
    await expect(phone.getText('From Room 101 › Shelf A')).toBeVisible();

    const { items } = await org.member.get(`/sessions?locationId=${org.otherRoom.id}`);
    expect(items).toMatchObject([{ status: 'open', tally: { movedIn: 1 } }]);
  });

  test('Move from an open session starts no other session', async ({ org, phone }) => {
    await phone.signIn(org.member);
    await openRecentSession(phone, org.shelf);
    await phone.getText(container.serial).click();

    await phone.tapButton('Move');
    await chooseLocation(phone, org.otherRoom);
    await expect(phone.getText('From Room 101 › Shelf A')).toBeVisible();

    expect((await org.member.get('/sessions')).items).toHaveLength(1);
  });

  test('Dispose asks first, and Restore reverses it', async ({ org, phone }) => {
    await openFromInventory(phone, org);
    await phone.tapButton('Dispose');
    await expect(phone.getText('Dispose of this container?')).toBeVisible();
    await phone.auditScreen('container-dispose');
    await phone.tapButton('Dispose of container');
    await expect(phone.getButton('Restore')).toBeVisible();
    expect((await client.getContainer(container)).status).toBe('disposed');
    await phone.getText('Added in Room 101 › Shelf A').scrollIntoViewIfNeeded();
    await phone.auditScreen('container-disposed');

    await phone.tapButton('Restore');

    await expect(phone.getButton('Dispose')).toBeVisible();
    expect((await client.getContainer(container)).status).toBe('active');
  });

  test('a disposed container has left the list on going back', async ({ org, phone }) => {
    await openFromInventory(phone, org);
    await phone.tapButton('Dispose');
    await phone.tapButton('Dispose of container');
    await expect(phone.getButton('Restore')).toBeVisible();
    await phone.tapButton('Back');
    await expect(phone.getText('No containers yet')).toBeVisible();
  });

  test('Restore asks for a location if its own was deleted', async ({ org, phone }) => {
    await client.disposeContainer(container);
    await client.completeSession(session);
    await org.admin.delete(`/locations/${org.shelf.id}`);
    await openFromInventory(phone, org, 'Disposed');

    await phone.tapButton('Restore');
    await chooseLocation(phone, org.otherRoom);

    await expect(phone.getText('Restored in Room 102')).toBeVisible();
  });
});
