import { clampNumber } from '@/lib/clampNumber';

/** Times are epoch milliseconds. */
export interface ReadingState {
  bookId: string;
  lastPage: number;
  /** Page count of the file that `lastPage` refers to. */
  pageCount: number;
  /** 0 until a page is turned. */
  updatedAt: number;
  /** `null` until the book is opened on this device. */
  lastOpenedAt: number | null;
}

/** Returns the page to reopen in a file of `pageCount` pages. A book shortened to before `lastPage` restarts at 1. */
export function getResumePage(state: Pick<ReadingState, 'lastPage' | 'pageCount'>, pageCount: number): number {
  const isPageRemoved = state.pageCount !== pageCount && state.lastPage > pageCount;
  return isPageRemoved ? 1 : clampNumber(state.lastPage, 1, pageCount);
}
