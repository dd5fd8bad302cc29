import { expect } from '@playwright/test';
import type { LocationSummary } from '@reagentry/domain';
import type { SignedInCaller } from '../../dev/testing/api-caller';
import type { Phone } from './phone';
import { startSession } from './session-steps';

export function getCameraSwitch(phone: Phone, name: 'Torch' | 'Type a code' | 'Serials only') {
  return phone.page.getByRole('switch', { name });
}

/** Returns the Scanner's card for the latest code. */
export function getScanReport(phone: Phone) {
  return phone.page.getByTestId('scan-report');
}

/** Opens the Scanner from the Session screen. */
export async function openScanner(phone: Phone) {
  await phone.tapButton('Scan');
  await expect(getCameraSwitch(phone, 'Serials only')).toBeVisible();
}

/** Signs in, starts or opens the session at `location`, and opens the Scanner. */
export async function startScanning(phone: Phone, user: SignedInCaller, location: LocationSummary) {
  await phone.signIn(user);
  await startSession(phone, location);
  await openScanner(phone);
}

/** Enters `code` in the Scanner or in a form's camera. */
export async function typeCode(phone: Phone, code: string) {
  await getCameraSwitch(phone, 'Type a code').setChecked(true);
  await phone.getField('Serial or barcode').fill(code);
  await phone.page.keyboard.press('Enter');
}

/** Shows `serial` to the camera, and waits for its card. */
export async function scanSerial(phone: Phone, serial: string) {
  await phone.camera.showSerial(serial);
  await expect(getScanReport(phone)).toContainText(serial);
}

/** Fills in the required fields of the open product form, and saves it. */
export async function saveProductForm(phone: Phone, name: string) {
  await phone.getField('Name').fill(name);
  await phone.getField('Manufacturer').fill('Norvale Chemical');
  await phone.tapButton('Save');
  await expect(phone.getButton('Save')).toBeHidden();
}
