import { expect } from './fixtures';
import type { Phone } from './phone';

export async function fillFields(phone: Phone, textByLabel: Record<string, string>) {
  for (const [label, text] of Object.entries(textByLabel)) await phone.getField(label).fill(text);
}

export async function expectFields(phone: Phone, textByLabel: Record<string, string | RegExp>) {
  for (const [label, text] of Object.entries(textByLabel)) {
    await expect(phone.getField(label)).toHaveValue(text);
  }
}

/** Shows a product code to the open camera, and waits for Product Confirm. */
export async function scanProductCode(phone: Phone, format: string, text: string) {
  await phone.camera.showBarcodes({ format, text });
  await expect(phone.getField('Barcode')).toBeVisible();
  await phone.camera.clearView();
}

/** Saves Product Confirm or Manual Entry, and waits for it to close. */
export async function saveContainer(phone: Phone) {
  await phone.tapButton('Save');
  await expect(phone.getField('Manufacturer')).toBeHidden();
}
