import { InventoryClient } from '../dev/testing/inventory-client';
import { ACETONE, renderAcetoneSheet } from '../dev/testing/sample-documents';
import { decideOnSheet } from '../dev/testing/sds-api';
import { expect, test } from './support/fixtures';
import type { Phone } from './support/phone';
import { saveContainer, scanProductCode } from './support/product-steps';
import { startScanning } from './support/scanner-steps';
import { choosePdfs, getDrawnPage } from './support/sds-steps';

const ACETONE_UPC = '899871100106';
const PRODUCT_WITHOUT_SHEET = { name: 'Glycine', manufacturer: 'Norvale Chemical' };
const SEARCH_URL = '**/products/*/sds';
const FILE_URL = '**/sds-documents/*/file';
const SHEET_CAPTIONS = ['Mar 16, 2026', 'Sep 23, 2024', 'May 18, 2021'].map(
  (date) => `Sample sheets · Revised ${date}`,
);

/** Adds one container of `product`, and returns the product's id. */
async function addContainer(org, product) {
  const inventory = new InventoryClient(org.admin);
  const [container] = await inventory.seedContainers(org.shelf, 1, product);
  return (await inventory.getContainer(container)).productId;
}

/** Signs in, and opens the SDS of the organization's only container. */
async function openViewer(phone: Phone, user) {
  await phone.signIn(user);
  await phone.openTab('Inventory');
  await phone.tapButton(/ORG-/);
  await phone.tapButton('View SDS');
}

test('Acceptance check 6: Retry SDS shows another sheet, and none ever returns', async ({
  phone,
  secondPhone,
  org,
}) => {
  await addContainer(org, ACETONE);
  await openViewer(phone, org.member);
  for (const caption of SHEET_CAPTIONS) {
    await expect(phone.getText(caption)).toBeVisible();
    await expect(getDrawnPage(phone, 1)).toBeVisible();
    await phone.tapButton('Retry SDS');
  }
  await expect(phone.getText('No SDS found')).toBeVisible();

  const pendingSearch = phone.page.waitForResponse(SEARCH_URL);
  await phone.tapButton('Retry SDS');
  await pendingSearch;
  await expect(phone.getText(/^3 sheets were rejected/)).toBeVisible();

  await openViewer(secondPhone, org.admin);
  await expect(secondPhone.getText('No SDS found')).toBeVisible();
  await secondPhone.auditScreen('sds-not-found');
});

test('View SDS is offered straight after a container is saved', async ({ phone, org }) => {
  await startScanning(phone, org.member, org.shelf);
  await scanProductCode(phone, 'upca', ACETONE_UPC);
  await expect(phone.getField('Name')).toHaveValue('Acetone');
  await saveContainer(phone);
  await phone.tapButton('View SDS');

  await expect(phone.getText('Same manufacturer and part number: HS-1040')).toBeVisible();
  await expect(phone.getText('Danger')).toBeVisible();
  await expect(getDrawnPage(phone, 1)).toBeVisible();
  await expect(phone.getButton('Retry SDS')).toBeEnabled();
  await phone.auditScreen('sds-candidate');
});

test('scrolling reaches the last page', async ({ phone, org }) => {
  await addContainer(org, ACETONE);
  await openViewer(phone, org.member);
  await expect(phone.getText('Page 1 of 3')).toBeVisible();
  await getDrawnPage(phone, 3).scrollIntoViewIfNeeded();
  await expect(phone.getText('Page 3 of 3')).toBeVisible();
});

test('Zoom in enlarges the pages', async ({ phone, org }) => {
  await addContainer(org, ACETONE);
  await openViewer(phone, org.member);
  const { width } = phone.page.viewportSize();
  await expect(getDrawnPage(phone, 1)).toHaveCSS('width', `${width}px`);
  await phone.tapButton('Zoom in');
  await phone.tapButton('Zoom in');
  await expect(getDrawnPage(phone, 1)).toHaveCSS('width', `${width * 2}px`);
});

test('a match by name is marked as weaker', async ({ phone, org }) => {
  const name = 'Ethylenediaminetetraacetic acid disodium salt dihydrate';
  const productId = await addContainer(org, { name, manufacturer: 'Corvane Reagents' });
  await decideOnSheet(org.member, productId, 'reject');
  await openViewer(phone, org.admin);
  await expect(phone.getText('Weaker match')).toBeVisible();
  await expect(getDrawnPage(phone, 1)).toBeVisible();
  await expect(phone.getButton('Retry SDS')).toBeEnabled();
  await phone.auditScreen('sds-name-match');
});

