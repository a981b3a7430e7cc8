import { clampNumber } from '@/lib/clampNumber';
import { MILLISECONDS_PER_SECOND } from '@/lib/units';

/** Arrives within the request timeout at 27 kbit/s. */
export const MIN_RANGE_BYTES = 64 * 1024;
export const INITIAL_RANGE_BYTES = 256 * 1024;
/**
 * Bounds memory and the bytes that an interruption wastes: ten cost less than 20 MB.
 * At 20 Mbit/s, a round trip of 100 ms still takes only an eighth of the time.
 */
const MAX_RANGE_BYTES = 1.75 * 1024 * 1024;

/** Long beside a round trip, and a tenth of the request timeout. */
const TARGET_RANGE_SECONDS = 2;
/** Weight of the latest range in the moving average, which keeps the time left steady. */
const LATEST_SPEED_WEIGHT = 0.4;

/** Returns the moving average of the speed, in bytes per second, after one more range. */
export function estimateSpeed(previousSpeed: number | null, byteCount: number, durationMs: number): number {
  const latestSpeed = (byteCount * MILLISECONDS_PER_SECOND) / Math.max(1, durationMs);
  return previousSpeed === null ? latestSpeed : previousSpeed + LATEST_SPEED_WEIGHT * (latestSpeed - previousSpeed);
}

export function getRangeLength(bytesPerSecond: number): number {
  return clampNumber(Math.round(bytesPerSecond * TARGET_RANGE_SECONDS), MIN_RANGE_BYTES, MAX_RANGE_BYTES);
}
