import { createSerial, InventoryClient } from '../dev/testing/inventory-client';
import { expect, test } from './support/fixtures';
import {
  getCameraSwitch,
  getScanReport,
  saveProductForm,
  scanSerial,
  startScanning,
} from './support/scanner-steps';
import { getVibrations, recordVibrations } from './support/vibrations';

const UPC = { format: 'upca', text: '612345678907' };

let inventory: InventoryClient;

test.beforeEach(async ({ org, page }) => {
  inventory = new InventoryClient(org.admin);
  await recordVibrations(page);
});

/** Waits until the decoder has processed `frameCount` more frames. It takes about three a second. */
async function waitForFrames(phone, frameCount: number) {
  await phone.page.evaluate((remainingCount) => {
    const { prototype } = window.BarcodeDetector;
    const { detect } = prototype;
    return new Promise<void>((resolve) => {
      prototype.detect = function (image) {
        remainingCount -= 1;
        if (remainingCount < 0) resolve();
        return detect.call(this, image);
      };
    });
  }, frameCount);
}

for (const [name, barcode] of Object.entries({
  UPC,
  EAN: { format: 'ean13', text: '4012345678901' },
  'Code 128': { format: 'code128', text: 'NV-20417/b' },
  'Code 39': { format: 'code39', text: 'NV20418' },
  QR: { format: 'qrcode', text: 'norvale:20419' },
  'Data Matrix': { format: 'datamatrix', text: 'norvale:20420' },
})) {
  test(`a picture of ${name} opens Product Confirm with its code`, async ({ org, phone }) => {
    await startScanning(phone, org.member, org.shelf);
    await phone.camera.showBarcodes(barcode);
    await expect(phone.getField('Barcode')).toHaveValue(barcode.text);
  });
}

test('twenty different serials are counted with no taps', async ({ org, phone }) => {
  const containers = await inventory.seedContainers(org.shelf, 20);
  await startScanning(phone, org.member, org.shelf);
  await expect(phone.getText('0 of 20')).toBeVisible();
  await phone.auditScreen('scanner');

  for (const { serial } of containers) await scanSerial(phone, serial);

  await expect(phone.getText('20 of 20')).toBeVisible();
  const session = await inventory.startSession(org.shelf);
  await expect.poll(() => inventory.getTally(session)).toMatchObject({ found: 20, notSeen: 0 });
});

for (const [origin, locationKey] of [
  ['this shelf', 'shelf'],
  ['another room', 'otherRoom'],
] as const) {
  test(`sixty reads of one serial from ${origin} make one scan and one vibration`, async ({
    org,
    phone,
  }) => {
    await inventory.seedContainers(org.shelf);
    const [{ serial }] = await inventory.seedContainers(org[locationKey]);
    await startScanning(phone, org.member, org.shelf);
    await expect(phone.getText(/^0 of \d$/)).toBeVisible();
    const sentScans = [];
    phone.page.on('request', (request) => {
      if (request.url().endsWith('/sync')) sentScans.push(...request.postDataJSON().scans);
    });
    // Ten reads per frame give a phone's rate. expo-camera would drop them if they were identical.
    await phone.page.evaluate(() => {
      const { prototype } = window.BarcodeDetector;
      const { detect } = prototype;
      prototype.detect = async function (image) {
        return (await detect.call(this, image)).flatMap((barcode) =>
          Array.from({ length: 10 }, (_, x) => ({ ...barcode, cornerPoints: [{ x, y: 0 }] })),
        );
      };
    });

    await scanSerial(phone, serial);
    await waitForFrames(phone, 6);

    await expect(getScanReport(phone)).toContainText('Acetone');
    expect(sentScans).toMatchObject([{ serial }]);
    expect(await getVibrations(phone)).toHaveLength(1);
  });
}

