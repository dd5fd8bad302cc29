import { readdir, readFile, stat } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { LIMITS, type SdsUploadResult } from '@reagentry/domain';
import pLimit from 'p-limit';
import type { Actor } from '../../database/scope';
import { ApiError } from '../../http/api-error';
import { SheetReadError } from '../reader';
import type { LibraryService } from './library.service';

/** Twice the reader's largest pool, so that no reader process waits for the database. */
const IMPORT_CONCURRENCY = 8;

export type ImportOutcome = { result: SdsUploadResult } | { failure: string };

/** Returns the PDFs at any depth in `directory`, as sorted relative paths, except hidden files. */
export async function listPdfPaths(directory: string): Promise<string[]> {
  const paths = await readdir(directory, { recursive: true });
  return paths.filter((path) => /^[^.].*\.pdf$/i.test(basename(path))).sort();
}

/** Adds each of `paths` to the library. A file that cannot be read does not stop the others. */
export async function importFiles(
  library: LibraryService,
  actor: Actor,
  { directory, paths }: { directory: string; paths: string[] },
  onOutcome: (path: string, outcome: ImportOutcome) => void,
): Promise<void> {
  await pLimit(IMPORT_CONCURRENCY).map(paths, async (path) => {
    onOutcome(path, await importFile(library, actor, join(directory, path)));
  });
}

async function importFile(
  library: LibraryService,
  actor: Actor,
  path: string,
): Promise<ImportOutcome> {
  try {
    const { size } = await stat(path);
    if (size > LIMITS.sheetBytes) return { failure: new SheetReadError('too_large').message };
    const file = { filename: basename(path), content: await readFile(path) };
    return { result: await library.addSheet(actor, file) };
  } catch (error) {
    const { message, path: failedPath, code } = error as NodeJS.ErrnoException;
    const isFileFault = error instanceof ApiError || failedPath === path || code === 'EISDIR';
    if (!isFileFault) throw error;
    return { failure: message };
  }
}
