import { type ChildProcess, execFile, spawn } from 'node:child_process';
import { createRequire } from 'node:module';
import { setTimeout as sleep } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';

export type DevTarget = 'browser' | 'phone';

const EXPO_CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli');
const METRO_POLL_INTERVAL_MS = 250;

// These let Expo run with no internet and no prompts.
const EXPO_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  BROWSER: 'none',
};

function getProjectDirectory(target: DevTarget): string {
  return fileURLToPath(new URL(`../${target}`, import.meta.url));
}

/** Starts Metro for one of the dev entries, which will call the server at `apiUrl`. */
export function startMetro(target: DevTarget, port: number, apiUrl: string): ChildProcess {
  const targetFlags = target === 'browser' ? ['--web', '--localhost'] : ['--dev-client', '--lan'];
  return spawn(process.execPath, [EXPO_CLI_PATH, 'start', '--port', String(port), ...targetFlags], {
    cwd: getProjectDirectory(target),
    env: { ...process.env, ...EXPO_ENVIRONMENT, EXPO_PUBLIC_API_URL: apiUrl },
    stdio: ['ignore', 'inherit', 'inherit'],
  });
}

/** Resolves to true once Metro answers, or to false if it exits first. */
export async function waitForMetro(metro: ChildProcess, port: number): Promise<boolean> {
  while (metro.exitCode === null && metro.signalCode === null) {
    const response = await fetch(`http://localhost:${port}/status`).catch(() => null);
    if (response?.ok) return true;
    await sleep(METRO_POLL_INTERVAL_MS);
  }
  return false;
}

/** Bundles the browser entry as static files that call the server they are loaded from. */
export async function exportBrowserApp(outputDirectory: string): Promise<void> {
  const args = [EXPO_CLI_PATH, 'export', '--platform', 'web', '--output-dir', outputDirectory];
  await promisify(execFile)(process.execPath, args, {
    cwd: getProjectDirectory('browser'),
    env: { ...process.env, ...EXPO_ENVIRONMENT, EXPO_PUBLIC_API_URL: '' },
  });
}
