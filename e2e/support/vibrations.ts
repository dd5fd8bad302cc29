import type { Page } from '@playwright/test';
import type { Phone } from './phone';

/** Call before the app is loaded. */
export async function recordVibrations(page: Page) {
  await page.addInitScript(() => {
    window.vibrations = [];
    navigator.vibrate = (pattern) => Boolean(window.vibrations.push(String(pattern)));
  });
}

/** Returns the pattern of each vibration so far, oldest first. */
export function getVibrations(phone: Phone): Promise<string[]> {
  return phone.page.evaluate(() => window.vibrations);
}
