import { performance } from 'node:perf_hooks';
import { setTimeout as sleep } from 'node:timers/promises';

/** Timers fire late. The link makes up for lateness below this limit, so its average rate is the requested one. */
const TIMER_TOLERANCE_MS = 10;

/** One simulated network link, which all throttled responses share. */
export class RateLimiter {
  private busyUntil = 0;

  /** Resolves when the link has carried everything queued earlier, and then `byteCount` bytes. */
  async waitForTransmission(byteCount: number, bytesPerSecond: number): Promise<void> {
    const now = performance.now();
    const startTime = now - this.busyUntil > TIMER_TOLERANCE_MS ? now : this.busyUntil;
    this.busyUntil = startTime + (byteCount / bytesPerSecond) * 1000;
    if (this.busyUntil > now) await sleep(this.busyUntil - now, undefined, { ref: false });
  }
}