test('two product numbers in view are reported, and the one that stays is used', async ({
  org,
  phone,
}) => {
  await startScanning(phone, org.member, org.shelf);
  await phone.camera.showBarcodes({ format: 'ean13', text: '4012345678901' }, UPC);
  await expect(phone.getText(/More than one barcode was read/)).toBeVisible();
  await phone.auditScreen('scanner-ambiguous');

  await phone.camera.showBarcodes(UPC);

  await expect(phone.getField('Barcode')).toHaveValue(UPC.text);
});

test('a serial wins over the product code beside it', async ({ org, phone }) => {
  const [{ serial }] = await inventory.seedContainers(org.shelf);
  await startScanning(phone, org.member, org.shelf);

  await phone.camera.showBarcodes(UPC, { format: 'qrcode', text: serial });
  await waitForFrames(phone, 8);

  await expect(getScanReport(phone)).toContainText(serial);
  await expect(phone.getText('1 of 1')).toBeVisible();
});

test('a code still in view does not reopen the form', async ({ org, phone }) => {
  await startScanning(phone, org.member, org.shelf);
  await phone.camera.showBarcodes(UPC);

  await saveProductForm(phone, 'Toluene');
  await waitForFrames(phone, 10);

  await expect(phone.getText('1 of 1')).toBeVisible();
  await phone.camera.clearView();
  await phone.auditScreen('scanner-after-form');
});

test('Serials only ignores product codes', async ({ org, phone }) => {
  await startScanning(phone, org.member, org.shelf);
  await getCameraSwitch(phone, 'Serials only').check();

  await phone.camera.showBarcodes(UPC, { format: 'qrcode', text: 'norvale:20419' });
  await waitForFrames(phone, 6);

  await expect(phone.getText('Point at a serial label')).toBeVisible();
});

test('a hand scanner enters one serial after another', async ({ org, phone }) => {
  const containers = await inventory.seedContainers(org.shelf, 5);
  await startScanning(phone, org.member, org.shelf);
  await getCameraSwitch(phone, 'Type a code').check();

  await phone.page.keyboard.type(containers.map(({ serial }) => `${serial}\n`).join(''));

  await expect(phone.getText('5 of 5')).toBeVisible();
  await phone.auditScreen('scanner-typing');
});

test('an unassigned serial starts a new container', async ({ org, phone }) => {
  const serial = createSerial();
  await startScanning(phone, org.member, org.shelf);
  await phone.camera.showSerial(serial);
  await expect(phone.getField('Serial')).toHaveValue(serial);

  await phone.tapButton('Scan the product code');
  await expect(phone.getText(/That is a serial label/)).toBeVisible();
  await phone.auditScreen('code-capture');
  await phone.camera.showBarcodes(UPC);
  await expect(phone.getField('Barcode')).toHaveValue(UPC.text);
  await saveProductForm(phone, 'Toluene');
  await waitForFrames(phone, 6);

  await expect(phone.getText('1 of 1')).toBeVisible();
  await expect(phone.getButton(/needs attention/)).toBeHidden();
});

test('scanning stops when someone completes the session', async ({ org, phone }) => {
  await startScanning(phone, org.member, org.shelf);

  await inventory.completeSession(await inventory.startSession(org.shelf));

  await expect(phone.getText('This session is completed')).toBeVisible();
  await expect(phone.page.locator('video')).toHaveCount(0);
  await phone.auditScreen('scanner-completed');
});

test('Acceptance check 12: a denied camera is explained, with two ways on', async ({
  org,
  phone,
}) => {
  await phone.page.context().clearPermissions();
  await phone.page.context().grantPermissions([]);

  await startScanning(phone, org.member, org.shelf);

  await expect(phone.getText(/needs the camera to read barcodes/)).toBeVisible();
  await expect(phone.getButton('Open settings')).toBeVisible();
  await phone.auditScreen('scanner-denied');
  await phone.tapButton('Enter manually');
  await expect(phone.getField('Manufacturer')).toBeVisible();
});
