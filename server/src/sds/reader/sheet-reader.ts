import { availableParallelism } from 'node:os';
import type { OnModuleDestroy } from '@nestjs/common';
import { LIMITS, type SheetFacts } from '@reagentry/domain';
import pLimit, { type LimitFunction } from 'p-limit';
import { ReaderProcess } from './reader-process';
import { SheetReadError } from './sheet-read-error';

export interface SheetReaderOptions {
  processCount: number;
  timeoutMs: number;
  /** Limit on the resident memory of each process. */
  maxMemoryBytes: number;
  idleTimeoutMs: number;
}

const DEFAULT_OPTIONS: SheetReaderOptions = {
  processCount: Math.min(availableParallelism(), 4),
  timeoutMs: 30_000,
  maxMemoryBytes: 768 * 1024 ** 2,
  idleTimeoutMs: 300_000,
};

/** Reads PDFs in a pool of child processes, which start on demand and stop when idle. */
export class SheetReader implements OnModuleDestroy {
  private readonly options: SheetReaderOptions;
  private readonly limitConcurrency: LimitFunction;
  private processes: ReaderProcess[] = [];
  private isClosed = false;

  constructor(options: Partial<SheetReaderOptions> = {}) {
    this.options = { ...DEFAULT_OPTIONS, ...options };
    this.limitConcurrency = pLimit(this.options.processCount);
  }

  /** Returns the facts of the PDF in `bytes`. Throws `SheetReadError` if the file is at fault. */
  async readSheet(bytes: Uint8Array): Promise<SheetFacts> {
    if (bytes.byteLength > LIMITS.sheetBytes) throw new SheetReadError('too_large');
    return this.limitConcurrency(() => this.acquireProcess().readSheet(bytes));
  }

  onModuleDestroy(): void {
    this.isClosed = true;
    for (const readerProcess of this.processes) readerProcess.stop();
  }

  private acquireProcess(): ReaderProcess {
    if (this.isClosed) throw new Error('SheetReader is closed');
    this.processes = this.processes.filter(({ state }) => state !== 'stopped');
    const idleProcess = this.processes.find(({ state }) => state === 'idle');
    if (idleProcess) return idleProcess;
    const newProcess = new ReaderProcess(this.options);
    this.processes.push(newProcess);
    return newProcess;
  }
}
