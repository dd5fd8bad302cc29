import { decodeLabel } from '@reagentry/domain';
import type { Clock } from '../scanQueue/queueDependencies';
import type { ScannedCode } from './scannedCode';

/** A code that has not been read for this long has left the view, and can be accepted again. */
export const RELEASE_TIMEOUT_MS = 2000;
/** How long a product code waits for a serial, as Android reports only one code per frame. */
export const SERIAL_PRIORITY_MS = 400;
/** expo-camera drops identical events for 500 ms, so a serial in view can be silent this long. */
export const SERIAL_REPEAT_INTERVAL_MS = 750;

/** Ranks the product codes on one label: a GTIN with a lot beats a GTIN, which beats a URL. */
function countIdentifyingFields({ code, symbology }: ScannedCode): number {
  const { gtin, partNumber, lot, expiry } = decodeLabel(code, symbology);
  return (gtin ?? partNumber) ? [gtin, partNumber, lot, expiry].filter(Boolean).length : 0;
}

/** Reduces the camera's stream of reads to one accepted code each time a code comes into view. */
export class ReadFilter {
  private readonly clock: Clock;
  /** For each code in view, the time at which it counts as having left. */
  private readonly releaseTimes = new Map<string, number>();
  private onAccept: ((code: ScannedCode) => void) | null = null;
  private lastSerialTime = -Infinity;
  private pendingProduct: { code: ScannedCode; cancelTimer: () => void } | null = null;

  constructor(clock: Clock) {
    this.clock = clock;
  }

  startAccepting(onAccept: (code: ScannedCode) => void): void {
    this.onAccept = onAccept;
  }

  /** Ignores reads, and keeps the codes now in view held until `restartReleaseTimeouts`. */
  stopAccepting(): void {
    this.onAccept = null;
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
    if (!this.onAccept) return;
    const time = this.clock.getTime();
    this.releaseExpiredCodes();
    const isNew = !this.releaseTimes.has(read.code);
    this.releaseTimes.set(read.code, time + RELEASE_TIMEOUT_MS);

    if (read.kind === 'serial') {
      this.lastSerialTime = time;
      this.cancelPendingProduct();
      if (isNew) this.onAccept(read);
    } else if (isNew) {
      this.deferProduct(read, time);
    }
  }

  private deferProduct(code: ScannedCode, time: number): void {
    if (this.pendingProduct) {
      const isBetter =
        countIdentifyingFields(code) > countIdentifyingFields(this.pendingProduct.code);
      if (isBetter) this.pendingProduct.code = code;
      return;
    }
    const delayMs = Math.max(
      SERIAL_PRIORITY_MS,
      this.lastSerialTime + SERIAL_REPEAT_INTERVAL_MS - time,
    );
    const cancelTimer = this.clock.startTimer(() => this.acceptPendingProduct(), delayMs);
    this.pendingProduct = { code, cancelTimer };
  }

  private acceptPendingProduct(): void {
    const code = this.pendingProduct?.code;
    this.pendingProduct = null;
    if (code) this.onAccept?.(code);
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
