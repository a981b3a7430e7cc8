import { describe, expect, it } from 'vitest';
import { formatProgress } from './progressDisplay';

describe('formatProgress', () => {
  it.each([
    [30_000, 'less than a minute'],
    [180_000, 'about 3 min'],
    [5_400_000, 'about 1 h 30 min'],
  ])('shows %i remaining ms as %s', (remainingMs, expectedTimeLeft) => {
    const progress = { completedBookCount: 1, bookCount: 5, completedPageCount: 100, pageCount: 400, remainingMs };

    expect(formatProgress(progress)).toBe(`1 of 5 books, 100 of 400 pages, ${expectedTimeLeft} left`);
  });
});
