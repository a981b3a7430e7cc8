import { useState, type RefObject } from 'react';

import { clampNumber } from '@/lib/clampNumber';
import {
  applyJump,
  applyPageTurn,
  applySyncedPage,
  getInitialPosition,
  type PagePosition,
} from '@/lib/reading/pagePosition';
import type { PdfViewerHandle } from '@/lib/reading/readerPlatform';

interface PageNavigationOptions {
  viewerRef: RefObject<PdfViewerHandle | null>;
  pageCount: number;
  resumePage: number;
  requestedPage: number | null;
}

export interface PageNavigation extends PagePosition {
  /** A `page` beyond the end, such as that of a bookmark in a shortened book, opens the last page. */
  jumpToPage: (page: number) => void;
  acceptSuggestion: () => void;
  handlePageTurn: (page: number) => void;
  suggestSyncedPage: (page: number) => void;
}

/** Holds the Reader's current page, and keeps the viewer on it. */
export function usePageNavigation(options: PageNavigationOptions): PageNavigation {
  const { viewerRef, pageCount, resumePage, requestedPage } = options;
  const clampPage = (page: number) => clampNumber(page, 1, pageCount);
  const [position, setPosition] = useState(() =>
    getInitialPosition(resumePage, clampPage(requestedPage ?? resumePage)),
  );

  return {
    ...position,
    jumpToPage(page) {
      const targetPage = clampPage(page);
      viewerRef.current?.goToPage(targetPage);
      setPosition((current) => applyJump(current, targetPage));
    },
    acceptSuggestion() {
      if (!position.suggestion) return;
      const { page } = position.suggestion;
      viewerRef.current?.goToPage(page);
      setPosition({ page, suggestion: null });
    },
    handlePageTurn: (page) => setPosition((current) => applyPageTurn(current, clampPage(page))),
    suggestSyncedPage: (page) => setPosition((current) => applySyncedPage(current, page)),
  };
}
