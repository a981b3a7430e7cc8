import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { ProgressTracker } from './ProgressTracker';

describe('the remaining time', () => {
  const textBook = { pendingPageCount: 600 };
  const scannedBook = { pendingPageCount: 200 };

  beforeEach(() => void vi.useFakeTimers());
  afterEach(() => void vi.useRealTimers());

  it('applies the mean rate to books that have not started', () => {
    const onProgress = vi.fn();
    const tracker = new ProgressTracker([textBook, scannedBook], onProgress);

    vi.advanceTimersByTime(18_000);
    tracker.recordProgress(textBook, 600);

    expect(onProgress.mock.lastCall).toMatchObject([{ remainingMs: 6_000 }]);
  });

  it('is at least what the slowest book in progress needs', () => {
    const onProgress = vi.fn();
    const tracker = new ProgressTracker([textBook, scannedBook], onProgress);
    tracker.recordProgress(scannedBook, 1);

    vi.advanceTimersByTime(30_000);
    tracker.recordProgress(scannedBook, 10);
    tracker.recordProgress(textBook, 600);

    expect(onProgress.mock.lastCall).toMatchObject([{ remainingMs: 190 * 3_000 }]);
  });
});
