import type { ReactNode } from 'react';

import type { Direction } from '@/lib/i18n/languages';

export interface Size {
  width: number;
  height: number;
}

export interface Point {
  x: number;
  y: number;
}

/** The props of `PagedLayout` and `ContinuousLayout`. A jump or a new `size` remounts the layout. */
export interface PageLayoutProps {
  size: Size;
  page: number;
  pageCount: number;
  pageAspectRatio: number;
  pageDirection: Direction;
  renderPage: (page: number, size: Size) => ReactNode;
  onPageChange: (page: number) => void;
  onTap: () => void;
}

/** Returns the existing pages that are at most `distance` from `page`. */
export function listNearbyPages(page: number, distance: number, pageCount: number): number[] {
  const pages = Array.from({ length: 2 * distance + 1 }, (_value, index) => page - distance + index);
  return pages.filter((nearbyPage) => nearbyPage >= 1 && nearbyPage <= pageCount);
}
