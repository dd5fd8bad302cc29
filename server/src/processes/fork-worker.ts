import { type ChildProcess, fork } from 'node:child_process';
import { constants, getPriority, setPriority } from 'node:os';
import { extname } from 'node:path';

interface WorkerOptions {
  arguments?: string[];
  nodeArguments?: string[];
  /** With `pipe`, the caller must read the worker's `stderr`. */
  stderr?: 'inherit' | 'pipe';
}

/**
 * Starts the module `workerName`, which lies beside the module at `callerUrl`, in a child process.
 * The build must emit the worker as an entry of that name.
 */
export function forkWorker(
  callerUrl: string,
  workerName: string,
  options: WorkerOptions = {},
): ChildProcess {
  const extension = extname(callerUrl);
  const loaderArguments =
    extension === '.ts' ? ['--import', '@swc-node/register/esm-register'] : [];
  return fork(new URL(workerName + extension, callerUrl), options.arguments ?? [], {
    execArgv: [...loaderArguments, ...(options.nodeArguments ?? [])],
    // Workers parse untrusted files, so they receive none of the server's secrets.
    env: {},
    serialization: 'advanced',
    stdio: ['ignore', 'ignore', options.stderr ?? 'inherit', 'ipc'],
  });
}

/** SIGKILL comes from a memory watchdog or the kernel, and SIGABRT from V8's heap limit. */
export function isOutOfMemorySignal(signal: NodeJS.Signals | null): boolean {
  return signal === 'SIGKILL' || signal === 'SIGABRT';
}

/** Call in a worker: it yields the CPU to the server, and exits when the server does. */
export function initializeWorker(): void {
  // A higher value is a lower priority, and only a privileged process may decrease its value.
  setPriority(Math.max(getPriority(), constants.priority.PRIORITY_BELOW_NORMAL));
  process.on('disconnect', () => process.exit());
}
