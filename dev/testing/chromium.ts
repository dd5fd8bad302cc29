import { existsSync } from 'node:fs';
import type { BrowserContextOptions, LaunchOptions } from '@playwright/test';
import { SetupError } from '@reagentry/server/src/config/settings';
import which from 'which';

const COMMAND_NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable'];
const MACOS_PATHS = [
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

export const PHONE_CONTEXT_OPTIONS = {
  viewport: { width: 390, height: 844 },
  isMobile: true,
  hasTouch: true,
  locale: 'en-US',
  permissions: ['camera'],
} satisfies BrowserContextOptions;

export function getChromiumLaunchOptions(): LaunchOptions {
  const executablePath =
    process.env.CHROMIUM_PATH ||
    COMMAND_NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean) ||
    MACOS_PATHS.find((path) => existsSync(path));
  if (!executablePath) {
    throw new SetupError(
      'Chromium was not found.\nInstall it, or set CHROMIUM_PATH to its binary.',
    );
  }
  return {
    executablePath,
    args: ['--disable-gpu', '--disable-quic', '--use-fake-device-for-media-stream'],
  };
}