test('Mark as correct records who accepted the sheet', async ({ phone, org }) => {
  await addContainer(org, ACETONE);
  await openViewer(phone, org.member);
  await phone.tapButton('Mark as correct');
  await expect(phone.getText(/^Accepted by Test Counter on /)).toBeVisible();
  await expect(phone.getButton('Mark as correct')).toBeHidden();
  await phone.auditScreen('sds-accepted');
});

test('Retry SDS asks before rejecting an accepted sheet', async ({ phone, org }) => {
  await decideOnSheet(org.admin, await addContainer(org, ACETONE), 'accept');
  await openViewer(phone, org.member);
  await phone.tapButton('Retry SDS');
  await expect(phone.getText(/^Test Admin marked it as correct/)).toBeVisible();
  await phone.auditScreen('sds-reject-accepted');
  await phone.tapButton('Reject and search again');
  await expect(phone.getText(SHEET_CAPTIONS[1])).toBeVisible();
});

test('accepting a sheet that someone has just rejected shows the next', async ({ phone, org }) => {
  const productId = await addContainer(org, ACETONE);
  await openViewer(phone, org.member);
  await expect(phone.getText(SHEET_CAPTIONS[0])).toBeVisible();
  await decideOnSheet(org.admin, productId, 'reject');
  await phone.tapButton('Mark as correct');
  await expect(phone.getText('This sheet was rejected for this product.')).toBeVisible();
  await expect(phone.getText(SHEET_CAPTIONS[1])).toBeVisible();
});

test('an unreachable source is shown after searching, with a retry', async ({ phone, org }) => {
  await addContainer(org, ACETONE);
  const heldRoutes = [];
  await phone.page.route(SEARCH_URL, (route) => heldRoutes.push(route));
  await openViewer(phone, org.admin);
  await expect(phone.getText('Searching for the SDS…')).toBeVisible();
  await phone.auditScreen('sds-searching');

  await expect.poll(() => heldRoutes).toHaveLength(1);
  await heldRoutes[0].fulfill({ status: 503, json: { code: 'source_unreachable', message: '' } });
  await expect(phone.getText('SDS source unreachable')).toBeVisible();
  await phone.auditScreen('sds-unreachable');

  await phone.page.unroute(SEARCH_URL);
  await phone.tapButton('Try again');
  await expect(phone.getText(SHEET_CAPTIONS[0])).toBeVisible();
});

test('offline, the viewer needs a connection and opens once it is back', async ({ phone, org }) => {
  await addContainer(org, ACETONE);
  await openViewer(phone, org.member);
  await expect(getDrawnPage(phone, 1)).toBeVisible();
  await phone.tapButton('Back');
  await phone.setOffline(true);
  await phone.tapButton('View SDS');
  await expect(phone.getText('Needs connection')).toBeVisible();
  await phone.auditScreen('sds-offline');

  await phone.setOffline(false);
  await expect(getDrawnPage(phone, 1)).toBeVisible();
});

test('a failed download can be tried again', async ({ phone, org }) => {
  await addContainer(org, ACETONE);
  await phone.page.route(FILE_URL, (route) => route.abort(), { times: 1 });
  await openViewer(phone, org.member);
  await expect(phone.getText('Could not open the sheet')).toBeVisible();
  await phone.auditScreen('sds-download-failed');
  await phone.tapButton('Try again');
  await expect(getDrawnPage(phone, 1)).toBeVisible();
});

test('an admin attaches a mismatched PDF after a confirmation', async ({ phone, org }) => {
  await addContainer(org, PRODUCT_WITHOUT_SHEET);
  await openViewer(phone, org.admin);
  await choosePdfs(phone, 'Attach a PDF', { 'acetone.pdf': await renderAcetoneSheet() });
  await expect(phone.getText('This sheet does not match')).toBeVisible();
  await phone.auditScreen('sds-attach-mismatch');
  await phone.tapButton('Attach anyway');
  await expect(phone.getText('Attached by hand')).toBeVisible();
  await expect(getDrawnPage(phone, 1)).toBeVisible();
});
