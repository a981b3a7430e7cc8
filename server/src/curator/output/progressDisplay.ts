import { Duration } from 'luxon';
import type { PublishProgress } from '../publishing/ProgressTracker';

const TERMINAL_INTERVAL_MS = 250;
/** A log keeps every line, so it gets fewer. */
const LOG_INTERVAL_MS = 10_000;
const MS_PER_MINUTE = 60_000;

/** Shows progress on one line of a terminal, or as occasional lines if `stream` is redirected. */
export function createProgressDisplay(stream: NodeJS.WriteStream) {
  const intervalMs = stream.isTTY ? TERMINAL_INTERVAL_MS : LOG_INTERVAL_MS;
  let lastWriteTime: number | undefined;

  const clearProgress = (): void => {
    if (!stream.isTTY) return;
    stream.cursorTo(0);
    stream.clearLine(0);
  };

  const showProgress = (progress: PublishProgress): void => {
    const now = performance.now();
    lastWriteTime ??= now;
    if (now - lastWriteTime < intervalMs) return;
    lastWriteTime = now;
    clearProgress();
    stream.write(formatProgress(progress) + (stream.isTTY ? '' : '\n'));
  };

  return { showProgress, clearProgress };
}

export function formatProgress(progress: PublishProgress): string {
  const { completedBookCount, bookCount, completedPageCount, pageCount } = progress;
  const timeLeft = formatDuration(progress.remainingMs);
  return `${completedBookCount} of ${bookCount} books, ${completedPageCount} of ${pageCount} pages, ${timeLeft} left`;
}

function formatDuration(durationMs: number): string {
  if (durationMs < MS_PER_MINUTE) return 'less than a minute';
  const duration = Duration.fromObject({ minutes: Math.round(durationMs / MS_PER_MINUTE) });
  return `about ${duration.toFormat(duration.as('hours') < 1 ? "m 'min'" : "h 'h' m 'min'")}`;
}
