import { Platform } from 'react-native';
import type { PdfRef } from 'react-native-pdf';

import { clampNumber } from '@/lib/clampNumber';

/**
 * How long page events are dropped while a jump's target has not been reported.
 * Android reports every target, however late. iOS omits one that is on screen or is not the most visible page.
 */
const JUMP_TIMEOUT_MS = Platform.OS === 'ios' ? 500 : Infinity;

interface PageTrackerOptions {
  initialPage: number;
  /** True if the native view numbers the pages from the end of the file. */
  isMirrored: boolean;
}

interface PageTracker {
  attachView(view: PdfRef | null): void;
  goToPage(page: number): void;
  handleLoad(pageCount: number): void;
  handleTap(): void;
  /** Returns the page that the user moved to, or `null` for an event caused by a load or a jump. */
  resolvePageEvent(nativePage: number): number | null;
}

/** Converts between react-native-pdf's page numbers and the file's, and drops its false page events. */
export function createPageTracker({ initialPage, isMirrored }: PageTrackerOptions): PageTracker {
  let nativeView: PdfRef | null = null;
  let currentPage = initialPage;
  /** 0 until the file has loaded. */
  let pageCount = 0;
  let jumpDeadline = 0;
  let isAfterTap = false;

  const convertPage = (page: number) => (isMirrored ? pageCount + 1 - page : page);

  function startJumpTimeout() {
    jumpDeadline = performance.now() + JUMP_TIMEOUT_MS;
  }

  function goToPage(page: number) {
    const targetPage = pageCount === 0 ? page : clampNumber(page, 1, pageCount);
    if (targetPage !== currentPage) startJumpTimeout();
    currentPage = targetPage;
    if (pageCount > 0) nativeView?.setPage(convertPage(targetPage));
  }

  return {
    attachView(view) {
      nativeView = view;
    },
    goToPage,
    handleLoad(loadedPageCount) {
      pageCount = loadedPageCount;
      startJumpTimeout();
      // Android loads more than once, and starts a mirrored file on the wrong page each time.
      goToPage(currentPage);
    },
    handleTap() {
      isAfterTap = true;
    },
    resolvePageEvent(nativePage) {
      if (pageCount === 0) return null;
      const page = convertPage(nativePage);
      // An internal link has no event of its own. One that lands beside `currentPage` looks like a swipe.
      const isLinkTarget = isAfterTap && Math.abs(page - currentPage) > 1;
      isAfterTap = false;

      if (page === currentPage) jumpDeadline = 0;
      if (page === currentPage || performance.now() < jumpDeadline) return null;

      // An internal link is not mirrored: it lands on the native page that has its destination's number.
      if (isMirrored && isLinkTarget) goToPage(nativePage);
      else currentPage = page;
      return currentPage;
    },
  };
}
