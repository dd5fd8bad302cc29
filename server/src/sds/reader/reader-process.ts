import type { ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import type { SheetFacts } from '@reagentry/domain';
import { forkWorker, isOutOfMemorySignal } from '../../processes/fork-worker';
import { SheetReadError } from './sheet-read-error';
import type { SheetReaderOptions } from './sheet-reader';
import type { WorkerReply } from './sheet-worker';

/** One child process, which reads one PDF at a time. */
export class ReaderProcess {
  state: 'idle' | 'busy' | 'stopped' = 'idle';

  private readonly child: ChildProcess;
  private readonly termination = new AbortController();
  private readonly startup: Promise<unknown>;
  private timer?: NodeJS.Timeout;

  constructor(private readonly options: SheetReaderOptions) {
    this.child = forkWorker(import.meta.url, 'sheet-worker', {
      arguments: [String(options.maxMemoryBytes)],
    });
    this.child.on('error', (error) => this.stop(error));
    this.child.on('exit', (exitCode, signal) => {
      this.stop(
        isOutOfMemorySignal(signal)
          ? new SheetReadError('out_of_memory')
          : new Error(`Reader process exited with exitCode=${exitCode}, signal=${signal}`),
      );
    });
    this.startup = this.receiveMessage();
  }

  async readSheet(bytes: Uint8Array): Promise<SheetFacts> {
    this.state = 'busy';
    clearTimeout(this.timer);
    await this.startup;

    this.scheduleStop(this.options.timeoutMs, new SheetReadError('timed_out'));
    this.child.send(bytes);
    const reply = (await this.receiveMessage()) as WorkerReply;

    this.state = 'idle';
    this.scheduleStop(this.options.idleTimeoutMs);
    if ('failure' in reply) throw new SheetReadError(reply.failure);
    return reply.facts;
  }

  /** Kills the process. A read in progress rejects with `reason`. */
  stop(reason = new Error('Reader process was stopped')): void {
    this.state = 'stopped';
    clearTimeout(this.timer);
    this.termination.abort(reason);
    this.child.kill('SIGKILL');
  }

  private scheduleStop(delayMs: number, reason?: Error): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(() => this.stop(reason), delayMs);
  }

  private async receiveMessage(): Promise<unknown> {
    const { signal } = this.termination;
    try {
      const [message] = await once(this.child, 'message', { signal });
      return message;
    } catch (error) {
      throw signal.reason ?? error;
    }
  }
}
