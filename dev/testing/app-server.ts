import { fork } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { exportBrowserApp } from '../server/expo-cli';
import { REPOSITORY_DIRECTORY } from './production-server';

export const APP_DIRECTORY = fileURLToPath(new URL('../browser/dist', import.meta.url));

export interface AppServer {
  url: string;
  stop(): Promise<void>;
}

/** Bundles the app into `APP_DIRECTORY`. SKIP_APP_EXPORT=1 reuses the previous bundle. */
export async function bundleApp(): Promise<void> {
  if (!process.env.SKIP_APP_EXPORT) await exportBrowserApp(APP_DIRECTORY);
}

/** Serves the app and the API from one origin. */
export async function startAppServer(databaseUrl: string): Promise<AppServer> {
  await bundleApp();
  const child = fork(
    new URL('app-server-process.ts', import.meta.url),
    [databaseUrl, APP_DIRECTORY],
    {
      cwd: REPOSITORY_DIRECTORY,
      execArgv: ['--import', '@swc-node/register/esm-register'],
    },
  );
  const exited = once(child, 'exit');
  const [url] = await Promise.race([once(child, 'message'), exited]);
  if (typeof url !== 'string') throw new Error('The app server exited during startup');
  return {
    url,
    async stop() {
      child.kill();
      await exited;
    },
  };
}
