// Entry point of a reader process. Its one argument is the memory limit in bytes.
import { Worker } from 'node:worker_threads';
import type { SheetFacts } from '@reagentry/domain';
import { initializeWorker } from '../../processes/fork-worker';
import { extractPages } from './extraction/extract-pages';
import { parseSheet } from './parsing/parse-sheet';
import { SheetReadError, type SheetReadFailure } from './sheet-read-error';

export type WorkerReply = { facts: SheetFacts } | { failure: SheetReadFailure };

// V8's heap limit does not cover buffers, and pdf.js blocks the main thread while it inflates a
// stream, so resident memory is polled from a second thread.
const MEMORY_WATCHDOG_SOURCE = `
  const { workerData: maxMemoryBytes } = require('node:worker_threads');
  setInterval(() => {
    if (process.memoryUsage.rss() > maxMemoryBytes) process.kill(process.pid, 'SIGKILL');
  }, 50);`;

async function readSheet(bytes: Uint8Array): Promise<WorkerReply> {
  try {
    return { facts: parseSheet(await extractPages(bytes)) };
  } catch (error) {
    if (error instanceof SheetReadError) return { failure: error.reason };
    console.error(error);
    process.exit(1);
  }
}

initializeWorker();
new Worker(MEMORY_WATCHDOG_SOURCE, {
  eval: true,
  execArgv: [],
  workerData: Number(process.argv[2]),
}).unref();

// pdf.js prefetches pages without awaiting them. `extractPages` meets the same error and reports it.
process.on('unhandledRejection', () => undefined);
process.on('message', async (bytes: Uint8Array) => process.send?.(await readSheet(bytes)));
process.send?.('ready');
