import { SERIAL_PATTERN } from '@reagentry/domain';
import Papa from 'papaparse';
import { InventoryClient } from '../dev/testing/inventory-client';
import { REFUSED_MAIL_DOMAIN } from '../dev/testing/smtp-inbox';
import type { TestOrganization } from '../dev/testing/test-organization';
import { readLabelPdf } from '../server/src/labels/test/read-label-pdf';
import { openAdminScreen } from './support/admin-steps';
import { expect, test, waitForMail } from './support/fixtures';
import { chooseLocation } from './support/location-steps';
import type { Phone } from './support/phone';
import { startSession } from './support/session-steps';

async function openRoomExport(phone: Phone, org: TestOrganization) {
  await phone.signIn(org.member);
  await phone.tapButton('Export');
  await phone.tapButton('Choose a room');
  await chooseLocation(phone, org.room);
}

async function receiveCsvRows(recipient: string) {
  const { attachments } = await waitForMail(recipient);
  return Papa.parse<string[]>(attachments[0].content.toString(), { skipEmptyLines: true }).data;
}

async function receiveLabelSerials(recipient: string) {
  const { attachments } = await waitForMail(recipient);
  const pages = await readLabelPdf(attachments[0].content);
  return pages.flatMap(({ codes }) => codes.map(({ text }) => text));
}

async function importCatalog(phone: Phone, lines: string[]) {
  const fileChooser = phone.page.waitForEvent('filechooser');
  await phone.tapButton('Import a file');
  const buffer = Buffer.from(lines.join('\r\n'));
  await (await fileChooser).setFiles({ name: 'Stores list.csv', mimeType: 'text/csv', buffer });
}

test('Acceptance check 7: a room of 3 active containers and 1 disposed exports 3 rows', async ({
  org,
  phone,
}) => {
  const counter = new InventoryClient(org.member);
  const [disposed, ...active] = await counter.seedContainers(org.shelf, 4);
  await counter.disposeContainer(disposed);
  await openRoomExport(phone, org);

  await phone.tapButton('Send');

  await expect(phone.getText('Report sent')).toBeVisible();
  const [header, ...rows] = await receiveCsvRows(org.member.user.email);
  expect(header.join()).toBe(
    'Serial,Product,Size,Manufacturer,PartNumber,Approval,Site,Building,Room,Shelf,Status,LastCounted',
  );
  expect(rows.map(([serial]) => serial).sort()).toEqual(active.map(({ serial }) => serial).sort());
  await phone.auditScreen('export-sent');
});

test('exports a chosen session to another address', async ({ org, phone }) => {
  const [{ serial }] = await new InventoryClient(org.member).seedContainers(org.shelf);
  await phone.signIn(org.member);
  await phone.tapButton('Export');
  await phone.auditScreen('export-empty');

  await phone.page.getByRole('radio', { name: 'Session' }).click();
  await phone.tapButton('Choose a session');
  await expect(phone.getButton(/^Shelf A/)).toBeVisible();
  await phone.auditScreen('export-session-picker');
  await phone.tapButton(/^Shelf A/);
  await phone.getField('Recipient email').fill(org.admin.user.email);
  await phone.tapButton('Send');

  const rows = await receiveCsvRows(org.admin.user.email);
  expect(rows.map(([firstCell]) => firstCell)).toEqual(['Serial', serial]);
});

test('shows why the mail server refused an export', async ({ org, phone }) => {
  await openRoomExport(phone, org);
  await phone.getField('Recipient email').fill(`nobody@${REFUSED_MAIL_DOMAIN}`);

  await phone.tapButton('Send');

  await expect(phone.getText(/^Report not sent\. .*No such mailbox/)).toBeVisible();
  await phone.auditScreen('export-failed');
});

test('says that an export needs a connection', async ({ org, phone }) => {
  await openRoomExport(phone, org);

  await phone.setOffline(true);

  await expect(phone.getText('Needs connection')).toBeVisible();
  await phone.auditScreen('export-offline');
});

test('mails a sheet of blank labels', async ({ org, phone }) => {
  await phone.signIn(org.member);
  await phone.tapButton('Labels');
  await phone.page.getByRole('radio', { name: 'Avery L7160' }).click();
  await phone.auditScreen('labels-blank');

  await phone.tapButton('Send');

  await expect(phone.getText('Labels sent')).toBeVisible();
  const serials = await receiveLabelSerials(org.member.user.email);
  expect(serials).toEqual(Array(21).fill(expect.stringMatching(SERIAL_PATTERN)));
});

test("mails the labels of a session's new containers", async ({ org, phone }) => {
  const counter = new InventoryClient(org.member);
  const { serial } = await counter.createContainer(await counter.startSession(org.shelf));
  await phone.signIn(org.member);
  await startSession(phone, org.shelf);
  await phone.tapButton('More actions');
  await phone.tapButton(/^Labels/);

  await phone.tapButton('Send');

  await expect(phone.getText('Sent')).toBeVisible();
  expect(await receiveLabelSerials(org.member.user.email)).toEqual([serial]);
  await phone.auditScreen('labels-sent');
});

test('imports a catalog and lists its skipped rows', async ({ org, phone }) => {
  await openAdminScreen(phone, org.admin, 'Catalog');
  await expect(phone.getText('No catalog yet')).toBeVisible();
  await phone.auditScreen('catalog-empty');

  await importCatalog(phone, [
    'Chemical;Vendor;UPC',
    'Xylene;Acme;036000291452',
    'Phenol;;',
    'Toluene;Acme;4,00638E+12',
  ]);
  await phone.auditScreen('catalog-importing');

  await expect(phone.getText('1 added, 0 updated, 2 skipped')).toBeVisible();
  await expect(phone.getText('1 product')).toBeVisible();
  await expect(phone.getText('Row 3')).toBeVisible();
  await expect(phone.getText(/barcode into an exponent/)).toBeVisible();
  await phone.auditScreen('catalog-imported');
});

test('explains why a catalog file is refused', async ({ org, phone }) => {
  await openAdminScreen(phone, org.admin, 'Catalog');

  await importCatalog(phone, ['Chemical,Price', 'Xylene,12']);

  await expect(phone.getText(/^No header row was found/)).toBeVisible();
  await phone.auditScreen('catalog-refused');
});
