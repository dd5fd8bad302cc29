import { on } from 'node:events';
import { inflateSync } from 'node:zlib';
import type { SkippedRow } from '@reagentry/domain';
import { ApiError } from '../../http/api-error';
import { forkWorker, isOutOfMemorySignal } from '../../processes/fork-worker';
import type { CatalogWorkerMessage } from './catalog-worker';
import { TOO_MUCH_CONTENT_MESSAGE } from './table';

const TIMEOUT_MS = 120_000;
const HEAP_LIMIT_ARGUMENTS = [
  '--max-old-space-size=256',
  '--max-semi-space-size=4',
  '--heap-growing-percent=20',
];

/**
 * Runs `parseCatalog` in a child process, so that no file can block or exhaust the server.
 * `onEntries` receives each batch as the JSON text of a `CatalogEntry` array.
 */
export async function parseInWorker(
  content: Buffer,
  onEntries: (entriesJson: string) => Promise<void>,
): Promise<SkippedRow[]> {
  const worker = forkWorker(import.meta.url, 'catalog-worker', {
    nodeArguments: HEAP_LIMIT_ARGUMENTS,
    stderr: 'pipe',
  });
  // V8 prints a crash trace at the heap limit, which is a refusal here and not a fault to log.
  let errorOutput = '';
  worker.stderr?.on('data', (chunk: Buffer) => (errorOutput += chunk.toString()));
  const timer = setTimeout(() => worker.kill('SIGKILL'), TIMEOUT_MS);
  try {
    worker.send(content);
    for await (const eventArguments of on(worker, 'message', { close: ['close'] })) {
      const [message] = eventArguments as [CatalogWorkerMessage];
      if (message.kind === 'done') return message.skippedRows;
      if (message.kind === 'refused') throw new ApiError(message.code, message.message);
      await onEntries(inflateSync(message.deflatedJson).toString());
    }
    const { exitCode, signalCode } = worker;
    if (isOutOfMemorySignal(signalCode)) throw new ApiError('too_large', TOO_MUCH_CONTENT_MESSAGE);
    throw new Error(
      `Catalog worker exited with exitCode=${exitCode}, signal=${signalCode}, stderr=${errorOutput}`,
    );
  } finally {
    clearTimeout(timer);
    worker.kill('SIGKILL');
  }
}
