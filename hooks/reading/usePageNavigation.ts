import { useState, type RefObject } from 'react';

import { clampNumber } from '@/lib/clampNumber';
import { applyJump, applyPageTurn, getInitialPosition } from '@/lib/reading/pagePosition';
import type { PdfViewerHandle } from '@/lib/reading/readerPlatform';

interface PageNavigationOptions {
  viewerRef: RefObject<PdfViewerHandle | null>;
  pageCount: number;
  resumePage: number;
  requestedPage: number | null;
}

export interface PageNavigation {
  page: number;
  /** The page that the latest jump started from, while a return to it is offered. */
  returnPage: number | undefined;
  /** A `page` beyond the end, such as that of a bookmark in a shortened book, opens the last page. */
  jumpToPage: (page: number) => void;
  undoJump: () => void;
  handlePageTurn: (page: number) => void;
}

/** Holds the Reader's current page, and keeps the viewer on it. */
export function usePageNavigation(options: PageNavigationOptions): PageNavigation {
  const { viewerRef, pageCount, resumePage, requestedPage } = options;
  const clampPage = (page: number) => clampNumber(page, 1, pageCount);
  const [position, setPosition] = useState(() =>
    getInitialPosition(resumePage, clampPage(requestedPage ?? resumePage)),
  );
  const returnPage = position.jump?.sourcePage;

  return {
    page: position.page,
    returnPage,
    jumpToPage(page) {
      const targetPage = clampPage(page);
      viewerRef.current?.goToPage(targetPage);
      setPosition((current) => applyJump(current, targetPage));
    },
    undoJump() {
      if (returnPage === undefined) return;
      viewerRef.current?.goToPage(returnPage);
      setPosition({ page: returnPage, jump: null });
    },
    handlePageTurn: (page) => setPosition((current) => applyPageTurn(current, clampPage(page))),
  };
}
