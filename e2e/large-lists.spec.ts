import { buildScan, InventoryClient } from '../dev/testing/inventory-client';
import { expect, test } from './support/fixtures';
import { openScanner, scanSerial } from './support/scanner-steps';
import { openRecentSession } from './support/session-steps';

const CONTAINER_COUNT = 200;
const MAX_MOUNTED_ROW_COUNT = 40;

test('a session covered by the Scanner mounts only a few of its rows', async ({ org, phone }) => {
  const inventory = new InventoryClient(org.member);
  const [unseen, ...counted] = await inventory.seedContainers(org.shelf, CONTAINER_COUNT);
  const session = await inventory.startSession(org.shelf);
  const scans = counted.map(({ serial }) => buildScan(serial));
  await inventory.syncScans(session, scans);
  await phone.signIn(org.member);
  await openRecentSession(phone, org.shelf);
  await expect(phone.getText(/^ORG-/)).toBeVisible();
  await phone.auditScreen('session-large');

  await openScanner(phone);
  await scanSerial(phone, unseen.serial);

  expect(await phone.page.getByText(/^ORG-/).count()).toBeLessThan(MAX_MOUNTED_ROW_COUNT);
});
