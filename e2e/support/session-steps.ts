import { expect } from '@playwright/test';
import type { LocationSummary } from '@reagentry/domain';
import { chooseLocation } from './location-steps';
import type { Phone } from './phone';

/** From Home, starts a session at `location` or opens the one already open there. */
export async function startSession(phone: Phone, location: LocationSummary) {
  await phone.tapButton('Start Session');
  await chooseLocation(phone, location);
  await expect(phone.getButton('Scan')).toBeEnabled();
}

/** From Home, opens the first recent session at `location`. This also works offline. */
export async function openRecentSession(phone: Phone, location: LocationSummary) {
  await phone
    .getButton(new RegExp(`^${location.name} `))
    .first()
    .click();
  await expect(phone.getButton('Scan')).toBeVisible();
}

export async function completeSession(phone: Phone) {
  await phone.tapButton('Complete');
  await expect(phone.getText('You can reopen the session at any time.')).toBeVisible();
  await phone.tapButton('Complete session');
  await expect(phone.getButton('Reopen')).toBeVisible();
}

/** Returns a filter of the Session screen by its name and count, such as "Moved in 1". */
export function getSessionFilter(phone: Phone, label: string) {
  return phone.page.getByRole('radio', { name: label, exact: true });
}
