// Entry point of the process that parses one catalog file, which arrives as its only message.
import { deflateSync } from 'node:zlib';
import type { SkippedRow } from '@reagentry/domain';
import type { CatalogEntry } from './catalog-entry';
import { parseCatalog } from './parse-catalog';
import { CatalogFileError } from './table';

const BATCH_SIZE = 1000;

/**
 * Entries travel as JSON, which the server passes to PostgreSQL without parsing it. It is deflated
 * because parsing outpaces merging, so most batches wait in the server's memory.
 */
export type CatalogWorkerMessage =
  | { kind: 'entries'; deflatedJson: Buffer }
  | { kind: 'done'; skippedRows: SkippedRow[] }
  | { kind: 'refused'; code: CatalogFileError['code']; message: string };

function sendMessage(message: CatalogWorkerMessage): void {
  process.send?.(message);
}

async function parseFile(content: Buffer): Promise<void> {
  const batch: CatalogEntry[] = [];
  const flushBatch = (): void => {
    const deflatedJson = deflateSync(JSON.stringify(batch.splice(0)), { level: 1 });
    sendMessage({ kind: 'entries', deflatedJson });
  };
  try {
    const skippedRows = await parseCatalog(content, (entry) => {
      batch.push(entry);
      if (batch.length === BATCH_SIZE) flushBatch();
    });
    flushBatch();
    sendMessage({ kind: 'done', skippedRows });
  } catch (error) {
    if (!(error instanceof CatalogFileError)) throw error;
    sendMessage({ kind: 'refused', code: error.code, message: error.message });
  }
}

process.on('disconnect', () => process.exit());
process.on('message', parseFile);
