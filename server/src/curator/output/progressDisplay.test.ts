import { describe, expect, it } from 'vitest';
import { formatProgress } from './progressDisplay';

describe('formatProgress', () => {
  it.each([
    [10_000, 'less than a minute'],
    [60_000, 'about 3 min'],
    [1_800_000, 'about 1 h 30 min'],
  ])('extrapolates a quarter of the pages in %i ms to %s', (elapsedMs, expectedTimeLeft) => {
    const progress = { completedBookCount: 1, bookCount: 5, completedPageCount: 100, pageCount: 400 };

    expect(formatProgress(progress, elapsedMs)).toBe(`1 of 5 books, 100 of 400 pages, ${expectedTimeLeft} left`);
  });
});
