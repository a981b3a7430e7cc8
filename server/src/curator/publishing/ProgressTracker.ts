import type { CheckedPlan } from './checkPlan';

export interface PublishProgress {
  completedBookCount: number;
  bookCount: number;
  completedPageCount: number;
  pageCount: number;
}

/** Sums the progress of the books that are processed in parallel. */
export class ProgressTracker {
  private readonly completedPageCountByPlan = new Map<CheckedPlan, number>();
  private readonly progress: PublishProgress;

  constructor(
    plans: CheckedPlan[],
    private readonly onProgress: (progress: PublishProgress) => void,
  ) {
    this.progress = {
      completedBookCount: 0,
      bookCount: plans.filter(({ pendingPageCount }) => pendingPageCount > 0).length,
      completedPageCount: 0,
      pageCount: plans.reduce((sum, { pendingPageCount }) => sum + pendingPageCount, 0),
    };
  }

  recordProgress(plan: CheckedPlan, completedPageCount: number): void {
    const addedPageCount = completedPageCount - (this.completedPageCountByPlan.get(plan) ?? 0);
    if (addedPageCount <= 0) return;

    this.completedPageCountByPlan.set(plan, completedPageCount);
    this.progress.completedPageCount += addedPageCount;
    if (completedPageCount === plan.pendingPageCount) this.progress.completedBookCount += 1;
    this.onProgress({ ...this.progress });
  }
}
