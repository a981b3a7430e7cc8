/** Writes to the device's own log. Nothing that is logged leaves the device. */
export interface Logger {
  warn(message: string, cause?: unknown): void;
}
