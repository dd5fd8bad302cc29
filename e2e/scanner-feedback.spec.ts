import { createSerial, InventoryClient } from '../dev/testing/inventory-client';
import { expect, test } from './support/fixtures';
import { getScanReport, scanSerial, startScanning, typeCode } from './support/scanner-steps';
import { getSessionFilter } from './support/session-steps';
import { getVibrations, recordVibrations } from './support/vibrations';

const ETHANOL = {
  name: 'Ethanol, absolute, for molecular biology, ≥99.8% (GC)',
  size: '2.5 L',
  manufacturer: 'Norvale Chemical',
};

let inventory: InventoryClient;

test.beforeEach(async ({ org, page }) => {
  inventory = new InventoryClient(org.admin);
  await recordVibrations(page);
});

test('each of the four outcomes has its own card and vibration', async ({ org, phone }) => {
  const [expected, counted, disposed] = await inventory.seedContainers(org.shelf, 5);
  const [misplaced] = await inventory.seedContainers(org.otherRoom, 1, ETHANOL);
  await inventory.disposeContainer(disposed);
  await inventory.countContainer(await inventory.startSession(org.shelf), counted);
  await startScanning(phone, org.member, org.shelf);
  await expect(phone.getText('1 of 4')).toBeVisible();

  const finalVibrations = new Set();
  for (const [container, name, cardText] of [
    [expected, 'counted', /Counted.*Acetone/],
    [misplaced, 'moved-in', /Moved in.*Ethanol.*From Room 102/],
    [counted, 'already-counted', /Scanned earlier.*Acetone.*Test Admin/],
    [disposed, 'disposed', /Marked as disposed.*Acetone/],
  ] as const) {
    await scanSerial(phone, container.serial);
    await expect(getScanReport(phone)).toContainText(cardText);
    finalVibrations.add((await getVibrations(phone)).at(-1));
    await phone.camera.clearView();
    await phone.auditScreen(`scanner-${name}`);
  }

  expect(finalVibrations.size).toBe(4);
});

test.describe('while the answer is delayed, a serial that is not on the roster', () => {
  let releaseAnswer: () => void;

  test.beforeEach(async ({ org, phone }) => {
    await inventory.seedContainers(org.shelf);
    await startScanning(phone, org.member, org.shelf);
    await expect(phone.getText('0 of 1')).toBeVisible();
    const released = new Promise<void>((resolve) => (releaseAnswer = resolve));
    await phone.page.route('**/sync', (route) => released.then(() => route.fallback()));
  });

  test('vibrates at once, and not again when the move is confirmed', async ({ org, phone }) => {
    const [misplaced] = await inventory.seedContainers(org.otherRoom);
    await scanSerial(phone, misplaced.serial);
    await expect(getScanReport(phone)).toContainText('Moving in');
    expect(await getVibrations(phone)).toHaveLength(1);
    await phone.camera.clearView();
    await phone.auditScreen('scanner-moving-in');

    releaseAnswer();

    await expect(getScanReport(phone)).toContainText(/Moved in.*Acetone/);
    expect(await getVibrations(phone)).toHaveLength(1);
  });

  test('gets another vibration if it was not counted', async ({ org, phone }) => {
    const [disposed] = await inventory.seedContainers(org.otherRoom);
    await inventory.disposeContainer(disposed);
    await typeCode(phone, disposed.serial);
    await expect(getScanReport(phone)).toContainText('Moving in');

    releaseAnswer();

    await expect(getScanReport(phone)).toContainText('Marked as disposed');
    expect(new Set(await getVibrations(phone)).size).toBe(2);
  });
});

test.describe('offline, a serial that is not on the roster', () => {
  let serial: string;

  test.beforeEach(async ({ org, phone }) => {
    const [misplaced] = await inventory.seedContainers(org.otherRoom);
    await startScanning(phone, org.member, org.shelf);
    await typeCode(phone, misplaced.serial);
    await expect(getScanReport(phone)).toContainText('Moved in');
    await phone.setOffline(true);
    await expect(phone.getText('Offline')).toBeVisible();
    serial = createSerial();
    await typeCode(phone, serial);
    await expect(getScanReport(phone)).toContainText(serial);
  });

  test('does not get the moved-in vibration', async ({ phone }) => {
    const [movedInVibration, uncheckedVibration] = (await getVibrations(phone)).slice(-2);
    expect(uncheckedVibration).not.toBe(movedInVibration);
    await phone.auditScreen('scanner-unchecked');
  });

  test('is not reported as already counted when scanned again', async ({ phone }) => {
    const vibrationCount = (await getVibrations(phone)).length;
    await typeCode(phone, serial);
    await expect.poll(() => getVibrations(phone)).toHaveLength(vibrationCount + 1);
    await expect(getScanReport(phone)).toContainText('Saved on this phone');
  });

  test('is not tallied as moved in', async ({ phone }) => {
    await phone.tapButton('Done');
    await expect(phone.getText('Not checked yet')).toBeVisible();
    await expect(getSessionFilter(phone, 'Moved in 1')).toBeVisible();
  });
});

test('Undo puts a moved container back', async ({ org, phone }) => {
  const [container] = await inventory.seedContainers(org.otherRoom);
  await startScanning(phone, org.member, org.shelf);
  await typeCode(phone, container.serial);
  await expect(getScanReport(phone)).toContainText('Moved in');

  await phone.tapButton('Undo');

  await expect(getScanReport(phone)).toContainText('Scan undone');
  await expect
    .poll(() => inventory.getContainer(container))
    .toMatchObject({ locationId: org.otherRoom.id });
});

test('Move back here returns a container that left after it was counted', async ({
  org,
  phone,
}) => {
  const [container] = await inventory.seedContainers(org.shelf);
  await inventory.countContainer(await inventory.startSession(org.shelf), container);
  await inventory.countContainer(await inventory.startSession(org.otherRoom), container);
  await startScanning(phone, org.member, org.shelf);
  await typeCode(phone, container.serial);
  await expect(getScanReport(phone)).toContainText('Since moved to Room 102');
  await expect(phone.page.getByRole('alert')).toContainText(/Already counted.*Move back here/);
  await phone.auditScreen('scanner-move-back');
  // The audit can outlast the toast.
  await typeCode(phone, container.serial);

  await phone.tapButton('Move back here');

  await expect(getScanReport(phone)).toContainText('Moved back here');
  expect(await inventory.getContainer(container)).toMatchObject({ locationId: org.shelf.id });
});

test('Restore and count reactivates a disposed container', async ({ org, phone }) => {
  const [container] = await inventory.seedContainers(org.shelf);
  await inventory.disposeContainer(container);
  await startScanning(phone, org.member, org.shelf);
  await typeCode(phone, container.serial);

  await phone.tapButton('Restore and count');

  await expect.poll(() => inventory.getContainer(container)).toMatchObject({ status: 'active' });
  await expect(getScanReport(phone)).toContainText('Counted');
});
