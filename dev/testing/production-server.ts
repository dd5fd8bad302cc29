import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';

export const REPOSITORY_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));

// The same as in `npm start`.
const NODE_ARGUMENTS = ['--max-semi-space-size=8', '--enable-source-maps'];

const DEFAULT_SETTINGS = {
  HOST: '127.0.0.1',
  PORT: '0',
  PUBLIC_URL: 'https://reagentry.test',
  TRUST_PROXY: '127.0.0.1',
  MAIL_FROM: 'reagentry@reagentry.test',
};

export interface ProductionServer {
  url: string;
  pid: number;
  logLines: string[];
  stop(signal?: NodeJS.Signals): Promise<void>;
}

/** Runs a script of the root package as an operator would, and returns its output. */
export async function runNpmScript(
  script: string,
  args: string[] = [],
  settings: Record<string, string> = {},
): Promise<string> {
  const { stdout } = await promisify(execFile)('npm', ['run', '--silent', script, '--', ...args], {
    cwd: REPOSITORY_DIRECTORY,
    env: { ...process.env, ...DEFAULT_SETTINGS, ...settings },
  });
  return stdout;
}

/** Starts the output of `npm run build` as a process of its own. */
export async function startProductionServer(
  settings: { DATABASE_URL: string; SMTP_URL: string } & Record<string, string>,
): Promise<ProductionServer> {
  const child = spawn(process.execPath, [...NODE_ARGUMENTS, 'server/dist/main.js'], {
    cwd: REPOSITORY_DIRECTORY,
    env: { ...process.env, ...DEFAULT_SETTINGS, ...settings },
  });
  const closed = once(child, 'close');
  const logLines: string[] = [];
  const port = await new Promise<string>((resolve, reject) => {
    for (const input of [child.stdout, child.stderr]) {
      createInterface({ input }).on('line', (line) => {
        logLines.push(line);
        const listeningPort = /Listening on \S+:(\d+)/.exec(line)?.[1];
        if (listeningPort) resolve(listeningPort);
      });
    }
    child.on('close', () => reject(new Error(`The server exited:\n${logLines.join('\n')}`)));
  });
  return {
    url: `${settings.TLS_CERT_FILE ? 'https' : 'http'}://127.0.0.1:${port}`,
    pid: Number(child.pid),
    logLines,
    async stop(signal) {
      child.kill(signal);
      await closed;
    },
  };
}
