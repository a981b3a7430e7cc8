import type { CheckedPlan } from './checkPlan';

export interface PublishProgress {
  completedBookCount: number;
  bookCount: number;
  completedPageCount: number;
  pageCount: number;
  remainingMs: number;
}

type TrackedBook = Pick<CheckedPlan, 'pendingPageCount'>;

interface BookProgress {
  startTime: number;
  completedPageCount: number;
  remainingMs: number;
}

/** Sums the progress of the books that are processed in parallel, and estimates the remaining time. */
export class ProgressTracker {
  private readonly startTime = performance.now();
  private readonly progressByBook = new Map<TrackedBook, BookProgress>();
  private readonly counts: Omit<PublishProgress, 'remainingMs'>;

  constructor(
    books: TrackedBook[],
    private readonly onProgress: (progress: PublishProgress) => void,
  ) {
    this.counts = {
      completedBookCount: 0,
      bookCount: books.filter(({ pendingPageCount }) => pendingPageCount > 0).length,
      completedPageCount: 0,
      pageCount: books.reduce((sum, { pendingPageCount }) => sum + pendingPageCount, 0),
    };
  }

  recordProgress(book: TrackedBook, completedPageCount: number): void {
    const previous = this.progressByBook.get(book) ?? { startTime: performance.now(), completedPageCount: 0 };
    if (completedPageCount <= previous.completedPageCount) return;

    const remainingMs = estimateRemainingMs(previous.startTime, completedPageCount, book.pendingPageCount);
    this.progressByBook.set(book, { startTime: previous.startTime, completedPageCount, remainingMs });
    this.counts.completedPageCount += completedPageCount - previous.completedPageCount;
    if (completedPageCount === book.pendingPageCount) this.counts.completedBookCount += 1;
    this.onProgress({ ...this.counts, remainingMs: this.estimateRunRemainingMs() });
  }

  /** A page with OCR takes about 100 times as long as one without, so one book can outlast the mean rate's estimate. */
  private estimateRunRemainingMs(): number {
    return Math.max(
      estimateRemainingMs(this.startTime, this.counts.completedPageCount, this.counts.pageCount),
      ...Array.from(this.progressByBook.values(), ({ remainingMs }) => remainingMs),
    );
  }
}

function estimateRemainingMs(startTime: number, completedPageCount: number, pageCount: number): number {
  return ((performance.now() - startTime) / completedPageCount) * (pageCount - completedPageCount);
}
