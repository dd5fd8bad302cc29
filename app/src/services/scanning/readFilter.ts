import type { Clock } from '../scanQueue/queueDependencies';
import { ProductReads } from './productReads';
import type { ScannedCode } from './scannedCode';

/** A code that has not been read for this long has left the view, and can be accepted again. */
export const RELEASE_TIMEOUT_MS = 2000;
/** How long a product code waits for a serial, as Android reports only one code per frame. */
export const SERIAL_PRIORITY_MS = 400;
/** expo-camera drops identical events for 500 ms, so a serial in view can be silent this long. */
export const SERIAL_REPEAT_INTERVAL_MS = 750;
/** How often reads that do not yet agree on a product code are evaluated again. */
const REEVALUATION_INTERVAL_MS = 100;

export interface ReadListener {
  onAccept: (code: ScannedCode) => void;
  /** Called once when different product numbers stay in view, none of which is accepted. */
  onAmbiguity: () => void;
}

interface PendingProduct {
  reads: ProductReads;
  isAmbiguityReported: boolean;
  cancelTimer: () => void;
}

/** Reduces the camera's stream of reads to one accepted code each time a code comes into view. */
export class ReadFilter {
  private readonly clock: Clock;
  /** For each code in view, the time at which it counts as having left. */
  private readonly releaseTimes = new Map<string, number>();
  private listener: ReadListener | null = null;
  private lastSerialTime = -Infinity;
  private pendingProduct: PendingProduct | null = null;

  constructor(clock: Clock) {
    this.clock = clock;
  }

  startAccepting(listener: ReadListener): void {
    this.listener = listener;
  }

  /** Ignores reads, and keeps the codes now in view held until `restartReleaseTimeouts`. */
  stopAccepting(): void {
    this.listener = null;
    this.cancelPendingProduct();
    this.releaseExpiredCodes();
    this.holdCodes([...this.releaseTimes.keys()]);
  }

  /** Treats `codes` as in view until `restartReleaseTimeouts`. */
  holdCodes(codes: readonly string[]): void {
    for (const code of codes) this.releaseTimes.set(code, Infinity);
  }

  /** Call when the camera starts to deliver frames, which can take seconds after it is mounted. */
  restartReleaseTimeouts(): void {
    this.releaseExpiredCodes();
    const releaseTime = this.clock.getTime() + RELEASE_TIMEOUT_MS;
    for (const code of this.releaseTimes.keys()) this.releaseTimes.set(code, releaseTime);
  }

  handleRead(read: ScannedCode): void {
    if (!this.listener) return;
    const time = this.clock.getTime();
    this.releaseExpiredCodes();
    const isNew = !this.releaseTimes.has(read.code);
    this.releaseTimes.set(read.code, time + RELEASE_TIMEOUT_MS);

    if (read.kind === 'serial') {
      this.lastSerialTime = time;
      this.cancelPendingProduct();
      if (isNew) this.listener.onAccept(read);
    } else {
      if (isNew) this.pendingProduct ??= this.createPendingProduct(time);
      this.pendingProduct?.reads.addRead(read, time, isNew);
    }
  }

  private createPendingProduct(time: number): PendingProduct {
    const delayMs = Math.max(
      SERIAL_PRIORITY_MS,
      this.lastSerialTime + SERIAL_REPEAT_INTERVAL_MS - time,
    );
    return {
      reads: new ProductReads(),
      isAmbiguityReported: false,
      cancelTimer: this.clock.startTimer(() => this.evaluatePendingProduct(), delayMs),
    };
  }

  private evaluatePendingProduct(): void {
    const pending = this.pendingProduct;
    if (!pending) return;
    pending.reads.removeReadsUntil(this.clock.getTime() - RELEASE_TIMEOUT_MS);
    const code = pending.reads.findConfirmedCode();
    if (code || !pending.reads.hasCandidates()) {
      this.pendingProduct = null;
      if (code) this.listener?.onAccept(code);
      return;
    }

    if (!pending.isAmbiguityReported && pending.reads.isAmbiguous()) {
      pending.isAmbiguityReported = true;
      this.listener?.onAmbiguity();
    }
    pending.cancelTimer = this.clock.startTimer(
      () => this.evaluatePendingProduct(),
      REEVALUATION_INTERVAL_MS,
    );
  }

  private cancelPendingProduct(): void {
    this.pendingProduct?.cancelTimer();
    this.pendingProduct = null;
  }

  private releaseExpiredCodes(): void {
    const time = this.clock.getTime();
    for (const [code, releaseTime] of this.releaseTimes) {
      if (releaseTime <= time) this.releaseTimes.delete(code);
    }
  }
}
