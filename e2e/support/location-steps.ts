import { expect } from '@playwright/test';
import type { LocationSummary } from '@reagentry/domain';
import type { Phone } from './phone';

/** Presses each name in `location.path`, starting from the list of sites. */
export async function openLocation(phone: Phone, location: LocationSummary) {
  const rootLink = phone.getButton('All sites');
  const rootHeading = phone.page.getByRole('heading', { name: 'Sites', exact: true });
  await expect(rootLink.or(rootHeading)).toBeVisible();
  // The picker reopens where the previous choice was made.
  if (await rootLink.isVisible()) await rootLink.click();
  for (const name of location.path) await phone.tapButton(name);
}

/** Chooses `location` in the open Location Picker. */
export async function chooseLocation(phone: Phone, location: LocationSummary) {
  await openLocation(phone, location);
  // At the deepest level that the picker offers, pressing the name has already chosen it.
  const chooseButton = phone.getButton(`Choose this ${location.level}`);
  if (await chooseButton.isVisible()) await chooseButton.click();
}
